import { POLYSEED_EPOCH } from '../seed/polyseed';
import type { SeedType } from '../seed/Seed';
import { heightBefore, likelyHeightAt, likelyTimeOf, RELEASE_TIME } from './chainTime';

/** What the phone knows of the present. Either part may be wrong. */
export interface Present {
  /** The phone's clock, in seconds. */
  readonly clock: number;
  /** What a synchronized node said, or null if none has answered. */
  readonly chainHeight: number | null;
}

/** Deeper than any reorg that a wallet survives. */
const REORG_MARGIN = 100;

/**
 * Where a wallet that is made now starts. The clock alone never moves it forward, and neither
 * does the node alone: both would have to run ahead for it to be late.
 */
export function newWalletHeight({ clock, chainHeight }: Present): number {
  if (chainHeight === null) return heightBefore(Math.min(clock, RELEASE_TIME));
  const believable = likelyHeightAt(Math.max(clock, RELEASE_TIME));
  return Math.max(0, Math.min(chainHeight, believable) - REORG_MARGIN);
}

/** The birthday for a new Polyseed, by the same rule: other wallets will start their scans there. */
export function newWalletTime({ clock, chainHeight }: Present): number {
  const byChain = chainHeight === null ? 0 : likelyTimeOf(chainHeight) - 7 * 86400;
  return Math.min(clock, Math.max(RELEASE_TIME, byChain));
}

/** Where a restore starts when the user names no point. */
export function defaultRestoreHeight(birthday: number | null): number {
  return birthday === null ? 0 : heightBefore(birthday);
}

/**
 * A start past the tip came from a wrong clock or a typo, so it says nothing about the wallet's age.
 * It falls back to the latest point that is sure for such a wallet, which on a short chain is 0.
 */
export function heightWithinChain(
  start: { height: number; seedType: SeedType; created: boolean },
  chainHeight: number,
): number {
  const candidates = [
    start.height,
    ...(start.created ? [heightBefore(RELEASE_TIME)] : []),
    ...(start.seedType === 'polyseed16' ? [heightBefore(POLYSEED_EPOCH)] : []),
  ];
  return candidates.find((height) => height <= chainHeight) ?? 0;
}
