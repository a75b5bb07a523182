import { heightAfter } from '../../monero/restoreHeight/chainTime';
import { hasCode, toProblem, WalletError } from '../../monero/WalletError';
import type { NodeEndpoint, NodeStatus } from '../../services/engine/networkCalls';
import { applyNetwork } from '../network/applyNetwork';
import {
  blocksDueIn,
  DEEPEST_UNDO,
  isStale,
  requireFitNode,
  TOLERATED_LAG,
} from '../network/nodeFitness';
import {
  newerForkSeen,
  nodeChecked,
  nodeFailed,
  nodeRead,
  testsChanged,
} from '../network/networkSlice';
import type { NodeEntry } from '../network/NodeEntry';
import { nodeInUse } from '../network/nodeList';
import type { AppThunk, RootState } from '../types';
import { selectHeightSeen } from './syncSelectors';
import { chainHeightSeen } from './syncSlice';

/** Probes and judges the node in use, and shows or clears its fault. Rejects with that fault. */
export const checkNode =
  (): AppThunk<Promise<NodeStatus>> => async (dispatch, getState, services) => {
    const applied = dispatch(applyNetwork());
    const { network } = getState();
    const url = nodeInUse(network, services.config)?.url;
    const isCurrent = () => getState().network.revision === network.revision;
    try {
      await applied;
      if (!network.allowed || !url) throw new WalletError('offline');
      const status = await services.engine.probeNode({});
      if (!isCurrent()) throw new WalletError('networkChanged');
      dispatch(noteNewerFork(status));
      dispatch(requireFit(status, getState().network.followsAnyChain ? Infinity : DEEPEST_UNDO));
      dispatch(newerForkSeen(null));
      dispatch(nodeRead({ url, height: status.height, latencyMs: status.latencyMs }));
      dispatch(nodeChecked(null));
      dispatch(chainHeightSeen(status.height));
      return status;
    } catch (error) {
      if (!isCurrent()) throw new WalletError('networkChanged');
      if (hasCode(error, 'networkChanged', 'stopped')) throw error;
      if (url) dispatch(nodeFailed(url));
      dispatch(nodeChecked(toProblem(error)));
      throw error;
    }
  };

/** The status of any node, saved or not, through the client and the judgement that sync uses. */
export const askNode =
  (node: NodeEntry, lag = DEEPEST_UNDO): AppThunk<Promise<NodeStatus>> =>
  (dispatch, _getState, { engine }) =>
    dispatch(
      visit(node, async (endpoint) => {
        const status = await engine.probeNode({ node: endpoint });
        dispatch(requireFit(status, lag));
        return status;
      }),
    );

/** What any node says of itself, unjudged. */
export const readStatus =
  ({ url }: NodeEntry): AppThunk<Promise<NodeStatus>> =>
  (_dispatch, getState, { engine }) =>
    engine.probeNode({ node: { url, fingerprint: getState().network.fingerprints[url] } });

/** As `askNode`, and the node must also give a block, and a recent one. */
export const vetNode =
  (node: NodeEntry, lag = DEEPEST_UNDO): AppThunk<Promise<NodeStatus>> =>
  (dispatch, _getState, { engine, clock }) =>
    dispatch(
      visit(node, async (endpoint) => {
        const status = await dispatch(askNode(node, lag));
        const { blockTime } = await engine.probeBlocks({ node: endpoint });
        if (isStale(blockTime, clock.now())) throw new WalletError('nodeStale');
        return status;
      }),
    );

/** What the Test button does. */
export const testNode =
  (node: NodeEntry): AppThunk<Promise<NodeStatus>> =>
  async (dispatch) => {
    try {
      return await dispatch(vetNode(node));
    } catch (error) {
      // `monerod` hangs up on plain text where it wants TLS, and nginx answers 400.
      const mayWantTls =
        node.url.startsWith('http:') &&
        (hasCode(error, 'nodeUnreachable') ||
          (hasCode(error, 'nodeRefused') && `${error.details.status}` === '400'));
      throw mayWantTls && (await dispatch(speaksTls(node.url)))
        ? new WalletError('nodeNeedsTls')
        : error;
    }
  };

const speaksTls =
  (url: string): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { engine }) =>
    dispatch(
      visit({ url: url.replace('http:', 'https:') }, (node) => engine.probeNode({ node })),
    ).then(
      () => true,
      (error: unknown) => hasCode(error, 'nodeCertificate', 'nodeLogin'),
    );

/** Keeps the node's reading current. On the first screen it opens the way for this one node. */
const visit =
  (
    node: NodeEntry,
    ask: (endpoint: NodeEndpoint) => Promise<NodeStatus>,
  ): AppThunk<Promise<NodeStatus>> =>
  async (dispatch, getState) => {
    const { url } = node;
    dispatch(testsChanged(1));
    try {
      const status = await ask({ ...node, fingerprint: getState().network.fingerprints[url] });
      dispatch(nodeRead({ url, height: status.height, latencyMs: status.latencyMs }));
      return status;
    } catch (error) {
      dispatch(nodeFailed(url));
      throw error;
    } finally {
      dispatch(testsChanged(-1));
    }
  };

const requireFit =
  (status: NodeStatus, lag: number): AppThunk =>
  (_dispatch, getState, { config, clock }) =>
    requireFitNode(status, {
      network: config.nodeNetwork,
      lowestHeight: selectHeightSeen(getState()) - lag,
      newerFork: getState().network.newerFork,
      now: clock.now(),
    });

/** The first sighting counts, so that a node which made the fork up cannot keep it out of reach. */
export const noteNewerFork =
  ({ forkUnknown, network, height, newestKnownFork }: NodeStatus): AppThunk =>
  (dispatch, getState, { config, clock }) => {
    const isKnown = getState().network.newerFork?.newestKnownFork === newestKnownFork;
    if (!forkUnknown || network !== config.nodeNetwork || isKnown) return;
    const time = clock.now();
    const believed = Math.min(height, highestLikelyHeight(getState(), time));
    dispatch(newerForkSeen({ height: believed, time, newestKnownFork }));
  };

function highestLikelyHeight({ ledger }: RootState, now: number): number {
  const fromWallets = Object.values(ledger.facts).flatMap(({ head: { asOf, height } }) =>
    asOf === null ? [] : [height + blocksDueIn(now - asOf) * 1.1 + TOLERATED_LAG],
  );
  return fromWallets.length > 0 ? Math.max(...fromWallets) : heightAfter(now / 1000);
}
