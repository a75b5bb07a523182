import { primaryAddressOf } from '../../src/monero/keys';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { preparePayment } from '../../src/store/payments/preparePayment';
import { submitPin } from '../../src/store/security/unlock';
import { startApp } from '../../src/store/startApp';
import { endSync } from '../../src/store/sync/syncLoop';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { PIN } from './keyedApp';
import { installApp, pass, setUp } from './syncingApp';
import { xmr } from './xmr';

/** The syncing app with three coins of 1 XMR, and an order that pays a stranger from one of them. */
export async function setUpFunded() {
  const app = withVerbs(await setUp());
  app.node.pay(app.getState().wallets.list[0].address, xmr(1), xmr(1), xmr(1));
  await app.mine(10);
  return app;
}

/** `beforeStart` gets the new app, to set faults in its services. */
export async function restart(first, beforeStart = (_app) => {}) {
  await first.dispatch(endSync());
  const app = { ...first, ...installApp(first.phone) };
  beforeStart(app);
  await app.dispatch(startApp());
  await app.dispatch(submitPin(PIN));
  await pass();
  return withVerbs(app);
}

export const damage = ({ phone }, collection: string) =>
  phone.ports.database.run([
    { sql: "UPDATE records SET sealed = 'AAAA' WHERE collection = ?", params: [collection] },
  ]);

export function withVerbs(app) {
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
    const [outcome] = await Promise.all([dispatch(confirmPayment()), dispatch(submitPin(PIN))]);
    await pass();
    return outcome;
  }
  const reviewed = () => getState().payments.review.prepared.attempt;
  async function pay(asked = order) {
    await review(asked);
    const attempt = reviewed();
    await confirm();
    return attempt;
  }

  return { ...app, order, review, reviewed, mine, confirm, pay };
}
