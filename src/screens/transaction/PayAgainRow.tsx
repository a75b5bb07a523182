import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeLevels } from '../../components/FeeLevels/FeeLevels';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAppSelector } from '../../hooks/store';
import { FEE_LEVELS, type FeeLevel } from '../../monero/ledger/fees';
import { newestAttempt } from '../../monero/ledger/Payment';
import { doubtOf } from '../../monero/ledger/paymentState';
import { outputsOf } from '../../monero/ledger/purse';
import { selectPayment } from '../../store/ledger/ledgerSelectors';

interface PayAgainRowProps {
  paymentId: string;
  disabled: boolean;
  onPayAgain: (level?: FeeLevel) => void;
}

/** After a refusal for its fee, the user chooses a higher level by its price. */
export function PayAgainRow({ paymentId, disabled, onPayAgain }: PayAgainRowProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const tracked = useAppSelector((state) => selectPayment(state, paymentId));
  if (!tracked) return null;
  const { intent } = tracked.payment;
  const { level = 1, inputs } = newestAttempt(tracked.payment);
  const canRaise = doubtOf(tracked.state)?.code === 'paymentFeeTooLow' && level < FEE_LEVELS.length;
  const outline = {
    walletId: intent.walletId,
    amount: null,
    outputs: outputsOf(intent),
    inputs: inputs.length,
  };

  return (
    <>
      <Row
        icon="send"
        title={t(canRaise ? 'transaction.payAgainHigher' : 'transaction.payAgain')}
        caption={t('transaction.payAgainHint')}
        disabled={disabled}
        onPress={() => (canRaise ? setIsChoosing(true) : onPayAgain())}
      />
      <Sheet open={isChoosing} title={t('fees.title')} onClose={() => setIsChoosing(false)}>
        <FeeLevels
          outline={outline}
          above={level}
          onChoose={(chosen) => {
            setIsChoosing(false);
            onPayAgain(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
