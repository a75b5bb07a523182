import { useTranslation } from 'react-i18next';
import { Row, type RowProps } from '../../components/Row/Row';
import type { Subaddress } from '../../monero/ledger/facts';
import type { RequestStanding } from './useRequests';

interface RequestRowProps extends Pick<RowProps, 'action' | 'onPress'> {
  subaddress: Subaddress;
  standing: RequestStanding;
}

export function RequestRow({ subaddress: { index, label }, standing, ...rest }: RequestRowProps) {
  const { t } = useTranslation();
  const { asked, came, isPaid, isPending, isUnread } = standing;
  const color = isPaid && !isPending ? 'success' : 'warning';
  return (
    <Row
      title={label || t('receive.subaddress', { index })}
      caption={came ?? t(isUnread ? 'common.loading' : 'receive.unpaid')}
      captionColor={came ? color : 'muted'}
      value={asked ?? ''}
      valueCaption={isPending ? t('history.status.pending') : undefined}
      valueCaptionColor="warning"
      {...rest}
    />
  );
}
