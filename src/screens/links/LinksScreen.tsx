import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';

import { sendAsLink } from '../../hooks/payTo';
import { useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { selectLinks } from '../../store/links/linkSelectors';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NodeBanner } from '../../components/NodeBanner/NodeBanner';
import { Screen } from '../../components/Screen/Screen';
import { LinkCard } from './LinkCard';
import { ShareLinkSheet } from './ShareLinkSheet';

export function LinksScreen() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const wallet = useActiveWallet();
  const links = useAppSelector((state) => selectLinks(state, wallet.id));
  // A transaction leads here for its own link.
  const { txid: asked } = useLocalSearchParams<{ txid?: string }>();
  const shown = asked ? links.filter(({ txid }) => txid === asked) : links;
  const [sharedId, setSharedId] = useState<string | null>(null);

  return (
    <Screen
      title={t('links.title')}
      scroll={false}
      footer={<Button label={t('links.create')} onPress={() => sendAsLink()} />}
    >
      <NodeBanner walletId={wallet.id} />
      <FlatList
        data={shown}
        keyExtractor={({ txid }) => txid}
        contentContainerStyle={{ gap: space.sm }}
        renderItem={({ item }) => <LinkCard link={item} onShare={() => setSharedId(item.id)} />}
        ListFooterComponent={
          shown.length < links.length ? (
            <Button
              variant="text"
              label={t('links.all')}
              onPress={() => router.setParams({ txid: '' })}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState icon="link" title={t('links.emptyTitle')} message={t('links.empty')} />
        }
      />
      <ShareLinkSheet linkId={sharedId} onClose={() => setSharedId(null)} />
    </Screen>
  );
}
