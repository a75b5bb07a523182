import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { SendForm } from './useSendForm';
import { NO_PAYEE } from '../../hooks/payment/PaymentValues';
import { useAppSelector, useServices } from '../../hooks/store';
import { selectContactNameOf } from '../../store/contacts/contactsSlice';
import { ContactPicker } from './ContactPicker';
import { IconButton } from '../../components/IconButton/IconButton';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';

export function RecipientField({ form, position }: { form: SendForm; position: number }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { recipient, request } = form.payees[position] ?? NO_PAYEE;
  const take = (text: string) => form.takeRecipient(position, text);
  const claimedName = request?.recipientName;
  const contactName = useAppSelector(selectContactNameOf)({ address: recipient });
  const claim = claimedName ? t('send.claimedName', { name: claimedName.slice(0, 80) }) : undefined;
  const whose = contactName ? t('send.contact', { name: contactName }) : claim;
  const { fontScale } = useWindowDimensions();
  const isLong = recipient.length > 24;

  return (
    <TextField
      figures
      multiline
      numberOfLines={isLong ? Math.ceil(4 * fontScale) : 1}
      submitBehavior="blurAndSubmit"
      label={
        form.payees.length === 1
          ? t('send.recipient')
          : t('send.nthRecipient', { number: position + 1 })
      }
      value={recipient}
      error={form.errorOf('recipient', position)}
      hint={recipient === '' ? t('send.recipientHint') : whose}
      onChangeText={(text) => form.editRecipient(position, text)}
      onBlur={() => form.leaveRecipient(position)}
      action={
        recipient === '' ? (
          <>
            <Button
              compact
              variant="text"
              label={t('common.paste')}
              onPress={() => clipboard.paste().then(take, () => form.touch('recipient', position))}
            />
            <ContactPicker onPick={take} />
          </>
        ) : (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clear')}
            onPress={() => take('')}
          />
        )
      }
    />
  );
}
