// The transactions that are in no block of the wallet's yet: those in the pool, and those that our
// payments are expected to become. No two of them, and none with the chain, spend the same coin.
import { atomicText } from '../amount';
import type { ChainTransaction, WalletFacts } from './facts';
import { amountOf, type Attempt, isOutgoing, keyImagesOf, type Payment } from './Payment';
import {
  awaitsSignature,
  type ChainIndex,
  doubtOf,
  inputsOf,
  isUnseen,
  missingInputs,
  type TrackedPayment,
} from './paymentState';

export function unminedTransactions(
  { head }: WalletFacts,
  chain: ChainIndex,
  payments: readonly TrackedPayment[],
): ChainTransaction[] {
  const voided = new Set(
    payments.flatMap(({ payment }) =>
      payment.attempts
        .filter((attempt) => missingInputs(payment, attempt, chain).length > 0)
        .map(({ txid }) => txid),
    ),
  );
  // Money out counts as gone while in doubt, and money in does not count yet.
  const expected = payments
    .filter(({ payment, state }) => isUnseen(state) && (isOutgoing(payment) || !doubtOf(state)))
    .map(({ payment, state }) => expectedTransaction(payment, state.attempt, chain));

  const taken = new Set<string>();
  return [...head.pool, ...expected].filter((transaction) => {
    const inputs = inputsOf(transaction);
    const isTaken = (keyImage: string) => taken.has(keyImage) || chain.spenders.has(keyImage);
    if (voided.has(transaction.txid) || inputs.some(isTaken)) return false;
    for (const keyImage of inputs) taken.add(keyImage);
    return true;
  });
}

function expectedTransaction(payment: Payment, attempt: Attempt, chain: ChainIndex) {
  const spends = attempt.inputs.flatMap((input) => {
    const coin = chain.coinFor(input);
    return coin ? { keyImage: input.keyImage, amount: coin.amount, account: coin.account } : [];
  });
  return {
    ...outlineOf(payment, attempt),
    coins: attempt.coins.map((coin) => ({ ...coin, keyImage: null })),
    ...(isOutgoing(payment) ? { spends } : { linkSpends: keyImagesOf(attempt) }),
  };
}

/** An attempt as a transaction that does nothing. */
export function outlineOf({ createdAt }: Payment, { txid, fee }: Attempt): ChainTransaction {
  return { txid, height: null, timestamp: createdAt / 1000, fee, coins: [] };
}

export interface Arrival extends TrackedPayment {
  transaction: ChainTransaction;
}

/** Transfers from our other wallets show here at once, until this wallet's own scan has them. */
export function arrivalsOf(
  { head }: WalletFacts,
  chain: ChainIndex,
  transfersIn: readonly TrackedPayment[],
): Arrival[] {
  return transfersIn.flatMap((transfer) => {
    const { payment, state } = transfer;
    const isFound = payment.attempts.some(
      ({ txid }) => chain.heights.has(txid) || chain.pooled.has(txid),
    );
    const isComing =
      state.status === 'confirmed'
        ? state.height >= head.height
        : state.status === 'pending' || (state.status === 'checking' && !awaitsSignature(state));
    if (isFound || !isComing || payment.awaitsScan) return [];
    const amount = atomicText(amountOf(state.attempt));
    const coins = [{ keyImage: null, amount, account: 0, index: 0 }];
    return { ...transfer, transaction: { ...outlineOf(payment, state.attempt), coins } };
  });
}

/** Orders transactions by when this phone first knew of them, so that a block does not shuffle rows. */
export function byFirstSight(pool: readonly ChainTransaction[], payments: readonly Payment[]) {
  const times = new Map(pool.map(({ txid, timestamp }) => [txid, timestamp * 1000]));
  for (const { attempts, createdAt } of payments) {
    for (const { txid } of attempts) times.set(txid, createdAt);
  }
  return (first: { txid: string }, second: { txid: string }): number => {
    const [a = Infinity, b = Infinity] = [times.get(first.txid), times.get(second.txid)];
    if (a !== b) return a < b ? -1 : 1;
    return a === Infinity ? 0 : first.txid < second.txid ? -1 : 1;
  };
}
