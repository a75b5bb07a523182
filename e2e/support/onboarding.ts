import { expect, type Page } from '@playwright/test';

export const PIN = '135790';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const wordBox = (page: Page, position: number) =>
  page.getByRole('textbox', { name: `Word ${position}`, exact: true });

/** The words on Create or View seed. */
export async function readSeedWords(page: Page): Promise<string[]> {
  const pills = page.getByRole('list', { name: 'Seed words' }).getByRole('listitem');
  await expect(pills.first()).toBeVisible();
  return (await pills.allTextContents()).map((text) => text.replace(/^\d+/, ''));
}

/** From Welcome, or from the "Add a wallet" sheet, to Home. Returns the seed phrase. */
export async function createWallet(page: Page, options: { name?: string } = {}): Promise<string> {
  await button(page, 'Create a wallet').click();
  const words = await readSeedWords(page);
  await button(page, 'Continue').click();
  const boxes = page.getByRole('textbox', { name: /^Word \d+$/ });
  await expect(boxes).toHaveCount(3);
  for (const box of await boxes.all()) {
    const position = Number((await box.getAttribute('aria-label'))?.replace(/\D/g, ''));
    await box.fill(words[position - 1] ?? '');
  }
  await fillName(page, options.name);
  await button(page, 'Continue').click();
  await finishSetup(page);
  return words.join(' ');
}

/** From Welcome, or from the "Add a wallet" sheet, to Home. Returns the primary address. */
export async function restoreWallet(
  page: Page,
  phrase: string,
  options: { name?: string; from?: string } = {},
): Promise<string> {
  await button(page, 'Restore a wallet').click();
  await wordBox(page, 1).fill(phrase);
  if (options.from) await page.getByRole('textbox', { name: /^Restore height/ }).fill(options.from);
  await button(page, 'Continue').click();
  const address = await readPrimaryAddress(page);
  await fillName(page, options.name);
  await button(page, 'Restore this wallet').click();
  await finishSetup(page);
  return address;
}

export async function readPrimaryAddress(page: Page): Promise<string> {
  const shown = page.getByRole('group', { name: 'Primary address' }).getByTestId('address');
  return (await shown.innerText()).replace(/\s/g, '');
}

/** From Home to the sheet on which `createWallet` and `restoreWallet` start. */
export async function openAddWallet(page: Page): Promise<void> {
  await openWallets(page);
  await button(page, 'Add a wallet').click();
}

export async function openWallets(page: Page): Promise<void> {
  await page.getByRole('button', { name: /switch wallet/i }).click();
}

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  for (const digit of pin) await button(page, digit).click();
}

/** Sets the PIN if this is the first wallet, and goes on to Home. */
export async function finishSetup(page: Page): Promise<void> {
  const choosePin = page.getByRole('heading', { name: 'Choose a 6-digit PIN' });
  await expect(choosePin.or(button(page, 'Open wallet'))).toBeVisible();
  if (await choosePin.isVisible()) {
    await enterPin(page);
    await expect(page.getByRole('heading', { name: 'Enter the PIN again' })).toBeVisible();
    await enterPin(page);
  }
  await button(page, 'Open wallet').click();
}

async function fillName(page: Page, name?: string): Promise<void> {
  if (name) await page.getByRole('textbox', { name: 'Wallet name' }).fill(name);
}
