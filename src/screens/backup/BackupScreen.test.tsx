import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { enterPin, press } from '../../../tests/support/screenActions';
import { newSubaddress } from '../../store/receive/subaddresses';

test('nothing reaches the share sheet before the PIN, and the file then imports', async () => {
  const app = await startTestApp();
  const { files } = app.services;
  await app.addWallet('Main');
  await renderApp(app, '/settings/backup');
  expect(screen.getByText('Never')).toBeVisible();

  await press('Make a backup');
  await press('Close');
  expect(files.shared).toBeNull();
  await press('Make a backup');
  await enterPin();
  await waitFor(() => expect(screen.queryByText('Never')).toBeNull());
  expect(files.shared.name).toMatch(/^Tacit \d{4}-\d\d-\d\d\.tacit$/);

  files.toPick = [files.shared.bytes.subarray(0, -9)];
  await press('Import a backup');
  expect(await screen.findByText(/^This backup is damaged or incomplete/)).toBeVisible();
  files.toPick = [files.shared.bytes];
  await press('Import a backup');
  expect(await screen.findByText(/^Merged into: Main\./)).toBeVisible();
  expect(screen.queryByText(/damaged/)).toBeNull();
});

test('Home reminds after a month of changes, and only once', async () => {
  const app = await startTestApp();
  const { id } = await app.addWallet('Main');
  await app.store.dispatch(newSubaddress(id));
  await renderApp(app);
  const reminder = () => screen.queryByText(/are in no backup/);
  async function passDays(days: number) {
    app.services.clock.shiftDate(days * 86_400_000);
    await act(() => app.store.dispatch(newSubaddress(id)));
  }

  await passDays(29);
  expect(reminder()).toBeNull();
  await passDays(1);
  expect(reminder()).toBeVisible();
  await press('Close');
  await passDays(60);
  expect(reminder()).toBeNull();
});
