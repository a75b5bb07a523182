import { expect, type Page } from '@playwright/test';
import { enterPin, openWallets } from '../support/onboarding';
import { button, historyRows } from '../support/payments';
import { TYPED } from './useEveryFeature';

/** All that a screen reader finds, but for toasts and what moves with the clock. */
const screenOf = async (page: Page) =>
  (await page.locator('body').ariaSnapshot()).replace(
    /^ *- status.*\n?|( · )?\d+ ms|Age: \d+ \w+/gm,
    '',
  );

/** Walks two phones side by side through every screen with the user's data, and gives all that they showed. */
export async function expectSameScreens(first: Page, second: Page): Promise<string> {
  const screens: string[] = [];
  const onBoth = (step: (page: Page) => Promise<unknown>) =>
    Promise.all([step(first), step(second)]);
  async function compare(name: string) {
    await expect
      .soft(async () => {
        const [expected, found] = (await onBoth(screenOf)) as string[];
        expect(found, name).toBe(expected);
        screens.push(found);
      })
      .toPass({ timeout: 45_000 });
  }
  async function press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await onBoth((page) => button(page, name).last().click());
      if (name !== 'Back' && name !== 'Close') await compare(`after ${name}`);
    }
  }

  for (const wallet of [TYPED.spending, TYPED.savings]) {
    await onBoth(openWallets);
    await onBoth((page) => page.getByRole('radio', { name: wallet }).click());
    await compare(`Home of ${wallet}`);
    await press('Receive', 'Subaddresses', 'Back', 'Close', 'Links', 'Back', 'History');

    const rows = await historyRows(first).count();
    expect(rows).toBeGreaterThan(1);
    for (let row = 0; row < rows; row++) {
      await onBoth((page) => historyRows(page).nth(row).click());
      await expect(first.getByRole('heading', { name: 'Transaction' })).toBeVisible();
      await compare(`row ${row} of ${wallet}`);
      if (await button(first, /^Transaction key/).isVisible()) {
        await press(/^Transaction key/);
        await onBoth(enterPin);
        await expect(first.getByRole('group', { name: 'Transaction key' })).toBeVisible();
        await compare(`the key of row ${row}`);
      }
      await press('Back');
    }
    await press('Back', 'Settings', 'Rescan', 'Back', 'Coins', 'Back');
    if (wallet === TYPED.spending) await press('Accounts', 'Back');
    await press('Back');
  }

  await press(/switch wallet/, 'Back', 'Contacts', `Edit ${TYPED.contact}`, 'Close', 'Back');
  await press(
    /^XMR price/,
    'Back',
    'Transfer',
    'Close',
    'Send',
    'Choose a contact',
    'Close',
    'Close',
  );
  await press('Settings', 'Nodes');
  await onBoth((page) =>
    button(page, /^Options for/)
      .first()
      .click(),
  );
  await expect(first.getByRole('dialog', { name: 'Edit node' })).toBeVisible();
  await compare('the login of a node');
  return screens.join('\n');
}
