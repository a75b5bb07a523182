import { useTranslation } from 'react-i18next';
import { type AmountEntry, convertEntry, knownAmount } from '../../hooks/payment/AmountEntry';
import { useEntryPrice, useFiat } from '../../hooks/useFiat';
import { useFormat } from '../../hooks/useFormat';
import { memoWithHandlers } from '../../utils/memoWithHandlers';
import { Button } from '../Button/Button';
import { FieldUnit, TextField } from '../TextField/TextField';

interface AmountInputProps {
  label: string;
  stored: AmountEntry;
  offersMax?: boolean;
  error?: string;
  onChange: (entry: AmountEntry) => void;
  onTouch?: (isTouched: boolean) => void;
}

/** An amount in XMR or, while there is a fresh price, in the user's currency. */
export const AmountInput = memoWithHandlers(function AmountInput({
  label,
  stored,
  offersMax,
  error,
  onChange,
  onTouch,
}: AmountInputProps) {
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
      label={label}
      inputMode="decimal"
      placeholder={entry.isMax ? t('payment.everything') : '0'}
      value={entry.text}
      error={error}
      hint={inOtherUnit ? `≈ ${inOtherUnit}` : undefined}
      onChangeText={(text) => {
        onTouch?.(false);
        onChange({ text, rate: entry.rate && rate });
      }}
      onBlur={() => entry.text !== '' && onTouch?.(true)}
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
          {(offersMax || entry.isMax) && (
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
