import { type ClaimLink, formatClaimLink, startHeightFor } from '../../monero/link/claimLink';
import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { WalletError } from '../../monero/WalletError';
import { putRecord, type RecordChange } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { createQueue } from '../../utils/createQueue';
import { perStore } from '../perStore';
import { requestApproval } from '../security/approval';
import type { AppThunk } from '../types';
import { selectLink } from './linkSelectors';
import { linksStored } from './linksSlice';
import { isOpen, LINK_SECRETS, LINKS, linkSecretId, type PaymentLink } from './PaymentLink';

/** Each change to links reads, writes and dispatches in one turn of this. */
export const linkQueueOf = perStore(createQueue);

export const loadLinks =
  (walletId?: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    linkQueueOf(services)(async () => {
      dispatch(linksStored(await services.records.list(LINKS, walletId)));
    });

export function linkChange(link: PaymentLink): RecordChange {
  return putRecord(LINKS, link.walletId, link.id, link);
}

export async function secretChange({ vault }: Services, link: PaymentLink, secret: string) {
  const sealed = await vault.seal(linkSecretId(link.id), secret);
  return putRecord(LINK_SECRETS, link.walletId, link.id, sealed);
}

export const setReclaimWanted =
  (linkId: string, reclaimWanted: boolean): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    linkQueueOf(services)(async () => {
      const link = getState().links.byId[linkId];
      if (!link) return;
      await services.records.write([linkChange({ ...link, reclaimWanted })]);
      dispatch(linksStored([{ ...link, reclaimWanted }]));
    });

export function notReady(confirmations: number): WalletError {
  return new WalletError('linkNotReady', { confirmations, needed: UNLOCK_CONFIRMATIONS });
}

/** The key of a link whose funds can be spent. */
export const readClaimLink =
  (linkId: string): AppThunk<Promise<ClaimLink>> =>
  async (_dispatch, getState, { records, vault }) => {
    const link = selectLink(getState(), linkId);
    if (!link || link.state === 'unfunded') throw new WalletError('linkInvalid');
    if (link.state === 'funding' || link.height === null) throw notReady(link.confirmations);
    if (!isOpen(link.state)) throw new WalletError('linkUsed');
    const sealed = await records.get(LINK_SECRETS, link.walletId, linkId);
    if (sealed === undefined) throw new WalletError('storageDamaged');
    const secret = await vault.open(linkSecretId(linkId), sealed);
    return { secret, startHeight: startHeightFor(link.height) };
  };

/** Whoever holds the result can take the money, so it asks for the PIN. Null if that is not given. */
export const readLinkUrl =
  (linkId: string): AppThunk<Promise<string | null>> =>
  async (dispatch, _getState, { config }) =>
    (await dispatch(requestApproval('reveal')))
      ? formatClaimLink(await dispatch(readClaimLink(linkId)), config)
      : null;
