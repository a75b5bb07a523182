import type { Page } from '@playwright/test';
import { xmr } from '../tests/support/xmr';
import { backlog, BROADCAST, refuse, swallowReply } from '../tools/chain/faults';
import { REGTEST_SETTINGS } from '../tools/chain/regtestSettings';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { enterPin, openAddWallet, openWallets, restoreWallet } from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  readAddress,
  readXmr,
  receivingAddress,
  review,
  reviewPayment,
  shown,
  waitForTip,
} from './support/payments';

/** A `monero-wallet-rpc`, and its seed restored in the app. Ends on Home. */
async function restoreJudge(page: Page, chain, name?: string) {
  const judge = await chain.wallet();
  const from = `${(await chain.height()) - 1}`;
  await restoreWallet(page, await judge.secret('mnemonic'), { name, from });
  return judge;
}

const newAddress = async (wallet) =>
  (await wallet.call('create_address', { account_index: 0 })).address;
const paidTo = async (wallet, address) =>
  (await wallet.received()).filter((row) => row.address === address).map(({ amount }) => amount);

async function discard(page: Page) {
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
}

test('one coin, a split, and five payments with no block between @split', async ({
  phone,
  chain,
  payee,
}) => {
  const { page } = phone;
  await phone.open();
  const judge = await restoreJudge(page, chain);
  await chain.fund(await receivingAddress(page), xmr(5));
  await waitForTip(page, chain);

  await test.step('Send offers a split when a payment has locked the change', async () => {
    await reviewPayment(page, chain.faucetAddress, '0.1');
    await confirmPayment(page);
    await button(page, 'Back').click();
    await button(page, 'Send').click();
    await expect(shown(page, 'No payment is possible now.')).toBeVisible();
    await inspect(page, 'send-locked');
    await button(page, 'Split a coin').click();
    await expect(button(page, /XMR.*Spendable in 20 minutes/)).toBeVisible();
    await expect.poll(() => chain.pool()).not.toEqual([]);
    await chain.mine(10);
  });

  await button(page, /XMR\s*Age/).click();
  await button(page, /^Split/).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  await button(page, 'Continue').click();
  await expect(detail(review(page), 'Arrives as')).toContainText('5 coins');
  await expect(review(page)).toContainText('A split stands out');
  await inspect(page, 'review-split');
  await confirmPayment(page);
  await expect(historyRows(page).first()).toHaveText(/Moved within wallet.*−0\.0\d+ XMR/);
  await expect.poll(() => chain.pool()).not.toEqual([]);
  const height = await chain.mine(10);
  await button(page, 'Back').click();
  await waitForTip(page, chain);

  const stalls = [];
  for (const amount of ['0.1', '0.2', '0.3', '0.4', '0.5']) {
    if (stalls.length === 2) {
      await button(page, 'Send').click();
      await expect(shown(page, 'Up to 3 payments are possible now.')).toBeVisible();
      await button(page, 'Close').click();
    }
    stalls.push({ address: await newAddress(payee), amount });
    await reviewPayment(page, stalls.at(-1).address, amount);
    await confirmPayment(page);
    await button(page, 'Back').click();
  }
  await expect.poll(async () => (await chain.pool()).length).toBe(5);
  expect(await chain.height()).toBe(height);

  await chain.mine(1);
  await waitForTip(page, chain);
  for (const { address, amount } of stalls)
    expect(await paidTo(payee, address)).toEqual([xmr(amount)]);
  expect(await readXmr(balance(page))).toBe((await judge.balance()).balance);
});

test('600 coins go in one Review, and after a kill midway the rest follows @transfer-all', async ({
  phone,
  chain,
  relay,
}) => {
  test.slow();
  const { page } = phone;
  const blocksOfPool = async () => {
    while ((await chain.pool()).length > 0) await chain.mine(1);
  };
  await phone.open();
  const savings = await restoreJudge(page, chain);
  await openAddWallet(page);
  const miner = await restoreJudge(page, chain, 'Mining');
  for (let payout = 0; payout < 40; payout++) {
    await chain.payMany(Array(15).fill({ address: miner.address, amount: xmr(0.05) }));
  }
  await blocksOfPool();
  await chain.mine(10);
  await waitForTip(page, chain);
  await expect(balance(page)).toHaveText('30 XMR');

  await button(page, 'Transfer').click();
  await button(page, 'Max').click();
  await button(page, 'Continue').click();
  await expect(detail(review(page), 'Transactions')).toContainText('5', { timeout: 120_000 });
  await expect(detail(review(page), 'Spends')).toContainText('600 coins');
  expect(await readXmr(detail(review(page), 'Total'))).toBe(xmr(30));
  await inspect(page, 'review-everything');

  let posts = 0;
  const mend = relay.on(BROADCAST, (request, forward) =>
    ++posts === 2 ? swallowReply()(request, forward) : forward(request),
  );
  await button(review(page), 'Confirm').click();
  await enterPin(page);
  await expect.poll(async () => (await chain.pool()).length).toBe(2);
  await phone.restart();
  mend();
  await enterPin(page);

  const gone = shown(page, /^Transactions that have gone: 2 of 5/);
  await expect(gone).toBeVisible();
  const sumOf = (rows) => rows.reduce((sum, { amount }) => sum + amount, 0n);
  expect(await readXmr(gone)).toBe(sumOf(await savings.received()));
  await expect(balance(page)).toHaveText('18 XMR');
  await inspect(page, 'transfer-unfinished');
  await waitForTip(page, chain);
  await button(page, 'Transfer the rest').click();
  await expect(detail(review(page), 'Transactions')).toContainText('3', { timeout: 120_000 });
  expect(await readXmr(detail(review(page), 'Total'))).toBe(xmr(18));
  await confirmPayment(page);

  await expect.poll(async () => (await chain.pool()).length).toBe(5);
  await blocksOfPool();
  await expect(historyRows(page).filter({ hasText: 'Transfer to My wallet' })).toHaveCount(5);
  await button(page, 'Back').click();
  await waitForTip(page, chain);
  await expect(balance(page)).toHaveText('0 XMR');
  await expect(button(page, 'Transfer the rest')).toBeHidden();
  const received = await savings.received();
  expect((await miner.balance()).balance).toBe(0n);
  expect(sumOf(received) + sumOf(received.map(({ fee }) => ({ amount: fee })))).toBe(xmr(30));
  await openWallets(page);
  await page.getByRole('radio', { name: 'My wallet' }).click();
  await waitForTip(page, chain);
  expect(await readXmr(balance(page))).toBe((await savings.balance()).balance);
});

test('sources, fee levels, several recipients and accounts stay out of the way until needed', async ({
  phone,
  chain,
  payee,
  relay,
}) => {
  const { page } = phone;
  await phone.open();
  const judge = await restoreJudge(page, chain);
  await button(page, 'Settings').click();
  await expect(button(page, 'Coins')).toBeVisible();
  await expect(button(page, 'Accounts')).toBeHidden();
  await button(page, 'Back').click();

  const second = (await judge.call('create_account')).address;
  const [exchange, friend] = [await newAddress(judge), await newAddress(judge)];
  const funds = [
    [exchange, 2],
    [friend, 1],
    [second, 0.5],
    [judge.address, 0.000001],
  ];
  await chain.payMany(funds.map(([address, amount]) => ({ address, amount: xmr(amount) })));
  await chain.mine(10);
  await waitForTip(page, chain);
  await button(page, 'Receive').click();
  await button(page, 'Subaddresses').click();
  for (const [index, label] of ['Exchange', 'Friend'].entries()) {
    await button(page, `Edit the label of subaddress ${index + 1}`).click();
    await field(page, 'Label').fill(label);
    await button(page, 'Save').click();
    await expect(field(page, 'Label')).toBeHidden();
    await expect(shown(page, label)).toBeVisible();
  }
  await button(page, 'Back').click();
  await button(page, 'Close').click();

  await test.step('an account is named, received into and moved from', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Accounts').click();
    await button(page, 'Rename Account 1').click();
    await field(page, 'Name').fill('Shop');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await inspect(page, 'accounts');
    await button(page, 'Receive into Shop').click();
    const { index } = await judge.call('get_address_index', { address: await readAddress(page) });
    expect(index).toEqual({ major: 1, minor: 1 });
    await inspect(page, 'receive-account');
    await button(page, 'Close').click();
    await button(page, 'Move between accounts').click();
    await field(page, 'Amount').fill('0.25');
    await inspect(page, 'account-move');
    await button(page, 'Continue').click();
    await expect(detail(review(page), 'Into account')).toContainText('Shop');
    await inspect(page, 'review-account-move');
    await button(review(page), 'Close').click();
    await discard(page);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('Max says what stays, and a dear fee needs a second look', async () => {
    await reviewPayment(page, chain.faucetAddress, '0.005');
    await expect(button(review(page), 'Confirm')).toBeDisabled();
    await inspect(page, 'review-dear');
    await page.getByRole('switch', { name: /Pay this fee anyway/ }).click();
    await expect(button(review(page), 'Confirm')).toBeEnabled();
    await button(review(page), 'Close').click();
    await button(page, 'Max').click();
    await button(page, 'Continue').click();
    await expect(detail(review(page), 'Stays in this wallet')).toContainText('0.500001 XMR');
    await inspect(page, 'review-max');
    await button(review(page), 'Close').click();
    await discard(page);
  });

  const shops = [await newAddress(payee), await newAddress(payee)];
  relay.on('get_txpool_backlog', backlog(7, REGTEST_SETTINGS.usualFeeRate));
  await button(page, 'Send').click();
  await field(page, 'Recipient').fill(`Address;Amount\n${shops[0]};1,5\n${shops[1]};1`);
  await expect(field(page, 'Amount 1')).toHaveValue('1,5');
  await inspect(page, 'send-several');
  await button(page, 'Options').click();
  await button(page, /^Fee level/).click();
  await expect(page.getByRole('radio', { name: /^Low.*XMR.*16 minutes/ })).toBeVisible();
  await inspect(page, 'fee-levels');
  await page.getByRole('radio', { name: /^Automatic\s*Now: Normal/ }).click();
  await button(page, 'Continue').click();
  await expect(detail(review(page), 'Joins sources')).toContainText(
    /Exchange \+ Friend|Friend \+ Exchange/,
  );
  await expect(review(page)).toContainText('because blocks are full');
  await inspect(page, 'review-several');
  const stopRefusing = relay.on(BROADCAST, refuse({ fee_too_low: true }));
  await confirmPayment(page);

  await historyRows(page)
    .filter({ hasText: /To 2 recipients.*−2\.5 XMR/ })
    .click();
  await expect(detail(page, 'To')).toHaveText([/1\.5 XMR/, /1 XMR/]);
  await inspect(page, 'transaction-several');
  await button(page, /^Pay again with a higher fee/).click();
  await expect(page.getByRole('radio', { name: /XMR/ })).toHaveCount(2);
  await inspect(page, 'pay-again-higher');
  stopRefusing();
  await page.getByRole('radio', { name: /^High\s*≈/ }).click();
  await expect(detail(review(page), 'Fee level')).toContainText('High');
  await confirmPayment(page);
  await expect.poll(() => paidTo(payee, shops[0])).toEqual([xmr(1.5)]);
  expect(await paidTo(payee, shops[1])).toEqual([xmr(1)]);
  await chain.mine(1);
});
