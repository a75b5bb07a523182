import { readPrice } from '../src/monero/price';
import { priceApi } from './priceApi';
import { PriceDatabase } from './PriceDatabase';

const HOUR = 3_600_000;
const END = Date.UTC(2026, 0, 1, 12);
const row = (hoursAgo, price) => ({
  currency: 'EUR',
  time: END - hoursAgo * HOUR,
  price: readPrice(`${price}`),
});

function backend(rows = []) {
  const database = new PriceDatabase(':memory:');
  database.add(rows);
  const get = (path) => priceApi(database).request(path);
  const history = async (range) => (await get(`/price/history?currency=EUR&range=${range}`)).json();
  return { database, get, history };
}

test('gives the newest price, whatever the order of import, with a cache header', async () => {
  const { database, get } = backend([row(0, 150.25)]);
  database.add([row(1, 149)]);
  const answer = await get('/price?currency=EUR');
  expect(await answer.json()).toEqual({
    currency: 'EUR',
    price: '150.25',
    asOf: '2026-01-01T12:00:00Z',
  });
  expect(answer.headers.get('cache-control')).toBe('public, max-age=30');
});

test.each([
  ['/price?currency=USD', 404],
  ['/price/history?currency=USD&range=1W', 404],
  ['/price/daily?currency=USD&year=2025', 404],
  ['/price/daily?currency=EUR&year=2025-03', 400],
  ['/price', 400],
  ['/price?currency=XYZ', 400],
  ['/price/history?currency=EUR', 400],
  ['/price/history?currency=EUR&range=latest', 400],
])('answers %s with %i and a reason', async (path, status) => {
  const answer = await backend([row(0, 1)]).get(path);
  expect([answer.status, await answer.json()]).toEqual([status, { error: expect.any(String) }]);
});

test.each([
  ['24H', 24],
  ['1W', 7 * 24],
  ['1M', 30 * 24],
  ['1Y', 365 * 24],
  ['All', 20_000],
])('%s spans its range in at most 500 points, with its high and its low', async (range, hours) => {
  const spikes = { 7: 900, [hours - 2]: 3, [hours + 1]: 1 };
  const { history } = backend(
    Array.from({ length: 20_001 }, (_, age) => row(age, spikes[age] ?? 100 + (age % 17))),
  );
  const points = await history(range);
  const times = points.map(({ time }) => Date.parse(time));
  const prices = points.map(({ price }) => Number(price));
  expect(points.length).toBeLessThanOrEqual(500);
  expect(points.length).toBeGreaterThan(Math.min(hours, 400));
  expect(times).toEqual([...new Set(times)].sort());
  expect([times[0], times.at(-1)]).toEqual([END - hours * HOUR, END]);
  expect([Math.min(...prices), Math.max(...prices)]).toEqual([3, 900]);
});

test('importing twice changes nothing, and a correction replaces a spike everywhere', async () => {
  const rows = [row(9000, 100), row(5001, 120), row(5000, 999), row(0, 110)];
  const { database, history } = backend(rows);
  expect(database.add(rows)).toBe(0);
  expect(database.add([row(5000, 105)])).toBe(1);
  expect((await history('All')).map(({ price }) => price)).toEqual(['100', '120', '105', '110']);
});

test('J13: a row from the future waits for its time, in every answer', () => {
  const { database } = backend([row(-0.9, 999), row(0, 150), row(1, 149)]);
  const pricesAt = (now) =>
    [
      database.answer('EUR', 'latest', now),
      database.answer('EUR', '24H', now),
      database.dailyPrices('EUR', 2026, now),
    ].map((json) => [JSON.parse(json)].flat().at(-1).price);
  expect(pricesAt(END)).toEqual(['150', '150', '150']);
  expect(pricesAt(END + HOUR)).toEqual(['999', '999', '999']);
  expect(database.answer('EUR', 'latest', END - 2 * HOUR)).toBeUndefined();
});

test('a year has the last price of each of its days that has one', async () => {
  const { get } = backend([row(12, 5), row(13, 4), row(20, 3), row(70, 2), row(365 * 24 + 13, 1)]);
  expect(await (await get('/price/daily?currency=EUR&year=2025')).json()).toEqual([
    { time: '2025-12-29T14:00:00Z', price: '2' },
    { time: '2025-12-31T23:00:00Z', price: '4' },
  ]);
  expect(await (await get('/price/daily?currency=EUR&year=2019')).json()).toEqual([]);
});
