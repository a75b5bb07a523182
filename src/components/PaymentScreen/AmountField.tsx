import { useTranslation } from 'react-i18next';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { AmountInput } from '../AmountInput/AmountInput';

/** The amount of a payment that has one recipient. */
export function AmountField({ form }: { form: PaymentForm }) {
  const { t } = useTranslation();
  return (
    <AmountInput
      offersMax
      label={t('payment.amount')}
      stored={form.values.payees[0].amount}
      error={form.errorOf('amount')}
      onChange={(amount) => form.changePayee(0, { amount })}
      onTouch={(isTouched) => form.touch('amount', 0, isTouched)}
    />
  );
}
