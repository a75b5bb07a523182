import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { looksLikeAlias } from '../../monero/openAlias/alias';
import type { Contact } from '../../store/contacts/Contact';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { foldText } from '../../store/history/filterHistory';
import { shorten } from '../../utils/shorten';
import { EmptyState } from '../EmptyState/EmptyState';
import { Column } from '../Layout/Layout';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { TextField } from '../TextField/TextField';

/** Fewer fit on a screen, and need no search. */
const SEARCH_FROM = 8;

interface ContactListProps {
  onPress: (contact: Contact) => void;
  actionFor?: (contact: Contact) => ReactNode;
}

export function ContactList({ onPress, actionFor }: ContactListProps) {
  const { t } = useTranslation();
  const contacts = useAppSelector(selectContacts);
  const [search, setSearch] = useState('');
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="contacts"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage')}
      />
    );
  }

  const sought = foldText(search.trim());
  const shown = contacts.filter(({ name }) => foldText(name).includes(sought));
  return (
    <Column $gap="sm">
      {(contacts.length >= SEARCH_FROM || search !== '') && (
        <TextField
          hideLabel
          icon="search"
          label={t('contacts.search')}
          placeholder={t('contacts.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {shown.map((contact) => {
        const isAlias = looksLikeAlias(contact.destination);
        return (
          <Row
            key={contact.id}
            icon={isAlias ? 'globe' : 'contacts'}
            title={contact.name}
            caption={isAlias ? contact.destination : shorten(contact.destination)}
            action={actionFor?.(contact)}
            onPress={() => onPress(contact)}
          />
        );
      })}
      {shown.length === 0 && (
        <Text color="muted" align="center">
          {t('contacts.noMatch')}
        </Text>
      )}
    </Column>
  );
}
