import { inTurn } from '../ledger/inTurn';
import type { AppThunk } from '../types';
import { writeCached } from './cachedRecords';
import { checkMemo, type Note, noteChanges, readNotes } from './notes';
import { refreshHistory } from './readHistory';

/** Merges notes, by transaction id, into a wallet's history. */
export const annotate =
  (walletId: string, notes: Record<string, Note>): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    inTurn(services, async () => {
      await writeCached(services, await noteChanges(services, walletId, notes));
      await dispatch(refreshHistory(walletId));
    });

/** Both sides of a transfer keep one memo, and so do all attempts of a payment. */
export const setMemo =
  (walletId: string, txid: string, text: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const memo = checkMemo(text);
    const attempts = Object.values(getState().payments.byId)
      .map((payment) => payment.attempts.map((attempt) => attempt.txid))
      .find((txids) => txids.includes(txid));
    const notes = Object.fromEntries((attempts ?? [txid]).map((id) => [id, { memo }]));
    const otherWalletId = (await readNotes(services, walletId, [txid]))(txid)?.otherWalletId;
    await dispatch(annotate(walletId, notes));
    if (otherWalletId && otherWalletId in getState().ledger) {
      await dispatch(annotate(otherWalletId, notes));
    }
  };
