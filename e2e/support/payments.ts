import { expect, type Locator, type Page } from '@playwright/test';
import type { Chain } from '../../tools/chain/Chain';
import { createWallet, enterPin } from './onboarding';
import type { Phone } from './Phone';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
export const detail = (scope: Page | Locator, name: string) =>
  scope.getByRole('group', { name, exact: true });

/** Screens further down the stack stay in the page, unseen. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const balance = (page: Page) => page.getByTestId('balance');
export const historyRows = (page: Page) =>
  page.getByTestId('history').getByRole('button', { name: /XMR/ });
export const review = (page: Page) => page.getByRole('dialog', { name: /^Review/ });

export async function readAddress(scope: Page | Locator): Promise<string> {
  return (await scope.getByTestId('address').filter({ visible: true }).innerText()).replace(
    /\s/g,
    '',
  );
}

/** The last amount in the element's text, in atomic units. */
export async function readXmr(locator: Locator): Promise<bigint> {
  const [, whole, fraction = ''] = [
    ...(await locator.innerText()).matchAll(/(\d+)(?:\.(\d+))? XMR/g),
  ].at(-1)!;
  return BigInt(whole + fraction.padEnd(12, '0'));
}

/** From Home and back. */
export async function receivingAddress(page: Page): Promise<string> {
  await button(page, 'Receive').click();
  const address = await readAddress(page);
  await button(page, 'Close').click();
  return address;
}

/** From Home: pays the active wallet a coin for each amount, and waits until they can be spent. */
export async function fundWallet(page: Page, chain: Chain, ...amounts: bigint[]): Promise<void> {
  const address = await receivingAddress(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  await chain.fund(address, ...amounts);
  await waitForTip(page, chain);
}

/** On Home. */
export async function waitForTip(page: Page, chain: Chain): Promise<void> {
  await expect(shown(page, `Block ${(await chain.height()).toLocaleString('en')}`)).toBeVisible();
}

/** Ends on Home, and resolves to the seed. */
export async function openFundedWallet(
  phone: Phone,
  chain: Chain,
  ...amounts: bigint[]
): Promise<string> {
  await phone.open();
  const phrase = await createWallet(phone.page);
  await fundWallet(phone.page, chain, ...amounts);
  return phrase;
}

/** From Home to Review. */
export async function reviewPayment(
  page: Page,
  recipient: string,
  amount: string,
  memo = '',
): Promise<void> {
  await button(page, 'Send').click();
  await field(page, 'Recipient').fill(recipient);
  await field(page, 'Amount').fill(amount);
  await field(page, 'Memo').fill(memo);
  await button(page, 'Continue').click();
  await expect(review(page)).toBeVisible();
}

export async function confirmPayment(page: Page, label = 'Confirm'): Promise<void> {
  await button(review(page), label).click();
  await enterPin(page);
  await expect(review(page)).toBeHidden();
}
