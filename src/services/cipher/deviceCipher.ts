import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import type { Cipher } from './Cipher';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const deviceCipher: Cipher = {
  async encrypt(key, text, context) {
    const sealed = await aesEncryptAsync(encoder.encode(text), await AESEncryptionKey.import(key), {
      additionalData: encoder.encode(context),
    });
    return sealed.combined('base64');
  },
  async decrypt(key, sealed, context) {
    const bytes = await aesDecryptAsync(
      AESSealedData.fromCombined(sealed),
      await AESEncryptionKey.import(key),
      { additionalData: encoder.encode(context) },
    );
    return decoder.decode(bytes);
  },
};
