import { saveSettings } from '../persistence';
import { refreshPrices } from '../prices/refreshPrices';
import { startApp } from '../startApp';
import { findWalletsToScan, scanWallets, stopScans } from '../sync/syncRound';
import { selectIsNetworkAllowed } from '../network/networkSelectors';
import type { AppThunk } from '../types';
import { openWallets } from '../wallets/openWallets';
import { selectMayPoll } from '../sync/backgroundSelectors';
import { announcePayments } from './announcePayments';

/**
 * One run of the periodic task, in a cold process or a live one. It needs the sync key alone: what the
 * view keys find waits in the engine for the next unlock. Resolves to false if something failed.
 */
export const runBackgroundSync =
  (toldToStop: Promise<unknown>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    await dispatch(startApp());
    const { security, background } = getState();
    if (!security.started) return false;
    if (!background.enabled || !selectIsNetworkAllowed(getState())) return true;

    let isStopped = false;
    const stopped = toldToStop.then(() => (isStopped = true));
    const scan = async () => {
      await dispatch(openWallets());
      const walletIds = await dispatch(findWalletsToScan());
      return isStopped || (await dispatch(scanWallets(walletIds))) !== 'failed';
    };
    const work = Promise.all([scan().catch(() => false), dispatch(refreshPrices())]);
    const succeeded = await Promise.race([work.then(([scanned]) => scanned), stopped]);

    // The user may have opened the app meanwhile, and then the scans are the loop's.
    if (!selectMayPoll(getState())) {
      await dispatch(stopScans());
      await services.notifier.hideScan();
    }
    await dispatch(announcePayments());
    await dispatch(saveSettings());
    return succeeded;
  };
