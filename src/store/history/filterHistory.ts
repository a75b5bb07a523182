import { INVISIBLE_MARKS } from '../../monero/invisibleMarks';
import { indexKey } from '../../monero/ledger/addressBook';
import type { Subaddress } from '../../monero/ledger/facts';
import type { HistoryRow } from '../../monero/ledger/rows';

export interface HistoryFilter {
  text: string;
  direction: HistoryRow['direction'] | 'all';
}

/** Any short word occurs by chance inside some id or address, so those need this much to match. */
const SHORTEST_ID_PART = 6;

/** Case, accents and invisible marks make no difference to a search. */
export function foldText(text: string): string {
  const lowerCase = text.toLowerCase();
  if (/^[ -~]*$/.test(lowerCase)) return lowerCase;
  return lowerCase
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(INVISIBLE_MARKS, '');
}

/**
 * Keeps the rows whose memo or name holds every word of the text, or whose transaction id, recipient
 * or receiving subaddress holds the text. `nameOf` adds a contact's or wallet's name to a row's words.
 */
export function filterHistory(
  rows: readonly HistoryRow[],
  { text, direction }: HistoryFilter,
  subaddresses: readonly Subaddress[],
  nameOf: (row: HistoryRow) => string | undefined = () => undefined,
): HistoryRow[] {
  const inDirection = rows.filter((row) => direction === 'all' || row.direction === direction);
  const words = foldText(text).split(/\s+/).filter(Boolean);
  if (words.length === 0) return inDirection;

  // Addresses are shown in groups, and may be copied with their spaces.
  const idPart = words.join('');
  const matchesId = (id: string | undefined) =>
    idPart.length >= SHORTEST_ID_PART && id !== undefined && id.toLowerCase().includes(idPart);
  const matchesWords = (written: string) => {
    const folded = foldText(written);
    return words.every((word) => folded.includes(word));
  };
  const matchingSubaddresses = new Set(
    subaddresses
      .filter(({ address, label }) => matchesId(address) || matchesWords(label))
      .map(indexKey),
  );

  return inDirection.filter(
    (row) =>
      matchesWords(
        `${row.memo} ${row.recipients.map(({ alias }) => alias ?? '').join(' ')} ${nameOf(row) ?? ''}`,
      ) ||
      matchesId(row.txid) ||
      row.recipients.some(({ address }) => matchesId(address)) ||
      row.subaddresses.some((paid) => matchingSubaddresses.has(indexKey(paid))),
  );
}
