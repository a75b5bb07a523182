import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAmountMask } from '../../hooks/useAmountMask';
import type { useCoins } from '../../hooks/useCoins';
import { useFormat } from '../../hooks/useFormat';
import { useSourceNames } from '../../hooks/useSourceNames';
import { type CoinItem, listCoins, type SourceItem } from '../../monero/ledger/coinList';
import { isUnseenCoin } from '../../monero/ledger/coins';
import type { SourcedCoin } from '../../monero/ledger/sources';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Column, Fill, Inline } from '../Layout/Layout';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import type { RowProps } from '../Row/Row';
import { Skeleton } from '../Skeleton/Skeleton';
import { Text } from '../Text/Text';
import { CoinRow } from './CoinRow';

interface CoinListProps {
  walletId: string;
  reading: ReturnType<typeof useCoins>;
  intro: string;
  sourceAction: (source: SourceItem, name: string) => ReactElement | false;
  rowOf: (coin: SourcedCoin) => Partial<RowProps>;
}

/** A wallet's coins under their sources. It scrolls by itself. */
export function CoinList({ walletId, reading, intro, sourceAction, rowOf }: CoinListProps) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const format = useFormat();
  const mask = useAmountMask();
  const { namesOf } = useSourceNames(walletId);
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const { value, problem } = reading;
  const items = useMemo(() => listCoins(value?.coins ?? [], unfolded), [value, unfolded]);

  if (problem) return <ProblemNotice problem={problem} />;
  if (!value) return <Skeleton height={240} />;
  if (items.length === 0) {
    return <EmptyState icon="coins" title={t('coins.emptyTitle')} message={t('coins.empty')} />;
  }
  const { view } = value;

  function renderItem({ item }: { item: CoinItem }) {
    if (item.kind === 'coin') return <CoinRow view={view} coin={item.coin} {...rowOf(item.coin)} />;
    if (item.kind === 'more') {
      return (
        <Button
          compact
          variant="text"
          label={t('coins.showAll', { number: format.integer(item.source.coins.length) })}
          onPress={() => setUnfolded(new Set(unfolded).add(item.source.key))}
        />
      );
    }
    const name = namesOf(item.sources);
    const sum = format.xmr(item.total);
    const total = item.coins.some(isUnseenCoin) ? t('signer.atMostAmount', { amount: sum }) : sum;
    return (
      <Inline style={{ marginTop: space.sm }}>
        <Fill>
          <Column $gap="none">
            <Text variant="label" role="heading" aria-level={2}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {`${t('coins.count', { count: item.coins.length })} · ${mask(total)}`}
            </Text>
          </Column>
        </Fill>
        {sourceAction(item, name)}
      </Inline>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      showsVerticalScrollIndicator={false}
      windowSize={7}
      contentContainerStyle={{ gap: space.sm, paddingBottom: space.md }}
      ListHeaderComponent={
        <Text variant="caption" color="muted">
          {intro}
        </Text>
      }
    />
  );
}
