import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useServices } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationsDenied } from '../../hooks/useNotificationsDenied';
import { formatPrice } from '../../i18n/formatFiat';
import { selectAlerts } from '../../store/prices/priceSelectors';
import { alertDeleted, type PriceAlert } from '../../store/prices/pricesSlice';
import { CardGroup } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { Row } from '../../components/Row/Row';
import { Section } from '../../components/Section/Section';
import { Text } from '../../components/Text/Text';

/** The next alert takes a deleted one's place, where the second half of a double tap would meet it. */
const DOUBLE_TAP_MS = 500;

export function PriceAlerts() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const alerts = useAppSelector(selectAlerts);
  const isMuted = useNotificationsDenied();

  const deletedAt = useRef(-Infinity);
  function remove({ id }: PriceAlert) {
    if (clock.elapsed() - deletedAt.current < DOUBLE_TAP_MS) return;
    deletedAt.current = clock.elapsed();
    dispatch(alertDeleted(id));
  }

  return (
    <Section title={t('alerts.title')}>
      {alerts.length === 0 ? (
        <Text variant="caption" color="muted">
          {t('alerts.none')}
        </Text>
      ) : (
        <CardGroup>
          {alerts.map((alert) => (
            <AlertRow
              key={alert.id}
              alert={alert}
              isMuted={isMuted}
              onDelete={() => remove(alert)}
            />
          ))}
        </CardGroup>
      )}
      {isMuted && alerts.length > 0 && <Notice tone="warning" message={t('alerts.muted')} />}
    </Section>
  );
}

interface AlertRowProps {
  alert: PriceAlert;
  isMuted: boolean;
  onDelete: () => void;
}

function AlertRow({ alert, isMuted, onDelete }: AlertRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const target = formatPrice(alert.target, alert.currency, format.decimalMark);
  const title = t(`alerts.row.${alert.direction}`, { target });

  function caption() {
    if (alert.armed) return t(isMuted ? 'alerts.silent' : 'alerts.watching');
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
        <IconButton icon="trash" label={t('alerts.delete', { alert: title })} onPress={onDelete} />
      }
    />
  );
}
