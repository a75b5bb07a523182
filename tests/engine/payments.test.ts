import { setMemo } from '../../src/store/history/annotate';
import { selectFundedAccounts } from '../../src/store/ledger/ledgerSelectors';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { reviewClosed } from '../../src/store/payments/paymentsSlice';
import {
  prepareCancel,
  preparePayAgain,
  preparePayment,
  prepareTransfer,
} from '../../src/store/payments/preparePayment';
import { readTransactionKey } from '../../src/store/payments/readTransactionKey';
import { selectCurrentSubaddress } from '../../src/store/receive/receiveSelectors';
import { newSubaddress } from '../../src/store/receive/subaddresses';
import { rescanWallet } from '../../src/store/restore/rescanWallet';
import { lockApp } from '../../src/store/security/keys';
import { deleteWallet } from '../../src/store/wallets/deleteWallet';
import { startChain } from '../../tools/chain/Chain';
import * as faults from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { openPayingApp } from '../support/payingApp';
import { xmr } from '../support/xmr';

const { BROADCAST } = faults;
let chain, relay, payee, judge, directory, app, walletId, address;

const mine = async (blocks) => app.syncTo(await chain.mine(blocks));
const order = (amount, memo = '') => ({ walletId, account: 0, address, amount: `${amount}`, memo });
const paidToPayee = async () =>
  (await payee.received()).filter((row) => row.address === address).map((row) => row.amount);
const rowsWith = async (memo) => (await app.rows(walletId)).filter((row) => row.memo === memo);

async function pay(amount, memo) {
  await app.dispatch(preparePayment(order(amount, memo)));
  return { ...app.reviewed().attempt, outcome: await app.confirm() };
}

async function restart() {
  await app.stop();
  app = await openPayingApp({ directory, nodeUrl: relay.url });
  await app.syncTo(await chain.height());
}

async function expectJudgeToAgree() {
  const { total, unlocked } = app.balance(walletId);
  expect({ balance: total, unlocked }).toEqual(await judge.balance());
}

beforeAll(async () => {
  chain = await startChain();
  [relay, payee, judge] = await Promise.all([
    startRelay(chain.url),
    chain.wallet(),
    chain.wallet(),
  ]);
  directory = temporaryDirectory('payments');
  app = await openPayingApp({ directory, nodeUrl: relay.url });
  ({ id: walletId } = await app.addCopyOf(await judge.secret('spend_key'), 'Savings'));
  await chain.fund(judge.address, ...Array(6).fill(xmr(2)));
});

beforeEach(async () => {
  relay.reset();
  ({ address } = await payee.call('create_address', { account_index: 0 }));
  await app.syncTo(await chain.height());
});

afterAll(async () => {
  await app?.stop();
  await relay?.stop();
  await chain?.stop();
  removeDirectory(directory);
});

test('the reviewed transaction is the one that is mined, and its key proves it', async () => {
  const before = app.balance(walletId).total;
  const { txid, fee, outcome } = await pay(xmr(0.1), 'Lunch');
  const after = before - xmr(0.1) - BigInt(fee);
  expect([outcome, app.balance(walletId).total]).toEqual(['sent', after]);
  await app.until((state) => state.ledger[walletId].pool.length === 1);
  expect(app.balance(walletId).total).toBe(after);

  await mine(10);
  expect((await chain.transaction(txid)).fee).toBe(BigInt(fee));
  expect(await rowsWith('Lunch')).toMatchObject([
    { txid, status: 'confirmed', direction: 'out', amount: `${xmr(0.1)}`, fee, address },
  ]);
  const tx_key = await app.dispatch(readTransactionKey(walletId, txid));
  const proof = await payee.call('check_tx_key', { txid, tx_key, address });
  expect(BigInt(proof.received)).toBe(xmr(0.1));
  expect(app.getState().payments.byId).toEqual({});
  await expectJudgeToAgree();
});

test('nothing is sent when the payment cannot be stored, or the app locks on Review', async () => {
  const { records } = app.services;
  await app.dispatch(preparePayment(order(xmr(0.1))));
  app.services.records = { ...records, write: () => Promise.reject(new Error('disk full')) };
  await expect(app.confirm()).rejects.toThrow('paymentNotSaved');
  app.services.records = records;

  await app.syncTo(await chain.height());
  await app.dispatch(preparePayment(order(xmr(0.1))));
  const confirming = app.dispatch(confirmPayment());
  await app.dispatch(lockApp());
  await app.unlock();
  expect([await confirming, await app.confirm()]).toEqual(['declined', 'declined']);
  expect(relay.requests.filter(({ name }) => BROADCAST.test(name))).toEqual([]);
});

test('A8: a fee 1,000 times the usual is refused', async () => {
  await restart();
  relay.on(faults.FEE_ESTIMATE, faults.multiplyFees(1000));
  await expect(app.dispatch(preparePayment(order(xmr(0.1))))).rejects.toThrow('feeTooHigh');
  expect(app.getState().payments.review).toBeNull();
});

test('A9: a payment that the node takes and never answers is paid once, across a kill', async () => {
  relay.on(BROADCAST, faults.swallowReply());
  await app.dispatch(preparePayment(order(xmr(0.15), 'Swallowed')));
  // The answer never comes, so the app ends in the middle of this.
  app.confirm().catch(() => undefined);
  await waitFor(async () => (await chain.pool()).length === 1);
  expect(await app.dispatch(confirmPayment())).toBe('declined');

  await restart();
  await expect(pay(xmr(0.15))).rejects.toThrow('paymentWentThrough');
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.15)]);
  expect(await rowsWith('Swallowed')).toMatchObject([{ status: 'confirmed', address }]);
});

test('A9: a payment that never arrived is checking, and is sent again after a restart', async () => {
  const stopHangingUp = relay.on(BROADCAST, faults.hangUp());
  expect((await pay(xmr(0.2), 'A9')).outcome).toBe('checking');
  expect(await app.confirm()).toBe('declined');
  await expect(pay(xmr(0.2), 'A9')).rejects.toThrow('paymentUnsettled');
  expect(await rowsWith('A9')).toMatchObject([
    { status: 'checking', address, checking: { reason: { code: 'paymentUnanswered' } } },
  ]);

  stopHangingUp();
  await restart();
  await app.until((state) => state.ledger[walletId].pool.length === 1);
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.2)]);
  expect(await rowsWith('A9')).toMatchObject([{ status: 'confirmed', address }]);
});

test('A10: a payment hidden for 10 minutes never fails, and ends as one row', async () => {
  const hiding = faults.hideFromPool(chain);
  relay.on(BROADCAST, hiding);
  const { keyImages, outcome } = await pay(xmr(0.3), 'A10');
  expect([outcome, (await rowsWith('A10'))[0].status]).toEqual(['sent', 'pending']);
  app.passTime(10 * 60_000);
  await mine(12);
  expect(await rowsWith('A10')).toMatchObject([{ status: 'checking' }]);

  await app.dispatch(preparePayment({ ...order('max'), address: chain.faucetAddress }));
  expect(app.reviewed().attempt.keyImages.filter((it) => keyImages.includes(it))).toEqual([]);
  app.dispatch(reviewClosed());

  await hiding.release();
  await mine(10);
  expect(await rowsWith('A10')).toMatchObject([{ status: 'confirmed' }]);
  expect(await paidToPayee()).toEqual([xmr(0.3)]);
});

test('A15: a refused payment that was relayed is not paid again from Send', async () => {
  relay.on(BROADCAST, faults.refuseYetRelay());
  await app.dispatch(preparePayment(order(xmr(0.4), 'A15')));
  // No poll may see it in the pool before the user has seen the refusal.
  const unblock = Promise.withResolvers();
  const stopHolding = relay.on(/^(?!.send)/, faults.holdUntil(unblock.promise));
  expect(await app.confirm()).toBe('checking');
  stopHolding();
  unblock.resolve();
  await app.rowsWhen(walletId, ([row]) => row.memo === 'A15' && row.status === 'pending');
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
  await app.dispatch(preparePayAgain(first.txid));
  const attempts = [first, app.reviewed().attempt];
  await app.confirm();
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
  const before = app.balance(walletId).total;
  relay.on(BROADCAST, faults.refuse(), { times: 1 });
  const { txid } = await pay(xmr(3), 'Mistake');
  await app.dispatch(prepareCancel(txid));
  const fee = BigInt(app.reviewed().attempt.fee);
  await app.confirm();
  expect(app.balance(walletId).total).toBe(before - fee);

  await mine(10);
  await restart();
  expect((await rowsWith('Mistake')).map(({ kind, status }) => `${kind} ${status}`).sort()).toEqual(
    ['cancel confirmed', 'normal dropped'],
  );
  expect([await paidToPayee(), app.balance(walletId).unlocked]).toEqual([[], before - fee]);
});

test('a payment that a reorg removes is sent again by itself', async () => {
  const { txid } = await pay(xmr(0.6), 'Reorg');
  await mine(2);
  const stopHangingUp = relay.on(BROADCAST, faults.hangUp());
  await chain.popBlocks(2);
  await chain.flushPool();
  await mine(3);
  await app.rowsWhen(walletId, ([row]) => row.txid === txid && row.status === 'checking');

  stopHangingUp();
  app.passTime(30_000);
  await app.until((state) => state.ledger[walletId].pool.length === 1);
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(0.6)]);
  await expectJudgeToAgree();
});

test('A7: money is locked at 9 confirmations, and Max takes it at 10', async () => {
  const spendable = app.balance(walletId).unlocked;
  await chain.pay(judge.address, xmr(5));
  await mine(9);
  await expect(pay(spendable + xmr(1))).rejects.toMatchObject({
    code: 'fundsLocked',
    details: { minutes: 2 },
  });
  await expect(pay(spendable + xmr(6))).rejects.toThrow('notEnoughFunds');

  await mine(1);
  await app.dispatch(preparePayment(order('max')));
  const { amount, fee } = app.reviewed().attempt;
  expect(BigInt(amount) + BigInt(fee)).toBe(spendable + xmr(5));
  app.dispatch(reviewClosed());
});

test('B5: funds in account 1 are shown and can be spent', async () => {
  await chain.fund((await judge.call('create_account')).address, xmr(1));
  await mine(1);
  expect(selectFundedAccounts(app.getState(), walletId)).toMatchObject([
    { account: 0 },
    { account: 1, unlocked: xmr(1) },
  ]);
  await app.dispatch(preparePayment({ ...order('max'), account: 1 }));
  const { fee } = app.reviewed().attempt;
  await app.confirm();
  await mine(10);
  expect(await paidToPayee()).toEqual([xmr(1) - BigInt(fee)]);
  await expectJudgeToAgree();
});

test('B6: the last subaddress that the app hands out is found by a restored wallet', async () => {
  const taps = [];
  for (let tap = 0; tap < 250; tap++) {
    taps.push(await app.dispatch(newSubaddress(walletId)).catch(({ code }) => code));
  }
  const last = selectCurrentSubaddress(app.getState(), walletId);
  expect([last.index, taps.at(-1)]).toEqual([199, 'subaddressGap']);

  await chain.fund(last.address, xmr(0.7));
  await mine(1);
  const restored = await chain.wallet({ seed: await judge.secret('mnemonic') });
  expect(await restored.received()).toContainEqual(
    expect.objectContaining({ address: last.address }),
  );
  await app.until((state) => selectCurrentSubaddress(state, walletId).index === 200);
});

test('a transfer shows in both wallets at once, and outlives a rescan, a restart and its source', async () => {
  const { id: targetWalletId } = await app.addWallet({ name: 'Spending' });
  await app.until((state) => selectCurrentSubaddress(state, targetWalletId));
  const shown = selectCurrentSubaddress(app.getState(), targetWalletId);
  const amount = `${xmr(0.8)}`;
  await app.dispatch(
    prepareTransfer({ walletId, targetWalletId, account: 0, amount, memo: 'Week' }),
  );
  const { intent, attempt } = app.reviewed();
  expect(intent.address).toMatch(/^8/);
  expect(intent.address).not.toBe(shown.address);

  const hiding = faults.hideFromPool(chain);
  relay.on(BROADCAST, hiding);
  await app.confirm();
  const expectBothRows = async (status, memo) => {
    const row = { txid: attempt.txid, kind: 'transfer', amount, status, memo };
    expect(await rowsWith(memo)).toMatchObject([{ ...row, otherWalletId: targetWalletId }]);
    expect(await app.rows(targetWalletId)).toMatchObject([
      { ...row, direction: 'in', otherWalletId: walletId },
    ]);
  };
  await expectBothRows('pending', 'Week');
  expect(app.balance(targetWalletId)).toMatchObject({ total: 0n, incoming: xmr(0.8) });

  await hiding.release();
  await mine(10);
  await app.dispatch(setMemo(targetWalletId, attempt.txid, 'Month'));
  for (const id of [walletId, targetWalletId]) await app.dispatch(rescanWallet(id, null));
  await expectBothRows('confirmed', 'Month');
  await restart();
  await expectBothRows('confirmed', 'Month');
  expect(app.balance(targetWalletId)).toMatchObject({ unlocked: xmr(0.8), incoming: 0n });

  await app.approve(app.dispatch(deleteWallet(walletId)));
  expect(await app.rows(targetWalletId)).toMatchObject([{ kind: 'transfer', memo: 'Month' }]);
});
