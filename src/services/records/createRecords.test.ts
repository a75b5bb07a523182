import {
  createMemoryPorts,
  createMemoryServices,
} from '../../../tests/support/fakes/createMemoryServices';
import { NO_WALLET, putRecord, removeRecord } from './Records';

const MEMOS = { name: 'memos', version: 1 };

async function setUp() {
  const ports = createMemoryPorts();
  const restart = async () => {
    const { records, syncKey } = createMemoryServices({}, ports);
    await syncKey.load();
    return records;
  };
  await createMemoryServices({}, ports).syncKey.renew();
  const sql = async (text) => (await ports.database.run([{ sql: text, params: [] }]))[0];
  return { records: await restart(), restart, sql, ports };
}

test('records come back as they were written, after a restart', async () => {
  const { records, restart } = await setUp();
  const memo = { text: `Café 🍰 '); DROP TABLE records; -- \u0000 \ud800` };
  await records.write([
    putRecord(MEMOS, 'a', 'one', memo),
    putRecord(MEMOS, 'a', 'two', 'gone'),
    putRecord(MEMOS, 'b', 'one', 'other'),
    removeRecord(MEMOS, 'a', 'two'),
  ]);
  const later = await restart();
  expect(await later.get(MEMOS, 'a', 'one')).toEqual(memo);
  expect(await later.get(MEMOS, 'a', 'two')).toBeUndefined();
  expect(await later.list(MEMOS, 'b')).toEqual(['other']);
  expect(await later.list(MEMOS)).toHaveLength(2);
});

test("many ids are found at once, among the wallet's sound records", async () => {
  const { records, sql } = await setUp();
  await records.write([putRecord(MEMOS, 'a', 'damaged', 'lost')]);
  await sql("UPDATE records SET sealed = '1.AAAA'");
  await records.write([
    putRecord(MEMOS, 'a', 'one', 'first'),
    putRecord(MEMOS, 'a', 'unasked', 'second'),
    putRecord(MEMOS, 'b', 'two', 'other'),
  ]);
  const { found, others } = await records.find(MEMOS, 'a', ['damaged', 'two', 'one', 'one']);
  expect([[...found], others]).toEqual([[['one', 'first']], 1]);
});

test('neither an id nor a value is stored in the clear, and wallets cannot be matched by id', async () => {
  const { records, sql } = await setUp();
  await records.write(['a', 'b'].map((wallet) => putRecord(MEMOS, wallet, 'the txid', 'the rent')));
  const [first, second] = await sql('SELECT * FROM records');
  expect(JSON.stringify([first, second])).not.toMatch(/the txid|the rent/);
  expect(first.id).not.toBe(second.id);
});

test('calls take effect in their order, with the values of their time', async () => {
  const { records } = await setUp();
  const value = { text: 'x'.repeat(200_000) };
  void records.write([putRecord(MEMOS, 'a', 'id', value)]);
  value.text = 'changed';
  const between = records.get(MEMOS, 'a', 'id');
  void records.write([putRecord(MEMOS, 'a', 'id', 'second')]);
  expect(await records.get(MEMOS, 'a', 'id')).toBe('second');
  expect((await between).text).toHaveLength(200_000);
});

test('a write that fails halfway leaves nothing, and the next one works', async () => {
  const { records, sql } = await setUp();
  await records.write([putRecord(MEMOS, 'a', 'id', 'old')]);
  await sql(`CREATE TRIGGER full BEFORE INSERT ON records WHEN new.wallet = 'b'
             BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  const changes = ['a', 'b'].map((wallet) => putRecord(MEMOS, wallet, 'id', 'new'));
  await expect(records.write(changes)).rejects.toMatchObject({ code: 'storageFailed' });
  expect(await records.list(MEMOS)).toEqual(['old']);
  await records.write(changes.slice(0, 1));
  expect(await records.list(MEMOS)).toEqual(['new']);
});

test.each([
  ['cut short', 'UPDATE records SET sealed = substr(sealed, 1, 30)'],
  ['emptied', `UPDATE records SET sealed = ''`],
  ['moved to another wallet', `UPDATE records SET wallet = 'b'`],
  ['given an older version', 'UPDATE records SET version = 0'],
])('a record that was %s is reported, not left out', async (_how, damage) => {
  const { records, sql } = await setUp();
  await records.write([putRecord(MEMOS, 'a', 'id', 'memo')]);
  await sql(damage);
  await expect(records.list(MEMOS)).rejects.toMatchObject({ code: 'storageDamaged' });
});

test('records of a newer version are not read, replaced or removed', async () => {
  const { records, restart } = await setUp();
  const newer = { ...MEMOS, version: 2 };
  await records.write([putRecord(newer, 'a', 'id', 'new')]);
  const older = await restart();
  for (const call of [
    () => older.get(MEMOS, 'a', 'id'),
    () => older.write([putRecord(MEMOS, 'a', 'id', 'old')]),
    () => older.write([removeRecord(MEMOS, 'a', 'id')]),
  ]) {
    await expect(call()).rejects.toMatchObject({ code: 'storageTooNew' });
  }
  expect(await records.list(newer)).toEqual(['new']);
});

test('a database of a newer layout is left alone', async () => {
  const { restart, sql } = await setUp();
  await sql('PRAGMA user_version = 2');
  await expect((await restart()).eraseAll()).rejects.toMatchObject({ code: 'storageTooNew' });
});

test('a write that comes after its wallet was erased brings nothing back', async () => {
  const { records } = await setUp();
  const everyone = ['a', 'b', NO_WALLET].map((wallet) => putRecord(MEMOS, wallet, 'id', wallet));
  await records.write(everyone);
  await Promise.all([records.eraseWallet('a'), records.write(everyone)]);
  expect(await records.owners(MEMOS)).toEqual(['b']);
  await Promise.all([records.eraseAll(), records.write(everyone.slice(0, 2))]);
  expect(await records.list(MEMOS)).toEqual([]);
});
