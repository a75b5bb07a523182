import { useTranslation } from 'react-i18next';
import { ATOMIC_PER_XMR } from '../monero/amount';
import { selectPriceProblem, selectQuote } from '../store/prices/priceSelectors';
import { useAppSelector } from './store';
import { useEntryPrice, useFiat } from './useFiat';
import { useFormat } from './useFormat';

/** The last price in words, or null when there has been none. */
export function useQuote() {
  const { t } = useTranslation();
  const format = useFormat();
  const quote = useAppSelector(selectQuote);
  const problem = useAppSelector(selectPriceProblem);
  const price = useFiat()(ATOMIC_PER_XMR);
  const isOld = useEntryPrice().price === null;
  if (!quote || !price) return null;
  const time = isOld ? format.dateTime(quote.time) : format.time(quote.time);
  return {
    price,
    asOf: quote.sample ? t('price.sampleAsOf', { time }) : t('price.asOf', { time }),
    isLive: !isOld && !problem,
  };
}
