import { damageRecords } from '../tests/support/damageRecords';
import { xmr } from '../tests/support/xmr';
import { BROADCAST, refuse } from '../tools/chain/faults';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, enterPin, openAddWallet, openWallets } from './support/onboarding';
import {
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  receivingAddress,
  review,
  reviewPayment,
  shown,
  waitForTip,
} from './support/payments';

test('Home times each locked part, and money that stays with you never reads as gone', async ({
  phone,
  chain,
}) => {
  const { page } = phone;
  await openFundedWallet(phone, chain, xmr('3'), xmr('3'));
  const own = await receivingAddress(page);
  await chain.pay(own, xmr('2'));
  await chain.mine(9);
  await waitForTip(page, chain);

  await test.step('a payment to its own address is a move', async () => {
    await reviewPayment(page, own, '1');
    await expect(review(page)).toContainText("This address is this wallet's own");
    await inspect(page, 'review-move');
    await confirmPayment(page);
    await expect(historyRows(page).first()).toHaveText(/Moved within wallet.*−0\.00\d+ XMR/);
    await button(page, 'Back').click();
  });

  await expect(shown(page, /unlocks in/)).toHaveText([
    '2 XMR unlocks in about 2 minutes',
    /^2\.99\d+ XMR unlocks in about 20 minutes$/,
  ]);
  await inspect(page, 'home-unlocking');

  await test.step('a transfer is on its way in Wallets and in the next Review', async () => {
    await chain.mine(1);
    await openAddWallet(page);
    await createWallet(page, { name: 'Spending' });
    async function reviewTransfer(amount: string) {
      await button(page, 'Transfer').click();
      await button(page, 'Swap direction').click();
      await field(page, 'Amount').fill(amount);
      await button(page, 'Continue').click();
    }
    await reviewTransfer('0.7');
    await confirmPayment(page);
    await button(page, 'Back').click();
    await openWallets(page);
    await expect(page.getByRole('radio', { name: /Spending/ })).toContainText('0.7 XMR on its way');
    await inspect(page, 'wallets-incoming');
    await page.getByRole('radio', { name: /Spending/ }).click();
    await reviewTransfer('0.3');
    await expect(detail(review(page), 'To')).toContainText('0.7 → 1 XMR');
    await inspect(page, 'review-transfer-incoming');
  });
});

test('a payment in doubt can be paused and cancelled, and its loss has a safe way on', async ({
  phone,
  chain,
  relay,
}) => {
  const { page } = phone;
  await openFundedWallet(phone, chain, xmr('2'));
  const stopRefusing = relay.on(BROADCAST, refuse());
  await reviewPayment(page, chain.faucetAddress, '0.5', 'Bicycle');
  await confirmPayment(page);
  await button(page, 'Back').click();
  await expect(shown(page, /waits for a payment that is not confirmed yet/)).toBeVisible();
  await inspect(page, 'home-held');

  await test.step('Send names the payment that holds the coin, and leads to it', async () => {
    const own = await receivingAddress(page);
    await button(page, 'Send').click();
    await field(page, 'Recipient').fill(own);
    await field(page, 'Amount').fill('0.1');
    await button(page, 'Continue').click();
    await expect(shown(page, /held by your payment of 0\.5 XMR/)).toBeVisible();
    await inspect(page, 'send-held');
    await button(page, 'Show payment').click();
  });

  await button(page, /^Pause resending/).click();
  await expect(shown(page, /Resending is paused. The payment may still go through/)).toBeVisible();
  await inspect(page, 'checking-paused');

  await button(page, /^Cancel payment/).click();
  await confirmPayment(page);
  await expect(historyRows(page)).toHaveText([/Cancelling/, /Cancelling/, /Received/]);
  await inspect(page, 'history-cancelling');

  await test.step('once its record is damaged, the wallet moves its coins first', async () => {
    const directory = await phone.directory();
    await phone.kill();
    damageRecords(directory, /^(payments|notes)$/);
    stopRefusing();
    await phone.open();
    await enterPin(page);
    await waitForTip(page, chain);
    await expect(shown(page, 'The record of a payment is lost')).toBeVisible();
    await inspect(page, 'home-losses');
    await button(page, 'Move my coins').click();
    await inspect(page, 'review-safety-move');
    await confirmPayment(page);
    await expect(historyRows(page).first()).toHaveText(/Moved within wallet/);
    await button(page, 'Back').click();
    await expect.poll(() => chain.pool()).not.toEqual([]);
    await chain.mine(1);
    await expect(shown(page, /You can pay again once that has 31 confirmations/)).toBeVisible();
    await inspect(page, 'home-moved');
    await chain.mine(30);
    await expect(shown(page, /You can pay again|record of a payment/)).toBeHidden();
  });
});
