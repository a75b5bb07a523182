import { useTranslation } from 'react-i18next';
import type { Problem } from '../../../monero/WalletError';
import { Notice } from '../../../components/Notice/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice/ProblemNotice';
import { Text } from '../../../components/Text/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { RestoreFormState } from './useRestoreForm';

interface RestoreStatusProps {
  form: RestoreFormState;
  /** What Continue said of the form as it now is. */
  refusal?: Problem;
}

/** Stands above Continue, and always says why that is off. */
export function RestoreStatus({ form, refusal }: RestoreStatusProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { betterCount, addCheckWord, setCount, missing } = form.seed;
  const problem = form.seed.problem ?? refusal;

  if (problem && betterCount) {
    const label = t('restore.switchLength', { length: betterCount });
    const action = { label, onPress: () => setCount(betterCount) };
    return <Notice tone="warning" message={format.problem(problem)} action={action} />;
  }
  if (problem && addCheckWord) {
    const action = { label: t('restore.onlyTheseWords'), onPress: addCheckWord };
    return <Notice tone="danger" message={format.problem(problem)} action={action} />;
  }
  if (problem) return <ProblemNotice problem={problem} />;
  if (form.isEncrypted && form.passphrase === '') {
    return <Notice tone="warning" message={t('errors.seedPassphraseNeeded')} />;
  }
  if (form.derive) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {missing !== null
        ? t('restore.needsWord', { position: missing + 1 })
        : t(form.point.problem ? 'restore.needsPoint' : 'common.loading')}
    </Text>
  );
}
