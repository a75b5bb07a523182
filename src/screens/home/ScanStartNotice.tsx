import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectStartDoubt } from '../../store/restore/restoreSelectors';
import { selectWallet } from '../../store/wallets/walletSelectors';
import { Notice } from '../../components/Notice/Notice';

export function ScanStartNotice({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const doubt = useAppSelector((state) => selectStartDoubt(state, walletId));
  const height = useAppSelector((state) => selectWallet(state, walletId)?.restoreHeight ?? 0);
  if (doubt === null) return null;
  const isEmpty = doubt === 'empty';
  return (
    <Notice
      tone={isEmpty ? 'info' : 'warning'}
      title={t(isEmpty ? 'rescan.emptyTitle' : 'rescan.missedTitle')}
      message={t(isEmpty ? 'rescan.emptyMessage' : 'rescan.missedMessage', {
        height: format.integer(height),
      })}
      action={{ label: t('rescan.earlier'), onPress: () => router.navigate(ROUTES.rescan) }}
    />
  );
}
