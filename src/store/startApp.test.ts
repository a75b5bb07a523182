import { addNamed, approved, MemoryPhone, PIN, unlock } from '../../tests/support/keyedApp';
import { NO_WALLET, putRecord } from '../services/records/Records';
import { saveSettings } from './persistence';
import { preferencesChanged } from './preferences/preferencesSlice';
import { chooseAutoLock, choosePin } from './security/securitySettings';
import { eraseApp, startApp } from './startApp';
import { deleteWallet } from './wallets/deleteWallet';
import { openWallets } from './wallets/openWallets';

async function usedPhone(...names) {
  const phone = new MemoryPhone();
  const app = await phone.setUp(...names);
  app.dispatch(preferencesChanged({ theme: 'light' }));
  await app.dispatch(chooseAutoLock(0));
  return { phone, app, sql: (sql, ...params) => phone.ports.database.run([{ sql, params }]) };
}

async function expectFreshStartToWork(phone, app) {
  expect(app.state().security).toMatchObject({ started: true, problem: null, hasPin: false });
  await app.dispatch(choosePin('111111'));
  const { id } = await app.dispatch(addNamed('Restored'));
  const later = await phone.launch();
  expect(await unlock(later.store, '111111')).toBe(true);
  expect(later.state().wallets.access).toEqual({ [id]: 'full' });
  expect([...phone.files.keys()]).toEqual([id]);
}

test('settings outlive a restart, and being unlocked does not', async () => {
  const { phone } = await usedPhone('One');
  const { preferences, security } = (await phone.launch()).state();
  expect(preferences.theme).toBe('light');
  expect(security).toMatchObject({ autoLockMinutes: 0, locked: true, keysOpen: false });
});

test('a start in the background reads the sync key alone', async () => {
  const { phone } = await usedPhone('One');
  const reads = jest.spyOn(phone.ports.keystore, 'get');
  const app = phone.install();
  app.services.presence.set('background');
  await Promise.all([app.dispatch(startApp()), app.dispatch(startApp())]);
  await app.dispatch(openWallets());
  expect(Object.values(app.state().wallets.access)).toEqual(['view']);
  expect(reads.mock.calls).toEqual([['syncKey']]);
});

test.each([[['syncKey', 'vaultKey', 'pin']], [['syncKey']], [['vaultKey']], [['pin']]])(
  'C5: files without %j are left as they are, until the user erases them',
  async (lost) => {
    const { phone } = await usedPhone('One');
    lost.forEach((item) => phone.ports.keystore.items.delete(item));
    const before = await phone.stored();
    const app = await phone.launch();
    if (app.state().security.started) await unlock(app.store).catch(() => {});
    expect(app.state().security).toMatchObject({ problem: { code: 'keysLost' }, keysOpen: false });
    expect([await phone.stored(), phone.files.size]).toEqual([before, 1]);

    await app.dispatch(eraseApp());
    await expectFreshStartToWork(phone, app);
  },
);

test('a keystore that is cleared under a running app gets a sync key again', async () => {
  const { phone } = await usedPhone('One');
  const app = await phone.launch();
  phone.ports.keystore.items.clear();
  await app.dispatch(eraseApp());
  await expectFreshStartToWork(phone, app);
});

test('C5: a keystore that outlived the files gives a clean start', async () => {
  const old = (await usedPhone('One')).phone;
  const phone = new MemoryPhone();
  old.ports.keystore.items.forEach((value, item) => phone.ports.keystore.set(item, value));
  await expectFreshStartToWork(phone, await phone.launch());
  expect(await unlock((await phone.launch()).store, PIN)).toBe(false);
});

test.each([
  ['keystore', 'get'],
  ['keyValue', 'getItem'],
  ['database', 'run'],
])('a %s that fails once is not taken for an empty one', async (port, method) => {
  const { phone } = await usedPhone('One');
  const before = await phone.stored();
  jest.spyOn(phone.ports[port], method).mockRejectedValueOnce(new Error('busy'));
  const app = await phone.launch();
  await app.dispatch(saveSettings());
  expect(app.state().security).toMatchObject({ started: false, problem: expect.anything() });
  expect(await phone.stored()).toBe(before);

  await app.dispatch(startApp());
  expect(app.state().preferences.theme).toBe('light');
  expect(await unlock(app.store)).toBe(true);
});

test('damaged settings give way to the defaults, and cost no wallet', async () => {
  const { phone } = await usedPhone('One');
  await phone.ports.keyValue.set('settings', '1.AAAA');
  const { security, wallets } = (await phone.launch()).state();
  expect(security).toMatchObject({ locked: true, problem: null, autoLockMinutes: 1 });
  expect(wallets.activeId).toBe(wallets.list[0].id);
});

test('settings from a newer app are not overwritten', async () => {
  const { phone, app } = await usedPhone('One');
  await app.services.settings.write(JSON.stringify({ _persist: '{"version":2}' }));
  const before = await phone.stored();
  const older = await phone.launch();
  await older.dispatch(saveSettings());
  expect(older.state().security.problem.code).toBe('storageTooNew');
  expect(await phone.stored()).toBe(before);
});

test('one damaged wallet record keeps neither the others shut nor loses its key', async () => {
  const { phone, app, sql } = await usedPhone('One', 'Two');
  const [one, two] = app.ids;
  await sql(
    `UPDATE records SET sealed = '1.AAAA' WHERE wallet = ? AND collection = 'wallets'`,
    two,
  );
  const later = await phone.launch();
  await unlock(later.store);
  expect(later.state().wallets).toMatchObject({ access: { [one]: 'full' }, unreadableIds: [two] });
  await approved(later.store, later.dispatch(deleteWallet(one)));
  expect(phone.files.has(two)).toBe(true);
  expect(phone.ports.keystore.items.has('vaultKey')).toBe(true);
});

test('Forgot PIN erases wallets, records and keys, and keeps the preferences', async () => {
  const { phone, app } = await usedPhone('One', 'Two');
  await app.services.records.write([putRecord({ name: 'people', version: 1 }, NO_WALLET, 'a', 1)]);
  const later = await phone.launch();
  await later.dispatch(eraseApp());
  expect([await phone.rows(), phone.files.size]).toEqual([[], 0]);
  expect([...phone.ports.keystore.items.keys()]).toEqual(['syncKey']);
  expect(later.state().preferences.theme).toBe('light');
  await expectFreshStartToWork(phone, later);
});
