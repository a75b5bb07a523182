import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import { type Database, DATABASE_SETTINGS } from './Database';
import { setFilesAside } from './setFilesAside';

const NAME = 'records.db';

let connection: SQLiteDatabase | undefined;

async function connect() {
  // The library's own folder is in iCloud backups.
  const opened = await openDatabaseAsync(NAME, {}, phoneSupport.dataDirectory());
  try {
    await opened.execAsync(DATABASE_SETTINGS);
    return opened;
  } catch (error) {
    // The library would hand out this connection again, even for a new file of the same name.
    await opened.closeAsync();
    throw error;
  }
}

const fileNamed = (name: string) => new File('file:///', phoneSupport.dataDirectory(), name);

export const deviceDatabase: Database = {
  async run(statements) {
    const sqlite = (connection ??= await connect());
    const rows: unknown[][] = [];
    await sqlite.withTransactionAsync(async () => {
      for (const { sql, params } of statements) rows.push(await sqlite.getAllAsync(sql, params));
    });
    return rows;
  },

  async setAside() {
    await connection?.closeAsync();
    connection = undefined;
    setFilesAside(
      {
        has: (name) => fileNamed(name).exists,
        remove: (name) => fileNamed(name).delete(),
        // In this folder, Android's `move` refuses a target that does not exist yet.
        rename: (name, newName) => fileNamed(name).rename(newName),
      },
      NAME,
    );
  },
};
