import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useAppDispatch } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { syncRequested } from '../../store/sync/syncSlice';
import { Balance } from '../Balance/Balance';
import { BalanceChart } from '../BalanceChart/BalanceChart';
import { CardGroup } from '../Card/Card';
import { LinkNotices } from '../LinkNotices/LinkNotices';
import { PriceRow } from '../PriceRow/PriceRow';
import { Row } from '../Row/Row';
import { ScanStartNotice } from '../ScanStartNotice/ScanStartNotice';
import { Screen } from '../Screen/Screen';
import { SyncBar } from '../SyncBar/SyncBar';
import { WalletNotices } from '../WalletNotices/WalletNotices';
import { ActionTiles } from './ActionTiles';
import { HomeHeader } from './HomeHeader';
import { RecentActivity } from './RecentActivity';

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name } = useActiveWallet();
  return (
    <Screen
      header={<HomeHeader name={name} />}
      // The sync bar shows the work, so the spinner does not wait for it.
      refreshControl={
        <RefreshControl refreshing={false} onRefresh={() => void dispatch(syncRequested())} />
      }
    >
      <Balance walletId={id} />
      <SyncBar walletId={id} />
      <ActionTiles />
      <WalletNotices walletId={id} />
      <LinkNotices walletId={id} />
      <ScanStartNotice walletId={id} />
      <RecentActivity walletId={id} />
      <BalanceChart walletId={id} />
      <CardGroup>
        <PriceRow />
        <Row
          compact
          chevron
          icon="link"
          title={t('links.title')}
          onPress={() => router.navigate(ROUTES.links)}
        />
        <Row
          compact
          chevron
          icon="contacts"
          title={t('contacts.title')}
          onPress={() => router.navigate(ROUTES.contacts)}
        />
        <Row
          compact
          chevron
          icon="receive"
          title={t('claim.entry')}
          onPress={() => router.navigate(ROUTES.claim)}
        />
      </CardGroup>
    </Screen>
  );
}
