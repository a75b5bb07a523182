import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row/Row';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { selectAmountInLinks } from '../../store/links/linkSelectors';

/** Money that has left the balance, and can still be taken back. */
export function OpenLinks({ walletId }: { walletId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const mask = useAmountMask();
  const amount = useAppSelector((state) => selectAmountInLinks(state, walletId));
  if (amount === 0n) return null;
  return (
    <Row
      compact
      chevron
      icon="link"
      title={t('links.unclaimed')}
      value={mask(format.xmr(amount))}
      onPress={() => router.navigate(ROUTES.links)}
    />
  );
}
