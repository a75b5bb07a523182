import { type Problem, WalletError } from '../../monero/WalletError';
import { selectInnermostSet } from '../security/pinSetsSlice';
import type { RootState } from '../types';
import type { Wallet, WalletAccess } from './Wallet';

export const selectWallets = (state: RootState) => state.wallets.list;
export const selectHasWallets = (state: RootState) => state.wallets.list.length > 0;

export const selectWallet = (state: RootState, walletId: string | null): Wallet | undefined =>
  state.wallets.list.find(({ id }) => id === walletId);

export const selectWalletAt = (state: RootState, address?: string): Wallet | undefined =>
  state.wallets.list.find((wallet) => wallet.address === address);

export const selectActiveWallet = (state: RootState) => selectWallet(state, state.wallets.activeId);

/** Whether widgets and notifications may tell of a wallet. They are seen without a PIN. */
export const selectIsOutward = (state: RootState, walletId: string) =>
  selectInnermostSet(state)?.walletIds.includes(walletId) ?? true;

export const selectOutwardWallets = (state: RootState) =>
  selectWallets(state).filter(({ id }) => selectIsOutward(state, id));

/** The wallet that the innermost set's PIN would open on. */
export function selectOutwardWallet(state: RootState): Wallet | undefined {
  const innermost = selectInnermostSet(state);
  if (!innermost) return selectActiveWallet(state);
  const parked: { activeId?: string } = state.pinSets.parked[innermost.id]?.wallets ?? {};
  const wallets = selectOutwardWallets(state);
  return wallets.find(({ id }) => id === parked.activeId) ?? wallets[0];
}

export const selectAccess = (state: RootState, walletId: string): WalletAccess =>
  state.wallets.access[walletId] ?? 'closed';

export const selectWalletProblem = (state: RootState, walletId: string): Problem | undefined =>
  state.wallets.problems[walletId];

/** For a wallet whose spend key the engine lacks: its fault, or else the lock. */
export function whyNotOpen(state: RootState, walletId: string): WalletError {
  const { code, details } = selectWalletProblem(state, walletId) ?? { code: 'walletLocked' };
  return new WalletError(code, details);
}

export const selectUnreadableWalletIds = (state: RootState) => state.wallets.unreadableIds;

/** It has the view key alone, and pays through an offline signer. */
export const selectIsWatchOnly = (state: RootState, walletId: string) =>
  selectWallet(state, walletId)?.seedType === 'watchOnly';

/** A hidden wallet's seed was restored under a second PIN, as this one. It must learn nothing of that wallet. */
export function selectIsCopy(state: RootState, { id, address }: Wallet): boolean {
  const depthOf = (walletId: string) =>
    state.pinSets.inner.filter(({ walletIds }) => walletIds.includes(walletId)).length;
  const [original] = state.wallets.list
    .filter((it) => it.address === address)
    .sort((first, second) => depthOf(first.id) - depthOf(second.id));
  return original?.id !== id;
}
