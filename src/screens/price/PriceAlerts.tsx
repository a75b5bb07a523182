import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { formatPrice } from '../../i18n/formatFiat';
import { selectAlerts } from '../../store/prices/priceSelectors';
import { alertDeleted, type PriceAlert } from '../../store/prices/pricesSlice';
import { CardGroup } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { Row } from '../../components/Row/Row';
import { Section } from '../../components/Section/Section';
import { Text } from '../../components/Text/Text';

export function PriceAlerts() {
  const { t } = useTranslation();
  const alerts = useAppSelector(selectAlerts);
  const isMuted = useAppSelector((state) => state.prices.notificationsDenied);
  return (
    <Section title={t('alerts.title')}>
      {alerts.length === 0 ? (
        <Text variant="caption" color="muted">
          {t('alerts.none')}
        </Text>
      ) : (
        <CardGroup>
          {alerts.map((alert) => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </CardGroup>
      )}
      {isMuted && alerts.length > 0 && <Notice tone="warning" message={t('alerts.muted')} />}
    </Section>
  );
}

function AlertRow({ alert }: { alert: PriceAlert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const target = formatPrice(alert.target, alert.currency, format.decimalMark);
  const title = t(`alerts.row.${alert.direction}`, { target });

  function caption() {
    if (alert.armed) return t('alerts.watching');
    if (alert.lastFiredAt === null) return t('alerts.waiting');
    return t('alerts.fired', { time: format.dateTime(alert.lastFiredAt) });
  }

  return (
    <Row
      compact
      icon="bell"
      iconColor={alert.armed ? 'primary' : 'muted'}
      title={title}
      caption={caption()}
      action={
        <IconButton
          icon="trash"
          label={t('alerts.delete', { alert: title })}
          onPress={() => dispatch(alertDeleted(alert.id))}
        />
      }
    />
  );
}
