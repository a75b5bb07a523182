import { createQueue } from '../../utils/createQueue';
import { perStore } from '../perStore';
import { withoutLeaving } from '../security/leaving';
import { appStarted } from '../security/securitySlice';
import { syncRequested } from '../sync/syncSlice';
import { heedWifiOnly } from '../sync/syncTurn';
import type { AppThunk, RootState, StartListening } from '../types';
import { selectLongScanPercent } from './backgroundSelectors';
import { keeperChanged } from './backgroundSlice';

/** Android ends an app whose data-sync service has run for six hours since it was last in front. */
const SERVICE_LIMIT_MS = 5 * 60 * 60_000;

const keepingOf = perStore(() => ({
  queue: createQueue(),
  subscribed: false,
  hasAsked: false,
  limit: undefined as ReturnType<typeof setTimeout> | undefined,
}));

const wantsTask = ({ security, network, background, wallets }: RootState) =>
  security.started ? background.enabled && network.allowed && wallets.list.length > 0 : null;

const isAway = (state: RootState) => state.security.presence === 'background';
const isEnabled = (state: RootState) => state.background.enabled;

export function listenForBackground(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: services }) {
      const keeping = keepingOf(services);
      if (keeping.subscribed) return;
      keeping.subscribed = true;
      // Not left to the loop, which does not turn during the periodic task.
      services.connection.subscribe(
        () => void dispatch(heedWifiOnly()).finally(() => dispatch(syncRequested())),
      );
    },
  });

  startListening({
    predicate: (_action, now, before) => wantsTask(now) !== wantsTask(before),
    effect: (_action, { getState, extra: services }) =>
      keepingOf(services).queue(() => services.background.schedule(wantsTask(getState()) === true)),
  });

  startListening({
    predicate: (_action, now, before) =>
      [selectLongScanPercent, isAway, isEnabled].some((read) => read(now) !== read(before)),
    effect: (_action, { dispatch, extra: services }) =>
      keepingOf(services).queue(() => dispatch(keepLongScan())),
  });

  startListening({
    predicate: (_action, now, before) => isAway(now) !== isAway(before),
    effect(_action, { dispatch, getState, extra: services }) {
      const keeping = keepingOf(services);
      clearTimeout(keeping.limit);
      if (!isAway(getState()) || getState().background.keeper !== 'service') return;
      keeping.limit = setTimeout(
        () => void keeping.queue(() => dispatch(letGo())),
        SERVICE_LIMIT_MS,
      );
    },
  });
}

const letGo = (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
  dispatch(keeperChanged(null));
  await Promise.all([services.background.keepAwake(false), services.notifier.hideScan()]);
};

/** Keeps a long scan alive and its notification current. */
const keepLongScan = (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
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

  const keeping = keepingOf(services);
  if (keeping.hasAsked) return;
  keeping.hasAsked = true;
  void dispatch(withoutLeaving(notifier.askPermission()));
};
