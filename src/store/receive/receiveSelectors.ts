import { createSelector } from '@reduxjs/toolkit';

import { indexKey, isFree, isReceiving } from '../../monero/ledger/addressBook';
import { selectFacts } from '../ledger/ledgerSelectors';
import type { RootState } from '../types';

/** Of every account, the primary address included once it is paid. */
export const selectSubaddresses = (state: RootState, walletId: string) =>
  selectFacts(state, walletId).subaddresses;

/** By `indexKey`. */
export const selectLabels = createSelector(
  [selectSubaddresses],
  (book) => new Map(book.map((entry) => [indexKey(entry), entry.label])),
);

/** Receive's list, newest first. */
export const selectReceivingSubaddresses = createSelector(
  [selectSubaddresses, (_state: RootState, _walletId: string, account = 0) => account],
  (subaddresses, account) => subaddresses.filter((it) => isReceiving(it, account)).reverse(),
);

/** The one that Receive opens on. Undefined only for the moment in which a new wallet opens. */
export const selectCurrentSubaddress = createSelector(
  [selectReceivingSubaddresses],
  (subaddresses) => subaddresses.find(isFree) ?? subaddresses[0],
);
