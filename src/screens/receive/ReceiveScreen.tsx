import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useFormat } from '../../hooks/useFormat';
import { useReceiving } from './useReceiving';
import { makeUri } from '../../monero/uri';
import { AccountPicker } from '../../components/AccountPicker/AccountPicker';
import { AddressText } from '../../components/AddressText/AddressText';
import { Card, CardGroup } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { QrCode } from './QrCode';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Text } from '../../components/Text/Text';
import { showToast } from '../../components/Toast/Toast';
import { RequestForm } from './RequestForm';
import { RestoredNotice } from './RestoredNotice';
import { ShareButtons } from '../../components/ShareButtons/ShareButtons';

export function ReceiveScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const wallet = useActiveWallet();
  const { run, problem } = useAction();
  const [isRequesting, setIsRequesting] = useState(false);
  const { account, accounts, subaddress, request, setRequest, addSubaddress } = useReceiving(
    wallet.id,
    (index) => showToast(t('receive.paid', { index })),
  );

  if (!subaddress) {
    return (
      <Screen title={t('receive.title')} leave="close">
        <Skeleton height={320} />
      </Screen>
    );
  }
  const { address, index, label, used } = subaddress;
  const uri = makeUri({ address, ...request });

  return (
    <Screen
      title={t('receive.title')}
      leave="close"
      action={
        <IconButton
          icon="list"
          label={t('receive.subaddresses')}
          onPress={() => router.navigate({ pathname: ROUTES.subaddresses, params: { account } })}
        />
      }
      footer={
        <>
          {problem && <ProblemNotice problem={problem} />}
          {/* Exchanges take only a bare address. */}
          <ShareButtons text={request ? uri : address} />
        </>
      }
    >
      <Text variant="caption" color="muted" align="center">
        {t('receive.into', { name: wallet.name })}
      </Text>
      <RestoredNotice wallet={wallet} />
      {accounts.length > 1 && (
        <AccountPicker
          withoutBalances
          walletId={wallet.id}
          label={t('accounts.into')}
          accounts={accounts}
          value={account}
          onChange={(chosen) => router.setParams({ account: chosen, index: '' })}
        />
      )}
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
      <CardGroup>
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
        <Row
          compact
          icon="add"
          title={t('receive.newSubaddress')}
          onPress={() => run(addSubaddress)}
        />
      </CardGroup>
      <FormSheet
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
      </FormSheet>
    </Screen>
  );
}
