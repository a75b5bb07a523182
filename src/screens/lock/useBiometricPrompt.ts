import { useEffect, useEffectEvent, useRef } from 'react';

import { selectBiometricsAccepted, selectSecurity } from '../../store/security/securitySelectors';
import { submitBiometrics } from '../../store/security/unlock';
import { useAppDispatch, useAppSelector } from '../../hooks/store';

/**
 * Prompts by itself, once each time the user comes to the app. Gives the function that prompts
 * again, or nothing where biometrics are not accepted.
 */
export function useBiometricPrompt(message: string): (() => void) | undefined {
  const dispatch = useAppDispatch();
  const accepted = useAppSelector(selectBiometricsAccepted);
  const { presence, errands } = useAppSelector(selectSecurity);
  const prompted = useRef(false);
  const prompt = () => void dispatch(submitBiometrics(message));

  const onPresence = useEffectEvent(() => {
    if (presence === 'background' && errands === 0) prompted.current = false;
    if (presence !== 'active' || prompted.current) return;
    prompted.current = true;
    prompt();
  });
  useEffect(() => onPresence(), [presence]);

  return accepted ? prompt : undefined;
}
