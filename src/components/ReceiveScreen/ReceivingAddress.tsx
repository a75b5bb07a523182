import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import styled from 'styled-components/native';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { makeUri } from '../../monero/uri';
import type { Subaddress } from '../../store/receive/AddressBook';
import { withoutLeaving } from '../../store/security/leaving';
import { AddressText } from '../AddressText/AddressText';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { CopyButton } from '../CopyButton/CopyButton';
import { Inline } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { QrCode } from '../QrCode/QrCode';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { showToast } from '../Toast/Toast';
import { RequestForm, type Request } from './RequestForm';

export function ReceivingAddress({ address, index, label, used }: Subaddress) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<Request>();
  const [isRequesting, setIsRequesting] = useState(false);
  const uri = makeUri({ address, ...request });
  // Exchanges take a bare address only.
  const shared = request ? uri : address;

  const share = () =>
    dispatch(withoutLeaving(Share.share({ message: shared }))).catch(() =>
      showToast(t('receive.shareFailed'), 'warning'),
    );

  return (
    <>
      <QrCode value={uri} label={t('receive.qrCode')} />
      <Card>
        <Text variant="captionBold" align="center">
          {t('receive.subaddress', { index })}
        </Text>
        {label !== '' && (
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        )}
        <AddressText value={address} align="center" />
      </Card>
      {used && <Notice tone="warning" message={t('receive.usedWarning')} />}
      <Inline $wrap>
        <Grow>
          <CopyButton text={shared} compact={false} variant="primary" icon="copy" />
        </Grow>
        <Grow>
          <Button variant="secondary" icon="share" label={t('common.share')} onPress={share} />
        </Grow>
      </Inline>
      <Row
        compact
        chevron
        icon="currency"
        title={
          request?.amount
            ? t('receive.requesting', { amount: format.xmr(request.amount) })
            : t('receive.request')
        }
        caption={request?.description}
        onPress={() => setIsRequesting(true)}
      />
      <Sheet
        open={isRequesting}
        title={t('receive.request')}
        onClose={() => setIsRequesting(false)}
      >
        <RequestForm
          request={request}
          onDone={(chosen) => {
            setRequest(chosen);
            setIsRequesting(false);
          }}
        />
      </Sheet>
    </>
  );
}

const Grow = styled.View`
  flex-grow: 1;
  min-width: 45%;
`;
