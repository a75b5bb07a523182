import { type Problem, toProblem, WalletError } from '../../monero/WalletError';
import { MEGABYTE } from '../../services/files/Files';
import { shorten } from '../../utils/shorten';
import { withoutLeaving } from '../security/leaving';
import { selectOpenSetId } from '../security/pinSetsSlice';
import type { AppThunk } from '../types';
import {
  type Contact,
  CONTACT_NAME_LIMIT,
  type ContactFields,
  contactNamer,
  payeeKey,
} from './Contact';
import { readContactsCsv, writeContactsCsv } from './contactsCsv';
import { selectContacts } from './contactsSlice';
import { changeContacts, newContact } from './manageContacts';

/** Some 8,000 contacts. */
const MAX_CSV_BYTES = MEGABYTE;

export interface AddedContacts<Entry> {
  added: number;
  /** Their addresses were saved already, and keep their names. */
  known: number;
  refused: { entry: Entry; problem: Problem }[];
}

/**
 * Adds another wallet's contacts, in one write. Those allow what ours do not, so a name that is taken
 * gets a number, and a missing one is made from the address. `setId` is the PIN's set that they are for.
 */
export const addContacts =
  <Entry extends ContactFields>(
    entries: readonly Entry[],
    setId?: string,
  ): AppThunk<Promise<AddedContacts<Entry>>> =>
  async (dispatch, getState, services) => {
    const forSetId = setId ?? selectOpenSetId(getState());
    const sound: Contact[] = [];
    const refused: AddedContacts<Entry>['refused'] = [];
    for (const entry of entries) {
      const { destination } = entry;
      const isShort = destination.length <= CONTACT_NAME_LIMIT;
      const name = entry.name.trim() || (isShort ? destination : shorten(destination));
      await newContact(services, { name, destination }, []).then(
        // Nobody knows how old it is, so any edit in a backup wins.
        (contact) => sound.push({ ...contact, editedAt: undefined }),
        (error: unknown) => refused.push({ entry, problem: toProblem(error) }),
      );
    }

    const added: Contact[] = [];
    await dispatch(
      changeContacts((contacts) => {
        if (forSetId !== selectOpenSetId(getState())) throw new WalletError('walletLocked');
        const saved = new Set(contacts.map(payeeKey));
        const distinctName = contactNamer(contacts);
        for (const contact of sound) {
          if (saved.has(payeeKey(contact))) continue;
          saved.add(payeeKey(contact));
          added.push({ ...contact, name: distinctName(contact.name) });
        }
        return [...contacts, ...added];
      }),
    );
    return { added: added.length, known: sound.length - added.length, refused };
  };

export type CsvOutcome = AddedContacts<{ line: number }>;

/** Null when the user picks no file. */
export const importContacts =
  (): AppThunk<Promise<CsvOutcome | null>> =>
  async (dispatch, getState, { files }) => {
    const setId = selectOpenSetId(getState());
    const [bytes] = await dispatch(withoutLeaving(files.pick({ maxBytes: MAX_CSV_BYTES })));
    return bytes ? dispatch(addContacts(readContactsCsv(bytes), setId)) : null;
  };

export const exportContacts =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { files }) => {
    const bytes = writeContactsCsv(selectContacts(getState()));
    return dispatch(
      withoutLeaving(files.share({ name: 'contacts.csv', mimeType: 'text/csv', bytes })),
    );
  };
