import { router } from 'expo-router';
import { useEffect } from 'react';

import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';

/** An erasure mounts every screen anew, but the router remembers where it was, which may be Create. */
export function WelcomeAfterErasure() {
  const erasures = useAppSelector((state) => state.security.erasures);
  useEffect(() => {
    if (erasures > 0) router.dismissTo(ROUTES.welcome);
  }, [erasures]);
  return null;
}
