// A payment whose record was damaged may still be mined, and nothing says whom it pays. The wallet
// may pay again once every coin that it could spend is spent, and no reorg can undo that.
import { confirmationsOf, DEEPEST_REORG } from '../chain';
import { unspentCoins } from './coins';
import type { ChainHead, ChainTransaction, WalletFacts } from './facts';
import type { ChainIndex } from './paymentState';

const isFinal = (transaction: ChainTransaction | undefined, head: ChainHead) =>
  confirmationsOf(transaction?.height ?? null, head.height) > DEEPEST_REORG;

/** What is spendable now, and what a reorg could make so again. */
export function suspectsIn(all: readonly ChainTransaction[], head: ChainHead): string[] {
  return unspentCoins(
    all.map((it) => (isFinal(it, head) ? it : { ...it, spends: [] })),
    head,
  )
    .filter(({ unlockHeight }) => unlockHeight <= head.height)
    .flatMap(({ keyImage }) => keyImage ?? []);
}

/** Undefined unless a lost payment keeps the wallet from paying. */
export function lostPaymentOf({ losses, head }: WalletFacts, chain: ChainIndex) {
  if (!losses.payments) return undefined;
  if (!losses.payments.suspects) return { toMove: [], isMoved: false };
  const open = losses.payments.suspects.filter(
    (keyImage) => chain.coinFor({ keyImage }) && !isFinal(chain.spenders.get(keyImage), head),
  );
  const toMove = open.filter((keyImage) => !chain.spenders.has(keyImage));
  return open.length > 0 ? { toMove, isMoved: toMove.length === 0 } : undefined;
}
