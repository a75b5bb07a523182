import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { selectContactNameOf } from '../store/contacts/contactsSlice';
import type { HistoryRow } from '../monero/ledger/rows';
import { selectWallets } from '../store/wallets/walletSelectors';
import { useAppSelector } from './store';

/** Returns a function that gives the other party's current name, where it has one. */
export function useCounterparty() {
  const { t } = useTranslation();
  const wallets = useAppSelector(selectWallets);
  const contactNameOf = useAppSelector(selectContactNameOf);
  return useCallback(
    (party: Pick<HistoryRow, 'otherWalletId' | 'recipients'>) => {
      const [only, second] = party.recipients;
      if (!party.otherWalletId)
        return only && !second ? (contactNameOf(only) ?? only.alias) : undefined;
      return (
        wallets.find(({ id }) => id === party.otherWalletId)?.name ?? t('history.deletedWallet')
      );
    },
    [wallets, contactNameOf, t],
  );
}
