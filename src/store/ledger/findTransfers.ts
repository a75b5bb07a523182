// A restore brings back no notes. Two wallets that both hold a transaction show what it was.
import type { ChainTransaction, Note } from '../../monero/ledger/facts';
import { isTransferBetween } from '../../monero/ledger/pastTransfers';
import { inQueue } from '../queues';
import type { AppThunk } from '../types';
import { selectIsCopy, selectWallets } from '../wallets/walletSelectors';
import { changeLedger, readLedger } from './changeLedger';
import { selectHead } from './ledgerSelectors';

/** Notes as transfers those of a wallet's new transactions that another wallet has the other side of. */
export const findTransfers =
  (walletId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) =>
    inQueue(services, 'finding transfers', () => dispatch(match(walletId)));

const match =
  (walletId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // A transfer that named a copy would show its memo under the second PIN.
    const wallets = selectWallets(getState()).filter((it) => !selectIsCopy(getState(), it));
    const others = wallets.filter(({ id }) => id !== walletId);
    const { matched = 0, count } = selectHead(getState(), walletId);
    if (others.length === 0 || others.length === wallets.length || matched === count) return;

    const { ours, cursor } = await dispatch(
      readLedger(walletId, async ({ facts: { head } }, records) => ({
        ours: await records.readChain(head.matched ?? 0, head.count),
        cursor: head.cursor,
      })),
    );
    const byId = new Map(ours.map((transaction) => [transaction.txid, transaction]));
    for (const { id } of ours.length > 0 ? others : []) {
      const txids = (await dispatch(readSince(id, ours[0]?.height ?? 0))).flatMap((theirs) => {
        const same = byId.get(theirs.txid);
        return same && isTransferBetween(same, theirs) ? theirs.txid : [];
      });
      if (txids.length === 0) continue;
      await dispatch(noteTransfers(id, txids, walletId));
      await dispatch(noteTransfers(walletId, txids, id));
    }
    // Last, so that a kill before it only means looking again.
    await dispatch(
      changeLedger(walletId, ({ facts: { head } }) =>
        head.cursor === cursor ? { matched: head.count } : null,
      ),
    );
  };

/** At least the confirmed transactions from this height on. */
const readSince = (walletId: string, height: number) =>
  readLedger(walletId, async ({ facts: { head } }, records): Promise<ChainTransaction[]> => {
    if (head.height <= height) return [];
    for (let span = 8; ; span *= 4) {
      const newest = await records.readChain(Math.max(head.count - span, 0), head.count);
      if (span >= head.count || (newest[0]?.height ?? 0) < height) return newest;
    }
  });

const noteTransfers = (walletId: string, txids: readonly string[], otherWalletId: string) =>
  changeLedger(walletId, async (_view, records) => {
    const noteOf = await records.readNotes(txids);
    const note: Note = { kind: 'transfer', otherWalletId };
    const unnoted = txids.filter((txid) => {
      const { kind = 'transfer', otherWalletId: noted } = noteOf(txid) ?? {};
      return kind === 'transfer' && noted !== otherWalletId;
    });
    return unnoted.length > 0
      ? { notes: Object.fromEntries(unnoted.map((txid) => [txid, note])) }
      : null;
  });
