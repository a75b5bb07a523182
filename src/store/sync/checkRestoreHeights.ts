import { heightWithinChain } from '../../monero/restoreHeight/scanStart';
import { hasCode } from '../../monero/WalletError';
import { inQueue } from '../queues';
import type { AppThunk } from '../types';
import { updateWallet } from '../wallets/manageWallets';
import { selectAccess, selectWallets } from '../wallets/walletSelectors';
import type { Wallet } from '../wallets/Wallet';
import { restartScan } from './rescanWallet';

/**
 * Compares each new wallet's start with the tip of a synchronized node, once, and finishes rescans
 * that a lock or a kill cut off. Await it before every scan: with nothing to do it costs nothing.
 */
export const checkRestoreHeights =
  (chainHeight: number): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'scan starts', async () => {
      for (const wallet of selectWallets(getState())) {
        try {
          await dispatch(checkStart(wallet, chainHeight));
        } catch (error) {
          // What is still due is stored with the wallet, so a later round does it.
          if (!hasCode(error, 'walletLocked', 'walletNotOpen', 'walletGone', 'stopped'))
            throw error;
        }
      }
    });

const checkStart =
  (
    { id, restoreHeight, seedType, startCheck }: Wallet,
    chainHeight: number,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (startCheck === 'done' || startCheck === 'certain') return;
    const created = startCheck === 'created';
    let height = restoreHeight;
    if (startCheck !== 'rescan') {
      height = heightWithinChain({ height, seedType, created }, chainHeight);
      if (height === restoreHeight) {
        return dispatch(updateWallet(id, { startCheck: created ? 'certain' : 'done' }));
      }
      await dispatch(updateWallet(id, { restoreHeight: height, startCheck: 'rescan' }));
    }
    if (selectAccess(getState(), id) === 'full') await dispatch(restartScan(id, height, false));
  };
