import { PriceDatabase, type PriceRow } from '../../server/PriceDatabase';
import { servePrices } from '../../server/servePrices';
import { CURRENCIES, type Currency } from '../../src/monero/price';
import { generatedPrice } from '../../tests/support/fakes/generatedPrice';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const FEED_INTERVAL_MS = 15_000;

/** Only so that each currency's figures have a likely size. */
// prettier-ignore
const SCALES: Record<Currency, number> = {
  USD: 1, EUR: 0.9, GBP: 0.8, CAD: 1.4, AUD: 1.5, JPY: 150, CNY: 7, TRY: 40,
  RUB: 90, CHF: 0.85, BRL: 5.5, INR: 85, KRW: 1400, MXN: 19, PLN: 4, UAH: 41,
};

const rowsAt = (time: number): PriceRow[] =>
  CURRENCIES.map((currency) => ({ currency, time, price: generatedPrice(time, SCALES[currency]) }));

/** The real backend on a made-up series, which its answers mark as a sample. */
export async function startSamplePrices() {
  const database = new PriceDatabase(':memory:', { sample: true });
  const now = Date.now();
  const rows: PriceRow[] = [];
  // Ever sparser into the past, as the ranges need.
  for (let age = 0; age < 1500 * DAY; age += 10 * MINUTE + Math.round(age / 100)) {
    rows.push(...rowsAt(now - age));
  }
  database.add(rows);
  const feed = setInterval(() => database.add(rowsAt(Date.now())), FEED_INTERVAL_MS);
  const server = await servePrices(database);
  return {
    url: server.url,
    async stop() {
      clearInterval(feed);
      await server.stop();
    },
  };
}
