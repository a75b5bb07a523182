import dayjs from 'dayjs';

import type { Services } from '../../services/Services';
import { saveSettings } from '../persistence';
import { inQueue } from '../queues';
import { requestApproval } from '../security/approval';
import { withoutLeaving } from '../security/leaving';
import { selectOpenSetId } from '../security/pinSetsSlice';
import type { AppThunk, RootState } from '../types';
import { openWallets } from '../wallets/openWallets';
import { openSeed, readWalletRecord } from '../wallets/walletRecord';
import {
  selectAccess,
  selectIsWatchOnly,
  selectWallets,
  whyNotOpen,
} from '../wallets/walletSelectors';
import { backupKeyOf, sealBackup } from './backupFile';
import { backupMade } from './backupSlice';
import { readSharedPart } from './sharedPart';
import { readPart } from './walletPart';

/** Asks for the PIN, and hands a backup of every wallet to the share sheet. False without the PIN. */
export const makeBackup =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState, services) => {
    if (!(await dispatch(requestApproval('backUp')))) return false;
    const setId = selectOpenSetId(getState());
    const { bytes, madeAt } = await inQueue(services, 'backup', async () => {
      await dispatch(openWallets({ retry: true }));
      const shared = await dispatch(readSharedPart());
      const wallets = [];
      for (const wallet of selectWallets(getState())) {
        requireOpen(getState(), wallet.id);
        const key = await readBackupKey(services, wallet.id);
        const isWatchOnly = selectIsWatchOnly(getState(), wallet.id);
        wallets.push({ key, isWatchOnly, part: await dispatch(readPart(wallet)) });
      }
      return { bytes: await sealBackup(services, shared, wallets), madeAt: shared.madeAt };
    });

    const name = `Tacit ${dayjs(madeAt).format('YYYY-MM-DD')}.tacit`;
    const file = { name, mimeType: 'application/octet-stream', bytes };
    await dispatch(withoutLeaving(services.files.share(file)));
    // After a lock, the date would stand among another PIN's wallets.
    if (setId === selectOpenSetId(getState())) dispatch(backupMade(madeAt));
    await dispatch(saveSettings());
    return true;
  };

export async function readBackupKey(services: Services, walletId: string) {
  return backupKeyOf(await openSeed(services, await readWalletRecord(services, walletId)));
}

/** The engine has a wallet's rings, and gives its addresses. */
export function requireOpen(state: RootState, walletId: string): void {
  if (selectAccess(state, walletId) !== 'full') throw whyNotOpen(state, walletId);
}
