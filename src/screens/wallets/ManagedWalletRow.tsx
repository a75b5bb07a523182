import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAmountMask } from '../../hooks/useAmountMask';
import { useFormat } from '../../hooks/useFormat';
import { selectBalance, selectLedger } from '../../store/ledger/ledgerSelectors';
import type { Wallet } from '../../store/wallets/Wallet';
import { selectActiveWallet } from '../../store/wallets/walletSelectors';
import { walletSelected } from '../../store/wallets/walletsSlice';
import { goBack } from '../../utils/goBack';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Row/Row';

export function ManagedWalletRow({ wallet, onOptions }: { wallet: Wallet; onOptions: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const mask = useAmountMask();
  const isActive = useAppSelector((state) => selectActiveWallet(state)?.id === wallet.id);
  const total = useAppSelector((state) => selectBalance(state, wallet.id).total);
  const wasSynced = useAppSelector((state) => selectLedger(state, wallet.id).asOf !== null);

  return (
    <Row
      icon={isActive ? 'check' : 'wallet'}
      active={isActive}
      role="radio"
      aria-checked={isActive}
      title={wallet.name}
      caption={wasSynced ? mask(format.xmr(total)) : t('walletList.notSynced')}
      onPress={() => {
        dispatch(walletSelected({ walletId: wallet.id }));
        goBack();
      }}
      action={
        <IconButton
          icon="more"
          color={isActive ? 'onFill' : 'muted'}
          label={t('walletList.options', { name: wallet.name })}
          onPress={onOptions}
        />
      }
    />
  );
}
