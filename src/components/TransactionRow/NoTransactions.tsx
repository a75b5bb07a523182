import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { selectHead } from '../../store/ledger/ledgerSelectors';
import { selectWalletSync } from '../../store/sync/syncSelectors';
import { EmptyState } from '../EmptyState/EmptyState';
import { Column } from '../Layout/Layout';
import { Skeleton } from '../Skeleton/Skeleton';

/** An empty list means "none" only after a whole scan. Before that it must not alarm anyone. */
export function NoTransactions({ walletId, isLoading }: { walletId: string; isLoading: boolean }) {
  const { t } = useTranslation();
  const wasScanned = useAppSelector(
    (state) =>
      selectHead(state, walletId).asOf !== null &&
      (selectWalletSync(state, walletId)?.fraction ?? 1) === 1,
  );
  if (!wasScanned)
    return (
      <EmptyState
        icon="search"
        title={t('history.unscannedTitle')}
        message={t('history.unscanned')}
      />
    );
  if (isLoading)
    return (
      <Column $gap="sm">
        <Skeleton />
        <Skeleton />
      </Column>
    );
  return (
    <EmptyState
      icon="wallet"
      title={t('history.emptyTitle')}
      message={t('history.empty')}
      action={{ label: t('history.showAddress'), onPress: () => router.navigate(ROUTES.receive) }}
    />
  );
}
