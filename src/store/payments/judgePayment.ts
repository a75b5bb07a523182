import { confirmationsOf, UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import type { ReservedOutput } from '../../services/engine/walletCalls';
import type { Attempt, Payment } from './Payment';

/** A node keeps a new transaction out of its public pool while Dandelion++ hides its origin. */
export const ACCEPTED_GRACE_MS = 2 * 60_000;

const UNSEEN = { code: 'paymentUnseen' } as const;

/** The payment as the node's tip shows it. Only the chain can end one: no answer or time-out does. */
export function judgePayment(
  payment: Payment,
  chain: { height: number; reserved: readonly ReservedOutput[] },
  now: number,
): Payment {
  if (payment.ended) return payment;
  const spends = new Map(chain.reserved.map(({ keyImage, spentBy }) => [keyImage, spentBy]));
  const spendsOf = (attempt: Attempt) =>
    attempt.keyImages.flatMap((keyImage) => spends.get(keyImage) ?? []);
  const everyAttemptIsSpent = (confirmations: number) =>
    payment.attempts.every((attempt) =>
      spendsOf(attempt).some(
        ({ height }) => confirmationsOf(height, chain.height) >= confirmations,
      ),
    );

  const own = payment.attempts.flatMap((attempt) =>
    spendsOf(attempt).filter(({ txid }) => txid === attempt.txid),
  );
  const seen = own.find(({ height }) => height !== null) ?? own[0] ?? null;
  // A rival in the pool decides nothing: ours could still be mined in its place.
  const overtaken = (seen?.height ?? null) === null && everyAttemptIsSpent(1);
  const isOverdue =
    payment.seen !== null ||
    payment.acceptedAt === null ||
    Math.abs(now - payment.acceptedAt) > ACCEPTED_GRACE_MS;
  const doubt = seen ? null : (payment.doubt ?? (isOverdue ? UNSEEN : null));

  return {
    ...payment,
    seen: overtaken ? null : seen,
    overtaken,
    doubt,
    wasInDoubt: payment.wasInDoubt || doubt !== null,
    ended: everyAttemptIsSpent(UNLOCK_CONFIRMATIONS),
  };
}

/**
 * Short of the tip, the chain decides nothing and the pool may not have been read. A payment that the
 * wallet has lost sight of is counted from its record again.
 */
export function judgeInMidScan(payment: Payment, reserved: readonly ReservedOutput[]): Payment {
  const { ended, seen } = payment;
  const isLost = !ended && seen && !reserved.some(({ spentBy }) => spentBy?.txid === seen.txid);
  return isLost ? { ...payment, seen: null } : payment;
}
