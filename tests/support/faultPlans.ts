import fc from 'fast-check';

import { KILL_STEPS } from './killPoints';
import { xmr } from './xmr';

const NODE_FAULTS = ['none', 'dropReply', 'refuseYetRelay', 'refuse', 'hangUp'];
const REACTIONS = ['reviewPayAgain', 'startOver', 'reviewCancel', 'resend', 'wait'];

/** These cost many blocks, so each has its place in a cycle. A short run meets them all. */
const CYCLE = 25;
const EVENTS = {
  0: { event: 'mixedRings' },
  // The payment has long counted as final, and then only the app still has its bytes.
  2: {
    event: 'deepReorg',
    nodeFault: 'none',
    buried: Infinity,
    keepsPool: false,
    replaysFirst: false,
  },
  3: { event: 'split' },
  5: { event: 'vanishedInput', to: 0 },
  8: { event: 'mixedRings' },
  9: { event: 'merge' },
  11: { event: 'deepReorg', keepsPool: true },
  13: { event: 'everything' },
  19: { event: 'deepReorg' },
};

const PLAN = fc.record({
  from: fc.nat(2),
  /** 0 is a stranger, and 1 and 2 count on from the payer's wallet. */
  to: fc.nat(2),
  nodeFault: fc.constantFrom(...NODE_FAULTS),
  reaction: fc.constantFrom(...REACTIONS),
  taps: fc.constantFrom(1, 2),
  blocks: fc.nat(3),
  hasShallowReorg: fc.constantFrom(false, false, false, true, true),
  /** Of a deep reorg. */
  depth: fc.integer({ min: 11, max: 30 }),
  /** How many of its blocks come after this payment. The others hold earlier ones. */
  buried: fc.nat(12),
  keepsPool: fc.boolean(),
  replaysFirst: fc.boolean(),
  replaysNewestFirst: fc.boolean(),
  /** Further recipients of a payment, or further coins of a transfer. */
  extras: fc.constantFrom(0, 0, 1, 3),
  level: fc.constantFrom(undefined, undefined, 1, 2),
});

/** What each payment of the fault test goes through. `events` names those to keep. */
export function planPayments(count: number, seed: number, events = /./) {
  return fc.sample(fc.noBias(PLAN), { seed, numRuns: count }).map((plan, index) => {
    const special = EVENTS[index % CYCLE];
    return {
      ...plan,
      ...(special && events.test(special.event) ? special : {}),
      // Unlike those just before it, or the app would take it for a second try and make it wait.
      amount: BigInt(Math.round(Number(xmr(0.01)) * 1.2 ** (index % 13)) + index),
      memo: `Payment ${index}`,
      killAt: index % 2 ? KILL_STEPS[((index - 1) / 2) % KILL_STEPS.length] : null,
      /** Of every transaction that was signed for it. */
      txids: [],
      /** How often it ended as not paid, and was made anew. */
      timesRepaid: 0,
    };
  });
}
