import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector, useServices } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useQuote } from '../../hooks/useQuote';
import { selectBackendUrl, selectPriceProblem } from '../../store/prices/priceSelectors';
import { Row } from '../../components/Row/Row';

export function PriceRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const { config } = useServices();
  const quote = useQuote();
  const hasServer = useAppSelector((state) => !!selectBackendUrl(state, config));
  const problem = useAppSelector(selectPriceProblem);

  function caption() {
    if (!hasServer) return t('price.setServer');
    return quote?.asOf ?? (problem ? format.problem(problem) : t('common.loading'));
  }

  return (
    <Row
      compact
      chevron
      icon="chart"
      title={t('price.title')}
      value={quote?.price}
      caption={caption()}
      captionLines={hasServer && !quote ? 2 : undefined}
      onPress={() => router.navigate(ROUTES.price)}
    />
  );
}
