import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { selectContactNameOf } from '../store/contacts/contactsSlice';
import type { HistoryRow } from '../monero/ledger/rows';
import { selectWallets } from '../store/wallets/walletSelectors';
import { useAppSelector } from './store';

/** Returns a function that gives the other party's name, or of several those that have one. */
export function useCounterparty() {
  const { t } = useTranslation();
  const wallets = useAppSelector(selectWallets);
  const contactNameOf = useAppSelector(selectContactNameOf);
  return useCallback(
    (party: Pick<HistoryRow, 'otherWalletId' | 'recipients'>) => {
      if (!party.otherWalletId) {
        const names = party.recipients.flatMap(
          (it) => it.name ?? contactNameOf(it) ?? it.alias ?? [],
        );
        return names.join(', ') || undefined;
      }
      return (
        wallets.find(({ id }) => id === party.otherWalletId)?.name ?? t('history.deletedWallet')
      );
    },
    [wallets, contactNameOf, t],
  );
}
