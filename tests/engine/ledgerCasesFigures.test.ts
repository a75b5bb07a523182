import { BROADCAST, hideFromPool } from '../../tools/chain/faults';
import { eventually } from '../support/eventually';
import { openPhone, order, sharedChain } from '../support/phones';
import { xmr } from '../support/xmr';

const { chain, fund, mine, newShop, phoneWith, whenInPool } = sharedChain();
const toFaucet = (amount) => order(chain().faucetAddress, amount);

test('E4: each locked part has its own height, soonest first', async () => {
  const phone = await phoneWith(4.898);
  const first = await phone.review(phone.id, toFaucet(1.5));
  await fund(phone, phone.address, 1);
  await phone.send(first);
  await mine(phone, 9);
  const second = await phone.send(phone.review(phone.id, toFaucet(0.2)));

  const { height, unlocked, unlocking } = await phone.read(phone.id);
  expect({ unlocked, unlocking }).toEqual({
    unlocked: 0n,
    unlocking: [
      { amount: xmr(3.398) - first.fee, height: height + 1 },
      { amount: xmr(0.8) - second.fee, height: height + 10 },
    ],
  });
});

describe('with money that is locked', () => {
  async function receive(phone) {
    await chain().pay(phone.address, xmr(1.3981916));
    await mine(phone, 1);
    return (amount) => phone.review(phone.id, toFaucet(amount));
  }

  test('E5: an amount that leaves no room for the fee is too much at once', async () => {
    const review = await receive(await phoneWith());
    await expect(review(1.398)).rejects.toThrow('notEnoughFunds');
  });

  test.each([
    ['fundsAllLocked', []],
    ['fundsLocked', [0.1]],
  ])('E5: an amount that will fit is refused with %s', async (code, spendable) => {
    const phone = await phoneWith(...spendable);
    const review = await receive(phone);
    await expect(review(1)).rejects.toMatchObject({ code, details: { minutes: 18 } });
    await mine(phone, 9);
    expect((await review(1)).amount).toBe(xmr(1));
  });
});

test.each([
  ['its own subaddress', 'create_address'],
  ['another account', 'create_account'],
])('E9: paying %s is a move that costs the fee, on a new phone too', async (_to, method) => {
  const judge = await chain().wallet();
  const { address } = await judge.call(method, { account_index: 0 });
  const phone = await openPhone(chain().url, { spendKey: await judge.secret('spend_key') });
  await fund(phone, phone.address, 2);
  const { txid, fee, isOwn } = await phone.send(phone.review(phone.id, order(address, 1)));
  const move = { kind: 'move', effect: -fee };
  expect(await phone.row(txid)).toMatchObject(move);
  expect(isOwn).toBe(true);
  expect((await phone.read(phone.id)).balance).toBe(xmr(2) - fee);

  await mine(phone, 10);
  const restored = await openPhone(chain().url, phone);
  await restored.sync();
  for (const each of [phone, restored]) {
    expect(await each.row(txid, each.id)).toMatchObject({ ...move, status: 'confirmed' });
    expect((await each.read(each.id)).balance).toBe((await judge.balance()).balance);
  }
  expect((await phone.review(phone.id, toFaucet(0.1))).isOwn).toBe(false);
});

test('E10: a transfer is on its way to its target, once, from Confirm until it is mined', async () => {
  const phone = await phoneWith(1, 1);
  const targetId = await phone.create();
  await phone.sync();
  const hiding = hideFromPool(chain());
  const stopHiding = phone.relay.on(BROADCAST, hiding);
  const expectTarget = async (balance, incoming) =>
    expect(await phone.read(targetId)).toMatchObject({
      balance: xmr(balance),
      incoming: xmr(incoming),
    });

  const first = await phone.reviewTransfer(phone.id, targetId, xmr(0.7));
  await phone.confirm();
  await expectTarget(0, 0.7);
  await phone.restart();
  await phone.sync();
  await expectTarget(0, 0.7);
  stopHiding();
  await hiding.release();
  await whenInPool(first);
  await phone.sync();

  const second = await phone.reviewTransfer(phone.id, targetId, xmr(0.3));
  await expectTarget(0, 0.7);
  await phone.send(second);
  await expectTarget(0, 1);
  await mine(phone, 1);
  await expectTarget(1, 0);
});

describe('two payments in one block', () => {
  /** The later one gets the lower id, or the higher, so that no order by id can pass. */
  async function payTwice(phone, laterIsLower) {
    const txids = [];
    for (const isLower of [!laterIsLower, laterIsLower]) {
      const { address } = await newShop();
      let review;
      do review = await phone.review(phone.id, order(address, 0.5));
      while (review.txid < '8' !== isLower);
      txids.unshift((await phone.send(review)).txid);
      phone.passTime(2000);
    }
    return txids;
  }

  test('E11: keep their order once they are mined, and after a restart', async () => {
    for (const laterIsLower of [true, false]) {
      const phone = await phoneWith(1, 1);
      const newestFirst = await payTwice(phone, laterIsLower);
      const shown = async () => (await phone.read(phone.id)).rows.slice(0, 2).map((it) => it.txid);
      const orders = [await shown()];
      await mine(phone, 1);
      orders.push(await shown());
      await phone.restart();
      await phone.sync();
      expect([...orders, await shown()]).toEqual([newestFirst, newestFirst, newestFirst]);
    }
  });

  test('E11: leave a chart that ends at the balance', async () => {
    const phone = await phoneWith(1, 1);
    await payTwice(phone, true);
    for (const blocks of [0, 1]) {
      await mine(phone, blocks);
      const chart = await phone.chart(phone.id);
      expect(chart.at(-1).balance).toBe((await phone.read(phone.id)).balance);
      const times = chart.map(({ time }) => time);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }
  });
});

test('E17: a restore that missed inputs says so, until a scan from the start', async () => {
  const phone = await phoneWith(9);
  const from = await chain().height();
  await fund(phone, phone.address, 1);
  for (const amount of [9.5, 0.1, 0.1]) {
    await phone.send(phone.review(phone.id, order((await newShop()).address, amount)));
    await mine(phone, 10);
  }
  const effectsOf = ({ rows }) => rows.map(({ txid, effect }) => [txid, effect]);
  const whole = await phone.read(phone.id);

  const late = await openPhone(chain().url, { spendKey: phone.spendKey, from });
  await late.sync();
  const partial = await late.read(late.id);
  expect(effectsOf(partial)).not.toEqual(effectsOf(whole));
  expect([partial.missedInputs, whole.missedInputs]).toEqual([true, false]);

  await late.rescan(late.id, 0);
  await late.sync();
  await eventually(async () => {
    const rescanned = await late.read(late.id);
    expect(rescanned).toMatchObject({ balance: whole.balance, missedInputs: false });
    expect(effectsOf(rescanned)).toEqual(effectsOf(whole));
  });
});

test('E17: a late restore that only received has missed no inputs', async () => {
  const phone = await openPhone(chain().url, { from: await chain().height() });
  await fund(phone, phone.address, 1, 2);
  expect(await phone.read(phone.id)).toMatchObject({ balance: xmr(3), missedInputs: false });
});

test("E21: a link's memo is the one in History", async () => {
  const phone = await phoneWith(1);
  const { txid } = await phone.send(phone.reviewLink(phone.id, xmr(0.1), 'For Ann'));
  await phone.setMemo(phone.id, txid, 'For Bob');
  expect((await phone.read(phone.id)).links).toMatchObject([{ memo: 'For Bob' }]);
  await mine(phone, 10);
  await phone.restart();
  await phone.sync();
  expect((await phone.read(phone.id)).links).toMatchObject([{ memo: 'For Bob', state: 'ready' }]);
});

test('E21: a link is there when the app was left between the PIN and its write', async () => {
  const phone = await phoneWith(1);
  const review = await phone.reviewLink(phone.id, xmr(0.1), 'For Ann');
  phone.refuse(review);
  const { records } = phone.app.services;
  const { write } = records;
  const left = jest.fn(phone.lock);
  records.write = async (changes) => {
    if (changes.some(({ collection }) => /payment/i.test(collection.name))) await left();
    return write(changes);
  };
  await phone.confirm();
  records.write = write;
  expect(left).toHaveBeenCalled();

  await phone.unlock();
  await phone.sync();
  expect((await phone.read(phone.id)).links).toMatchObject([
    { txid: review.txid, memo: 'For Ann' },
  ]);
});
