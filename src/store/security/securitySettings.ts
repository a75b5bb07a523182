import { WalletError } from '../../monero/WalletError';
import { FIRST_SET } from '../../services/pin/PinGuard';
import { COLLECTIONS } from '../collections';
import { enterSet } from '../openSet';
import { saveSettings } from '../persistence';
import { eraseApp } from '../startApp';
import type { AppThunk } from '../types';
import { approveWeakening, requestApproval, requestPinChoice } from './approval';
import { openKeys } from './keys';
import { noticeLeaving, promptBiometrics } from './leaving';
import { hiddenOf } from './pinSets';
import { selectOpenSetId } from './pinSetsSlice';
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
    const isVacant = stored.every((id) => hiddenOf(services).ids.has(id));
    if (!isVacant || getState().security.hasPin) throw new WalletError('walletLocked');
    // With no hidden wallet left, the old first PIN must not open the new ones.
    if (stored.length === 0 && selectOpenSetId(getState()) !== FIRST_SET)
      await dispatch(eraseApp());
    const openId = selectOpenSetId(getState());
    await services.biometrics.forget();
    if (openId === FIRST_SET) {
      await services.vault.renew();
      await services.pin.set(pin);
    } else {
      // A second set has lost its last wallet. With no Lock screen, this is the way to the hidden ones.
      const verdict = await services.pin.check(pin, { except: openId });
      if (verdict.right) await dispatch(enterSet(verdict.setId));
      else await services.pin.put(openId, pin, openId);
    }
    dispatch(pinChosen());
    await dispatch(openKeys());
  };

export const beginPinChange = () =>
  requestPinChoice((pin) => (_dispatch, getState, services) => {
    const openId = selectOpenSetId(getState());
    return services.pin.put(openId, pin, openId);
  });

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
