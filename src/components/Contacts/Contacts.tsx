import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payTo } from '../../hooks/payTo';
import type { Contact } from '../../store/contacts/Contact';
import { Button } from '../Button/Button';
import { FormSheet } from '../FormSheet/FormSheet';
import { IconButton } from '../IconButton/IconButton';
import { Screen } from '../Screen/Screen';
import { ContactForm } from './ContactForm';
import { ContactList } from './ContactList';

export function Contacts() {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ contact?: Contact } | null>(null);
  const close = () => setEditing(null);
  return (
    <Screen
      title={t('contacts.title')}
      footer={<Button icon="add" label={t('contacts.add')} onPress={() => setEditing({})} />}
    >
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
