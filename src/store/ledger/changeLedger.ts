// The only way to a wallet's facts. Each wallet has a queue of its own, so a fault or a wait in one
// never touches another.
import { shallowEqual } from '../../utils/shallowEqual';
import { applyChanges, type ChangeSet, isEdit, needsWholeChain } from '../../monero/ledger/changes';
import type { Notes, WalletFacts } from '../../monero/ledger/facts';
import { trackPayments } from '../../monero/ledger/paymentState';
import { notedTxids, type WalletView } from '../../monero/ledger/view';
import { hasCode, WalletError } from '../../monero/WalletError';
import type { RecordChange } from '../../services/records/Records';
import { perStore } from '../perStore';
import { inQueue } from '../queues';
import { hiddenOf } from '../security/pinSets';
import type { AppThunk } from '../types';
import { selectWallet } from '../wallets/walletSelectors';
import { LedgerRecords } from './LedgerRecords';
import { selectFacts, selectTransfersIn, selectView } from './ledgerSelectors';
import { factsStored } from './ledgerSlice';
import { loadFacts } from './loadFacts';
import { readChainChanges } from './readChainChanges';

/** `also` is stored in the same transaction. */
export type LedgerChange = ChangeSet & { also?: RecordChange[] };

export const openLedgersOf = perStore(() => new Map<string, LedgerRecords>());

/** Runs a task on a wallet's view and records. The task may be run twice, and must change nothing. */
export const readLedger =
  <Result>(
    walletId: string,
    task: (view: WalletView, records: LedgerRecords) => Promise<Result>,
  ): AppThunk<Promise<Result>> =>
  (dispatch, getState, services) =>
    inQueue(services, `ledger of ${walletId}`, async () => {
      if (!selectWallet(getState(), walletId)) throw new WalletError('walletGone');
      const records = openLedgersOf(services).get(walletId) ?? (await dispatch(open(walletId)));
      const run = () => task(selectView(getState(), walletId), records);
      const result = await run().catch(async (error: unknown) => {
        if (!hasCode(error, 'storageDamaged')) throw error;
        // A page of transactions is damaged, and the engine has them all.
        const facts = selectFacts(getState(), walletId);
        const reading = { walletId, after: null, tipHeight: null };
        const changes = await readChainChanges(services, facts, reading);
        if (!changes) throw new WalletError('notSynced');
        await dispatch(commit(walletId, records, changes));
        return run();
      });
      // If this fails, the next reading finds the damage again.
      if (records.damagedBuckets.size > 0)
        await dispatch(commit(walletId, records, {})).catch(() => undefined);
      return result;
    });

/** Commits the change set that `plan` makes of the present view. On disk when it resolves. */
export const changeLedger =
  (
    walletId: string,
    plan: (
      view: WalletView,
      records: LedgerRecords,
    ) => LedgerChange | null | Promise<LedgerChange | null>,
  ): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      readLedger(walletId, async (view, records) => {
        const changes = await plan(view, records);
        if (changes) await dispatch(commit(walletId, records, changes));
      }),
    );

const open =
  (walletId: string): AppThunk<Promise<LedgerRecords>> =>
  async (dispatch, getState, services) => {
    const records = new LedgerRecords(services, walletId, hiddenOf(services).ids);
    const loaded = records.veil(await loadFacts(services, records, walletId));
    const facts = { ...loaded, notes: await shownNotes(records, loaded) };
    if (!selectWallet(getState(), walletId)) throw new WalletError('walletGone');
    openLedgersOf(services).set(walletId, records);
    dispatch(factsStored({ walletId, facts, changesRows: true }));
    return records;
  };

/** All reading comes before the write, so that a failure means that nothing has changed. */
const commit =
  (walletId: string, records: LedgerRecords, changes: LedgerChange): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const before = selectFacts(getState(), walletId);
    const kept = changes.chain?.kept ?? before.head.count;
    const { facts: changed, added } = applyChanges(before, changes, {
      now: clock.now(),
      wholeChain: needsWholeChain(before, changes) ? await records.readChain(0, kept) : undefined,
      transfersIn: selectTransfersIn(getState(), walletId).map(({ payment }) => payment),
    });
    const after = records.veil(changed);
    const notes = await shownNotes(records, after, changes.notes);
    after.notes = shallowEqual(notes, before.notes) ? before.notes : notes;
    if (records.damagedBuckets.size > 0) after.losses = { ...after.losses, notes: true };
    if (shallowEqual(after, before) && !changes.notes && !changes.also) return;

    await records.write({ before, after, added, notes: changes.notes, also: changes.also });
    const changesRows =
      changes.notes !== undefined ||
      after.head.pool !== before.head.pool ||
      statusesOf(after) !== statusesOf(before) ||
      !shallowEqual({ ...after, head: null }, { ...before, head: null });
    if (selectWallet(getState(), walletId))
      dispatch(
        factsStored({ walletId, facts: after, changesRows, isEdit: isEdit(before, changes) }),
      );
  };

const statusesOf = (facts: WalletFacts) =>
  trackPayments(facts)
    .map(({ state }) => state.status)
    .join();

async function shownNotes(records: LedgerRecords, facts: WalletFacts, changes: Notes = {}) {
  const txids = notedTxids(facts);
  const noteOf = await records.readNotes([...txids, ...Object.keys(changes)], changes);
  const notes: Notes = {};
  for (const txid of txids) {
    const note = noteOf(txid);
    if (note) notes[txid] = note;
  }
  return notes;
}
