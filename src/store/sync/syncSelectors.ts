import { selectNodeProblem } from '../network/networkSelectors';
import type { RootState } from '../types';

/** Null until a synchronized node has answered. */
export const selectChainHeight = (state: RootState) => state.sync.chainHeight;

/** Undefined until the wallet's scan has begun. */
export const selectWalletSync = (state: RootState, walletId: string) =>
  state.sync.wallets[walletId];

/** Where the wallet's scan stands. Undefined until its files are opened or its scan has begun. */
export const selectScanHeight = ({ sync }: RootState, walletId: string) =>
  sync.wallets[walletId]?.height || sync.startHeights[walletId];

/** Whether the wallet may pay. A new block does not change that; a lock, a node fault or a long lag does. */
export const selectIsSynced = (state: RootState, walletId: string) =>
  selectWalletSync(state, walletId)?.settled === true && !selectNodeProblem(state);
