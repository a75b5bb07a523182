import { WalletError } from '../../monero/WalletError';
import { putRecord } from '../../services/records/Records';
import { writeCached } from '../history/cachedRecords';
import { type Note, noteChanges } from '../history/notes';
import { inTurn } from '../ledger/inTurn';
import { storeSubaddresses } from '../receive/subaddresses';
import { requestApproval } from '../security/approval';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk, RootState } from '../types';
import { broadcastPayment, refreshPaymentRows } from './broadcastPayment';
import {
  isChecking,
  isUnseen,
  type Payment,
  PAYMENTS,
  type PreparedPayment,
  reservedKeyImages,
  TRANSACTION_KEYS,
} from './Payment';
import { selectReview, selectWalletPayments } from './paymentSelectors';
import { paymentsStored, reviewEnded, reviewMoved } from './paymentsSlice';

/** `declined`: the PIN was not given, or this was a second tap, and nothing happened. */
export type ConfirmOutcome = 'sent' | 'checking' | 'declined';

/**
 * Sends the transaction on Review, after PIN or biometrics. It rejects only while nothing has left
 * the phone: from the moment the payment is stored, the worst outcome is "checking".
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
      const id = await inTurn(services, () => dispatch(storePayment(prepared)));
      await dispatch(broadcastPayment(id, { isFirst: prepared.replaces === undefined }));
      const payment = getState().payments.byId[id];
      return payment && isChecking(payment) ? 'checking' : 'sent';
    } finally {
      dispatch(reviewEnded({ request }));
      dispatch(syncRequested());
    }
  };

const storePayment =
  (prepared: PreparedPayment): AppThunk<Promise<string>> =>
  async (dispatch, getState, services) => {
    const { intent, attempt, sealedTransactionKey, targetSubaddress, alsoStore = [] } = prepared;
    const { walletId, targetWalletId, kind, address, alias, linkId, memo } = intent;
    const { txid, amount, cancels } = attempt;
    const payment = paymentOf(prepared, getState(), services.clock.now());
    const note: Note = cancels
      ? { kind: 'cancel', memo }
      : { kind, memo, amount, address, alias, linkId, otherWalletId: targetWalletId };

    try {
      if (targetWalletId && targetSubaddress) {
        await dispatch(storeSubaddresses(targetWalletId, [targetSubaddress]));
      }
      const targetNote = { [txid]: { kind, memo, otherWalletId: walletId } };
      await writeCached(services, [
        putRecord(PAYMENTS, walletId, payment.id, payment),
        putRecord(TRANSACTION_KEYS, walletId, txid, sealedTransactionKey),
        ...(await noteChanges(services, walletId, { [txid]: note })),
        ...(targetWalletId ? await noteChanges(services, targetWalletId, targetNote) : []),
        ...alsoStore,
      ]);
    } catch {
      throw new WalletError('paymentNotSaved');
    }
    dispatch(paymentsStored({ put: [payment] }));
    await dispatch(refreshPaymentRows(payment));
    return payment.id;
  };

function paymentOf(prepared: PreparedPayment, state: RootState, now: number): Payment {
  const { intent, attempt, replaces } = prepared;
  // Stored as unanswered, which is the truth if the app is killed before the node replies.
  const unsent = {
    acceptedAt: null,
    doubt: { code: 'paymentUnanswered' },
    wasInDoubt: true,
  } as const;

  if (replaces !== undefined) {
    const earlier = state.payments.byId[replaces];
    if (!earlier || !isUnseen(earlier)) throw new WalletError('paymentSettled');
    return { ...earlier, ...unsent, attempts: [...earlier.attempts, attempt] };
  }
  const reserved = reservedKeyImages(selectWalletPayments(state, intent.walletId));
  if (attempt.keyImages.some((keyImage) => reserved.includes(keyImage))) {
    throw new WalletError('paymentOutdated');
  }
  return {
    id: attempt.txid,
    intent,
    createdAt: now,
    attempts: [attempt],
    ...unsent,
    seen: null,
    overtaken: false,
    ended: false,
  };
}
