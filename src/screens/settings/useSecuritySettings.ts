import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Problem, toProblem } from '../../monero/WalletError';
import { selectSecurity } from '../../store/security/securitySelectors';
import { preferencesChanged, selectPreferences } from '../../store/preferences/preferencesSlice';
import {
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

  // Asked again after each absence, since the user may have left to enrol a finger.
  useEffect(() => {
    services.biometrics.isAvailable().then(setBiometricsAvailable, () => {});
  }, [services, session]);

  function attempt(change: Promise<unknown>) {
    setProblem(undefined);
    change.catch((error) => setProblem(toProblem(error)));
  }

  return {
    attempt,
    autoLockMinutes,
    biometrics,
    biometricsAvailable,
    problem,
    shufflePinPad,
    switchShuffle: (on: boolean) => void dispatch(preferencesChanged({ shufflePinPad: on })),
    chooseAutoLock: (minutes: AutoLockMinutes) => attempt(dispatch(chooseAutoLock(minutes))),
    switchBiometrics: (on: boolean) =>
      attempt(
        on
          ? dispatch(enableBiometrics(t('biometricsOffer.prompt')))
          : dispatch(disableBiometrics()),
      ),
  };
}
