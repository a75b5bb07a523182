import * as SecureStore from 'expo-secure-store';

import type { Keystore, KeystoreItem } from './Keystore';

const optionsFor = (item: KeystoreItem): SecureStore.SecureStoreOptions => ({
  keychainAccessible:
    item === 'syncKey'
      ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
      : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
});

export const deviceKeystore: Keystore = {
  get: (item) => SecureStore.getItemAsync(item, optionsFor(item)),
  set: (item, value) => SecureStore.setItemAsync(item, value, optionsFor(item)),
  remove: (item) => SecureStore.deleteItemAsync(item, optionsFor(item)),
};
