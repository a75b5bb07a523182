import { approved, MemoryPhone } from '../../../tests/support/keyedApp';
import { xmr } from '../../../tests/support/xmr';
import { waitFor } from '../../../tools/support/waitFor';
import { selectBalance } from '../ledger/ledgerSelectors';
import { networkAllowed } from '../network/networkSlice';
import { endSync } from '../sync/syncLoop';
import { selectIsSynced } from '../sync/syncSelectors';
import { confirmPayment } from './confirmPayment';
import { prepareCancel, preparePayment } from './preparePayment';

/** A synced wallet with coins of 1 and 2 XMR, which polls no more. */
async function setUp() {
  const app = await new MemoryPhone().setUp('Savings', 'Stranger');
  const [{ id: walletId, address: own }, { address }] = app.state().wallets.list;
  app.services.engine.node.fund(own, xmr(1), xmr(2));
  app.dispatch(networkAllowed());
  await waitFor(() => selectIsSynced(app.state(), walletId));
  await app.dispatch(endSync());
  return { ...app, order: { walletId, account: 0, address, amount: `${xmr(2.5)}`, memo: '' } };
}

test('a refused payment can be cancelled before the next poll, from its largest input', async () => {
  const { dispatch, state, store, services, order } = await setUp();
  services.engine.node.refusal = 'invalid';
  await dispatch(preparePayment(order));
  const { txid, fee } = state().payments.review.prepared.attempt;
  expect(await approved(store, dispatch(confirmPayment()))).toBe('checking');
  expect(selectBalance(state(), order.walletId)).toMatchObject({
    total: xmr(0.5) - BigInt(fee),
    unlocked: 0n,
  });

  await dispatch(prepareCancel(txid));
  const { attempt } = state().payments.review.prepared;
  expect(BigInt(attempt.amount) + BigInt(attempt.fee)).toBe(xmr(2));
});

test.each([
  ['address', { address: '4'.repeat(95) }],
  ['amount', { amount: `${xmr(2.6)}` }],
  ['fee', { fee: `${xmr(0.4)}` }],
])('a transaction with another %s than was asked never reaches Review', async (_what, lie) => {
  const { dispatch, state, services, order } = await setUp();
  const { preparePayment: sign } = services.engine;
  services.engine.preparePayment = async (asked) => ({ ...(await sign(asked)), ...lie });
  await expect(dispatch(preparePayment(order))).rejects.toThrow('paymentMismatch');
  expect(state().payments.review).toBeNull();
});
