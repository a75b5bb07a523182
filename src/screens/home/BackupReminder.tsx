import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice/Notice';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { reminderSeen, selectDueReminder } from '../../store/backup/backupSlice';

/** Either answer ends it, until another month has passed after the next backup. */
export function BackupReminder() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const since = useAppSelector((state) => selectDueReminder(state, clock.now()));
  if (since === null) return null;

  const dismiss = () => void dispatch(reminderSeen());
  function open() {
    dismiss();
    router.navigate(ROUTES.backup);
  }
  return (
    <Notice
      icon="document"
      message={t('backup.reminder', { date: format.date(since) })}
      action={{ label: t('backup.make'), onPress: open }}
      otherAction={{ label: t('common.close'), onPress: dismiss }}
    />
  );
}
