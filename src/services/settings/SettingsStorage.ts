import { createQueue } from '../../utils/createQueue';
import type { StoredKey } from '../vault/StoredKey';
import type { KeyValueStorage } from './KeyValueStorage';

const KEY = 'settings';

/** The persisted part of the store, as one text sealed by the sync key. */
export interface SettingsStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  erase(): Promise<void>;
}

export function createSettingsStorage(
  storage: KeyValueStorage,
  syncKey: StoredKey,
): SettingsStorage {
  // Sealing is asynchronous, so without a queue an older text could land after a newer one.
  const queue = createQueue();
  let written: string | null = null;
  return {
    read: () =>
      queue(async () => {
        const sealed = await storage.getItem(KEY);
        return sealed === null ? null : syncKey.open(KEY, sealed);
      }),
    write: (text) =>
      queue(async () => {
        if (text === written) return;
        await storage.setItem(KEY, await syncKey.seal(KEY, text));
        written = text;
      }),
    erase: () =>
      queue(async () => {
        written = null;
        await storage.removeItem(KEY);
      }),
  };
}
