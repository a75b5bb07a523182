import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PIN, renderApp, startTestApp } from '../../../tests/support/renderApp';
import { declineApproval } from '../../store/security/approval';
import { submitPin } from '../../store/security/unlock';

test('F16: with Tor on another proxy takes the PIN, and Back asks before an edit is lost', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings');
  await renderApp(app, '/tor');
  const { dispatch, getState } = app.store;
  const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
  await fireEvent.press(screen.getByRole('switch', { name: 'Use Tor' }));
  await fireEvent.changeText(screen.getByLabelText('Proxy host'), '192.0.2.7');

  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await press('Keep editing');

  const saveAndAnswer = async (answer) => {
    await press('Save proxy');
    await waitFor(() => expect(getState().security.approval).not.toBeNull());
    await act(async () => dispatch(answer));
  };
  await saveAndAnswer(declineApproval());
  expect(getState().network.proxy.host).toBe('127.0.0.1');
  await saveAndAnswer(submitPin(PIN));
  expect(getState().network.proxy.host).toBe('192.0.2.7');
});

test('Tor goes on at once, and off only with the PIN', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings');
  await renderApp(app, '/tor');
  const { dispatch, getState } = app.store;
  const toggle = screen.getByRole('switch', { name: 'Use Tor' });

  await fireEvent.press(toggle);
  expect(getState().network.torEnabled).toBe(true);

  await fireEvent.press(toggle);
  await act(async () => dispatch(declineApproval()));
  expect(getState().network.torEnabled).toBe(true);

  await fireEvent.press(toggle);
  await act(() => dispatch(submitPin(PIN)));
  expect(getState().network.torEnabled).toBe(false);
});
