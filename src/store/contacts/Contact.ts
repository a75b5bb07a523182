import type { Address } from '../../monero/address';
import { dnsNameOf, looksLikeAlias, parseAlias, type Alias } from '../../monero/openAlias/alias';
import { parsePaymentRequest } from '../../monero/uri';
import { WalletError } from '../../monero/WalletError';
import { createNamer } from '../../utils/createNamer';
import { foldText } from '../history/searchText';

export const CONTACT_NAME_LIMIT = 60;

export interface Contact {
  readonly id: string;
  readonly name: string;
  /** A name is kept as a name, and resolved afresh for each payment. */
  readonly destination: Address | Alias;
  readonly createdAt: number;
  /** See `editTime`. */
  readonly editedAt?: number;
}

/** As they were typed. */
export interface ContactFields {
  name: string;
  destination: string;
}

/** Two contacts of one name would let the user pay the wrong one. */
export function parseContactName(text: string, others: readonly Contact[]): string {
  const name = text.replace(/\s+/g, ' ').trim();
  if (foldText(name).trim() === '') throw new WalletError('contactNameMissing');
  if ([...name].length > CONTACT_NAME_LIMIT) {
    throw new WalletError('contactNameTooLong', { limit: CONTACT_NAME_LIMIT });
  }
  if (others.some((other) => foldText(other.name) === foldText(name))) {
    throw new WalletError('contactNameTaken');
  }
  return name;
}

/** For names that come from a file, where there is nobody to ask for another. */
export const contactNamer = (others: readonly Contact[]) =>
  createNamer(
    others.map(({ name }) => name),
    CONTACT_NAME_LIMIT,
    foldText,
  );

/** `pay@a.example` and `pay.a.example` are one payee. */
export const payeeKey = ({ destination }: Pick<Contact, 'destination'>) => dnsNameOf(destination);

/** Returns the look-up of a payee's name among these contacts. */
export function nameFinder(contacts: readonly Contact[]) {
  const names = new Map(contacts.map((contact) => [payeeKey(contact), contact.name]));
  return ({ address = '', alias = '' }: { address?: string; alias?: string }) =>
    names.get(dnsNameOf(alias)) ?? names.get(address);
}

export function parseDestination(text: string, others: readonly Contact[]): Address | Alias {
  const destination = looksLikeAlias(text) ? parseAlias(text) : parsePaymentRequest(text).address;
  const twin = others.find((other) => payeeKey(other) === payeeKey({ destination }));
  if (twin) throw new WalletError('contactExists', { name: twin.name });
  return destination;
}
