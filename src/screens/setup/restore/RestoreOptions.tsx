import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { RestoreFormState } from './useRestoreForm';
import { DERIVATIONS } from '../../../monero/seed/Seed';
import { Chips } from '../../../components/Chips/Chips';
import { Icon } from '../../../components/Icon/Icon';
import { Column, Inline } from '../../../components/Layout/Layout';
import { RestorePointField } from '../../../components/RestorePointField/RestorePointField';
import { useSecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { HiddenField } from './HiddenField';

export function RestoreOptions({ form }: { form: RestoreFormState }) {
  useSecretScreen();
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const { entry, phrase } = form.seed;
  const mayBeBip39 = phrase ? phrase.scheme === 'bip39' : entry.count === 12 || entry.count === 24;
  // A passphrase changes the wallet, so one that is typed or needed is never out of sight.
  const isOpen = opened || form.isEncrypted || form.passphrase !== '';

  return (
    <>
      {mayBeBip39 && (
        <Column $gap="xs">
          <Text variant="caption" color="muted">
            {t('restore.derivationHint')}
          </Text>
          <Chips
            label={t('seed.derivation')}
            options={DERIVATIONS.map((value) => ({ value, label: t(`seed.derivations.${value}`) }))}
            value={form.derivation}
            onChange={form.setDerivation}
          />
        </Column>
      )}
      <RestorePointField
        point={form.point}
        label={t('restore.point')}
        hint={t(entry.count === 16 ? 'restore.birthdayHint' : 'restore.pointHint')}
      />
      <Touchable aria-expanded={isOpen} onPress={() => setOpened(!isOpen)}>
        <Inline>
          <Icon name={isOpen ? 'chevronDown' : 'chevronRight'} size={20} color="link" />
          <Text variant="captionBold" color="link">
            {t('restore.advanced')}
          </Text>
        </Inline>
      </Touchable>
      {isOpen && (
        <HiddenField
          label={t('seed.passphrase')}
          hint={t('restore.passphraseHint')}
          eyeLabels={{ show: t('restore.showPassphrase'), hide: t('restore.hidePassphrase') }}
          value={form.passphrase}
          onChangeText={(text) => {
            setOpened(true);
            form.setPassphrase(text);
          }}
        />
      )}
      {isOpen && Platform.OS === 'android' && (
        <SwitchRow
          title={t('restore.otherAlphabets')}
          caption={t('restore.otherAlphabetsHint')}
          value={form.anyAlphabet}
          onChange={form.setAnyAlphabet}
        />
      )}
    </>
  );
}
