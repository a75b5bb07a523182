import { expect } from '@playwright/test';
import vectors from '../../tests/vectors/seeds.json';
import type { Visitor } from './Visitor';

/** From Welcome to Home. */
export async function firstWallet(user: Visitor) {
  const { page, look, say } = user;
  await user.sees('welcome.title');
  await look('welcome');
  await user.press('welcome.create');
  const pills = page.getByRole('list', { name: say('seed.words') }).getByRole('listitem');
  await expect(pills).toHaveCount(16);
  const words = (await pills.allTextContents()).map((text) => text.replace(/^\d+/, ''));
  await look('create');
  await user.press('common.continue');
  await user.sees('create.checkMessage');
  await look('backup-check');
  for (const box of (await page.getByRole('textbox').all()).slice(0, 3)) {
    const position = Number((await box.getAttribute('aria-label')).replace(/\D/g, ''));
    await box.fill(words[position - 1]);
  }
  await user.press('common.continue');
  await user.sees('pin.choose');
  await look('choose-pin');
  await user.enterPin();
  await user.sees('pin.repeat');
  await user.enterPin();
  await user.sees('setup.createdTitle');
  await look('created');
  await user.press('setup.open');
  await user.sees('syncBar.synced');
  await look('home-empty');
}

const openWallets = (user: Visitor, name: string) =>
  user.button('home.switchWallet', { name }).click();

/** Restores "Spending", and goes back to Home on "Savings". */
export async function secondWallet(user: Visitor) {
  const { page, look } = user;
  await user.press('transfer.title');
  await look('transfer-empty');
  await user.press('common.close');
  const name = user.say('setup.firstName');
  await openWallets(user, name);
  await user.button('walletList.options', { name }).click();
  await user.press('walletList.rename');
  await user.fill('setup.name', 'Savings');
  await look('rename');
  await user.press('common.save');
  await user.press('walletList.add');
  await look('add-wallet');
  await user.press('welcome.restore');
  await look('restore');
  await user.fill('seed.word', vectors.words25[0].phrase, { position: 1 });
  await user.press('common.continue');
  await user.fill('setup.name', 'Spending');
  await look('address-check');
  await user.press('restore.confirm', 'setup.open');

  await openWallets(user, 'Spending');
  await user.button('walletList.options', { name: 'Savings' }).click();
  await look('wallet-options');
  await user.press('walletList.delete');
  await user.sees('walletList.deleteMessage');
  await look('delete-wallet');
  await user.press('common.cancel');
  await look('wallets');
  await page.getByRole('radio', { name: 'Savings' }).click();
}
