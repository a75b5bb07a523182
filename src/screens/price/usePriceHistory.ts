import { useEffect, useState } from 'react';
import type { PriceRange } from '../../monero/price';
import type { PricePoint } from '../../services/prices/PriceSource';
import { fetchPriceHistory, readPriceHistory } from '../../store/prices/priceHistory';
import { selectCurrency, selectQuote } from '../../store/prices/priceSelectors';
import { useAppDispatch, useAppSelector } from '../../hooks/store';

/** The cached points at once, then fresh ones. Undefined while loading; empty if the fetch failed. */
export function usePriceHistory(range: PriceRange) {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  // The chart follows the price, so it is retried with the same backoff.
  const quoteTime = useAppSelector((state) => selectQuote(state)?.time);
  const isFailing = useAppSelector((state) => state.prices.problem !== null);
  const [tries, setTries] = useState(1);
  const subject = `${currency} ${range} ${tries}`;
  const [read, setRead] = useState<{ subject: string; points: PricePoint[] }>();

  useEffect(() => {
    let isCurrent = true;
    const show = (points: PricePoint[]) => isCurrent && setRead({ subject, points });
    async function load() {
      const cached = await dispatch(readPriceHistory(currency, range)).catch(() => undefined);
      if (cached) show(cached);
      show(await dispatch(fetchPriceHistory(currency, range)).catch(() => cached ?? []));
    }
    void load();
    return () => {
      isCurrent = false;
    };
  }, [dispatch, currency, range, subject, quoteTime, isFailing]);

  return {
    history: read?.subject === subject ? read.points : undefined,
    retry: () => setTries(tries + 1),
  };
}
