import { saveContact } from '../../src/store/contacts/manageContacts';
import { readHistory } from '../../src/store/history/readHistory';
import { prepareTransfer } from '../../src/store/payments/prepareTransfer';
import { saveSettings } from '../../src/store/persistence';
import { lockApp } from '../../src/store/security/keys';
import { beginSecondPin } from '../../src/store/security/secondPin';
import { submitPin } from '../../src/store/security/unlock';
import { startApp } from '../../src/store/startApp';
import { endSync } from '../../src/store/sync/syncLoop';
import { setUpFunded, withVerbs } from './fundedApp';
import { addNamed, PIN } from './keyedApp';
import { installApp, pass } from './syncingApp';
import { xmr } from './xmr';

export const SECOND = '246810';

/** "Main" is marked for the second PIN. "Savings" is hidden and active, and the first PIN has the app open. */
export async function setUpHidden() {
  const app = withPins(await setUpFunded());
  const savings = await app.dispatch(addNamed('Savings'));
  app.node.pay(savings.address, xmr(7), xmr(7));
  await app.mine(10);
  await app.dispatch(saveContact({ name: 'Banker', destination: app.order.address }));
  await app.choose(beginSecondPin([app.walletId]), PIN, SECOND);
  return { ...app, savings };
}

function withPins(app) {
  const { dispatch, getState, services } = app;
  async function approve(thunk, pin) {
    const [result] = await Promise.all([dispatch(thunk), dispatch(submitPin(pin))]);
    await pass();
    return result;
  }
  async function lock() {
    await dispatch(lockApp());
    await pass();
  }
  return {
    ...app,
    approve,
    lock,
    choose: async (request, pin, newPin) => (await approve(request, pin))(newPin),
    async enter(pin) {
      await lock();
      const { right } = await dispatch(submitPin(pin));
      await pass();
      return right;
    },
    /** A cold start, which ends locked. */
    async relaunch() {
      await dispatch(saveSettings());
      await dispatch(endSync());
      const next = withPins(withVerbs({ ...this, ...installApp(app.phone) }));
      await next.dispatch(startApp());
      await pass();
      return next;
    },
    async transfer(walletId, targetWalletId, fields = {}) {
      const asked = { account: 0, amount: `${xmr(0.5)}`, memo: 'Nest egg', ...fields };
      await dispatch(prepareTransfer({ walletId, targetWalletId, ...asked }));
      const { txid } = app.reviewed();
      await app.confirm();
      return txid;
    },
    row: async (txid, walletId = app.walletId) =>
      (await dispatch(readHistory(walletId))).find((row) => row.txid === txid),
    names: () => getState().wallets.list.map(({ name }) => name),
    contacts: () => getState().contacts.list.map(({ name }) => name),
    /** All that a screen or a widget could draw from. */
    readable() {
      const { pinSets, ...state } = getState();
      return JSON.stringify([state, pinSets.inner, services.widgets.written.at(-1)]);
    },
  };
}
