import { createSelector } from '@reduxjs/toolkit';

import { selectPayments } from '../payments/paymentSelectors';
import type { RootState } from '../types';
import { balanceOf } from './balanceOf';
import { EMPTY_LEDGER } from './Ledger';

export const selectLedger = (state: RootState, walletId: string) =>
  state.ledger[walletId] ?? EMPTY_LEDGER;

export const selectBalance = createSelector(
  [(_state: RootState, walletId: string) => walletId, selectLedger, selectPayments],
  balanceOf,
);

/** Send and Transfer offer a choice only when there are several. */
export const selectFundedAccounts = createSelector([selectBalance], ({ accounts }) =>
  accounts.filter(({ total }) => total > 0n),
);
