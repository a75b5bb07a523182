import { act, fireEvent, screen } from '@testing-library/react-native';
import { PIN, renderApp, startTestApp } from '../../../../tests/support/renderApp';
import vectors from '../../../../tests/vectors/seeds.json';
import { ROUTES } from '../../../constants/routes';
import { i18n } from '../../../i18n/i18n';
import { WalletError } from '../../../monero/WalletError';
import { lockApp } from '../../../store/security/keys';
import { submitPin } from '../../../store/security/unlock';
import { selectWallets } from '../../../store/wallets/walletSelectors';

const [polyseed] = vectors.polyseed16;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const box = (position) => screen.findByLabelText(`Word ${position}`);

async function open(route) {
  const app = await startTestApp();
  await app.addWallet('Savings');
  await renderApp(app, route);
  return app;
}

test('an unfinished word is offered completions, and is wrong only once its box is left', async () => {
  await open(ROUTES.restoreWallet);
  await fireEvent.changeText(await box(1), 'pay');
  expect(await screen.findByRole('button', { name: 'payment' })).toBeOnTheScreen();
  expect(screen.queryByText(/word list/)).toBeNull();
  await fireEvent(await box(1), 'blur');
  expect(screen.getByText(/^Word 1 is not in/)).toBeOnTheScreen();

  await press('Back');
  expect(screen.getByText('Leave the restore?')).toBeOnTheScreen();
  await press('Cancel');
  expect(await box(1)).toHaveDisplayValue('pay');
});

test('a wallet that cannot be stored is not lost, and a retry stores it once', async () => {
  const { services, store } = await open(ROUTES.restoreWallet);
  await fireEvent.changeText(await box(9), polyseed.phrase);
  await screen.findByRole('button', { name: 'Continue', disabled: false });
  await press('Continue');
  await screen.findByText('Is this your wallet?');

  const write = jest
    .spyOn(services.records, 'write')
    .mockRejectedValue(new WalletError('storageFailed'));
  await press('Restore this wallet');
  expect(await screen.findByText(i18n.t('errors.storageFailed'))).toBeOnTheScreen();
  write.mockRestore();
  await press(i18n.t('common.retry'));
  await screen.findByText('Welcome back');
  expect(selectWallets(store.getState()).slice(1)).toMatchObject([
    { name: 'Wallet 2', address: polyseed.primaryAddress },
  ]);
  expect(JSON.stringify(store.getState())).not.toMatch(new RegExp(`lottery|${polyseed.spendKey}`));
});

test('G5: Clear clears all, and Receive speaks of the restore once', async () => {
  await open(ROUTES.restoreWallet);
  await fireEvent.changeText(await box(1), vectors.polyseed16[1].phrase);
  await press('Advanced');
  await fireEvent.changeText(screen.getByLabelText('Passphrase'), 'old');
  await fireEvent.changeText(screen.getByLabelText(/^Restore height/), 'soon');
  expect(await screen.findByText(/^Correct the restore height/)).toBeOnTheScreen();
  await press('Clear');
  expect(screen.getByText('Enter word 1 to continue.')).toBeOnTheScreen();
  await fireEvent.changeText(await box(1), polyseed.phrase);
  await press('Continue');
  expect(await screen.findByTestId('address')).toHaveTextContent(
    polyseed.primaryAddress.match(/.{5}/g).join(' '),
  );
  await press('Restore this wallet');
  await press('Open wallet');

  await press('Receive');
  expect(await screen.findByText(/may have been handed out/)).toBeOnTheScreen();
  await press('Close');
  await press('Receive');
  await screen.findByText('New subaddress');
  expect(screen.queryByText(/may have been handed out/)).toBeNull();
});

test('a second wallet brings its own passphrase and height, and none of the first’s', async () => {
  await open(ROUTES.restoreWallet);
  const code = { seed: vectors.polyseed16[1].phrase, passphrase: 'first one', height: '0' };
  await fireEvent.changeText(await box(1), `monero-wallet:?${new URLSearchParams(code)}`);
  expect(await screen.findByLabelText('Passphrase')).toHaveDisplayValue('first one');
  expect(screen.getByLabelText(/^Restore height/)).toHaveDisplayValue('0');
  await fireEvent.changeText(await box(1), polyseed.phrase);
  expect(screen.queryByLabelText('Passphrase')).toBeNull();
  expect(screen.getByLabelText(/^Restore height/)).toHaveDisplayValue('');
});

test('a file past the limit is refused with the way out', async () => {
  const { services } = await open(ROUTES.restoreWallet);
  services.files.toPick = [new Uint8Array(100_000_001)];
  await press('File');
  expect(await screen.findByText(/at most 100 MB. Pick the .keys file alone/)).toBeOnTheScreen();
});

test('no key, password or camera is on screen unless capture is blocked', async () => {
  const { services } = await open(ROUTES.restoreWallet);
  await fireEvent.changeText(await box(1), polyseed.spendKey);
  expect(await screen.findByLabelText('Secret spend key')).toHaveDisplayValue(polyseed.spendKey);
  expect(services.screenGuard.holders.size).toBeGreaterThan(0);

  services.screenGuard.beforeBlocking = () => Promise.reject(new Error('refused'));
  await press('Scan');
  await screen.findByText(i18n.t('secretScreen.title'));
  await press('Close');
  await screen.findByText('Restore a wallet');
  await screen.findByText(i18n.t('secretScreen.title'));
  expect(screen.queryByLabelText('Secret spend key')).toBeNull();
});

test('View seed drops its words at a lock, and asks for the PIN again', async () => {
  const { store } = await open(ROUTES.viewSeed);
  const words = () => screen.queryAllByLabelText(/^Word \d+: /, { includeHiddenElements: true });
  expect(words()).toHaveLength(0);
  await act(() => store.dispatch(submitPin(PIN)));
  await screen.findByLabelText(/^Word 16: /);

  await act(() => store.dispatch(lockApp()));
  expect(words()).toHaveLength(0);
  await act(() => store.dispatch(submitPin(PIN)));
  expect(await screen.findByRole('button', { name: 'Show seed' })).toBeOnTheScreen();
  expect(words()).toHaveLength(0);
});
