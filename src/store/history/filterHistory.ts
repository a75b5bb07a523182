import { indexKey } from '../../monero/ledger/addressBook';
import type { Subaddress } from '../../monero/ledger/facts';
import { type HistoryRow, shownAmountOf } from '../../monero/ledger/rows';
import { readSearch, type Search } from './searchText';

export interface HistoryFilter {
  text: string;
  direction: HistoryRow['direction'] | 'all';
}

/** What only the screen knows of a row. */
interface RowWords {
  /** A contact's or a wallet's. */
  nameOf?: (row: HistoryRow) => string | undefined;
  /** Gives the test of a row's title, status and date. */
  testFor?: (search: Search) => (row: HistoryRow) => boolean;
}

/**
 * Keeps the rows whose memo or name holds every word of the text, whose transaction id, recipient or
 * receiving subaddress holds the text, or that show it as an amount.
 */
export function filterHistory(
  rows: readonly HistoryRow[],
  { text, direction }: HistoryFilter,
  subaddresses: readonly Subaddress[],
  { nameOf, testFor }: RowWords = {},
): HistoryRow[] {
  const inDirection = rows.filter((row) => direction === 'all' || row.direction === direction);
  const search = readSearch(text);
  if (search.isEmpty) return inDirection;

  const { inWords, inId, amounts } = search;
  const isShown = testFor?.(search);
  const matchingSubaddresses = new Set(
    subaddresses.filter(({ address, label }) => inId(address) || inWords(label)).map(indexKey),
  );
  const hasAmount = (row: HistoryRow) =>
    [shownAmountOf(row), row.amount, row.fee].some((amount) => amounts.has(amount));

  return inDirection.filter(
    (row) =>
      inWords(
        `${row.memo} ${row.recipients.map(({ alias }) => alias ?? '').join(' ')} ${nameOf?.(row) ?? ''}`,
      ) ||
      inId(row.txid) ||
      (amounts.size > 0 && hasAmount(row)) ||
      row.recipients.some(({ address, amount }) => inId(address) || amounts.has(amount)) ||
      row.subaddresses.some((paid) => matchingSubaddresses.has(indexKey(paid))) ||
      isShown?.(row),
  );
}
