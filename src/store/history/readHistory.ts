import { newestWithRows } from '../../monero/ledger/digest';
import { chainRow, type HistoryRow, mergeRows } from '../../monero/ledger/rows';
import { readLedger } from '../ledger/changeLedger';
import { selectPayment } from '../ledger/ledgerSelectors';
import type { AppThunk } from '../types';

/** More than any screen shows at once. */
export const FIRST_ROWS = 20;

/** A wallet's newest rows. The work follows `limit`, and not the length of the history. */
export const readHistory = (walletId: string, limit = Infinity) =>
  readLedger(walletId, async ({ facts: { head }, unminedRows }, records) => {
    for (let span = limit; ; span *= 2) {
      const chain = await records.readChain(Math.max(head.count - span, 0), head.count);
      const newest = newestWithRows(chain, limit);
      if (newest.length < limit && span < head.count) continue;
      const noteOf = await records.readNotes(newest.map(({ txid }) => txid));
      return mergeRows(
        unminedRows,
        newest.map((it) => chainRow(it, noteOf(it.txid))),
        limit,
      );
    }
  });

/** The row of a transaction, or of the attempt that has taken its place. Null if there is none. */
export const findRow =
  (walletId: string, txid: string): AppThunk<Promise<HistoryRow | null>> =>
  async (dispatch, getState) => {
    const attempts = selectPayment(getState(), txid)?.payment.attempts ?? [];
    const isSibling = (row: HistoryRow) =>
      attempts.some((it) => it.txid === row.txid && !it.cancels);
    for (const limit of [FIRST_ROWS, Infinity]) {
      const rows = await dispatch(readHistory(walletId, limit));
      const row = rows.find((it) => it.txid === txid) ?? rows.find(isSibling);
      if (row) return row;
    }
    return null;
  };
