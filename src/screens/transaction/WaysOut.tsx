import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppStore } from '../../hooks/store';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useFormat } from '../../hooks/useFormat';
import { doubtOf, type WaysOut as Ways } from '../../monero/ledger/paymentState';
import { selectPayment } from '../../store/ledger/ledgerSelectors';
import { broadcastPayment } from '../../store/payments/broadcastPayment';
import { pauseResending, prepareCancel, preparePayAgain } from '../../store/payments/waysOut';
import { CardGroup } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { showToast } from '../../components/Toast/Toast';
import { PayAgainRow } from './PayAgainRow';

/** What the user can do about a payment that is "checking". None of it can pay twice. */
export function WaysOut({
  paymentId,
  reason,
  canPayAgain,
  canCancel,
  canResend,
  isPaused,
}: Ways & { paymentId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { run, busy, problem } = useReviewAction();

  async function resend() {
    await dispatch(broadcastPayment(paymentId));
    const state = selectPayment(store.getState(), paymentId)?.state;
    if (state?.status === 'cancelling') showToast(t('review.cancelling'), 'info');
    else if (state && doubtOf(state)) showToast(t('transaction.stillChecking'), 'warning');
    else if (state?.status !== 'notPaid') showToast(t('review.sent'));
  }

  return (
    <>
      {canResend ? (
        <Notice
          tone="warning"
          icon="clock"
          title={format.problem(reason)}
          message={t(isPaused ? 'transaction.paused' : 'transaction.checking')}
          action={{ label: t('common.switchNode'), onPress: () => router.navigate(ROUTES.nodes) }}
        />
      ) : (
        <Notice tone="warning" icon="clock" message={format.problem(reason)} />
      )}
      {problem && <ProblemNotice problem={problem} />}
      {(canResend || canCancel) && (
        <CardGroup>
          {canResend && (
            <Row
              icon="refresh"
              title={t('transaction.resend')}
              caption={t('transaction.resendHint')}
              disabled={busy}
              onPress={() => run(resend)}
            />
          )}
          {canResend && (
            <Row
              icon="clock"
              title={t(isPaused ? 'transaction.resume' : 'transaction.pause')}
              caption={t(isPaused ? 'transaction.resumeHint' : 'transaction.pauseHint')}
              disabled={busy}
              onPress={() => run(() => dispatch(pauseResending(paymentId, !isPaused)))}
            />
          )}
          {canPayAgain && (
            <PayAgainRow
              paymentId={paymentId}
              disabled={busy}
              onPayAgain={(level) => run(() => dispatch(preparePayAgain(paymentId, level)))}
            />
          )}
          {canCancel && (
            <Row
              icon="undo"
              iconColor="danger"
              title={t('transaction.cancel')}
              caption={t('transaction.cancelHint')}
              disabled={busy}
              onPress={() => run(() => dispatch(prepareCancel(paymentId)))}
            />
          )}
        </CardGroup>
      )}
    </>
  );
}
