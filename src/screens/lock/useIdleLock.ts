import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { lockApp } from '../../store/security/keys';

const MINUTE_MS = 60_000;

/**
 * While a long scan keeps the screen on, the phone cannot lock by itself, so the app does. Gives the
 * function to call at each touch.
 */
export function useIdleLock(): () => void {
  const dispatch = useAppDispatch();
  // Null while the phone's own timer runs. "At once" cannot apply to an app that is in use.
  const limitMs = useAppSelector(({ background, security }) =>
    background.keeper === 'screen' && !security.locked
      ? Math.max(security.autoLockMinutes, 1) * MINUTE_MS
      : null,
  );
  const restart = useRef(() => {});

  useEffect(() => {
    if (limitMs === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    restart.current = () => {
      clearTimeout(timer);
      timer = setTimeout(() => void dispatch(lockApp()), limitMs);
    };
    restart.current();
    return () => {
      clearTimeout(timer);
      restart.current = () => {};
    };
  }, [dispatch, limitMs]);

  return () => restart.current();
}
