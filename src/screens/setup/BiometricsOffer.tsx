import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { toProblem } from '../../monero/WalletError';
import { enableBiometrics } from '../../store/security/securitySettings';
import { Button } from '../../components/Button/Button';
import { GradientScreen } from './GradientScreen';
import { showToast } from '../../components/Toast/Toast';

export function BiometricsOffer({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);

  async function accept() {
    setBusy(true);
    try {
      if (await dispatch(enableBiometrics(t('biometricsOffer.prompt')))) onDone();
    } catch (error) {
      showToast(format.problem(toProblem(error)), 'danger');
    }
    setBusy(false);
  }

  return (
    <GradientScreen
      art="shield"
      title={t('biometricsOffer.title')}
      message={t('biometricsOffer.message')}
    >
      <Button variant="dark" label={t('biometricsOffer.accept')} busy={busy} onPress={accept} />
      <Button
        variant="onGradient"
        label={t('biometricsOffer.decline')}
        disabled={busy}
        onPress={onDone}
      />
    </GradientScreen>
  );
}
