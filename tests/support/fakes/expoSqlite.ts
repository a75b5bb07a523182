import { join } from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

const connections = new Map<string, { sqlite: DatabaseSync; users: number }>();

/** Like expo-sqlite, this shares one connection for each path until all its users have closed it. */
export async function openDatabaseAsync(name: string, _options: object, directory: string) {
  const path = join(directory, name);
  const shared = connections.get(path) ?? { sqlite: new DatabaseSync(path), users: 0 };
  const { sqlite } = shared;
  connections.set(path, shared);
  shared.users += 1;
  return {
    execAsync: async (sql: string) => sqlite.exec(sql),
    getAllAsync: async (sql: string, params: SQLInputValue[]) => sqlite.prepare(sql).all(...params),
    async withTransactionAsync(task: () => Promise<void>) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } finally {
        if (sqlite.isTransaction) sqlite.exec('ROLLBACK');
      }
    },
    async closeAsync() {
      if (--shared.users > 0) return;
      sqlite.close();
      connections.delete(path);
    },
  };
}
