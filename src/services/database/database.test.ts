import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createMemoryPorts } from '../../../tests/support/fakes/createMemoryServices';
import { openProfileStorage } from '../../../tools/headless/openProfileStorage';
import { removeDirectory, temporaryDirectory } from '../../../tools/support/temporaryDirectory';

jest.mock('expo-sqlite', () => jest.requireActual('../../../tests/support/fakes/expoSqlite'));
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../tests/support/fakes/expoFileSystem'),
);
jest.mock('../../../modules/wallet-engine/src/phoneSupport', () => ({
  phoneSupport: { dataDirectory: () => mockDirectory },
}));

const GARBAGE = 'This is no database. '.repeat(100);
const root = temporaryDirectory('database');
let mockDirectory;

beforeEach(() => {
  jest.resetModules();
  // iOS's has a space too.
  mockDirectory = join(root, `Application Support ${readdirSync(root).length}`);
  mkdirSync(mockDirectory);
});
afterAll(() => removeDirectory(root));

const path = (name) => join(mockDirectory, name);
const text = (name) => readFileSync(path(name), 'latin1');
const run = async (database, sql) => (await database.run([{ sql, params: [] }]))[0];
const tables = async (database) =>
  (await run(database, 'SELECT name FROM sqlite_master')).map(({ name }) => name);

describe.each([
  ['in Node', () => openProfileStorage(mockDirectory).ports.database],
  ['on stand-ins for Expo', () => jest.requireActual('./deviceDatabase').deviceDatabase],
])('the database %s', (_name, open) => {
  test('refuses a file of garbage until it is set aside, and keeps its bytes', async () => {
    writeFileSync(path('records.db'), GARBAGE);
    const database = open();
    await expect(tables(database)).rejects.toThrow('not a database');
    await expect(tables(database)).rejects.toThrow('not a database');

    await database.setAside();
    await run(database, 'CREATE TABLE fresh (id)');
    expect(await tables(database)).toEqual(['fresh']);
    expect(await run(database, 'PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
    expect(text('records.db.damaged')).toBe(GARBAGE);
  });

  test('sets an open file aside, in place of an earlier one and its journal', async () => {
    writeFileSync(path('records.db.damaged'), GARBAGE);
    writeFileSync(path('records.db.damaged-journal'), GARBAGE);
    const database = open();
    await run(database, 'CREATE TABLE earlier (id)');
    const bytes = text('records.db');

    await database.setAside();
    expect(await tables(database)).toEqual([]);
    expect(text('records.db.damaged')).toBe(bytes);
    expect(existsSync(path('records.db.damaged-journal'))).toBe(false);
  });

  test('takes the journal along, and loses neither file when asked twice', async () => {
    writeFileSync(path('records.db'), GARBAGE);
    writeFileSync(path('records.db-journal'), 'journal');
    const database = open();

    await database.setAside();
    await database.setAside();
    expect(existsSync(path('records.db-journal'))).toBe(false);
    expect(text('records.db.damaged')).toBe(GARBAGE);
    expect(text('records.db.damaged-journal')).toBe('journal');
  });
});

test('the in-memory database is empty once set aside', async () => {
  const { database } = createMemoryPorts();
  await run(database, 'CREATE TABLE earlier (id)');
  await database.setAside();
  expect(await tables(database)).toEqual([]);
});
