import { toProblem, type Problem } from '../../monero/WalletError';
import { selectWaitsForWifi } from './backgroundSelectors';
import { connectionChanged } from './backgroundSlice';
import { checkNode } from './checkNode';
import type { NodeStatus } from '../../services/engine/networkCalls';
import { anyChainAllowed } from '../network/networkSlice';
import { failOver } from './failOver';
import { perStore } from '../perStore';
import { checkRestoreHeights } from './checkRestoreHeights';
import type { AppThunk, RootState } from '../types';
import { selectAccess, selectWallets } from '../wallets/walletSelectors';
import { scansEnded, scansFailed } from './syncSlice';

interface Call {
  /** These only await their judge. They miss no poll, or the node could tell that they found much. */
  fetched: Set<string>;
}

/** The wallets that are on the feed, each with the call that put it there. */
const scansOf = perStore(() => new Map<string, Call>());

/** Checks the node in use, or the one that takes its place. Rejects with the fault if none does. */
export const reachNode = (): AppThunk<Promise<NodeStatus>> => async (dispatch) => {
  const [checked] = await Promise.allSettled([dispatch(checkNode())]);
  if (await dispatch(failOver())) return dispatch(checkNode());
  if (checked.status === 'rejected') throw checked.reason;
  return checked.value;
};

const scannedIds = (state: RootState) => [
  ...selectWallets(state)
    .map(({ id }) => id)
    .filter((id) => selectAccess(state, id) !== 'closed'),
  ...Object.keys(state.sync.guests),
];

const isScanned = (state: RootState, id: string) => scannedIds(state).includes(id);

/** Resolves to the wallets that may be scanned now. Rejects with the node's fault. */
export const findWalletsToScan = (): AppThunk<Promise<string[]>> => async (dispatch, getState) => {
  const { height } = await dispatch(reachNode());
  // Listed first, so that a wallet which opens meanwhile cannot be scanned unchecked.
  const openIds = scannedIds(getState());
  await dispatch(checkRestoreHeights(height));
  await dispatch(heedWifiOnly());
  return openIds.filter((id) => isScanned(getState(), id) && !selectWaitsForWifi(getState(), id));
};

/** Takes large scans off the feed if the phone is now on mobile data. */
export const heedWifiOnly = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  dispatch(connectionChanged({ metered: await services.connection.isMetered() }));
  const waiting = scannedIds(getState()).filter((id) => selectWaitsForWifi(getState(), id));
  if (waiting.some((id) => scansOf(services).has(id))) await dispatch(stopScans());
  if (waiting.length > 0) dispatch(scansEnded(waiting));
};

/**
 * Brings those of the wallets that are not on the feed already to the tip. One that gets there is free
 * for the next round at once, however long the others take.
 */
export const scanWallets =
  (candidates: string[]): AppThunk<Promise<'done' | 'interrupted' | 'failed'>> =>
  async (dispatch, getState, services) => {
    const scans = scansOf(services);
    const walletIds = candidates.filter((id) => scans.get(id)?.fetched.has(id) ?? true);
    if (walletIds.length === 0) return 'done';

    const { revision, followsAnyChain } = getState().network;
    const call: Call = { fetched: new Set() };
    const release = (ids: string[]) =>
      ids.filter((id) => scans.get(id) === call && scans.delete(id));
    const isInterruption = ({ code }: Problem) =>
      getState().network.revision !== revision || code === 'stopped' || code === 'networkChanged';
    function fail(ids: string[], problem: Problem): void {
      const failed = release(ids).filter((id) => isScanned(getState(), id));
      // A wallet that closed under the call is no fault to show, and the next round leaves it out.
      if (failed.length === 0 || isInterruption(problem) || problem.code === 'walletNotOpen')
        return;
      dispatch(scansFailed({ walletIds: failed, problem }));
    }

    for (const id of walletIds) scans.set(id, call);
    const unsubscribe = services.engine.subscribe((event) => {
      const { walletId } = event;
      if (event.event === 'tipFetched') call.fetched.add(walletId);
      if (event.event === 'syncFailed') fail([walletId], event.problem);
      const hasArrived = event.event === 'walletSynced' && call.fetched.has(walletId);
      if (hasArrived && release([walletId]).length > 0) dispatch(scansEnded([walletId]));
    });

    try {
      await services.engine.sync({ walletIds, ...(followsAnyChain && { followAnyChain: true }) });
      release(walletIds);
      if (followsAnyChain) dispatch(anyChainAllowed(false));
      return 'done';
    } catch (error) {
      const problem = toProblem(error);
      fail(walletIds, problem);
      return isInterruption(problem) ? 'interrupted' : 'failed';
    } finally {
      unsubscribe();
    }
  };

/** Resolves once what the scans have found is saved. */
export const stopScans = (): AppThunk<Promise<void>> => async (_dispatch, _getState, services) => {
  if (scansOf(services).size > 0) await services.engine.stopSync();
};
