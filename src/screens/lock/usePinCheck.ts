import { useEffect, useState } from 'react';

import { type Problem, toProblem } from '../../monero/WalletError';
import { selectInBackground } from '../../store/security/securitySelectors';
import { readPinWait, submitPin } from '../../store/security/unlock';
import { useAppDispatch, useAppSelector } from '../../hooks/store';

interface PinCheck {
  /** Null until the keystore has been asked. */
  waitMs: number | null;
  wrong: boolean;
  problem?: Problem;
}

/** Submits PINs, and counts down the wait that wrong ones bring. */
export function usePinCheck() {
  const dispatch = useAppDispatch();
  const inBackground = useAppSelector(selectInBackground);
  const [check, setCheck] = useState<PinCheck>({ waitMs: null, wrong: false });

  useEffect(() => {
    if (check.waitMs === 0 || inBackground) return;
    let current = true;
    const read = async () => {
      const next = await dispatch(readPinWait()).then(
        (waitMs) => ({ waitMs, wrong: false }),
        failure,
      );
      if (current) setCheck(next);
    };
    const timer = setTimeout(read, check.waitMs === null ? 0 : check.waitMs % 1000 || 1000);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [check, dispatch, inBackground]);

  async function submit(pin: string) {
    try {
      const verdict = await dispatch(submitPin(pin));
      setCheck({ waitMs: verdict.right ? 0 : verdict.waitMs, wrong: !verdict.right });
    } catch (error) {
      setCheck(failure(error));
    }
  }

  return { ...check, submit };
}

const failure = (error: unknown): PinCheck => ({
  waitMs: 0,
  wrong: false,
  problem: toProblem(error),
});
