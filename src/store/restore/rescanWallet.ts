import { parseRestorePoint } from '../../monero/restoreHeight/parseRestorePoint';
import { WalletError } from '../../monero/WalletError';
import { createQueue } from '../../utils/createQueue';
import { perStore } from '../perStore';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { updateWallet } from '../wallets/manageWallets';
import { selectAccess, selectWallet } from '../wallets/walletSelectors';
import type { Wallet } from '../wallets/Wallet';
import { walletRescanned } from './actions';
import { readPresent } from './draftWallet';

/** Changes to where scans start, one at a time. */
export const startQueueOf = perStore(createQueue);

/** The height for a typed point. Blank means the wallet's own start. */
export const rescanHeightFor =
  ({ restoreHeight }: Wallet, text: string): AppThunk<number> =>
  (dispatch) => {
    const height = parseRestorePoint(text, dispatch(readPresent())) ?? restoreHeight;
    if (height > restoreHeight) throw new WalletError('rescanTooLate');
    return height;
  };

/** Scans again from `height`, or with null from the wallet's own start. Never from a later block. */
export const rescanWallet =
  (walletId: string, height: number | null, thorough = false): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    startQueueOf(services)(async () => {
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
