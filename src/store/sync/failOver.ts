import { isOnionUrl } from '../../monero/nodeUrl';
import { ANY_CERTIFICATE } from '../../services/engine/networkCalls';
import { TOLERATED_LAG } from '../network/nodeFitness';
import { nodeGaveWay } from '../network/networkSlice';
import { nodeInUse, shippedUrls } from '../network/nodeList';
import { perStore } from '../perStore';
import type { AppThunk, RootState } from '../types';
import { askAboutFork } from './askAboutFork';
import { vetNode } from './checkNode';
import { selectChainHeight, selectHeightSeen, selectSyncProblems } from './syncSelectors';

/** Nodes that pass Test and then fail would otherwise send the app round the list without end. */
const REST_MS = 5 * 60_000;

/** The proxy's faults and the phone's own are the same with every node. */
const NODES_FAULT = /^(node|onionNeedsTor)/;

const searchOf = perStore(() => ({
  leftAt: new Map<string, number>(),
  running: undefined as Promise<boolean> | undefined,
}));

function isUnfit(state: RootState): boolean {
  const lags = (selectChainHeight(state) ?? Infinity) + TOLERATED_LAG < selectHeightSeen(state);
  return lags || selectSyncProblems(state).some(({ code }) => NODES_FAULT.test(code));
}

/**
 * If the node in use fails, lags or is stale, moves to the next listed one that passes Test. It never
 * leaves a node that the user chose. Resolves to whether it moved, and never rejects.
 */
export const failOver = (): AppThunk<Promise<boolean>> => (dispatch, getState, services) => {
  const { selectedUrl, allowed, followsAnyChain } = getState().network;
  if (selectedUrl !== null || !allowed || followsAnyChain || !isUnfit(getState())) {
    return Promise.resolve(false);
  }
  const search = searchOf(services);
  search.running ??= dispatch(moveToNext()).finally(() => (search.running = undefined));
  return search.running;
};

const moveToNext = (): AppThunk<Promise<boolean>> => async (dispatch, getState, services) => {
  const { config, clock } = services;
  const { leftAt } = searchOf(services);
  const { network } = getState();
  const current = nodeInUse(network, config)?.url ?? '';
  const listed = shippedUrls(config);
  const place = listed.indexOf(current);
  const mayBeAsked = (url: string) =>
    (network.torEnabled || !isOnionUrl(url)) && network.fingerprints[url] !== ANY_CERTIFICATE;
  const candidates = [...listed.slice(place + 1), ...listed.slice(0, Math.max(place, 0))].filter(
    (url) => mayBeAsked(url) && clock.elapsed() - (leftAt.get(url) ?? -Infinity) >= REST_MS,
  );
  const isUnchanged = () => {
    const { revision, selectedUrl } = getState().network;
    return revision === network.revision && selectedUrl === null;
  };

  for (const url of candidates) {
    const passed = await dispatch(vetNode({ url }, TOLERATED_LAG)).catch(() => null);
    if (!isUnchanged()) return false;
    if (!passed) continue;
    leftAt.set(current, clock.elapsed());
    dispatch(nodeGaveWay(url));
    return true;
  }
  // A node that has missed a fork only looks stale.
  if (network.newerFork || getState().sync.isStale) {
    await dispatch(askAboutFork(listed.filter(mayBeAsked)));
  }
  return false;
};
