import { xmr } from '../tests/support/xmr';
import { pickFile, sharedFile } from './support/files';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin } from './support/onboarding';
import { button, fundWallet, shown } from './support/payments';

test('Home reminds once of a month of changes, and contacts travel as CSV', async ({
  phone,
  page,
  chain,
}) => {
  await phone.open();
  await createWallet(page);
  await fundWallet(page, chain, xmr('1'));
  await button(page, 'Contacts').click();
  await button(page, 'Import and export').click();
  await inspect(page, 'contacts-files');
  const csv = `Name;Adresse\r\n=Zoë;${chain.faucetAddress}\r\nTypo;${chain.faucetAddress.slice(1)}\r\n`;
  await pickFile(page, Buffer.from(csv), () => button(page, /^Import from CSV/).click());
  await expect(shown(page, /Contacts added: 1\s+Left out: 1\s+Line 3: .* has 94/)).toBeVisible();
  await inspect(page, 'contacts-imported');
  await button(page, 'Import and export').click();
  const exported = await sharedFile(page, () => button(page, /^Export to CSV/).click());
  expect(`${exported}`).toBe(`\ufeffaddress,description\n${chain.faucetAddress},"'=Zoë"\n`);

  const reminder = shown(page, /are in no backup/);
  async function restartAfter(days: number) {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await phone.restart();
    await enterPin(page);
    await expect(button(page, 'Send')).toBeVisible();
  }
  await restartAfter(29);
  await expect(reminder).toBeHidden();
  await restartAfter(31);
  await reminder.scrollIntoViewIfNeeded();
  await inspect(page, 'backup-reminder');
  await button(page, 'Make a backup').click();
  await expect(page.getByRole('heading', { name: 'Backup' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Send')).toBeVisible();
  await expect(reminder).toBeHidden();
});
