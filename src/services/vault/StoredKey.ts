import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { WalletError } from '../../monero/WalletError';
import type { Cipher } from '../cipher/Cipher';
import type { Keystore } from '../keystore/Keystore';
import type { Random } from '../random/Random';

const FORMAT = 1;
const KEY_BYTES = 32;

/**
 * An AES-256-GCM key that lives in the keystore, and in memory between `load` and `drop`.
 * Outside that span its uses reject with `walletLocked`.
 */
export interface StoredKey {
  /** False when the keystore has no such key. A `drop` made meanwhile wins. */
  load(): Promise<boolean>;
  /** Replaces the keystore's key, so that nothing sealed before can be opened. Does not load it. */
  renew(): Promise<void>;
  drop(): void;
  destroy(): Promise<void>;
  /** The result opens under the same `id` alone, so sealed values cannot be swapped. */
  seal(id: string, text: string): Promise<string>;
  /** Rejects with `storageDamaged`, or with `storageTooNew`. */
  open(id: string, sealed: string): Promise<string>;
  /** A keyed hash: the same for the same text, and meaningless without the key. */
  disguise(text: string): string;
}

export function createStoredKey(
  item: 'syncKey' | 'vaultKey',
  { keystore, cipher, random }: { keystore: Keystore; cipher: Cipher; random: Random },
): StoredKey {
  let loaded: { sealing: Uint8Array; hashing: Uint8Array } | null = null;
  let drops = 0;

  function keys() {
    if (!loaded) throw new WalletError('walletLocked');
    return loaded;
  }

  function drop() {
    drops += 1;
    loaded = null;
  }

  return {
    async load() {
      const dropsBefore = drops;
      const stored = await keystore.get(item);
      if (stored === null) return false;
      const bytes = hexToBytes(withoutFormat(stored));
      if (drops === dropsBefore) {
        loaded = { sealing: bytes.slice(0, KEY_BYTES), hashing: bytes.slice(KEY_BYTES) };
      }
      return true;
    },
    async renew() {
      drop();
      await keystore.set(item, `${FORMAT}.${await random.hex(2 * KEY_BYTES)}`);
    },
    drop,
    async destroy() {
      drop();
      await keystore.remove(item);
    },
    seal: async (id, text) =>
      `${FORMAT}.${await cipher.encrypt(keys().sealing, text, `${FORMAT}.${id}`)}`,
    async open(id, sealed) {
      const { sealing } = keys();
      const body = withoutFormat(sealed);
      try {
        return await cipher.decrypt(sealing, body, `${FORMAT}.${id}`);
      } catch {
        throw new WalletError('storageDamaged');
      }
    },
    disguise: (text) => bytesToHex(hmac(sha256, keys().hashing, utf8ToBytes(text)).slice(0, 16)),
  };
}

function withoutFormat(stored: string): string {
  const dot = stored.indexOf('.');
  const format = Number(stored.slice(0, Math.max(dot, 0)));
  if (format === FORMAT) return stored.slice(dot + 1);
  throw new WalletError(format > FORMAT ? 'storageTooNew' : 'storageDamaged');
}
