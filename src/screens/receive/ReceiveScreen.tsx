import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { useReceiving } from './useReceiving';
import { makeUri } from '../../monero/uri';
import { selectReceivingSubaddresses } from '../../store/receive/receiveSelectors';
import { AccountPicker } from '../../components/AccountPicker/AccountPicker';
import { AddressText } from '../../components/AddressText/AddressText';
import { Card, CardGroup } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { ProblemNotice } from '../../components/ProblemNotice/ProblemNotice';
import { QrCode } from '../../components/QrCode/QrCode';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { FormSheet } from '../../components/FormSheet/FormSheet';
import { Section } from '../../components/Section/Section';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { Text } from '../../components/Text/Text';
import { showToast } from '../../components/Toast/Toast';
import { RequestForm } from './RequestForm';
import { RequestRow } from './RequestRow';
import { RestoredNotice } from './RestoredNotice';
import { ShareButtons } from '../../components/ShareButtons/ShareButtons';
import { useRequests } from './useRequests';

/** Older ones are in the list of subaddresses. */
const LISTED_REQUESTS = 3;

export function ReceiveScreen() {
  const { t } = useTranslation();
  const wallet = useActiveWallet();
  const { run, problem } = useAction();
  const [isRequesting, setIsRequesting] = useState(false);
  const { account, accounts, subaddress, setRequest, addSubaddress } = useReceiving(
    wallet.id,
    (index) => showToast(t('receive.paid', { index })),
  );
  const others = useAppSelector((state) => selectReceivingSubaddresses(state, wallet.id, account))
    .filter((it) => it.request && it !== subaddress)
    .slice(0, LISTED_REQUESTS);
  const standingOf = useRequests(wallet.id, others.concat(subaddress ?? []));

  if (!subaddress) {
    return (
      <Screen title={t('receive.title')} leave="close">
        <Skeleton height={320} />
      </Screen>
    );
  }
  const { address, index, label, used, request } = subaddress;
  const standing = standingOf(subaddress);
  const isAsking = !!request && !standing?.isPaid;
  const uri = makeUri({ address, ...(isAsking && { ...request, amount: standing?.due }) });

  return (
    <>
      <Screen
        // Another address starts at the top, where its code is.
        key={address}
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
            <ShareButtons text={isAsking ? uri : address} />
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
        {!!standing?.came && (
          <Notice
            tone={standing.isPaid && !standing.isPending ? 'success' : 'warning'}
            title={standing.came}
            message={t(standing.isPending ? 'links.unconfirmed' : 'history.status.confirmed')}
          />
        )}
        {/* The next customer must not scan it. */}
        {!standing?.isPaid && !standing?.isUnread && (
          <QrCode value={uri} label={t('receive.qrCode')} />
        )}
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
        {used && !isAsking && <Notice tone="warning" message={t('receive.usedWarning')} />}
        <CardGroup>
          <Row
            compact
            chevron
            icon="currency"
            title={
              isAsking && standing?.asked
                ? t('receive.requesting', { amount: standing.asked })
                : t('receive.request')
            }
            caption={isAsking ? request.description : undefined}
            onPress={() => setIsRequesting(true)}
          />
          <Row
            compact
            icon="add"
            title={t('receive.newSubaddress')}
            onPress={() => run(addSubaddress)}
          />
        </CardGroup>
        {others.length > 0 && (
          <Section title={t('receive.requests')}>
            {others.map((other) => {
              const otherStanding = standingOf(other);
              return (
                otherStanding && (
                  <RequestRow
                    key={other.index}
                    subaddress={other}
                    standing={otherStanding}
                    onPress={() => router.setParams({ index: other.index })}
                  />
                )
              );
            })}
          </Section>
        )}
      </Screen>
      <FormSheet
        open={isRequesting}
        title={t('receive.request')}
        onClose={() => setIsRequesting(false)}
      >
        <RequestForm
          request={isAsking ? request : undefined}
          isFixed={isAsking && used}
          onDone={(fields) => setRequest(fields).then(() => setIsRequesting(false))}
        />
      </FormSheet>
    </>
  );
}
