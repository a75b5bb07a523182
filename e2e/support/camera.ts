import type { Page } from '@playwright/test';
import { PHOTO, qrPhoto } from '../../tests/support/qrPhoto';

/** From the next start of the app on, its camera sees a QR code of this text. */
export async function showToCamera(page: Page, text: string): Promise<void> {
  const photo = qrPhoto(text, { turn: 15, blur: 1 }).toString('base64');
  await page.context().grantPermissions(['camera', 'clipboard-read', 'clipboard-write']);
  await page.addInitScript(replaceCamera, { photo, ...PHOTO });
}

function replaceCamera({ photo, width, height }: { photo: string; width: number; height: number }) {
  if (!navigator.mediaDevices) return;
  navigator.mediaDevices.getUserMedia = async () => {
    const picture = Object.assign(new Image(), { src: `data:image/jpeg;base64,${photo}` });
    await picture.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    setInterval(() => canvas.getContext('2d')!.drawImage(picture, 0, 0), 100);
    return canvas.captureStream();
  };
}
