import type { Problem } from '../../monero/WalletError';
import type { BroadcastAnswer } from '../../services/engine/paymentCalls';
import { putRecord } from '../../services/records/Records';
import { refreshHistory } from '../history/readHistory';
import { inTurn } from '../ledger/inTurn';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { isChecking, isOutgoing, isUnseen, newestAttempt, type Payment, PAYMENTS } from './Payment';
import { selectWalletPayments } from './paymentSelectors';
import { paymentsStored } from './paymentsSlice';

const RESEND_MS = 30_000;

/** When each payment was last posted since the app started. Infinity while a post is under way. */
const postedAtOf = perStore(() => new Map<string, number>());

/** Posts a stored payment's newest bytes, unchanged, through the node in use, and notes the answer. */
export const broadcastPayment =
  (paymentId: string, { isFirst = false } = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const payment = getState().payments.byId[paymentId];
    if (!payment || !isUnseen(payment)) return;
    const { blob, txid } = newestAttempt(payment);

    postedAtOf(services).set(paymentId, Infinity);
    const answer = await services.engine.broadcast({ blob }).catch(() => null);
    postedAtOf(services).set(paymentId, services.clock.now());

    await inTurn(services, async () => {
      const current = getState().payments.byId[paymentId];
      if (!current || newestAttempt(current).txid !== txid) return;
      const next = isUnseen(current) ? withAnswer(current, answer, services.clock.now()) : current;
      const answered = isFirst ? { ...next, wasInDoubt: isChecking(next) } : next;
      await services.records.write([
        putRecord(PAYMENTS, current.intent.walletId, paymentId, answered),
      ]);
      dispatch(paymentsStored({ put: [answered] }));
      await dispatch(refreshPaymentRows(answered));
      // If this write fails the payment stays "checking", which is safe. An error would invite a second payment.
    }).catch(() => undefined);
  };

/** Call it when the wallet has just settled at the tip, so that nothing mined is posted again. */
export const resendPayments =
  (walletId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    for (const payment of selectWalletPayments(getState(), walletId).filter(isChecking)) {
      const postedAt = postedAtOf(services).get(payment.id) ?? -Infinity;
      const isDue = postedAt !== Infinity && Math.abs(services.clock.now() - postedAt) >= RESEND_MS;
      if (isDue) await dispatch(broadcastPayment(payment.id));
    }
  };

export const refreshPaymentRows =
  ({ intent }: Payment): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const walletIds = [intent.walletId, ...(intent.targetWalletId ? [intent.targetWalletId] : [])];
    // The payment goes on even if its rows cannot be drawn.
    await Promise.allSettled(walletIds.map((walletId) => dispatch(refreshHistory(walletId))));
  };

function withAnswer(payment: Payment, answer: BroadcastAnswer | null, now: number): Payment {
  if (!answer?.accepted) return { ...payment, doubt: doubtOf(payment, answer) };
  // A node that accepted it before and still does not list it has earned no more trust.
  return payment.acceptedAt === null
    ? { ...payment, acceptedAt: now, doubt: null }
    : { ...payment, doubt: { code: 'paymentUnseen' } };
}

function doubtOf(
  payment: Payment,
  refusal: Extract<BroadcastAnswer, { accepted: false }> | null,
): Problem {
  if (!refusal) return { code: 'paymentUnanswered' };
  if (refusal.reason === 'doubleSpend') {
    return { code: isOutgoing(payment) ? 'paymentDoubleSpend' : 'linkUsed' };
  }
  return { code: refusal.reason === 'feeTooLow' ? 'paymentFeeTooLow' : 'paymentRefused' };
}
