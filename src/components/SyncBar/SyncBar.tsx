import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectHead } from '../../store/ledger/ledgerSelectors';
import { selectNodeProblem } from '../../store/network/networkSelectors';
import { selectIsSynced, selectWalletSync } from '../../store/sync/syncSelectors';
import { Column, Inline } from '../Layout/Layout';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { Text } from '../Text/Text';

/** 100% means that the wallet can pay, so a scan that has yet to settle stops short of it. */
const ALMOST = 0.99;

const NO_CONNECTION = /^(proxy|nodeUnreachable|nodeStalled|offline)/;

export function SyncBar({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sync = useAppSelector((state) => selectWalletSync(state, walletId));
  const isSynced = useAppSelector((state) => selectIsSynced(state, walletId));
  const problem = useAppSelector((state) => selectNodeProblem(state, walletId));
  const isOffline = problem !== null;
  const asOf = useAppSelector((state) => selectHead(state, walletId).asOf);
  const fraction = isSynced ? 1 : Math.min(sync?.fraction ?? 0, ALMOST);

  function status() {
    if (isSynced) return t('syncBar.synced');
    if (problem)
      return t(NO_CONNECTION.test(problem.code) ? 'syncBar.offline' : 'syncBar.notSynced');
    if (!sync) return t('syncBar.connecting');
    const percent = Math.floor(fraction * 100);
    return sync.secondsLeft
      ? t('syncBar.syncingFor', { percent, duration: format.duration(sync.secondsLeft) })
      : t('syncBar.syncing', { percent });
  }

  function position() {
    if (isOffline || !sync)
      return asOf === null ? '' : t('syncBar.asOf', { time: format.dateTime(asOf) });
    return isSynced
      ? t('syncBar.block', { height: format.integer(sync.height) })
      : `${format.integer(sync.height)} / ${format.integer(sync.chainHeight)}`;
  }

  return (
    <Column $gap="xs">
      <Inline $justify="space-between" $wrap $gap="xs">
        <Text variant="small" color={isOffline ? 'warning' : 'muted'}>
          {status()}
        </Text>
        <Text variant="small" color="muted">
          {position()}
        </Text>
      </Inline>
      <ProgressBar
        label={t('syncBar.label')}
        fraction={fraction}
        color={isOffline ? 'muted' : 'primary'}
      />
    </Column>
  );
}
