import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';

/** `torResolvers` are `host:port`. Empty means the list in Monero's library. */
const initialState: { torResolvers: string[] } = { torResolvers: [] };

export const namesSlice = createSlice({
  name: 'names',
  initialState,
  reducers: {
    torResolversChosen(state, { payload }: PayloadAction<string[]>) {
      state.torResolvers = payload;
    },
  },
});

export const { torResolversChosen } = namesSlice.actions;

export const selectTorResolvers = (state: RootState) => state.names.torResolvers;
