import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST } from 'redux-persist';

import type { Services } from '../services/Services';
import { listenForContacts } from './contacts/manageContacts';
import { listenForLedgers } from './ledger/ledgerListeners';
import { withPersistence } from './persistence';
import { PERSISTED, rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StartListening } from './types';

/** Each subject's effects. */
const LISTENERS: ((startListening: StartListening) => void)[] = [
  listenForLedgers,
  listenForContacts,
];

/** Does nothing until `startApp()` is dispatched. */
export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  LISTENERS.forEach((listen) => listen(listeners.startListening));
  return configureStore({
    reducer: withPersistence(rootReducer, PERSISTED, services),
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST], ignoreState: true, warnAfter: 1000 },
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
