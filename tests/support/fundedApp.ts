import { primaryAddressOf } from '../../src/monero/keys';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { preparePayment } from '../../src/store/payments/preparePayment';
import { submitPin } from '../../src/store/security/unlock';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { PIN } from './keyedApp';
import { pass, setUp } from './syncingApp';
import { xmr } from './xmr';

/** The syncing app with three coins of 1 XMR, and an order that pays a stranger from one of them. */
export async function setUpFunded() {
  const app = await setUp();
  const { dispatch, getState, node, walletId } = app;
  const address = primaryAddressOf('01'.padEnd(64, '0'));
  const order = { walletId, account: 0, address, amount: `${xmr(0.5)}`, memo: '' };
  const review = ({ address, amount, alias, ...fields } = order) =>
    dispatch(preparePayment({ ...fields, recipients: [{ address, amount, alias }] }));

  async function mine(blocks) {
    node.mine(blocks);
    dispatch(syncRequested());
    await pass();
  }
  async function confirm() {
    await Promise.all([dispatch(confirmPayment()), dispatch(submitPin(PIN))]);
    await pass();
  }
  async function pay(asked = order) {
    await review(asked);
    const { attempt } = getState().payments.review.prepared;
    await confirm();
    return attempt;
  }

  node.pay(getState().wallets.list[0].address, xmr(1), xmr(1), xmr(1));
  await mine(10);
  return { ...app, order, review, mine, confirm, pay };
}
