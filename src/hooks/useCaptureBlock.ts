import { useEffect, useState } from 'react';

import { selectSecurity } from '../store/security/securitySelectors';
import { useAppSelector, useServices } from './store';

/** A screen that has unmounted is still on show while it slides away. */
const RELEASE_DELAY_MS = 1000;

let holders = 0;

/** Blocks screenshots and recordings while the component is mounted. */
export function useCaptureBlock() {
  const { screenGuard } = useServices();
  const inFront = useAppSelector((state) => selectSecurity(state).presence === 'active');
  const [status, setStatus] = useState<'pending' | 'blocked' | 'failed'>('pending');
  const [attempt, setAttempt] = useState(0);
  const [wasInFront, setWasInFront] = useState(inFront);

  const retry = () => {
    setStatus('pending');
    setAttempt(attempt + 1);
  };

  // iOS refuses while the app has no window in front.
  if (wasInFront !== inFront) {
    setWasInFront(inFront);
    if (inFront && status === 'failed') retry();
  }

  useEffect(() => {
    // The library keeps a set of names and not a count, so each attempt needs its own.
    const holder = `secret-${(holders += 1)}`;
    let mounted = true;
    const asked = screenGuard.blockCapture(holder).then(
      () => mounted && setStatus('blocked'),
      () => mounted && setStatus('failed'),
    );
    return () => {
      mounted = false;
      // If the release fails, capture stays blocked, which harms nothing.
      const release = () => asked.then(() => screenGuard.releaseCapture(holder)).catch(() => {});
      setTimeout(release, RELEASE_DELAY_MS);
    };
  }, [screenGuard, attempt]);

  return { status, retry };
}
