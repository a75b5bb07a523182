import { COLLECTIONS } from '../collections';
import type { AppThunk } from '../types';

export const transactionKeyId = (txid: string) => `transactionKey/${txid}`;

/** Null for a payment that was not made on this phone. The caller keeps it out of the store. */
export const readTransactionKey =
  (walletId: string, txid: string): AppThunk<Promise<string | null>> =>
  async (_dispatch, _getState, { records, vault }) => {
    const sealed = await records.get(COLLECTIONS.transactionKeys, walletId, txid);
    return sealed === undefined ? null : vault.open(transactionKeyId(txid), sealed);
  };
