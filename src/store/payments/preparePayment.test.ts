import { approved, MemoryPhone } from '../../../tests/support/keyedApp';
import { xmr } from '../../../tests/support/xmr';
import addresses from '../../../tests/vectors/addresses.json';
import { waitFor } from '../../../tools/support/waitFor';
import { selectBalance } from '../ledger/ledgerSelectors';
import { networkAllowed } from '../network/networkSlice';
import { endSync } from '../sync/syncLoop';
import { selectIsSynced } from '../sync/syncSelectors';
import { confirmPayment } from './confirmPayment';
import { preparePayment } from './preparePayment';
import { prepareCancel } from './waysOut';

/** A synced wallet with coins of 1 and 2 XMR, which polls no more. */
async function setUp() {
  const app = await new MemoryPhone().setUp('Savings', 'Stranger');
  const [{ id: walletId, address: own }, { address }] = app.state().wallets.list;
  app.services.engine.node.fund(own, xmr(1), xmr(2));
  app.dispatch(networkAllowed());
  await waitFor(() => selectIsSynced(app.state(), walletId));
  await app.dispatch(endSync());
  return {
    ...app,
    order: { walletId, account: 0, recipients: [{ address, amount: `${xmr(2.5)}` }], memo: '' },
  };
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
  expect(BigInt(attempt.recipients[0].amount) + BigInt(attempt.fee)).toBe(xmr(2));
});

const OTHER = addresses.valid[0].address;

const withRecipient = (change) => (order) => ({
  ...order,
  recipients: [{ ...order.recipients[0], ...change }],
});

// The engine builds something else, and then reports truly what it has signed.
test.each([
  ['pays another address', withRecipient({ address: OTHER })],
  ['pays another amount', withRecipient({ amount: `${xmr(2.6)}` })],
  [
    'also pays someone else',
    (order) => ({ ...order, recipients: [...order.recipients, { address: OTHER, amount: '1' }] }),
  ],
])('a transaction that %s never reaches Review', async (_what, changed) => {
  const { dispatch, state, services, order } = await setUp();
  const { buildPayment } = services.engine;
  services.engine.buildPayment = (asked) => buildPayment(changed(asked));
  await expect(dispatch(preparePayment(order))).rejects.toThrow('paymentMismatch');
  expect(state().payments.review).toBeNull();
});

test.each([
  ['a higher fee', { fee: `${xmr(0.4)}` }],
  ['a time lock', { unlockTime: 1 }],
  ['an input that was not offered', { keyImages: ['00'] }],
])('a transaction with %s never reaches Review', async (_what, found) => {
  const { dispatch, state, services, order } = await setUp();
  const { signPayment } = services.engine;
  services.engine.signPayment = async (asked) => ({ ...(await signPayment(asked)), ...found });
  await expect(dispatch(preparePayment(order))).rejects.toThrow('paymentMismatch');
  expect(state().payments.review).toBeNull();
});
