import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactList } from '../../components/ContactList/ContactList';
import { IconButton } from '../../components/IconButton/IconButton';
import { Sheet } from '../../components/Sheet/Sheet';

/** A button for a recipient field. It hands over the contact's address or OpenAlias name. */
export function ContactPicker({ onPick }: { onPick: (destination: string) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="contacts" label={t('contacts.choose')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('contacts.choose')} onClose={() => setOpen(false)}>
        <ContactList
          onPress={({ destination }) => {
            setOpen(false);
            onPick(destination);
          }}
        />
      </Sheet>
    </>
  );
}
