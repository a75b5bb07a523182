import { setUpFunded } from '../../../tests/support/fundedApp';
import { addNamed, PIN } from '../../../tests/support/keyedApp';
import { pass } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { readHistory } from '../history/readHistory';
import { selectBalance, selectPayments } from '../ledger/ledgerSelectors';
import { selectLinks } from '../links/linkSelectors';
import { prepareLink } from '../links/prepareLink';
import { reclaimLink } from '../links/reclaimLink';
import { submitPin } from '../security/unlock';
import { deleteWallet } from '../wallets/deleteWallet';
import { prepareTransfer } from './prepareTransfer';
import { prepareCancel, preparePayAgain } from './waysOut';

/** Another copy of the seed spends its coins. */
function overtake({ node, mine }, { inputs }) {
  const keyImages = inputs.map(({ keyImage }) => keyImage);
  node.transactions.push({ txid: node.newId(), height: null, fee: 1n, keyImages, outputs: [] });
  return mine(1);
}

test('Confirm stores nothing once a block has spent the coin on Review', async () => {
  const app = await setUpFunded();
  await app.review();
  await overtake(app, app.reviewed());
  await expect(app.confirm()).rejects.toThrow('paymentOutdated');
  expect(selectPayments(app.getState())).toEqual([]);
});

test('Cancel says so when a block has just decided against the payment', async () => {
  const app = await setUpFunded();
  app.node.refusal = 'invalid';
  const attempt = await app.pay();
  await overtake(app, attempt);
  await expect(app.dispatch(prepareCancel(attempt.txid))).rejects.toThrow('paymentEnded');
});

test('Pay again names a fee that its coins no longer cover', async () => {
  const { dispatch, node, order, pay } = await setUpFunded();
  node.refusal = 'invalid';
  const { txid } = await pay({ ...order, amount: `${xmr(1) - BigInt(node.feeRate * 1600)}` });
  node.feeRate *= 1.2;
  await expect(dispatch(preparePayAgain(txid))).rejects.toThrow('paymentFeeRose');
});

test('a transfer whose target was deleted can be cancelled, and not paid again', async () => {
  const { dispatch, node, order, reviewed, confirm } = await setUpFunded();
  const { id: targetWalletId } = await dispatch(addNamed('Target'));
  await pass();
  node.refusal = 'invalid';
  await dispatch(prepareTransfer({ ...order, targetWalletId }));
  const { txid } = reviewed();
  await confirm();
  await Promise.all([dispatch(deleteWallet(targetWalletId)), dispatch(submitPin(PIN))]);
  await expect(dispatch(preparePayAgain(txid))).rejects.toThrow('walletGone');
  await dispatch(prepareCancel(txid));
  expect(await confirm()).toBe('checking');
});

test('a reclaim in doubt is not on its way, and ends when the funding of its link is gone', async () => {
  const { dispatch, getState, node, order, walletId, mine, confirm } = await setUpFunded();
  await dispatch(prepareLink(order));
  await confirm();
  await mine(10);
  await dispatch(reclaimLink(selectLinks(getState(), walletId)[0].id));
  node.refusal = 'invalid';
  await confirm();
  expect(selectBalance(getState(), walletId).incoming).toBe(0n);

  node.transactions.pop();
  for (const blocks of [1, 10]) await mine(blocks);
  const rows = await dispatch(readHistory(walletId));
  expect(rows.find(({ kind }) => kind === 'reclaim')).toMatchObject({ cause: 'inputLost' });
});
