import { setTimeout as sleep } from 'node:timers/promises';

import { readHistory } from '../../src/store/history/readHistory';
import { selectBalance, selectLedger } from '../../src/store/ledger/ledgerSelectors';
import { confirmPayment } from '../../src/store/payments/confirmPayment';
import { selectIsSynced } from '../../src/store/sync/syncSelectors';
import { syncRequested } from '../../src/store/sync/syncSlice';
import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';
import { seedNamed } from './keyedApp';

/** The headless app, with the steps that someone who pays takes. */
export async function openPayingApp(options) {
  const app = await openHeadlessApp(options);
  const { dispatch, getState, services } = app;
  return {
    ...app,
    /** The wallet that a `monero-wallet-rpc` also holds. */
    addCopyOf: (spendKey: string, name: string) =>
      app.addWallet({ name, seed: { ...seedNamed(name), spendKey } }),
    /** Waits until every wallet has settled at this height. */
    async syncTo(height: number) {
      const walletIds = getState().wallets.list.map(({ id }) => id);
      dispatch(syncRequested());
      await app.until((state) =>
        walletIds.every(
          (id) => selectIsSynced(state, id) && selectLedger(state, id).height === height,
        ),
      );
    },
    rows: (walletId: string) => dispatch(readHistory(walletId)),
    /** Waits for the rows to satisfy `check`, and returns them. */
    async rowsWhen(walletId: string, check) {
      for (let tries = 0; tries < 3000; tries++, await sleep(30)) {
        const rows = await dispatch(readHistory(walletId));
        if (check(rows)) return rows;
      }
      throw new Error(`No history came in which ${check}`);
    },
    balance: (walletId: string) => selectBalance(getState(), walletId),
    reviewed: () => getState().payments.review.prepared,
    confirm: () => app.approve(dispatch(confirmPayment())),
    /** Sets the app's clock forward. */
    passTime(milliseconds: number) {
      const { now, elapsed } = services.clock;
      services.clock = { now: () => now() + milliseconds, elapsed: () => elapsed() + milliseconds };
    },
  };
}
