import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin, readSeedWords, restoreWallet } from './support/onboarding';
import {
  balance,
  button,
  field,
  openFundedWallet,
  review,
  reviewPayment,
  shown,
} from './support/payments';

const lock = (page: Page) => button(page, 'Forgot PIN?');
const approval = (page: Page) => page.getByRole('dialog', { name: 'Enter your PIN' });

const enrol = (page: Page, finger: string) =>
  page.evaluate((name) => localStorage.setItem('standIn.finger', name), finger);

async function openSecurity(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'PIN, biometrics and auto-lock').click();
}

async function erase(page: Page) {
  await page.getByRole('switch', { name: 'I have the seed of every wallet' }).click();
  await button(page, 'Erase all wallets').click();
}

test('acceptance 3: capture is blocked before a word is drawn, and a copied seed goes after 45 s', async ({
  phone,
}) => {
  const { page } = phone;
  await page.clock.install();
  await phone.open();
  await page.evaluate(() => {
    const seen = (window.drawn = new Set());
    new MutationObserver(() => {
      if (!document.querySelector('[aria-label="Seed words"], [aria-label^="Digits"]')) return;
      seen.add(document.documentElement.hasAttribute('data-capture-blocked') ? 'blocked' : 'open');
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  const phrase = await createWallet(page);
  await expect(page.locator('html')).not.toHaveAttribute('data-capture-blocked');

  await button(page, 'Settings').click();
  await button(page, 'View seed').click();
  await enterPin(page);
  expect((await readSeedWords(page)).join(' ')).toBe(phrase);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
  const copySeed = async () => {
    await button(page, 'Copy seed').dispatchEvent('click');
    await expect.poll(() => phone.clipboard()).toBe(phrase);
  };
  await copySeed();
  await page.clock.fastForward(44_000);
  expect(await phone.clipboard()).toBe(phrase);
  await page.clock.fastForward(2000);
  await expect.poll(() => phone.clipboard()).toBe('');

  await copySeed();
  await page.evaluate(async () => {
    const { clipboard } = navigator;
    await clipboard.writeText('a shopping list');
    const read = clipboard.readText.bind(clipboard);
    clipboard.readText = () => read().finally(() => (window.looked = true));
  });
  await page.clock.fastForward(46_000);
  await expect.poll(() => page.evaluate(() => window.looked)).toBe(true);
  expect(await page.evaluate(() => [...window.drawn])).toEqual(['blocked']);
  expect(await phone.clipboard()).toBe('a shopping list');
});

test('C1, C3: a lock drops Review, keeps what was typed, and no Back, route or link passes it', async ({
  phone,
  chain,
}) => {
  const { page } = phone;
  await openFundedWallet(phone, chain, xmr('1'));
  await reviewPayment(page, chain.faucetAddress, '0.25', 'Rent');
  await button(review(page), 'Confirm').click();
  await expect(button(approval(page), '1')).toBeVisible();

  await phone.stayAway();
  await expect(lock(page)).toBeVisible();
  await expect(shown(page, /XMR/)).toHaveCount(0);
  await inspect(page, 'lock');
  await enterPin(page);
  await expect(field(page, 'Memo')).toHaveValue('Rent');
  await expect(field(page, 'Amount')).toHaveValue('0.25');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await chain.pool()).toEqual([]);

  await phone.open('/settings/seed');
  await expect(lock(page)).toBeVisible();
  await phone.open();
  await enterPin(page);
  await button(page, 'Settings').click();
  await phone.stayAway();
  await page.goBack();
  await phone.openLink(`monero:${chain.faucetAddress}?tx_amount=0.01`);
  await expect(lock(page)).toBeVisible();
  await expect(page.getByRole('textbox', { includeHidden: true })).toHaveCount(0);
  await expect(balance(page)).toBeHidden();
  await enterPin(page);
  await expect(field(page, 'Amount')).toHaveValue('0.01');
});

test('a wait outlasts a kill and a new date, and Forgot PIN leads to a restore', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open();
  const phrase = await createWallet(page);
  await phone.restart();
  for (let count = 0; count < 5; count++) await enterPin(page, '000000');
  await expect(page.getByText(/Too many wrong PINs/)).toBeVisible();

  await page.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() + 86_400_000;
  });
  await phone.restart();
  await expect(page.getByText(/Too many wrong PINs/)).toBeVisible();
  await expect(button(page, '1')).toBeDisabled();
  await inspect(page, 'lock-wait');

  await lock(page).click();
  await erase(page);
  await restoreWallet(page, phrase);
  await expect(balance(page)).toHaveText('0 XMR');
});

test('C5: files without their keystore offer a restore, and the reverse starts clean', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open();
  const phrase = await createWallet(page);
  await page.evaluate(() => {
    const items = Object.keys(localStorage).filter((key) => key.startsWith('keystore.'));
    items.forEach((key) => localStorage.removeItem(key));
  });
  await phone.restart();
  await expect(page.getByText(/no longer has the key/)).toBeVisible();
  await inspect(page, 'keys-lost');
  await button(page, 'Erase and restore').click();
  await erase(page);
  await restoreWallet(page, phrase);
  await expect(balance(page)).toHaveText('0 XMR');

  const directory = await phone.directory();
  await page.evaluate(() => localStorage.removeItem('settings'));
  await phone.kill();
  for (const name of ['records.db', 'wallets']) rmSync(join(directory, name), { recursive: true });
  await phone.open();
  await createWallet(page);
  await expect(balance(page)).toHaveText('0 XMR');
});

test('security settings ask for the PIN, and a new finger needs it too', async ({ phone }) => {
  const { page } = phone;
  page.on('dialog', (prompt) => prompt.accept());
  await phone.open();
  await createWallet(page);
  await enrol(page, 'thumb');
  await openSecurity(page);

  await page.getByRole('switch', { name: /^Fingerprint or face/ }).click();
  await enterPin(page);
  await expect(page.getByRole('switch', { name: /^Fingerprint or face/ })).toBeChecked();
  await page.getByRole('radio', { name: 'After 5 minutes' }).click();
  await button(approval(page), 'Close').click();
  await expect(page.getByRole('radio', { name: 'After 1 minute' })).toBeChecked();
  await inspect(page, 'security');

  await button(page, 'Change PIN').click();
  await enterPin(page);
  await expect(page.getByRole('heading', { name: 'Choose a 6-digit PIN' })).toBeVisible();
  for (const pin of ['246802', '246803']) await enterPin(page, pin);
  await expect(page.getByText('The two PINs differ')).toBeVisible();
  await inspect(page, 'change-pin');
  for (const pin of ['246802', '246802']) await enterPin(page, pin);
  await expect(shown(page, 'PIN changed')).toBeVisible();

  await phone.restart();
  await expect(balance(page)).toBeVisible();
  await enrol(page, 'thumb and another');
  await phone.restart();
  await expect(page.getByText(/biometrics changed/)).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await inspect(page, 'lock-new-finger');
  await enterPin(page, '246802');
  await expect(balance(page)).toBeVisible();
});

test('onboarding offers biometrics on a phone that has them', async ({ phone }) => {
  const { page } = phone;
  page.on('dialog', (prompt) => prompt.accept());
  await phone.open();
  await enrol(page, 'thumb');
  const creating = createWallet(page);
  await expect(button(page, 'Turn on')).toBeVisible();
  await inspect(page, 'biometrics-offer');
  await button(page, 'Turn on').click();
  await creating;
  await phone.restart();
  await expect(balance(page)).toBeVisible();
});

test('G6, G7: words are not discarded unasked, a shuffled pad unlocks, and erasing leads to Welcome', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open();
  await button(page, 'Create a wallet').click();
  await readSeedWords(page);
  await button(page, 'Back').click();
  await expect(page.getByText('Discard these words?')).toBeVisible();
  await inspect(page, 'create-discard');
  await button(page, 'Discard the words').click();
  await createWallet(page);

  await button(page, 'Settings').click();
  await page.getByText(/^Tacit \d[\d.]+ · Monero 0\.\d[\d.]+$/).scrollIntoViewIfNeeded();
  await inspect(page, 'settings-versions');
  await button(page, 'PIN, biometrics and auto-lock').click();
  await page.getByRole('switch', { name: /Shuffle the PIN pad/ }).click();
  await inspect(page, 'security-shuffle');

  await phone.stayAway();
  const digits = page.getByRole('button', { name: /^\d$/ });
  await expect(digits).toHaveCount(10);
  await expect(digits).not.toHaveText([...'1234567890']);
  await inspect(page, 'lock-shuffled');
  await enterPin(page);
  await expect(lock(page)).toBeHidden();

  await phone.stayAway();
  await lock(page).click();
  await erase(page);
  await expect(button(page, 'Create a wallet')).toBeVisible();
});
