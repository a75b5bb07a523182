import { useTranslation } from 'react-i18next';
import { useReviewAction } from '../../hooks/payment/useReviewAction';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { selectView } from '../../store/ledger/ledgerSelectors';
import { selectReview } from '../../store/payments/paymentsSlice';
import { dropRest, prepareRest } from '../../store/payments/prepareTransfer';
import { selectWallet } from '../../store/wallets/walletSelectors';
import { Button } from '../Button/Button';
import { Notice } from '../Notice/Notice';
import { PreparingNote } from '../PreparingNote/PreparingNote';
import { ProblemNotice } from '../ProblemNotice/ProblemNotice';
import { Text } from '../Text/Text';

/** Says what has gone of a transfer of everything that stopped midway, and offers the rest. */
export function UnfinishedTransfer({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const dispatch = useAppDispatch();
  const { run, busy, problem } = useReviewAction();
  const transfer = useAppSelector((state) => selectView(state, walletId).unfinishedTransfer);
  const targetId = transfer?.first.intent.targetWalletId ?? '';
  const name = useAppSelector((state) => selectWallet(state, targetId)?.name);
  const isSending = useAppSelector((state) => selectReview(state)?.step === 'sending');
  if (!transfer || name === undefined || isSending) return null;

  const { gone: number, count: total, amount, inDoubt } = transfer;
  return (
    <>
      <Notice
        tone="warning"
        icon="transfer"
        title={t('transfer.unfinishedTitle', { name })}
        message={t('transfer.unfinished', { number, total, amount: mask(format.xmr(amount)) })}
      >
        {inDoubt > 0 && <Text variant="caption">{t('transfer.oneInDoubt')}</Text>}
        <Button
          compact
          label={t('transfer.rest')}
          busy={busy}
          onPress={() => run(() => dispatch(prepareRest(walletId)))}
        />
        {busy && <PreparingNote />}
        <Button
          compact
          variant="text"
          label={t('transfer.leaveRest')}
          disabled={busy}
          onPress={() => run(() => dispatch(dropRest(walletId)))}
        />
      </Notice>
      {problem && <ProblemNotice problem={problem} />}
    </>
  );
}
