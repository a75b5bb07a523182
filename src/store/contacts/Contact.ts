import type { Address } from '../../monero/address';
import { looksLikeAlias, parseAlias, type Alias } from '../../monero/openAlias/alias';
import { parsePaymentRequest, previewPaymentRequest } from '../../monero/uri';
import { WalletError } from '../../monero/WalletError';
import { foldText } from '../history/filterHistory';

export const CONTACT_NAME_LIMIT = 60;

export interface Contact {
  readonly id: string;
  readonly name: string;
  /** A name is kept as a name, and resolved afresh for each payment. */
  readonly destination: Address | Alias;
  readonly createdAt: number;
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

export const parseDestination = (text: string, others: readonly Contact[]) =>
  readDestination(text, others, parsePaymentRequest);

/** For the form, at each keystroke. */
export const previewDestination = (text: string, others: readonly Contact[]) =>
  readDestination(text, others, previewPaymentRequest);

function readDestination<Recipient extends string>(
  text: string,
  others: readonly Contact[],
  readRequest: (text: string) => { address: Recipient },
): Recipient | Alias {
  const destination = looksLikeAlias(text) ? parseAlias(text) : readRequest(text).address;
  const twin = others.find((other) => other.destination === destination);
  if (twin) throw new WalletError('contactExists', { name: twin.name });
  return destination;
}
