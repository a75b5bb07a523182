import { RefreshControl } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import { selectIsSigner } from '../../store/network/networkSelectors';
import { syncRequested } from '../../store/sync/syncSlice';
import { BackupReminder } from './BackupReminder';
import { Balance } from './Balance';
import { BalanceChart } from './BalanceChart';
import { Column } from '../../components/Layout/Layout';
import { LinkNotices } from './LinkNotices';
import { LossNotices } from './LossNotices';
import { NodeSign } from './NodeSign';
import { OpenLinks } from './OpenLinks';
import { PriceRow } from './PriceRow';
import { ScanStartNotice } from './ScanStartNotice';
import { Screen } from '../../components/Screen/Screen';
import { SignerHome } from './SignerHome';
import { SignerNotice } from '../../components/SignerNotice/SignerNotice';
import { SyncBar } from '../../components/SyncBar/SyncBar';
import { UnfinishedTransfer } from '../../components/UnfinishedTransfer/UnfinishedTransfer';
import { UnreadableWallets } from './UnreadableWallets';
import { WalletNotices } from '../../components/WalletNotices/WalletNotices';
import { ActionTiles } from './ActionTiles';
import { HomeHeader } from './HomeHeader';
import { RecentActivity } from './RecentActivity';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
  const dispatch = useAppDispatch();
  const { id, name } = useActiveWallet();
  const isSigner = useAppSelector(selectIsSigner);
  if (isSigner) return <SignerHome name={name} />;
  return (
    <Screen
      header={<HomeHeader name={name} />}
      // The sync bar shows the work, so the spinner does not wait for it.
      refreshControl={
        <RefreshControl refreshing={false} onRefresh={() => void dispatch(syncRequested())} />
      }
    >
      <Balance walletId={id} />
      <Column $gap="xs">
        <SyncBar walletId={id} />
        <NodeSign />
        <ActionTiles />
        <Shortcuts />
      </Column>
      <WalletNotices walletId={id} />
      <SignerNotice walletId={id} />
      <UnreadableWallets />
      <LossNotices key={id} walletId={id} />
      <UnfinishedTransfer key={`rest ${id}`} walletId={id} />
      <LinkNotices walletId={id} />
      <ScanStartNotice walletId={id} />
      <BackupReminder />
      <OpenLinks walletId={id} />
      <RecentActivity walletId={id} />
      <BalanceChart walletId={id} />
      <PriceRow />
    </Screen>
  );
}
