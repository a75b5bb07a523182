import { WalletError } from '../../monero/WalletError';
import type { SubaddressIndex } from '../../services/engine/walletCalls';
import { putRecord } from '../../services/records/Records';
import { inTurn } from '../ledger/inTurn';
import { selectLedger } from '../ledger/ledgerSelectors';
import type { AppThunk } from '../types';
import {
  ADDRESS_BOOKS,
  indexKey,
  MAX_LABEL_LENGTH,
  type Subaddress,
  SUBADDRESS_LOOKAHEAD,
  withSubaddresses,
} from './AddressBook';
import { selectReceivingSubaddresses, selectSubaddresses } from './receiveSelectors';
import { addressBookStored } from './receiveSlice';

/** Receive's "New subaddress". Rejects with `subaddressGap` where a restore would miss its payments. */
export const newSubaddress =
  (walletId: string): AppThunk<Promise<Subaddress>> =>
  (dispatch, _getState, services) =>
    inTurn(services, async () => {
      const next = await dispatch(nextSubaddress(walletId));
      if (!next) throw new WalletError('subaddressGap', { limit: SUBADDRESS_LOOKAHEAD - 1 });
      await dispatch(storeSubaddresses(walletId, [next]));
      return next;
    });

export const labelSubaddress =
  (walletId: string, subaddress: SubaddressIndex, text: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inTurn(services, async () => {
      const label = text.trim();
      if (label.length > MAX_LABEL_LENGTH) {
        throw new WalletError('memoTooLong', { limit: MAX_LABEL_LENGTH });
      }
      const entries = selectSubaddresses(getState(), walletId)
        .filter((entry) => indexKey(entry) === indexKey(subaddress))
        .map((entry) => ({ ...entry, label }));
      await dispatch(storeSubaddresses(walletId, entries));
    });

/** The first one that was never handed out, or null past the gap. It is not stored. */
export const nextSubaddress =
  (walletId: string): AppThunk<Promise<Subaddress | null>> =>
  async (dispatch, getState) => {
    const index = (selectReceivingSubaddresses(getState(), walletId)[0]?.index ?? 0) + 1;
    const highestPaid = selectLedger(getState(), walletId).accounts[0]?.highestPaidIndex ?? 0;
    if (index >= highestPaid + SUBADDRESS_LOOKAHEAD) return null;
    return (await dispatch(deriveSubaddresses(walletId, [{ account: 0, index }])))[0] ?? null;
  };

/** Marks those that were paid, and keeps an unused one ready for Receive. Call it inside `inTurn`. */
export const updateAddressBook =
  (walletId: string, paid: readonly SubaddressIndex[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const known = new Map(
      selectSubaddresses(getState(), walletId).map((entry) => [indexKey(entry), entry]),
    );
    const distinct = [...new Map(paid.map((index) => [indexKey(index), index])).values()];
    const unknown = distinct.filter((index) => !known.has(indexKey(index)));
    const newlyUsed = [
      ...distinct.flatMap((index) => known.get(indexKey(index)) ?? []).filter(({ used }) => !used),
      ...(await dispatch(deriveSubaddresses(walletId, unknown))),
    ].map((entry) => ({ ...entry, used: true }));
    await dispatch(storeSubaddresses(walletId, newlyUsed));

    // An older unused one may have been given to someone who has not paid yet.
    const newest = selectReceivingSubaddresses(getState(), walletId).find((it) => !it.forTransfer);
    if (newest?.used === false) return;
    const next = await dispatch(nextSubaddress(walletId));
    if (next) await dispatch(storeSubaddresses(walletId, [next]));
  };

const deriveSubaddresses =
  (walletId: string, indices: readonly SubaddressIndex[]): AppThunk<Promise<Subaddress[]>> =>
  (_dispatch, _getState, { engine }) =>
    Promise.all(
      indices.map(async ({ account, index }) => {
        const [address] = await engine.subaddresses({ walletId, account, from: index, count: 1 });
        if (address === undefined) throw new WalletError('unexpected');
        return { account, index, address, label: '', used: false };
      }),
    );

/** Call it inside `inTurn`. */
export const storeSubaddresses =
  (walletId: string, entries: readonly Subaddress[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    if (entries.length === 0) return;
    const subaddresses = withSubaddresses(selectSubaddresses(getState(), walletId), entries);
    const book = { walletId, subaddresses };
    await records.write([putRecord(ADDRESS_BOOKS, walletId, 'book', book)]);
    dispatch(addressBookStored(book));
  };
