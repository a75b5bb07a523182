import { hasCode, toProblem, WalletError } from '../../monero/WalletError';
import type { NodeEndpoint, NodeStatus } from '../../services/engine/networkCalls';
import { selectScanHeight } from './syncSelectors';
import { chainHeightSeen } from './syncSlice';
import type { AppThunk, RootState } from '../types';
import { applyNetwork } from '../network/applyNetwork';
import { judgeNode } from '../network/judgeNode';
import { nodeChecked, nodeRead, testsChanged } from '../network/networkSlice';
import type { NodeEntry } from '../network/NodeEntry';
import { nodeInUse } from '../network/nodeList';

/** Probes and judges the node in use, and shows or clears its fault. Rejects with that fault. */
export const checkNode =
  (): AppThunk<Promise<NodeStatus>> => async (dispatch, getState, services) => {
    const applied = dispatch(applyNetwork());
    const { network } = getState();
    const isCurrent = () => getState().network.revision === network.revision;
    try {
      await applied;
      const url = nodeInUse(network, services.config)?.url;
      if (!network.allowed || !url) throw new WalletError('offline');
      const status = await dispatch(probe());
      if (!isCurrent()) throw new WalletError('networkChanged');
      dispatch(nodeRead({ url, height: status.height, latencyMs: status.latencyMs }));
      dispatch(nodeChecked(null));
      dispatch(chainHeightSeen(status.height));
      return status;
    } catch (error) {
      if (!isCurrent()) throw new WalletError('networkChanged');
      if (!hasCode(error, 'networkChanged', 'stopped')) dispatch(nodeChecked(toProblem(error)));
      throw error;
    }
  };

/** Asks any node, saved or not, through the client and the judgement that sync uses. */
export const testNode =
  (node: NodeEntry): AppThunk<Promise<NodeStatus>> =>
  async (dispatch, getState) => {
    const fingerprint = getState().network.fingerprints[node.url];
    // On the first screen this opens the way for the one node that the user asks about.
    dispatch(testsChanged(1));
    const status = await dispatch(probe({ ...node, fingerprint })).finally(() =>
      dispatch(testsChanged(-1)),
    );
    dispatch(nodeRead({ url: node.url, height: status.height, latencyMs: status.latencyMs }));
    return status;
  };

const probe =
  (node?: NodeEndpoint): AppThunk<Promise<NodeStatus>> =>
  async (_dispatch, getState, { engine, config }) => {
    const status = await engine.probeNode({ node });
    judgeNode(status, { network: config.nodeNetwork, heightSeen: heightSeen(getState()) });
    return status;
  };

/**
 * Only blocks that a wallet has scanned count, so that a node cannot shut others out by a claim. It can
 * make blocks up, so those that a rescan has forgotten count no more.
 */
function heightSeen(state: RootState): number {
  const heights = Object.entries(state.ledger.facts).map(
    ([
      walletId,
      {
        head: { asOf, height },
      },
    ]) => (asOf === null ? 0 : Math.min(height, selectScanHeight(state, walletId) ?? height)),
  );
  return Math.max(0, ...heights);
}
