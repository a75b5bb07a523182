import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useLedgerReading } from '../../hooks/useLedgerReading';
import { findRow } from '../../store/history/readHistory';
import { useRowWording } from '../../hooks/useRowWording';
import type { HistoryRow } from '../../monero/ledger/rows';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconBadge } from '../../components/Icon/Icon';
import { Column } from '../../components/Layout/Layout';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Text } from '../../components/Text/Text';
import { LinkRow } from './LinkRow';
import { ShareProof } from './ShareProof';
import { TransactionFacts } from './TransactionFacts';
import { TransactionKey } from './TransactionKey';
import { UnsignedWays } from './UnsignedWays';
import { WaysOut } from './WaysOut';

export function TransactionScreen() {
  const { t } = useTranslation();
  const { txid } = useLocalSearchParams<{ txid: string }>();
  const walletId = useActiveWallet().id;
  const { value, extent, problem } = useLedgerReading(findRow, walletId, txid);
  const row = extent === txid ? value : undefined;

  return (
    <Screen title={t('transaction.title')}>
      {row && <Transaction walletId={walletId} row={row} />}
      {problem && <ProblemNotice problem={problem} />}
      {row === undefined && !problem && <Skeleton height={240} />}
      {row === null && (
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
  const isSweep = row.kind === 'claim' || row.kind === 'reclaim';
  const hasProof =
    !['notPaid', 'cancelling', 'unsigned'].includes(row.status) && row.kind !== 'cancel';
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
      {row.payment && row.waysOut && <WaysOut paymentId={row.payment.id} {...row.waysOut} />}
      {row.payment && row.waysOut?.reason.code === 'paymentUnsigned' && (
        <UnsignedWays {...row.payment} />
      )}
      {row.status === 'cancelling' && <Notice icon="undo" message={t('review.cancelRace')} />}
      {row.cause && (
        <Notice message={t(isSweep ? 'errors.linkUsed' : `transaction.${row.cause}`)} />
      )}
      <LinkRow walletId={walletId} txid={row.txid} />
      <TransactionFacts walletId={walletId} row={row} />
      {row.kind === 'normal' && hasProof && <ShareProof walletId={walletId} row={row} />}
      {row.direction === 'out' && hasProof && (
        <TransactionKey walletId={walletId} txid={row.txid} />
      )}
    </>
  );
}
