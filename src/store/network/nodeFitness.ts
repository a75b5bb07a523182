import { BLOCK_SECONDS } from '../../monero/chain';
import { WalletError } from '../../monero/WalletError';
import type { NodeStatus } from '../../services/engine/networkCalls';
import type { NewerFork } from './networkSlice';

/** Honest nodes differ by a block or two, and by more during a reorg. */
export const TOLERATED_LAG = 20;

/** Up to here a wallet steps back to a shorter chain by itself, since it may have been lied to. */
export const DEEPEST_UNDO = 100;

/** No block for an hour is past all chance. The rest is for the clocks of miners and of the phone. */
const STALE_MS = 3 * 3600_000;

export const blocksDueIn = (milliseconds: number) =>
  Math.max(0, milliseconds) / 1000 / BLOCK_SECONDS;

/** `blockTime` is the date of a chain's newest block, in seconds. */
export const isStale = (blockTime: number | null, now: number): blockTime is number =>
  blockTime !== null && now - blockTime * 1000 > STALE_MS;

/**
 * A chain that missed a fork stands still or crawls. So one that knows of no fork, and has gone on at
 * half the usual pace or more, shows that the fork was made up.
 */
export const disprovesFork = (status: NodeStatus, fork: NewerFork, now: number) =>
  status.newestKnownFork > fork.newestKnownFork ||
  (!status.forkUnknown && status.height > fork.height + blocksDueIn(now - fork.time) / 2);

interface Expected {
  network: NodeStatus['network'];
  lowestHeight: number;
  newerFork: NewerFork | null;
  now: number;
}

/** Throws unless the node is fit to sync from. Test and sync both judge by this. */
export function requireFitNode(status: NodeStatus, expected: Expected): void {
  const { network, lowestHeight, newerFork, now } = expected;
  if (status.network !== network) {
    throw new WalletError('nodeWrongNetwork', { network: status.network });
  }
  if (status.forkUnknown || (newerFork && !disprovesFork(status, newerFork, now))) {
    throw new WalletError('nodeNewerFork');
  }
  if (!status.synchronized) throw new WalletError('nodeSyncing');
  if (status.height < lowestHeight) throw new WalletError('nodeBehind');
}
