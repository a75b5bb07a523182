import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ledgerStored } from '../ledger/ledgerSlice';
import { keysDropped } from '../security/securitySlice';
import { walletDeleted } from '../wallets/walletsSlice';
import type { Payment, PaymentChanges, PreparedPayment } from './Payment';

export type Review =
  | { step: 'preparing'; request: number }
  | { step: 'ready' | 'approving' | 'sending'; request: number; prepared: PreparedPayment };

interface PaymentsState {
  /** A copy of the records, by payment id. */
  byId: Record<string, Payment>;
  review: Review | null;
  /** Counts reviews, so that a slow one cannot land on a later one. */
  lastRequest: number;
}

const initialState: PaymentsState = { byId: {}, review: null, lastRequest: 0 };

function applyChanges(byId: Record<string, Payment>, { put, removed = [] }: PaymentChanges) {
  for (const payment of put) byId[payment.id] = payment;
  for (const id of removed) delete byId[id];
}

export const paymentsSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    paymentsStored(state, { payload }: PayloadAction<PaymentChanges>) {
      applyChanges(state.byId, payload);
    },
    reviewRequested(state) {
      state.lastRequest += 1;
      state.review = { step: 'preparing', request: state.lastRequest };
    },
    reviewMoved(state, { payload }: PayloadAction<Review>) {
      if (state.review?.request === payload.request) state.review = payload;
    },
    reviewEnded(state, { payload }: PayloadAction<{ request: number }>) {
      if (state.review?.request === payload.request) state.review = null;
    },
    /** The user closed Review. That has no effect once the payment is on its way. */
    reviewClosed(state) {
      if (state.review?.step !== 'sending') state.review = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(ledgerStored, (state, { payload }) => {
        if (payload.payments) applyChanges(state.byId, payload.payments);
      })
      .addCase(keysDropped, (state) => {
        state.review = null;
      })
      .addCase(walletDeleted, (state, { payload }) => {
        state.review = null;
        for (const payment of Object.values(state.byId)) {
          if (payment.intent.walletId === payload.walletId) delete state.byId[payment.id];
        }
      }),
});

export const { paymentsStored, reviewRequested, reviewMoved, reviewEnded, reviewClosed } =
  paymentsSlice.actions;
