import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Problem, toProblem } from '../../monero/WalletError';
import { selectSecurity } from '../../store/security/securitySelectors';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferencesSlice';
import {
  beginPinChange,
  chooseAutoLock,
  disableBiometrics,
  enableBiometrics,
} from '../../store/security/securitySettings';
import type { AutoLockMinutes } from '../../store/security/securitySlice';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';

export function useSecuritySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const { autoLockMinutes, biometrics, session } = useAppSelector(selectSecurity);
  const { shufflePinPad } = useAppSelector(selectPreferences);
  const [biometricsAvailable, setBiometricsAvailable] = useState<boolean>();
  const [problem, setProblem] = useState<Problem>();
  const [pinChange, setPinChange] = useState<{
    session: number;
    setPin: (pin: string) => Promise<void>;
  }>();

  // Asked again after each absence, since the user may have left to enrol a finger.
  useEffect(() => {
    services.biometrics.isAvailable().then(setBiometricsAvailable, () => {});
  }, [services, session]);

  function attempt(change: Promise<unknown>) {
    setProblem(undefined);
    change.catch((error) => setProblem(toProblem(error)));
  }

  return {
    autoLockMinutes,
    biometrics,
    biometricsAvailable,
    problem,
    shufflePinPad,
    switchShuffle: (on: boolean) => void dispatch(preferencesChanged({ shufflePinPad: on })),
    /** There from when the present PIN is given until the change ends or the user leaves the app. */
    setPin: pinChange?.session === session ? pinChange.setPin : undefined,
    chooseAutoLock: (minutes: AutoLockMinutes) => attempt(dispatch(chooseAutoLock(minutes))),
    switchBiometrics: (on: boolean) =>
      attempt(
        on
          ? dispatch(enableBiometrics(t('biometricsOffer.prompt')))
          : dispatch(disableBiometrics()),
      ),
    beginPinChange: () =>
      attempt(
        dispatch(beginPinChange()).then((setPin) => setPin && setPinChange({ session, setPin })),
      ),
    endPinChange: () => setPinChange(undefined),
  };
}
