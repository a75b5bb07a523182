import { setImmediate as nextTurn } from 'node:timers/promises';
import { hasCode } from '../../src/monero/WalletError';
import { loadLedgers } from '../../src/store/ledger/settleWallet';
import { inQueue } from '../../src/store/queues';
import { selectKeysOpen } from '../../src/store/security/securitySelectors';
import { selectChainHeight } from '../../src/store/sync/syncSelectors';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { findWalletsToScan, scanWallets } from '../../src/store/sync/syncRound';
import { openWallets } from '../../src/store/wallets/openWallets';
import { selectWallets } from '../../src/store/wallets/walletSelectors';
import { waitFor } from '../support/waitFor';
import { statusOf } from './ledgerVerbs';
import type { HeadlessApp } from './openHeadlessApp';

/** Waits behind the reading and settling that the app has begun. A failure shows as a wallet's problem. */
export async function whenSettled({ dispatch, services }: HeadlessApp): Promise<void> {
  await nextTurn();
  await dispatch(loadLedgers());
  await nextTurn();
  await inQueue(services, 'finding transfers', async () => undefined);
}

export function syncVerbs(app: HeadlessApp) {
  const { dispatch, getState } = app;
  const statuses = () => selectWallets(getState()).map(({ id }) => statusOf(getState(), id));

  /** False where it was cut short, and must be run again. */
  async function runRound(): Promise<boolean> {
    await dispatch(openWallets({ retry: true }));
    // A scan that began earlier may have read the pool too early.
    await app.scansEnded();
    const walletIds = await dispatch(findWalletsToScan()).catch((error: unknown) => ({ error }));
    if ('error' in walletIds) {
      await whenSettled(app);
      return !hasCode(walletIds.error, 'networkChanged', 'stopped');
    }
    const tip = selectChainHeight(getState()) ?? 0;
    const outcome = await dispatch(scanWallets(walletIds));
    await app.scansEnded();
    await whenSettled(app);
    // A locked app scans, and settles nothing.
    const isLocked = !selectKeysOpen(getState());
    return (
      outcome !== 'interrupted' &&
      statuses().every(
        ({ problem, canSend, height }) => problem || isLocked || (canSend && height >= tip),
      )
    );
  }

  return {
    /** Resolves after a whole new round, when each wallet has settled at the tip or has a problem. */
    sync: async () => void (await waitFor(runRound, { timeoutMs: Infinity })),
    /** Leaves the work to the app's own loop, and waits through any problem. */
    async syncTo(height: number, timeoutMs?: number) {
      dispatch(syncRequested());
      await waitFor(() => statuses().every((it) => it.canSend && it.height === height), {
        timeoutMs,
        intervalMs: 10,
        what: `every wallet to settle at ${height}`,
      });
    },
  };
}
