import type { BuildSettings } from '../../config/BuildSettings.types';
import type { Price } from '../../monero/price';
import type { RootState } from '../types';

export const PRICE_FRESH_MS = 60 * 60_000;

export const selectCurrency = (state: RootState) => state.prices.currency;
export const selectAlerts = (state: RootState) => state.prices.alerts;
export const selectPriceProblem = (state: RootState) => state.prices.problem;

/** The last price in the chosen currency, however old. */
export const selectQuote = (state: RootState) => state.prices.quotes[state.prices.currency];

export const selectBackendUrl = (state: RootState, config: BuildSettings) =>
  state.prices.backendUrl ?? config.priceUrl;

/** A time far ahead proves no freshness either. */
export const isFresh = ({ time }: { time: number }, now: number) =>
  Math.abs(now - time) <= PRICE_FRESH_MS;

/** The price by which fiat may be typed. */
export function selectEntryPrice(state: RootState, now: number): Price | null {
  const quote = selectQuote(state);
  return quote && isFresh(quote, now) ? quote.price : null;
}
