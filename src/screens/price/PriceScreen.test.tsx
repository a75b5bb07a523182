import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, startTestApp } from '../../../tests/support/renderApp';
import { press } from '../../../tests/support/screenActions';
import { ROUTES } from '../../constants/routes';
import { addAlert } from '../../store/prices/addAlert';
import { backendChosen, permissionAnswered } from '../../store/prices/pricesSlice';
import { refreshPrices } from '../../store/prices/refreshPrices';

let app;
// That ends the price loop, whose timer would keep Jest running.
afterEach(() => act(async () => app.store.dispatch(backendChosen(null))));

async function startWithAlerts(...targets) {
  app = await startTestApp();
  await app.addWallet('Savings');
  app.store.dispatch(backendChosen('http://prices.test'));
  await app.store.dispatch(refreshPrices());
  for (const target of targets) await app.store.dispatch(addAlert('above', target, '.'));
}

test('J14: the warning about notifications follows the phone’s settings', async () => {
  await startWithAlerts('300');
  const { notifier, presence } = app.services;
  notifier.permitted = false;
  // As after a restart.
  app.store.dispatch(permissionAnswered(true));
  await renderApp(app, ROUTES.price);
  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(screen.queryByText('Watching')).toBeNull();

  await act(async () => presence.set('background'));
  notifier.permitted = true;
  await act(async () => presence.set('active'));
  expect(await screen.findByText('Watching')).toBeOnTheScreen();
  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test('J14: a double tap on a bin deletes one alert', async () => {
  await startWithAlerts('300', '400', '500');
  let elapsed = 0;
  app.services.clock.elapsed = () => elapsed;
  await renderApp(app, ROUTES.price);
  const tapFirst = async () =>
    fireEvent.press((await screen.findAllByRole('button', { name: /^Delete alert/ }))[0]);
  await tapFirst();
  elapsed += 200;
  await tapFirst();
  expect(app.store.getState().prices.alerts).toHaveLength(2);
  elapsed += 1000;
  await tapFirst();
  expect(app.store.getState().prices.alerts).toHaveLength(1);
});

test('J15: a chart that failed can be tried again', async () => {
  await startWithAlerts();
  const { prices } = app.services;
  const history = jest.spyOn(prices, 'history').mockRejectedValue(new Error());
  await renderApp(app, ROUTES.price);
  await screen.findByText('The chart did not load');
  history.mockRestore();
  await press('Try again');
  await waitFor(() => expect(screen.getByLabelText('Price chart')).toBeOnTheScreen());
});

test('J15: with no server, Home’s row says what it needs', async () => {
  app = await startTestApp();
  await app.addWallet('Savings');
  await renderApp(app, ROUTES.home);
  expect(await screen.findByText('Set a price server')).toBeOnTheScreen();
});
