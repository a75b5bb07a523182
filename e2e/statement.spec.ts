import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { PriceDatabase } from '../server/PriceDatabase';
import { servePrices } from '../server/servePrices';
import { readPrice } from '../src/monero/price';
import { xmr } from '../tests/support/xmr';
import type { Chain } from '../tools/chain/Chain';
import { BROADCAST, refuse } from '../tools/chain/faults';
import { openDriver } from '../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../tools/support/temporaryDirectory';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { createWallet, openAddWallet, openWallets } from './support/onboarding';
import {
  balance,
  button,
  confirmPayment,
  detail,
  field,
  historyRows,
  openFundedWallet,
  readXmr,
  receivingAddress,
  reviewPayment,
  shown,
  waitForTip,
} from './support/payments';

const MEMO = '=HYPERLINK("x"), Zoë;@once';

/** Ends on Home. */
async function confirm(page: Page) {
  await confirmPayment(page);
  await button(page, 'Back').click();
}

async function transfer(page: Page, amount: string) {
  await button(page, 'Transfer').click();
  await button(page, 'Swap direction').click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Continue').click();
  await confirm(page);
}

async function linkOfAFriend(chain: Chain): Promise<string> {
  const directory = temporaryDirectory('friend');
  const friend = await openDriver({ directory, nodeUrl: chain.url });
  const id = await friend.create();
  await chain.fund(friend.figures(id).address, xmr(1));
  await friend.sync();
  await friend.reviewLink(id, xmr(0.3));
  await friend.confirm();
  await friend.syncTo(await chain.mine(10));
  const url = await friend.linkUrl(friend.links(id)[0].id);
  await friend.stop();
  removeDirectory(directory);
  return url;
}

test('a statement has every kind of row, and its balance ends at Home’s @statement', async ({
  phone,
  page,
  chain,
  relay,
  preview,
}) => {
  test.slow();
  const database = new PriceDatabase(':memory:');
  // The run may cross midnight.
  const feed = () => database.add([{ currency: 'USD', time: Date.now(), price: readPrice('200') }]);
  feed();
  const prices = await servePrices(database);
  preview.settings.priceUrl = prices.url;
  async function mine(transactions: number) {
    await expect.poll(() => chain.pool()).toHaveLength(transactions);
    await chain.mine(10);
    await waitForTip(page, chain);
  }
  const link = await linkOfAFriend(chain);
  await openFundedWallet(phone, chain, ...Array(5).fill(xmr(2)));
  const own = await receivingAddress(page);

  await test.step('a payment, a move, a link, a claim and transfers both ways', async () => {
    await reviewPayment(page, chain.faucetAddress, '0.5', MEMO);
    await confirm(page);
    await reviewPayment(page, own, '0.1');
    await confirm(page);
    await button(page, 'Send').click();
    await page.getByRole('tab', { name: 'Link' }).click();
    await field(page, 'Amount').fill('0.05');
    await button(page, 'Continue').click();
    await confirm(page);
    await phone.openLink(link);
    await button(page, 'Claim').click();
    await confirm(page);

    await openAddWallet(page);
    await createWallet(page, { name: 'Spending' });
    await transfer(page, '1');
    await mine(5);
    await openWallets(page);
    await page.getByRole('radio', { name: /My wallet/ }).click();
    await transfer(page, '0.4');
    await button(page, 'Links').click();
    await button(page, 'Reclaim').click();
    await confirm(page);
    await mine(2);
  });

  await test.step('a cancelled payment, and money on its way out and in', async () => {
    relay.on(BROADCAST, refuse());
    await reviewPayment(page, (await chain.faucet()).address, '0.7');
    await confirmPayment(page);
    await historyRows(page).first().click();
    await button(page, /^Cancel payment/).click();
    relay.reset();
    await confirm(page);
    await mine(1);
    await reviewPayment(page, own, '0.2');
    await confirm(page);
    await chain.pay(own, xmr(3));
    await expect(shown(page, /3 XMR on its way/)).toBeVisible();
  });

  feed();
  const onHome = await readXmr(balance(page));
  await button(page, 'Settings').click();
  await button(page, 'Statement').click();
  await field(page, 'First day').fill('01/02/2020');
  await button(page, 'Export CSV').click();
  await expect(shown(page, /^Enter one day/)).toBeVisible();
  await field(page, 'First day').fill('31 Jan 2020');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const rows = parse(readFileSync(await (await download).path()), { bom: true, columns: true });
  await expect(shown(page, `Transactions in the file: ${rows.length}`)).toBeVisible();
  await inspect(page, 'statement');

  expect(
    rows.map((row) => `${row.type}, ${row.status}, ${row.own_wallets || 'no'}`).sort(),
  ).toEqual([
    'cancel, confirmed, no',
    'claim, confirmed, no',
    'link, confirmed, no',
    'move, confirmed, yes',
    'move, pending, yes',
    'received, confirmed, no',
    'received, pending, no',
    'reclaim, confirmed, no',
    'sent, confirmed, no',
    'sent, not paid, no',
    'transfer in, confirmed, yes',
    'transfer out, confirmed, yes',
  ]);
  let running = 0n;
  for (const row of rows) {
    running += xmr(row.received || 0) - xmr(row.sent || 0) - xmr(row.fee || 0);
    expect(xmr(row.balance)).toBe(running);
  }
  expect(running).toBe(onHome);
  expect(rows.flatMap(Object.values).filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  expect(rows.find((row) => row.type === 'transfer out')).toMatchObject({
    counterparty: 'Spending',
  });
  expect(rows.find((row) => row.sent === '0.5')).toMatchObject({
    address: chain.faucetAddress,
    memo: `'=HYPERLINK("x"), Zoë;'@once`,
    price_USD: '200',
    value_USD: '100.00',
  });

  await test.step('a transaction’s page has the value of its day', async () => {
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await button(page, /^Received.*\+3 XMR/).click();
    await expect(detail(page, 'Value on that day')).toContainText('600.00 USD');
    await inspect(page, 'transaction-value');
  });
  await chain.mine(1);
  await prices.stop();
});
