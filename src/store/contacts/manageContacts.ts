import { isAnyOf } from '@reduxjs/toolkit';
import { editTime } from '../../monero/editTime';
import { looksLikeAlias } from '../../monero/openAlias/alias';
import { NO_WALLET, putRecord, removeRecord } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { selectOpenSetId } from '../security/pinSetsSlice';
import { appStarted } from '../security/securitySlice';
import { COLLECTIONS } from '../collections';
import { inQueue } from '../queues';
import type { AppThunk, RootState, StartListening } from '../types';
import { walletDeleted } from '../wallets/walletsSlice';
import { type Contact, type ContactFields, parseContactName, parseDestination } from './Contact';
import { contactsChanged, contactsListed, selectContacts } from './contactsSlice';
import { keepNames } from './keepNames';

const CONTACTS = COLLECTIONS.contacts;

/** Each PIN has its own. */
const selectOwner = (state: RootState) => selectOpenSetId(state) || NO_WALLET;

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
  const owner = selectOwner(getState());
  return inQueue(services, 'contacts', async () => {
    if (owner !== selectOwner(getState())) return;
    const { values: contacts } = await services.records.salvage(CONTACTS, owner);
    dispatch(contactsListed(hasWallets ? contacts : []));
    if (!hasWallets && contacts.length > 0) {
      await services.records.write(contacts.map(({ id }) => removeRecord(CONTACTS, owner, id)));
    }
  });
};

/** Stores the list that `plan` makes of the present one, in one write. On disk when it resolves. */
export const changeContacts =
  (plan: (contacts: Contact[]) => Contact[] | Promise<Contact[]>): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'contacts', async () => {
      const owner = selectOwner(getState());
      const before = selectContacts(getState());
      const after = await plan(before);
      const [stored, staying] = [new Set(before), new Set(after.map(({ id }) => id))];
      const changes = [
        ...after
          .filter((contact) => !stored.has(contact))
          .map((contact) => putRecord(CONTACTS, owner, contact.id, contact)),
        ...before
          .filter(({ id }) => !staying.has(id))
          .map(({ id }) => removeRecord(CONTACTS, owner, id)),
      ];
      if (changes.length === 0) return;
      const unchanged = new Set(after);
      await dispatch(keepNames(before.filter((contact) => !unchanged.has(contact))));
      await services.records.write(changes);
      dispatch(contactsChanged(after));
    });

/** Checks the fields, and stores nothing. `replaces` is the contact that is being edited. */
export async function newContact(
  { clock, engine, random }: Services,
  fields: ContactFields,
  others: readonly Contact[],
  replaces?: Contact,
): Promise<Contact> {
  const destination = parseDestination(fields.destination, others);
  const name = parseContactName(fields.name, others);
  if (!looksLikeAlias(destination)) await engine.checkAddress({ address: destination });
  return {
    id: replaces?.id ?? (await random.id()),
    name,
    destination,
    createdAt: replaces?.createdAt ?? clock.now(),
    editedAt: editTime(clock.now(), replaces?.editedAt),
  };
}

/** Adds a contact, or changes the one with this id. */
export const saveContact =
  (fields: ContactFields, id?: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    dispatch(
      changeContacts(async (contacts) => {
        const others = contacts.filter((other) => other.id !== id);
        const old = contacts.find((contact) => contact.id === id);
        return [...others, await newContact(services, fields, others, old)];
      }),
    );

export const deleteContact = (id: string) =>
  changeContacts((contacts) => contacts.filter((other) => other.id !== id));
