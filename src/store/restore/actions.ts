import { createAction } from '@reduxjs/toolkit';

/** The engine has forgotten the wallet's chain, and its next scan starts at `height`. */
export const walletRescanned = createAction<{ walletId: string; height: number }>(
  'restore/walletRescanned',
);
