import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/store';
import { useConfirmPayment } from './useConfirmPayment';
import { describeProblem } from '../../i18n/describeProblem';
import { toProblem } from '../../monero/WalletError';
import { needsSecondLook } from '../../monero/ledger/fees';
import { isOutgoing, isToItself } from '../../monero/ledger/Payment';
import { doubtOf } from '../../monero/ledger/paymentState';
import { selectPayment } from '../../store/ledger/ledgerSelectors';
import { reviewClosed, selectReview } from '../../store/payments/paymentsSlice';
import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { showToast } from '../../components/Toast/Toast';
import { FeeSwitch } from '../../components/FeeSwitch/FeeSwitch';
import { figuresOf } from './figuresOf';
import { ReviewFigures } from './ReviewFigures';
import { ReviewRemarks } from './ReviewRemarks';

/** Mounted once, above every screen. It rises whenever the store holds a signed payment of any kind. */
export function ReviewSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirmPayment = useConfirmPayment();
  const review = useAppSelector(selectReview);
  const [acceptedFeeOf, setAcceptedFeeOf] = useState<number>();
  if (!review || review.step === 'preparing') return null;

  const { step, prepared, request, progress } = review;
  const figures = figuresOf(prepared);
  // A cancellation has no amount but its own coin.
  const isDear = !prepared.attempt.cancels && needsSecondLook(figures.fee, figures.amount);
  const kind = prepared.attempt.cancels
    ? 'cancel'
    : isToItself(prepared.attempt)
      ? 'move'
      : prepared.intent.kind;
  const sent =
    kind === 'move' ? 'review.moving' : isOutgoing(prepared) ? 'review.sent' : 'review.onItsWay';
  const sending = progress
    ? t('review.sendingPart', { number: progress.done + 1, total: progress.count })
    : t('review.sending');

  function hasLostLink() {
    const state = selectPayment(store.getState(), prepared.attempt.txid)?.state;
    return state && doubtOf(state)?.code === 'linkUsed';
  }

  async function confirm() {
    try {
      const outcome = await confirmPayment(prepared.intent);
      if (outcome === 'declined' || outcome === 'unsigned') return;
      if (kind === 'cancel') showToast(t('review.cancelling'), 'info');
      else if (outcome === 'sent') showToast(t(sent));
      else if (outcome === 'partly') showToast(t('review.partly'), 'warning');
      else showToast(t(hasLostLink() ? 'errors.linkUsed' : 'review.checking'), 'warning');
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
      <ReviewFigures key={request} prepared={prepared} figures={figures} />
      <ReviewRemarks prepared={prepared} figures={figures} />
      {isDear && (
        <FeeSwitch
          fee={figures.fee}
          amount={figures.amount}
          disabled={step !== 'ready'}
          value={acceptedFeeOf === request}
          onChange={(isAccepted) => setAcceptedFeeOf(isAccepted ? request : undefined)}
        />
      )}
      <Button
        label={
          step === 'sending'
            ? sending
            : t(prepared.attempt.unsigned ? 'signer.signThere' : 'common.confirm')
        }
        disabled={isDear && acceptedFeeOf !== request}
        busy={step !== 'ready'}
        onPress={confirm}
      />
    </Sheet>
  );
}
