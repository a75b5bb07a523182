import type { Keystore } from '../../../src/services/keystore/Keystore';
import type { KeyValueStorage } from '../../../src/services/settings/KeyValueStorage';

/** Serves as a keystore or as key-value storage. */
export class MemoryItems implements Keystore, KeyValueStorage {
  readonly items = new Map<string, string>();

  get = async (key: string) => this.items.get(key) ?? null;
  set = async (key: string, value: string) => void this.items.set(key, value);
  remove = async (key: string) => void this.items.delete(key);

  getItem = this.get;
  setItem = this.set;
  removeItem = this.remove;
}
