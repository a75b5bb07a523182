import { setUpFunded } from '../../../tests/support/fundedApp';
import { xmr } from '../../../tests/support/xmr';
import { primaryAddressOf } from '../../monero/keys';
import { setMemo } from '../history/setMemo';
import { readHistory } from '../history/readHistory';
import { prepareCancel, preparePayAgain } from './waysOut';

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
