import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Biometrics } from './Biometrics';

/**
 * The keystore releases this item only to strong biometrics, and destroys it when their enrolment
 * changes. It holds no key, so nothing is lost with it.
 */
const WITNESS = 'biometricWitness';
const WITNESS_VALUE = '1';

const options: SecureStore.SecureStoreOptions = {
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

const forget = () => SecureStore.deleteItemAsync(WITNESS, options);

export const deviceBiometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) ===
    LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG,

  async enrol(prompt) {
    await forget();
    // Android prompts as it writes the item. iOS writes a new one without asking.
    if (Platform.OS === 'ios') {
      const { success } = await LocalAuthentication.authenticateAsync({
        promptMessage: prompt,
        biometricsSecurityLevel: 'strong',
        disableDeviceFallback: true,
        fallbackLabel: '',
      });
      if (!success) return false;
    }
    try {
      await SecureStore.setItemAsync(WITNESS, WITNESS_VALUE, {
        ...options,
        authenticationPrompt: prompt,
      });
      return true;
    } catch {
      return false;
    }
  },

  async check(prompt) {
    try {
      const value = await SecureStore.getItemAsync(WITNESS, {
        ...options,
        authenticationPrompt: prompt,
      });
      return value === WITNESS_VALUE ? 'approved' : 'changed';
    } catch {
      return 'refused';
    }
  },

  forget,
};
