import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import { type Database, DATABASE_SETTINGS } from './Database';

let connection: SQLiteDatabase | undefined;

async function connect() {
  // The library's own folder is in iCloud backups.
  const opened = await openDatabaseAsync('records.db', {}, phoneSupport.dataDirectory());
  await opened.execAsync(DATABASE_SETTINGS);
  return opened;
}

export const deviceDatabase: Database = {
  async run(statements) {
    const sqlite = (connection ??= await connect());
    const rows: unknown[][] = [];
    await sqlite.withTransactionAsync(async () => {
      for (const { sql, params } of statements) rows.push(await sqlite.getAllAsync(sql, params));
    });
    return rows;
  },
};
