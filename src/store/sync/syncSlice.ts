import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../monero/WalletError';
import type { SyncEvent } from '../../services/engine/syncCalls';
import { TOLERATED_LAG } from '../network/nodeFitness';
import { networkApplied } from '../network/networkSlice';
import { keysDropped } from '../security/securitySlice';
import { walletDeleted, walletOpened } from '../wallets/walletsSlice';

export interface WalletSync {
  height: number;
  chainHeight: number;
  /** From 0 to 1. */
  fraction: number;
  secondsLeft: number | null;
  /** It has settled at the tip with its spend key, and has not fallen far behind since. */
  settled: boolean;
  /** Why its figures could not be stored, such as a full disk. The next poll tries again. */
  problem?: Problem;
}

interface SyncState {
  /** The height that a synchronized node last gave since the app started. */
  chainHeight: number | null;
  wallets: Record<string, WalletSync>;
  /** Where each wallet stood before its scan began. */
  startHeights: Record<string, number>;
  /** Wallets whose scan began far from the tip and has not reached it. */
  longScans: Record<string, true>;
  /** Why a wallet's last scan failed, and how far it had come. */
  faults: Record<string, { problem: Problem; height: number }>;
  /** The newest block of the node in use is hours old. */
  isStale: boolean;
  /** Wallets that are scanned beside the user's, until they reach the tip. */
  guests: Record<string, true>;
}

/** Worth a notification, and worth going on with in the background. */
const LONG_SCAN_BLOCKS = 2000;

const NOT_BEGUN = { height: 0, chainHeight: 0, fraction: 0, secondsLeft: null };

const initialState: SyncState = {
  chainHeight: null,
  wallets: {},
  startHeights: {},
  longScans: {},
  faults: {},
  isStale: false,
  guests: {},
};

function forgetScan(state: SyncState, walletId: string): void {
  delete state.wallets[walletId];
  delete state.startHeights[walletId];
  delete state.longScans[walletId];
  delete state.faults[walletId];
  delete state.guests[walletId];
}

function unsettle(state: SyncState): void {
  for (const wallet of Object.values(state.wallets)) wallet.settled = false;
}

/** Asks for a round of the sync loop now, and not at the next poll. */
export const syncRequested = createAction('sync/requested');

/** The engine has forgotten the wallet's chain, and its next scan starts at `height`. */
export const walletRescanned = createAction<{ walletId: string; height: number }>(
  'sync/walletRescanned',
);

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    chainHeightSeen(state, { payload }: PayloadAction<number>) {
      state.chainHeight = payload;
      for (const wallet of Object.values(state.wallets)) {
        // A few new blocks are scanned in moments, and must not turn Send off under the user's hands.
        if (!wallet.settled || payload - wallet.height <= TOLERATED_LAG) continue;
        Object.assign(wallet, {
          ...NOT_BEGUN,
          height: wallet.height,
          chainHeight: payload,
          settled: false,
        });
      }
    },
    syncProgressed(
      state,
      { payload }: PayloadAction<Extract<SyncEvent, { event: 'syncProgress' }>>,
    ) {
      const { walletId, height, chainHeight, fraction, secondsLeft } = payload;
      if (height > (state.faults[walletId]?.height ?? Infinity)) delete state.faults[walletId];
      if (chainHeight - height >= LONG_SCAN_BLOCKS) state.longScans[walletId] = true;
      if (state.wallets[walletId]?.settled && chainHeight - height <= TOLERATED_LAG) return;
      state.wallets[walletId] = { height, chainHeight, fraction, secondsLeft, settled: false };
    },
    tipReached(
      state,
      { payload }: PayloadAction<{ walletId: string; height: number; settled: boolean }>,
    ) {
      const { walletId, height, settled } = payload;
      const before = state.wallets[walletId];
      if (before?.height === height && before.fraction === 1 && before.settled === settled) return;
      state.wallets[walletId] = {
        height,
        chainHeight: height,
        fraction: 1,
        secondsLeft: 0,
        settled,
      };
    },
    tipDated(state, { payload }: PayloadAction<{ isStale: boolean }>) {
      state.isStale = payload.isStale;
    },
    guestArrived(state, { payload }: PayloadAction<{ walletId: string; height: number }>) {
      state.guests[payload.walletId] = true;
      state.startHeights[payload.walletId] = payload.height;
    },
    guestLeft(state, { payload: walletId }: PayloadAction<string>) {
      forgetScan(state, walletId);
    },
    /** These wallets have no scan under way that could be at fault. */
    scansEnded(state, { payload }: PayloadAction<string[]>) {
      for (const walletId of payload) {
        delete state.faults[walletId];
        delete state.longScans[walletId];
      }
    },
    scansFailed(state, { payload }: PayloadAction<{ walletIds: string[]; problem: Problem }>) {
      for (const walletId of payload.walletIds) {
        const height = state.wallets[walletId]?.height ?? state.startHeights[walletId] ?? Infinity;
        state.faults[walletId] = { problem: payload.problem, height };
      }
    },
    settleFailed(state, { payload }: PayloadAction<{ walletId: string; problem: Problem }>) {
      const before = state.wallets[payload.walletId] ?? NOT_BEGUN;
      state.wallets[payload.walletId] = { ...before, settled: false, problem: payload.problem };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(keysDropped, unsettle)
      .addCase(networkApplied, (state) => {
        unsettle(state);
        state.faults = {};
        state.isStale = false;
      })
      .addCase(walletOpened, (state, { payload: { walletId, rebuilt, height } }) => {
        if (rebuilt) forgetScan(state, walletId);
        if (height !== undefined) state.startHeights[walletId] = height;
      })
      .addCase(walletRescanned, (state, { payload }) => {
        forgetScan(state, payload.walletId);
        state.startHeights[payload.walletId] = payload.height;
      })
      .addCase(walletDeleted, (state, { payload }) => forgetScan(state, payload.walletId)),
});

export const {
  chainHeightSeen,
  guestArrived,
  guestLeft,
  scansEnded,
  scansFailed,
  settleFailed,
  syncProgressed,
  tipDated,
  tipReached,
} = syncSlice.actions;
