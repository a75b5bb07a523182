// A day's price is its last in UTC. The backend is asked for whole years, so that it learns no date.
import type { Period } from '../../monero/ledger/statement';
import type { Currency, Price } from '../../monero/price';
import type { PricePoint } from '../../services/prices/PriceSource';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { PRICE_FRESH_MS } from './priceSelectors';
import { reachBackend } from './refreshPrices';

const FIRST_YEAR = 2014;
const DAY_MS = 86_400_000;

const dayOf = (time: number) => Math.floor(time / DAY_MS);
const yearOf = (time: number) => new Date(time).getUTCFullYear();

/** Never stored, since the years that were asked for tell of a wallet. */
const yearsOf = perStore(() => new Map<string, { fetchedAt: number; points: PricePoint[] }>());

/** Resolves to the look-up of a moment's day, for every year that the period touches. */
export const fetchDailyPrices =
  (
    currency: Currency,
    { from, until }: Period,
  ): AppThunk<Promise<(time: number) => Price | undefined>> =>
  async (dispatch, _getState, services) => {
    const { clock, prices } = services;
    const backendUrl = await dispatch(reachBackend());
    async function pointsOf(year: number) {
      const key = `${backendUrl} ${currency} ${year}`;
      const known = yearsOf(services).get(key);
      if (known && clock.elapsed() - known.fetchedAt < PRICE_FRESH_MS) return known.points;
      const points = await prices.daily(backendUrl, currency, year);
      yearsOf(services).set(key, { fetchedAt: clock.elapsed(), points });
      return points;
    }

    const first = Math.max(yearOf(from), FIRST_YEAR);
    const last = yearOf(Math.min(until - 1, clock.now()));
    const years = Array.from({ length: last - first + 1 }, (_, step) => pointsOf(first + step));
    const points = (await Promise.all(years)).flat();
    const days = new Map(points.map(({ time, price }) => [dayOf(time), price]));
    return (time) => days.get(dayOf(time));
  };

/** Today's needs no request, which would tell the backend that a payment has just been made. */
export const fetchPriceOn =
  (currency: Currency, time: number): AppThunk<Promise<Price | undefined>> =>
  async (dispatch, getState, { clock }) => {
    if (dayOf(time) < dayOf(clock.now())) {
      return (await dispatch(fetchDailyPrices(currency, { from: time, until: time + 1 })))(time);
    }
    const quote = getState().prices.quotes[currency];
    return quote && dayOf(quote.time) === dayOf(time) ? quote.price : undefined;
  };
