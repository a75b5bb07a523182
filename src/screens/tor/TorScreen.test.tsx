import { act, fireEvent, screen } from '@testing-library/react-native';

import { PIN, renderApp, startTestApp } from '../../../tests/support/renderApp';
import { declineApproval } from '../../store/security/approval';
import { submitPin } from '../../store/security/unlock';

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
