import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { SendForm } from './useSendForm';
import { useAppSelector, useServices } from '../../hooks/store';
import { selectContactNameOf } from '../../store/contacts/contactsSlice';
import { ContactPicker } from './ContactPicker';
import { IconButton } from '../../components/IconButton/IconButton';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';

export function RecipientField({ form }: { form: SendForm }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { recipient, request } = form.values;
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
      label={t('send.recipient')}
      value={recipient}
      error={form.errorOf('recipient')}
      hint={recipient === '' ? t('send.recipientHint') : whose}
      onChangeText={form.editRecipient}
      onBlur={form.leaveRecipient}
      action={
        recipient === '' ? (
          <>
            <Button
              compact
              variant="text"
              label={t('common.paste')}
              onPress={() =>
                clipboard.paste().then(form.takeRecipient, () => form.touch('recipient'))
              }
            />
            <ContactPicker onPick={form.takeRecipient} />
          </>
        ) : (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clear')}
            onPress={() => form.takeRecipient('')}
          />
        )
      }
    />
  );
}
