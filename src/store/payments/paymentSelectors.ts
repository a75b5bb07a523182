import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';

/** Those of every wallet. */
export const selectPayments = createSelector([(state: RootState) => state.payments.byId], (byId) =>
  Object.values(byId),
);

export const selectWalletPayments = createSelector(
  [selectPayments, (_state: RootState, walletId: string) => walletId],
  (payments, walletId) => payments.filter(({ intent }) => intent.walletId === walletId),
);

export const selectReview = (state: RootState) => state.payments.review;
