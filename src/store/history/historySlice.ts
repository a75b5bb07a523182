import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { walletDeleted } from '../wallets/walletsSlice';
import type { HistoryRow } from './HistoryRow';

interface WalletHistory {
  /** The newest rows, for Home. The whole history is too large for the store. */
  recent: HistoryRow[];
  /** Grows when any row changes, and not with a new block. */
  revision: number;
}

export const historySlice = createSlice({
  name: 'history',
  initialState: {} as Record<string, WalletHistory>,
  reducers: {
    historyChanged(state, { payload }: PayloadAction<{ walletId: string; recent: HistoryRow[] }>) {
      const revision = (state[payload.walletId]?.revision ?? 0) + 1;
      state[payload.walletId] = { recent: payload.recent, revision };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(walletDeleted, (state, { payload }) => {
      delete state[payload.walletId];
    }),
});

export const { historyChanged } = historySlice.actions;
