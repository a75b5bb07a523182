import fc from 'fast-check';

import { addNamed, approved, MemoryPhone, PIN, unlock } from '../../../tests/support/keyedApp';
import { waitFor } from '../../../tools/support/waitFor';
import { WalletError } from '../../monero/WalletError';
import { putRecord } from '../../services/records/Records';
import { saveSettings } from '../persistence';
import { alertAdded } from '../prices/pricesSlice';
import { lockApp } from '../security/keys';
import { submitPin } from '../security/unlock';
import { widgetAmountsHidden } from '../widgets/widgetsSlice';
import { deleteWallet } from './deleteWallet';
import { renameWallet, updateWallet } from './manageWallets';
import { openWallets } from './openWallets';
import { walletFailed, walletSelected } from './walletsSlice';

const rebuildWallet = (walletId) => (dispatch) => {
  dispatch(walletFailed({ walletId, problem: { code: 'walletDamaged' } }));
  return dispatch(openWallets());
};

const names = (app) => app.state().wallets.list.map(({ name }) => name);

test('a restart opens wallets with view keys, and the PIN unlocks the active one first', async () => {
  const phone = new MemoryPhone();
  const { ids, dispatch } = await phone.setUp('One', 'Two', 'Three');
  dispatch(walletSelected({ walletId: ids[1] }));
  await dispatch(saveSettings());

  const app = await phone.launch();
  expect(names(app)).toEqual(['One', 'Two', 'Three']);
  expect(Object.values(app.state().wallets.access)).toEqual(['view', 'view', 'view']);
  const unlocks = jest.spyOn(app.services.engine, 'unlockWallet');
  await unlock(app.store);
  expect(unlocks.mock.calls.map(([{ walletId }]) => walletId)).toEqual([ids[1], ids[0], ids[2]]);
});

test('a seed is stored once, even by a double tap', async () => {
  const app = await new MemoryPhone().setUp();
  const [, second] = await Promise.allSettled([1, 2].map(() => app.dispatch(addNamed('One'))));
  expect(second.reason).toMatchObject({ code: 'walletExists', details: { name: 'One' } });
  expect(names(app)).toEqual(['One']);
});

test('C7: a wallet whose seed cannot be stored is never listed, and gets no files', async () => {
  const phone = new MemoryPhone();
  const app = await phone.setUp();
  phone.ports.database.run = () => Promise.reject(new Error('disk full'));
  await expect(app.dispatch(addNamed('One'))).rejects.toThrow('storageFailed');
  expect([names(app), phone.files.size]).toEqual([[], 0]);
});

test('changes made at the same time all last', async () => {
  const phone = new MemoryPhone();
  const { ids, dispatch } = await phone.setUp('One');
  await Promise.all([
    dispatch(renameWallet(ids[0], '  Rainy \n day ')),
    dispatch(updateWallet(ids[0], { restoreHeight: 7 })),
  ]);
  await expect(dispatch(renameWallet(ids[0], ' '))).rejects.toThrow('walletNameLength');
  const [wallet] = (await phone.launch()).state().wallets.list;
  expect(wallet).toMatchObject({ name: 'Rainy day', restoreHeight: 7 });
});

test('deleting erases every record and file of one wallet, and the last takes the PIN', async () => {
  const phone = new MemoryPhone();
  const app = await phone.setUp('One', 'Two');
  const [one, two] = app.ids;
  await app.services.records.write([putRecord({ name: 'memos', version: 1 }, two, 'id', 'memo')]);
  await approved(app.store, app.dispatch(deleteWallet(two)));
  expect(await phone.stored()).not.toContain(two);
  expect([...phone.files.keys()]).toEqual([one]);
  expect(app.state().wallets.activeId).toBe(one);

  await approved(app.store, app.dispatch(deleteWallet(one)));
  expect([await phone.rows(), phone.files.size]).toEqual([[], 0]);
  expect([...phone.ports.keystore.items.keys()]).toEqual(['syncKey']);
  expect(app.state().security).toMatchObject({ hasPin: false, locked: false, keysOpen: false });
});

test.each(['password', 'syncPassword'])('files with a bad %s are rebuilt', async (field) => {
  const phone = new MemoryPhone();
  const [walletId] = (await phone.setUp('One')).ids;
  phone.files.get(walletId)[field] = 'spoilt';
  const app = await phone.launch();
  await unlock(app.store);
  expect(app.state().wallets).toMatchObject({ access: { [walletId]: 'full' } });
  expect(phone.files.get(walletId)[field]).not.toBe('spoilt');
});

test('a wallet that will not build is reported once, and tried again at the next unlock', async () => {
  const app = await new MemoryPhone().setUp('One', 'Two');
  const [one, two] = app.ids;
  const builds = jest.spyOn(app.services.engine, 'createWallet');
  builds.mockRejectedValueOnce(new WalletError('walletDamaged'));
  await app.dispatch(rebuildWallet(two));
  expect(app.state().wallets.problems[two].code).toBe('unexpected');
  await app.dispatch(lockApp());
  await unlock(app.store);
  expect(app.state().wallets.access).toEqual({ [one]: 'full', [two]: 'full' });
});

test('a lock that overtakes an unlock on its way to the engine still wins', async () => {
  const phone = new MemoryPhone();
  const [walletId] = (await phone.setUp('One')).ids;
  const app = await phone.launch();
  const { engine } = app.services;
  const { unlockWallet } = engine;
  const gate = Promise.withResolvers();
  engine.unlockWallet = jest.fn((params) => gate.promise.then(() => unlockWallet(params)));
  await app.dispatch(submitPin(PIN));
  await waitFor(() => engine.unlockWallet.mock.calls.length);
  await app.dispatch(lockApp());
  gate.resolve();
  await app.dispatch(openWallets());
  expect(app.state().wallets.access[walletId]).toBe('view');
  await expect(engine.linkKey({ walletId, linkId: '00' })).rejects.toThrow('walletLocked');
});

test('however locks, returns and rebuilds interleave, the engine ends as the store says', async () => {
  const move = fc.tuple(fc.constantFrom('background', 'active', 'rebuild', 'add'), fc.nat(40));
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 1, maxLength: 8 }), async (moves) => {
      const app = await new MemoryPhone().setUp('One', 'Two');
      const { engine, presence } = app.services;
      const pending = [];
      for (const [kind, turns] of moves) {
        if (kind === 'rebuild') pending.push(app.dispatch(rebuildWallet(app.ids[0])));
        else if (kind === 'add') pending.push(app.dispatch(addNamed('Three')).catch(() => {}));
        else presence.set(kind);
        for (let turn = 0; turn < turns; turn++) await Promise.resolve();
      }
      await Promise.all(pending);
      await new Promise(setImmediate);
      await app.dispatch(openWallets());

      const inFront = presence.current() === 'active';
      for (const { id: walletId } of app.state().wallets.list) {
        const [reading] = await Promise.allSettled([engine.linkKey({ walletId, linkId: '00' })]);
        expect(reading.status === 'fulfilled').toBe(inFront);
        expect(app.state().wallets.access[walletId] === 'full').toBe(inFront);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('G10: no two wallets have one name', async () => {
  const { dispatch, state, ids } = await new MemoryPhone().setUp('Savings', 'savings', 'SAVINGS');
  expect(state().wallets.list.map(({ name }) => name)).toEqual([
    'Savings',
    'savings 2',
    'SAVINGS 3',
  ]);
  await expect(dispatch(renameWallet(ids[1], ' saVings'))).rejects.toThrow('walletNameTaken');
  await dispatch(renameWallet(ids[0], 'SAVINGS'));
});

test.each([false, true])(
  'G10: the last wallet takes its settings along (killed: %p)',
  async (killed) => {
    const phone = new MemoryPhone();
    let app = await phone.setUp('Savings');
    app.dispatch(widgetAmountsHidden(false));
    app.dispatch(alertAdded({ id: 'a', currency: 'USD', direction: 'above', target: 1 }));
    await app.dispatch(saveSettings());
    if (killed) {
      await app.services.records.eraseWallet(app.ids[0]);
      app = await phone.launch();
    } else {
      await approved(app.store, app.dispatch(deleteWallet(app.ids[0])));
    }
    expect(app.state()).toMatchObject({ widgets: { hideAmounts: true }, prices: { alerts: [] } });
  },
);
