export const BLOCK_SECONDS = 120;

/** Coins can be spent from this many confirmations on. */
export const UNLOCK_CONFIRMATIONS = 10;

/** No reorg up to this depth can pay anyone twice. Mainnet's deepest replaced 18 blocks. */
export const DEEPEST_REORG = 30;

/** A transaction has at most 16 outputs, and one is the change. */
export const MAX_RECIPIENTS = 15;

/** `chainHeight` counts blocks, so a transaction in the newest block has one confirmation. */
export function confirmationsOf(height: number | null, chainHeight: number): number {
  return height === null ? 0 : Math.max(chainHeight - height, 0);
}

/** The expected wait until the chain has `height` blocks. */
export function minutesUntil(height: number, chainHeight: number): number {
  return (Math.max(height - chainHeight, 0) * BLOCK_SECONDS) / 60;
}
