import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import type { Subaddress } from '../../monero/ledger/facts';
import { selectReceivingSubaddresses } from '../../store/receive/receiveSelectors';
import { labelSubaddress } from '../../store/receive/subaddresses';
import { shorten } from '../../utils/shorten';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { TextSheet } from '../../components/TextSheet/TextSheet';
import { RequestRow } from './RequestRow';
import { useReceivingAccount } from './useReceiving';
import { useRequests } from './useRequests';

export function SubaddressesScreen() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const dispatch = useAppDispatch();
  const walletId = useActiveWallet().id;
  const { account } = useReceivingAccount(walletId);
  const subaddresses = useAppSelector((state) =>
    selectReceivingSubaddresses(state, walletId, account),
  );
  const [edited, setEdited] = useState<Subaddress>();
  const standingOf = useRequests(walletId, subaddresses);

  function renderRow(item: Subaddress) {
    const { index, label, address, used } = item;
    const standing = standingOf(item);
    const controls = {
      action: (
        <IconButton
          icon="edit"
          label={t('receive.editLabel', { index })}
          onPress={() => setEdited(item)}
        />
      ),
      onPress: () => router.dismissTo({ pathname: ROUTES.receive, params: { account, index } }),
    };
    if (standing) return <RequestRow subaddress={item} standing={standing} {...controls} />;
    return (
      <Row
        title={label || t('receive.subaddress', { index })}
        caption={shorten(address)}
        value={t(used ? 'receive.used' : 'receive.unused')}
        valueColor={used ? 'muted' : 'success'}
        {...controls}
      />
    );
  }

  return (
    <Screen title={t('receive.subaddresses')} scroll={false}>
      <FlatList
        data={subaddresses}
        extraData={standingOf}
        keyExtractor={({ address }) => address}
        showsVerticalScrollIndicator={false}
        windowSize={7}
        contentContainerStyle={{ gap: space.sm, paddingBottom: space.md }}
        ListHeaderComponent={
          <Text variant="caption" color="muted">
            {t('receive.whySubaddresses')}
          </Text>
        }
        renderItem={({ item }) => renderRow(item)}
      />
      {edited && (
        <TextSheet
          open
          title={t('receive.subaddress', { index: edited.index })}
          label={t('receive.label')}
          hint={t('payment.memoHint')}
          initialText={edited.label}
          onSave={(text) => dispatch(labelSubaddress(walletId, edited, text))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}
