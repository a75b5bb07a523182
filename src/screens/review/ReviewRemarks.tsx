import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text/Text';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { BLOCK_SECONDS, UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { type PreparedPayment, transactionsOf } from '../../store/payments/paymentsSlice';
import type { Figures } from './figuresOf';

/** What follows from the payment, under its figures. */
export function ReviewRemarks({
  prepared,
  figures,
}: {
  prepared: PreparedPayment;
  figures: Figures;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const { intent, attempt, replaces } = prepared;
  const { comesIn, isMove, change, joins } = figures;
  const duration = format.duration(UNLOCK_CONFIRMATIONS * BLOCK_SECONDS);
  const isInternal = intent.recipients.every(({ isOwn }) => isOwn);
  const isSplit = transactionsOf(prepared).some((it) => (it.intent.parts ?? 1) > 1);

  const remarks = [
    joins.length > 0 && t('review.joinsHint'),
    isMove && t(isInternal ? 'review.onlyFee' : 'review.ownAddress'),
    isSplit && t('review.splitShows'),
    !intent.level && (attempt.level ?? 1) > 1 && t('review.blocksFull'),
    (comesIn || isMove || intent.kind === 'transfer') && t('review.arrivalLocked', { duration }),
    change > 0n && t('review.changeLocked', { amount: mask(format.xmr(change)), duration }),
    replaces !== undefined && t(attempt.cancels ? 'review.cancelRace' : 'review.onlyOnce'),
  ];
  return remarks
    .filter((text) => text !== false)
    .map((text) => (
      <Text key={text} variant="caption" color="muted">
        {text}
      </Text>
    ));
}
