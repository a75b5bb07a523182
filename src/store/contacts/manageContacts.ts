import { isAnyOf } from '@reduxjs/toolkit';
import { looksLikeAlias } from '../../monero/openAlias/alias';
import { NO_WALLET, putRecord, removeRecord } from '../../services/records/Records';
import { appStarted } from '../security/securitySlice';
import { COLLECTIONS } from '../collections';
import { inQueue } from '../queues';
import type { AppThunk, StartListening } from '../types';
import { walletDeleted } from '../wallets/walletsSlice';
import { parseContactName, parseDestination } from './Contact';
import { contactsListed, selectContacts } from './contactsSlice';

const CONTACTS = COLLECTIONS.contacts;

export interface ContactFields {
  name: string;
  destination: string;
}

export function listenForContacts(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, walletDeleted),
    effect: (_action, { dispatch }) => dispatch(loadContacts()),
  });
}

/** The last wallet takes the PIN with it, so contacts go too: the next person to set one would see them. */
const loadContacts = (): AppThunk<Promise<void>> => (dispatch, getState, services) => {
  const { list, unreadableIds } = getState().wallets;
  const hasWallets = list.length + unreadableIds.length > 0;
  return inQueue(services, 'contacts', async () => {
    const { values: contacts } = await services.records.salvage(CONTACTS, NO_WALLET);
    dispatch(contactsListed(hasWallets ? contacts : []));
    if (!hasWallets && contacts.length > 0) {
      await services.records.write(contacts.map(({ id }) => removeRecord(CONTACTS, NO_WALLET, id)));
    }
  });
};

/** Adds a contact, or changes the one with this id. On disk when it resolves. */
export const saveContact =
  (fields: ContactFields, id?: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'contacts', async () => {
      const contacts = selectContacts(getState());
      const others = contacts.filter((other) => other.id !== id);
      const contact = {
        id: id ?? (await services.random.id()),
        name: parseContactName(fields.name, others),
        destination: parseDestination(fields.destination, others),
        createdAt: contacts.find((old) => old.id === id)?.createdAt ?? services.clock.now(),
      };
      const { destination: address } = contact;
      if (!looksLikeAlias(address)) await services.engine.checkAddress({ address });
      await services.records.write([putRecord(CONTACTS, NO_WALLET, contact.id, contact)]);
      dispatch(contactsListed([...others, contact]));
    });

export const deleteContact =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'contacts', async () => {
      await services.records.write([removeRecord(CONTACTS, NO_WALLET, id)]);
      dispatch(contactsListed(selectContacts(getState()).filter((other) => other.id !== id)));
    });
