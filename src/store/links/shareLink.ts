import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { isOutstanding } from '../../monero/ledger/links';
import { type ClaimLink, formatClaimLink, startHeightFor } from '../../monero/link/claimLink';
import { WalletError } from '../../monero/WalletError';
import { requestApproval } from '../security/approval';
import type { AppThunk } from '../types';
import { selectLink } from './linkSelectors';

export function notReady(confirmations: number): WalletError {
  return new WalletError('linkNotReady', { confirmations, needed: UNLOCK_CONFIRMATIONS });
}

/** The key of a link whose funds can be spent. */
export const readClaimLink =
  (linkId: string): AppThunk<Promise<ClaimLink>> =>
  async (_dispatch, getState, { engine }) => {
    const link = selectLink(getState(), linkId);
    if (!link || link.state === 'unfunded') throw new WalletError('linkInvalid');
    if (link.state === 'funding' || link.height === null) throw notReady(link.confirmations);
    if (!isOutstanding(link)) throw new WalletError('linkUsed');
    const { secret } = await engine.linkKey({ walletId: link.walletId, linkId });
    return { secret, startHeight: startHeightFor(link.height) };
  };

/** Whoever holds the result can take the money, so it asks for the PIN. Null if that is not given. */
export const readLinkUrl =
  (linkId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { config }) =>
    (await dispatch(requestApproval('reveal')))
      ? formatClaimLink(await dispatch(readClaimLink(linkId)), config)
      : null;
