import { isOutgoing, liveAttempt, type Payment } from '../../monero/ledger/Payment';
import { isUnseen, waysOut } from '../../monero/ledger/paymentState';
import type { Problem } from '../../monero/WalletError';
import type { BroadcastAnswer } from '../../services/engine/paymentCalls';
import { changeLedger } from '../ledger/changeLedger';
import { selectPayment, selectView } from '../ledger/ledgerSelectors';
import { tipReached } from '../sync/syncSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { paymentPosted, selectReview } from './paymentsSlice';

const RESEND_MS = 30_000;

export function listenForPayments(startListening: StartListening): void {
  // Right after settling at the tip, so that nothing mined is posted again.
  startListening({
    actionCreator: tipReached,
    async effect({ payload: { walletId, settled } }, { dispatch, getState, extra: { clock } }) {
      for (const tracked of settled ? selectView(getState(), walletId).payments : []) {
        const ways = waysOut(tracked);
        const postedAt = getState().payments.postedAt[tracked.payment.id];
        const isDue =
          postedAt !== null && Math.abs(clock.now() - (postedAt ?? -Infinity)) >= RESEND_MS;
        if (ways?.canResend && !ways.isPaused && isDue)
          await dispatch(broadcastPayment(tracked.payment.id));
      }
    },
  });

  startListening({
    predicate: (_action, now, before) =>
      selectReview(before)?.step === 'preparing' && selectReview(now) === null,
    effect: (_action, { extra: { engine } }) => engine.cancelPayments(),
  });

  // Several transactions can take minutes, and the phone's own lock would drop them.
  startListening({
    predicate: (_action, now, before) => isWorkingThrough(now) !== isWorkingThrough(before),
    effect: (_action, { getState, extra: { background } }) =>
      background.keepAwake(isWorkingThrough(getState()), 'payment'),
  });
}

const isWorkingThrough = (state: RootState) => selectReview(state)?.progress !== undefined;

/** Posts a stored payment's newest bytes, unchanged, through the node in use, and notes the answer. */
export const broadcastPayment =
  (id: string, { isFirst = false } = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const posted = selectPayment(getState(), id);
    if (!posted || !isUnseen(posted.state) || waysOut(posted)?.canResend === false) return;
    const { blob, txid } = posted.state.attempt;

    dispatch(paymentPosted({ id, at: null }));
    const answer = await services.background
      .finish(services.engine.broadcast({ blob }))
      .catch(() => null);
    dispatch(paymentPosted({ id, at: services.clock.now() }));

    await dispatch(
      changeLedger(posted.payment.intent.walletId, () => {
        const current = selectPayment(getState(), id);
        if (!current || liveAttempt(current.payment)?.txid !== txid) return null;
        const isWaiting = isUnseen(current.state);
        const payment = isWaiting
          ? withAnswer(current.payment, answer, services.clock.now())
          : current.payment;
        return {
          payment: isFirst ? { ...payment, wasInDoubt: isWaiting && !answer?.accepted } : payment,
        };
      }),
      // If this write fails the payment stays "checking", which is safe. An error would invite a second payment.
    ).catch(() => undefined);
  };

function withAnswer(payment: Payment, answer: BroadcastAnswer | null, now: number): Payment {
  if (!answer?.accepted) return { ...payment, doubt: doubtAfter(payment, answer) };
  // A node that accepted it before and still does not list it has earned no more trust.
  return payment.acceptedAt === null
    ? { ...payment, acceptedAt: now, doubt: null }
    : { ...payment, doubt: { code: 'paymentUnseen' } };
}

function doubtAfter(
  payment: Payment,
  refusal: Extract<BroadcastAnswer, { accepted: false }> | null,
): Problem {
  if (!refusal) return { code: 'paymentUnanswered' };
  if (refusal.reason === 'doubleSpend') {
    return { code: isOutgoing(payment) ? 'paymentDoubleSpend' : 'linkUsed' };
  }
  return { code: refusal.reason === 'feeTooLow' ? 'paymentFeeTooLow' : 'paymentRefused' };
}
