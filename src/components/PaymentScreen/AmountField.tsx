import { useTranslation } from 'react-i18next';
import { NO_AMOUNT } from '../../hooks/payment/AmountEntry';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { AmountInput } from '../AmountInput/AmountInput';

export function AmountField({ form, position = 0 }: { form: PaymentForm; position?: number }) {
  const { t } = useTranslation();
  const isAlone = form.payees.length === 1;
  return (
    <AmountInput
      label={isAlone ? t('payment.amount') : t('send.nthAmount', { number: position + 1 })}
      stored={form.payees[position]?.amount ?? NO_AMOUNT}
      offersMax={isAlone}
      error={form.errorOf('amount', position)}
      onChange={(amount) => form.changePayee(position, { amount })}
      onTouch={(isTouched) => form.touch('amount', position, isTouched)}
    />
  );
}
