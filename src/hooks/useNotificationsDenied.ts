import { useEffect } from 'react';
import { checkPermission } from '../store/prices/addAlert';
import { useAppDispatch, useAppSelector } from './store';

/** Asked anew whenever the user comes back, perhaps from the phone's settings. */
export function useNotificationsDenied(): boolean {
  const dispatch = useAppDispatch();
  const presence = useAppSelector((state) => state.security.presence);
  useEffect(() => void dispatch(checkPermission()), [dispatch, presence]);
  return useAppSelector((state) => state.prices.notificationsDenied);
}
