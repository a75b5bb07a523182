import type { PresenceState } from '../../services/presence/Presence';
import { saveSettings } from '../persistence';
import { perStore } from '../perStore';
import type { AppThunk } from '../types';
import { dropKeys, lockApp, openKeys } from './keys';
import { errandsChanged, presenceChanged } from './securitySlice';

const MINUTE_MS = 60_000;
/** An errand can lead to another app, so its excuse runs out. */
const ERRAND_LIMIT_MS = 2 * MINUTE_MS;
/** Android reports a share sheet as done just before the app gives way to it. */
const ERRAND_ECHO_MS = 1000;
/** Android never answers a prompt that starts as the app leaves. */
const PROMPT_LIMIT_MS = 10_000;

const absenceOf = perStore(() => ({
  watching: false,
  left: null as { now: number; elapsed: number; excused: boolean } | null,
  errandEnded: -Infinity,
  biometricPrompts: 0,
}));

export const watchPresence = (): AppThunk => (dispatch, _getState, services) => {
  const absence = absenceOf(services);
  if (absence.watching) return;
  absence.watching = true;
  services.presence.subscribe((presence) => dispatch(followPresence(presence)));
  dispatch(followPresence(services.presence.current()));
};

/** For share sheets and permission dialogs, which Android reports as going to the background. */
export const withoutLeaving =
  <Result>(errand: Promise<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, _getState, services) => {
    dispatch(errandsChanged(1));
    try {
      return await errand;
    } finally {
      absenceOf(services).errandEnded = services.clock.elapsed();
      dispatch(errandsChanged(-1));
    }
  };

/**
 * A biometric prompt keeps the keys too, or it would undo the payment that it approves. The system
 * cancels the prompt when the user really leaves, and then they are dropped. Null when the app has
 * left and no answer has come in time.
 */
export const promptBiometrics =
  <Result>(prompt: () => Promise<Result>): AppThunk<Promise<Result | null>> =>
  async (dispatch, _getState, services) => {
    const absence = absenceOf(services);
    absence.biometricPrompts += 1;
    dispatch(errandsChanged(1));
    const { background, presence } = services;
    let unsubscribe = () => {};
    const abandoned = new Promise<null>((resolve) => {
      const watch = (state: PresenceState) => {
        if (state === 'background') void background.wait(PROMPT_LIMIT_MS).then(() => resolve(null));
      };
      unsubscribe = presence.subscribe(watch);
      watch(presence.current());
    });
    try {
      return await background.finish(Promise.race([prompt(), abandoned]));
    } finally {
      unsubscribe();
      absence.biometricPrompts -= 1;
      dispatch(errandsChanged(-1));
    }
  };

/** After a refused prompt: if the app is still away, the user has left. */
export const noticeLeaving = (): AppThunk => (dispatch, getState, services) => {
  const { left } = absenceOf(services);
  if (!left || getState().security.presence !== 'background') return;
  left.excused = false;
  dispatch(secureForAbsence(false));
};

const followPresence =
  (presence: PresenceState): AppThunk =>
  (dispatch, getState, services) => {
    const absence = absenceOf(services);
    const { clock } = services;
    const { errands, autoLockMinutes } = getState().security;

    if (presence === 'background') {
      const excused = errands > 0 || clock.elapsed() - absence.errandEnded < ERRAND_ECHO_MS;
      absence.errandEnded = -Infinity;
      absence.left ??= { now: clock.now(), elapsed: clock.elapsed(), excused };
      dispatch(presenceChanged(presence));
      if (absence.biometricPrompts === 0) dispatch(secureForAbsence(absence.left.excused));
      return;
    }

    const { left } = absence;
    absence.left = null;
    if (left) {
      const limit = Math.max(autoLockMinutes * MINUTE_MS, left.excused ? ERRAND_LIMIT_MS : 0);
      const byWallClock = clock.now() - left.now;
      const away = Math.max(byWallClock, clock.elapsed() - left.elapsed);
      // Locked before the cover lifts. A clock that went back proves nothing, so that locks too.
      if (away >= limit || byWallClock < 0) void dispatch(lockApp());
    }
    dispatch(presenceChanged(presence));
    void dispatch(openKeys());
  };

const secureForAbsence =
  (excused: boolean): AppThunk =>
  (dispatch, getState, { background }) => {
    const lockNow = getState().security.autoLockMinutes === 0 && !excused;
    void background.finish(dispatch(lockNow ? lockApp() : dropKeys()));
    // Timers stop in the background. A failure is met again, and shown, at the next save.
    background.finish(dispatch(saveSettings())).catch(() => undefined);
  };
