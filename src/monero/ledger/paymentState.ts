// A payment's state follows from the chain and the pool each time. Transactions never expire, and a
// node can refuse one and still relay it, so only the chain ends a payment, and a reorg reopens it.
import { confirmationsOf, DEEPEST_REORG, UNLOCK_CONFIRMATIONS } from '../chain';
import { type Problem, WalletError } from '../WalletError';
import type { ChainTransaction, Coin, WalletFacts } from './facts';
import {
  type Attempt,
  type Input,
  inputKey,
  isOutgoing,
  liveAttempt,
  newestAttempt,
  payingAttempt,
  type Payment,
} from './Payment';

/**
 * `overtakenElsewhere`: what spent its input may be an attempt of its own, from another phone.
 * `dropped`: the user gave up waiting for its signature, and no block has made it void yet.
 */
export type NotPaidCause =
  'cancelled' | 'overtaken' | 'overtakenElsewhere' | 'inputLost' | 'dropped';

export type PaymentState =
  /** It is in the pool, or a node has just accepted it. */
  | { status: 'pending'; attempt: Attempt; isInPool: boolean }
  /** Nothing shows it, and it can still be mined. */
  | { status: 'checking'; attempt: Attempt; reason: Problem }
  /** `attempt` is the cancellation, which is in doubt if there is a reason. */
  | { status: 'cancelling'; attempt: Attempt; isInPool: boolean; reason: Problem | null }
  | { status: 'confirmed'; attempt: Attempt; height: number }
  /** `height` is that of the block that decided it, or where the input was first missed. */
  | { status: 'notPaid'; attempt: Attempt; cause: NotPaidCause; height: number };

export interface TrackedPayment {
  payment: Payment;
  state: PaymentState;
  memo: string;
}

/** The look-ups that the states need, over the transactions of a digest and a pool. */
export function indexChain({ digest, head }: Pick<WalletFacts, 'digest' | 'head'>) {
  const heights = new Map<string, number>();
  const coins = new Map<string | null, Coin>();
  const spenders = new Map<string, ChainTransaction>();
  const linkCoins = new Set<string | undefined>();
  for (const transaction of digest.transactions) {
    heights.set(transaction.txid, transaction.height ?? 0);
    linkCoins.add(transaction.link?.keyImage);
    for (const coin of transaction.coins) coins.set(coin.keyImage, coin);
    for (const keyImage of inputsOf(transaction)) spenders.set(keyImage, transaction);
  }
  return {
    heights,
    spenders,
    /** Of the links that the wallet funded. */
    linkCoins,
    pooled: new Set(head.pool.map(({ txid }) => txid)),
    /** Undefined if the chain no longer has the coin where it was signed for. */
    coinFor({ keyImage, outputIndex }: Input): Coin | undefined {
      const coin = coins.get(keyImage);
      return outputIndex === undefined || coin?.outputIndex === outputIndex ? coin : undefined;
    },
  };
}

export type ChainIndex = ReturnType<typeof indexChain>;

export function inputsOf({ spends = [], linkSpends = [] }: ChainTransaction): string[] {
  return spends.map(({ keyImage }) => keyImage).concat(linkSpends);
}

/** The wallet cannot see the coin that a claim spends, so it never misses that one. */
export function missingInputs(payment: Payment, attempt: Attempt, chain: ChainIndex): Input[] {
  if (isOutgoing(payment)) return attempt.inputs.filter((input) => !chain.coinFor(input));
  const isReclaim = payment.intent.kind === 'reclaim';
  // Nor does it see what else was paid to the address of its own link.
  const hasFunding = attempt.inputs.some(({ keyImage }) => chain.linkCoins.has(keyImage));
  return isReclaim && !hasFunding ? attempt.inputs : [];
}

export function trackPayments(facts: WalletFacts, chain = indexChain(facts)): TrackedPayment[] {
  return facts.payments.map((payment) => ({
    payment,
    state: stateOf(payment, facts, chain),
    memo: facts.notes[payment.id]?.memo ?? payment.intent.memo,
  }));
}

function stateOf(
  payment: Payment,
  { head, payments }: WalletFacts,
  chain: ChainIndex,
): PaymentState {
  const paying = payingAttempt(payment);
  for (const attempt of payment.attempts) {
    const height = chain.heights.get(attempt.txid);
    if (height === undefined) continue;
    return attempt.cancels
      ? { status: 'notPaid', attempt: paying, cause: 'cancelled', height }
      : { status: 'confirmed', attempt, height };
  }

  // A rival in the pool decides nothing: ours could still be mined in its place.
  const takenAt = paying.inputs.flatMap(
    ({ keyImage }) => chain.spenders.get(keyImage)?.height ?? [],
  );
  const missing = missingInputs(payment, paying, chain);
  const lostAt = Math.min(...missing.map((input) => head.lostInputs[inputKey(input)] ?? Infinity));
  if (head.height >= lostAt + UNLOCK_CONFIRMATIONS) {
    return { status: 'notPaid', attempt: paying, cause: 'inputLost', height: lostAt };
  }
  if (takenAt.length > 0) {
    const isOurs = ({ keyImage }: Input) =>
      payments.some(({ attempts }) =>
        attempts.some((it) => it.txid === chain.spenders.get(keyImage)?.txid),
      );
    const hasUnknownTwin =
      (payment.isImported && isOutgoing(payment)) ||
      (payment.attempts[0].unsigned !== undefined && !paying.inputs.some(isOurs));
    const cause = hasUnknownTwin ? 'overtakenElsewhere' : 'overtaken';
    return { status: 'notPaid', attempt: paying, cause, height: Math.min(...takenAt) };
  }

  // A node keeps the transactions of replaced blocks in its pool, also those that are now void.
  const pooled = payment.attempts.find(
    (it) => chain.pooled.has(it.txid) && missingInputs(payment, it, chain).length === 0,
  );
  const attempt = pooled ?? liveAttempt(payment);
  if (!attempt)
    return { status: 'notPaid', attempt: paying, cause: 'dropped', height: head.height };
  const isInPool = pooled !== undefined;
  const isVoid = missingInputs(payment, attempt, chain).length > 0;
  const reason = isInPool ? null : reasonFor(payment, attempt, isVoid);
  if (attempt.cancels) return { status: 'cancelling', attempt, isInPool, reason };
  return reason
    ? { status: 'checking', attempt, reason }
    : { status: 'pending', attempt, isInPool };
}

const INPUT_LOST: Problem = { code: 'paymentInputLost' };
const RETURNED: Problem = { code: 'paymentReturned' };
const AWAITS_SCAN: Problem = { code: 'paymentAwaitsScan' };
const UNSIGNED: Problem = { code: 'paymentUnsigned' };
const PAID_ANEW: Problem = { code: 'paymentPaidAnew' };

/** Why an attempt that the node does not list is in doubt, if it is. */
function reasonFor(
  payment: Payment,
  { cancels, unsigned }: Attempt,
  isVoid: boolean,
): Problem | null {
  if (payment.awaitsScan) return AWAITS_SCAN;
  if (isVoid) return INPUT_LOST;
  if (unsigned) return UNSIGNED;
  if (cancels) return payment.doubt;
  return payment.wasGivenUp ? RETURNED : payment.wasPaidAnew ? PAID_ANEW : payment.doubt;
}

/** It is not paid, and the app no longer guards against a reorg that would change that. */
export function isGivenUp(state: PaymentState, chainHeight: number): boolean {
  return (
    state.status === 'notPaid' &&
    (state.cause === 'inputLost' || confirmationsOf(state.height, chainHeight) > DEEPEST_REORG)
  );
}

/** It can still be mined on the present chain. */
export function isOpen({ status }: PaymentState): boolean {
  return status !== 'confirmed' && status !== 'notPaid';
}

/** It is open, and the node does not list it. */
export function isUnseen(state: PaymentState): boolean {
  return isOpen(state) && !('isInPool' in state && state.isInPool);
}

/** Why its newest bytes should be posted again, if they should. */
export function doubtOf(state: PaymentState): Problem | null {
  return 'reason' in state ? state.reason : null;
}

export function awaitsSignature(state: PaymentState): boolean {
  return doubtOf(state) === UNSIGNED;
}

export function isDropped(state: PaymentState): boolean {
  return state.status === 'notPaid' && state.cause === 'dropped';
}

/** Why a way out that was offered a moment ago is closed. */
export function notInDoubt(state: PaymentState | undefined): WalletError {
  if (state?.status === 'notPaid') return new WalletError('paymentEnded');
  return new WalletError((state && doubtOf(state)?.code) ?? 'paymentSettled');
}

/** What the user can do about a payment in doubt. None of it can pay twice. */
export function waysOut({ payment, state }: TrackedPayment) {
  const reason = doubtOf(state);
  if (!reason) return undefined;
  const isReady = reason !== INPUT_LOST && reason !== AWAITS_SCAN && reason !== UNSIGNED;
  const canCancel = isOutgoing(payment) && isReady;
  const canResend = isReady && reason !== RETURNED && reason !== PAID_ANEW;
  return {
    reason,
    canResend,
    canCancel,
    // A link's key comes from the inputs of its first transaction. A dropped cancellation may be signed.
    canPayAgain:
      canCancel &&
      canResend &&
      !newestAttempt(payment).cancels &&
      state.status === 'checking' &&
      payment.intent.kind !== 'link',
    isPaused: payment.isPaused === true,
  };
}

export type WaysOut = NonNullable<ReturnType<typeof waysOut>>;
