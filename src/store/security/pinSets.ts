// The stored list of sets. It is a record and not part of the PIN's keystore item, because a start in
// the background needs it, and a locked iPhone keeps that item shut.
import { FIRST_SET } from '../../services/pin/PinGuard';
import { NO_WALLET, putRecord } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { COLLECTIONS } from '../collections';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { innerSetsListed, type PinSet, selectOpenSetId } from './pinSetsSlice';

const RECORD_ID = 'sets';

/** The wallets that the open set lacks. They are kept out of the store, where screens could read them. */
export const hiddenOf = perStore(() => ({ ids: new Set<string | undefined>() }));

/** Outermost first, without the first PIN's. A damaged list reads as empty. */
export async function readSets({ records }: Services) {
  const { values, damaged } = await records.salvage(COLLECTIONS.pinSets, NO_WALLET);
  return { sets: values[0] ?? [], isDamaged: damaged > 0 };
}

/** `outer` ends with the set of this id. */
export function splitAt(sets: readonly PinSet[], setId: string) {
  const depth = sets.findIndex(({ id }) => id === setId) + 1;
  return { outer: sets.slice(0, depth), inner: sets.slice(depth) };
}

type Sets = ReturnType<typeof splitAt>;

/** Stores what `plan` makes of the sets, in one write. The caller holds the queue of wallet records. */
export const changeSets =
  (plan: (sets: Sets) => Sets | Promise<Sets>): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { sets: before } = await readSets(services);
    const { outer, inner } = await plan(splitAt(before, selectOpenSetId(getState())));
    const after = [...outer, ...inner];
    if (JSON.stringify(after) === JSON.stringify(before)) return;
    await services.records.write([putRecord(COLLECTIONS.pinSets, NO_WALLET, RECORD_ID, after)]);
    dispatch(innerSetsListed(inner));
    // A set owns its contacts as a wallet owns its records.
    for (const { id } of before) {
      if (!after.some((set) => set.id === id)) await services.records.eraseWallet(id);
    }
  };

/** A new wallet belongs to the PIN under which it is added, and is hidden from that PIN's second. */
export const admitWallet =
  (walletId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectOpenSetId(getState()) === FIRST_SET) return;
    const withWallet = (set: PinSet) => ({ ...set, walletIds: [...set.walletIds, walletId] });
    await dispatch(changeSets(({ outer, inner }) => ({ outer: outer.map(withWallet), inner })));
  };

/**
 * Leaves the inner sets only the wallets that `stays` accepts, and ends each that then has no wallet,
 * or has no PIN. The PIN goes first: a set that a kill leaves without one ends at the next call.
 */
export const trimInnerSets =
  (stays: (walletId: string) => boolean = () => true): AppThunk<Promise<void>> =>
  async (dispatch, getState, { pin, records }) => {
    if (getState().pinSets.inner.length === 0) return;
    const stored = await records.owners(COLLECTIONS.wallets);
    await dispatch(
      changeSets(async ({ outer, inner }) => {
        const filled = inner
          .map(({ id, walletIds }) => ({
            id,
            walletIds: walletIds.filter((it) => stored.includes(it) && stays(it)),
          }))
          .filter(({ walletIds }) => walletIds.length > 0);
        const withPin = await pin.keepOnly([...outer, ...filled].map(({ id }) => id));
        return { outer, inner: filled.filter(({ id }) => withPin.includes(id)) };
      }),
    );
  };
