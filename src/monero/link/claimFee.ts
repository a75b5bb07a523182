import { type AtomicText, atomicText } from '../amount';
import { normalFeeRate } from '../ledger/fees';

/** A claim has one input and two outputs, which weigh about 1,540. */
const CLAIM_WEIGHT = 1600n;

/**
 * What a sender prepays: a claim at the dearest level that wallets choose by themselves. It is the
 * same for every link, so the recipient and a restored wallet can tell it from the link's amount.
 */
export function claimFeeAt(usualRate?: number): AtomicText {
  return atomicText(CLAIM_WEIGHT * BigInt(normalFeeRate(usualRate)));
}
