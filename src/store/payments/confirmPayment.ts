import { confirmationChanges } from '../../monero/ledger/confirm';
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
  reviewEnded,
  reviewMoved,
  selectReview,
} from './paymentsSlice';

/** `declined`: the PIN was not given, or this was a second tap, and nothing happened. */
export type ConfirmOutcome = 'sent' | 'checking' | 'declined';

/**
 * Sends the transaction on Review, after PIN or biometrics. It rejects only if nothing has left the
 * phone, or a block has already decided against it. Any other fault ends as "checking".
 */
export const confirmPayment =
  (): AppThunk<Promise<ConfirmOutcome>> => async (dispatch, getState, services) => {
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
    try {
      await services.background.finish(dispatch(storePayment(prepared)));
      dispatch(paymentStored(prepared.intent.kind));
      const { replaces, attempt } = prepared;
      await dispatch(
        broadcastPayment(replaces ?? attempt.txid, { isFirst: replaces === undefined }),
      );
      const stored = selectPayment(getState(), attempt.txid);
      if (stored?.state.status === 'notPaid') throw notInDoubt(stored.state);
      return stored && doubtOf(stored.state) ? 'checking' : 'sent';
    } finally {
      dispatch(reviewEnded({ request }));
      dispatch(syncRequested());
    }
  };

const storePayment =
  (prepared: PreparedPayment): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const { intent, attempt, sealedTransactionKey, targetSubaddress } = prepared;
    const { walletId, targetWalletId, kind, memo } = intent;
    try {
      // The target first: without the payment, its note and its used address do no harm.
      if (targetWalletId) {
        const notes = { [attempt.txid]: { kind, memo, otherWalletId: walletId } };
        const subaddresses = targetSubaddress && [targetSubaddress];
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
