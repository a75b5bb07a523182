import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { FLUSH, PERSIST } from 'redux-persist';

import type { Services } from '../services/Services';
import { listenForBackground } from './background/backgroundListeners';
import { listenForBackup } from './backup/noticeChanges';
import { listenForContacts } from './contacts/manageContacts';
import { factsStored } from './ledger/ledgerSlice';
import { listenForLinks } from './links/linkListeners';
import { listenForNetwork } from './network/applyNetwork';
import { listenForLock } from './openSet';
import { listenForPayments } from './payments/broadcastPayment';
import { withPersistence } from './persistence';
import { listenForPrices } from './prices/priceLoop';
import { PERSISTED, rootReducer } from './rootReducer';
import { followEngine } from './sync/followEngine';
import { listenForSync } from './sync/syncLoop';
import type { AppDispatch, RootState, StartListening } from './types';
import { listenForWallets } from './wallets/openWallets';
import { listenForWidgets } from './widgets/widgetListeners';

/** Each subject's effects. */
const LISTENERS: ((startListening: StartListening) => void)[] = [
  // First, so that the Tor setting is in force before any other effect reaches the network.
  listenForNetwork,

  listenForLock,
  listenForWallets,
  followEngine,
  listenForPayments,
  listenForContacts,
  listenForSync,
  listenForBackground,
  listenForWidgets,
  listenForPrices,
  listenForLinks,
  listenForBackup,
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
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, factsStored.type],
          ignoreState: true,
          warnAfter: 1000,
        },
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
