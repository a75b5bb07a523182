import * as SecureStore from 'expo-secure-store';

import { createDeviceKeystore } from '../../src/services/keystore/deviceKeystore';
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

describe.each(['missing', 'wrongKey', 'throws'])('P2: a keystore that answers "%s"', (fault) => {
  test.each([1, 2, 3, Infinity])('for %d calls, from any call on, loses nothing', async (count) => {
    for (let first = 1, struck = () => true; struck(); first++) {
      store = newPhone().secureStore;
      const keystore = createDeviceKeystore();
      for (const item of ITEMS) await keystore.set(item, item);

      struck = failAt(first, count, fault);
      for (const item of [...ITEMS, ...ITEMS]) {
        expect([item, 'keystoreBusy']).toContain(await keystore.get(item).catch((e) => e.code));
        await keystore.set('pin', 'pin').catch(() => undefined);
      }
      expect(await readAll(restart())).toEqual(ITEMS);
      for (const item of ITEMS) expect(store.stored(item)).toHaveLength(2);
    }
  });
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
    expect(await pin.check(PIN)).toEqual({ right: true });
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

  test('is not touched while the keystore is down', async () => {
    await writeAsFirstRelease();
    failAt(1, Infinity, 'missing');
    await expect(createDeviceKeystore().get('vaultKey')).rejects.toThrow('keystoreBusy');
    expect(await readAll(restart())).toEqual(ITEMS);
  });

  test('does not come back after it was removed', async () => {
    await writeAsFirstRelease();
    await createDeviceKeystore().remove('pin');
    expect(await restart().get('pin')).toBeNull();
  });
});
