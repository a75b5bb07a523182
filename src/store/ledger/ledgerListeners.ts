import type { EngineEvent } from '../../services/engine/WalletEngine';
import { forgetCached } from '../history/cachedRecords';
import { refreshHistory } from '../history/readHistory';
import { resendPayments } from '../payments/broadcastPayment';
import { selectWalletPayments } from '../payments/paymentSelectors';
import { perStore } from '../perStore';
import { updateAddressBook } from '../receive/subaddresses';
import { appStarted } from '../security/securitySlice';
import { syncProgressed, tipReached } from '../sync/syncSlice';
import type { AppThunk, RootState, StartListening } from '../types';
import { walletDeleted, walletOpened } from '../wallets/walletsSlice';
import { inTurn } from './inTurn';
import { loadLedgers } from './loadLedgers';
import { reportingFaults } from './reportingFaults';
import { settleWallet } from './settleWallet';

/** A long restore shows what it has found so far this often. */
const MID_SCAN_SETTLE_MS = 5000;

const followingOf = perStore(() => ({
  subscribed: false,
  settledAt: new Map<string, number>(),
}));

/** Keeps the records, and so the screens, in step with what the engine finds. */
export function listenForLedgers(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: services }) {
      const following = followingOf(services);
      if (!following.subscribed) services.engine.subscribe((event) => void dispatch(follow(event)));
      following.subscribed = true;
      // A failure shows when a wallet opens, which tries again.
      dispatch(loadLedgers()).catch(() => undefined);
    },
  });

  startListening({
    actionCreator: walletOpened,
    effect: ({ payload: { walletId } }, { dispatch, getState, extra: services }) =>
      dispatch(
        reportingFaults(walletId, async () => {
          await inTurn(services, () => dispatch(updateAddressBook(walletId, [])));
          if (!getState().history[walletId]) await dispatch(refreshHistory(walletId));
          if (hasSpendKey(getState(), walletId)) await dispatch(settleWallet(walletId, null));
        }),
      ),
  });

  startListening({
    actionCreator: walletDeleted,
    async effect({ payload: { walletId } }, { dispatch, getOriginalState, extra: services }) {
      const payments = selectWalletPayments(getOriginalState(), walletId);
      forgetCached(services, walletId);
      for (const { intent } of payments) {
        if (intent.targetWalletId) await dispatch(refreshHistory(intent.targetWalletId));
      }
    },
  });
}

const follow =
  (event: EngineEvent): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { walletId } = event;
    // The engine also scans wallets that exist only to claim a link.
    if (!getState().wallets.access[walletId]) return;

    if (event.event === 'syncProgress') {
      dispatch(syncProgressed(event));
      const { settledAt } = followingOf(services);
      const now = services.clock.elapsed();
      if (!settledAt.has(walletId)) settledAt.set(walletId, now);
      const isDue = now - (settledAt.get(walletId) ?? now) >= MID_SCAN_SETTLE_MS;
      if (!isDue || !hasSpendKey(getState(), walletId)) return;
      settledAt.set(walletId, Infinity);
      await dispatch(reportingFaults(walletId, () => dispatch(settleWallet(walletId, null))));
      settledAt.set(walletId, services.clock.elapsed());
    } else if (event.event === 'walletSynced') {
      const { height } = event;
      await dispatch(
        reportingFaults(walletId, async () => {
          const hadSpendKey = hasSpendKey(getState(), walletId);
          if (hadSpendKey && !(await dispatch(settleWallet(walletId, height)))) return;
          const settled = hadSpendKey && hasSpendKey(getState(), walletId);
          dispatch(tipReached({ walletId, height, settled }));
          if (settled) await dispatch(resendPayments(walletId));
        }),
      );
    }
  };

function hasSpendKey(state: RootState, walletId: string): boolean {
  return state.security.keysOpen && state.wallets.access[walletId] === 'full';
}
