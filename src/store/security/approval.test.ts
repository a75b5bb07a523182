import { approved, MemoryPhone, PIN, seedNamed, unlock } from '../../../tests/support/keyedApp';
import { deleteWallet } from '../wallets/deleteWallet';
import { revealSeed } from '../wallets/manageWallets';
import { openSeed, readWalletRecord } from '../wallets/walletRecord';
import { declineApproval, requestApproval } from './approval';
import { lockApp } from './keys';
import { beginPinChange, chooseAutoLock, choosePin, enableBiometrics } from './securitySettings';
import { submitBiometrics, submitPin } from './unlock';

async function setUp() {
  const phone = new MemoryPhone();
  phone.biometrics.finger = 'thumb';
  const first = await phone.setUp('Savings');
  await approved(first.store, first.dispatch(enableBiometrics('Turn on')));
  const app = await phone.launch();
  return { ...app, phone, walletId: first.ids[0], security: () => app.state().security };
}

const openSpendKey = (walletId) => async (_dispatch, _getState, services) =>
  (await openSeed(services, await readWalletRecord(services, walletId))).spendKey;

test('C1: cancelled biometrics leave the app locked, and nothing can be asked for', async () => {
  const { phone, dispatch, security, walletId } = await setUp();
  phone.biometrics.respond = async () => false;
  await dispatch(submitBiometrics('Unlock'));
  expect(security()).toMatchObject({ locked: true, keysOpen: false });
  expect(await dispatch(revealSeed(walletId))).toBeNull();
  expect(await dispatch(deleteWallet(walletId))).toBe(false);
  await expect(dispatch(openSpendKey(walletId))).rejects.toThrow('walletLocked');
  await expect(dispatch(choosePin('111111'))).rejects.toThrow('walletLocked');
});

test('C2: an unlock by biometrics approves nothing later', async () => {
  const { phone, store, dispatch, security, walletId } = await setUp();
  await dispatch(submitBiometrics('Unlock'));
  expect(security().keysOpen).toBe(true);
  phone.biometrics.respond = async () => false;

  const paying = dispatch(requestApproval('pay'));
  await dispatch(submitBiometrics('Pay'));
  await dispatch(submitPin('000000'));
  expect(security().approval).toBe('pay');
  expect(await approved(store, paying)).toBe(true);
  expect(await approved(store, dispatch(revealSeed(walletId)))).toEqual(seedNamed('Savings'));
});

test.each([
  ['viewing the seed', revealSeed],
  ['deleting a wallet', deleteWallet],
  ['changing the PIN', () => beginPinChange()],
  ['a longer auto-lock', () => chooseAutoLock(15)],
  ['turning biometrics on', () => enableBiometrics('Turn on')],
])('%s takes the PIN, and not biometrics', async (_what, thunk) => {
  const { phone, store, dispatch, security, walletId } = await setUp();
  await unlock(store);
  phone.biometrics.prompts = [];
  const asking = dispatch(thunk(walletId));
  await dispatch(submitBiometrics('Approve'));
  expect(security().approval).not.toBeNull();
  dispatch(declineApproval());
  expect(await asking).toBeFalsy();
  expect(phone.biometrics.prompts).toEqual([]);
  expect(security().autoLockMinutes).toBe(1);
  expect(store.getState().wallets.list).toHaveLength(1);
});

test('one PIN approves one of two taps', async () => {
  const { store, dispatch } = await setUp();
  await unlock(store);
  const taps = Promise.all([dispatch(requestApproval('pay')), dispatch(requestApproval('pay'))]);
  expect(await approved(store, taps)).toEqual([true, false]);
});

test('a PIN given for one question answers no later one, and lifts no later lock', async () => {
  const { store, dispatch, security, walletId } = await setUp();
  await unlock(store);
  void dispatch(requestApproval('pay'));
  const checking = dispatch(submitPin(PIN));
  dispatch(declineApproval());
  const revealing = dispatch(revealSeed(walletId));
  await checking;
  expect(security().approval).toBe('viewSeed');

  await Promise.all([dispatch(submitPin(PIN)), dispatch(lockApp())]);
  expect(await revealing).toBeNull();
  expect(security().locked).toBe(true);
});

test('wrong PINs at an approval count towards the same wait', async () => {
  const { phone, store, dispatch } = await setUp();
  await unlock(store);
  void dispatch(requestApproval('pay'));
  for (let count = 0; count < 5; count++) await dispatch(submitPin('000000'));
  expect(await unlock((await phone.launch()).store)).toBe(false);
});

test('a newly enrolled finger opens nothing until the PIN has let it in', async () => {
  const { phone, store, dispatch, security, walletId } = await setUp();
  phone.biometrics.finger = 'thumb and a stranger';
  await dispatch(submitBiometrics('Unlock'));
  expect(security()).toMatchObject({ locked: true, biometrics: false, biometricsChanged: true });

  await unlock(store);
  expect(await dispatch(openSpendKey(walletId))).toBe(seedNamed('Savings').spendKey);
  await approved(store, dispatch(enableBiometrics('Turn on')));
  await dispatch(lockApp());
  await dispatch(submitBiometrics('Unlock'));
  expect(security().locked).toBe(false);
});

test('a PIN change holds after a restart, and its leave ends with the session', async () => {
  const { phone, store, dispatch } = await setUp();
  await unlock(store);
  const stale = await approved(store, dispatch(beginPinChange()));
  await dispatch(lockApp());
  await unlock(store);
  await expect(stale('111111')).rejects.toThrow('walletLocked');

  const setPin = await approved(store, dispatch(beginPinChange()));
  await setPin('222222');
  await expect(setPin('333333')).rejects.toThrow('walletLocked');
  const later = await phone.launch();
  expect(await unlock(later.store)).toBe(false);
  expect(await unlock(later.store, '222222')).toBe(true);
  expect(Object.values(later.state().wallets.access)).toEqual(['full']);
});
