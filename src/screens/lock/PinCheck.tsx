import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { useBiometricPrompt } from './useBiometricPrompt';
import { useFormat } from '../../hooks/useFormat';
import { usePinCheck } from './usePinCheck';
import { selectSecurity } from '../../store/security/securitySelectors';
import { Notice } from '../../components/Notice/Notice';
import { PinPad } from '../../components/PinPad/PinPad';
import { countdownText } from './countdownText';

/** Takes the PIN or biometrics, for the lock or for the approval that is waiting. */
export function PinCheck({ prompt }: { prompt: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { waitMs, wrong, problem, submit } = usePinCheck();
  const promptBiometrics = useBiometricPrompt(prompt);
  const { biometricsChanged } = useAppSelector(selectSecurity);

  function describeError() {
    if (problem) return format.problem(problem);
    if (waitMs) return t('pin.wait', { time: countdownText(waitMs) });
    return wrong ? t('pin.wrong') : undefined;
  }

  return (
    <>
      {biometricsChanged && <Notice tone="warning" message={t('lock.enrolmentChanged')} />}
      <PinPad
        onPin={submit}
        error={describeError()}
        disabled={!!waitMs}
        extraKey={
          promptBiometrics && {
            icon: 'fingerprint',
            label: t('lock.useBiometrics'),
            onPress: promptBiometrics,
          }
        }
      />
    </>
  );
}
