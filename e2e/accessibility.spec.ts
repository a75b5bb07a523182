import { xmr } from '../tests/support/xmr';
import { BROADCAST, EVERYTHING, hangUp, refuse } from '../tools/chain/faults';
import { expect, test } from './support/fixtures';
import { inspect, inspectLargeText } from './support/inspect';
import { createWallet, openAddWallet } from './support/onboarding';
import {
  button,
  confirmPayment,
  field,
  fundWallet,
  historyRows,
  receivingAddress,
  review,
  reviewPayment,
  shown,
} from './support/payments';

test.use({ viewport: { width: 320, height: 568 } });

test('the wallet screens pass axe in both themes, and fit a small phone at 200% text', async ({
  phone,
  chain,
  relay,
}) => {
  const { page } = phone;
  const press = (name: string | RegExp) => button(page, name).click();
  async function check(name: string) {
    await inspect(page, name);
    await inspectLargeText(page, name);
  }
  await phone.open();
  await check('welcome');
  await createWallet(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  await check('home-empty');

  await press('Transfer');
  await check('transfer-empty');
  await press('Close');
  await press('Receive');
  await check('receive');
  await press('Request an amount');
  await field(page, 'Amount').fill('1,234');
  await press('Done');
  await check('request');
  await button(page.getByRole('dialog'), 'Close').click();
  await press('Discard');
  await press('Subaddresses');
  await check('subaddresses');
  await press('Back');
  await press('Close');

  await fundWallet(page, chain, xmr('8.25'), xmr('4'), xmr('0.5'));
  await press('Send');
  await check('send-empty');
  await field(page, 'Recipient').fill(chain.faucetAddress.slice(1));
  await press('Continue');
  await check('send-errors');
  await page.getByRole('tab', { name: 'Link' }).click();
  await check('send-link');
  await press('Close');
  await check('discard');
  await press('Discard');

  await reviewPayment(page, chain.faucetAddress, '1.5', 'Bike repair');
  await check('review');
  const mend = relay.on(BROADCAST, refuse());
  await confirmPayment(page);
  await check('history');
  await historyRows(page).first().click();
  await expect(button(page, /^Resend/)).toBeVisible();
  await check('checking');
  mend();
  await press(/^Resend/);
  await expect(shown(page, 'Pending')).toBeVisible();
  await chain.mine(1);
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await check('transaction');
  await press('Back');
  await press('Back');
  await chain.pay(await receivingAddress(page), xmr('0.042'));
  await expect(shown(page, '0.042 XMR on its way')).toBeVisible();
  await check('home');

  await press('Settings');
  await check('settings');
  await press(/^Theme/);
  await check('theme');
  await press('Close');
  await press('Back');

  await openAddWallet(page);
  await createWallet(page, { name: 'Spending' });
  await press('Transfer');
  await press('Swap direction');
  await field(page, 'Amount').fill('0.25');
  await check('transfer');
  await press('Continue');
  await expect(review(page)).toBeVisible();
  await check('review-transfer');
  await confirmPayment(page);
  await press('Back');

  relay.on(EVERYTHING, hangUp());
  await expect(shown(page, 'Offline')).toBeVisible();
  await check('home-offline');
  await press('Send');
  await expect(button(page, 'Continue')).toBeDisabled();
  await check('send-offline');
  await press('Scan QR code');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await check('scan-denied');
});
