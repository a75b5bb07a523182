import type { Page } from '@playwright/test';

import { ROUTES } from '../src/constants/routes';
import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import {
  createWallet,
  enterPin,
  openAddWallet,
  openWallets,
  PIN,
  restoreWallet,
} from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  field,
  fundWallet,
  historyRows,
  openFundedWallet,
  shown,
  waitForTip,
} from './support/payments';

const SECOND = '246810';
const TRACES = /Savings|Nest egg|Banker|Transfer (to|from)|deleted wallet/i;

/** As a link inside the app would, so that the tour meets every route that there is. */
const visit = (page: Page, route: string) =>
  page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, route);

/** But for what a stopwatch, a clock or the random source gave. */
const textOf = async (page: Page) =>
  (await page.locator('body').ariaSnapshot())
    .replace(/\d+ ms/g, 'some ms')
    .replace(/\d+:\d\d\s[AP]M/g, 'a time')
    .replace(/Age: [^"]*/g, 'an age')
    .replace(/"Word \d+: .*/g, 'a word');

async function transfer(page: Page, amount: string, { back = false } = {}) {
  await button(page, 'Transfer').click();
  if (back) await button(page, 'Swap direction').click();
  await field(page, 'Amount').fill(amount);
  await field(page, 'Memo').fill('Nest egg');
  await button(page, 'Continue').click();
  await confirmPayment(page);
  await button(page, 'Back').click();
}

async function makeBackup(page: Page, pin: string) {
  await visit(page, ROUTES.backup);
  await expect(shown(page, 'Never')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Make a backup').click();
  await enterPin(page, pin);
  return (await download).path();
}

async function chooseTwice(page: Page, pin: string) {
  await expect(shown(page, 'Choose a 6-digit PIN')).toBeVisible();
  await enterPin(page, pin);
  await expect(shown(page, 'Enter the PIN again')).toBeVisible();
  await enterPin(page, pin);
}

test('under the second PIN, every screen reads as on a phone without the hidden wallet @second-pin', async ({
  phone,
  newPhone,
  chain,
}) => {
  test.slow();
  const { page } = phone;
  const from = `${await chain.height()}`;
  const phrase = await openFundedWallet(phone, chain, xmr('3'));

  await test.step('the first PIN has savings, transfers, a contact and a backup', async () => {
    await openAddWallet(page);
    await createWallet(page, { name: 'Savings' });
    await fundWallet(page, chain, xmr('50'));
    await transfer(page, '2');
    // Within one block, only the phone that paid knows the order.
    await chain.mine(1);
    await waitForTip(page, chain);
    await transfer(page, '1', { back: true });
    await chain.mine(10);
    await waitForTip(page, chain);
    await button(page, 'Contacts').click();
    await button(page, 'Add contact').click();
    await field(page, 'Name').fill('Banker');
    await field(page, 'Address or OpenAlias name').fill(chain.faucetAddress);
    await button(page, 'Save').click();
    await expect(shown(page, 'Banker')).toBeVisible();
    await makeBackup(page, PIN);
  });

  await test.step('set the second PIN', async () => {
    await visit(page, ROUTES.security);
    await button(page, 'Second PIN').click();
    await page.getByRole('switch', { name: 'My wallet' }).click();
    await inspect(page, 'second-pin-new');
    await button(page, 'Choose the second PIN').click();
    await enterPin(page);
    await chooseTwice(page, PIN);
    await expect(shown(page, 'The two PINs must differ. Choose another.')).toBeVisible();
    await chooseTwice(page, SECOND);
    await expect(button(page, 'Remove the second PIN')).toBeVisible();
    await inspect(page, 'second-pin');
  });

  await test.step('the app locks on that screen, and the second PIN opens on Home', async () => {
    await phone.stayAway();
    await enterPin(page, SECOND);
    await waitForTip(page, chain);
    await expect(balance(page)).toContainText('3.99');
    await inspect(page, 'second-pin-home');
  });

  const twin = await newPhone();
  await test.step('another phone gets the one seed, and its recipients from a backup', async () => {
    const file = await makeBackup(page, SECOND);
    await twin.open();
    await restoreWallet(twin.page, phrase, { from });
    await waitForTip(twin.page, chain);
    await visit(twin.page, ROUTES.backup);
    const chooser = twin.page.waitForEvent('filechooser');
    await button(twin.page, 'Import a backup').click();
    await (await chooser).setFiles(file);
    await expect(shown(twin.page, /^Merged into: My wallet\./)).toBeVisible();
    await expect(shown(twin.page, /not on this phone/)).toBeHidden();
    await makeBackup(twin.page, PIN);
    await twin.restart();
    await enterPin(twin.page);
    await waitForTip(twin.page, chain);
  });

  const onBoth = (act: (on: Page) => Promise<unknown>) => Promise.all([page, twin.page].map(act));
  const seen = new Set<string>();
  async function compare(name: string) {
    let text = '';
    await expect(async () => {
      const [ours, theirs] = await onBoth(textOf);
      expect(ours, name).not.toMatch(/Loading/);
      expect(ours, name).toBe(theirs);
      text = ours;
    }).toPass({ timeout: 45_000 });
    expect(text, name).not.toMatch(TRACES);
    seen.add(text);
  }

  const giveEachPin = (on: Page) => enterPin(on, on === page ? SECOND : PIN);
  // A transaction's screen needs its row, and comes below.
  const routes = Object.values(ROUTES).filter((route) => route !== ROUTES.transaction);
  for (const route of routes) {
    await onBoth((on) => visit(on, route));
    if (route === ROUTES.viewSeed || route === ROUTES.watchCode) await onBoth(giveEachPin);
    await compare(route);
  }
  // A few routes lead elsewhere. More would mean that the tour stood still.
  expect(seen.size).toBeGreaterThan(routes.length - 6);

  await onBoth((on) => visit(on, ROUTES.history));
  await expect(historyRows(page)).toHaveCount(3);
  for (const position of [0, 1, 2]) {
    await onBoth(async (on) => {
      await historyRows(on).nth(position).click();
      await expect(shown(on, 'Confirmations')).toBeVisible();
    });
    await compare(`row ${position}`);
    await onBoth((on) => button(on, 'Back').click());
  }
});

test('the last wallet of the second PIN leads to Welcome, and the first PIN from there to the others @second-pin', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open();
  const phrase = await createWallet(page);
  await openAddWallet(page);
  await createWallet(page, { name: 'Savings' });
  await visit(page, ROUTES.secondPin);
  await page.getByRole('switch', { name: 'My wallet' }).click();
  await button(page, 'Choose the second PIN').click();
  await enterPin(page);
  await chooseTwice(page, SECOND);
  await expect(button(page, 'Remove the second PIN')).toBeVisible();

  await phone.restart();
  await enterPin(page, SECOND);
  await openWallets(page);
  await button(page, 'Options for My wallet').click();
  await button(page, 'Delete wallet').click();
  await expect(shown(page, 'Delete My wallet?')).toBeVisible();
  await button(page, 'Delete wallet').click();
  await enterPin(page, SECOND);
  await expect(button(page, 'Create a wallet')).toBeVisible();

  await phone.restart();
  await button(page, 'Restore a wallet').click();
  await field(page, 'Word 1').fill(phrase);
  await button(page, 'Continue').click();
  await button(page, 'Restore this wallet').click();
  await chooseTwice(page, PIN);
  await openWallets(page);
  await expect(page.getByRole('radio')).toHaveText([/^Savings/]);
});
