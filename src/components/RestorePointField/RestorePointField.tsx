import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { RestorePointState } from '../../hooks/useRestorePoint';
import { typedDate } from '../../monero/restoreHeight/parseRestorePoint';
import { TextField } from '../TextField/TextField';

interface RestorePointFieldProps {
  point: RestorePointState;
  label: string;
  /** Shown while the field is blank. */
  hint: string;
}

export function RestorePointField({ point, label, hint }: RestorePointFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, setText, height, problem } = point;

  function echo() {
    if (text.trim() === '' || height === undefined) return hint;
    const start = t('restore.startsAt', { height: format.integer(height) });
    const date = typedDate(text);
    return date === null ? start : `${format.day(date * 1000)} · ${start}`;
  }

  return (
    <TextField
      label={label}
      icon="calendar"
      keyboardType="numbers-and-punctuation"
      value={text}
      onChangeText={setText}
      error={problem && format.problem(problem)}
      hint={echo()}
    />
  );
}
