// The native halves of expo-sqlite and expo-crypto, on Node's own SQLite and cipher.
import { randomFillSync } from 'node:crypto';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { nodeCipher } from '../../../../tools/support/nodeCipher';

class NativeStatement {
  sql = '';
  private rows: Record<string, unknown>[] = [];

  async runAsync({ file }: NativeDatabase, values: Record<string, SQLInputValue>) {
    this.rows = file.prepare(this.sql).all(...Object.values(values));
    return { changes: 0, lastInsertRowId: 0, firstRowValues: Object.values(this.rows[0] ?? {}) };
  }
  getAllAsync = async () => this.rows.slice(1).map(Object.values);
  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
  finalizeAsync = async () => undefined;
}

class NativeDatabase {
  readonly file = new DatabaseSync(':memory:');
  initAsync = async () => undefined;
  execAsync = async (sql: string) => this.file.exec(sql);
  prepareAsync = async (statement: NativeStatement, sql: string) => void (statement.sql = sql);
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
  ExpoSQLite: { NativeDatabase, NativeStatement },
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
