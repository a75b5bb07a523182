import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useConfirmPayment } from './useConfirmPayment';
import { describeProblem } from '../../i18n/describeProblem';
import { toProblem } from '../../monero/WalletError';
import { isOutgoing } from '../../store/payments/Payment';
import { selectReview } from '../../store/payments/paymentSelectors';
import { reviewClosed } from '../../store/payments/paymentsSlice';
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
  const kind = prepared.attempt.cancels ? 'cancel' : prepared.intent.kind;
  const isPayment = kind !== 'cancel' && isOutgoing(prepared);

  async function confirm() {
    try {
      const outcome = await confirmPayment(prepared.intent);
      if (outcome === 'sent') showToast(t(isPayment ? 'review.sent' : 'review.onItsWay'));
      if (outcome === 'checking') showToast(t('review.checking'), 'warning');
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
