import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useConfirmPayment } from './useConfirmPayment';
import { describeProblem } from '../../i18n/describeProblem';
import { toProblem } from '../../monero/WalletError';
import { isOutgoing, isToItself } from '../../monero/ledger/Payment';
import { reviewClosed, selectReview } from '../../store/payments/paymentsSlice';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { showToast } from '../../components/Toast/Toast';
import { ReviewFigures } from './ReviewFigures';

/** Mounted once, above every screen. It rises whenever the store holds a signed payment of any kind. */
export function ReviewSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmPayment = useConfirmPayment();
  const review = useAppSelector(selectReview);
  if (!review || review.step === 'preparing') return null;

  const { step, prepared, request } = review;
  const kind = prepared.attempt.cancels
    ? 'cancel'
    : isToItself(prepared.attempt)
      ? 'move'
      : prepared.intent.kind;
  const sent =
    kind === 'move' ? 'review.moving' : isOutgoing(prepared) ? 'review.sent' : 'review.onItsWay';

  async function confirm() {
    try {
      const outcome = await confirmPayment(prepared.intent);
      if (outcome === 'declined') return;
      if (kind === 'cancel') showToast(t('review.cancelling'), 'info');
      else if (outcome === 'sent') showToast(t(sent));
      else showToast(t('review.checking'), 'warning');
    } catch (error) {
      showToast(describeProblem(toProblem(error)), 'danger');
    }
  }

  return (
    <Sheet
      open
      title={t(`review.title.${kind}`)}
      dismissible={step === 'ready'}
      onClose={() => dispatch(reviewClosed())}
    >
      <ReviewFigures key={request} prepared={prepared} />
      <Button
        label={t(step === 'sending' ? 'review.sending' : 'common.confirm')}
        busy={step !== 'ready'}
        onPress={confirm}
      />
    </Sheet>
  );
}
