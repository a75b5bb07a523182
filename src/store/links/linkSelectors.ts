import { sumAtomic } from '../../monero/amount';
import { isOutstanding } from '../../monero/ledger/links';
import { selectPayment, selectView, selectViews } from '../ledger/ledgerSelectors';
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

/** A link that is being reclaimed is left out, since the balance shows it as on its way. */
export const selectAmountInLinks = (state: RootState, walletId: string) =>
  sumAtomic(
    selectLinks(state, walletId)
      .filter((link) => isOutstanding(link) && link.state !== 'reclaiming')
      .map(({ amount }) => amount),
  );

/** The link that a transaction funds or takes back. */
export const selectLinkOfRow = (state: RootState, walletId: string, txid: string) =>
  selectLinks(state, walletId).find(
    (link) =>
      link.txid === txid ||
      link.spentBy?.txid === txid ||
      link.id === selectPayment(state, txid)?.payment.intent.linkId,
  );

/** A link that the user asked back too early, and that can now be spent. */
export const selectDueReclaim = (state: RootState, walletId: string) =>
  selectLinks(state, walletId).find((link) => link.reclaimWanted && link.state === 'ready');

export const selectClaim = (state: RootState) => state.links.claim;
export const selectLinkScanned = (state: RootState) => state.links.scanned;
