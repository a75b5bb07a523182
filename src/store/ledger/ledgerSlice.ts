import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PaymentChanges } from '../payments/Payment';
import { walletDeleted } from '../wallets/walletsSlice';
import type { Ledger } from './Ledger';

export const ledgerSlice = createSlice({
  name: 'ledger',
  /** A copy of the records, by wallet id. */
  initialState: {} as Record<string, Ledger>,
  reducers: {
    /** Carries the payments that changed with it, so that no screen sees one without the other. */
    ledgerStored(
      state,
      { payload }: PayloadAction<{ walletId: string; ledger: Ledger; payments?: PaymentChanges }>,
    ) {
      state[payload.walletId] = payload.ledger;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(walletDeleted, (state, { payload }) => {
      delete state[payload.walletId];
    }),
});

export const { ledgerStored } = ledgerSlice.actions;
