import {
  createMemoryPorts,
  createMemoryServices,
} from '../../../tests/support/fakes/createMemoryServices';
import { MemoryPhone } from '../../../tests/support/keyedApp';
import { createStore } from '../createStore';
import { networkAllowed, torSwitched } from '../network/networkSlice';
import { saveSettings } from '../persistence';
import { startApp } from '../startApp';
import { addAlert } from './addAlert';
import { chooseBackend, parseBackendUrl } from './chooseBackend';
import { fetchPriceOn } from './dailyPrices';
import { fetchPriceHistory, readPriceHistory } from './priceHistory';
import { selectEntryPrice, selectPriceProblem, selectQuote } from './priceSelectors';
import { currencyChosen } from './pricesSlice';
import { refreshPrices } from './refreshPrices';

const MINUTE = 60_000;
const config = { scheme: 'tacit', nodeNetwork: 'fakechain', priceUrl: 'http://prices.test' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The store saves on a timer. */
async function settle(work) {
  await jest.advanceTimersByTimeAsync(50);
  return work;
}

async function launch({ ports = createMemoryPorts(), price = '200', allowed = true } = {}) {
  ports.clock.now = () => Date.now();
  const services = createMemoryServices({ config }, ports);
  const { dispatch, getState } = createStore(services);
  services.prices.price = price;
  await dispatch(startApp());
  if (allowed) dispatch(networkAllowed());
  await settle(dispatch(saveSettings()));
  async function move(...prices) {
    for (const next of prices) {
      services.prices.price = next;
      await settle(dispatch(refreshPrices()));
    }
  }
  const titles = () => services.notifier.shown.map(({ title }) => title);
  return { ...services, ports, dispatch, getState, move, titles };
}

describe('alerts', () => {
  test('fire once for each crossing, and re-arm when the price returns', async () => {
    const { dispatch, move, titles } = await launch();
    await dispatch(addAlert('above', '201', '.'));
    await dispatch(addAlert('below', '190,5', ','));
    await move('200.99', '202', '210', '220');
    expect(titles()).toEqual(['XMR rose to 201.00 USD']);
    await move('190', '180', '201');
    expect(titles().slice(1)).toEqual(['XMR fell to 190.50 USD', 'XMR rose to 201.00 USD']);
  });

  test('wait for a crossing when the price is already past the target', async () => {
    const { dispatch, move, titles } = await launch();
    await dispatch(addAlert('above', '150', '.'));
    await move('205');
    expect(titles()).toEqual([]);
    await move('140', '151');
    expect(titles()).toHaveLength(1);
  });

  test('survive a restart, and do not fire again after one', async () => {
    // A start without a wallet drops the alerts.
    const phone = new MemoryPhone();
    await phone.setUp('One');
    const { dispatch, ports } = await launch({ ports: phone.ports });
    await dispatch(addAlert('above', '201', '.'));
    expect((await launch({ ports, price: '202' })).titles()).toHaveLength(1);
    expect((await launch({ ports, price: '203' })).titles()).toEqual([]);
  });

  test('fire once when fetches overlap, or a cache gives an older price', async () => {
    const { dispatch, prices, move, titles } = await launch();
    await dispatch(addAlert('above', '201', '.'));
    prices.price = '202';
    await settle(Promise.all([dispatch(refreshPrices()), dispatch(refreshPrices())]));
    prices.asOf = Date.now() - MINUTE;
    await move('200');
    prices.asOf = undefined;
    await move('202');
    expect(titles()).toHaveLength(1);
  });

  test('J14: neither fire nor arm by a price that is stale', async () => {
    const { dispatch, prices, move, titles } = await launch();
    await dispatch(addAlert('above', '201', '.'));
    prices.asOf = Date.now() - 30 * 24 * 60 * MINUTE;
    prices.price = '300';
    await settle(dispatch(chooseBackend('other.test')));
    await dispatch(addAlert('below', '250', '.'));
    await move('300');
    prices.asOf = undefined;
    await move('200');
    expect(titles()).toEqual([]);
    await move('202');
    expect(titles()).toEqual(['XMR rose to 201.00 USD']);
  });

  test('keep their currency when the chosen one changes', async () => {
    const { dispatch, move, titles } = await launch();
    await dispatch(addAlert('above', '201', '.'));
    dispatch(currencyChosen('JPY'));
    await move('202');
    expect(titles()).toEqual(['XMR rose to 201.00 USD']);
  });

  test.each([
    ['0', 'alertTarget'],
    ['1000000000', 'alertTarget'],
    ['201.00 usd', 'alertExists'],
  ])('refuse the target %s', async (text, code) => {
    const { dispatch } = await launch();
    await dispatch(addAlert('above', '201', '.'));
    await expect(dispatch(addAlert('above', text, '.'))).rejects.toMatchObject({ code });
  });
});

describe('fetching', () => {
  test('asks nothing before the user has had the chance to choose Tor', async () => {
    const { prices, move } = await launch({ allowed: false });
    await move('200');
    expect(prices.requests).toEqual([]);
  });

  test.each([0, '0', -3, 'abc', null, undefined, [5]])('ignores the price %j', async (price) => {
    const { getState, move } = await launch();
    await move(price);
    expect(selectQuote(getState()).price).toBe(200_000_000);
  });

  test.each([429, 503])('backs off on %i, keeps the price, and recovers', async (status) => {
    const { prices, getState } = await launch();
    prices.status = status;
    prices.requests.length = 0;
    await jest.advanceTimersByTimeAsync(30 * MINUTE);
    // At minutes 1, 3, 7 and 15.
    expect(prices.requests).toHaveLength(4);
    expect(selectQuote(getState()).price).toBe(200_000_000);
    prices.status = 200;
    await jest.advanceTimersByTimeAsync(3 * MINUTE);
    expect(prices.requests).toHaveLength(7);
    expect(selectPriceProblem(getState())).toBeNull();
  });

  test('asks at once after a change of network, and never in the background', async () => {
    const { prices, presence, dispatch, getState } = await launch();
    prices.fault = 'proxyUnreachable';
    await settle(dispatch(torSwitched(true)));
    expect(selectPriceProblem(getState())).toMatchObject({ code: 'proxyUnreachable' });
    presence.set('background');
    prices.requests.length = 0;
    await jest.advanceTimersByTimeAsync(30 * MINUTE);
    expect(prices.requests).toEqual([]);
  });

  test('turns fiat entry off once the price is over an hour old', async () => {
    const { getState } = await launch();
    const { time } = selectQuote(getState());
    expect(selectEntryPrice(getState(), time + 60 * MINUTE)).toBe(200_000_000);
    expect(selectEntryPrice(getState(), time + 60 * MINUTE + 1)).toBeNull();
  });

  test('asks for a past day by its year alone and once, and for today not at all', async () => {
    const { dispatch, prices } = await launch();
    prices.requests.length = 0;
    const priceOn = (time) => dispatch(fetchPriceOn('USD', time));
    expect(await priceOn(Date.now())).toBe(200_000_000);
    expect(await priceOn(Date.UTC(2023, 4, 17))).toBe(200_000_000);
    expect(await priceOn(Date.UTC(2023, 8, 1))).toBeUndefined();
    expect(prices.requests).toEqual(['http://prices.test/price/daily?currency=USD&year=2023']);
  });

  test("keeps history over a restart, and shows none of another backend's data", async () => {
    const first = await launch();
    const points = await first.dispatch(fetchPriceHistory('USD', '1W'));
    const { dispatch, getState, prices } = await launch({ ports: first.ports });
    expect(await dispatch(readPriceHistory('USD', '1W'))).toEqual(points);
    prices.status = 503;
    await settle(dispatch(chooseBackend('other.test')));
    expect(await dispatch(readPriceHistory('USD', '1W'))).toBeUndefined();
    expect(selectQuote(getState())).toBeUndefined();
  });
});

test.each([
  [' Prices.example.org/ ', 'https://prices.example.org:443'],
  ['http://prices.example.org', 'http://prices.example.org:80'],
  ['http://127.0.0.1:8080/price?currency=EUR', 'http://127.0.0.1:8080'],
  ['https://example.org/xmr/price/history', 'https://example.org:443/xmr'],
  ['127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['127.0.0.1.example.org', 'https://127.0.0.1.example.org:443'],
  ['abc.onion', 'http://abc.onion:80'],
])('reads the server address "%s"', (text, url) => {
  expect(parseBackendUrl(text)).toBe(url);
});

test.each(['ftp://example.org', 'two words', 'https://me:secret@example.org'])(
  'refuses the server address "%s"',
  (text) => {
    expect(() => parseBackendUrl(text)).toThrow('priceServerAddress');
  },
);
