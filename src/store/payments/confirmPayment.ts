import { requestApproval } from '../security/approval';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import {
  reviewAdvanced,
  reviewEnded,
  reviewMoved,
  selectReview,
  transactionsOf,
} from './paymentsSlice';
import { sendPayment } from './sendPayment';

/**
 * `declined`: the PIN was not given, or this was a second tap, and nothing happened.
 * `partly`: of several transactions, the later ones were neither stored nor sent.
 * `unsigned`: it is stored, and awaits an offline signer.
 */
export type ConfirmOutcome = 'sent' | 'checking' | 'partly' | 'unsigned' | 'declined';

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
        const outcome = await dispatch(sendPayment(next)).catch((error: unknown) =>
          done === 0 ? Promise.reject(error) : ('partly' as const),
        );
        if (outcome === 'checking' && next.attempt.unsigned) continue;
        if (outcome !== 'sent') return done < all.length - 1 ? 'partly' : outcome;
      }
      return prepared.attempt.unsigned ? 'unsigned' : 'sent';
    } finally {
      dispatch(reviewEnded({ request }));
      dispatch(syncRequested());
    }
  };
