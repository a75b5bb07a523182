import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { preferencesSlice } from './preferences/preferencesSlice';
import { appErased, securityReducer } from './security/securitySlice';
import { walletsReducer } from './wallets/walletsSlice';

const slices = combineReducers({
  preferences: preferencesSlice.reducer,
  security: securityReducer,
  wallets: walletsReducer,
});

export type RootState = ReturnType<typeof slices>;

/** The fields of each slice that outlive the process. */
export const PERSISTED: { [Name in keyof RootState]: (keyof RootState[Name])[] | 'all' } = {
  preferences: 'all',
  security: ['autoLockMinutes', 'biometrics'],
  wallets: ['activeId'],
};

/** Erasing the app resets every other slice. */
const KEPT_ON_ERASE: (keyof RootState)[] = ['preferences', 'security'];

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !appErased.match(action)) return slices(state, action);
  return slices(Object.fromEntries(KEPT_ON_ERASE.map((name) => [name, state[name]])), action);
}
