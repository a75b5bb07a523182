import { refreshHistory } from '../history/readHistory';
import { PAYMENTS } from '../payments/Payment';
import { paymentsStored } from '../payments/paymentsSlice';
import { perStore } from '../perStore';
import { ADDRESS_BOOKS } from '../receive/AddressBook';
import { addressBookStored } from '../receive/receiveSlice';
import type { AppThunk } from '../types';
import { selectWallets } from '../wallets/walletSelectors';
import { LEDGERS } from './Ledger';
import { ledgerStored } from './ledgerSlice';

const loadingOf = perStore(() => ({ promise: null as Promise<void> | null }));

/** Reads, once, what screens draw from. No wallet settles before that, or reserved inputs would look free. */
export const loadLedgers = (): AppThunk<Promise<void>> => (dispatch, _getState, services) => {
  const loading = loadingOf(services);
  loading.promise ??= dispatch(readRecords()).catch((error: unknown) => {
    loading.promise = null;
    throw error;
  });
  return loading.promise;
};

const readRecords =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    const [ledgers, payments, books] = await Promise.all([
      records.list(LEDGERS),
      records.list(PAYMENTS),
      records.list(ADDRESS_BOOKS),
    ]);
    for (const { walletId, ...ledger } of ledgers) dispatch(ledgerStored({ walletId, ledger }));
    for (const book of books) dispatch(addressBookStored(book));
    dispatch(paymentsStored({ put: payments }));
    await Promise.all(selectWallets(getState()).map(({ id }) => dispatch(refreshHistory(id))));
  };
