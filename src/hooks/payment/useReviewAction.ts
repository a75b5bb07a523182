import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { reviewClosed } from '../../store/payments/paymentsSlice';
import { useAppDispatch } from '../store';
import { useAction } from '../useAction';

/** For a button that leads to Review. Leaving its screen while it is busy ends the build. */
export function useReviewAction() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const action = useAction();
  const { isRunning } = action;

  useEffect(() => {
    if (!isFocused) return;
    return () => {
      if (isRunning()) dispatch(reviewClosed());
    };
  }, [dispatch, isFocused, isRunning]);

  return action;
}
