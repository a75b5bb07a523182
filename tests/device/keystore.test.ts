import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as SecureStore from 'expo-secure-store';

import { createDeviceKeystore } from '../../src/services/keystore/deviceKeystore';
import { PROJECT_ROOT } from '../../tools/support/projectRoot';
import { createMemoryPorts, createMemoryServices } from '../support/fakes/createMemoryServices';
import { newPhone } from '../support/fakes/native/platform';

const ITEMS = ['syncKey', 'vaultKey', 'pin'] as const;
const PIN = '739154';
let store;

beforeEach(() => void (store = newPhone().secureStore));

function restart() {
  store.restart();
  Object.assign(store, { diskFull: false, fault: () => undefined, killedNow: () => false });
  return createDeviceKeystore();
}

/** The keystore fails from its nth call on, for this many calls. */
function failAt(first, count, fault) {
  let calls = 0;
  store.fault = () => (++calls >= first && calls < first + count ? fault : undefined);
  return () => calls >= first;
}

const readAll = (keystore) => Promise.all(ITEMS.map((item) => keystore.get(item)));
const pinGuard = (keystore) => createMemoryServices({}, { ...createMemoryPorts(), keystore }).pin;

async function writeAsFirstRelease() {
  for (const item of ITEMS) await SecureStore.setItemAsync(item, item);
}

test('on the bare library, one error in a write loses every other item', async () => {
  await writeAsFirstRelease();
  failAt(1, 1, 'missing');
  await SecureStore.setItemAsync('pin', 'again');
  expect(await SecureStore.getItemAsync('vaultKey')).toBeNull();
});

async function writeTwice() {
  const keystore = createDeviceKeystore();
  for (const item of ITEMS) await keystore.set(item, item);
}

const losingCopy = (copy) => async () => {
  await writeTwice();
  for (const item of ITEMS) store.loseKey(`${item}.${copy}`);
};

describe.each([
  ['two copies', writeTwice],
  ['only the first copy', losingCopy(2)],
  ['only the second copy', losingCopy(1)],
  ["0.1.0's one copy", writeAsFirstRelease],
])('P2: with %s', (_copies, prepare) => {
  const outages = ['missing', 'wrongKey', 'throws'].flatMap((fault) =>
    [1, 2, 3, Infinity].map((count) => [fault, count]),
  );

  test.each(outages)('"%s" for %d calls, from any call on, loses nothing', async (fault, count) => {
    for (let first = 1, struck = () => true; struck(); first++) {
      store = newPhone().secureStore;
      await prepare();
      const keystore = createDeviceKeystore();
      struck = failAt(first, count, fault);
      for (const item of ITEMS) {
        await keystore.set('pin', 'pin').catch(() => undefined);
        expect([item, 'keystoreBusy']).toContain(await keystore.get(item).catch((e) => e.code));
      }
      expect(await readAll(restart())).toEqual(ITEMS);
      for (const item of ITEMS) expect(store.stored(item)).toHaveLength(2);
    }
  });

  test('writes that replace their key lose nothing to a disk that fills at any step', async () => {
    for (let first = 1, steps = Infinity; steps >= first; first++) {
      store = newPhone().secureStore;
      await prepare();
      const keystore = createDeviceKeystore();
      const { setValueWithKeyAsync: write } = store.module;
      store.module.setValueWithKeyAsync = (value, name, options) => {
        store.loseKey(options.keychainService);
        return write(value, name, options);
      };
      steps = 0;
      store.killedNow = () => void (store.diskFull = ++steps >= first);
      for (const value of ['new', 'newer']) await keystore.set('pin', value).catch(() => undefined);
      expect(['pin', 'new', 'newer']).toContain(await restart().get('pin'));
    }
  });
});

test('keys that are gone for good read as missing, and their entries are left alone', async () => {
  await writeTwice();
  for (const copy of [1, 2]) store.loseKey(`vaultKey.${copy}`);
  expect(await restart().get('vaultKey')).toBeNull();
  expect(await store.duplicate('vaultKey.1', 'vaultKey', 'other')).toBe(true);
});

test('no duplicate keeps a value that was replaced or removed', async () => {
  await writeAsFirstRelease();
  const keystore = createDeviceKeystore();
  await readAll(keystore);
  await keystore.set('syncKey', 'new');
  for (const item of ['vaultKey', 'pin']) await keystore.remove(item);
  expect(store.values()).toEqual(['new', 'new']);
});

test("SecureEntries.kt names entries as the library's source does", () => {
  const kotlin = (path) => readFileSync(join(PROJECT_ROOT, `${path}.kt`), 'utf8');
  const library = 'node_modules/expo-secure-store/android/src/main/java/expo/modules/securestore';
  const ours = kotlin('modules/wallet-engine/android/src/main/java/tacit/engine/SecureEntries');
  for (const name of ['"SecureStore"', '"key_v1"', '"$keychainService-$key"']) {
    expect(kotlin(`${library}/SecureStoreModule`)).toContain(name);
    expect(ours).toContain(name);
  }
  // It would bind a value to its name, and then a duplicate could not be opened.
  expect(kotlin(`${library}/encryptors/AESEncryptor`)).not.toContain('updateAAD');
});

describe('P3: on a full disk', () => {
  test('a new key is refused', async () => {
    store.diskFull = true;
    await expect(createDeviceKeystore().set('vaultKey', 'key')).rejects.toThrow('storageFailed');
  });

  test('no PIN gets a verdict', async () => {
    const pin = pinGuard(createDeviceKeystore());
    await pin.set(PIN);
    store.diskFull = true;
    for (const guess of ['000000', PIN]) {
      await expect(pin.check(guess)).rejects.toThrow('storageFailed');
    }
  });

  test('a PIN change that failed does not take effect when space is freed', async () => {
    const pin = pinGuard(createDeviceKeystore());
    await pin.set(PIN);
    store.diskFull = true;
    await expect(pin.set('246802')).rejects.toThrow('storageFailed');
    store.diskFull = false;
    expect(await pin.check(PIN)).toMatchObject({ right: true });
  });
});

describe('what 0.1.0 stored', () => {
  test.each([false, true])('moves over with a kill at any step (full disk: %p)', async (isFull) => {
    for (let last = 1, killed = true; killed; last++) {
      store = newPhone().secureStore;
      await writeAsFirstRelease();
      store.diskFull = isFull;
      const death = Promise.withResolvers();
      let steps = 0;
      store.killedNow = () => ++steps === last && (death.resolve(), true);

      const read = await Promise.race([readAll(createDeviceKeystore()), death.promise]);
      killed = !read;
      if (read) expect(read).toEqual(ITEMS);

      expect(await readAll(restart())).toEqual(ITEMS);
      for (const item of ITEMS) {
        expect(store.stored(item).map(({ alias }) => alias)).toEqual([`${item}.1`, `${item}.2`]);
      }
    }
  });

  test('does not come back after it was removed', async () => {
    await writeAsFirstRelease();
    await createDeviceKeystore().remove('pin');
    expect(await restart().get('pin')).toBeNull();
  });
});
