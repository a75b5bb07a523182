import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { selectContactNameOf } from '../store/contacts/contactsSlice';
import type { HistoryRow } from '../store/history/HistoryRow';
import { selectWallets } from '../store/wallets/walletSelectors';
import { useAppSelector } from './store';

/** Returns a function that gives the other party's current name, where it has one. */
export function useCounterparty() {
  const { t } = useTranslation();
  const wallets = useAppSelector(selectWallets);
  const contactNameOf = useAppSelector(selectContactNameOf);
  return useCallback(
    (party: Pick<HistoryRow, 'otherWalletId' | 'alias' | 'address'>) => {
      if (!party.otherWalletId) return contactNameOf(party) ?? party.alias;
      return (
        wallets.find(({ id }) => id === party.otherWalletId)?.name ?? t('history.deletedWallet')
      );
    },
    [wallets, contactNameOf, t],
  );
}
