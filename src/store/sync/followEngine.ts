import { hasCode, toProblem } from '../../monero/WalletError';
import type { EngineEvent } from '../../services/engine/WalletEngine';
import { openLedgersOf } from '../ledger/changeLedger';
import { findTransfers } from '../ledger/findTransfers';
import { selectHead } from '../ledger/ledgerSelectors';
import { loadLedgers, readyAddress, settleWallet } from '../ledger/settleWallet';
import { isStale } from '../network/nodeFitness';
import { appStarted } from '../security/securitySlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { walletDeleted, walletOpened } from '../wallets/walletsSlice';
import { settleFailed, syncProgressed, tipDated, tipReached } from './syncSlice';

/** A long restore shows what it has found so far this often. */
const MID_SCAN_SETTLE_MS = 5000;

/** Keeps the ledgers, and so the screens, in step with what the engine finds. */
export function followEngine(startListening: StartListening): void {
  const settledAt = new Map<string, number>();
  let isSubscribed = false;

  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: { engine } }) {
      if (!isSubscribed) engine.subscribe((event) => void dispatch(follow(event, settledAt)));
      isSubscribed = true;
      void dispatch(loadLedgers());
    },
  });

  startListening({
    actionCreator: walletOpened,
    effect: ({ payload: { walletId } }, { dispatch, getState }) =>
      dispatch(
        reportingFaults(walletId, () =>
          Promise.all([
            dispatch(readyAddress(walletId)),
            hasSpendKey(getState(), walletId) && dispatch(settleWallet(walletId, null)),
          ]),
        ),
      ),
  });

  startListening({
    actionCreator: walletDeleted,
    effect: ({ payload }, { extra }) => void openLedgersOf(extra).delete(payload.walletId),
  });
}

const follow =
  (event: EngineEvent, settledAt: Map<string, number>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    if (event.event === 'syncFailed' || event.event === 'tipFetched') return;
    const { walletId, height } = event;
    if (!getState().wallets.access[walletId] && !getState().sync.guests[walletId]) return;
    const isUnlocked = () => hasSpendKey(getState(), walletId);

    if (event.event === 'syncProgress') {
      dispatch(syncProgressed(event));
      const now = clock.elapsed();
      if (!settledAt.has(walletId)) settledAt.set(walletId, now);
      const isDue = now - (settledAt.get(walletId) ?? now) >= MID_SCAN_SETTLE_MS;
      if (!isDue || !isUnlocked() || height < selectHead(getState(), walletId).height) return;
      settledAt.set(walletId, Infinity);
      await dispatch(reportingFaults(walletId, () => dispatch(settleWallet(walletId, null))));
      settledAt.set(walletId, clock.elapsed());
    } else {
      const { blockTime } = event;
      const staleAt = isStale(blockTime, clock.now()) ? blockTime * 1000 : undefined;
      if (blockTime !== null) dispatch(tipDated({ isStale: staleAt !== undefined }));
      await dispatch(
        reportingFaults(walletId, async () => {
          const wasUnlocked = isUnlocked();
          if (wasUnlocked && !(await dispatch(settleWallet(walletId, height, staleAt)))) return;
          // It only names rows, so it holds up no payment, and the next round tries again.
          if (wasUnlocked) dispatch(findTransfers(walletId)).catch(() => undefined);
          dispatch(tipReached({ walletId, height, settled: wasUnlocked && isUnlocked() }));
        }),
      );
    }
  };

/** Shows a task's failure as the wallet's problem. A lock or a deletion under way is no fault. */
export const reportingFaults =
  (walletId: string, task: () => Promise<unknown>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await task();
    } catch (error) {
      if (hasCode(error, 'walletLocked', 'walletNotOpen', 'walletGone')) return;
      dispatch(settleFailed({ walletId, problem: toProblem(error) }));
    }
  };

function hasSpendKey(state: RootState, walletId: string): boolean {
  return state.security.keysOpen && state.wallets.access[walletId] === 'full';
}
