import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { syncRequested } from '../../store/sync/syncSlice';
import { walletSelected } from '../../store/wallets/walletsSlice';

test('shows every digit of the balance, and one tap hides all amounts', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr('12.345678901234'));
  await renderApp(app);
  expect(screen.getByTestId('balance')).toHaveTextContent('12.345678901234 XMR');
  expect(screen.getByText('+12.345678901234 XMR')).toBeOnTheScreen();

  await fireEvent.press(screen.getByTestId('balance'));
  expect(screen.queryAllByText(/12\.34/, { includeHiddenElements: true })).toEqual([]);
  await press('Show balance');
  expect(screen.getByText('+12.345678901234 XMR')).toBeOnTheScreen();
});

test("never shows one wallet's history under another's name", async () => {
  const app = await startTestApp();
  const empty = await app.addWallet('Empty');
  await app.addWallet('Savings', xmr(5));
  await renderApp(app, '/history');
  await screen.findByText('+5 XMR');

  // Its records stay unread, so whatever shows now is left over.
  jest.spyOn(app.services.records, 'get').mockReturnValue(new Promise(() => {}));
  await act(async () => void app.store.dispatch(walletSelected({ walletId: empty.id })));
  expect(screen.queryByText('+5 XMR')).toBeNull();
});

test('offline, it keeps the figures with their time and turns Send off', async () => {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr(5));
  await renderApp(app);
  app.node.fault = 'nodeUnreachable';
  await act(async () => void app.store.dispatch(syncRequested()));

  expect(await screen.findByText(/^As of /)).toBeOnTheScreen();
  expect(screen.getByTestId('balance')).toHaveTextContent('5 XMR');
  await press('Send');
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a history of 1,000 rows draws only the first few, and a new block does not read it again', async () => {
  const app = await startTestApp();
  const { address } = await app.addWallet('Shop');
  for (let count = 0; count < 1000; count++) app.node.pay(address, xmr(1));
  app.node.mine(10);
  await app.sync();
  await renderApp(app, '/history');
  expect((await screen.findAllByText('+1 XMR')).length).toBeLessThan(100);

  const { revision } = app.store.getState().ledger;
  app.node.mine(1);
  await act(app.sync);
  expect(app.store.getState().ledger.revision).toBe(revision);
});

test.each([
  [4_102_444_800, /until about .*(2099|2100)/, /until about .*(2099|2100)/],
  [2 ** 53, /for ever/, /can never be spent/],
])(
  'money with the time lock %i stands apart, from the pool on',
  async (unlockTime, soon, later) => {
    const app = await startTestApp();
    const { address } = await app.addWallet('Savings');
    app.node.pay(address, xmr(2));
    app.node.transactions.at(-1).unlockTime = unlockTime;
    await app.sync();
    await renderApp(app);
    expect(screen.getByText(/^2 XMR on its way, locked by its sender/)).toHaveTextContent(soon);

    app.node.mine(1);
    await act(app.sync);
    expect(screen.getByText(/^2 XMR is locked by its sender/)).toHaveTextContent(later);
    expect(screen.queryByText(/unlocks in|Spendable in/)).toBeNull();
  },
);
