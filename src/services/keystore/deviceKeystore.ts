import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import { WalletError } from '../../monero/WalletError';
import { createQueue } from '../../utils/createQueue';
import type { Keystore, KeystoreItem } from './Keystore';

// On Android, expo-secure-store takes a passing error of the keystore for a missing key. A read then
// deletes its entry, and a write replaces the key of its alias. So the library reads only duplicates,
// and each item is kept twice, under two aliases, of which one is written while the other is safe.

/** An entry counts as lost once it has failed to open this often, while the keystore worked. */
const READS = 8;

interface Place {
  key: string;
  options: SecureStore.SecureStoreOptions;
}

const placeOf = (key: KeystoreItem | 'probe', alias?: string): Place => ({
  key,
  options: {
    ...(alias && { keychainService: alias }),
    keychainAccessible:
      key === 'syncKey' || key === 'probe'
        ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  },
});

/** In the order in which they are written, so the first that exists is the newest. */
const copiesOf = (item: KeystoreItem) => [1, 2].map((copy) => placeOf(item, `${item}.${copy}`));

/** Where version 0.1.0 kept every item, under one alias. Nothing writes there. */
const formerPlaceOf = (item: KeystoreItem) => placeOf(item);

const PROBE = placeOf('probe', 'probe');

const duplicateOf = (place: Place): Place => ({ ...place, key: `${place.key}.read` });

function failAs(code: 'keystoreBusy' | 'storageFailed') {
  return (): never => {
    throw new WalletError(code);
  };
}

const getItem = ({ key, options }: Place) =>
  SecureStore.getItemAsync(key, options).catch(failAs('keystoreBusy'));

const setItem = ({ key, options }: Place, value: string) =>
  SecureStore.setItemAsync(key, value, options).catch(failAs('keystoreBusy'));

/** Also saves the whole file, and unlike a write it tells when the disk is full. */
const deleteItem = ({ key, options }: Place) =>
  SecureStore.deleteItemAsync(key, options).catch(failAs('storageFailed'));

async function erase(place: Place) {
  await deleteItem(duplicateOf(place));
  await deleteItem(place);
}

/** Tells a keystore that is down from a key that is gone. */
async function probe() {
  await setItem(PROBE, 'probe');
  if ((await getItem(PROBE)) === null) throw new WalletError('keystoreBusy');
}

async function read(place: Place) {
  if (Platform.OS !== 'android') return getItem(place);
  const duplicate = duplicateOf(place);
  for (let reads = 0; reads < READS; reads++) {
    const exists = await phoneSupport
      .duplicateSecureEntry(place.options.keychainService ?? null, place.key, duplicate.key)
      .catch(failAs('keystoreBusy'));
    if (!exists) break;
    const value = await getItem(duplicate);
    if (value !== null) return value;
    await probe();
  }
  return null;
}

async function save(place: Place, value: string) {
  // The other copy must be on disk, and not only in memory, before this one is put at risk.
  await deleteItem(duplicateOf(place));
  await setItem(place, value);
  if ((await read(place)) !== value) throw new WalletError('keystoreBusy');
  await deleteItem(duplicateOf(place));
}

async function find(item: KeystoreItem) {
  let failure: unknown;
  for (const place of [...copiesOf(item), formerPlaceOf(item)]) {
    const value = await read(place).catch((error: unknown) => void (failure = error));
    if (typeof value === 'string') return { value, alias: place.options.keychainService };
  }
  // An item that could not be read is not a missing one.
  if (failure) throw failure;
  return null;
}

async function mend(item: KeystoreItem, { value, alias }: { value: string; alias?: string }) {
  for (const copy of copiesOf(item)) {
    if (copy.options.keychainService === alias) continue;
    if ((await read(copy).catch(() => null)) !== value) await save(copy, value);
  }
  await erase(formerPlaceOf(item));
}

export function createDeviceKeystore(): Keystore {
  // Mending must not bring back a value that was replaced meanwhile.
  const queue = createQueue();
  return {
    get: (item) =>
      queue(async () => {
        const found = await find(item);
        // What cannot be mended now is met again at the next read.
        if (found) await mend(item, found).catch(() => undefined);
        return found?.value ?? null;
      }),
    set: (item, value) =>
      queue(async () => {
        const found = await find(item);
        if (found) await mend(item, found);
        for (const copy of copiesOf(item)) await save(copy, value);
      }),
    remove: (item) =>
      queue(async () => {
        for (const place of [formerPlaceOf(item), ...copiesOf(item).reverse()]) await erase(place);
      }),
  };
}
