import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../assets/icons';
import { minutesUntil } from '../monero/chain';
import { timeLockOf, unlockHeightOf } from '../monero/ledger/coins';
import { type HistoryRow, shownAmountOf } from '../monero/ledger/rows';
import { selectHead } from '../store/ledger/ledgerSelectors';
import type { ColorName } from '../styles/theme';
import { useAppSelector } from './store';
import { useAmountMask } from './useAmountMask';
import { useCounterparty } from './useCounterparty';
import { useFormat } from './useFormat';

const KIND_ICONS = {
  transfer: 'transfer',
  link: 'link',
  claim: 'link',
  reclaim: 'undo',
  cancel: 'undo',
  move: 'swap',
} as const;

/** How long what a row brought stays locked. */
function useWait(walletId: string, { direction, height, time, unlockTime }: HistoryRow) {
  const { t } = useTranslation();
  const format = useFormat();
  const transaction = { height, timestamp: time / 1000, unlockTime };
  // Both stay the same for old rows, so that a new block does not draw them again.
  const until = useAppSelector((state) => timeLockOf(transaction, selectHead(state, walletId)));
  const minutes = useAppSelector((state) => {
    const head = selectHead(state, walletId);
    return minutesUntil(unlockHeightOf(transaction, head), head.height);
  });
  if (direction === 'out' || minutes === 0) return undefined;
  if (until === undefined) {
    return { text: t('history.spendableIn', { duration: format.duration(minutes * 60) }) };
  }
  const text =
    until === null
      ? t('history.lockedForEver')
      : t('history.lockedUntil', { date: format.moment(until) });
  return { text, isTimeLock: true };
}

const paysNothing = ({ status, kind }: HistoryRow) =>
  status === 'notPaid' || (status === 'cancelling' && kind !== 'cancel');

const isInDoubt = (row: HistoryRow) =>
  row.status === 'checking' || row.status === 'unsigned' || paysNothing(row);

/** `name` is the other party's. */
export function titleOf(t: TFunction, row: HistoryRow, name?: string): string {
  const { kind, direction, recipients } = row;
  if (kind === 'transfer') return t(`history.transfer.${direction}`, { name });
  if (kind !== 'normal') return t(`history.kind.${kind}`);
  if (direction === 'in') return t('history.received');
  if (recipients.length > 1) return t('history.toSeveral', { count: recipients.length });
  if (name) return t('history.to', { name });
  return t(isInDoubt(row) ? 'history.payment' : 'history.sent');
}

/** How a transaction reads, in a list and on its own screen alike. */
export function useRowWording(walletId: string, row: HistoryRow) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const name = useCounterparty()(row);
  const { kind, direction, status } = row;
  const isIncoming = direction === 'in';
  const isVoid = paysNothing(row);
  const wait = useWait(walletId, row);

  function progress() {
    if (status === 'confirmed') return wait?.text;
    if (row.waysOut?.reason.code === 'linkUsed') return t('links.used');
    return wait?.isTimeLock && status === 'pending' ? wait.text : t(`history.status.${status}`);
  }

  const plainIcon = isIncoming ? 'receive' : 'sent';
  const kindIcon = kind === 'normal' ? plainIcon : KIND_ICONS[kind];
  const icon: IconName = isInDoubt(row) ? (status === 'notPaid' ? 'close' : 'clock') : kindIcon;
  const settledColor = isIncoming ? 'success' : 'primary';
  const iconColor: ColorName = isInDoubt(row)
    ? status === 'notPaid'
      ? 'muted'
      : 'warning'
    : settledColor;
  const sign = isVoid ? '' : isIncoming ? '+' : '−';
  const amountColor: ColorName = isVoid ? 'muted' : isIncoming ? 'success' : 'text';

  return {
    title: titleOf(t, row, name),
    /** Undefined once there is nothing left to wait for. */
    progress: progress(),
    amount: mask(sign + format.xmr(shownAmountOf(row))),
    icon,
    iconColor,
    amountColor,
  };
}
