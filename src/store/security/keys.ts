import { toProblem, WalletError } from '../../monero/WalletError';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { declineApproval } from './approval';
import { appLocked, keysDropped, keysOpened, storageRefused } from './securitySlice';

const keysOf = perStore(() => ({ drops: 0 }));

/** Loads the vault key, unless the app is locked or away. The wallets unlock afterwards, by themselves. */
export const openKeys = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const { hasPin, locked, keysOpen, presence } = getState().security;
  if (!hasPin || locked || keysOpen || presence === 'background') return;
  const keys = keysOf(services);
  const dropsBefore = keys.drops;
  try {
    if (!(await services.vault.load())) throw new WalletError('keysLost');
  } catch (error) {
    // A phone that locks in the meantime closes its keystore, and that is no fault.
    if (keys.drops === dropsBefore) dispatch(storageRefused(toProblem(error)));
    return;
  }
  if (keys.drops !== dropsBefore || getState().security.keysOpen) return;
  dispatch(keysOpened());
};

/** Takes effect at once. The promise only tells when the engine has dropped its spend keys too. */
export const dropKeys = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  keysOf(services).drops += 1;
  services.vault.drop();
  if (!getState().security.keysOpen) return;
  const engineLocked = services.engine.lockWallets();
  dispatch(keysDropped());
  dispatch(declineApproval());
  await engineLocked;
};

export const lockApp = (): AppThunk<Promise<void>> => (dispatch, getState) => {
  const { hasPin, locked } = getState().security;
  if (hasPin && !locked) dispatch(appLocked());
  return dispatch(dropKeys());
};
