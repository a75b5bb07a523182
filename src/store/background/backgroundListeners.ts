import { createQueue } from '../../utils/createQueue';
import { withoutLeaving } from '../security/leaving';
import { appStarted } from '../security/securitySlice';
import { syncRequested } from '../sync/syncSlice';
import { heedWifiOnly } from '../sync/syncRound';
import { selectIsNetworkAllowed } from '../network/networkSelectors';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectLongScanPercent } from '../sync/backgroundSelectors';
import { keeperChanged } from '../sync/backgroundSlice';
import { selectIsOutward } from '../wallets/walletSelectors';

/** Android ends an app whose data-sync service has run for six hours since it was last in front. */
const SERVICE_LIMIT_MS = 5 * 60 * 60_000;

const wantsTask = (state: RootState) =>
  state.security.started
    ? state.background.enabled && selectIsNetworkAllowed(state) && state.wallets.list.length > 0
    : null;

const isAway = (state: RootState) => state.security.presence === 'background';
/** A service needs a notification, and that of a hidden wallet's scan would give it away. */
const isEnabled = (state: RootState) =>
  state.background.enabled &&
  Object.keys(state.sync.longScans).every((id) => selectIsOutward(state, id));

export function listenForBackground(startListening: StartListening): void {
  const queue = createQueue();
  const permission = { wasAsked: false };
  let isSubscribed = false;
  let limit: ReturnType<typeof setTimeout> | undefined;

  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: services }) {
      if (isSubscribed) return;
      isSubscribed = true;
      // Not left to the loop, which does not turn during the periodic task.
      services.connection.subscribe(
        () => void dispatch(heedWifiOnly()).finally(() => dispatch(syncRequested())),
      );
    },
  });

  startListening({
    predicate: (_action, now, before) => wantsTask(now) !== wantsTask(before),
    effect: (_action, { getState, extra: services }) =>
      queue(() => services.background.schedule(wantsTask(getState()) === true)),
  });

  startListening({
    predicate: (_action, now, before) =>
      [selectLongScanPercent, isAway, isEnabled].some((read) => read(now) !== read(before)),
    effect: (_action, { dispatch }) => queue(() => dispatch(keepLongScan(permission))),
  });

  startListening({
    predicate: (_action, now, before) => isAway(now) !== isAway(before),
    effect(_action, { dispatch, getState }) {
      clearTimeout(limit);
      if (!isAway(getState()) || getState().background.keeper !== 'service') return;
      limit = setTimeout(() => void queue(() => dispatch(letGo())), SERVICE_LIMIT_MS);
    },
  });
}

const letGo = (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
  dispatch(keeperChanged(null));
  await Promise.all([services.background.keepAwake(false), services.notifier.hideScan()]);
};

/** Keeps a long scan alive and its notification current. */
const keepLongScan =
  (permission: { wasAsked: boolean }): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const { background, notifier } = services;
    const state = getState();
    const percent = selectLongScanPercent(state);
    if (percent === null) return dispatch(letGo());

    // A service may be started only from the front, so in the background it stays as it is.
    if (isAway(state)) {
      const asService = state.background.keeper === 'service';
      return isEnabled(state) ? notifier.showScan({ percent, asService }) : undefined;
    }

    const keeper = background.hasService && isEnabled(state) ? 'service' : 'screen';
    if (keeper !== state.background.keeper) {
      await dispatch(letGo());
      dispatch(keeperChanged(keeper));
      await background.keepAwake(keeper === 'screen');
    }
    if (keeper === 'screen') return;
    await notifier.showScan({ percent, asService: true });

    if (permission.wasAsked) return;
    permission.wasAsked = true;
    void dispatch(withoutLeaving(notifier.askPermission()));
  };
