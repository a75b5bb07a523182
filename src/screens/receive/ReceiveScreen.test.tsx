import { act, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { newSubaddress } from '../../store/receive/subaddresses';

async function openReceive() {
  const app = await startTestApp();
  const wallet = await app.addWallet('Savings');
  return { ...app, wallet };
}

test('opens on a subaddress, and moves on once that is paid', async () => {
  const app = await openReceive();
  await renderApp(app, '/receive');
  await press('Copy');
  const address = await app.services.clipboard.paste();
  expect(address).toMatch(/^8\w{94}$/);

  app.node.fund(address, xmr(1));
  await act(app.sync);
  expect(await screen.findByText('Subaddress 2')).toBeOnTheScreen();
  expect(screen.getByText('A payment to subaddress 1 was seen')).toBeOnTheScreen();
});

test('B6: hands out nothing past the gap, and says why', async () => {
  const app = await openReceive();
  for (let index = 2; index < 199; index++) await app.store.dispatch(newSubaddress(app.wallet.id));
  await renderApp(app, '/receive');
  await press('New subaddress');
  await screen.findByText('Subaddress 199');
  await press('New subaddress');
  expect(await screen.findByText(/A restored wallet would miss payments/)).toBeOnTheScreen();
  expect(screen.getByText('Subaddress 199')).toBeOnTheScreen();
});
