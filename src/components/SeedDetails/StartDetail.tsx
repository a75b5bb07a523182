import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { likelyTimeOf } from '../../monero/restoreHeight/chainTime';
import { Detail } from '../DetailList/DetailList';

export function StartDetail({ height }: { height: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Ungrouped, since other wallets take a height only so.
  const value = t('seed.heightAndDate', { height, date: format.date(likelyTimeOf(height) * 1000) });
  return <Detail label={t('seed.height')} value={value} />;
}
