import { Hono, type Context } from 'hono';
import { CURRENCIES, PRICE_RANGES, type Currency } from '../src/monero/price';
import type { PriceDatabase } from './PriceDatabase';

const CACHE_SECONDS = { latest: 30, history: 300, refusal: 10 };

const cacheFor = (seconds: number) => ({ 'Cache-Control': `public, max-age=${seconds}` });

function refuse(context: Context, status: 400 | 404, error: string) {
  return context.json({ error }, status, cacheFor(CACHE_SECONDS.refusal));
}

function choice<Option extends string>(context: Context, name: string, options: readonly Option[]) {
  const given = context.req.query(name)?.toUpperCase();
  return (
    options.find((option) => option.toUpperCase() === given) ??
    refuse(context, 400, `${name} must be one of ${options.join(', ')}.`)
  );
}

/** It reads nothing of a request but its path and query, and keeps nothing. */
export function priceApi(database: PriceDatabase): Hono {
  function answer(
    context: Context,
    seconds: number,
    read: (currency: Currency) => string | undefined,
  ) {
    const currency = choice(context, 'currency', CURRENCIES);
    if (typeof currency !== 'string') return currency;
    const json = read(currency);
    if (!json) return refuse(context, 404, `No ${currency} price has been imported.`);
    return context.body(json, 200, { 'Content-Type': 'application/json', ...cacheFor(seconds) });
  }

  return new Hono()
    .get('/price', (context) =>
      answer(context, CACHE_SECONDS.latest, (currency) => database.answer(currency, 'latest')),
    )
    .get('/price/history', (context) => {
      const range = choice(context, 'range', PRICE_RANGES);
      if (typeof range !== 'string') return range;
      return answer(context, CACHE_SECONDS.history, (currency) => database.answer(currency, range));
    })
    .get('/price/daily', (context) => {
      const year = context.req.query('year') ?? '';
      if (!/^20\d\d$/.test(year)) return refuse(context, 400, 'year must be like 2026.');
      return answer(context, CACHE_SECONDS.history, (currency) =>
        database.dailyPrices(currency, Number(year)),
      );
    })
    .notFound((context) =>
      refuse(context, 404, 'The paths are /price, /price/history and /price/daily.'),
    );
}
