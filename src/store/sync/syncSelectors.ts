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

/**
 * Only blocks that a wallet has scanned count, so that a node cannot shut others out by a claim. It can
 * make blocks up, so those that a rescan has forgotten count no more.
 */
export function selectHeightSeen(state: RootState): number {
  const heights = Object.entries(state.ledger.facts).map(([walletId, { head }]) =>
    head.asOf === null
      ? 0
      : Math.min(head.height, selectScanHeight(state, walletId) ?? head.height),
  );
  return Math.max(0, ...heights);
}

export const selectSyncProblems = (state: RootState) =>
  [undefined, ...Object.keys(state.sync.faults)].flatMap(
    (id) => selectNodeProblem(state, id) ?? [],
  );

/** Whether the wallet may pay. A new block does not change that; a lock, a node fault or a long lag does. */
export const selectIsSynced = (state: RootState, walletId: string) =>
  selectWalletSync(state, walletId)?.settled === true && !selectNodeProblem(state, walletId);
