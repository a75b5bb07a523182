import { isAnyOf } from '@reduxjs/toolkit';

import { selectMayPoll } from './backgroundSelectors';
import { wifiOnlySwitched } from './backgroundSlice';
import { selectNodeProblem } from '../network/networkSelectors';
import { anyChainAllowed, networkApplied } from '../network/networkSlice';
import { perStore } from '../perStore';
import type { AppThunk, StartListening } from '../types';
import { openWallets } from '../wallets/openWallets';
import { walletOpened } from '../wallets/walletsSlice';
import { guestArrived, syncRequested, walletRescanned } from './syncSlice';
import { findWalletsToScan, scanWallets, stopScans } from './syncRound';

const POLL_MS = 20_000;

const loopOf = perStore(() => ({
  timer: undefined as ReturnType<typeof setTimeout> | undefined,
  isRunning: false,
  wokenMeanwhile: false,
  failures: 0,
  ended: false,
}));

/** A tenth of the poll interval after one failure, doubling up to three intervals. */
export function delayAfter(failures: number, pollMs: number): number {
  return failures === 0 ? pollMs : Math.min((pollMs / 10) * 2 ** (failures - 1), 3 * pollMs);
}

export function listenForSync(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      syncRequested,
      networkApplied,
      walletOpened,
      walletRescanned,
      wifiOnlySwitched,
      guestArrived,
      anyChainAllowed,
    ),
    effect(action, { dispatch, extra: services }) {
      if (networkApplied.match(action)) loopOf(services).failures = 0;
      return dispatch(runRound());
    },
  });
  startListening({
    predicate: (_action, now, before) => selectMayPoll(now) !== selectMayPoll(before),
    effect: (_action, { dispatch, getState }) =>
      dispatch(selectMayPoll(getState()) ? runRound() : pause()),
  });
}

/** Ends the loop for good, for a process that is about to close its engine. */
export const endSync = (): AppThunk<Promise<void>> => (dispatch, _getState, services) => {
  loopOf(services).ended = true;
  return dispatch(pause());
};

const pause = (): AppThunk<Promise<void>> => (dispatch, _getState, services) => {
  clearTimeout(loopOf(services).timer);
  // A scan saves its place as it stops.
  return services.background.finish(dispatch(stopScans()));
};

const mayRun = (): AppThunk<boolean> => (_dispatch, getState, services) =>
  !loopOf(services).ended && selectMayPoll(getState());

const planRound =
  ({ failed }: { failed: boolean }): AppThunk =>
  (dispatch, _getState, services) => {
    const loop = loopOf(services);
    clearTimeout(loop.timer);
    if (failed) loop.failures += 1;
    if (!dispatch(mayRun())) return;
    const delay = delayAfter(failed ? loop.failures : 0, services.config.pollMs ?? POLL_MS);
    loop.timer = setTimeout(() => void dispatch(runRound()), delay);
  };

/** Does not wait for its scans, so that the node is still checked during a long one. Never rejects. */
const runRound = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
  const loop = loopOf(services);
  if (!dispatch(mayRun())) return;
  loop.wokenMeanwhile = loop.isRunning;
  if (loop.isRunning) return;

  clearTimeout(loop.timer);
  loop.isRunning = true;
  void dispatch(openWallets({ retry: true }));
  const walletIds = await dispatch(findWalletsToScan()).catch(() => null);
  loop.isRunning = false;
  if (walletIds && !selectNodeProblem(getState())) loop.failures = 0;
  dispatch(planRound({ failed: !walletIds }));

  const scanned = dispatch(scanWallets(walletIds && dispatch(mayRun()) ? walletIds : []));
  if (loop.wokenMeanwhile) void dispatch(runRound());
  const outcome = await scanned;
  if (outcome === 'failed') dispatch(planRound({ failed: true }));
  if (outcome === 'interrupted') void dispatch(runRound());
};
