import type { Locator } from '@playwright/test';
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';

/** What another phone would read from the element as it is drawn. */
export async function readQrCode(element: Locator): Promise<string | null> {
  const picture = await element.screenshot({ type: 'jpeg' });
  const directory = temporaryDirectory('qr');
  const engine = await openNodeEngine({ directory, regtest: true });
  try {
    return (await engine.decodeQr({ jpeg: picture.toString('base64') })).text;
  } finally {
    engine.close();
    removeDirectory(directory);
  }
}
