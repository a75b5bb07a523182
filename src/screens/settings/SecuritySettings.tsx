import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useSecuritySettings } from './useSecuritySettings';
import { AUTO_LOCK_MINUTES } from '../../store/security/securitySlice';
import { CardGroup } from '../../components/Card/Card';
import { NewPin } from '../../components/NewPin/NewPin';
import { Notice } from '../../components/Notice/Notice';
import { OptionList } from '../../components/OptionPicker/OptionPicker';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { SecretScreen } from '../../components/SecretScreen/SecretScreen';
import { Section } from '../../components/Section/Section';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { showToast } from '../../components/Toast/Toast';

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
        <SwitchRow
          icon="swap"
          title={t('security.shuffle')}
          caption={t('security.shuffleHint')}
          value={settings.shufflePinPad}
          onChange={settings.switchShuffle}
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
