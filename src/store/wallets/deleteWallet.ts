import { FIRST_SET } from '../../services/pin/PinGuard';
import { saveSettings } from '../persistence';
import { requestApproval } from '../security/approval';
import { dropKeys } from '../security/keys';
import { trimInnerSets } from '../security/pinSets';
import { selectOpenSetId } from '../security/pinSetsSlice';
import { pinRemoved } from '../security/securitySlice';
import { COLLECTIONS } from '../collections';
import { inQueue } from '../queues';
import type { AppThunk } from '../types';
import { walletDeleted } from './walletsSlice';

/** Asks for the PIN, and gives false when it was not given. The last wallet takes the PIN with it. */
export const deleteWallet =
  (walletId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    if (!(await dispatch(requestApproval('deleteWallet')))) return false;
    await inQueue(services, 'wallet records', async () => {
      await dispatch(trimInnerSets((id) => id !== walletId));
      // This one write decides. Whatever a kill leaves after it is cleared at the next start.
      await services.records.eraseWallet(walletId);
      dispatch(walletDeleted({ walletId }));
      const { list, unreadableIds } = getState().wallets;
      if (list.length + unreadableIds.length === 0) await dispatch(removePin());
    });
    await dispatch(removeOrphanFiles());
    await dispatch(saveSettings());
    return true;
  };

/** Only for when the open set has no wallet left. A second set leaves the keys to the hidden wallets. */
export const removePin = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const isLastSet = selectOpenSetId(getState()) === FIRST_SET;
  const dropped = dispatch(dropKeys());
  dispatch(pinRemoved());
  await Promise.all([
    dropped,
    isLastSet && services.vault.destroy(),
    isLastSet && services.pin.clear(),
    services.biometrics.forget(),
  ]);
};

/** Erases the engine's files of wallets that have no record. */
export const removeOrphanFiles = (): AppThunk<Promise<void>> => (_dispatch, _getState, services) =>
  inQueue(services, 'wallet files', async () => {
    const withFiles = await services.engine.listWallets();
    const recorded = await services.records.owners(COLLECTIONS.wallets);
    for (const walletId of withFiles.filter((id) => !recorded.includes(id))) {
      await services.engine.deleteWallet({ walletId });
    }
  });
