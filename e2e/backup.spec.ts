import type { Page } from '@playwright/test';
import { filesUnder, findLeaks, phraseSecrets } from '../tests/support/findLeaks';
import { startSamplePrices } from '../tools/demo/samplePrices';
import { expectSameScreens } from './backup/sameScreens';
import { TYPED, useEveryFeature } from './backup/useEveryFeature';
import { pickFile, sharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { enterPin, openAddWallet, restoreWallet } from './support/onboarding';
import { button, shown } from './support/payments';

async function openBackup(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Backup').click();
}

async function leaveBackup(page: Page) {
  await button(page, 'Back').click();
  await button(page, 'Back').click();
}

const importFile = (page: Page, file: Buffer) =>
  pickFile(page, file, () => button(page, 'Import a backup').click());

test('seeds and a backup bring every screen back on another phone', async ({
  phone,
  newPhone,
  preview,
  chain,
  relay,
  payee,
}) => {
  test.slow();
  const prices = await startSamplePrices();
  preview.settings.priceUrl = prices.url;
  const lost = phone.page;
  const seen: string[] = [];
  const listen = (page: Page) =>
    page
      .on('request', (request) => seen.push(request.url()))
      .on('framenavigated', (frame) => seen.push(frame.url()))
      .on('console', (line) => seen.push(line.text()));
  listen(lost);

  await phone.open();
  const { savings, spending, secrets } = await useEveryFeature(phone, chain, relay, payee);
  await openBackup(lost);
  await inspect(lost, 'backup');
  await button(lost, 'Make a backup').click();
  await expect(lost.getByRole('dialog')).toContainText('Make a backup');
  const file = await sharedFile(lost, () => enterPin(lost));
  await expect(shown(lost, 'Never')).toBeHidden();
  await leaveBackup(lost);

  const next = await newPhone();
  const { page } = next;
  listen(page);
  await next.open();
  await restoreWallet(page, savings);
  await openBackup(page);
  await importFile(page, file.subarray(0, -100));
  await expect(page.getByRole('alert')).toContainText('This backup is damaged or incomplete');
  await inspect(page, 'backup-damaged');
  await importFile(page, file);
  await expect(shown(page, /^Wallets in this file that are not on this phone: 1\./)).toBeVisible();
  await expect(shown(page, /^It holds a payment that may not have gone through/)).toBeVisible();
  await inspect(page, 'backup-imported');
  await leaveBackup(page);

  await openAddWallet(page);
  // Too late, which the backup mends.
  await restoreWallet(page, spending, { from: `${(await chain.height()) - 1}` });
  await openBackup(page);
  await importFile(page, file);
  await expect(shown(page, /^Merged into: Rainy day savings, Pocket money\./)).toBeVisible();
  await leaveBackup(page);

  const screens = await expectSameScreens(lost, page);
  // The comparison does see what was typed.
  for (const text of [...Object.values(TYPED), 'Frozen']) expect(screens).toContain(text);

  const storage = await page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, history.state]),
  );
  const directory = await next.directory();
  await next.kill();
  const hidden = {
    ...phraseSecrets('first seed', savings.split(' ')),
    ...phraseSecrets('second seed', spending.split(' ')),
    ...secrets,
    ...TYPED,
  };
  const places = { file, seen: seen.join('\n'), storage, ...filesUnder(directory) };
  expect(findLeaks(hidden, places)).toEqual([]);
  await prices.stop();
});
