// The native halves of expo-sqlite and expo-crypto where Node is not at hand. Nothing is encrypted.
import { base64 } from '@scure/base';
import { fakeSqlite } from '../../../../tests/support/fakes/native/fakeSqlite';

type Row = Record<string, string | number>;

const COLUMNS = ['collection', 'wallet', 'id', 'version', 'sealed'];
let rows: Row[] = [];

/** The statements of createRecords.ts, and no others. */
function execute(sql: string, values: Row[string][]): Row[] {
  if (/^(PRAGMA|CREATE)/.test(sql)) return [];
  if (sql.startsWith('REPLACE')) {
    execute('DELETE WHERE collection = ? AND wallet = ? AND id = ?', values);
    rows.push(Object.fromEntries(COLUMNS.map((column, at) => [column, values[at]!])));
    return [];
  }
  const conditions = [...sql.matchAll(/(\w+) (=|!=|>) \?/g)];
  const found = rows.filter((row) =>
    conditions.every(([, column, operator], at) => {
      const [stored, given] = [row[column!]!, values[at]!];
      return operator === '>' ? stored > given : (stored === given) === (operator === '=');
    }),
  );
  if (sql.startsWith('DELETE')) rows = rows.filter((row) => !found.includes(row));
  if (!sql.includes('DISTINCT wallet')) return found;
  return [...new Set(found.map(({ wallet }) => wallet!))].map((wallet) => ({ wallet }));
}

class EncryptionKey {
  static import = async (bytes: Uint8Array) => bytes;
}

class SealedData {
  constructor(readonly text: string) {}
  static fromCombined = (text: string) => new SealedData(text);
  combined = async () => this.text;
}

export const plainStorage = {
  ExpoSQLite: fakeSqlite(() => ({ exec() {}, all: execute })),
  ExpoCrypto: {
    getRandomValues: (bytes: Uint8Array) =>
      bytes.forEach((_, at) => (bytes[at] = Math.random() * 256)),
  },
  ExpoCryptoAES: {
    EncryptionKey,
    SealedData,
    encryptAsync: async (plain: Uint8Array) => new SealedData(base64.encode(plain)),
    decryptAsync: async ({ text }: SealedData) => base64.decode(text),
  },
};
