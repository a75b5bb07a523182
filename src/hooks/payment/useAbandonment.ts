import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { reviewClosed } from '../../store/payments/paymentsSlice';
import { useAppDispatch } from '../store';

const always = () => true;

/**
 * Review must not rise later for a screen that the user has changed or left. `isOurs` says whether
 * what is being prepared belongs to this screen.
 */
export function useAbandonment(isOurs: () => boolean = always) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const turn = useRef(0);
  const onRestart = useRef(() => {});
  const restart = useCallback(() => {
    turn.current += 1;
    onRestart.current();
    if (isOurs()) dispatch(reviewClosed());
  }, [dispatch, isOurs]);

  useEffect(() => (isFocused ? restart : undefined), [isFocused, restart]);

  return {
    turn: () => turn.current,
    restart,
    /** For work that cannot be stopped, such as the look-up of a name, so that nobody waits for it. */
    abandoned: () => new Promise<void>((resolve) => (onRestart.current = resolve)),
  };
}
