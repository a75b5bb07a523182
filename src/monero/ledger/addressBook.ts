import type { ChainTransaction, Subaddress, SubaddressIndex } from './facts';

/**
 * How far past the last paid account and index a wallet watches, as Monero's own do. A wallet
 * restored from the seed would miss a payment to an address beyond that.
 */
export const LOOKAHEAD = { accounts: 50, indices: 200 };

export const MAX_LABEL_LENGTH = 100;

/** Receive hands out subaddresses of the first account, and never the primary address. */
export function isReceiving({ account, index }: SubaddressIndex): boolean {
  return account === 0 && index > 0;
}

export function indexKey({ account, index }: SubaddressIndex): string {
  return `${account}/${index}`;
}

/** Adds the entries, or replaces those with their indices. */
export function withSubaddresses<Entry extends SubaddressIndex>(
  book: readonly Entry[],
  entries: readonly Entry[],
): Entry[] {
  const byIndex = new Map([...book, ...entries].map((entry) => [indexKey(entry), entry]));
  return [...byIndex.values()].sort(
    (first, second) => first.account - second.account || first.index - second.index,
  );
}

/** The subaddresses that a transaction pays, change left out. */
export function subaddressesPaid({ coins, spends }: ChainTransaction): SubaddressIndex[] {
  const changeAccount = spends?.[0]?.account;
  return coins.filter(({ account, index }) => index > 0 || account !== changeAccount);
}

/** The first index that was never handed out, or null past the look-ahead. */
export function nextIndex(book: readonly SubaddressIndex[], highestPaid: number): number | null {
  const index = Math.max(book.filter(isReceiving).at(-1)?.index ?? 0, highestPaid) + 1;
  return index < highestPaid + LOOKAHEAD.indices ? index : null;
}

/** An entry whose address may have yet to be derived. */
export type SubaddressEntry = Omit<Subaddress, 'address'> & { address?: string };

/** The entries that mark what these transactions pay, and that keep an unused one ready for Receive. */
export function entriesAfter(
  book: readonly Subaddress[],
  transactions: readonly ChainTransaction[],
  highestPaidBefore: number,
): SubaddressEntry[] {
  const known = new Map(book.map((entry) => [indexKey(entry), entry]));
  const paid = new Map<string, SubaddressEntry>();
  let highestPaid = highestPaidBefore;
  for (const transaction of transactions) {
    for (const { account, index } of subaddressesPaid(transaction)) {
      if (account === 0 && transaction.height !== null) highestPaid = Math.max(highestPaid, index);
      const key = indexKey({ account, index });
      const entry = known.get(key);
      if (!entry?.used) paid.set(key, { account, index, label: '', ...entry, used: true });
    }
  }

  const entries = [...paid.values()];
  const updated = withSubaddresses<SubaddressEntry>(book, entries);
  // An older unused one may have been given to someone who has not paid yet.
  const newest = updated.filter((entry) => isReceiving(entry) && !entry.forTransfer).at(-1);
  const index = newest?.used === false ? null : nextIndex(updated, highestPaid);
  return index === null ? entries : [...entries, { account: 0, index, label: '', used: false }];
}
