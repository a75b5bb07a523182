import { confirmationsOf, UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import type { FundedLink } from '../../services/engine/linkCalls';
import type { RecordChange } from '../../services/records/Records';
import { sameJson } from '../../utils/sameJson';
import { annotate } from '../history/annotate';
import type { Note } from '../history/notes';
import { syncRequested } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { linkChange, linkQueueOf, secretChange } from './linkRecords';
import { linksStored } from './linksSlice';
import { LINKS, type PaymentLink } from './PaymentLink';

const OFF_CHAIN = { height: null, confirmations: 0, spentBy: null, cameBack: false };

/** Brings an unlocked wallet's links to what the chain shows at `tipHeight`, and adds those it lacks. */
export const settleLinks =
  (walletId: string, tipHeight: number): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    linkQueueOf(services)(async () => {
      const { height, links: funded } = await services.engine.readLinks({ walletId });
      // The scan has gone back to see whether a link that it found late was spent.
      if (height < tipHeight) return void dispatch(syncRequested());

      const known = getState().links.byId;
      const links: PaymentLink[] = [];
      const secrets: RecordChange[] = [];
      for (const found of funded) {
        const id = found.sourceKeyImage;
        const stored = known[id] ?? (await services.records.get(LINKS, walletId, id));
        const link = { ...(stored ?? recovered(walletId, found)), ...onChain(found, height) };
        links.push(link);
        if (stored) continue;
        const { secret } = await services.engine.linkKey({ walletId, sourceKeyImage: id });
        secrets.push(await secretChange(services, link, secret));
      }

      // A scan that began after a link's funding knows nothing of it, which is not a reorg.
      const scannedFrom = selectWallet(getState(), walletId)?.restoreHeight ?? 0;
      const fundedIds = new Set(links.map(({ id }) => id));
      for (const link of Object.values(known)) {
        const isGone = !fundedIds.has(link.id) && (link.height ?? Infinity) >= scannedFrom;
        if (link.walletId === walletId && isGone) links.push({ ...link, ...OFF_CHAIN });
      }

      const moved = links.filter((link) => !sameJson(link, known[link.id]));
      if (moved.length === 0) return;
      // First, so that a kill in between has the next settling do both again.
      await dispatch(annotate(walletId, notesFor(moved)));
      await services.records.write([...moved.map(linkChange), ...secrets]);
      dispatch(linksStored(moved));
    });

function onChain({ txid, height, spentBy, cameBack }: FundedLink, chainHeight: number) {
  const confirmations = Math.min(confirmationsOf(height, chainHeight), UNLOCK_CONFIRMATIONS);
  return { txid, height, confirmations, spentBy, cameBack };
}

/** A link that was made on another phone, or before this one was restored. */
function recovered(walletId: string, found: FundedLink): PaymentLink {
  const { sourceKeyImage: id, txid, amount, timestamp } = found;
  const createdAt = timestamp * 1000;
  return { id, walletId, txid, amount, memo: '', createdAt, reclaimWanted: false, ...OFF_CHAIN };
}

function notesFor(links: readonly PaymentLink[]): Record<string, Note> {
  const notes: Record<string, Note> = {};
  for (const { id: linkId, txid, spentBy, cameBack } of links) {
    notes[txid] = { kind: 'link', linkId };
    if (spentBy && cameBack) notes[spentBy.txid] = { kind: 'reclaim', linkId };
  }
  return notes;
}
