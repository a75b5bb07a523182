import { damage, restart, setUpFunded } from '../../../tests/support/fundedApp';
import { addNamed } from '../../../tests/support/keyedApp';
import { pass } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { readHistory } from '../history/readHistory';
import { prepareTransfer } from '../payments/prepareTransfer';
import { selectIsSynced } from '../sync/syncSelectors';
import { selectBalance } from './ledgerSelectors';

test('a payment in the pool stays in the balance and the history after an offline start', async () => {
  const first = await setUpFunded();
  const { walletId, node, phone } = first;
  const { txid, fee } = await first.pay();

  // A background scan passed a block without it, and the engine keeps no pool in its files.
  const wallet = phone.files.get(walletId);
  wallet.height = ++node.height;
  wallet.seen = wallet.seen.filter(({ height }) => height !== null);
  node.fault = 'nodeUnreachable';

  const { dispatch, getState } = await restart(first);
  expect(selectBalance(getState(), walletId).total).toBe(xmr(2.5) - BigInt(fee));
  expect(await dispatch(readHistory(walletId, 1))).toMatchObject([{ txid, status: 'pending' }]);
});

test('a transfer counts once in its target while its source lags behind', async () => {
  const { dispatch, getState, services, sync, order, confirm, mine } = await setUpFunded();
  const { id: targetWalletId } = await dispatch(addNamed('Target'));
  await pass();
  await dispatch(prepareTransfer({ ...order, targetWalletId }));
  await confirm();
  expect(selectBalance(getState(), targetWalletId)).toMatchObject({
    total: 0n,
    incoming: xmr(0.5),
  });

  sync.mockRestore();
  const { sync: scan } = services.engine;
  services.engine.sync = () => scan({ walletIds: [targetWalletId] });
  for (const blocks of [1, 200, 1]) {
    await mine(blocks);
    expect(selectBalance(getState(), targetWalletId)).toMatchObject({
      total: xmr(0.5),
      incoming: 0n,
    });
  }
});

test.each(['transactions', 'digests', 'ledgers'])(
  'damaged %s are read anew from the wallet',
  async (name) => {
    const first = await setUpFunded();
    await damage(first, name);

    const { dispatch, getState } = await restart(first);
    expect(selectIsSynced(getState(), first.walletId)).toBe(true);
    expect(await dispatch(readHistory(first.walletId))).toMatchObject([{ amount: `${xmr(3)}` }]);
  },
);

test("one wallet's damaged notes keep no other wallet from paying", async () => {
  const first = await setUpFunded();
  await first.pay();
  const other = await first.dispatch(addNamed('Other'));
  await damage(first, 'notes');

  const { getState } = await restart(first);
  expect(selectIsSynced(getState(), other.id)).toBe(true);
});

test('an empty block changes no row, also after an input was once lost', async () => {
  const { node, pay, mine, getState } = await setUpFunded();
  node.refusal = 'invalid';
  await pay();
  node.transactions.shift();
  for (const blocks of [1, 10, 1]) await mine(blocks);
  const { revision } = getState().ledger;
  await mine(1);
  await pass(300_000);
  expect(getState().ledger.revision).toBe(revision);
});
