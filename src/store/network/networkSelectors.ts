import type { Problem } from '../../monero/WalletError';
import type { RootState } from '../types';

export const selectNetwork = (state: RootState) => state.network;
export const selectIsNetworkAllowed = (state: RootState) => state.network.allowed;
export const selectIsTorEnabled = (state: RootState) => state.network.torEnabled;

/** A node that gives its height and fails on blocks keeps its fault until blocks come again. */
export const selectNodeProblem = (state: RootState): Problem | null =>
  state.network.problem ?? Object.values(state.sync.faults)[0]?.problem ?? null;
