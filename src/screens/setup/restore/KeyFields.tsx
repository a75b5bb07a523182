import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { RestorePointField } from '../../../components/RestorePointField/RestorePointField';
import { useSecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { Text } from '../../../components/Text/Text';
import { TextField } from '../../../components/TextField/TextField';
import type { RestoreFormState } from './useRestoreForm';

const FIELDS = ['spendKey', 'viewKey', 'address'] as const;
const CHARACTERS_PER_LINE = 32;

export function KeyFields({ form }: { form: RestoreFormState }) {
  useSecretScreen();
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Text variant="caption" color="muted">
        {t('restore.keysHint')}
      </Text>
      {FIELDS.map((field) => {
        const [text, problem] = [form.keys[field], form.keyProblems[field]];
        return (
          <TextField
            key={field}
            figures
            multiline
            numberOfLines={Math.ceil((text.length * fontScale) / CHARACTERS_PER_LINE) || 1}
            submitBehavior="blurAndSubmit"
            textContentType="none"
            // Android's keyboards learn nothing from a password field.
            keyboardType={Platform.OS === 'android' ? 'visible-password' : 'default'}
            label={t(`seed.${field}`)}
            value={text}
            error={problem && format.problem(problem)}
            onChangeText={(changed) => form.enterKey(field, changed)}
          />
        );
      })}
      <RestorePointField
        point={form.point}
        label={t('restore.point')}
        hint={t('restore.pointHint')}
      />
    </>
  );
}
