import { hasCode } from '../../monero/WalletError';
import type { Records } from '../../services/records/Records';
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
      readLedgers(records),
      records.list(PAYMENTS),
      records.list(ADDRESS_BOOKS),
    ]);
    for (const { walletId, ...ledger } of ledgers) dispatch(ledgerStored({ walletId, ledger }));
    for (const book of books) dispatch(addressBookStored(book));
    dispatch(paymentsStored({ put: payments }));
    // A history that cannot be read is its own wallet's fault, and shows when that opens.
    await Promise.allSettled(
      selectWallets(getState()).map(({ id }) => dispatch(refreshHistory(id))),
    );
  };

/** A damaged one is left out, since its wallet's next settling gives it back. */
async function readLedgers(records: Records) {
  const read = (walletId: string) =>
    records.list(LEDGERS, walletId).catch((error: unknown) => {
      if (hasCode(error, 'storageDamaged')) return [];
      throw error;
    });
  return (await Promise.all((await records.owners(LEDGERS)).map(read))).flat();
}
