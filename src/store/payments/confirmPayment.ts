import { confirmationChanges } from '../../monero/ledger/confirm';
import { isOutgoing } from '../../monero/ledger/Payment';
import { doubtOf, notInDoubt } from '../../monero/ledger/paymentState';
import { toProblem, WalletError } from '../../monero/WalletError';
import { putRecord } from '../../services/records/Records';
import { COLLECTIONS } from '../collections';
import { changeLedger } from '../ledger/changeLedger';
import { selectPayment, selectViews } from '../ledger/ledgerSelectors';
import { requestApproval } from '../security/approval';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { broadcastPayment } from './broadcastPayment';
import {
  paymentStored,
  type PreparedPayment,
  reviewAdvanced,
  reviewEnded,
  reviewMoved,
  selectReview,
  transactionsOf,
} from './paymentsSlice';

/**
 * `declined`: the PIN was not given, or this was a second tap, and nothing happened.
 * `partly`: of several transactions, the later ones were neither stored nor sent.
 */
export type ConfirmOutcome = 'sent' | 'checking' | 'partly' | 'declined';

/**
 * Sends the transactions on Review, after PIN or biometrics. It rejects only if nothing has left the
 * phone, or a block has already decided against it. Any other fault ends as "checking".
 */
export const confirmPayment =
  (): AppThunk<Promise<ConfirmOutcome>> => async (dispatch, getState) => {
    const review = selectReview(getState());
    if (review?.step !== 'ready') return 'declined';
    const { request, prepared } = review;

    dispatch(reviewMoved({ ...review, step: 'approving' }));
    const approved = await dispatch(requestApproval('pay'));
    if (!approved || selectReview(getState())?.request !== request) {
      dispatch(reviewMoved(review));
      return 'declined';
    }

    dispatch(reviewMoved({ ...review, step: 'sending' }));
    const all = transactionsOf(prepared);
    try {
      // One at a time, so that after a kill each is either on record or has never left.
      for (const [done, next] of all.entries()) {
        dispatch(reviewAdvanced({ request, done, count: all.length }));
        const outcome = await dispatch(send(next)).catch((error: unknown) =>
          done === 0 ? Promise.reject(error) : ('partly' as const),
        );
        if (outcome !== 'sent') return done < all.length - 1 ? 'partly' : outcome;
      }
      return 'sent';
    } finally {
      dispatch(reviewEnded({ request }));
      dispatch(syncRequested());
    }
  };

const send =
  (prepared: PreparedPayment): AppThunk<Promise<'sent' | 'checking'>> =>
  async (dispatch, getState, { background }) => {
    await background.finish(dispatch(storePayment(prepared)));
    dispatch(paymentStored(prepared.intent.kind));
    const { replaces, attempt } = prepared;
    await dispatch(broadcastPayment(replaces ?? attempt.txid, { isFirst: replaces === undefined }));
    const stored = selectPayment(getState(), attempt.txid);
    if (stored?.state.status === 'notPaid') {
      throw isOutgoing(prepared) ? notInDoubt(stored.state) : new WalletError('linkUsed');
    }
    // A lock can hide the wallet meanwhile, and then nothing says that the payment has left.
    return !stored || doubtOf(stored.state) ? 'checking' : 'sent';
  };

const storePayment =
  (prepared: PreparedPayment): AppThunk<Promise<void>> =>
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
          also: [
            putRecord(COLLECTIONS.transactionKeys, walletId, attempt.txid, sealedTransactionKey),
          ],
        })),
      );
    } catch (error) {
      const isStorageFault = /^(storage|unexpected)/.test(toProblem(error).code);
      throw isStorageFault ? new WalletError('paymentNotSaved') : error;
    }
  };
