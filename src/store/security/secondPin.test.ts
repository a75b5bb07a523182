import { damage } from '../../../tests/support/fundedApp';
import { addNamed, PIN, seedNamed } from '../../../tests/support/keyedApp';
import { SECOND, setUpHidden } from '../../../tests/support/secondPinApp';
import { pass } from '../../../tests/support/syncingApp';
import { xmr } from '../../../tests/support/xmr';
import { saveContact } from '../contacts/manageContacts';
import { selectBalance } from '../ledger/ledgerSelectors';
import { eraseApp } from '../startApp';
import { deleteWallet } from '../wallets/deleteWallet';
import { renameWallet, revealSeed } from '../wallets/manageWallets';
import { requestApproval } from './approval';
import {
  beginSecondPin,
  beginSecondPinChange,
  markForSecondPin,
  removeSecondPin,
} from './secondPin';
import { selectBiometricsAccepted } from './securitySelectors';
import { beginPinChange, choosePin, enableBiometrics } from './securitySettings';
import { submitBiometrics, submitPin } from './unlock';

const OTHER = '111111';

/** For an app that the first PIN has just opened. */
async function expectSavingsWhole(app) {
  const { id } = app.savings;
  expect(app.getState().wallets.activeId).toBe(id);
  expect(app.getState().wallets.access[id]).toBe('full');
  expect(selectBalance(app.getState(), id).total).toBe(xmr(14));
  expect(await app.approve(revealSeed(id), PIN)).toEqual(seedNamed('Savings'));
  expect(app.contacts()).toEqual(['Banker']);
}

test('each PIN opens its own wallets and contacts, after a lock and after a start', async () => {
  let app = await setUpHidden();
  for (const isCold of [false, true]) {
    if (isCold) app = await app.relaunch();
    expect(await app.enter(SECOND)).toBe(true);
    expect(app.names()).toEqual(['Main']);
    expect(app.contacts()).toEqual(isCold ? ['Baker'] : []);
    if (!isCold) await app.dispatch(saveContact({ name: 'Baker', destination: app.order.address }));
    expect(app.getState().wallets.access).toEqual({ [app.walletId]: 'full' });
    expect(await app.enter(PIN)).toBe(true);
    await expectSavingsWhole(app);
  }
});

test('the second PIN makes the same calls to unlock as an only PIN does', async () => {
  const app = await setUpHidden();
  async function callsToUnlock(pin) {
    await app.lock();
    const { keystore, database } = app.phone.ports;
    const calls = [];
    const spies = [
      [keystore, 'get'],
      [keystore, 'set'],
      [database, 'run'],
      ...Object.keys(app.services.engine).map((name) => [app.services.engine, name]),
    ]
      .filter(([port, name]) => typeof port[name] === 'function' && !port[name].mock)
      .map(([port, name]) => {
        const real = port[name];
        port[name] = (...values) => (calls.push(name), real(...values));
        return () => (port[name] = real);
      });
    await app.dispatch(submitPin(pin));
    await pass();
    spies.forEach((restore) => restore());
    return calls;
  }
  const underSecond = await callsToUnlock(SECOND);
  await app.enter(PIN);
  await app.approve(removeSecondPin(), PIN);
  await app.approve(deleteWallet(app.savings.id), PIN);
  await app.enter(PIN);
  expect(underSecond).toContain('unlockWallet');
  expect(await callsToUnlock(PIN)).toEqual(underSecond);
});

test('neither PIN approves for the other', async () => {
  const app = await setUpHidden();
  for (const [open, other] of [
    [PIN, SECOND],
    [SECOND, PIN],
  ]) {
    await app.enter(open);
    const asking = app.dispatch(requestApproval('viewSeed'));
    expect((await app.dispatch(submitPin(other))).right).toBe(false);
    expect(app.getState().security.approval).toBe('viewSeed');
    await app.dispatch(submitPin(open));
    expect(await asking).toBe(true);
  }
});

test('biometrics open the second set, and approve nothing in the first', async () => {
  const app = await setUpHidden();
  app.services.biometrics.finger = 'thumb';
  await app.approve(enableBiometrics('Enrol'), PIN);
  void app.dispatch(requestApproval('pay'));
  expect(selectBiometricsAccepted(app.getState())).toBe(false);
  await app.lock();
  await app.dispatch(submitBiometrics('Unlock'));
  expect([app.getState().security.keysOpen, app.names()]).toEqual([true, ['Main']]);
  void app.dispatch(requestApproval('pay'));
  expect(selectBiometricsAccepted(app.getState())).toBe(true);
});

describe('under the second PIN', () => {
  async function underSecond() {
    const app = await setUpHidden();
    await app.enter(SECOND);
    return app;
  }

  test('a hidden seed restores under its own name, and deleting that copy harms nothing', async () => {
    const app = await underSecond();
    const copy = await app.dispatch(addNamed('Savings'));
    expect(app.names()).toEqual(['Main', 'Savings']);
    await app.enter(PIN);
    await app.dispatch(renameWallet(app.walletId, 'Daily'));
    expect(app.names()).toEqual(['Daily', 'Savings', 'Savings 2']);
    await app.enter(SECOND);
    expect(app.names()).toEqual(['Daily', 'Savings']);
    await app.approve(deleteWallet(copy.id), SECOND);
    await app.enter(PIN);
    await expectSavingsWhole(app);
  });

  test('changing the PIN to the first one is taken, opens no more, and can be undone', async () => {
    const app = await underSecond();
    await app.choose(beginPinChange(), SECOND, PIN);
    expect(await app.enter(SECOND)).toBe(false);
    expect([await app.enter(PIN), app.names()]).toEqual([true, ['Main']]);
    await app.choose(beginPinChange(), PIN, OTHER);
    await app.enter(PIN);
    await expectSavingsWhole(app);
  });

  test('a second PIN of its own really works, even with the digits of the first', async () => {
    const app = await underSecond();
    const pocket = await app.dispatch(addNamed('Pocket'));
    await app.choose(beginSecondPin([pocket.id]), SECOND, PIN);
    expect([await app.enter(PIN), app.names()]).toEqual([true, ['Pocket']]);
    await app.enter(SECOND);
    expect(app.names()).toEqual(['Main', 'Pocket']);
    await app.approve(removeSecondPin(), SECOND);
    await app.enter(PIN);
    await expectSavingsWhole(app);
  });

  test.each([
    ['a new PIN', OTHER],
    ['the first PIN', PIN],
  ])('the last wallet leads to Welcome, where %s is then chosen', async (_name, pin) => {
    let app = await underSecond();
    await app.approve(deleteWallet(app.walletId), SECOND);
    app = await app.relaunch();
    expect(app.getState().security).toMatchObject({ hasPin: false, locked: false, problem: null });
    expect(app.names()).toEqual([]);
    await app.dispatch(choosePin(pin));
    await pass();
    if (pin === OTHER) {
      await app.dispatch(addNamed('New'));
      app = await app.relaunch();
      expect(await app.enter(SECOND)).toBe(false);
      expect([await app.enter(OTHER), app.names()]).toEqual([true, ['New']]);
    } else {
      expect(app.names()).toEqual(['Savings']);
      app = await app.relaunch();
    }
    await app.enter(PIN);
    await expectSavingsWhole(app);
  });
});

test('the first PIN marks wallets and changes the second, which ends with its last wallet', async () => {
  let app = await setUpHidden();
  await app.dispatch(addNamed('Later'));
  await app.choose(beginSecondPinChange(), PIN, OTHER);
  await app.approve(markForSecondPin(app.savings.id, true), PIN);
  await app.approve(markForSecondPin(app.walletId, false), PIN);
  expect([await app.enter(OTHER), app.names()]).toEqual([true, ['Savings']]);
  await app.dispatch(saveContact({ name: 'Baker', destination: app.order.address }));

  await app.enter(PIN);
  await app.approve(deleteWallet(app.savings.id), PIN);
  app = await app.relaunch();
  expect(await app.enter(OTHER)).toBe(false);
  expect([await app.enter(PIN), app.names()]).toEqual([true, ['Main', 'Later']]);
  const contacts = (await app.phone.rows()).filter(({ collection }) => collection === 'contacts');
  expect(contacts).toHaveLength(1);
});

test("the phone's very last wallet takes both PINs with it", async () => {
  let app = await setUpHidden();
  await app.approve(deleteWallet(app.savings.id), PIN);
  await app.enter(SECOND);
  await app.approve(deleteWallet(app.walletId), SECOND);
  await app.dispatch(choosePin(OTHER));
  await app.dispatch(addNamed('New'));
  app = await app.relaunch();
  expect([await app.enter(PIN), await app.enter(OTHER)]).toEqual([false, true]);
});

test('Forgot PIN erases the hidden wallets too, and leaves no PIN behind', async () => {
  let app = await setUpHidden();
  await app.lock();
  await app.dispatch(eraseApp());
  expect([await app.phone.rows(), await app.services.engine.listWallets()]).toEqual([[], []]);
  await app.dispatch(choosePin(OTHER));
  await app.dispatch(addNamed('New'));
  app = await app.relaunch();
  expect([await app.enter(PIN), await app.enter(SECOND)]).toEqual([false, false]);
  expect([await app.enter(OTHER), app.names()]).toEqual([true, ['New']]);
});

test('with the list of sets damaged, only the first PIN opens anything', async () => {
  let app = await setUpHidden();
  app.services.biometrics.finger = 'thumb';
  await app.approve(enableBiometrics('Enrol'), PIN);
  await damage(app, 'pinSets');
  app = await app.relaunch();
  await expect(app.enter(SECOND)).rejects.toMatchObject({ code: 'storageDamaged' });
  expect(app.getState().security).toMatchObject({ locked: true, biometrics: false });
  await app.enter(PIN);
  await expectSavingsWhole(app);
  await app.choose(beginSecondPin([app.walletId]), PIN, SECOND);
  expect([await app.enter(SECOND), app.names()]).toEqual([true, ['Main']]);
});
