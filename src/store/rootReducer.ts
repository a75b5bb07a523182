import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { backgroundReducer, PERSISTED_BACKGROUND } from './sync/backgroundSlice';
import { backupSlice } from './backup/backupSlice';
import { contactsSlice } from './contacts/contactsSlice';
import { ledgerSlice } from './ledger/ledgerSlice';
import { linksSlice } from './links/linksSlice';
import { namesSlice } from './names/namesSlice';
import { networkReducer, PERSISTED_NETWORK } from './network/networkSlice';
import { paymentsSlice } from './payments/paymentsSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { pricesSlice } from './prices/pricesSlice';
import { appErased, securityReducer } from './security/securitySlice';
import { syncSlice } from './sync/syncSlice';
import { walletsReducer } from './wallets/walletsSlice';
import { widgetsSlice } from './widgets/widgetsSlice';

const slices = combineReducers({
  preferences: preferencesSlice.reducer,
  security: securityReducer,
  wallets: walletsReducer,
  ledger: ledgerSlice.reducer,
  payments: paymentsSlice.reducer,
  sync: syncSlice.reducer,
  contacts: contactsSlice.reducer,
  names: namesSlice.reducer,
  prices: pricesSlice.reducer,
  network: networkReducer,
  background: backgroundReducer,
  widgets: widgetsSlice.reducer,
  links: linksSlice.reducer,
  backup: backupSlice.reducer,
});

export type RootState = ReturnType<typeof slices>;

/** The fields of each slice that outlive the process. */
export const PERSISTED: { [Name in keyof RootState]: (keyof RootState[Name])[] | 'all' } = {
  preferences: 'all',
  security: ['autoLockMinutes', 'biometrics'],
  wallets: ['activeId'],
  ledger: [],
  payments: [],
  sync: [],
  contacts: [],
  names: 'all',
  prices: ['currency', 'backendUrl', 'quotes', 'alerts'],
  network: PERSISTED_NETWORK,
  background: PERSISTED_BACKGROUND,
  widgets: 'all',
  links: [],
  backup: 'all',
};

/** Erasing the app resets every other slice. The node, Tor and its resolvers stay for the restore. */
const KEPT_ON_ERASE: (keyof RootState)[] = ['network', 'names', 'preferences', 'security'];

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !appErased.match(action)) return slices(state, action);
  return slices(Object.fromEntries(KEPT_ON_ERASE.map((name) => [name, state[name]])), action);
}
