import { WalletError } from '../../monero/WalletError';
import type { Services } from '../../services/Services';
import { perStore } from '../perStore';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectIsSigner } from './networkSelectors';
import { networkApplied, type SavedNode } from './networkSlice';
import type { NodeEntry } from './NodeEntry';
import { nodeInUse } from './nodeList';

const OFFLINE = 'offline';

const appliedOf = perStore(() => ({ setting: OFFLINE, done: Promise.resolve() }));

const passwordId = (url: string) => `node ${url}`;

export async function sealLogin({ syncKey }: Services, url: string, login: NodeEntry['login']) {
  if (!login) return undefined;
  const sealedPassword = await syncKey.seal(passwordId(url), login.password);
  return { username: login.username, sealedPassword };
}

export async function openLogin({ syncKey }: Services, { url, login }: SavedNode) {
  if (!login) return undefined;
  const password = await syncKey.open(passwordId(url), login.sealedPassword).catch(() => {
    throw new WalletError('nodeLogin');
  });
  return { username: login.username, password };
}

/** Must be the first listener, so that no other can send a request under the setting before. */
export function listenForNetwork(startListening: StartListening): void {
  startListening({
    predicate: (_action, now, before) =>
      now.network !== before.network || selectIsSigner(now) !== selectIsSigner(before),
    // A fault is met again by whoever awaits the setting.
    effect: (_action, { dispatch }) => dispatch(applyNetwork()).catch(() => undefined),
  });
}

/** Hands the setting to the engine if it has changed, and resolves once it is in force. */
export const applyNetwork = (): AppThunk<Promise<void>> => (dispatch, getState, services) => {
  const applied = appliedOf(services);
  const wanted = settingOf(getState(), services);
  const setting = wanted ? JSON.stringify(wanted) : OFFLINE;
  if (setting !== applied.setting) {
    applied.setting = setting;
    applied.done = handOver(services, wanted, () => applied.setting === setting);
    dispatch(networkApplied());
  }
  return applied.done;
};

function settingOf(state: RootState, { config }: Services) {
  const { network } = state;
  if (selectIsSigner(state) || (!network.allowed && network.tests === 0)) return null;
  const node = network.allowed ? nodeInUse(network, config) : undefined;
  return {
    node,
    fingerprint: node && network.fingerprints[node.url],
    proxy: network.torEnabled ? network.proxy : null,
  };
}

/** The proxy reaches the engine before the first `await`: it does not wait for a password to open. */
async function handOver(
  services: Services,
  setting: ReturnType<typeof settingOf>,
  isStillWanted: () => boolean,
): Promise<void> {
  const { engine } = services;
  if (!setting) return engine.setNetwork({ node: null, proxy: null, offline: true });

  const { node, fingerprint, proxy } = setting;
  const endpoint = node ? { url: node.url, fingerprint } : null;
  await engine.setNetwork({ node: node?.login ? null : endpoint, proxy });
  if (!node?.login) return;
  const login = await openLogin(services, node);
  if (isStillWanted())
    await engine.setNetwork({ node: { url: node.url, fingerprint, login }, proxy });
}

/** For requests that do not go to the node. Rejects until the user has gone on from the first screen. */
export const requireNetwork = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(applyNetwork());
  if (selectIsSigner(getState())) throw new WalletError('signerOffline');
  if (!getState().network.allowed) throw new WalletError('offline');
};
