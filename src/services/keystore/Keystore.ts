export type KeystoreItem = 'syncKey' | 'vaultKey' | 'pin';

/**
 * The platform's keystore, for this device only. Each write replaces its item as a whole.
 * While an iPhone is locked, only `syncKey` can be read.
 */
export interface Keystore {
  /** Null when there is no such item. Rejects when the keystore cannot tell. */
  get(item: KeystoreItem): Promise<string | null>;
  /** Resolves once the value is on disk. If it rejects, the item holds the old value or the new. */
  set(item: KeystoreItem, value: string): Promise<void>;
  remove(item: KeystoreItem): Promise<void>;
}
