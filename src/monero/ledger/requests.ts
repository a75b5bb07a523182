// A request stays with its subaddress, and what came for it follows from the chain.
import { indexKey } from './addressBook';
import { effectOf, timeLockOf } from './coins';
import type { ChainHead, ChainTransaction, Request, Subaddress } from './facts';

export interface Takings {
  /** Coins that their sender has locked for long are left out, since they pay for nothing. */
  amount: bigint;
  /** Some of it is in no block yet. */
  isPending: boolean;
}

export const NO_TAKINGS: Takings = { amount: 0n, isPending: false };

/** By `indexKey`. */
export function takingsIn(transactions: readonly ChainTransaction[], head: ChainHead) {
  const takings = new Map<string, Takings>();
  for (const transaction of transactions) {
    if (timeLockOf(transaction, head) !== undefined) continue;
    for (const coin of transaction.coins) {
      const { amount, isPending } = takings.get(indexKey(coin)) ?? NO_TAKINGS;
      takings.set(indexKey(coin), {
        amount: amount + effectOf({ ...transaction, coins: [coin], spends: [] }),
        isPending: isPending || transaction.height === null,
      });
    }
  }
  return takings;
}

/** Zero once it is paid, and for a request without an amount. */
export function missingOf({ amount }: Request, takings: Takings): bigint {
  const missing = BigInt(amount ?? 0) - takings.amount;
  return missing > 0n ? missing : 0n;
}

/** The description also becomes the label, unless the user has written one of their own. */
export function withRequest(entry: Subaddress, request: Request | null): Subaddress {
  const isOwnLabel = entry.label !== '' && entry.label !== entry.request?.description;
  return { ...entry, request, label: request && !isOwnLabel ? request.description : entry.label };
}
