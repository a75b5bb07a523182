import { useEffect, useReducer } from 'react';

import { formatFiat } from '../i18n/formatFiat';
import { atomic, type AtomicText } from '../monero/amount';
import { centsOf, type Currency, type Price } from '../monero/price';
import {
  PRICE_FRESH_MS,
  selectCurrency,
  selectEntryPrice,
  selectQuote,
} from '../store/prices/priceSelectors';
import { useAppSelector, useServices } from './store';
import { useFormat } from './useFormat';

/** Gives what an amount is worth at the last price, such as "36.00 USD", or null with no price. */
export function useFiat(): (amount: bigint | AtomicText) => string | null {
  const currency = useAppSelector(selectCurrency);
  const price = useAppSelector((state) => selectQuote(state)?.price);
  const { decimalMark } = useFormat();
  return (amount) =>
    price ? formatFiat(centsOf(atomic(amount), price), currency, decimalMark) : null;
}

/** `price` is null, and fiat entry is off, with no price or one over an hour old. */
export function useEntryPrice(): { currency: Currency; price: Price | null } {
  const { clock } = useServices();
  const asOf = useAppSelector((state) => selectQuote(state)?.time);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (asOf === undefined) return;
    const timer = setTimeout(
      redraw,
      Math.min(asOf - clock.now(), PRICE_FRESH_MS) + PRICE_FRESH_MS + 1,
    );
    return () => clearTimeout(timer);
  }, [asOf, clock]);
  return {
    currency: useAppSelector(selectCurrency),
    price: useAppSelector((state) => selectEntryPrice(state, clock.now())),
  };
}
