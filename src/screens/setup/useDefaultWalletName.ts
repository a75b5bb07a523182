import { useTranslation } from 'react-i18next';
import { selectWallets } from '../../store/wallets/walletSelectors';
import { useAppSelector } from '../../hooks/store';

/** A name that no wallet has yet. */
export function useDefaultWalletName(): string {
  const { t } = useTranslation();
  const wallets = useAppSelector(selectWallets);
  if (wallets.length === 0) return t('setup.firstName');
  for (let number = wallets.length + 1; ; number++) {
    const name = t('setup.numberedName', { number });
    if (!wallets.some((wallet) => wallet.name === name)) return name;
  }
}
