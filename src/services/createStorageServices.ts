import type { Stretcher } from '../monero/seed/KeyMath';
import type { Cipher } from './cipher/Cipher';
import type { Clock } from './clock/Clock';
import type { Database } from './database/Database';
import type { Keystore } from './keystore/Keystore';
import { createPinGuard } from './pin/PinGuard';
import { createRandom, type RandomBytes } from './random/Random';
import { createRecords } from './records/createRecords';
import type { KeyValueStorage } from './settings/KeyValueStorage';
import { createSettingsStorage } from './settings/SettingsStorage';
import { createStoredKey } from './vault/StoredKey';

/** All that storage needs from a platform. The rules above it are the same on each. */
export interface StoragePorts {
  keystore: Keystore;
  cipher: Cipher;
  database: Database;
  keyValue: KeyValueStorage;
  randomBytes: RandomBytes;
  clock: Clock;
}

export function createStorageServices(ports: StoragePorts, math: Stretcher) {
  const { keystore, cipher, clock } = ports;
  const random = createRandom(ports.randomBytes);
  const syncKey = createStoredKey('syncKey', { keystore, cipher, random });
  return {
    clock,
    random,
    cipher,
    syncKey,
    vault: createStoredKey('vaultKey', { keystore, cipher, random }),
    pin: createPinGuard({ keystore, random, clock, math }),
    records: createRecords(ports.database, syncKey),
    settings: createSettingsStorage(ports.keyValue, syncKey),
  };
}
