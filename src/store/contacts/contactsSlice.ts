import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import { type Contact, nameFinder } from './Contact';

const collator = new Intl.Collator();

/** A copy of the records. */
const initialState: { list: Contact[] } = { list: [] };

const listed = (_state: unknown, { payload }: PayloadAction<Contact[]>) => ({
  list: [...payload].sort((first, second) => collator.compare(first.name, second.name)),
});

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    /** As they were read. */
    contactsListed: listed,
    /** As they were just written. */
    contactsChanged: listed,
  },
});

export const { contactsChanged, contactsListed } = contactsSlice.actions;

export const selectContacts = (state: RootState) => state.contacts.list;

/** Gives the look-up of a contact's name for a payment or a history row. */
export const selectContactNameOf = createSelector([selectContacts], nameFinder);
