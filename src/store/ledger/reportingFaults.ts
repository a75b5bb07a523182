import { hasCode, toProblem } from '../../monero/WalletError';
import { settleFailed } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { loadLedgers } from './loadLedgers';

/** Runs a task once the records are loaded. A lock or a deletion under way is no fault. */
export const reportingFaults =
  (walletId: string, task: () => Promise<unknown>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await dispatch(loadLedgers());
      await task();
    } catch (error) {
      if (hasCode(error, 'walletLocked', 'walletNotOpen')) return;
      dispatch(settleFailed({ walletId, problem: toProblem(error) }));
    }
  };
