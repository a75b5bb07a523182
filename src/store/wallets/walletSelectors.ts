import type { Problem } from '../../monero/WalletError';
import type { RootState } from '../types';
import type { Wallet, WalletAccess } from './Wallet';

export const selectWallets = (state: RootState) => state.wallets.list;
export const selectHasWallets = (state: RootState) => state.wallets.list.length > 0;

export const selectWallet = (state: RootState, walletId: string | null): Wallet | undefined =>
  state.wallets.list.find(({ id }) => id === walletId);

export const selectWalletAt = (state: RootState, address?: string): Wallet | undefined =>
  state.wallets.list.find((wallet) => wallet.address === address);

export const selectActiveWallet = (state: RootState) => selectWallet(state, state.wallets.activeId);

export const selectAccess = (state: RootState, walletId: string): WalletAccess =>
  state.wallets.access[walletId] ?? 'closed';

export const selectWalletProblem = (state: RootState, walletId: string): Problem | undefined =>
  state.wallets.problems[walletId];

export const selectUnreadableWalletIds = (state: RootState) => state.wallets.unreadableIds;
