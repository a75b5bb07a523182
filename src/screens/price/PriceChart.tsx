import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { usePriceHistory } from './usePriceHistory';
import { formatPrice } from '../../i18n/formatFiat';
import { PRICE_RANGES, type PriceRange } from '../../monero/price';
import { selectCurrency } from '../../store/prices/priceSelectors';
import { Chart } from '../../components/Chart/Chart';
import { Chips } from '../../components/Chips/Chips';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Skeleton } from '../../components/Skeleton/Skeleton';

const CHART_HEIGHT = 200;
const CARD_HEIGHT = 282;

export function PriceChart() {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const currency = useAppSelector(selectCurrency);
  const [range, setRange] = useState<PriceRange>('24H');
  const { history, retry } = usePriceHistory(range);
  const points = useMemo(
    () =>
      history?.map(({ time, price }) => ({
        time,
        value: price,
        label: formatPrice(price, currency, decimalMark),
      })),
    [history, currency, decimalMark],
  );
  return (
    <>
      {!points && <Skeleton height={CARD_HEIGHT} />}
      {points?.length === 0 && (
        <EmptyState
          icon="chart"
          title={t('chart.failed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {!!points?.length && (
        <Chart key={range} label={t('chart.price')} points={points} height={CHART_HEIGHT} />
      )}
      <Chips
        label={t('price.range')}
        options={PRICE_RANGES.map((value) => ({ value, label: t(`price.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
    </>
  );
}
