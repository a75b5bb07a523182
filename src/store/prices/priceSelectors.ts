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

/** The price by which fiat may be typed. A time far ahead proves no freshness either. */
export function selectEntryPrice(state: RootState, now: number): Price | null {
  const quote = selectQuote(state);
  return quote && Math.abs(now - quote.time) <= PRICE_FRESH_MS ? quote.price : null;
}
