import { confirmationChanges } from '../../monero/ledger/confirm';
import { isOutgoing } from '../../monero/ledger/Payment';
import { doubtOf, notInDoubt } from '../../monero/ledger/paymentState';
import { toProblem, WalletError } from '../../monero/WalletError';
import { putRecord } from '../../services/records/Records';
import { COLLECTIONS } from '../collections';
import { changeLedger } from '../ledger/changeLedger';
import { selectPayment, selectViews } from '../ledger/ledgerSelectors';
import type { AppThunk } from '../types';
import { broadcastPayment } from './broadcastPayment';
import { paymentStored, type PreparedPayment } from './paymentsSlice';

type Approved = Omit<PreparedPayment, 'joins'>;

/** Stores a transaction that the user has approved, and only then posts it, unless it awaits a signer. */
export const sendPayment =
  (prepared: Approved): AppThunk<Promise<'sent' | 'checking'>> =>
  async (dispatch, getState, { background }) => {
    await background.finish(dispatch(storePayment(prepared)));
    dispatch(paymentStored(prepared.intent.kind));
    const { replaces, attempt } = prepared;
    const attempts = selectPayment(getState(), attempt.txid)?.payment.attempts ?? [];
    const isFirst = attempts.filter(({ unsigned }) => unsigned === undefined).length === 1;
    await dispatch(broadcastPayment(replaces ?? attempt.txid, { isFirst }));
    const stored = selectPayment(getState(), attempt.txid);
    if (stored?.state.status === 'notPaid') {
      throw isOutgoing(prepared) ? notInDoubt(stored.state) : new WalletError('linkUsed');
    }
    // A lock can hide the wallet meanwhile, and then nothing says that the payment has left.
    return !stored || doubtOf(stored.state) ? 'checking' : 'sent';
  };

const storePayment =
  (prepared: Approved): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const { intent, attempt, sealedTransactionKey, targetSubaddress } = prepared;
    const { walletId, targetWalletId, kind, memo } = intent;
    const subaddresses = targetSubaddress && [{ ...targetSubaddress, fromWalletId: walletId }];
    try {
      // The target first: without the payment, its note and its used address do no harm.
      if (targetWalletId) {
        const notes = { [attempt.txid]: { kind, memo, otherWalletId: walletId } };
        await dispatch(changeLedger(targetWalletId, () => ({ notes, subaddresses })));
      }
      await dispatch(
        changeLedger(walletId, async (view, records) => ({
          ...confirmationChanges(
            view,
            await records.readChain(0, view.facts.head.count),
            selectViews(getState()),
            prepared,
            clock.now(),
          ),
          subaddresses: targetWalletId ? undefined : subaddresses,
          also: sealedTransactionKey
            ? [putRecord(COLLECTIONS.transactionKeys, walletId, attempt.txid, sealedTransactionKey)]
            : [],
        })),
      );
    } catch (error) {
      const isStorageFault = /^(storage|unexpected)/.test(toProblem(error).code);
      throw isStorageFault ? new WalletError('paymentNotSaved') : error;
    }
  };
