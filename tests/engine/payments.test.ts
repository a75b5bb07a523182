import { startChain } from '../../tools/chain/Chain';
import * as faults from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { openDriver } from '../../tools/headless/openDriver';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { xmr } from '../support/xmr';

const { BROADCAST } = faults;
let chain, relay, payee, judge, directory, driver, walletId, address;

const mine = async (blocks) => driver.syncTo(await chain.mine(blocks));
const review = (amount, memo = '') => driver.review(walletId, { to: [{ address, amount }], memo });
const paidToPayee = async () =>
  (await payee.received()).filter((row) => row.address === address).map((row) => row.amount);
const rowsWith = async (memo) => (await driver.rows(walletId)).filter((row) => row.memo === memo);

const newestRowIs = (check) => waitFor(async () => check((await driver.rows(walletId))[0]));
const countInPool = async () => (await driver.rows(walletId)).filter((row) => row.inPool).length;
const oneIsInPool = () => waitFor(async () => (await countInPool()) === 1);

async function pay(amount, memo) {
  return { ...(await review(amount, memo)), outcome: await driver.confirm() };
}

async function restart() {
  await driver.stop();
  driver = await openDriver({ directory, nodeUrl: relay.url });
  await driver.syncTo(await chain.height());
}

async function expectJudgeToAgree() {
  const { balance, unlocked } = driver.figures(walletId);
  expect({ balance, unlocked }).toEqual(await judge.balance());
}

beforeAll(async () => {
  chain = await startChain();
  [relay, payee, judge] = await Promise.all([
    startRelay(chain.url),
    chain.wallet(),
    chain.wallet(),
  ]);
  directory = temporaryDirectory('payments');
  driver = await openDriver({ directory, nodeUrl: relay.url });
  walletId = await driver.addSpendKey(await judge.secret('spend_key'), { name: 'Savings' });
  await chain.fund(judge.address, ...Array(6).fill(xmr(2)));
});

beforeEach(async () => {
  relay.reset();
  ({ address } = await payee.call('create_address', { account_index: 0 }));
  await driver.syncTo(await chain.height());
});

afterAll(async () => {
  await driver?.stop();
  await relay?.stop();
  await chain?.stop();
  removeDirectory(directory);
});

test('the reviewed transaction is the one that is mined, and its key proves it', async () => {
  const before = driver.figures(walletId).balance;
  const { txid, fee, outcome } = await pay(xmr(0.1), 'Lunch');
  const after = before - xmr(0.1) - fee;
  expect([outcome, driver.figures(walletId).balance]).toEqual(['sent', after]);
  await oneIsInPool();
  expect(driver.figures(walletId).balance).toBe(after);

  await mine(10);
  expect((await chain.transaction(txid)).fee).toBe(fee);
  expect(await rowsWith('Lunch')).toMatchObject([
    { txid, status: 'confirmed', direction: 'out', amount: xmr(0.1), fee, recipients: [address] },
  ]);
  const tx_key = await driver.transactionKey(walletId, txid);
  const proof = await payee.call('check_tx_key', { txid, tx_key, address });
  expect(BigInt(proof.received)).toBe(xmr(0.1));
  expect(driver.openPayments()).toEqual([]);
  await expectJudgeToAgree();
});

test('nothing is sent when the payment cannot be stored, or the app locks on Review', async () => {
  const { services } = driver.app;
  const { records } = services;
  await review(xmr(0.1));
  services.records = { ...records, write: () => Promise.reject(new Error('disk full')) };
  await expect(driver.confirm()).rejects.toThrow('paymentNotSaved');
  services.records = records;

  await driver.syncTo(await chain.height());
  await review(xmr(0.1));
  const confirming = driver.confirmWithoutPin();
  await driver.lock();
  await driver.unlock();
  expect([await confirming, await driver.confirm()]).toEqual(['declined', 'declined']);
  expect(relay.requests.filter(({ name }) => BROADCAST.test(name))).toEqual([]);
});

test('A8: a fee 1,000 times the usual is refused', async () => {
  await restart();
  relay.on(faults.FEE_ESTIMATE, faults.multiplyFees(1000));
  await expect(review(xmr(0.1))).rejects.toThrow('feeTooHigh');
  expect(driver.reviewed()).toBeNull();
});

test('A9: a payment that the node takes and never answers is paid once, across a kill', async () => {
  relay.on(BROADCAST, faults.swallowReply());
  await review(xmr(0.15), 'Swallowed');
  // The answer never comes, so the app ends in the middle of this.
  driver.confirm().catch(() => undefined);
  await waitFor(async () => (await chain.pool()).length === 1);
  expect(await driver.confirmWithoutPin()).toBe('declined');

  await restart();
  await expect(pay(xmr(0.15))).rejects.toThrow('paymentWentThrough');
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.15)]);
  expect(await rowsWith('Swallowed')).toMatchObject([
    { status: 'confirmed', recipients: [address] },
  ]);
});

test('A9: a payment that never arrived is checking, and is sent again after a restart', async () => {
  const stopHangingUp = relay.on(BROADCAST, faults.hangUp());
  expect((await pay(xmr(0.2), 'A9')).outcome).toBe('checking');
  expect(await driver.confirm()).toBe('declined');
  await expect(pay(xmr(0.2), 'A9')).rejects.toThrow('paymentUnsettled');
  expect(await rowsWith('A9')).toMatchObject([
    { status: 'checking', recipients: [address], reason: 'paymentUnanswered' },
  ]);

  stopHangingUp();
  await restart();
  await oneIsInPool();
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.2)]);
  expect(await rowsWith('A9')).toMatchObject([{ status: 'confirmed', recipients: [address] }]);
});

test('A10: a payment hidden for 10 minutes never fails, and ends as one row', async () => {
  const hiding = faults.hideFromPool(chain);
  relay.on(BROADCAST, hiding);
  const { keyImages, outcome } = await pay(xmr(0.3), 'A10');
  expect([outcome, (await rowsWith('A10'))[0].status]).toEqual(['sent', 'pending']);
  driver.passTime(10 * 60_000);
  await mine(12);
  expect(await rowsWith('A10')).toMatchObject([{ status: 'checking' }]);

  await driver.review(walletId, { to: [{ address: chain.faucetAddress, amount: 'max' }] });
  expect(driver.reviewed().keyImages.filter((it) => keyImages.includes(it))).toEqual([]);
  driver.closeReview();

  await hiding.release();
  await mine(10);
  expect(await rowsWith('A10')).toMatchObject([{ status: 'confirmed' }]);
  expect(await paidToPayee()).toEqual([xmr(0.3)]);
});

test('A15: a refused payment that was relayed is not paid again from Send', async () => {
  relay.on(BROADCAST, faults.refuseYetRelay());
  await review(xmr(0.4), 'A15');
  // No poll may see it in the pool before the user has seen the refusal.
  const unblock = Promise.withResolvers();
  const stopHolding = relay.on(/^(?!.send)/, faults.holdUntil(unblock.promise));
  expect(await driver.confirm()).toBe('checking');
  stopHolding();
  unblock.resolve();
  await newestRowIs((row) => row.memo === 'A15' && row.status === 'pending');
  await expect(pay(xmr(0.4))).rejects.toThrow('paymentWentThrough');
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.4)]);
});

test.each([
  ['the first', 0],
  ['the second', 1],
])('A15: paying again pays once when %s transaction is mined', async (memo, winner) => {
  relay.on(BROADCAST, faults.refuse());
  const first = await pay(xmr(0.5), memo);
  const attempts = [first, await driver.reviewPayAgain(first.txid)];
  await driver.confirm();
  expect(await rowsWith(memo)).toHaveLength(1);

  await chain.post('/send_raw_transaction', { tx_as_hex: attempts[winner].blob });
  await mine(10);
  await chain
    .post('/send_raw_transaction', { tx_as_hex: attempts[1 - winner].blob })
    .catch(() => {});
  expect(await paidToPayee()).toEqual([xmr(0.5)]);
  expect(await rowsWith(memo)).toMatchObject([
    { txid: attempts[winner].txid, status: 'confirmed' },
  ]);
  await expectJudgeToAgree();
});

test('cancelling costs one fee, and the payment reads as not sent', async () => {
  const before = driver.figures(walletId).balance;
  relay.on(BROADCAST, faults.refuse(), { times: 1 });
  const { txid } = await pay(xmr(3), 'Mistake');
  const { fee } = await driver.reviewCancel(txid);
  await driver.confirm();
  expect(driver.figures(walletId).balance).toBe(before - fee);

  await mine(10);
  await restart();
  expect((await rowsWith('Mistake')).map(({ kind, status }) => `${kind} ${status}`).sort()).toEqual(
    ['cancel confirmed', 'normal notPaid'],
  );
  expect([await paidToPayee(), driver.figures(walletId).unlocked]).toEqual([[], before - fee]);
});

test('a payment that a reorg removes is sent again by itself', async () => {
  const { txid } = await pay(xmr(0.6), 'Reorg');
  await mine(2);
  const stopHangingUp = relay.on(BROADCAST, faults.hangUp());
  await chain.popBlocks(2);
  await chain.flushPool();
  await mine(3);
  await newestRowIs((row) => row.txid === txid && row.status === 'checking');

  stopHangingUp();
  driver.passTime(30_000);
  await oneIsInPool();
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.6)]);
  await expectJudgeToAgree();
});

test('A7: money is locked at 9 confirmations, and Max takes it at 10', async () => {
  const spendable = driver.figures(walletId).unlocked;
  await chain.pay(judge.address, xmr(5));
  await mine(9);
  await expect(pay(spendable + xmr(1))).rejects.toMatchObject({
    code: 'fundsLocked',
    details: { minutes: 2 },
  });
  await expect(pay(spendable + xmr(6))).rejects.toThrow('notEnoughFunds');

  await mine(1);
  const { amount, fee } = await review('max');
  expect(amount + fee).toBe(spendable + xmr(5));
  driver.closeReview();
});

test('B5: funds in account 1 are shown and can be spent', async () => {
  await chain.fund((await judge.call('create_account')).address, xmr(1));
  await mine(1);
  expect(driver.figures(walletId).accounts).toMatchObject([
    { account: 0 },
    { account: 1, unlocked: xmr(1) },
  ]);
  const { fee } = await driver.review(walletId, { to: [{ address, amount: 'max' }], account: 1 });
  await driver.confirm();
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(1) - fee]);
  await expectJudgeToAgree();
});

test('B6: the last subaddress that the app hands out is found by a restored wallet', async () => {
  const taps = [];
  for (let tap = 0; tap < 250; tap++) {
    taps.push(await driver.newAddress(walletId).catch(({ code }) => code));
  }
  const last = driver.receiving(walletId);
  expect([last.index, taps.at(-1)]).toEqual([199, 'subaddressGap']);

  await chain.fund(last.address, xmr(0.7));
  await mine(1);
  const restored = await chain.wallet({ seed: await judge.secret('mnemonic') });
  expect(await restored.received()).toContainEqual(
    expect.objectContaining({ address: last.address }),
  );
  await waitFor(() => driver.receiving(walletId).index === 200);
});

test('a transfer shows in both wallets at once, and outlives a rescan, a restart and its source', async () => {
  const targetWalletId = await driver.create({ name: 'Spending' });
  const shown = await waitFor(() => driver.receiving(targetWalletId));
  const amount = xmr(0.8);
  const { txid, recipients } = await driver.reviewTransfer(
    walletId,
    targetWalletId,
    amount,
    'Week',
  );
  expect(recipients).toEqual([expect.stringMatching(/^8/)]);
  expect(recipients).not.toContain(shown.address);

  const hiding = faults.hideFromPool(chain);
  relay.on(BROADCAST, hiding);
  await driver.confirm();
  const expectBothRows = async (status, memo) => {
    const row = { txid, kind: 'transfer', amount, status, memo };
    expect(await rowsWith(memo)).toMatchObject([{ ...row, otherWalletId: targetWalletId }]);
    expect(await driver.rows(targetWalletId)).toMatchObject([
      { ...row, direction: 'in', otherWalletId: walletId },
    ]);
  };
  await expectBothRows('pending', 'Week');
  expect(driver.figures(targetWalletId)).toMatchObject({ balance: 0n, incoming: xmr(0.8) });

  await hiding.release();
  await mine(10);
  await driver.setMemo(targetWalletId, txid, 'Month');
  for (const id of [walletId, targetWalletId]) await driver.rescan(id);
  await expectBothRows('confirmed', 'Month');
  await restart();
  await expectBothRows('confirmed', 'Month');
  expect(driver.figures(targetWalletId)).toMatchObject({ unlocked: xmr(0.8), incoming: 0n });

  await driver.deleteWallet(walletId);
  expect(await driver.rows(targetWalletId)).toMatchObject([{ kind: 'transfer', memo: 'Month' }]);
});
