import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useSecuritySettings } from '../../hooks/useSecuritySettings';
import { AUTO_LOCK_MINUTES } from '../../store/security/securitySlice';
import { CardGroup } from '../Card/Card';
import { NewPin } from '../NewPin/NewPin';
import { Notice } from '../Notice/Notice';
import { OptionList } from '../OptionPicker/OptionPicker';
import { Row } from '../Row/Row';
import { Screen } from '../Screen/Screen';
import { SecretScreen } from '../SecretScreen/SecretScreen';
import { Section } from '../Section/Section';
import { SwitchRow } from '../SwitchRow/SwitchRow';
import { showToast } from '../Toast/Toast';

export function SecuritySettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSecuritySettings();
  const { setPin, endPinChange } = settings;

  if (setPin) {
    const keep = async (pin: string) => {
      await setPin(pin);
      endPinChange();
      showToast(t('security.pinChanged'));
    };
    return (
      <Screen title={t('security.changePin')} onLeave={endPinChange}>
        <SecretScreen>
          <NewPin onChosen={keep} />
        </SecretScreen>
      </Screen>
    );
  }

  const unavailable = settings.biometricsAvailable === false;
  return (
    <Screen title={t('security.title')}>
      {settings.problem && <Notice tone="danger" message={format.problem(settings.problem)} />}
      <CardGroup>
        <Row
          compact
          chevron
          icon="lock"
          title={t('security.changePin')}
          onPress={settings.beginPinChange}
        />
        <SwitchRow
          icon="fingerprint"
          title={t('security.biometrics')}
          caption={t(unavailable ? 'security.biometricsUnavailable' : 'security.biometricsHint')}
          value={settings.biometrics}
          disabled={unavailable && !settings.biometrics}
          onChange={settings.switchBiometrics}
        />
      </CardGroup>
      <Section title={t('security.autoLock')}>
        <OptionList
          label={t('security.autoLock')}
          value={settings.autoLockMinutes}
          options={AUTO_LOCK_MINUTES.map((count) => ({
            value: count,
            label: count === 0 ? t('security.atOnce') : t('security.minutes', { count }),
          }))}
          onChange={settings.chooseAutoLock}
        />
      </Section>
    </Screen>
  );
}
