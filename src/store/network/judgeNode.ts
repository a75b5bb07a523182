import { WalletError } from '../../monero/WalletError';
import type { NodeStatus } from '../../services/engine/networkCalls';

/** Honest nodes differ by a block or two, and by more during a reorg. */
const TOLERATED_LAG = 20;

/** Throws unless the node is fit to sync from. Test and sync both judge by this. */
export function judgeNode(
  status: NodeStatus,
  expected: { network: NodeStatus['network']; heightSeen: number },
): void {
  if (status.network !== expected.network) {
    throw new WalletError('nodeWrongNetwork', { network: status.network });
  }
  if (status.forkUnknown) throw new WalletError('nodeNewerFork');
  if (!status.synchronized) throw new WalletError('nodeSyncing');
  if (status.height + TOLERATED_LAG < expected.heightSeen) throw new WalletError('nodeBehind');
}
