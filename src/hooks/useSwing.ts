import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Swings between 0 and 1 for ever, or rests at 0 when the phone asks for reduced motion. */
export function useSwing(duration: number) {
  const swing = useSharedValue(0);
  const isStill = useReducedMotion();
  useEffect(() => {
    if (isStill) return;
    swing.set(withRepeat(withTiming(1, { duration, easing: Easing.inOut(Easing.sin) }), -1, true));
    return () => cancelAnimation(swing);
  }, [duration, isStill, swing]);
  return swing;
}
