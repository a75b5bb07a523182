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
import { Button } from '../Button/Button';
import { FieldUnit, TextField } from '../TextField/TextField';

export function AmountField({ form, position = 0 }: { form: PaymentForm; position?: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const inFiat = useFiat();
  const { currency, price } = useEntryPrice();
  const rate = price ? { currency, price } : undefined;

  const stored = form.payees[position]?.amount ?? NO_AMOUNT;
  const setEntry = (amount: AmountEntry) => form.changePayee(position, { amount });
  const isAlone = form.payees.length === 1;
  const isStale = stored.rate !== undefined && stored.rate.currency !== rate?.currency;
  const entry = isStale ? convertEntry(stored, undefined, format.decimalMark) : stored;
  const amount = knownAmount(entry, format.decimalMark);
  const inOtherUnit = amount && (entry.rate ? format.xmr(amount) : inFiat(amount));

  return (
    <TextField
      label={isAlone ? t('payment.amount') : t('send.nthAmount', { number: position + 1 })}
      inputMode="decimal"
      placeholder={entry.isMax ? t('payment.everything') : '0'}
      value={entry.text}
      error={form.errorOf('amount', position)}
      hint={inOtherUnit ? `≈ ${inOtherUnit}` : undefined}
      onChangeText={(text) => {
        form.touch('amount', position, false);
        setEntry({ text, rate: entry.rate && rate });
      }}
      onBlur={() => entry.text !== '' && form.touch('amount', position)}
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
                setEntry(convertEntry(entry, entry.rate ? undefined : rate, format.decimalMark))
              }
            />
          ) : (
            <FieldUnit>XMR</FieldUnit>
          )}
          {(isAlone || entry.isMax) && (
            <Button
              compact
              variant={entry.isMax ? 'primary' : 'text'}
              label={t('payment.max')}
              onPress={() => setEntry({ text: '', isMax: !entry.isMax, rate: entry.rate })}
            />
          )}
        </>
      }
    />
  );
}
