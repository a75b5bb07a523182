/** A claim has one input and two outputs, which weigh about 1,540. */
const CLAIM_WEIGHT = 1600n;

/** The step from Monero's lowest fee rate to the one that wallets choose when blocks are full. */
const RATE_MARGIN = 4n;

/** What a sender prepays, from the fee rate of the funding. The recipient keeps what is left of it. */
export function claimFeeFor(fee: bigint, weight: number): bigint {
  return (fee / BigInt(weight)) * CLAIM_WEIGHT * RATE_MARGIN;
}
