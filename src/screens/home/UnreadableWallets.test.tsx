import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { MemoryPhone, PIN, unlock } from '../../../tests/support/keyedApp';
import { submitPin } from '../../store/security/unlock';
import { AppProviders } from '../shell/AppProviders';
import { UnreadableWallets } from './UnreadableWallets';

test('a damaged wallet is reported until the PIN removes what is left of it', async () => {
  const phone = new MemoryPhone();
  const [kept, damaged] = (await phone.setUp('One', 'Two')).ids;
  const sql = `UPDATE records SET sealed = '1.AAAA' WHERE wallet = ? AND collection = 'wallets'`;
  await phone.ports.database.run([{ sql, params: [damaged] }]);
  const { store } = await phone.launch();
  await unlock(store);

  await render(
    <AppProviders store={store}>
      <UnreadableWallets />
    </AppProviders>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Remove the damaged data' }));
  await act(() => store.dispatch(submitPin(PIN)));
  await waitFor(() => expect([...phone.files.keys()]).toEqual([kept]));
  expect(screen.queryByText(/is damaged/)).toBeNull();
});
