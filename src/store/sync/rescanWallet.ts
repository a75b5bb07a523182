import { WalletError } from '../../monero/WalletError';
import { syncRequested, walletRescanned } from './syncSlice';
import { inQueue } from '../queues';
import type { AppThunk } from '../types';
import { updateWallet } from '../wallets/manageWallets';
import { selectAccess, selectWallet } from '../wallets/walletSelectors';

/** Scans again from `height`, or with null from the wallet's own start. Never from a later block. */
export const rescanWallet =
  (walletId: string, height: number | null, thorough = false): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'scan starts', async () => {
      const wallet = selectWallet(getState(), walletId);
      if (!wallet) throw new WalletError('walletGone');
      const restoreHeight = height ?? wallet.restoreHeight;
      if (restoreHeight > wallet.restoreHeight) throw new WalletError('rescanTooLate');
      if (selectAccess(getState(), walletId) !== 'full') throw new WalletError('walletNotOpen');

      // Stored first, so that a kill cannot leave an early height beside a late scan.
      await dispatch(updateWallet(walletId, { restoreHeight, startCheck: 'rescan' }));
      await dispatch(restartScan(walletId, restoreHeight, thorough));
      // A start that no node has seen yet may still lie past the tip.
      if (wallet.startCheck === 'created' || wallet.startCheck === 'restored') {
        await dispatch(updateWallet(walletId, { startCheck: wallet.startCheck }));
      }
      dispatch(syncRequested());
    });

export const restartScan =
  (walletId: string, height: number, thorough: boolean): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { engine }) => {
    await engine.rescan({ walletId, height, thorough });
    dispatch(walletRescanned({ walletId, height }));
    await dispatch(updateWallet(walletId, { startCheck: 'done' }));
  };
