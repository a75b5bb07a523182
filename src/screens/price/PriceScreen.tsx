import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useQuote } from '../../hooks/useQuote';
import { selectBackendUrl, selectPriceProblem } from '../../store/prices/priceSelectors';
import { refreshPrices } from '../../store/prices/refreshPrices';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { Column } from '../../components/Layout/Layout';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { Screen } from '../../components/Screen/Screen';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Text } from '../../components/Text/Text';
import { AddAlertButton } from './AddAlertButton';
import { PriceAlerts } from './PriceAlerts';
import { PriceChart } from './PriceChart';

const openSettings = () => router.navigate(ROUTES.priceSettings);

export function PriceScreen() {
  const { t } = useTranslation();
  const { config } = useServices();
  const backendUrl = useAppSelector((state) => selectBackendUrl(state, config));
  return (
    <Screen
      title={t('price.title')}
      footer={!!backendUrl && <AddAlertButton />}
      action={
        <IconButton icon="settings" label={t('priceSettings.title')} onPress={openSettings} />
      }
    >
      {backendUrl ? (
        <>
          <LatestPrice />
          <PriceChart key={backendUrl} />
          <PriceAlerts />
        </>
      ) : (
        <EmptyState
          icon="chart"
          title={t('price.noServer')}
          message={t('errors.priceServerUnset')}
          action={{ label: t('price.setServer'), onPress: openSettings }}
        />
      )}
    </Screen>
  );
}

function LatestPrice() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const quote = useQuote();
  const problem = useAppSelector(selectPriceProblem);
  const isTorFault = !!problem && problem.code.startsWith('proxy');
  useEffect(() => void dispatch(refreshPrices()), [dispatch]);
  return (
    <>
      {quote && (
        <Column $gap="xs" $center>
          <Text variant="title" align="center">
            {quote.price}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {quote.asOf}
          </Text>
        </Column>
      )}
      {!quote && !problem && <Skeleton height={64} />}
      {isTorFault && <ProblemNotice problem={problem} />}
      {problem && !isTorFault && (
        <Notice
          tone="warning"
          message={format.problem(problem)}
          action={{ label: t('common.retry'), onPress: () => void dispatch(refreshPrices()) }}
        />
      )}
    </>
  );
}
