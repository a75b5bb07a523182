import type { Page } from '@playwright/test';
import { xmr } from '../tests/support/xmr';
import { BLOCKS, holdUntil } from '../tools/chain/faults';
import { showToCamera } from './support/camera';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin } from './support/onboarding';
import {
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  readAddress,
  reviewPayment,
  shown,
} from './support/payments';
import { readQrCode } from './support/readQrCode';

test('acceptance 5: Send shows progress, and Continue waits for 100%', async ({ phone, relay }) => {
  const { page } = phone;
  const blocks = Promise.withResolvers<void>();
  relay.on(BLOCKS, holdUntil(blocks.promise));
  await phone.open();
  await createWallet(page);
  await button(page, 'Send').click();

  const progress = page.getByRole('progressbar', { name: 'Sync progress' });
  await expect(shown(page, 'You can continue once the wallet is synced.')).toBeVisible();
  expect(Number(await progress.getAttribute('aria-valuenow'))).toBeLessThan(100);
  await expect(button(page, 'Continue')).toBeDisabled();

  blocks.resolve();
  await expect(button(page, 'Continue')).toBeEnabled();
  await button(page, 'Close').click();
  await expect(progress).toHaveAttribute('aria-valuenow', '100');
});

test('acceptance 9: New subaddress raises the index and changes the QR code', async ({ phone }) => {
  const { page } = phone;
  const qrCode = page.getByRole('img', { name: /^QR code/ });
  const scan = () => readQrCode(qrCode);
  await phone.open();
  await createWallet(page);
  await button(page, 'Receive').click();
  await expect(shown(page, 'Subaddress 1')).toBeVisible();
  const first = await readAddress(page);
  expect(await scan()).toBe(`monero:${first}`);

  await button(page, 'New subaddress').click();
  await expect(shown(page, 'Subaddress 2')).toBeVisible();
  const second = await readAddress(page);
  expect(second).not.toBe(first);
  expect(await scan()).toBe(`monero:${second}`);

  await button(page, 'Request an amount').click();
  await field(page, 'Amount').pressSequentially('0,024');
  await field(page, 'Label').fill('Two coffees');
  await swipeSheetDown(page, 'Request an amount');
  await button(page, 'Keep editing').click();
  await button(page, 'Done').click();
  const request = `monero:${second}?tx_amount=0.024&tx_description=Two%20coffees`;
  await expect.poll(scan).toBe(request);
  await button(page, 'Copy').click();
  await expect.poll(() => phone.clipboard()).toBe(request);

  await button(page, 'Subaddresses').click();
  await button(page, 'Edit the label of subaddress 1').click();
  await field(page, 'Label').fill('Employer');
  await button(page, 'Save').click();
  await button(page, /^Employer/).click();
  await expect(shown(page, 'Subaddress 1')).toBeVisible();
  expect(await scan()).toBe(`monero:${first}`);
});

test('J4: a request says what came and what is missing, and labels its payment', async ({
  phone,
  chain,
}) => {
  const { page } = phone;
  await phone.open();
  await createWallet(page);
  await button(page, 'Receive').click();
  await button(page, 'Request an amount').click();
  await field(page, 'Amount').fill('1.5');
  await field(page, 'Label').fill('Table 4');
  await button(page, 'Done').click();
  await expect(button(page, /^Requesting 1.5 XMR/)).toBeVisible();
  const address = await readAddress(page);
  await button(page, 'Close').click();
  await chain.fund(address, xmr('0.015'));

  await button(page, /^Received.*Table 4/).click();
  await button(page, 'Add').click();
  await field(page, 'Memo').fill('The rest comes on Friday. '.repeat(5));
  await inspect(page, 'long-memo');
  await field(page, 'Memo').press('Enter');
  await expect(field(page, 'Memo')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Receive').click();
  await expect(shown(page, 'Subaddress 2')).toBeVisible();
  const row = button(page, /^Table 4 0.015 XMR came, 1.485 XMR is missing/);
  await row.scrollIntoViewIfNeeded();
  await inspect(page, 'receive-requests');
  await row.click();
  await expect
    .poll(() => readQrCode(page.getByRole('img', { name: /^QR code/ })))
    .toBe(`monero:${address}?tx_amount=1.485&tx_description=Table%204`);
  await inspect(page, 'request-short');
  await chain.fund(address, xmr('1.485'));
  await expect(shown(page, 'Paid: 1.5 XMR came')).toBeVisible();
  await inspect(page, 'request-paid');
});

test('acceptance 12: a memo word finds only its transactions', async ({ phone, chain }) => {
  const { page } = phone;
  await openFundedWallet(phone, chain, xmr('1'), xmr('1'));
  await reviewPayment(page, chain.faucetAddress, '0.1', 'January rent');
  await confirmPayment(page);
  await button(page, 'Back').click();
  await reviewPayment(page, chain.faucetAddress, '0.2', 'Groceries');
  await confirmPayment(page);
  await expect(historyRows(page)).toHaveCount(3);

  await field(page, 'Search').fill('RENT');
  await expect(historyRows(page)).toHaveText([/January rent.*0\.1 XMR/]);

  await historyRows(page).click();
  const txid = await readAddress(detail(page, 'Transaction ID'));
  await button(page, 'Edit').click();
  await field(page, 'Memo').fill('Flat');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'No matches')).toBeVisible();
  await field(page, 'Search').fill(txid);
  await expect(historyRows(page)).toHaveText([/Flat/]);

  await button(page, 'Clear').click();
  await page.getByRole('radio', { name: 'In' }).click();
  await expect(historyRows(page)).toHaveText([/Received.*\+2 XMR/]);
});

test('A13: a request gives the same form by paste, camera and link', async ({ phone, chain }) => {
  const { page } = phone;
  const request = `monero:${chain.faucetAddress}?tx_amount=0.01&tx_description=two%20words`;
  async function expectFilled() {
    await expect(field(page, 'Recipient')).toHaveValue(chain.faucetAddress);
    await expect(field(page, 'Amount')).toHaveValue('0.01');
    await expect(field(page, 'Memo')).toHaveValue('two words');
    expect(page.url()).not.toContain(chain.faucetAddress);
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(button(page, 'Receive')).toBeVisible();
  }

  await showToCamera(page, request);
  await phone.open();
  await createWallet(page);

  await page.evaluate((text) => navigator.clipboard.writeText(text), request);
  await button(page, 'Send').click();
  await button(page, 'Paste').click();
  await expectFilled();

  await button(page, 'Scan QR code').click();
  await expectFilled();

  await button(page, 'Send').click();
  await button(page, 'Max').click();
  await button(page, 'Scan QR code').click();
  await expectFilled();

  await phone.restart();
  await expect(page.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
  await phone.openLink(request);
  await enterPin(page);
  await expectFilled();
});

async function swipeSheetDown(page: Page, title: string) {
  const { y } = (await page.getByRole('heading', { name: title }).boundingBox())!;
  await page.mouse.move(195, y - 22);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
}
