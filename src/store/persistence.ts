import type { Reducer, Store } from '@reduxjs/toolkit';
import { createTransform, FLUSH, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { hasCode, WalletError } from '../monero/WalletError';
import type { Services } from '../services/Services';
import { perStore } from './perStore';
import type { AppThunk, RootState } from './types';

const VERSION = 1;

const storedOf = perStore(() => ({
  restored: false,
  text: null as string | null,
}));

export function persistedPart(slice: object, fields: readonly PropertyKey[] | 'all'): object {
  if (fields === 'all') return slice;
  return Object.fromEntries(Object.entries(slice).filter(([field]) => fields.includes(field)));
}

export function withPersistence(
  reducer: Reducer<RootState>,
  persisted: Record<string, readonly PropertyKey[] | 'all'>,
  services: Services,
): Reducer<RootState> {
  const stored = storedOf(services);
  const keepPersistedFields = (slice: object, name: PropertyKey) =>
    persistedPart(slice, persisted[name as string] ?? 'all');
  return persistReducer<RootState>(
    {
      key: 'store',
      version: VERSION,
      // After its time-out, the library would write the defaults over the user's settings.
      timeout: 0,
      whitelist: Object.keys(persisted).filter((name) => persisted[name]?.length),
      transforms: [createTransform(keepPersistedFields, (slice) => slice)],
      stateReconciler: autoMergeLevel2,
      storage: {
        getItem: async () => stored.text,
        setItem(_key: string, text: string) {
          stored.text = text;
          return services.settings.write(text);
        },
        removeItem: () => services.settings.erase(),
      },
    },
    reducer,
  ) as unknown as Reducer<RootState>;
}

/**
 * Reads before the library starts, because it takes a failed read for empty storage and writes
 * over it. Only settings that are proven damaged give way to the defaults.
 */
export const restoreSettings =
  (): AppThunk<Promise<void>> => async (dispatch, _state, services) => {
    const stored = storedOf(services);
    if (stored.restored) return;
    stored.text = await services.settings.read().catch((error: unknown) => {
      if (hasCode(error, 'storageDamaged')) return null;
      throw error;
    });
    if (stored.text !== null && versionOf(stored.text) > VERSION) {
      throw new WalletError('storageTooNew');
    }
    await new Promise<void>((resolve) => persistStore({ dispatch } as Store, null, resolve));
    stored.restored = true;
  };

/** Resolves once the present state is stored. Changes are otherwise saved a moment after they are made. */
export const saveSettings = (): AppThunk<Promise<void>> => async (dispatch, _state, services) => {
  const stored = storedOf(services);
  if (!stored.restored) return;
  dispatch({ type: FLUSH, result: () => undefined });
  try {
    // Also repeats a write that failed earlier, and costs nothing after one that did not.
    if (stored.text !== null) await services.settings.write(stored.text);
  } catch {
    throw new WalletError('storageFailed');
  }
};

function versionOf(text: string): number {
  const { _persist } = JSON.parse(text) as { _persist: string };
  return (JSON.parse(_persist) as { version: number }).version;
}
