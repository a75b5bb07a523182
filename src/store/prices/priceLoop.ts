import { selectMayPoll } from '../sync/backgroundSelectors';
import type { RootState, StartListening } from '../types';
import { selectBackendUrl } from './priceSelectors';
import { refreshPrices } from './refreshPrices';

const POLL_MS = 60_000;
const LONGEST_BACKOFF = 16;

/** A change in any of these calls for a fetch at once. */
const triggersOf = (state: RootState) =>
  [
    selectMayPoll(state),
    state.network.revision,
    // The way out may be open again, long before the wait after its last failure is over.
    state.network.problem === null,
    state.prices.currency,
    state.prices.backendUrl,
  ].join();

/** Polls while the sync loop does. Each failure in a row doubles the wait. */
export function listenForPrices(startListening: StartListening): void {
  startListening({
    predicate: (_action, now, before) => triggersOf(now) !== triggersOf(before),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause, extra }) {
      cancelActiveListeners();
      // Triggers come in bursts, and this leaves only the last of them.
      await pause(Promise.resolve());
      let backoff = 1;
      while (selectMayPoll(getState()) && selectBackendUrl(getState(), extra.config)) {
        const succeeded = await pause(dispatch(refreshPrices()));
        backoff = succeeded ? 1 : Math.min(backoff * 2, LONGEST_BACKOFF);
        await delay(backoff * (extra.config.pollMs ?? POLL_MS));
      }
    },
  });
}
