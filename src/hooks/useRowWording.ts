import { useTranslation } from 'react-i18next';
import type { IconName } from '../assets/icons';
import { minutesUntil } from '../monero/chain';
import type { HistoryRow } from '../store/history/HistoryRow';
import { selectSettledHeight } from '../store/sync/syncSelectors';
import type { ColorName } from '../styles/theme';
import { useAppSelector } from './store';
import { useCounterparty } from './useCounterparty';
import { useFormat } from './useFormat';

const KIND_ICONS = {
  transfer: 'transfer',
  link: 'link',
  claim: 'link',
  reclaim: 'undo',
  cancel: 'undo',
} as const;

/** How a transaction reads, in a list and on its own screen alike. */
export function useRowWording(walletId: string, row: HistoryRow) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useCounterparty()(row);
  const { kind, direction, status, unlockHeight } = row;
  const isIncoming = direction === 'in';
  const isInDoubt = status === 'checking' || status === 'dropped';
  // A number that stays 0 for old rows, so that a new block does not draw them again.
  const lockedMinutes = useAppSelector((state) =>
    isIncoming && unlockHeight !== null
      ? minutesUntil(unlockHeight, selectSettledHeight(state, walletId))
      : 0,
  );

  function title() {
    if (kind === 'transfer') return t(`history.transfer.${direction}`, { name });
    if (kind !== 'normal') return t(`history.kind.${kind}`);
    if (isIncoming) return t('history.received');
    if (name) return t('history.to', { name });
    return t(isInDoubt ? 'history.payment' : 'history.sent');
  }

  function progress() {
    if (status !== 'confirmed') return t(`history.status.${status}`);
    return lockedMinutes > 0
      ? t('history.spendableIn', { duration: format.duration(lockedMinutes * 60) })
      : undefined;
  }

  const plainIcon = isIncoming ? 'receive' : 'sent';
  const kindIcon = kind === 'normal' ? plainIcon : KIND_ICONS[kind];
  const icon: IconName = isInDoubt ? (status === 'dropped' ? 'close' : 'clock') : kindIcon;
  const settledColor = isIncoming ? 'success' : 'primary';
  const iconColor: ColorName = isInDoubt
    ? status === 'dropped'
      ? 'muted'
      : 'warning'
    : settledColor;
  const sign = status === 'dropped' ? '' : isIncoming ? '+' : '−';
  const amountColor: ColorName = status === 'dropped' ? 'muted' : isIncoming ? 'success' : 'text';

  return {
    title: title(),
    /** Undefined once there is nothing left to wait for. */
    progress: progress(),
    amount: sign + format.xmr(kind === 'cancel' ? row.fee : row.amount),
    icon,
    iconColor,
    amountColor,
  };
}
