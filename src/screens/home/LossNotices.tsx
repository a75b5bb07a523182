import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useFormat } from '../../hooks/useFormat';
import { safetyMoveUnderWay } from '../../monero/ledger/secondPayment';
import { toProblem } from '../../monero/WalletError';
import { selectView } from '../../store/ledger/ledgerSelectors';
import { dismissLosses } from '../../store/ledger/settleWallet';
import { prepareSafetyMove } from '../../store/payments/waysOut';

/** Names the wallet's records that were found damaged, and offers the way on. */
export function LossNotices({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { facts, lostPayment } = useAppSelector((state) => selectView(state, walletId));
  const { run, busy, problem } = useReviewAction();
  const lost = [
    facts.losses.labels && t('home.lostLabels'),
    facts.losses.notes && t('home.lostNotes'),
    facts.losses.choices && t('home.lostChoices'),
  ].filter(Boolean);

  return (
    <>
      {lostPayment?.isMoved && (
        <Notice
          tone="warning"
          icon="clock"
          message={format.problem(toProblem(safetyMoveUnderWay()))}
        />
      )}
      {lostPayment && !lostPayment.isMoved && (
        <Notice tone="warning" title={t('home.lostPaymentTitle')} message={t('home.lostPayment')}>
          <Button
            compact
            label={t('home.moveCoins')}
            busy={busy}
            onPress={() => run(() => dispatch(prepareSafetyMove(walletId)))}
          />
        </Notice>
      )}
      {lost.length > 0 && (
        <Notice
          tone="warning"
          message={lost.join('\n\n')}
          action={{
            label: t('home.understood'),
            onPress: () => run(() => dispatch(dismissLosses(walletId))),
          }}
        />
      )}
      {problem && <ProblemNotice problem={problem} />}
    </>
  );
}
