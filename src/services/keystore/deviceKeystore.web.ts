import type { Keystore } from './Keystore';

/** The preview's stand-in. It protects nothing. */
export const createDeviceKeystore = (): Keystore => ({
  get: async (item) => localStorage.getItem(`keystore.${item}`),
  set: async (item, value) => localStorage.setItem(`keystore.${item}`, value),
  remove: async (item) => localStorage.removeItem(`keystore.${item}`),
});
