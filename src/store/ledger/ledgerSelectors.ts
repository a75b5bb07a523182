import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { accountsIn } from '../../monero/ledger/addressBook';
import { NO_FACTS, type WalletFacts } from '../../monero/ledger/facts';
import { type TrackedPayment, trackPayments } from '../../monero/ledger/paymentState';
import { viewOf } from '../../monero/ledger/view';
import type { RootState } from '../types';

const paymentsOf = weakMapMemoize((facts: WalletFacts) => trackPayments(facts));

// Keyed by each argument, so that a change in one wallet draws no other again.
const cachedView = weakMapMemoize(
  (facts: WalletFacts, walletId: string, ...transfersIn: TrackedPayment[]) =>
    viewOf(walletId, facts, transfersIn),
);

/** Those of every wallet. */
export const selectPayments = createSelector([(state: RootState) => state.ledger.facts], (all) =>
  Object.values(all).flatMap((facts) => paymentsOf(facts)),
);

export const selectTransfersIn = createSelector(
  [selectPayments, (_state: RootState, walletId: string) => walletId],
  (payments, walletId) =>
    payments.filter(({ payment }) => payment.intent.targetWalletId === walletId),
);

export const selectFacts = (state: RootState, walletId: string) =>
  state.ledger.facts[walletId] ?? NO_FACTS;

export const selectView = (state: RootState, walletId: string) =>
  cachedView(selectFacts(state, walletId), walletId, ...selectTransfersIn(state, walletId));

export const selectViews = (state: RootState) =>
  Object.keys(state.ledger.facts).map((walletId) => selectView(state, walletId));

export const selectHead = (state: RootState, walletId: string) => selectFacts(state, walletId).head;

/** Until then a wallet has no figures to show, which is not the same as having no money. */
export const selectHasFigures = (state: RootState, walletId: string) =>
  walletId in state.ledger.facts && !selectHead(state, walletId).awaitsEngine;

export const selectBalance = (state: RootState, walletId: string) =>
  selectView(state, walletId).balance;

/** A wallet with one account shows no sign of accounts. */
export const selectAccounts = createSelector(
  [
    (state: RootState, walletId: string) => selectFacts(state, walletId).digest.highestPaid,
    (state: RootState, walletId: string) => selectFacts(state, walletId).choices.accountNames,
  ],
  accountsIn,
);

/** Send and Transfer offer a choice only when there are several. */
export const selectFundedAccounts = createSelector([selectBalance], ({ accounts }) =>
  accounts.filter(({ total }) => total > 0n),
);

export const selectRecentRows = (state: RootState, walletId: string) =>
  selectHasFigures(state, walletId) ? selectView(state, walletId).recentRows : undefined;

/** The payment that has an attempt with this transaction id. */
export const selectPayment = (state: RootState, txid: string) =>
  selectPayments(state).find(({ payment }) => payment.attempts.some((it) => it.txid === txid));

export const selectHistoryRevision = (state: RootState) => state.ledger.revision;
