import { xmr } from '../tests/support/xmr';
import { BROADCAST, EVERYTHING, hangUp, refuse } from '../tools/chain/faults';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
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

test.use({
  viewport:
    process.env.TACIT_SCREENSHOTS && !process.env.NARROW
      ? { width: 390, height: 844 }
      : { width: 320, height: 568 },
});

test('the wallet screens pass axe in both themes, and fit a small phone', async ({
  phone,
  chain,
  relay,
}) => {
  const { page } = phone;
  const press = (name: string | RegExp) => button(page, name).click();
  await phone.open();
  await inspect(page, 'welcome');
  await createWallet(page);
  await expect(shown(page, 'Synced')).toBeVisible();
  await inspect(page, 'home-empty');

  await press('Transfer');
  await inspect(page, 'transfer-empty');
  await press('Close');
  await press('Receive');
  await inspect(page, 'receive');
  await press('Request an amount');
  await field(page, 'Amount').fill('1,234');
  await press('Done');
  await inspect(page, 'request');
  await button(page.getByRole('dialog'), 'Close').click();
  await press('Subaddresses');
  await inspect(page, 'subaddresses');
  await press('Back');
  await press('Close');

  await fundWallet(page, chain, xmr('8.25'), xmr('4'), xmr('0.5'));
  await press('Send');
  await inspect(page, 'send-empty');
  await field(page, 'Recipient').fill(chain.faucetAddress.slice(1));
  await press('Continue');
  await inspect(page, 'send-errors');
  await page.getByRole('tab', { name: 'Link' }).click();
  await inspect(page, 'send-link');
  await press('Close');
  await inspect(page, 'discard');
  await press('Discard');

  await reviewPayment(page, chain.faucetAddress, '1.5', 'Bike repair');
  await inspect(page, 'review');
  const mend = relay.on(BROADCAST, refuse());
  await confirmPayment(page);
  await inspect(page, 'history');
  await historyRows(page).first().click();
  await expect(button(page, /^Resend/)).toBeVisible();
  await inspect(page, 'checking');
  mend();
  await press(/^Resend/);
  await expect(shown(page, 'Pending')).toBeVisible();
  await chain.mine(1);
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await inspect(page, 'transaction');
  await press('Back');
  await press('Back');
  await chain.pay(await receivingAddress(page), xmr('0.042'));
  await expect(shown(page, '0.042 XMR on its way')).toBeVisible();
  await inspect(page, 'home');

  await press('Settings');
  await inspect(page, 'settings');
  await press(/^Theme/);
  await inspect(page, 'theme');
  await press('Close');
  await press('Back');

  await openAddWallet(page);
  await createWallet(page, { name: 'Spending' });
  await press('Transfer');
  await press('Swap direction');
  await field(page, 'Amount').fill('0.25');
  await inspect(page, 'transfer');
  await press('Continue');
  await expect(review(page)).toBeVisible();
  await inspect(page, 'review-transfer');
  await confirmPayment(page);
  await press('Back');

  relay.on(EVERYTHING, hangUp());
  await expect(shown(page, 'Offline')).toBeVisible();
  await inspect(page, 'home-offline');
  await press('Send');
  await expect(button(page, 'Continue')).toBeDisabled();
  await inspect(page, 'send-offline');
  await press('Scan QR code');
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await inspect(page, 'scan-denied');
});
