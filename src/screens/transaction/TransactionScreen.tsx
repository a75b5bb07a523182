import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useHistoryRows } from '../../hooks/useHistoryRows';
import { useRowWording } from '../../hooks/useRowWording';
import type { HistoryRow } from '../../store/history/HistoryRow';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/Icon/Icon';
import { Column } from '../../components/Layout/Layout';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Text } from '../../components/Text/Text';
import { TransactionFacts } from './TransactionFacts';
import { TransactionKey } from './TransactionKey';
import { WaysOut } from './WaysOut';

export function TransactionScreen() {
  const { t } = useTranslation();
  const { txid } = useLocalSearchParams<{ txid: string }>();
  const walletId = useActiveWallet().id;
  const { rows, problem } = useHistoryRows(walletId);
  const row = useMemo(() => rows?.find((listed) => listed.txid === txid), [rows, txid]);

  return (
    <Screen title={t('transaction.title')}>
      {row && <Transaction walletId={walletId} row={row} />}
      {problem && <ProblemNotice problem={problem} />}
      {!rows && !problem && <Skeleton height={240} />}
      {rows && !row && (
        <EmptyState
          icon="search"
          title={t('transaction.goneTitle')}
          message={t('transaction.gone')}
        />
      )}
    </Screen>
  );
}

function Transaction({ walletId, row }: { walletId: string; row: HistoryRow }) {
  const { t } = useTranslation();
  const { title, progress, amount, icon, iconColor, amountColor } = useRowWording(walletId, row);
  const isDropped = row.status === 'dropped';
  return (
    <>
      <Column $center $gap="xs">
        <IconBadge name={icon} color={iconColor} size={56} />
        <Text color="muted" align="center">
          {title}
        </Text>
        <Text variant="heading" color={amountColor} align="center">
          {amount}
        </Text>
        <Text variant="captionBold" color={progress ? 'warning' : 'muted'} align="center">
          {progress ?? t('history.status.confirmed')}
        </Text>
      </Column>
      {row.checking && <WaysOut {...row.checking} />}
      {isDropped && (
        <Notice
          message={t(
            row.kind === 'claim' || row.kind === 'reclaim'
              ? 'errors.linkUsed'
              : 'transaction.dropped',
          )}
        />
      )}
      <TransactionFacts walletId={walletId} row={row} />
      {row.direction === 'out' && !isDropped && (
        <TransactionKey walletId={walletId} txid={row.txid} />
      )}
    </>
  );
}
