import { toProblem, WalletError } from '../monero/WalletError';
import type { Services } from '../services/Services';
import { restoreSettings, saveSettings } from './persistence';
import { lockApp } from './security/keys';
import { watchPresence } from './security/leaving';
import { appErased, storageRefused } from './security/securitySlice';
import { COLLECTIONS } from './collections';
import { readSet, showSet, whileAtRest } from './openSet';
import { inQueue } from './queues';
import type { AppThunk } from './types';
import { removeOrphanFiles, removePin } from './wallets/deleteWallet';
import { openWallets } from './wallets/openWallets';
import { walletDeleted } from './wallets/walletsSlice';

/**
 * Restores the settings and the wallet list, and sets the wallets opening with their view keys. It
 * reads the sync key alone, so it serves a background start too. A second call does nothing, unless
 * there is a problem in `security`, which it then tries to get past. Never rejects.
 */
export const startApp = (): AppThunk<Promise<void>> => (dispatch, getState, services) =>
  inQueue(services, 'app start', async () => {
    const { started, problem } = getState().security;
    if (started && !problem) return;
    try {
      void dispatch(lockApp());
      dispatch(watchPresence());
      const walletIds = await services.records.owners(COLLECTIONS.wallets);
      await loadSyncKey(services, walletIds.length > 0);
      await dispatch(
        whileAtRest(async () => {
          const set = await readSet(services);
          await dispatch(restoreSettings());
          dispatch(showSet(set));
        }),
      );
    } catch (error) {
      dispatch(storageRefused(toProblem(error)));
      return;
    }
    void dispatch(openWallets());
    // Files that stay are met again at the next start, and hold nothing that can be opened.
    dispatch(removeOrphanFiles()).catch(() => undefined);
    services.files.forgetCopies().catch(() => undefined);
  });

/** Erases every wallet and record without a PIN, for those who have lost it or the keystore. */
export const eraseApp = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  await inQueue(services, 'wallet records', async () => {
    // First, so that a kill leaves either every wallet behind its PIN, or none.
    await services.records.eraseAll();
    for (const { id } of getState().wallets.list) dispatch(walletDeleted({ walletId: id }));
    dispatch(appErased());
    // The settings stay, so that Tor does, unless they or their key were the trouble.
    if (!getState().security.started) await services.syncKey.destroy();
    await loadSyncKey(services, false);
    await dispatch(removePin());
  });
  await dispatch(removeOrphanFiles());
  await services.files.forgetCopies().catch(() => undefined);
  await dispatch(saveSettings());
  await dispatch(startApp());
};

async function loadSyncKey({ syncKey, records, settings }: Services, hasWallets: boolean) {
  if (await syncKey.load()) return;
  if (hasWallets) throw new WalletError('keysLost');
  // Nothing can ever open what an earlier key sealed.
  await records.eraseAll();
  await settings.erase();
  await syncKey.renew();
  await syncKey.load();
}
