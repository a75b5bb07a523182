import { router } from 'expo-router';
import { useEffect } from 'react';

import { ROUTES } from '../../constants/routes';
import { useAppSelector } from '../../hooks/store';

/** The router remembers where the other PIN's user was. After a lock, this happens behind the gate. */
export function HomeAfterSwitch() {
  const switches = useAppSelector((state) => state.pinSets.switches);
  useEffect(() => {
    if (switches > 0) router.dismissTo(ROUTES.home);
  }, [switches]);
  return null;
}
