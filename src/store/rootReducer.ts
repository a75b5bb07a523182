import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { backgroundReducer, PERSISTED_BACKGROUND } from './sync/backgroundSlice';
import { backupSlice } from './backup/backupSlice';
import { contactsSlice } from './contacts/contactsSlice';
import { ledgerSlice } from './ledger/ledgerSlice';
import { linksSlice } from './links/linksSlice';
import { namesSlice } from './names/namesSlice';
import { networkReducer, PERSISTED_NETWORK } from './network/networkSlice';
import { persistedPart } from './persistence';
import { paymentsSlice } from './payments/paymentsSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { pricesSlice } from './prices/pricesSlice';
import { pinSetsSlice, setOpened } from './security/pinSetsSlice';
import { appErased, securityReducer } from './security/securitySlice';
import { syncSlice } from './sync/syncSlice';
import { walletsReducer } from './wallets/walletsSlice';
import { widgetsSlice } from './widgets/widgetsSlice';

const slices = combineReducers({
  preferences: preferencesSlice.reducer,
  security: securityReducer,
  pinSets: pinSetsSlice.reducer,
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
  pinSets: ['openId', 'parked'],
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

/** Whether all PINs share a slice, or each has its own. What could tell of a wallet is the set's. */
const OWNERS: Record<keyof RootState, 'phone' | 'set'> = {
  preferences: 'phone',
  security: 'phone',
  pinSets: 'phone',
  wallets: 'set',
  ledger: 'set',
  // A lock has closed Review, and its count of requests must never start again.
  payments: 'phone',
  sync: 'set',
  contacts: 'set',
  names: 'phone',
  prices: 'phone',
  network: 'phone',
  background: 'phone',
  widgets: 'phone',
  links: 'set',
  backup: 'set',
};

/** Parks what the open set persists, and gives the other set what a start would. */
function withSet(state: RootState, action: ReturnType<typeof setOpened>): RootState {
  const { setId, knownIds } = action.payload;
  const { openId, parked, switches } = state.pinSets;
  const fresh = slices(undefined, action);
  const names = (Object.keys(OWNERS) as (keyof RootState)[]).filter((it) => OWNERS[it] === 'set');
  const bySlice = (partOf: (name: keyof RootState) => object) =>
    Object.fromEntries(names.map((name) => [name, partOf(name)]));
  const left = bySlice((name) => persistedPart(state[name], PERSISTED[name]));
  const others = Object.entries({ ...parked, [openId]: left }).filter(
    ([id]) => id !== setId && knownIds.includes(id),
  );
  return {
    ...state,
    ...bySlice((name) => ({ ...fresh[name], ...parked[setId]?.[name] })),
    pinSets: {
      openId: setId,
      inner: [],
      switches: switches + Number(state.security.started),
      parked: Object.fromEntries(others),
    },
  };
}

/** Erasing the app resets every other slice. The node, Tor and its resolvers stay for the restore. */
const KEPT_ON_ERASE: (keyof RootState)[] = ['network', 'names', 'preferences', 'security'];

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && setOpened.match(action)) return withSet(state, action);
  if (!state || !appErased.match(action)) return slices(state, action);
  return slices(Object.fromEntries(KEPT_ON_ERASE.map((name) => [name, state[name]])), action);
}
