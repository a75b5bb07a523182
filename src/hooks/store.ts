import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Services } from '../services/Services';
import type { AppStore } from '../store/createStore';
import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The very services that the store was given. */
export function useServices(): Services {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, services) => services), [dispatch]);
}
