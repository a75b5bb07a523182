import { effectOf } from './coins';
import type { ChainTransaction } from './facts';

/**
 * Whether one wallet's transaction paid another wallet and nobody else. `ours` and `theirs` are the
 * same transaction as each sees it, in either role.
 */
export function isTransferBetween(ours: ChainTransaction, theirs: ChainTransaction): boolean {
  const [paying, paid] = ours.spends ? [ours, theirs] : [theirs, ours];
  const received = effectOf(paid);
  return !!paying.spends && received > 0n && received === -effectOf(paying) - BigInt(paying.fee);
}
