import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { approved, MemoryPhone, PIN } from '../../../tests/support/keyedApp';
import { keeperChanged } from '../../store/sync/backgroundSlice';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { lockApp } from '../../store/security/keys';
import { enableBiometrics } from '../../store/security/securitySettings';
import { AppProviders } from '../shell/AppProviders';
import { LockGate } from './LockGate';

const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

const draw = ({ store }) =>
  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <AppProviders store={store}>
        <LockGate>
          <TextInput aria-label="Memo" />
        </LockGate>
      </AppProviders>
    </SafeAreaProvider>,
  );

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function type(pin) {
  await screen.findByLabelText('Digits entered: 0 of 6');
  for (const digit of pin) await press(digit);
}

async function lockedPhone() {
  const phone = new MemoryPhone();
  await phone.setUp('Savings');
  return phone;
}

test('nothing is mounted behind Lock, and a slip of the thumb can be taken back', async () => {
  const app = await (await lockedPhone()).launch();
  await draw(app);
  await type('000000');
  await screen.findByText('Wrong PIN. Try again.');
  expect(screen.queryByLabelText('Memo', { includeHiddenElements: true })).toBeNull();
  expect(app.services.screenGuard).toMatchObject({ switcherCovered: true, holders: { size: 1 } });

  await press('0');
  await press('Delete last digit');
  await type(PIN);
  expect(await screen.findByLabelText('Memo')).toBeVisible();
});

test('a wait is shown after a restart, closes the pad, and ends by itself', async () => {
  const phone = await lockedPhone();
  const earlier = await phone.launch();
  for (let count = 0; count < 5; count++) await earlier.services.pin.check('000000');
  await draw(await phone.launch());
  await screen.findByText(/Too many wrong PINs. Try again in 0:\d\d/);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  phone.ports.clock.pass(30_000);
  await screen.findByRole('button', { name: '1', disabled: false });
});

test('C1: biometrics are offered once for each visit, and a cancel leaves Lock up', async () => {
  const phone = new MemoryPhone();
  phone.biometrics.finger = 'thumb';
  const first = await phone.setUp('Savings');
  await approved(first.store, first.dispatch(enableBiometrics('Turn on')));
  const app = await phone.launch();
  const { presence } = app.services;
  phone.biometrics.respond = jest.fn(async () => false);

  await draw(app);
  await screen.findByRole('button', { name: 'Use fingerprint or face' });
  for (const state of ['inactive', 'active']) await act(async () => presence.set(state));
  expect(phone.biometrics.respond).toHaveBeenCalledTimes(1);
  for (const state of ['background', 'active']) await act(async () => presence.set(state));
  expect(phone.biometrics.respond).toHaveBeenCalledTimes(2);
  expect(screen.queryByLabelText('Memo')).toBeNull();

  phone.biometrics.respond = async () => true;
  await press('Use fingerprint or face');
  expect(await screen.findByLabelText('Memo')).toBeVisible();
});

test('what was typed outlives a lock, and not an erasure', async () => {
  const app = await new MemoryPhone().setUp('Savings');
  await draw(app);
  const field = screen.getByLabelText('Memo');
  await act(() => app.dispatch(lockApp()));
  expect(screen.queryByLabelText('Memo')).toBeNull();
  await type(PIN);
  expect(await screen.findByLabelText('Memo')).toBe(field);

  await act(() => app.dispatch(lockApp()));
  await press('Forgot PIN?');
  expect(screen.getByRole('button', { name: 'Erase all wallets' })).toBeDisabled();
  await press('I have the seed of every wallet', 'switch');
  await press('Erase all wallets');
  expect((await screen.findByLabelText('Memo')) === field).toBe(false);
  expect(app.state().wallets.list).toEqual([]);
});

test('a shuffled pad has every digit, takes the PIN, and changes after each attempt', async () => {
  const app = await (await lockedPhone()).launch();
  app.dispatch(preferencesChanged({ shufflePinPad: true }));
  const draws = [0, 1].map((odd) =>
    Uint8Array.from({ length: 40 }, (_, at) => (odd ? at : 99 - at)),
  );
  app.services.random.bytes = async () => draws.shift() ?? new Uint8Array(40);
  const order = () =>
    screen
      .getAllByText(/^\d$/)
      .map(({ children }) => children[0])
      .join('');
  await draw(app);
  await waitFor(() => expect(order()).toBe('9876543210'));
  await type('000000');
  await waitFor(() => expect(order()).toBe('0123456789'));
  await type(PIN);
  expect(await screen.findByLabelText('Memo')).toBeVisible();
});

test('G9: while the app keeps the screen on, it locks after a minute without a touch', async () => {
  const app = await new MemoryPhone().setUp('Savings');
  await draw(app);
  jest.useFakeTimers();
  const isLockedAfter = async (seconds) => {
    await act(async () => jest.advanceTimersByTime(seconds * 1000));
    return app.state().security.locked;
  };
  try {
    expect(await isLockedAfter(600)).toBe(false);
    await act(async () => void app.dispatch(keeperChanged('screen')));
    expect(await isLockedAfter(50)).toBe(false);
    screen.getByTestId('lock-gate').props.onStartShouldSetResponderCapture();
    expect(await isLockedAfter(50)).toBe(false);
    expect(await isLockedAfter(10)).toBe(true);
  } finally {
    jest.useRealTimers();
  }
});
