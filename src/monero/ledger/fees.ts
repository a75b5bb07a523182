import type { AtomicText } from '../amount';

/** Monero's own, from the slowest to the fastest. */
export const FEE_LEVELS = [1, 2, 3, 4] as const;

export type FeeLevel = (typeof FEE_LEVELS)[number];

export interface FeeQuote {
  /** With one input. */
  fee: AtomicText;
  feePerInput: AtomicText;
}

export interface FeeQuotes {
  /** What `wallet2` would choose now, by the node's backlog and how full the blocks are. */
  automaticLevel: FeeLevel;
  /** Null where the node asks more than the ceiling. `blocksAhead` in its pool pay as much or more. */
  levels: ((FeeQuote & { blocksAhead: number | null }) | null)[];
}

/** Atomic units a byte at the lowest level, and each level's multiple of that. */
const USUAL_RATE = 20_000;
const LEVEL_FACTORS = [1, 4, 16, 200] as const;

/** Monero's rates only fall as blocks grow, so the margin is for rounding alone. */
const MARGIN = 1.25;

/** `wallet2` itself would pay whatever a node asks. */
export function feeCeilings(usualRate = USUAL_RATE): number[] {
  return LEVEL_FACTORS.map((factor) => usualRate * factor * MARGIN);
}

export function feeFor({ fee, feePerInput }: FeeQuote, inputs: number): bigint {
  return BigInt(fee) + BigInt(feePerInput) * BigInt(inputs - 1);
}

/** Of the dearest level that wallets choose by themselves. */
export function normalFeeRate(usualRate = USUAL_RATE): number {
  return usualRate * LEVEL_FACTORS[1];
}

export function needsSecondLook(fee: bigint, amount: bigint): boolean {
  return fee * 10n > amount;
}
