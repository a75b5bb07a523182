import { useTranslation } from 'react-i18next';
import type { Problem } from '../../../monero/WalletError';
import { Notice, type NoticeAction } from '../../../components/Notice/Notice';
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
  const isWords = form.kind === 'words';
  const problem = form.refusal ?? (isWords ? form.seed.problem : null) ?? refusal;

  function wayOut({ code }: Problem): NoticeAction | undefined {
    if (code === 'seedWordMissing' && addCheckWord) {
      return { label: t('restore.onlyTheseWords'), onPress: addCheckWord };
    }
    if (code === 'walletCacheUnreadable') {
      return { label: t('restore.skipCache'), onPress: form.dropCache };
    }
    if (!isWords || form.refusal || !betterCount) return undefined;
    const label = t('restore.switchLength', { length: betterCount });
    return { label, onPress: () => setCount(betterCount) };
  }

  function need(): string {
    if (isWords && missing !== null) return t('restore.needsWord', { position: missing + 1 });
    if (form.point.problem) return t('restore.needsPoint');
    if (form.kind !== 'keys') return t('common.loading');
    const fault = Object.values(form.keyProblems).find(Boolean);
    return t(fault ? 'restore.needsFields' : 'restore.needsKey');
  }

  if (problem) {
    const tone = problem.code === 'seedOtherLength' ? 'warning' : 'danger';
    return <Notice tone={tone} message={format.problem(problem)} action={wayOut(problem)} />;
  }
  if (form.isEncrypted && form.passphrase === '') {
    return <Notice tone="warning" message={t('errors.seedPassphraseNeeded')} />;
  }
  if (form.derive) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      {need()}
    </Text>
  );
}
