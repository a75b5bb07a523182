import { damage, restart, setUpFunded } from '../../../tests/support/fundedApp';
import { addNamed } from '../../../tests/support/keyedApp';
import { pass } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { primaryAddressOf } from '../../monero/keys';
import { WalletError } from '../../monero/WalletError';
import { setMemo } from '../history/setMemo';
import { readHistory } from '../history/readHistory';
import { prepareCancel, preparePayAgain, prepareSafetyMove } from './waysOut';

/** A payment that the node has refused, and goes on refusing. */
async function setUp(details = {}) {
  const app = await setUpFunded();
  const order = { ...app.order, ...details };
  app.node.refusal = 'invalid';
  const attempt = await app.pay(order);
  return { ...app, order, attempt };
}

test('a cancelled payment can still win, so its recipient is refused until that has ended', async () => {
  const { dispatch, review, node, order, attempt, confirm, mine } = await setUp();
  await dispatch(prepareCancel(attempt.txid));
  node.refusal = null;
  await confirm();
  await expect(review(order)).rejects.toThrow('paymentReplaced');
  await mine(9);
  await expect(review(order)).rejects.toThrow('paymentReplaced');
  await mine(1);
  await expect(review(order)).resolves.toBeUndefined();
});

test('the same sum in fiat is refused after the price has moved, and another sum is not', async () => {
  const { review, node, order, attempt, mine } = await setUp();
  node.refusal = null;
  node.submit(attempt.blob);
  await mine(1);
  for (const amount of [0.497, 0.503]) {
    await expect(review({ ...order, amount: `${xmr(amount)}` })).rejects.toThrow(
      'paymentWentThrough',
    );
  }
  await expect(review({ ...order, amount: `${xmr(0.7)}` })).resolves.toBeUndefined();
});

test('a name is the same recipient when it resolves to another address', async () => {
  const { review, order } = await setUp({ alias: 'shop.example.org' });
  const address = primaryAddressOf('02'.padEnd(64, '0'));
  await expect(review({ ...order, address })).rejects.toThrow('paymentUnsettled');
});

test('paying again keeps a memo that was edited meanwhile', async () => {
  const { dispatch, walletId, attempt, confirm } = await setUp({ memo: 'Rent' });
  await dispatch(setMemo(walletId, attempt.txid, 'Rent for May'));
  await dispatch(preparePayAgain(attempt.txid));
  await confirm();
  expect(await dispatch(readHistory(walletId, 1))).toMatchObject([{ memo: 'Rent for May' }]);
});

test('a payment that was given up and becomes valid again is not resent, and can be cancelled', async () => {
  const { dispatch, getState, node, walletId, attempt, pay, mine, confirm } = await setUp();
  const rowOf = async () =>
    (await dispatch(readHistory(walletId))).find((it) => it.txid === attempt.txid);
  const funding = node.transactions.shift();
  node.pay(getState().wallets.list[0].address, xmr(2));
  for (const blocks of [1, 10]) await mine(blocks);
  expect(await rowOf()).toMatchObject({ cause: 'inputLost' });
  node.refusal = null;
  await pay();

  node.transactions.unshift(funding);
  await pass(60_000);
  await mine(1);
  expect(await rowOf()).toMatchObject({
    status: 'checking',
    waysOut: { reason: { code: 'paymentReturned' }, canResend: false, canPayAgain: false },
  });
  await dispatch(prepareCancel(attempt.txid));
  await confirm();
  await mine(1);
  expect(await rowOf()).toMatchObject({ cause: 'cancelled' });
});

test('after a lost record, paying waits until no reorg can undo the move', async () => {
  const first = await setUp();
  await damage(first, 'payments');
  const { dispatch, node, walletId, review, confirm, mine } = await restart(first);
  node.refusal = null;
  await expect(review()).rejects.toThrow('paymentRecordLost');
  await dispatch(prepareSafetyMove(walletId));
  await confirm();
  await mine(30);
  await expect(review()).rejects.toThrow('safetyMoveUnderWay');
  await mine(1);
  await expect(review()).resolves.toBeUndefined();
});

test('no wallet pays while the payments of another cannot be read', async () => {
  const first = await setUp();
  const other = await first.dispatch(addNamed('Other'));
  first.node.pay(other.address, xmr(1));
  await first.mine(10);
  let isFailing = true;
  const { review, order } = await restart(first, ({ services: { records } }) => {
    const { salvage } = records;
    records.salvage = (collection, id) =>
      isFailing && id === first.walletId
        ? Promise.reject(new WalletError('storageFailed'))
        : salvage(collection, id);
  });
  await expect(review({ ...order, walletId: other.id })).rejects.toThrow('storageFailed');
  isFailing = false;
  await expect(review({ ...order, walletId: other.id })).rejects.toThrow('paymentUnsettled');
});
