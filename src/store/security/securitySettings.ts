import { WalletError } from '../../monero/WalletError';
import { COLLECTIONS } from '../collections';
import { saveSettings } from '../persistence';
import type { AppThunk } from '../types';
import { approveWeakening, requestApproval } from './approval';
import { openKeys } from './keys';
import { noticeLeaving, promptBiometrics } from './leaving';
import {
  autoLockChosen,
  type AutoLockMinutes,
  biometricsSwitched,
  pinChosen,
} from './securitySlice';

/** The first PIN, before the first wallet. It comes with a new vault key, so it opens nothing older. */
export const choosePin =
  (pin: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const stored = await services.records.owners(COLLECTIONS.wallets);
    if (stored.length > 0 || getState().security.hasPin) throw new WalletError('walletLocked');
    await services.biometrics.forget();
    await services.vault.renew();
    await services.pin.set(pin);
    dispatch(pinChosen());
    await dispatch(openKeys());
  };

/** Asks for the present PIN. The function that it gives works once, and only until the keys are dropped. */
export const beginPinChange =
  (): AppThunk<Promise<((newPin: string) => Promise<void>) | null>> =>
  async (dispatch, getState, services) => {
    if (!(await dispatch(requestApproval('changeSecurity')))) return null;
    let approvedIn: number | null = getState().security.session;
    return async (newPin) => {
      if (approvedIn !== getState().security.session) throw new WalletError('walletLocked');
      await services.pin.set(newPin);
      approvedIn = null;
    };
  };

/** A longer time asks for the PIN. */
export const chooseAutoLock =
  (minutes: AutoLockMinutes): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const weaker = minutes > getState().security.autoLockMinutes;
    if (weaker && !(await dispatch(requestApproval('changeSecurity')))) return;
    dispatch(autoLockChosen(minutes));
    await dispatch(saveSettings());
  };

/** Asks for the PIN once there is a wallet to protect. False if the user declined either prompt. */
export const enableBiometrics =
  (prompt: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { biometrics }) => {
    if (!(await dispatch(approveWeakening()))) return false;
    if (!(await dispatch(promptBiometrics(() => biometrics.enrol(prompt))))) {
      dispatch(noticeLeaving());
      return false;
    }
    dispatch(biometricsSwitched(true));
    await dispatch(saveSettings());
    return true;
  };

export const disableBiometrics =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { biometrics }) => {
    await biometrics.forget();
    dispatch(biometricsSwitched(false));
    await dispatch(saveSettings());
  };
