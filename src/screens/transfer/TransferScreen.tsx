import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { ROUTES } from '../../constants/routes';
import { useTransferForm } from './useTransferForm';
import { useAppSelector } from '../../hooks/store';
import { useActiveWallet } from '../../hooks/useActiveWallet';
import type { Wallet } from '../../store/wallets/Wallet';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { selectAccounts } from '../../store/ledger/ledgerSelectors';
import { AccountPicker } from '../../components/AccountPicker/AccountPicker';
import { CardGroup } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Icon } from '../../components/Icon/Icon';
import { IconButton } from '../../components/IconButton/IconButton';
import { Column } from '../../components/Layout/Layout';
import { PaymentScreen } from '../../components/PaymentScreen/PaymentScreen';
import { Screen } from '../../components/Screen/Screen';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import { UnfinishedTransfer } from '../../components/UnfinishedTransfer/UnfinishedTransfer';
import { TransferOptions } from './TransferOptions';
import { TransferWalletRow } from './TransferWalletRow';

export function TransferScreen() {
  const { t } = useTranslation();
  const active = useActiveWallet();
  const [first, ...more] = useAppSelector(selectWallets).filter(({ id }) => id !== active.id);
  if (first) return <Transfer key={active.id} active={active} others={[first, ...more]} />;
  return (
    <Screen title={t('transfer.title')} leave="close">
      <EmptyState
        icon="transfer"
        title={t('transfer.oneWalletTitle')}
        message={t('transfer.oneWallet')}
        action={{ label: t('transfer.addWallet'), onPress: () => router.replace(ROUTES.wallets) }}
      />
    </Screen>
  );
}

function Transfer({ active, others }: { active: Wallet; others: [Wallet, ...Wallet[]] }) {
  const { t } = useTranslation();
  const { form, source, target, other, swap, chooseOther } = useTransferForm(active, others);
  const [isChoosing, setIsChoosing] = useState(false);
  const targetAccounts = useAppSelector((state) => selectAccounts(state, target.id));

  function renderSide(label: string, wallet: Wallet) {
    const hasChoice = wallet === other && others.length > 1;
    return (
      <Column $gap="xs" role="group" aria-label={label}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <TransferWalletRow
          wallet={wallet}
          chevron={hasChoice}
          onPress={hasChoice ? () => setIsChoosing(true) : undefined}
        />
      </Column>
    );
  }

  return (
    <PaymentScreen
      title={t('transfer.title')}
      form={form}
      moreOptions={() => <TransferOptions form={form} />}
    >
      <UnfinishedTransfer walletId={source.id} />
      <View>
        {renderSide(t('review.from'), source)}
        <Swap>
          <IconButton icon="swap" color="onFill" label={t('transfer.swap')} onPress={swap} />
        </Swap>
        {renderSide(t('review.to'), target)}
      </View>
      {targetAccounts.length > 1 && (
        <AccountPicker
          walletId={target.id}
          label={t('accounts.into')}
          accounts={targetAccounts}
          value={form.values.targetAccount ?? 0}
          onChange={(targetAccount) => form.change({ targetAccount })}
        />
      )}
      <Sheet
        open={isChoosing}
        title={t('transfer.otherWallet')}
        onClose={() => setIsChoosing(false)}
      >
        <View role="radiogroup" aria-label={t('transfer.otherWallet')}>
          <CardGroup>
            {others.map((wallet) => (
              <TransferWalletRow
                key={wallet.id}
                wallet={wallet}
                role="radio"
                aria-checked={wallet === other}
                trailing={wallet === other && <Icon name="check" />}
                onPress={() => {
                  setIsChoosing(false);
                  chooseOther(wallet.id);
                }}
              />
            ))}
          </CardGroup>
        </View>
      </Sheet>
    </PaymentScreen>
  );
}

// Bridges the two cards.
const Swap = styled.View`
  z-index: 1;
  align-self: center;
  margin: -4px 0 -28px;
  border-radius: ${({ theme }) => theme.radii.round}px;
  background-color: ${({ theme }) => theme.colors.fill};
`;
