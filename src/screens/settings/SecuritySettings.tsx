import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import { useSecuritySettings } from './useSecuritySettings';
import { beginPinChange } from '../../store/security/securitySettings';
import { AUTO_LOCK_MINUTES } from '../../store/security/securitySlice';
import { CardGroup } from '../../components/Card/Card';
import { Notice } from '../../components/Notice/Notice';
import { OptionList } from '../../components/OptionPicker/OptionPicker';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Section } from '../../components/Section/Section';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { PinChoice, usePinChoice } from './PinChoice';

export function SecuritySettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSecuritySettings();
  const choice = usePinChoice();

  if (choice.setPin) {
    return (
      <PinChoice choice={choice} title={t('security.changePin')} done={t('security.pinChanged')} />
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
          onPress={() => settings.attempt(choice.begin(beginPinChange()))}
        />
        <Row
          compact
          chevron
          icon="key"
          title={t('secondPin.title')}
          onPress={() => router.navigate(ROUTES.secondPin)}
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
