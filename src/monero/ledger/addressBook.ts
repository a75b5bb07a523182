import type { ChainTransaction, Subaddress, SubaddressIndex, WalletFacts } from './facts';

/**
 * How far past the last paid account and index a wallet watches, as Monero's own do. A wallet
 * restored from the seed would miss a payment to an address beyond that.
 */
export const LOOKAHEAD = { accounts: 50, indices: 200 };

export type Lookahead = typeof LOOKAHEAD;

export const MAX_LABEL_LENGTH = 100;

/** Receive hands out subaddresses, and never an account's own address, which takes its change. */
export function isReceiving({ account, index }: SubaddressIndex, intoAccount = 0): boolean {
  return account === intoAccount && index > 0;
}

/** It can be offered to the next payer. One that had a request may have been given to somebody. */
export function isFree({ used, request }: Pick<Subaddress, 'used' | 'request'>): boolean {
  return !used && request === undefined;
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

type HighestPaid = WalletFacts['digest']['highestPaid'];

export function highestPaidAfter(
  before: HighestPaid,
  transactions: readonly ChainTransaction[],
): HighestPaid {
  const highest = { ...before };
  for (const { coins, height } of transactions) {
    if (height === null) continue;
    for (const { account, index } of coins)
      highest[account] = Math.max(highest[account] ?? 0, index);
  }
  return highest;
}

/** Up to `count` of an account's indices that were never handed out, and lie within the look-ahead. */
export function nextIndices(
  book: readonly SubaddressIndex[],
  highestPaid: HighestPaid,
  account: number,
  count = 1,
): number[] {
  const paid = highestPaid[account] ?? 0;
  const handedOut = book.filter((entry) => isReceiving(entry, account)).at(-1)?.index ?? 0;
  const first = Math.max(handedOut, paid) + 1;
  const length = Math.min(count, paid + LOOKAHEAD.indices - first);
  return Array.from({ length }, (_, offset) => first + offset);
}

/** Those that were paid or named. One past the look-ahead is left out, since a restore would miss it. */
export function accountsIn(highestPaid: HighestPaid, names: object): number[] {
  const paid = Object.keys(highestPaid).map(Number);
  const end = Math.max(0, ...paid) + LOOKAHEAD.accounts;
  const named = Object.keys(names)
    .map(Number)
    .filter((account) => account < end);
  return [...new Set([0, ...paid, ...named])].sort((a, b) => a - b);
}

/** An entry whose address may have yet to be derived. */
export type SubaddressEntry = Omit<Subaddress, 'address'> & { address?: string };

/** The entries that mark what these transactions pay, and that keep an unused one ready for Receive. */
export function entriesAfter(
  { subaddresses: book, digest, choices }: WalletFacts,
  transactions: readonly ChainTransaction[],
): SubaddressEntry[] {
  const known = new Map(book.map((entry) => [indexKey(entry), entry]));
  const paid = new Map<string, SubaddressEntry>();
  for (const { account, index } of transactions.flatMap(subaddressesPaid)) {
    const key = indexKey({ account, index });
    const entry = known.get(key);
    if (!entry?.used) paid.set(key, { account, index, label: '', ...entry, used: true });
  }

  const entries = [...paid.values()];
  const updated = withSubaddresses<SubaddressEntry>(book, entries);
  const highestPaid = highestPaidAfter(digest.highestPaid, transactions);
  const ready = accountsIn(highestPaid, choices.accountNames).flatMap((account) => {
    // An older unused one may have been given to someone who has not paid yet.
    const newest = updated.filter((it) => isReceiving(it, account) && !it.forTransfer).at(-1);
    const indices = newest && isFree(newest) ? [] : nextIndices(updated, highestPaid, account);
    return indices.map((index) => ({ account, index, label: '', used: false }));
  });
  return entries.concat(ready);
}
