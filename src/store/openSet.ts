// The one place where wallets are hidden. The store holds a single PIN's set, so that no screen or
// feature can show another, and a locked app holds the innermost, so that its PIN has nothing to switch.
import { hasCode, WalletError } from '../monero/WalletError';
import { FIRST_SET } from '../services/pin/PinGuard';
import type { Services } from '../services/Services';
import { COLLECTIONS } from './collections';
import { openLedgersOf } from './ledger/changeLedger';
import { closeClaim } from './links/claimLink';
import { inQueue, inQueues } from './queues';
import { hiddenOf, readSets, splitAt, trimInnerSets } from './security/pinSets';
import {
  innerSetsListed,
  selectInnermostSet,
  selectOpenSetId,
  setOpened,
} from './security/pinSetsSlice';
import { appLocked, appStarted, biometricsSwitched, unlocked } from './security/securitySlice';
import { stopScans } from './sync/syncRound';
import type { AppThunk, StartListening } from './types';
import { openWallets } from './wallets/openWallets';
import type { Wallet } from './wallets/Wallet';
import { readWalletRecord } from './wallets/walletRecord';
import { walletsListed } from './wallets/walletsSlice';
import { widgetAmountsHidden } from './widgets/widgetsSlice';

export function listenForLock(startListening: StartListening): void {
  startListening({
    actionCreator: appLocked,
    // A fault leaves the app locked, and the next unlock meets it again.
    effect: (_action, { dispatch, extra: services }) =>
      inQueue(services, 'app start', () => dispatch(switchSet())).catch(() => undefined),
  });
}

/** Lifts the lock from a set, by default the innermost. */
export const enterSet =
  (setId?: string): AppThunk<Promise<void>> =>
  (dispatch, getState, services) =>
    inQueue(services, 'app start', async () => {
      // A PIN and a finger can both be given, and only the first counts.
      const { hasPin, locked } = getState().security;
      if (hasPin && !locked) return;
      await dispatch(switchSet(setId));
      dispatch(unlocked());
    });

const switchSet =
  (wantedId?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const openId = selectOpenSetId(getState());
    const setId = wantedId ?? selectInnermostSet(getState())?.id ?? openId;
    if (setId === openId) return;
    await dispatch(
      whileAtRest(async () => {
        dispatch(showSet(await readSet(services, setId)));
        await dispatch(trimInnerSets()).catch(() => undefined);
      }),
    );
    void dispatch(openWallets());
  };

/** Work that began on one set ends on it. A ledger's would else store what it made of no facts. */
export const whileAtRest =
  (task: () => Promise<void>): AppThunk<Promise<void>> =>
  (_dispatch, getState, services) =>
    inQueues(services, ['backup', 'wallet records', 'wallet files', 'contacts'], () => {
      const ledgers = getState().wallets.list.map(({ id }) => `ledger of ${id}` as const);
      return inQueues(services, ledgers, task);
    });

/** By default the innermost. */
export async function readSet(services: Services, wantedId?: string) {
  const allIds = await services.records.owners(COLLECTIONS.wallets);
  const { sets, isDamaged } = await readSets(services);
  const setId = wantedId ?? sets.at(-1)?.id ?? FIRST_SET;
  const { outer, inner } = splitAt(sets, setId);
  const marked = setId === FIRST_SET ? allIds : outer.at(-1)?.walletIds;
  if (!marked) throw new WalletError('storageDamaged');
  const hiddenIds = allIds.filter((id) => !marked.includes(id));
  const wallets = await readWallets(
    services,
    allIds.filter((id) => marked.includes(id)),
  );
  // The screen for this fault offers only to erase, which would take the hidden wallets too.
  if (wallets.list.length + hiddenIds.length === 0 && allIds.length > 0) {
    throw new WalletError('storageDamaged');
  }
  const knownIds = [FIRST_SET, ...sets.map(({ id }) => id)];
  return { setId, knownIds, inner, wallets, hiddenIds, isDamaged };
}

/** Starts the app on a set. Nothing in it waits, so no thunk meets half of each. */
export const showSet =
  (set: Awaited<ReturnType<typeof readSet>>): AppThunk =>
  (dispatch, getState, services) => {
    const { setId, knownIds, wallets } = set;
    hiddenOf(services).ids = new Set(set.hiddenIds);
    if (setId !== selectOpenSetId(getState())) {
      dispatch(closeClaim());
      dispatch(stopScans()).catch(() => undefined);
      openLedgersOf(services).clear();
      dispatch(setOpened({ setId, knownIds }));
    }
    if (set.isDamaged) {
      // Either would now show what the lost list hid.
      dispatch(biometricsSwitched(false));
      dispatch(widgetAmountsHidden(true));
    }
    dispatch(innerSetsListed(set.inner));
    dispatch(walletsListed(wallets));
    dispatch(appStarted({ hasWallets: wallets.list.length + wallets.unreadableIds.length > 0 }));
  };

/** One damaged record does not keep the user from the other wallets. */
async function readWallets(services: Services, walletIds: string[]) {
  const list: Wallet[] = [];
  const unreadableIds: string[] = [];
  for (const walletId of walletIds) {
    try {
      list.push((await readWalletRecord(services, walletId)).wallet);
    } catch (error) {
      if (!hasCode(error, 'storageDamaged', 'walletGone')) throw error;
      unreadableIds.push(walletId);
    }
  }
  return { list, unreadableIds };
}
