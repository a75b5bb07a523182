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
  (dispatch, getState) =>
    dispatch(
      readLedger(walletId, async ({ facts: { head }, unminedRows }, records) => {
        const attempts = selectPayment(getState(), txid)?.payment.attempts ?? [];
        const txids = [txid, ...attempts.filter((it) => !it.cancels).map((it) => it.txid)];
        const among = <Item extends { txid: string }>(items: readonly Item[]) =>
          items.find((it) => it.txid === txid) ?? items.find((it) => txids.includes(it.txid));

        const unmined = among(unminedRows);
        if (unmined?.txid === txid) return unmined;
        for (let end = head.count, span = FIRST_ROWS; end > 0; end -= span, span *= 4) {
          const found = among(await records.readChain(Math.max(end - span, 0), end));
          if (found) return chainRow(found, (await records.readNotes([found.txid]))(found.txid));
        }
        return unmined ?? null;
      }),
    );
