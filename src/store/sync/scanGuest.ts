import { addListener } from '@reduxjs/toolkit';

import { type Problem, WalletError } from '../../monero/WalletError';
import { nodeChecked } from '../network/networkSlice';
import type { AppThunk } from '../types';
import { guestArrived, guestLeft, scansFailed, tipReached } from './syncSlice';

/** Null for a scan that has reached the tip, and undefined for an action that does not end it. */
function outcomeOf(action: unknown, walletId: string): Problem | null | undefined {
  if (tipReached.match(action) && action.payload.walletId === walletId) return null;
  if (guestLeft.match(action) && action.payload === walletId) return { code: 'walletNotOpen' };
  if (scansFailed.match(action) && action.payload.walletIds.includes(walletId)) {
    return action.payload.problem;
  }
  return (nodeChecked.match(action) && action.payload) || undefined;
}

/**
 * Has the sync loop bring a wallet that is not the user's, such as a link's, from `height` to the tip.
 * So it waits for Wi-Fi, rests in the background and shows its progress as every scan does.
 */
export const scanGuest =
  (walletId: string, height: number): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const fault = await new Promise<Problem | null>((resolve) => {
      dispatch(
        addListener({
          predicate: (action) => outcomeOf(action, walletId) !== undefined,
          effect(action, { unsubscribe }) {
            unsubscribe();
            resolve(outcomeOf(action, walletId) ?? null);
          },
        }),
      );
      dispatch(guestArrived({ walletId, height }));
    });
    dispatch(guestLeft(walletId));
    if (fault) throw new WalletError(fault.code, fault.details);
  };
