import { createHash } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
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

/** From the next start of the app on, its camera sees whatever `holdCameraTo` shows it. */
export async function withLiveCamera(page: Page): Promise<void> {
  await page.context().grantPermissions(['camera', 'clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => {
    if (!navigator.mediaDevices) return;
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      const pen = canvas.getContext('2d')!;
      const blank = setInterval(() => pen.fillRect(0, 0, 640, 480), 200);
      pen.fillStyle = 'gray';
      globalThis.showPicture = (picture) => {
        clearInterval(blank);
        pen.drawImage(picture, 100, 20, 440, 440);
      };
      return canvas.captureStream();
    };
  });
}

/**
 * Shows a page's camera screenshots of another phone's code until `done` appears, and loses a third
 * of them. Returns the progress that the page showed on the way, in percent.
 */
export async function holdCameraTo(page: Page, code: Locator, done: Locator): Promise<number[]> {
  const progress = new Set<number>();
  await code.scrollIntoViewIfNeeded();
  const clip = await code.boundingBox();
  for (let taken = 0; !(await done.isVisible()); taken++) {
    const picture = (await code.page().screenshot({ clip })).toString('base64');
    if (createHash('sha256').update(`${taken}`).digest()[0] % 3 === 0) continue;
    const percent = await page.evaluate(async (png) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
      await image.decode();
      globalThis.showPicture?.(image);
      return document.querySelector('[role=progressbar][aria-label^=Share]')?.ariaValueNow;
    }, picture);
    progress.add(Number(percent ?? 0));
  }
  return [...progress];
}
