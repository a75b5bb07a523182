import { downloadBytes, LARGE_DOWNLOAD_BYTES } from '../../monero/scanSize';
import { selectChainHeight, selectScanHeight } from './syncSelectors';
import { selectIsNetworkAllowed } from '../network/networkSelectors';
import type { RootState } from '../types';
import { selectWallet } from '../wallets/walletSelectors';

export const selectBackground = (state: RootState) => state.background;

/** What a wallet has yet to download. Zero until a node has given its height. */
export function selectBytesLeft(state: RootState, walletId: string): number {
  const height =
    selectScanHeight(state, walletId) ?? selectWallet(state, walletId)?.restoreHeight ?? Infinity;
  return downloadBytes(height, selectChainHeight(state) ?? 0);
}

export const selectWaitsForWifi = (state: RootState, walletId: string) =>
  state.background.wifiOnly &&
  state.background.metered === true &&
  selectBytesLeft(state, walletId) >= LARGE_DOWNLOAD_BYTES;

/** The whole percent that the slowest long scan has reached, or null if there is none. */
export function selectLongScanPercent({ sync }: RootState): number | null {
  const fractions = Object.keys(sync.longScans).map((id) => sync.wallets[id]?.fraction ?? 0);
  return fractions.length > 0 ? Math.floor(Math.min(...fractions) * 100) : null;
}

/** Whether the sync loop runs. The periodic background task takes its one round outside it. */
export const selectMayPoll = (state: RootState) =>
  state.security.started &&
  selectIsNetworkAllowed(state) &&
  (state.security.presence !== 'background' || state.background.keeper === 'service');
