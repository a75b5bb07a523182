// The native halves of expo-sqlite and expo-crypto, on Node's own SQLite and cipher.
import { randomFillSync } from 'node:crypto';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { nodeCipher } from '../../../../tools/support/nodeCipher';
import { fakeSqlite } from './fakeSqlite';

function openFile() {
  const file = new DatabaseSync(':memory:');
  return {
    exec: (sql: string) => file.exec(sql),
    all: (sql: string, values: SQLInputValue[]) => file.prepare(sql).all(...values),
  };
}

class EncryptionKey {
  static import = async (bytes: Uint8Array) => Buffer.from(bytes);
}

class SealedData {
  constructor(readonly base64: string) {}
  static fromCombined(input: string | Uint8Array) {
    return new SealedData(
      typeof input === 'string' ? input : Buffer.from(input).toString('base64'),
    );
  }
  combined = async () => this.base64;
}

type Sealing = { additionalData: Uint8Array };
const text = (bytes: Uint8Array) => Buffer.from(bytes).toString();

export const nativeStorage = {
  ExpoSQLite: fakeSqlite(openFile),
  ExpoCrypto: { getRandomValues: randomFillSync },
  ExpoCryptoAES: {
    EncryptionKey,
    SealedData,
    encryptAsync: async (plain: Uint8Array, key: Uint8Array, { additionalData }: Sealing) =>
      new SealedData(await nodeCipher.encrypt(key, text(plain), text(additionalData))),
    decryptAsync: async (sealed: SealedData, key: Uint8Array, { additionalData }: Sealing) =>
      Buffer.from(await nodeCipher.decrypt(key, sealed.base64, text(additionalData))),
  },
};
