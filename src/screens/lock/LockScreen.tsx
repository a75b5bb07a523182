import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { Button } from '../../components/Button/Button';
import { PinCheck } from './PinCheck';
import { PinPage } from '../../components/PinPad/PinPage';
import { Screen } from '../../components/Screen/Screen';
import { SecretScreen } from '../../components/SecretScreen/SecretScreen';
import { EraseScreen } from './EraseScreen';

export function LockScreen() {
  const { t } = useTranslation();
  const [forgot, setForgot] = useState(false);
  useBackButton(() => BackHandler.exitApp());

  if (forgot) {
    return <EraseScreen reason={t('erase.forgotten')} onBack={() => setForgot(false)} />;
  }
  return (
    <Screen
      header={<></>}
      footer={<Button variant="text" label={t('lock.forgot')} onPress={() => setForgot(true)} />}
    >
      <SecretScreen>
        <PinPage title={t('lock.title')}>
          <PinCheck prompt={t('lock.prompt')} />
        </PinPage>
      </SecretScreen>
    </Screen>
  );
}
