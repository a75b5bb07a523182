import type { RootState } from '../types';

/** Undefined until the records are read. */
export const selectRecentRows = (state: RootState, walletId: string) =>
  state.history[walletId]?.recent;

export const selectHistoryRevision = (state: RootState, walletId: string) =>
  state.history[walletId]?.revision ?? 0;
