import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WalletFacts } from '../../monero/ledger/facts';
import { walletDeleted } from '../wallets/walletsSlice';

interface LedgerState {
  /** What the records hold, by wallet id. A wallet is missing until they have been read. */
  facts: Record<string, WalletFacts>;
  /** Grows when a row of any history may have changed, and not with an empty block. */
  revision: number;
}

const initialState: LedgerState = { facts: {}, revision: 0 };

type Stored = { walletId: string; facts: WalletFacts; changesRows: boolean; isEdit?: boolean };

export const ledgerSlice = createSlice({
  name: 'ledger',
  initialState,
  reducers: {
    factsStored(state, { payload }: PayloadAction<Stored>) {
      state.facts[payload.walletId] = payload.facts;
      if (payload.changesRows) state.revision += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(walletDeleted, (state, { payload }) => {
      delete state.facts[payload.walletId];
      state.revision += 1;
    }),
});

export const { factsStored } = ledgerSlice.actions;
