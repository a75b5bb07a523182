import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useBalanceCaption } from '../../hooks/useBalanceCaption';
import type { Wallet } from '../../store/wallets/Wallet';
import { selectActiveWallet } from '../../store/wallets/walletSelectors';
import { walletSelected } from '../../store/wallets/walletsSlice';
import { goBack } from '../../utils/goBack';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Row/Row';

export function ManagedWalletRow({ wallet, onOptions }: { wallet: Wallet; onOptions: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector((state) => selectActiveWallet(state)?.id === wallet.id);
  const caption = useBalanceCaption(wallet.id);

  return (
    <Row
      icon={isActive ? 'check' : 'wallet'}
      active={isActive}
      role="radio"
      aria-checked={isActive}
      title={wallet.name}
      caption={caption}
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
