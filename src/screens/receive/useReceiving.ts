import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { isFree } from '../../monero/ledger/addressBook';
import { selectAccounts } from '../../store/ledger/ledgerSelectors';
import {
  selectCurrentSubaddress,
  selectReceivingSubaddresses,
} from '../../store/receive/receiveSelectors';
import { type RequestFields, setRequest } from '../../store/receive/requests';
import { newSubaddress } from '../../store/receive/subaddresses';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/store';

/** The account that the route names, if the wallet has it, and else the first. */
export function useReceivingAccount(walletId: string) {
  const asked = useLocalSearchParams<{ account?: string }>().account;
  const accounts = useAppSelector((state) => selectAccounts(state, walletId));
  return { accounts, account: accounts.find((it) => `${it}` === asked) ?? 0 };
}

/** The subaddress on show, which is the one picked from the list or else the newest free one. */
export function useReceiving(walletId: string, onPaid: (index: number) => void) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const picked = useLocalSearchParams<{ index?: string }>().index;
  const { account, accounts } = useReceivingAccount(walletId);
  const subaddress = useAppSelector(
    (state) =>
      selectReceivingSubaddresses(state, walletId, account).find(
        ({ index }) => `${index}` === picked,
      ) ?? selectCurrentSubaddress(state, walletId, account),
  );

  const awaitedIndex = subaddress && isFree(subaddress) ? subaddress.index : undefined;
  const reportPaid = useEffectEvent(onPaid);
  useEffect(
    () => () => {
      const awaited = selectReceivingSubaddresses(store.getState(), walletId, account).find(
        ({ index }) => index === awaitedIndex,
      );
      if (awaited?.used && !awaited.request) reportPaid(awaited.index);
    },
    [account, awaitedIndex, store, walletId],
  );

  return {
    account,
    accounts,
    subaddress,
    /** Keeps the request's address on show, also once it is paid. */
    async setRequest(fields: RequestFields | null) {
      if (!subaddress) return;
      // At once, or the next address would show for a moment when the request takes this one.
      router.setParams({ index: subaddress.index });
      const index = await dispatch(setRequest(walletId, subaddress, fields));
      router.setParams({ index: fields ? index : '' });
    },
    async addSubaddress() {
      await dispatch(newSubaddress(walletId, account));
      if (picked) router.setParams({ index: '' });
    },
  };
}
