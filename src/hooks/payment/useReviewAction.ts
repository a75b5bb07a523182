import { useAction } from '../useAction';
import { useAbandonment } from './useAbandonment';

/** For a button that leads to Review. Leaving its screen while it is busy ends the build. */
export function useReviewAction() {
  const action = useAction();
  useAbandonment(action.isRunning);
  return action;
}
