import type { Currency, Price, PriceRange } from '../../monero/price';

export interface PricePoint {
  /** Milliseconds since 1970. */
  time: number;
  price: Price;
}

export interface Quote extends PricePoint {
  /** The backend says that its prices are made up. */
  sample: boolean;
}

/** Rejects with `priceMissing`, a fault of the price server's, or the proxy's. */
export interface PriceSource {
  latest(backendUrl: string, currency: Currency): Promise<Quote>;
  /** In order of time. */
  history(backendUrl: string, currency: Currency, range: PriceRange): Promise<PricePoint[]>;
  /** The last price of each day of a year, in UTC, that has one. */
  daily(backendUrl: string, currency: Currency, year: number): Promise<PricePoint[]>;
}
