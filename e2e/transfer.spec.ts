import { xmr } from '../tests/support/xmr';
import { expect, test } from './support/fixtures';
import { createWallet, enterPin, openAddWallet, openWallets } from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  readXmr,
  review,
  shown,
  waitForTip,
} from './support/payments';

test('a transfer shows in both wallets, under their current names @transfer', async ({
  phone,
  chain,
}) => {
  const { page } = phone;
  const switchTo = async (name: string) => {
    await openWallets(page);
    await page.getByRole('radio', { name }).click();
  };
  await openFundedWallet(phone, chain, xmr('3'));

  await button(page, 'Transfer').click();
  await expect(shown(page, 'You have one wallet')).toBeVisible();
  await button(page, 'Close').click();
  await openAddWallet(page);
  await createWallet(page, { name: 'Spending' });

  await button(page, 'Transfer').click();
  await expect(detail(page, 'From')).toContainText('Spending');
  await button(page, 'Swap direction').click();
  await expect(detail(page, 'From')).toContainText('My wallet3 XMR');
  await field(page, 'Amount').fill('1');
  await field(page, 'Memo').fill('Pocket money');
  await button(page, 'Continue').click();
  const fee = await readXmr(detail(review(page), 'Network fee'));
  await expect(detail(review(page), 'From')).toContainText('My wallet3 →');
  expect(await readXmr(detail(review(page), 'From'))).toBe(xmr('2') - fee);
  await expect(detail(review(page), 'To')).toContainText('Spending0 → 1 XMR');
  await confirmPayment(page);

  await expect(historyRows(page)).toHaveText([
    /Transfer from My wallet.*Pocket money.*\+1 XMR.*Pending/,
  ]);
  await chain.mine(1);
  await expect(historyRows(page)).toHaveText([/Spendable in 18 minutes/]);
  await chain.mine(9);

  await phone.restart();
  await enterPin(page);
  await waitForTip(page, chain);
  await expect(balance(page)).toHaveText('1 XMR');
  await switchTo('My wallet');
  await expect(button(page, /Transfer to Spending.*Pocket money.*−1 XMR/)).toBeVisible();
  await waitForTip(page, chain);
  expect(await readXmr(balance(page))).toBe(xmr('2') - fee);

  await test.step('Max empties the source', async () => {
    await button(page, 'Transfer').click();
    await button(page, 'Max').click();
    await button(page, 'Continue').click();
    await expect(detail(review(page), 'From')).toContainText('→ 0 XMR');
    expect(await readXmr(detail(review(page), 'Total'))).toBe(xmr('2') - fee);
    await confirmPayment(page);
    await button(page, 'Back').click();
    await expect(balance(page)).toHaveText('0 XMR');
  });
});
