import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { field, press } from '../../../tests/support/screenActions';
import { xmr } from '../../../tests/support/xmr';
import { quoteReceived } from '../../store/prices/pricesSlice';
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

async function request(app, amount, label) {
  await fireEvent.changeText(field('Amount'), amount);
  await fireEvent.changeText(field('Label'), label);
  await press('Done');
  await screen.findByRole('button', { name: /^Requesting/ });
  await press('Copy');
  return app.services.clipboard.paste();
}

test('J4: a request keeps its address and label, and says what came and what is missing', async () => {
  const app = await openReceive();
  await renderApp(app, '/receive');
  await press('Request an amount');
  const uri = await request(app, '1.5', 'Table 4');
  const [, address] = /^monero:(\w+)\?tx_amount=1\.5&tx_description=Table%204$/.exec(uri);
  await press('Close');
  await press('Receive');
  expect(await screen.findByText('Subaddress 2')).toBeOnTheScreen();

  app.node.fund(address, xmr(0.015));
  await act(app.sync);
  await press(/^Table 4.*0\.015 XMR came, 1\.485 XMR is missing/);
  await screen.findByText('Subaddress 1');
  await press('Copy');
  expect(await app.services.clipboard.paste()).toContain('tx_amount=1.485&');

  app.node.fund(address, xmr(1.485));
  await act(app.sync);
  expect(await screen.findByText('Paid: 1.5 XMR came')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of this address')).toBeNull();
  await press('Close');
  expect(await screen.findAllByRole('button', { name: /^Received.*Table 4/ })).toHaveLength(2);
});

test('a request in a currency keeps the amount of the price at which it was made', async () => {
  const app = await openReceive();
  const now = app.services.clock.now();
  const quote = (price) =>
    act(async () =>
      app.store.dispatch(quoteReceived({ currency: 'USD', quote: { price, time: now }, now })),
    );
  await renderApp(app, '/receive');
  await quote(150e6);
  await press('Request an amount');
  await press('XMR, switch to USD');
  expect(await request(app, '36', '')).toMatch(/\?tx_amount=0\.24$/);
  await quote(300e6);
  expect(screen.getByText('Requesting 0.24 XMR (36.00 USD)')).toBeOnTheScreen();
});
