import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Column } from '../../components/Layout/Layout';
import { AmountField } from '../../components/PaymentScreen/AmountField';
import { MAX_RECIPIENTS } from '../../monero/chain';
import { RecipientField } from './RecipientField';
import type { SendForm } from './useSendForm';

/** One recipient's field, or for several each one's with its amount. */
export function Recipients({ form }: { form: SendForm }) {
  const { t } = useTranslation();
  const isAlone = form.payees.length === 1;
  return (
    <>
      {form.payees.map(({ recipient, request }, position) => (
        <Column key={position} $gap="sm">
          <RecipientField
            recipient={recipient}
            request={request}
            number={isAlone ? undefined : position + 1}
            error={form.errorOf('recipient', position)}
            onEdit={(text) => form.editRecipient(position, text)}
            onTake={(text) => form.takeRecipient(position, text)}
            onLeave={() => form.leaveRecipient(position)}
          />
          {!isAlone && <AmountField form={form} position={position} />}
          {!isAlone && (
            <Button
              compact
              variant="text"
              icon="trash"
              label={t('send.removeRecipient', { number: position + 1 })}
              onPress={() => form.removePayee(position)}
            />
          )}
        </Column>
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
