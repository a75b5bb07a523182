import type { Problem } from '../../monero/WalletError';
import type { RootState } from '../types';

export const selectNetwork = (state: RootState) => state.network;

/** Such a phone opens no socket. Its wallets say so themselves, so that lost settings cannot undo it. */
export const selectIsSigner = ({ wallets: { list }, network }: RootState) =>
  list.length > 0 ? list.some(({ signsOnly }) => signsOnly) : network.wantsSigner;

export const selectIsNetworkAllowed = (state: RootState) =>
  state.network.allowed && !selectIsSigner(state);
export const selectIsTorEnabled = (state: RootState) => state.network.torEnabled;

const STALE: Problem = { code: 'nodeStale' };

/**
 * What keeps a wallet from the true tip, or without `walletId` any wallet. A node that gives its height
 * and fails on a wallet's blocks keeps that fault until those blocks come.
 */
export function selectNodeProblem({ network, sync }: RootState, walletId?: string): Problem | null {
  const fault = walletId === undefined ? Object.values(sync.faults)[0] : sync.faults[walletId];
  return network.problem ?? fault?.problem ?? (sync.isStale ? STALE : null);
}
