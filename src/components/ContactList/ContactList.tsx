import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { looksLikeAlias } from '../../monero/openAlias/alias';
import { readSearch } from '../../store/history/searchText';
import type { Contact } from '../../store/contacts/Contact';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { shorten } from '../../utils/shorten';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Column } from '../Layout/Layout';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { TextField } from '../TextField/TextField';

/** Fewer fit on a screen, and need no search. */
const SEARCH_FROM = 8;

/** Drawn a page at a time, since a sheet that sizes itself cannot hold a virtual list. */
const PAGE = 25;

interface ContactListProps {
  onPress: (contact: Contact) => void;
  actionFor?: (contact: Contact) => ReactNode;
}

export function ContactList({ onPress, actionFor }: ContactListProps) {
  const { t } = useTranslation();
  const contacts = useAppSelector(selectContacts);
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE);
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="contacts"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage')}
      />
    );
  }

  const { inWords, inId } = readSearch(search);
  const shown = contacts.filter(({ name, destination }) =>
    looksLikeAlias(destination)
      ? inWords(`${name} ${destination}`)
      : inWords(name) || inId(destination),
  );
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
      {shown.slice(0, limit).map((contact) => {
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
      {shown.length > limit && (
        <Button variant="text" label={t('contacts.more')} onPress={() => setLimit(limit + PAGE)} />
      )}
      {shown.length === 0 && (
        <Text color="muted" align="center">
          {t('contacts.noMatch')}
        </Text>
      )}
    </Column>
  );
}
