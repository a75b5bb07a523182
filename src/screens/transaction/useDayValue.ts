import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { formatFiat } from '../../i18n/formatFiat';
import { type HistoryRow, shownAmountOf } from '../../monero/ledger/rows';
import { centsOf, type Price } from '../../monero/price';
import { fetchPriceOn } from '../../store/prices/dailyPrices';
import { selectCurrency, selectQuote } from '../../store/prices/priceSelectors';

/** What the row's amount was worth on its day, or null while no price is known. */
export function useDayValue(row: HistoryRow): string | null {
  const { decimalMark } = useFormat();
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const hasQuote = useAppSelector((state) => selectQuote(state) !== undefined);
  const { time } = row;
  const [found, setFound] = useState<{ subject: string; price?: Price }>();
  const subject = `${currency} ${time}`;

  useEffect(() => {
    // Without a price the page only lacks a line, and the Price screen says why.
    dispatch(fetchPriceOn(currency, time)).then(
      (price) => setFound({ subject, price }),
      () => undefined,
    );
  }, [dispatch, currency, time, subject, hasQuote]);

  if (found?.subject !== subject || !found.price) return null;
  return formatFiat(centsOf(shownAmountOf(row), found.price), currency, decimalMark);
}
