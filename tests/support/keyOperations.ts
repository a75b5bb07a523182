import { beginPinChange, choosePin } from '../../src/store/security/securitySettings';
import { eraseApp } from '../../src/store/startApp';
import { deleteWallet } from '../../src/store/wallets/deleteWallet';
import { revealSeed } from '../../src/store/wallets/manageWallets';
import { waitFor } from '../../tools/support/waitFor';
import { addNamed, approved, PIN, seedNamed, unlock } from './keyedApp';

const NEW_PIN = '246802';

const deleteLast = (store) =>
  approved(store, store.dispatch(deleteWallet(store.getState().wallets.list.at(-1).id)));

/** What a kill must not tear: each takes an unlocked app from the wallets `before` to `after`. */
export const KEY_OPERATIONS = {
  create: {
    before: [],
    after: ['One'],
    async run(store) {
      await store.dispatch(choosePin(PIN));
      await store.dispatch(addNamed('One'));
    },
  },
  restore: {
    before: ['One'],
    after: ['One', 'Two'],
    run: (store) => store.dispatch(addNamed('Two')),
  },
  'change the PIN': {
    before: ['One'],
    after: ['One'],
    run: async (store) => (await approved(store, store.dispatch(beginPinChange())))(NEW_PIN),
  },
  delete: { before: ['One', 'Two'], after: ['One'], run: deleteLast },
  'delete the last': { before: ['One'], after: [], run: deleteLast },
  erase: { before: ['One', 'Two'], after: [], run: (store) => store.dispatch(eraseApp()) },
};

/** For an app that has just started: it holds the wallets of `before` or `after`, whole, and no more. */
export async function expectWhole({ store, services }, { before, after }) {
  const { security, wallets } = store.getState();
  const names = wallets.list.map(({ name }) => name);
  expect([before, after]).toContainEqual(names);
  expect(security).toMatchObject({ started: true, problem: null, locked: names.length > 0 });

  let pin = PIN;
  if (names.length === 0) await store.dispatch(choosePin(PIN));
  else if (!(await unlock(store))) expect(await unlock(store, (pin = NEW_PIN))).toBe(true);

  for (const { id, name, address } of wallets.list) {
    expect(await approved(store, store.dispatch(revealSeed(id)), pin)).toEqual(seedNamed(name));
    expect(store.getState().wallets.access[id]).toBe('full');
    const first = { walletId: id, account: 0, from: 0, count: 1 };
    expect(await services.engine.subaddresses(first)).toEqual([address]);
  }
  const ids = `${wallets.list.map(({ id }) => id).sort()}`;
  await waitFor(async () => `${(await services.engine.listWallets()).sort()}` === ids);
  return names;
}
