import { useTranslation } from 'react-i18next';
import { selectFacts } from '../store/ledger/ledgerSelectors';
import { useAppSelector } from './store';

/** Returns a function that gives an account's name, or else its number. */
export function useAccountName(walletId: string) {
  const { t } = useTranslation();
  const names = useAppSelector((state) => selectFacts(state, walletId).choices.accountNames);
  return (account: number) => names[account]?.value || t('payment.account', { account });
}
