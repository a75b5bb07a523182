import { createSelector } from '@reduxjs/toolkit';

import { selectWalletPayments } from '../payments/paymentSelectors';
import type { RootState } from '../types';
import { isOpen, type LinkState, linkStateOf, type PaymentLink } from './PaymentLink';

export interface LinkRow extends PaymentLink {
  state: LinkState;
}

/** Newest first. */
export const selectLinks = createSelector(
  [
    (state: RootState) => state.links.byId,
    selectWalletPayments,
    (_state: RootState, walletId: string) => walletId,
  ],
  (byId, payments, walletId): LinkRow[] =>
    Object.values(byId)
      .filter((link) => link.walletId === walletId)
      .map((link) => ({ ...link, state: linkStateOf(link, payments) }))
      .sort((first, second) => second.createdAt - first.createdAt),
);

export function selectLink(state: RootState, linkId: string): LinkRow | undefined {
  const link = state.links.byId[linkId];
  return link && selectLinks(state, link.walletId).find(({ id }) => id === linkId);
}

export const selectOpenLinkCount = (state: RootState, walletId: string) =>
  selectLinks(state, walletId).filter((link) => isOpen(link.state)).length;

/** A link that the user asked back too early, and that can now be spent. */
export const selectDueReclaim = (state: RootState, walletId: string) =>
  selectLinks(state, walletId).find((link) => link.reclaimWanted && link.state === 'ready');

export const selectClaim = (state: RootState) => state.links.claim;
export const selectLinkScanned = (state: RootState) => state.links.scanned;
