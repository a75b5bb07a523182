import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { enterPin, expectReviewed, field, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { deleteWallet } from '../../store/wallets/deleteWallet';
import { renameWallet } from '../../store/wallets/manageWallets';

async function openTransfer() {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr(100));
  const gifts = await app.addWallet('Gifts');
  await app.addWallet('Spending', xmr(2));
  await renderApp(app, '/transfer');
  return { ...app, gifts };
}

test('Max does not pass to the other wallet with a swap', async () => {
  await openTransfer();
  await press('Max');
  await press('Swap direction');
  await press('Continue');
  expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
});

test('a transfer follows the name of the chosen wallet, until that is deleted', async () => {
  const { store, gifts } = await openTransfer();
  await press(/Savings/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Gifts/ }));
  await fireEvent.changeText(field('Amount'), '0,5');
  await expectReviewed('0.5 XMR');
  await press('Confirm');
  await enterPin();
  await screen.findByRole('heading', { name: 'History' });
  expect(await screen.findByText('Transfer to Gifts')).toBeOnTheScreen();

  await act(() => store.dispatch(renameWallet(gifts.id, 'Presents')));
  expect(screen.getByText('Transfer to Presents')).toBeOnTheScreen();

  await act(async () => void store.dispatch(deleteWallet(gifts.id)));
  await enterPin();
  expect(await screen.findByText('Transfer to Deleted wallet')).toBeOnTheScreen();
});
