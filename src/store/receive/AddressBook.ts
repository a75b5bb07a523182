import type { SubaddressIndex } from '../../services/engine/walletCalls';
import type { Collection } from '../../services/records/Records';

export interface Subaddress extends SubaddressIndex {
  address: string;
  label: string;
  /** Paid, in the pool or on the chain, or given to a transfer. */
  used: boolean;
  /** Made for a transfer, so Receive does not move on because of it. */
  forTransfer?: true;
}

/** The subaddresses that were handed out or paid, in the order of account and index. */
export interface AddressBook {
  walletId: string;
  subaddresses: Subaddress[];
}

export const ADDRESS_BOOKS: Collection<AddressBook> = { name: 'addressBooks', version: 1 };

/** A wallet restored from the seed watches this many indices, counted from the last paid one. */
export const SUBADDRESS_LOOKAHEAD = 200;

export const MAX_LABEL_LENGTH = 100;

/** Receive hands out subaddresses of the first account, and never the primary address. */
export function isReceiving({ account, index }: SubaddressIndex): boolean {
  return account === 0 && index > 0;
}

/** Adds the entries, or replaces those with their indices. */
export function withSubaddresses(
  subaddresses: readonly Subaddress[],
  entries: readonly Subaddress[],
): Subaddress[] {
  const byIndex = new Map([...subaddresses, ...entries].map((entry) => [indexKey(entry), entry]));
  return [...byIndex.values()].sort(
    (first, second) => first.account - second.account || first.index - second.index,
  );
}

export function indexKey({ account, index }: SubaddressIndex): string {
  return `${account}/${index}`;
}
