import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { PayeeValues } from '../../hooks/payment/PaymentValues';
import { useAppSelector, useServices } from '../../hooks/store';
import { selectContactNameOf } from '../../store/contacts/contactsSlice';
import { memoWithHandlers } from '../../utils/memoWithHandlers';
import { ContactPicker } from './ContactPicker';
import { IconButton } from '../../components/IconButton/IconButton';
import { Button } from '../../components/Button/Button';
import { TextField } from '../../components/TextField/TextField';

export interface RecipientFieldProps extends Pick<PayeeValues, 'recipient' | 'request'> {
  /** Among several. */
  number?: number;
  error?: string;
  onEdit: (text: string) => void;
  /** With a whole text, which was pasted or picked. */
  onTake: (text: string) => void;
  onLeave: () => void;
}

export const RecipientField = memoWithHandlers(function RecipientField(props: RecipientFieldProps) {
  const { recipient, request, number, error, onEdit, onTake, onLeave } = props;
  const { t } = useTranslation();
  const { clipboard } = useServices();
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
      label={number ? t('send.nthRecipient', { number }) : t('send.recipient')}
      value={recipient}
      error={error}
      hint={recipient === '' ? t('send.recipientHint') : whose}
      onChangeText={onEdit}
      onBlur={onLeave}
      action={
        recipient === '' ? (
          <>
            <Button
              compact
              variant="text"
              label={t('common.paste')}
              onPress={() => clipboard.paste().then(onTake, onLeave)}
            />
            <ContactPicker onPick={onTake} />
          </>
        ) : (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clear')}
            onPress={() => onTake('')}
          />
        )
      }
    />
  );
});
