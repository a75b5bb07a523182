import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PIN, renderScreen, startTestApp } from '../../../tests/support/renderApp';
import { xmr } from '../../../tests/support/xmr';
import { waitFor as until } from '../../../tools/support/waitFor';
import { readPrice } from '../../monero/price';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { quoteReceived } from '../../store/prices/pricesSlice';
import { submitPin } from '../../store/security/unlock';
import { eraseApp } from '../../store/startApp';
import { widgetAmountsHidden } from '../../store/widgets/widgetsSlice';
import { WidgetSetting } from './WidgetSetting';

const LOCKED = { title: 'Balance', value: 'Locked', caption: '', rows: [] };
const latest = (app) => app.services.widgets.written.at(-1);

async function startShowing() {
  const app = await startTestApp();
  await app.addWallet('Savings', xmr(1.5));
  app.store.dispatch(widgetAmountsHidden(false));
  await until(() => latest(app).balance.value === '1.5 XMR');
  return app;
}

test('no snapshot holds anything of a wallet until the user allows it', async () => {
  const app = await startTestApp();
  const { address } = await app.addWallet('Savings');
  for (const amount of [1, 2, 3, 4]) app.node.fund(address, xmr(amount));
  await app.sync();
  await renderScreen(app, <WidgetSetting />);
  expect(latest(app).balance).toEqual(LOCKED);
  expect(JSON.stringify(app.services.widgets.written.map(({ balance }) => balance))).not.toMatch(
    /\d|Savings/,
  );

  await fireEvent.press(screen.getByRole('switch', { name: /Hide amounts/, checked: true }));
  expect(latest(app).balance).toEqual(LOCKED);
  await act(() => app.store.dispatch(submitPin(PIN)));
  await waitFor(() =>
    expect(latest(app).balance).toMatchObject({ title: 'Savings', value: '10 XMR' }),
  );
  expect(latest(app).balance.rows.map(({ value }) => value)).toEqual([
    '+4 XMR',
    '+3 XMR',
    '+2 XMR',
  ]);

  await fireEvent.press(screen.getByRole('switch', { name: /Hide amounts/, checked: false }));
  await waitFor(() => expect(latest(app).balance).toEqual(LOCKED));
});

test('hiding the balance in the app hides it in the widget', async () => {
  const app = await startShowing();
  app.store.dispatch(preferencesChanged({ hideBalance: true }));
  await waitFor(() => expect(latest(app).balance).toEqual(LOCKED));
});

test('erasing the app takes the amounts off the home screen', async () => {
  const app = await startShowing();
  await act(() => app.store.dispatch(eraseApp()));
  await waitFor(() => expect(latest(app).balance).toEqual({ ...LOCKED, value: 'Open Tacit' }));
});

test('the price comes with its date, and an unchanged snapshot is not written again', async () => {
  const app = await startTestApp();
  const time = new Date(2026, 4, 17, 9, 30).getTime();
  const received = quoteReceived({
    currency: 'USD',
    quote: { price: readPrice('1234.5'), time },
  });
  app.store.dispatch(received);
  await waitFor(() =>
    expect(latest(app).price).toMatchObject({
      value: '1,234.50 USD',
      caption: 'As of May 17, 2026 9:30 AM',
    }),
  );
  const { length } = app.services.widgets.written;
  await act(async () => app.store.dispatch(preferencesChanged({ theme: 'dark' })));
  expect(app.services.widgets.written).toHaveLength(length);
});
