import { join } from 'node:path';
import type { StoragePorts } from '../../src/services/createStorageServices';
import type { Database } from '../../src/services/database/Database';
import { openSqlFile } from '../support/openSqlFile';

/** A phone's storage as files, which survive a kill. The keystore is in plain text: for tests only. */
export function openProfileStorage(directory: string) {
  const records = openSqlFile(join(directory, 'records.db'));
  const phone = openSqlFile(join(directory, 'phone.db'));
  let isClosed = false;
  const untilClosed = (file: typeof phone): Database => ({
    run: async (statements) => (isClosed ? new Promise<never>(() => {}) : file.run(statements)),
    setAside: async () => (isClosed ? new Promise<never>(() => {}) : file.setAside()),
  });

  function items(table: string) {
    phone.run([{ sql: `CREATE TABLE IF NOT EXISTS ${table} (key TEXT PRIMARY KEY, value TEXT)` }]);
    const run = async (sql: string, ...params: string[]) => {
      const [[row] = []] = await untilClosed(phone).run([{ sql, params }]);
      return (row as { value: string } | undefined)?.value ?? null;
    };
    return {
      get: (key: string) => run(`SELECT value FROM ${table} WHERE key = ?`, key),
      set: async (key: string, value: string) =>
        void (await run(`REPLACE INTO ${table} VALUES (?, ?)`, key, value)),
      remove: async (key: string) => void (await run(`DELETE FROM ${table} WHERE key = ?`, key)),
    };
  }

  const settings = items('settings');
  return {
    ports: {
      database: untilClosed(records),
      keystore: items('keystore'),
      keyValue: { getItem: settings.get, setItem: settings.set, removeItem: settings.remove },
    } satisfies Partial<StoragePorts>,
    close(): void {
      isClosed = true;
      records.close();
      phone.close();
    },
  };
}
