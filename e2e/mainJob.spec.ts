import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { createWallet, enterPin, restoreWallet } from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  detail,
  historyRows,
  readAddress,
  readXmr,
  receivingAddress,
  review,
  reviewPayment,
  shown,
  waitForTip,
} from './support/payments';

test('acceptance 4: the main job, from a new wallet through a payment to a restore', async ({
  phone,
  newPhone,
  chain,
  payee,
}) => {
  const { page } = phone;
  await phone.open();
  const phrase = await createWallet(page);
  const address = await receivingAddress(page);

  await test.step('a payment is pending, locked, and spendable at 10 confirmations (A7)', async () => {
    await chain.pay(address, xmr('2'));
    await expect(shown(page, '2 XMR on its way')).toBeVisible();
    await expect(button(page, /Received.*Pending/)).toBeVisible();
    await expect(balance(page)).toHaveText('0 XMR');
    expect(await receivingAddress(page)).not.toBe(address);

    await chain.mine(9);
    await expect(shown(page, '2 XMR unlocks in about 2 minutes')).toBeVisible();
    await button(page, 'Send').click();
    await page.getByRole('textbox', { name: 'Recipient' }).fill(payee.address);
    await button(page, 'Max').click();
    await button(page, 'Continue').click();
    await expect(page.getByText(/still locked.*about 2 min/)).toBeVisible();

    await chain.mine(1);
    await expect(shown(page, 'Up to 2 XMR, less the network fee')).toBeVisible();
    await expect(page.getByText(/still locked/)).toBeHidden();
    await button(page, 'Continue').click();
    const fee = await readXmr(detail(review(page), 'Network fee'));
    expect(await readXmr(page.getByTestId('review-amount'))).toBe(xmr('2') - fee);
    await button(review(page), 'Close').click();
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
  });

  const fee =
    await test.step('Review shows the fee and the total, and outlasts a new block', async () => {
      await reviewPayment(page, payee.address, '0.1', 'Rent');
      const reviewed = await readXmr(detail(review(page), 'Network fee'));
      expect(await readAddress(review(page))).toBe(payee.address);
      expect(await readXmr(detail(review(page), 'Total'))).toBe(xmr('0.1') + reviewed);
      await expect(page.getByText(`Block ${await chain.mine(1)}`)).toBeAttached();
      await expect(review(page)).toBeVisible();
      return reviewed;
    });

  await test.step('the payee gets exactly 0.1 XMR, at the fee of Review', async () => {
    await confirmPayment(page);
    await expect(shown(page, 'Payment sent')).toBeVisible();
    await expect(historyRows(page).first()).toHaveText(/Sent.*Rent.*−0\.1 XMR.*Pending/);
    await historyRows(page).first().click();
    const txid = await readAddress(detail(page, 'Transaction ID'));
    await expect.poll(() => chain.pool()).toContain(txid);
    await chain.mine(10);
    await expect(detail(page, 'Confirmations')).toHaveText(/10$/);
    expect((await payee.received()).find((transfer) => transfer.txid === txid)?.amount).toBe(
      xmr('0.1'),
    );
    expect((await chain.transaction(txid)).fee).toBe(fee);

    await button(page, /^Transaction key/).click();
    await enterPin(page);
    const key = await readAddress(detail(page, 'Transaction key'));
    const proof = await payee.call<{ received: string }>('check_tx_key', {
      txid,
      tx_key: key,
      address: payee.address,
    });
    expect(BigInt(proof.received)).toBe(xmr('0.1'));
  });

  await test.step('a restart keeps everything', async () => {
    await phone.restart();
    await enterPin(page);
    await expect(button(page, /Sent.*Rent.*−0\.1 XMR/)).toBeVisible();
    expect(await readXmr(balance(page))).toBe(xmr('1.9') - fee);
  });

  await test.step('the seed gives the same balance on another phone', async () => {
    const other = await newPhone();
    await other.open();
    await restoreWallet(other.page, phrase);
    await waitForTip(other.page, chain);
    expect(await readXmr(balance(other.page))).toBe(xmr('1.9') - fee);
  });
});
