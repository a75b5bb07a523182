import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** Breaks the seal of a profile's records in such collections: one wallet's, or those of all. */
export function damageRecords(directory: string, collection: RegExp, walletId?: string): void {
  const database = new DatabaseSync(join(directory, 'records.db'));
  const rows = database
    .prepare('SELECT rowid, collection, wallet, sealed FROM records')
    .all()
    .filter((row) => collection.test(row.collection) && row.wallet === (walletId ?? row.wallet));
  for (const { rowid, sealed } of rows) {
    const damaged = sealed.slice(0, 30) + (sealed[30] === 'A' ? 'B' : 'A') + sealed.slice(31);
    database.prepare('UPDATE records SET sealed = ? WHERE rowid = ?').run(damaged, rowid);
  }
  database.close();
  if (rows.length === 0) throw new Error(`No record matches ${collection}`);
}
