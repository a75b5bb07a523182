import { setTimeout as sleep } from 'node:timers/promises';
import type { Problem } from '../../src/monero/WalletError';
import type { AppStore } from '../../src/store/createStore';
import { selectNodeProblem } from '../../src/store/network/networkSelectors';
import { networkAllowed } from '../../src/store/network/networkSlice';
import { selectWalletSync } from '../../src/store/sync/syncSelectors';
import { selectWalletProblem, selectWallets } from '../../src/store/wallets/walletSelectors';

/** The app retries a failing node for ever. A command gives up after this long without progress. */
const PATIENCE_MS = 30_000;
const LOOK_MS = 20;
const REPORT_MS = 1000;

/** Lets the app's own loop sync every wallet on one feed. Gives the fault of each that did not get there. */
export async function syncAll({ dispatch, getState }: AppStore): Promise<Map<string, Problem>> {
  const problems = new Map<string, Problem>();
  let waiting = selectWallets(getState()).map(({ id }) => id);
  if (waiting.length > 0) dispatch(networkAllowed());
  let progress = '';
  let failingSince: number | undefined;
  let reportedAt = -Infinity;

  for (; ; await sleep(LOOK_MS)) {
    const state = getState();
    const now = performance.now();
    const nodeProblem = selectNodeProblem(state);
    const givesUp = nodeProblem !== null && now - (failingSince ?? now) > PATIENCE_MS;
    waiting = waiting.filter((id) => {
      const sync = selectWalletSync(state, id);
      if (sync?.settled) return false;
      const problem = selectWalletProblem(state, id) ?? sync?.problem ?? (givesUp && nodeProblem);
      if (problem) problems.set(id, problem);
      return !problem;
    });
    if (waiting.length === 0) return problems;

    const [slowest] = waiting
      .flatMap((id) => selectWalletSync(state, id) ?? [])
      .sort((a, b) => a.height - b.height);
    const line = slowest
      ? `Block ${slowest.height} of ${slowest.chainHeight}, ${Math.floor(slowest.fraction * 100)}%`
      : 'Scanning';
    failingSince = nodeProblem ? (failingSince ?? now) : undefined;
    if (line !== progress && now - reportedAt >= REPORT_MS) {
      console.error(line);
      [progress, reportedAt, failingSince] = [line, now, undefined];
    }
  }
}
