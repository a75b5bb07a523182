import {
  FEE_ESTIMATE,
  backlog,
  BROADCAST,
  multiplyFees,
  refuse,
  rewrite,
} from '../../tools/chain/faults';
import { REGTEST_SETTINGS } from '../../tools/chain/regtestSettings';
import { openPhone, order, sharedChain } from '../support/phones';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, payCoins, phoneWith } = sharedChain();
const toFaucet = (amount) => order(chain().faucetAddress, amount);
const amountsIn = async (phone) => (await phone.read(phone.id)).coins.map(({ amount }) => amount);

/** A phone, and a `monero-wallet-rpc` with the same keys. */
async function judgedPhone() {
  const judge = await chain().wallet();
  return {
    judge,
    phone: await openPhone(chain().url, { spendKey: await judge.secret('spend_key') }),
  };
}

test('H1: coins that are worth less than their own fee are left out of Max, and Review says so', async () => {
  const phone = await phoneWith(5);
  const plain = await phone.review(phone.id, toFaucet('max'));
  await payCoins(phone.address, Array(141).fill(1n));
  await mine(phone, 1);
  await mine(phone, 12);

  const { keyImages, stays, amount, fee } = await phone.review(phone.id, toFaucet('max'));
  expect([keyImages, stays, amount + fee]).toEqual([plain.keyImages, { tooSmall: 141n }, xmr(5)]);
  expect((await phone.review(phone.id, toFaucet(1))).keyImages).toEqual(plain.keyImages);
  await phone.send(phone.review(phone.id, toFaucet('max')));
  await expect(phone.review(phone.id, toFaucet('max'))).rejects.toThrow('onlyDust');
});

test('H2: too many coins name the most that fits, which Max and that amount both send, and merging mends it', async () => {
  const { judge, phone } = await judgedPhone();
  await payCoins(phone.address, Array(150).fill(xmr(0.01)));
  await mine(phone, 1);
  await mine(phone, 12);

  const refusal = await phone.review(phone.id, toFaucet(1.3)).catch((error) => error);
  expect(refusal.code).toBe('paymentTooLarge');
  const most = BigInt(refusal.details.amount);
  const max = await phone.review(phone.id, toFaucet('max'));
  expect(max.stays).toEqual({ tooMany: xmr(0.1) });
  expect(max.amount).toBeGreaterThanOrEqual(most);
  expect(max.amount).toBeLessThan(most + most / 100n);
  const exact = await phone.review(phone.id, {
    to: [{ address: chain().faucetAddress, amount: most }],
  });
  expect(exact.amount).toBe(most);

  const merge = await phone.send(phone.reviewMerge(phone.id));
  await mine(phone, 12);
  const { rows, balance, coins } = await phone.read(phone.id);
  expect(rows.slice(0, 2)).toMatchObject([{ kind: 'move' }, { kind: 'move' }]);
  expect([coins.length, balance]).toEqual([2, xmr(1.5) - merge.fee]);
  expect((await judge.balance()).balance).toBe(balance);
  expect((await phone.review(phone.id, toFaucet(1.3))).amount).toBe(xmr(1.3));
});

test('H3: the account that can pay is used, and accounts can be received into and moved between', async () => {
  const { judge, phone } = await judgedPhone();
  const { address } = await judge.call('create_account');
  await fund(phone, phone.address, 1);
  await fund(phone, address, 2);
  const review = (amount, account?) => phone.review(phone.id, { ...toFaucet(amount), account });

  expect([(await review(0.5)).account, (await review(1.5)).account]).toEqual([0, 1]);
  await expect(review(1.5, 0)).rejects.toMatchObject({
    code: 'fundsInOtherAccount',
    details: { account: 1 },
  });
  await expect(review(2.5)).rejects.toThrow('fundsAcrossAccounts');
  expect(await review('max')).toMatchObject({ account: 1, stays: { otherAccount: xmr(1) } });

  await fund(phone, await phone.newAddress(phone.id, '', 1), 4);
  const move = await phone.send(
    phone.reviewTransfer(phone.id, phone.id, 'max', '', { account: 0, targetAccount: 1 }),
  );
  await mine(phone, 10);
  expect(await phone.row(move.txid)).toMatchObject({ kind: 'move', effect: -move.fee });
  const balance = xmr(7) - move.fee;
  expect((await phone.read(phone.id)).accounts).toMatchObject([{ account: 1, balance }]);
  await judge.refresh();
  expect(BigInt((await judge.call('get_balance', { account_index: 1 })).balance)).toBe(balance);
});

test('H4: Max says what stays, and an empty wallet has nothing to send', async () => {
  const phone = await phoneWith();
  for (const amount of ['max', 1]) {
    await expect(phone.review(phone.id, toFaucet(amount))).rejects.toThrow('nothingToSend');
  }
  await fund(phone, phone.address, 0.01);
  await chain().pay(phone.address, xmr(5.39));
  await mine(phone, 1);
  expect((await phone.review(phone.id, toFaucet('max'))).stays).toEqual({ locked: xmr(5.39) });
});

test('H5: one source pays where one can, Review names those that it joins, and change keeps them', async () => {
  const phone = await phoneWith();
  const sources = [];
  for (const [label, ...amounts] of [
    ['Exchange', 1, 1],
    ['Friend', 1],
    ['Shop', 0.2],
  ]) {
    await fund(phone, await phone.newAddress(phone.id, label), ...amounts);
    sources.push(...(await phone.coins(phone.id)).at(-1).sources);
  }
  // Left to itself, wallet2 adds a second input from any subaddress.
  for (const amount of [0.1, 0.5, 1.5]) {
    expect((await phone.review(phone.id, toFaucet(amount))).joins).toEqual([]);
  }
  const { joins } = await phone.send(phone.review(phone.id, toFaucet(2.5)));
  expect(joins).toEqual(sources.slice(0, 2));

  await mine(phone, 10);
  const restored = await openPhone(chain().url, phone);
  await restored.sync();
  for (const each of [phone, restored]) {
    expect((await each.coins(each.id)).map((coin) => coin.sources)).toEqual([[sources[2]], joins]);
  }
});

test('H6: after a split, five stalls are paid with no block between', async () => {
  const phone = await phoneWith(5);
  const [{ keyImage }] = await phone.coins(phone.id);
  await expect(phone.reviewSplit(phone.id, keyImage, 16)).rejects.toThrow('badRequest');
  const split = await phone.send(phone.reviewSplit(phone.id, keyImage, 5));
  await mine(phone, 10);
  expect(await phone.row(split.txid)).toMatchObject({ kind: 'move', effect: -split.fee });
  expect(await amountsIn(phone)).toEqual(Array(5).fill((xmr(5) - split.fee) / 5n));

  for (let stall = 0; stall < 5; stall++) {
    const shop = await newShop();
    await phone.send(phone.review(phone.id, order(shop.address, 0.3)));
  }
  await expect(phone.review(phone.id, toFaucet(0.3))).rejects.toThrow('fundsAllLocked');
});

test('H7: each level has its price and wait, and a node can inflate none', async () => {
  const phone = await phoneWith(5);
  phone.relay.on('get_txpool_backlog', backlog(7, REGTEST_SETTINGS.usualFeeRate));
  const { automaticLevel, levels } = await phone.feeLevels(phone.id, xmr(1));
  expect([automaticLevel, ...levels.map((it) => it.waitSeconds / 60)]).toEqual([2, 16, 2, 2, 2]);
  expect((await phone.review(phone.id, toFaucet(1))).level).toBe(2);

  const review = (level, amount = 1) => phone.review(phone.id, { ...toFaucet(amount), level });
  for (const { level, fee } of levels) {
    const share = Number((await review(level)).fee) / Number(fee);
    expect([share > 0.9, share <= 1]).toEqual([true, true]);
  }
  const claimFeeAt = async (level) =>
    Number((await phone.reviewLink(phone.id, xmr(1), '', level)).claimFee);
  expect(await claimFeeAt(3)).toBe(await claimFeeAt(1));
  phone.relay.on(FEE_ESTIMATE, multiplyFees(2));
  for (const level of [undefined, 1, 2, 3, 4]) {
    for (const amount of [1, 'max'])
      await expect(review(level, amount)).rejects.toThrow('feeTooHigh');
  }
});

test('a node that does not give its backlog still takes Max', async () => {
  const phone = await phoneWith(1);
  const refusal = '{"id":"0","jsonrpc":"2.0","error":{"code":-32601,"message":"Method not found"}}';
  phone.relay.on(
    'get_txpool_backlog',
    rewrite(() => Buffer.from(refusal)),
  );
  expect((await phone.feeLevels(phone.id, 'max')).levels[0].waitSeconds).toBeNull();
  await phone.send(phone.review(phone.id, toFaucet('max')));
});

test('Pay again raises a fee that was refused, from the same coin', async () => {
  const [phone, shop] = [await phoneWith(1, 1), await newShop()];
  const first = await phone.review(phone.id, order(shop.address, 0.5));
  const stopRefusing = phone.relay.on(BROADCAST, refuse({ fee_too_low: true }));
  expect(await phone.confirm()).toBe('checking');
  const second = await phone.reviewPayAgain(first.txid);
  expect(await phone.confirm()).toBe('checking');
  const third = await phone.reviewPayAgain(first.txid);
  const chosen = await phone.reviewPayAgain(first.txid, 3);
  stopRefusing();
  expect([first, second, third, chosen].map(({ level }) => level)).toEqual([1, 2, 2, 3]);
  expect(first.keyImages).toEqual(expect.arrayContaining(chosen.keyImages));
  await phone.send(chosen);
  await mine(phone, 1);
  expect(await shop.paid()).toEqual([xmr(0.5)]);
});

test('a frozen coin stays in the balance and out of payments, through a restart, a rescan and a reorg', async () => {
  const phone = await phoneWith(1, 3);
  const [small, large] = await phone.coins(phone.id);
  await phone.freeze(phone.id, [large.keyImage]);
  async function expectFrozen() {
    await phone.sync();
    expect(await phone.read(phone.id)).toMatchObject({
      balance: xmr(4),
      unlocked: xmr(1),
      frozen: xmr(3),
    });
    await expect(phone.review(phone.id, toFaucet(2))).rejects.toThrow('fundsFrozen');
    const max = await phone.review(phone.id, toFaucet('max'));
    expect(max).toMatchObject({ keyImages: [small.keyImage], stays: { frozen: xmr(3) } });
  }
  await expectFrozen();
  await phone.restart();
  await phone.rescan(phone.id, 0);
  await expectFrozen();
  await chain().popBlocks(10);
  await mine(phone, 11);
  await expectFrozen();

  await phone.freeze(phone.id, [large.keyImage], false);
  const chosen = (amount) =>
    phone.review(phone.id, { ...toFaucet(amount), coins: [small.keyImage] });
  expect((await phone.review(phone.id, toFaucet(2))).keyImages).toContain(large.keyImage);
  expect((await chosen(0.5)).keyImages).toEqual([small.keyImage]);
  expect((await chosen('max')).stays).toEqual({ notChosen: xmr(3) });
  await expect(chosen(2)).rejects.toThrow('coinsShort');
});

test('fifteen recipients are paid in one transaction, and none of them a second time', async () => {
  const phone = await phoneWith(3, 3);
  const shops = [];
  while (shops.length < 16) shops.push(await newShop());
  const to = shops.map(({ address }, n) => ({ address, amount: xmr(0.1) + BigInt(n) }));
  await expect(phone.review(phone.id, { to })).rejects.toThrow('recipientsTooMany');
  await expect(phone.review(phone.id, { to: [to[0], to[1], to[0]] })).rejects.toThrow(
    'recipientRepeats',
  );

  const [quoted] = (await phone.feeLevels(phone.id, xmr(1.5), 16)).levels;
  const payment = await phone.sendRefused(phone.review(phone.id, { to: to.slice(0, 15) }));
  expect(payment.fee).toBeLessThanOrEqual(BigInt(quoted.fee));
  for (const again of [[to[14]], [to[15], to[7]]]) {
    await expect(phone.review(phone.id, { to: again })).rejects.toThrow('paymentUnsettled');
  }
  payment.stopRefusing();
  await phone.resend(payment.txid);
  await mine(phone, 1);
  for (const [n, shop] of shops.entries())
    expect(await shop.paid()).toEqual(n < 15 ? [to[n].amount] : []);
  expect((await phone.row(payment.txid)).recipients).toEqual(
    to.slice(0, 15).map((it) => it.address),
  );
});
