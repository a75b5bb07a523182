import { atomicText } from '../../monero/amount';
import { claimFeeAt } from '../../monero/link/claimFee';
import { type ClaimLink, parseClaimLink } from '../../monero/link/claimLink';
import { hasCode, type Problem, toProblem, WalletError } from '../../monero/WalletError';
import { findRow } from '../history/readHistory';
import { reviewPayment } from '../payments/preparePayment';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { selectHasWallets, selectWallets } from '../wallets/walletSelectors';
import { selectClaim } from './linkSelectors';
import { claimChanged, claimClosed, claimOpened } from './linksSlice';
import { closeLinkWallet, linkWalletIdOf, scanLink, signSweep } from './linkWallet';

/** The secret stays in memory, outside the store. */
const heldOf = perStore(() => ({ link: null as ClaimLink | null }));

/** Holds the link for the Claim screen, through a lock and through onboarding. Throws if it is damaged. */
export const openClaimLink =
  (text: string): AppThunk =>
  (dispatch, getState, services) => {
    const link = parseClaimLink(text);
    const id = linkWalletIdOf(link);
    if (selectClaim(getState())?.id === id) return;
    dispatch(closeClaim());
    heldOf(services).link = link;
    dispatch(claimOpened({ id, awaitsWallet: !selectHasWallets(getState()) }));
  };

export const closeClaim = (): AppThunk => (dispatch, _getState, services) => {
  const held = heldOf(services);
  if (held.link) void dispatch(closeLinkWallet(linkWalletIdOf(held.link)));
  held.link = null;
  dispatch(claimClosed());
};

/** Searches the chain for the held link, and stores what it finds. Never rejects. */
export const checkClaim = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const { link } = heldOf(services);
  if (!link) return;
  const id = linkWalletIdOf(link);
  try {
    const { amount } = await dispatch(scanLink(link));
    dispatch(claimChanged({ id, finding: { amount: atomicText(amount) } }));
  } catch (error) {
    // A lock, or a search beside this one that has already ended it, is no finding.
    if (hasCode(error, 'walletLocked', 'walletNotOpen')) return;
    // One lost request does not unsay what was found. Claim looks once more before it signs.
    const wasFound = 'amount' in (selectClaim(getState())?.finding ?? {});
    if (wasFound && !hasCode(error, 'linkUsed', 'linkNotReady', 'linkInvalid')) return;
    dispatch(claimChanged({ id, finding: { problem: await dispatch(explain(error)) } }));
  } finally {
    if (heldOf(services).link?.secret !== link.secret) await dispatch(closeLinkWallet(id));
  }
};

/** Tells a link that went to one of this phone's wallets from one that went to someone else. */
const explain =
  (error: unknown): AppThunk<Promise<Problem>> =>
  async (dispatch, getState) => {
    if (!hasCode(error, 'linkUsed')) return toProblem(error);
    for (const { id, name } of selectWallets(getState())) {
      const row = await dispatch(findRow(id, `${error.details.txid}`)).catch(() => null);
      // The wallet that made the link sees its sweep too, and gets nothing from it.
      if (row && row.amount !== '0') return { code: 'linkUsedByYou', details: { name } };
    }
    return { code: 'linkUsed' };
  };

/** Opens Review on the sweep of the held link into this wallet. */
export const prepareClaim =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    dispatch(
      reviewPayment(async () => {
        const { link } = heldOf(services);
        if (!link) throw new WalletError('linkMissing');
        const claimFee = claimFeeAt(services.config.usualFeeRate);
        try {
          return await dispatch(signSweep(link, { kind: 'claim', walletId, memo: '', claimFee }));
        } catch (error) {
          if (hasCode(error, 'linkUsed', 'linkNotReady')) {
            const finding = { problem: await dispatch(explain(error)) };
            dispatch(claimChanged({ id: linkWalletIdOf(link), finding }));
          }
          throw error;
        }
      }),
    );
