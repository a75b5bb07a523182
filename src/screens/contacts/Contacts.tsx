import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payTo } from '../../hooks/payTo';
import type { Contact } from '../../store/contacts/Contact';
import { Button } from '../../components/Button/Button';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { ContactFiles } from './ContactFiles';
import { ContactForm } from './ContactForm';
import { ContactList } from '../../components/ContactList/ContactList';

export function Contacts() {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ contact?: Contact } | null>(null);
  const close = () => setEditing(null);
  const [showsFiles, setShowsFiles] = useState(false);
  return (
    <Screen
      title={t('contacts.title')}
      action={
        <IconButton icon="more" label={t('contacts.files')} onPress={() => setShowsFiles(true)} />
      }
      footer={<Button icon="add" label={t('contacts.add')} onPress={() => setEditing({})} />}
    >
      <ContactFiles open={showsFiles} onClose={() => setShowsFiles(false)} />
      <ContactList
        onPress={({ destination }) => payTo(destination)}
        actionFor={(contact) => (
          <IconButton
            icon="edit"
            color="muted"
            label={t('contacts.editNamed', { name: contact.name })}
            onPress={() => setEditing({ contact })}
          />
        )}
      />
      <FormSheet
        open={editing !== null}
        title={t(editing?.contact ? 'contacts.edit' : 'contacts.add')}
        onClose={close}
      >
        <ContactForm contact={editing?.contact} onDone={close} />
      </FormSheet>
    </Screen>
  );
}
