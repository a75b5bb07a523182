import { useTranslation } from 'react-i18next';
import { convertEntry, knownAmount } from '../../hooks/payment/AmountEntry';
import type { PaymentForm } from '../../hooks/payment/usePaymentForm';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useEntryPrice, useFiat } from '../../hooks/useFiat';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { FieldUnit, TextField } from '../TextField/TextField';

export function AmountField({ form }: { form: PaymentForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const inFiat = useFiat();
  const { currency, price } = useEntryPrice();
  const rate = price ? { currency, price } : undefined;

  const stored = form.values.amount;
  const isStale = stored.rate !== undefined && stored.rate.currency !== rate?.currency;
  const entry = isStale ? convertEntry(stored, undefined, format.decimalMark) : stored;
  const amount = knownAmount(entry, format.decimalMark);
  const inOtherUnit = amount && (entry.rate ? format.xmr(amount) : inFiat(amount));
  const spendable = mask(format.xmr(form.account?.unlocked ?? 0n));

  return (
    <Column $gap="xs">
      <TextField
        label={t('payment.amount')}
        inputMode="decimal"
        placeholder={entry.isMax ? t('payment.everything') : '0'}
        value={entry.text}
        error={form.errorOf('amount')}
        hint={inOtherUnit ? `≈ ${inOtherUnit}` : undefined}
        onChangeText={(text) => {
          form.touch('amount', false);
          form.change({ amount: { text, rate: entry.rate && rate } });
        }}
        onBlur={() => entry.text !== '' && form.touch('amount')}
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
                  form.change({
                    amount: convertEntry(entry, entry.rate ? undefined : rate, format.decimalMark),
                  })
                }
              />
            ) : (
              <FieldUnit>XMR</FieldUnit>
            )}
            <Button
              compact
              variant={entry.isMax ? 'primary' : 'text'}
              label={t('payment.max')}
              onPress={() =>
                form.change({ amount: { text: '', isMax: !entry.isMax, rate: entry.rate } })
              }
            />
          </>
        }
      />
      <Text variant="caption" color="muted">
        {t(entry.isMax ? 'payment.maxHint' : 'payment.spendable', { amount: spendable })}
      </Text>
    </Column>
  );
}
