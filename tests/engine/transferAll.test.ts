import { BROADCAST, hangUp } from '../../tools/chain/faults';
import { openPhone, order, sharedChain } from '../support/phones';
import { randomSpendKey } from '../support/engineWallet';
import { xmr } from '../support/xmr';

const { chain, fund, mine, payCoins, phoneWith } = sharedChain();

/** With coins of 1 and 2 from an exchange, 3 from a friend and 4 from a shop, and an empty second wallet. */
async function phoneWithSources() {
  const phone = await phoneWith();
  for (const [label, ...amounts] of [
    ['Exchange', 1, 2],
    ['Friend', 3],
    ['Shop', 4],
  ]) {
    const address = await phone.newAddress(phone.id, label);
    await chain().payMany(amounts.map((amount) => ({ address, amount: xmr(amount) })));
    await chain().mine(1);
  }
  const targetKey = randomSpendKey();
  const target = await phone.addSpendKey(targetKey);
  await mine(phone, 9);
  const everything = (options?) => phone.reviewTransfer(phone.id, target, 'max', 'All', options);
  return { phone, target, targetKey, everything };
}

test('sources that are kept apart arrive apart, under their labels', async () => {
  const { phone, target, everything } = await phoneWithSources();
  expect((await everything()).joins).toHaveLength(3);
  const { txids, joins, amount, fee } = await phone.send(everything({ apart: true }));
  expect([txids.length, joins, amount + fee]).toEqual([3, [], xmr(10)]);
  expect((await phone.read(target)).incoming).toBe(amount);

  await mine(phone, 10);
  const labels = new Map(phone.labels(target).map(({ address, label }) => [address, label]));
  const { coins, balance } = await phone.read(target);
  const arrived = coins.map((coin) => [
    labels.get(coin.address),
    Math.round(Number(coin.amount) / 1e12),
  ]);
  expect(arrived.sort()).toEqual([
    ['Exchange', 3],
    ['Friend', 3],
    ['Shop', 4],
  ]);
  expect([balance, (await phone.read(phone.id)).balance]).toEqual([amount, 0n]);
  expect(phone.figures(phone.id).unfinishedTransfer).toBeUndefined();
});

test.each([[xmr(2)], ['max']])('a transfer of %s can arrive already split', async (asked) => {
  const { phone, target } = await phoneWithSources();
  const { amount } = await phone.send(
    phone.reviewTransfer(phone.id, target, asked, '', { parts: 4 }),
  );
  await mine(phone, 1);
  const { coins, rows } = await phone.read(target);
  expect(coins.map((coin) => coin.amount)).toEqual(Array(4).fill(amount / 4n));
  expect(rows).toMatchObject([{ kind: 'transfer', effect: amount }]);
});

test('a transfer that stops midway says what has gone, and the rest is only what was chosen', async () => {
  const { phone, target, everything } = await phoneWithSources();
  const all = await phone.coins(phone.id);
  const coins = all.filter(({ amount }) => amount !== xmr(1)).map(({ keyImage }) => keyImage);
  const { txids } = await everything({ apart: true, coins, parts: 6, targetAccount: 1 });
  let posts = 0;
  const mend = phone.relay.on(BROADCAST, (request, forward) =>
    ++posts > 1 ? hangUp()(request, forward) : forward(request),
  );
  expect(await phone.confirm()).toBe('partly');
  await phone.restart();
  await phone.sync();
  const { amount } = await phone.row(txids[0]);
  expect(phone.figures(phone.id).unfinishedTransfer).toEqual({
    gone: 1,
    inDoubt: 1,
    count: 3,
    amount,
  });
  expect(await phone.row(txids[2])).toBeUndefined();
  await expect(phone.reviewRest(phone.id)).rejects.toThrow('paymentUnsettled');

  mend();
  await phone.resend(txids[1]);
  await mine(phone, 1);
  expect(phone.figures(phone.id).unfinishedTransfer).toMatchObject({ gone: 2, count: 3 });
  const rest = await phone.send(phone.reviewRest(phone.id));
  expect([rest.amount + rest.fee, rest.stays]).toEqual([xmr(4), { notChosen: xmr(1) }]);
  await mine(phone, 1);
  expect(await phone.read(phone.id)).toMatchObject({
    balance: xmr(1),
    unfinishedTransfer: undefined,
  });
  expect((await phone.coins(target)).map(({ account }) => account)).toEqual(Array(6).fill(1));
  expect((await phone.read(target)).rows.map(({ memo }) => memo)).toEqual(['All', 'All', 'All']);
});

test('sources in separate transactions that reach one subaddress are joined too', async () => {
  const phone = await phoneWith();
  const target = await phone.create();
  for (const label of ['Exchange', 'Friend']) {
    await payCoins(await phone.newAddress(phone.id, label), Array(71).fill(xmr(0.01)));
    await chain().mine(1);
  }
  await mine(phone, 10);
  const { txids, joins } = await phone.reviewTransfer(phone.id, target, 'max');
  expect([txids.length, joins.length]).toEqual([2, 2]);
});

test('everything takes every account', async () => {
  const judge = await chain().wallet();
  const { address } = await judge.call('create_account');
  const phone = await openPhone(chain().url, { spendKey: await judge.secret('spend_key') });
  const target = await phone.create();
  await chain().pay(judge.address, xmr(1));
  await fund(phone, address, 2);
  const { txids, amount, fee } = await phone.send(phone.reviewTransfer(phone.id, target, 'max'));
  await mine(phone, 1);
  expect([txids.length, amount + fee, (await judge.balance()).balance]).toEqual([2, xmr(3), 0n]);
  expect((await phone.read(target)).balance).toBe(amount);
});

test.each(['together', 'one after the other'])(
  'two wallets that are restored %s show their past transfers as transfers',
  async (when) => {
    const { phone, target, targetKey } = await phoneWithSources();
    const transfer = await phone.send(phone.reviewTransfer(phone.id, target, xmr(0.5)));
    const { to } = order(chain().faucetAddress, 0.1);
    const alsoToTarget = { address: await phone.newAddress(target), amount: xmr(0.2) };
    const shared = await phone.send(phone.review(phone.id, { to: [...to, alsoToTarget] }));
    await mine(phone, 10);
    const back = await phone.send(phone.reviewTransfer(target, phone.id, 'max'));
    await mine(phone, 1);

    const next = await openPhone(chain().url, phone);
    if (when !== 'together') await next.sync();
    const nextTarget = await next.addSpendKey(targetKey);
    await next.sync();
    for (const [id, otherWalletId] of [
      [next.id, nextTarget],
      [nextTarget, next.id],
    ]) {
      for (const { txid } of [transfer, back]) {
        expect(await next.row(txid, id)).toMatchObject({ kind: 'transfer', otherWalletId });
      }
      expect((await next.row(shared.txid, id)).kind).toBe('normal');
    }
  },
);
