import { editTime } from '../../monero/editTime';
import { checkMemo } from '../../monero/ledger/memo';
import { changeLedger, readLedger } from '../ledger/changeLedger';
import { selectPayment } from '../ledger/ledgerSelectors';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';

/** Both sides of a transfer keep one memo, and so do all attempts of a payment. */
export const setMemo =
  (walletId: string, txid: string, text: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const memo = checkMemo(text);
    const txids = selectPayment(getState(), txid)?.payment.attempts.map((it) => it.txid) ?? [txid];
    const note = await dispatch(
      readLedger(walletId, async (_view, records) => (await records.readNotes([txid]))(txid)),
    );
    const editedAt = editTime(clock.now(), note?.editedAt);
    const notes = Object.fromEntries(txids.map((id) => [id, { memo, editedAt }]));
    for (const id of [walletId, note?.otherWalletId ?? '']) {
      if (selectWallet(getState(), id)) await dispatch(changeLedger(id, () => ({ notes })));
    }
  };
