import { useTranslation } from 'react-i18next';
import {
  type AmountEntry,
  convertEntry,
  knownAmount,
  NO_AMOUNT,
} from '../../hooks/payment/AmountEntry';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { useEntryPrice, useFiat } from '../../hooks/useFiat';
import { useFormat } from '../../hooks/useFormat';
import { memoWithHandlers } from '../../utils/memoWithHandlers';
import { Button } from '../Button/Button';
import { FieldUnit, TextField } from '../TextField/TextField';

export function AmountField({ form, position = 0 }: { form: PaymentForm; position?: number }) {
  return (
    <Field
      stored={form.payees[position]?.amount ?? NO_AMOUNT}
      number={form.payees.length > 1 ? position + 1 : undefined}
      error={form.errorOf('amount', position)}
      onChange={(amount) => form.changePayee(position, { amount })}
      onTouch={(isTouched) => form.touch('amount', position, isTouched)}
    />
  );
}

interface FieldProps {
  stored: AmountEntry;
  /** Among several recipients. */
  number?: number;
  error?: string;
  onChange: (entry: AmountEntry) => void;
  onTouch: (isTouched: boolean) => void;
}

const Field = memoWithHandlers(function Field({
  stored,
  number,
  error,
  onChange,
  onTouch,
}: FieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const inFiat = useFiat();
  const { currency, price } = useEntryPrice();
  const rate = price ? { currency, price } : undefined;

  const isStale = stored.rate !== undefined && stored.rate.currency !== rate?.currency;
  const entry = isStale ? convertEntry(stored, undefined, format.decimalMark) : stored;
  const amount = knownAmount(entry, format.decimalMark);
  const inOtherUnit = amount && (entry.rate ? format.xmr(amount) : inFiat(amount));

  return (
    <TextField
      label={number ? t('send.nthAmount', { number }) : t('payment.amount')}
      inputMode="decimal"
      placeholder={entry.isMax ? t('payment.everything') : '0'}
      value={entry.text}
      error={error}
      hint={inOtherUnit ? `≈ ${inOtherUnit}` : undefined}
      onChangeText={(text) => {
        onTouch(false);
        onChange({ text, rate: entry.rate && rate });
      }}
      onBlur={() => entry.text !== '' && onTouch(true)}
      action={
        <>
          {rate ? (
            <Button
              compact
              variant="text"
              icon="swap"
              label={entry.rate ? currency : 'XMR'}
              aria-label={t(
                'payment.switchUnit',
                entry.rate ? { unit: currency, other: 'XMR' } : { unit: 'XMR', other: currency },
              )}
              onPress={() =>
                onChange(convertEntry(entry, entry.rate ? undefined : rate, format.decimalMark))
              }
            />
          ) : (
            <FieldUnit>XMR</FieldUnit>
          )}
          {(!number || entry.isMax) && (
            <Button
              compact
              variant={entry.isMax ? 'primary' : 'text'}
              label={t('payment.max')}
              onPress={() => onChange({ text: '', isMax: !entry.isMax, rate: entry.rate })}
            />
          )}
        </>
      }
    />
  );
});
