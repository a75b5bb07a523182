import { useTranslation } from 'react-i18next';
import { AmountInput } from '../../components/AmountInput/AmountInput';
import { Button } from '../../components/Button/Button';
import { Column } from '../../components/Layout/Layout';
import type { AmountEntry } from '../../hooks/payment/AmountEntry';
import { MAX_RECIPIENTS } from '../../monero/chain';
import { memoWithHandlers } from '../../utils/memoWithHandlers';
import { RecipientField, type RecipientFieldProps } from './RecipientField';
import type { SendForm } from './useSendForm';

/** One recipient's field, or for several each one's with its amount. */
export function Recipients({ form }: { form: SendForm }) {
  const { t } = useTranslation();
  const isAlone = form.payees.length === 1;
  return (
    <>
      {form.payees.map((payee, position) => (
        <Payee
          key={position}
          {...payee}
          number={isAlone ? undefined : position + 1}
          error={form.errorOf('recipient', position)}
          amountError={form.errorOf('amount', position)}
          onEdit={(text) => form.editRecipient(position, text)}
          onTake={(text) => form.takeRecipient(position, text)}
          onLeave={() => form.leaveRecipient(position)}
          onAmountChange={(amount) => form.changePayee(position, { amount })}
          onAmountTouch={(isTouched) => form.touch('amount', position, isTouched)}
          onRemove={() => form.removePayee(position)}
        />
      ))}
      {!isAlone && form.payees.length < MAX_RECIPIENTS && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('send.addRecipient')}
          onPress={form.addPayee}
        />
      )}
    </>
  );
}

interface PayeeProps extends RecipientFieldProps {
  amount: AmountEntry;
  amountError?: string;
  onAmountChange: (amount: AmountEntry) => void;
  onAmountTouch: (isTouched: boolean) => void;
  onRemove: () => void;
}

const Payee = memoWithHandlers(function Payee(props: PayeeProps) {
  const { t } = useTranslation();
  const { number } = props;
  return (
    <Column $gap="sm">
      <RecipientField {...props} />
      {number !== undefined && (
        <>
          <AmountInput
            label={t('send.nthAmount', { number })}
            stored={props.amount}
            error={props.amountError}
            onChange={props.onAmountChange}
            onTouch={props.onAmountTouch}
          />
          <Button
            compact
            variant="text"
            icon="trash"
            label={t('send.removeRecipient', { number })}
            onPress={props.onRemove}
          />
        </>
      )}
    </Column>
  );
});
