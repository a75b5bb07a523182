import * as SecureStore from 'expo-secure-store';

import { WalletError } from '../../monero/WalletError';
import { createQueue } from '../../utils/createQueue';
import type { Keystore, KeystoreItem } from './Keystore';

// On Android, expo-secure-store takes a passing error of the keystore for a missing key. A read then
// deletes its value, and a write replaces the key of its alias. So each item is kept twice, each copy
// under an alias of its own, and a lost copy is mended from the other.

interface Place {
  key: string;
  options: SecureStore.SecureStoreOptions;
}

const placeOf = (key: KeystoreItem | 'probe', alias?: string): Place => ({
  key,
  options: {
    keychainService: alias,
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
const NOWHERE = placeOf('probe', 'nowhere');

function failAs(code: 'keystoreBusy' | 'storageFailed') {
  return (): never => {
    throw new WalletError(code);
  };
}

const getItem = ({ key, options }: Place) =>
  SecureStore.getItemAsync(key, options).catch(failAs('keystoreBusy'));

const setItem = ({ key, options }: Place, value: string) =>
  SecureStore.setItemAsync(key, value, options).catch(failAs('keystoreBusy'));

const erase = ({ key, options }: Place) =>
  SecureStore.deleteItemAsync(key, options).catch(failAs('storageFailed'));

/** Risks a worthless item first, so that a keystore that is down cannot take one copy after another. */
async function probe() {
  if ((await getItem(PROBE).catch(() => null)) !== null) return;
  await setItem(PROBE, 'probe');
  if ((await getItem(PROBE)) === null) throw new WalletError('keystoreBusy');
}

async function read(place: Place) {
  await probe();
  return getItem(place);
}

async function save(place: Place, value: string) {
  await probe();
  await setItem(place, value);
  // On a full disk Android's write reports success. A delete saves the same file, and tells the truth.
  await erase(NOWHERE);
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

async function mend(item: KeystoreItem, value: string, goodAlias?: string) {
  for (const copy of copiesOf(item)) {
    if (copy.options.keychainService === goodAlias) continue;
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
        if (found) await mend(item, found.value, found.alias).catch(() => undefined);
        return found?.value ?? null;
      }),
    set: (item, value) =>
      queue(async () => {
        for (const copy of copiesOf(item)) await save(copy, value);
        await erase(formerPlaceOf(item));
      }),
    remove: (item) =>
      queue(async () => {
        for (const place of [formerPlaceOf(item), ...copiesOf(item).reverse()]) await erase(place);
      }),
  };
}
