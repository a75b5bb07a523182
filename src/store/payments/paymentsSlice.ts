import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Confirmation } from '../../monero/ledger/confirm';
import type { Subaddress } from '../../monero/ledger/facts';
import type { PaymentKind } from '../../monero/ledger/Payment';
import type { Stays } from '../../monero/ledger/purse';
import { keysDropped } from '../security/securitySlice';
import type { RootState } from '../types';
import { walletDeleted } from '../wallets/walletsSlice';

/** What Review shows and Confirm sends. Only `signPayment` makes one. */
export interface PreparedPayment extends Confirmation {
  /** An offline signer may keep the key to itself. */
  sealedTransactionKey?: string;
  /** The fresh subaddress that a transfer pays, which its target keeps once it is confirmed. */
  targetSubaddress?: Subaddress;
  /** The sources of its inputs, if it joins any that were apart. */
  joins: string[];
  /** What Max leaves in the wallet. */
  stays?: Stays;
  /** The further transactions that the same Review shows, and the same PIN approves. */
  following?: PreparedPayment[];
}

export function transactionsOf(prepared: PreparedPayment): PreparedPayment[] {
  return [prepared, ...(prepared.following ?? [])];
}

/** Of the signing or sending of several transactions. */
interface Progress {
  done: number;
  count: number;
}

export type Review = { request: number; progress?: Progress } & (
  { step: 'preparing' } | { step: 'ready' | 'approving' | 'sending'; prepared: PreparedPayment }
);

interface PaymentsState {
  review: Review | null;
  /** Counts reviews, so that a slow one cannot land on a later one. */
  lastRequest: number;
  /** When each payment was last posted since the app started. Null while a post is under way. */
  postedAt: Record<string, number | null>;
}

const initialState: PaymentsState = { review: null, lastRequest: 0, postedAt: {} };

/** The payment on Review is on disk, and is about to be posted. */
export const paymentStored = createAction<PaymentKind>('payments/stored');

export const paymentsSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    paymentPosted(state, { payload }: PayloadAction<{ id: string; at: number | null }>) {
      state.postedAt[payload.id] = payload.at;
    },
    reviewRequested(state) {
      state.lastRequest += 1;
      state.review = { step: 'preparing', request: state.lastRequest };
    },
    reviewMoved(state, { payload }: PayloadAction<Review>) {
      if (state.review?.request === payload.request) state.review = payload;
    },
    reviewAdvanced(state, { payload }: PayloadAction<Progress & { request: number }>) {
      const { request, done, count } = payload;
      if (state.review?.request === request && count > 1) state.review.progress = { done, count };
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
      .addCase(keysDropped, (state) => {
        state.review = null;
      })
      .addCase(walletDeleted, (state) => {
        state.review = null;
      }),
});

export const {
  paymentPosted,
  reviewRequested,
  reviewMoved,
  reviewAdvanced,
  reviewEnded,
  reviewClosed,
} = paymentsSlice.actions;

export const selectReview = (state: RootState) => state.payments.review;
