import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectDoubtfulStart } from '../../store/restore/restoreSelectors';
import { Notice } from '../../components/Notice/Notice';

export function ScanStartNotice({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const height = useAppSelector((state) => selectDoubtfulStart(state, walletId));
  if (height === null) return null;
  return (
    <Notice
      title={t('rescan.emptyTitle')}
      message={t('rescan.emptyMessage', { height: format.integer(height) })}
      action={{ label: t('rescan.earlier'), onPress: () => router.navigate(ROUTES.rescan) }}
    />
  );
}
