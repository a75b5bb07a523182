import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';

test('notifying of payments starts off, and says when the phone will show nothing', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings');
  app.services.notifier.permitted = false;
  await renderApp(app, '/settings/sync');
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  await fireEvent.press(screen.getByRole('switch', { name: /^Notify/, checked: false }));
  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  expect(app.store.getState().background.announces).toBe(true);
});
