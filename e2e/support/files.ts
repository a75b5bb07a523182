import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Answers the file dialog that `open` brings up. */
export async function pickFile(page: Page, buffer: Buffer, open: () => Promise<unknown>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
}

/** What `share` hands to the share sheet, which in the preview is a download. */
export async function sharedFile(page: Page, share: () => Promise<unknown>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return readFile(await download.path());
}
