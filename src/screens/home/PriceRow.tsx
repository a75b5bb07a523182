import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useQuote } from '../../hooks/useQuote';
import { Row } from '../../components/Row/Row';

export function PriceRow() {
  const { t } = useTranslation();
  const quote = useQuote();
  return (
    <Row
      compact
      chevron
      icon="chart"
      title={t('price.title')}
      value={quote?.price}
      caption={quote?.asOf}
      onPress={() => router.navigate(ROUTES.price)}
    />
  );
}
