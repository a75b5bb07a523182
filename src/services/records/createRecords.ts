import { hasCode, WalletError } from '../../monero/WalletError';
import { createQueue } from '../../utils/createQueue';
import type { Database, Statement } from '../database/Database';
import type { StoredKey } from '../vault/StoredKey';
import { type Collection, NO_WALLET, type RecordChange, type Records } from './Records';

const SCHEMA_VERSION = 1;

const SCHEMA = [
  `CREATE TABLE records (collection TEXT NOT NULL, wallet TEXT NOT NULL, id TEXT NOT NULL,
     version INTEGER NOT NULL, sealed TEXT NOT NULL, PRIMARY KEY (collection, wallet, id))`,
  `PRAGMA user_version = ${SCHEMA_VERSION}`,
];

const OF_WALLET = 'collection = ? AND wallet = ?';
const ONE_RECORD = `${OF_WALLET} AND id = ?`;

interface Row {
  collection: string;
  wallet: string;
  id: string;
  version: number;
  sealed: string;
}

const placeOf = (row: Omit<Row, 'sealed'>) =>
  `record/${row.collection}/${row.version}/${row.wallet}/${row.id}`;

export function createRecords(database: Database, syncKey: StoredKey): Records {
  const queue = createQueue();
  const erasedWallets = new Set<string>();
  /** Collections in which this process has found no record of a newer version. */
  const writable = new Set<string>();
  let prepared = false;

  function inOrder<Result>(task: () => Promise<Result>): Promise<Result> {
    return queue(async () => {
      try {
        if (!prepared) await prepare(database);
        prepared = true;
        return await task();
      } catch (error) {
        throw error instanceof WalletError ? error : new WalletError('storageFailed');
      }
    });
  }

  const keyOf = (collection: Collection<unknown>, wallet: string, id: string) =>
    [collection.name, wallet, syncKey.disguise(`${collection.name}/${wallet}/${id}`)] as const;

  async function open<Value>(collection: Collection<Value>, row: Row): Promise<Value> {
    if (row.version > collection.version) throw new WalletError('storageTooNew');
    const stored = JSON.parse(await syncKey.open(placeOf(row), row.sealed)) as never;
    const isOld = row.version < collection.version && collection.upgrade;
    return isOld ? (collection.upgrade?.(stored, row.version) as Value) : stored;
  }

  const openIfSound = <Value>(collection: Collection<Value>, row: Row): Promise<Value[]> =>
    open(collection, row).then(
      (value) => [value],
      (error: unknown) => (hasCode(error, 'storageDamaged') ? [] : Promise.reject(error)),
    );

  const rowsWhere = (where: string, params: Statement['params']) =>
    select<Row>(database, `SELECT * FROM records WHERE ${where}`, params);

  const read = async <Value>(
    collection: Collection<Value>,
    ...query: Parameters<typeof rowsWhere>
  ) => Promise.all((await rowsWhere(...query)).map((row) => open(collection, row)));

  async function checkWritable({ name, version }: Collection<unknown>) {
    if (writable.has(name)) return;
    const newer = await select(
      database,
      'SELECT 1 FROM records WHERE collection = ? AND version > ? LIMIT 1',
      [name, version],
    );
    if (newer.length > 0) throw new WalletError('storageTooNew');
    writable.add(name);
  }

  async function statementFor(change: RecordChange, text: string | undefined): Promise<Statement> {
    if (change.id === null) {
      const params = [change.collection.name, change.walletId];
      return { sql: `DELETE FROM records WHERE ${OF_WALLET}`, params };
    }
    const key = keyOf(change.collection, change.walletId, change.id);
    if (text === undefined)
      return { sql: `DELETE FROM records WHERE ${ONE_RECORD}`, params: [...key] };
    const [collection, wallet, id] = key;
    const { version } = change.collection;
    const sealed = await syncKey.seal(placeOf({ collection, wallet, id, version }), text);
    return {
      sql: 'REPLACE INTO records VALUES (?, ?, ?, ?, ?)',
      params: [...key, version, sealed],
    };
  }

  async function walletsWhere(where: string, params: Statement['params']) {
    const sql = `SELECT DISTINCT wallet FROM records WHERE wallet != ? AND ${where}`;
    const rows = await select<Pick<Row, 'wallet'>>(database, sql, [NO_WALLET, ...params]);
    return rows.map((row) => row.wallet);
  }

  return {
    get: (collection, walletId, id) =>
      inOrder(
        async () => (await read(collection, ONE_RECORD, [...keyOf(collection, walletId, id)]))[0],
      ),

    list: (collection, walletId) =>
      inOrder(() =>
        walletId === undefined
          ? read(collection, 'collection = ?', [collection.name])
          : read(collection, OF_WALLET, [collection.name, walletId]),
      ),

    find: <Value>(collection: Collection<Value>, walletId: string, ids: Iterable<string>) =>
      inOrder(async () => {
        const rows = await rowsWhere(OF_WALLET, [collection.name, walletId]);
        const unmatched = new Map(rows.map((row) => [row.id, row]));
        const found = new Map<string, Value>();
        for (const id of ids) {
          if (unmatched.size === 0) break;
          const row = unmatched.get(keyOf(collection, walletId, id)[2]);
          if (!row) continue;
          unmatched.delete(row.id);
          for (const value of await openIfSound(collection, row)) found.set(id, value);
        }
        return { found, others: unmatched.size };
      }),

    salvage: <Value>(collection: Collection<Value>, walletId: string) =>
      inOrder(async () => {
        const rows = await rowsWhere(OF_WALLET, [collection.name, walletId]);
        const values: Value[] = [];
        for (const row of rows) values.push(...(await openIfSound(collection, row)));
        return { values, damaged: rows.length - values.length };
      }),

    owners: (collection) => inOrder(() => walletsWhere('collection = ?', [collection.name])),

    async write(changes) {
      // Taken now, since the caller may change its values while this waits for its turn.
      const taken = changes.map((change) => ({ change, text: JSON.stringify(change.value) }));
      await inOrder(async () => {
        const kept = taken.filter(({ change }) => !erasedWallets.has(change.walletId));
        if (kept.length === 0) return;
        for (const { change } of kept) await checkWritable(change.collection);
        await database.run(
          await Promise.all(kept.map(({ change, text }) => statementFor(change, text))),
        );
      });
    },

    eraseWallet: (walletId) =>
      inOrder(async () => {
        await database.run([{ sql: 'DELETE FROM records WHERE wallet = ?', params: [walletId] }]);
        erasedWallets.add(walletId);
      }),

    eraseAll: () =>
      inOrder(async () => {
        const walletIds = await walletsWhere('TRUE', []);
        await database.run([{ sql: 'DELETE FROM records', params: [] }]);
        walletIds.forEach((walletId) => erasedWallets.add(walletId));
      }).catch((error: unknown) => {
        if (!hasCode(error, 'storageFailed')) throw error;
        return queue(async () => {
          await database.setAside();
          prepared = false;
        });
      }),
  };
}

async function select<Result>(database: Database, sql: string, params: Statement['params']) {
  const [rows] = await database.run([{ sql, params }]);
  return rows as Result[];
}

async function prepare(database: Database) {
  const [schema] = await select<{ user_version: number }>(database, 'PRAGMA user_version', []);
  const version = schema?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new WalletError('storageTooNew');
  if (version === 0) await database.run(SCHEMA.map((sql) => ({ sql, params: [] })));
}
