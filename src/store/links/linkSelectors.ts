import { isOutstanding } from '../../monero/ledger/links';
import { selectView, selectViews } from '../ledger/ledgerSelectors';
import type { RootState } from '../types';

/** Newest first. */
export const selectLinks = (state: RootState, walletId: string) =>
  selectView(state, walletId).links;

/** With the wallet that made it. */
export function selectLink(state: RootState, linkId: string) {
  return selectViews(state).flatMap(({ walletId, links }) =>
    links.filter(({ id }) => id === linkId).map((link) => ({ ...link, walletId })),
  )[0];
}

export const selectOpenLinkCount = (state: RootState, walletId: string) =>
  selectLinks(state, walletId).filter(isOutstanding).length;

/** A link that the user asked back too early, and that can now be spent. */
export const selectDueReclaim = (state: RootState, walletId: string) =>
  selectLinks(state, walletId).find((link) => link.reclaimWanted && link.state === 'ready');

export const selectClaim = (state: RootState) => state.links.claim;
export const selectLinkScanned = (state: RootState) => state.links.scanned;
