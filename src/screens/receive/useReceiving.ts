import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AtomicText } from '../../monero/amount';
import { selectAccounts } from '../../store/ledger/ledgerSelectors';
import {
  selectCurrentSubaddress,
  selectReceivingSubaddresses,
} from '../../store/receive/receiveSelectors';
import { newSubaddress } from '../../store/receive/subaddresses';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/store';

export interface Request {
  amount: AtomicText | null;
  description: string;
}

/** The account that the route names, if the wallet has it, and else the first. */
export function useReceivingAccount(walletId: string) {
  const asked = useLocalSearchParams<{ account?: string }>().account;
  const accounts = useAppSelector((state) => selectAccounts(state, walletId));
  return { accounts, account: accounts.find((it) => `${it}` === asked) ?? 0 };
}

/** The subaddress on show, which is the one picked from the list or else the newest unused one. */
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
  // A request belongs to one address, and does not pass to the next payer's.
  const [requests, setRequests] = useState<Record<string, Request | undefined>>({});

  const awaitedIndex = subaddress?.used === false ? subaddress.index : undefined;
  const reportPaid = useEffectEvent(onPaid);
  useEffect(
    () => () => {
      const awaited = selectReceivingSubaddresses(store.getState(), walletId, account).find(
        ({ index }) => index === awaitedIndex,
      );
      if (awaited?.used) reportPaid(awaited.index);
    },
    [account, awaitedIndex, store, walletId],
  );

  return {
    account,
    accounts,
    subaddress,
    request: subaddress && requests[subaddress.address],
    setRequest: (request?: Request) =>
      setRequests(subaddress ? { [subaddress.address]: request } : {}),
    async addSubaddress() {
      await dispatch(newSubaddress(walletId, account));
      if (picked) router.setParams({ index: '' });
    },
  };
}
