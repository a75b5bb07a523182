// Which of a locked wallet's findings are payments to it. Without the spend key it has no key image for
// a new coin, so it cannot see that coin spent, and the change of such a spend looks like income.
import { UNLOCK_CONFIRMATIONS } from '../chain';
import { timeLockOf } from './coins';
import type { ChainChanges, ChainTransaction, WalletFacts } from './facts';

/** Those that the user has not seen. A wallet that was never at the tip has only its past to find. */
export function unseenIncome({ head, digest }: WalletFacts, { added, pool }: ChainChanges) {
  if (head.asOf === null) return [];
  const seen = new Set([...head.pool, ...digest.transactions].map(({ txid }) => txid));
  return [...added, ...pool].filter(
    (it) =>
      !seen.has(it.txid) &&
      (it.height ?? Infinity) >= head.height &&
      it.coins.length > 0 &&
      !it.spends &&
      !it.linkSpends &&
      timeLockOf(it, head) === undefined,
  );
}

/** Change always goes to an account's first address, and a mined reward, which has no fee, is none. */
export function looksLikeChange({ coins, fee }: ChainTransaction): boolean {
  return fee !== '0' && coins.some(({ index }) => index === 0);
}

/** Whether the wallet could have spent a coin in this transaction without seeing it. */
export function mayHideSpend(
  { height }: ChainTransaction,
  { digest }: WalletFacts,
  whole: ChainChanges,
): boolean {
  const oldEnough = (height ?? whole.height) - UNLOCK_CONFIRMATIONS;
  return (
    digest.missesInputs ||
    whole.added.some(
      (it) =>
        (it.height ?? Infinity) <= oldEnough && it.coins.some(({ keyImage }) => keyImage === null),
    )
  );
}
