import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Currency, Price } from '../../monero/price';
import type { Problem } from '../../monero/WalletError';
import type { Quote } from '../../services/prices/PriceSource';
import { hasNoWalletLeft } from '../security/securitySlice';
import { isFresh } from './priceSelectors';

export interface PriceAlert {
  id: string;
  currency: Currency;
  direction: 'above' | 'below';
  target: Price;
  /** The price was last seen short of the target, so reaching it is a crossing. */
  armed: boolean;
  lastFiredAt: number | null;
}

interface PricesState {
  currency: Currency;
  /** Null means the build's own. */
  backendUrl: string | null;
  quotes: Partial<Record<Currency, Quote>>;
  alerts: PriceAlert[];
  /** Why the last fetch failed. */
  problem: Problem | null;
  notificationsDenied: boolean;
}

const initialState: PricesState = {
  currency: 'USD',
  backendUrl: null,
  quotes: {},
  alerts: [],
  problem: null,
  notificationsDenied: false,
};

export function hasReached(
  { direction, target }: Pick<PriceAlert, 'direction' | 'target'>,
  price: Price,
) {
  return direction === 'above' ? price >= target : price <= target;
}

function withArming(
  { quotes }: PricesState,
  alert: Omit<PriceAlert, 'armed'>,
  now: number,
): PriceAlert {
  const quote = quotes[alert.currency];
  return { ...alert, armed: !!quote && isFresh(quote, now) && !hasReached(alert, quote.price) };
}

export const pricesSlice = createSlice({
  name: 'prices',
  initialState,
  reducers: {
    currencyChosen(state, { payload }: PayloadAction<Currency>) {
      state.currency = payload;
      state.problem = null;
    },
    backendChosen(state, { payload }: PayloadAction<string | null>) {
      state.backendUrl = payload;
      state.quotes = {};
      state.problem = null;
    },
    quoteReceived(state, { payload }: PayloadAction<{ currency: Currency; quote: Quote }>) {
      state.quotes[payload.currency] = payload.quote;
    },
    /** Only by a fresh price. */
    alertsJudged(
      state,
      { payload }: PayloadAction<{ currency: Currency; price: Price; now: number }>,
    ) {
      const { currency, price, now } = payload;
      for (const alert of state.alerts.filter((listed) => listed.currency === currency)) {
        const reached = hasReached(alert, price);
        if (reached && alert.armed) alert.lastFiredAt = now;
        alert.armed = !reached;
      }
    },
    fetchEnded(state, { payload }: PayloadAction<Problem | null>) {
      state.problem = payload;
    },
    alertAdded(
      state,
      {
        payload: { now, ...alert },
      }: PayloadAction<Omit<PriceAlert, 'armed' | 'lastFiredAt'> & { now: number }>,
    ) {
      state.alerts.push(withArming(state, { ...alert, lastFiredAt: null }, now));
    },
    alertsImported(
      state,
      {
        payload: { kept, added, now },
      }: PayloadAction<{ kept: PriceAlert[]; added: Omit<PriceAlert, 'armed'>[]; now: number }>,
    ) {
      state.alerts = [...kept, ...added.map((alert) => withArming(state, alert, now))];
    },
    permissionAnswered(state, { payload }: PayloadAction<boolean>) {
      state.notificationsDenied = !payload;
    },
    alertDeleted(state, { payload }: PayloadAction<string>) {
      state.alerts = state.alerts.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(hasNoWalletLeft, (state) => {
      state.alerts = [];
    }),
});

export const {
  currencyChosen,
  backendChosen,
  quoteReceived,
  alertsJudged,
  fetchEnded,
  alertAdded,
  alertsImported,
  permissionAnswered,
  alertDeleted,
} = pricesSlice.actions;
