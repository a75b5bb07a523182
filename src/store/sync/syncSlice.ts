import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../monero/WalletError';
import type { SyncEvent } from '../../services/engine/syncCalls';
import { walletRescanned } from '../restore/actions';
import { keysDropped } from '../security/securitySlice';
import { walletDeleted } from '../wallets/walletsSlice';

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
}

/** A few new blocks are scanned in moments, and must not turn Send off under the user's hands. */
const TOLERATED_LAG = 20;

const NOT_BEGUN = { height: 0, chainHeight: 0, fraction: 0, secondsLeft: null };

const initialState: SyncState = { chainHeight: null, wallets: {} };

/** Asks for a turn of the sync loop now, and not at the next poll. */
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    chainHeightSeen(state, { payload }: PayloadAction<number>) {
      state.chainHeight = payload;
    },
    syncProgressed(
      state,
      { payload }: PayloadAction<Extract<SyncEvent, { event: 'syncProgress' }>>,
    ) {
      const { walletId, height, chainHeight, fraction, secondsLeft } = payload;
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
    settleFailed(state, { payload }: PayloadAction<{ walletId: string; problem: Problem }>) {
      const before = state.wallets[payload.walletId] ?? NOT_BEGUN;
      state.wallets[payload.walletId] = { ...before, settled: false, problem: payload.problem };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(keysDropped, (state) => {
        for (const wallet of Object.values(state.wallets)) wallet.settled = false;
      })
      .addCase(walletRescanned, (state, { payload }) => {
        delete state.wallets[payload.walletId];
      })
      .addCase(walletDeleted, (state, { payload }) => {
        delete state.wallets[payload.walletId];
      }),
});

export const { chainHeightSeen, settleFailed, syncProgressed, tipReached } = syncSlice.actions;
