import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { WALLET_NAME_LIMIT } from '../../store/wallets/Wallet';
import { selectHasWallets } from '../../store/wallets/walletSelectors';
import { useDefaultWalletName } from './useDefaultWalletName';
import { TextField } from '../../components/TextField/TextField';

/** A first wallet needs no name to tell it apart, so none is asked for. */
export function WalletNameField(props: { value: string; onChangeText: (name: string) => void }) {
  const { t } = useTranslation();
  const hasWallets = useAppSelector(selectHasWallets);
  const defaultName = useDefaultWalletName();
  if (!hasWallets) return null;
  return (
    <TextField
      label={t('setup.name')}
      placeholder={defaultName}
      maxLength={WALLET_NAME_LIMIT}
      autoCapitalize="sentences"
      {...props}
    />
  );
}
