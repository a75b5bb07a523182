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
import { useReceivingAccount } from './useReceiving';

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

  return (
    <Screen title={t('receive.subaddresses')} scroll={false}>
      <FlatList
        data={subaddresses}
        keyExtractor={({ address }) => address}
        showsVerticalScrollIndicator={false}
        windowSize={7}
        contentContainerStyle={{ gap: space.sm, paddingBottom: space.md }}
        ListHeaderComponent={
          <Text variant="caption" color="muted">
            {t('receive.whySubaddresses')}
          </Text>
        }
        renderItem={({ item }) => (
          <Row
            title={item.label || t('receive.subaddress', { index: item.index })}
            caption={shorten(item.address)}
            value={t(item.used ? 'receive.used' : 'receive.unused')}
            valueColor={item.used ? 'muted' : 'success'}
            action={
              <IconButton
                icon="edit"
                label={t('receive.editLabel', { index: item.index })}
                onPress={() => setEdited(item)}
              />
            }
            onPress={() =>
              router.dismissTo({ pathname: ROUTES.receive, params: { account, index: item.index } })
            }
          />
        )}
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
