import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppStore } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryRow } from '../../store/history/HistoryRow';
import { broadcastPayment } from '../../store/payments/broadcastPayment';
import { isChecking } from '../../store/payments/Payment';
import { prepareCancel, preparePayAgain } from '../../store/payments/preparePayment';
import { CardGroup } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Row } from '../../components/Row/Row';
import { showToast } from '../../components/Toast/Toast';

/** What the user can do about a payment that is "checking". None of it can pay twice. */
export function WaysOut({
  paymentId,
  reason,
  canPayAgain,
  canCancel,
}: NonNullable<HistoryRow['checking']>) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { run, busy, problem } = useAction();

  async function resend() {
    await dispatch(broadcastPayment(paymentId));
    const payment = store.getState().payments.byId[paymentId];
    if (payment && isChecking(payment)) showToast(t('transaction.stillChecking'), 'warning');
    else showToast(t('review.sent'));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="clock"
        title={format.problem(reason)}
        message={t('transaction.checking')}
        action={{ label: t('common.switchNode'), onPress: () => router.navigate(ROUTES.nodes) }}
      />
      {problem && <ProblemNotice problem={problem} />}
      <CardGroup>
        <Row
          icon="refresh"
          title={t('transaction.resend')}
          caption={t('transaction.resendHint')}
          disabled={busy}
          onPress={() => run(resend)}
        />
        {canPayAgain && (
          <Row
            icon="send"
            title={t('transaction.payAgain')}
            caption={t('transaction.payAgainHint')}
            disabled={busy}
            onPress={() => run(() => dispatch(preparePayAgain(paymentId)))}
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
    </>
  );
}
