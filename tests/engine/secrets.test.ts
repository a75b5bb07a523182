import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { deleteWallet } from '../../src/store/wallets/deleteWallet';
import { COLLECTIONS } from '../../src/store/collections';
import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';
import { openSqlFile } from '../../tools/support/openSqlFile';
import { spawnChild } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { filesUnder, findLeaks } from '../support/findLeaks';

const directory = temporaryDirectory('secrets');
let journey;
let log = '';

beforeAll(async () => {
  const flags = ['--import', 'tsx', join(__dirname, '../support/secretJourney.ts'), directory];
  const child = spawnChild(process.execPath, flags, { stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (log += text));
  child.on('message', (message) => (journey = message));
  await once(child, 'close');
  if (!journey) throw new Error(log);
});

afterAll(() => removeDirectory(directory));

test('no seed, key, password or PIN is ever in the store', () => {
  const store = journey.states.join('\n');
  expect(findLeaks(journey.secrets, { store })).toEqual([]);
  // The search does work: what screens show is there.
  expect(findLeaks(journey.shown, { store })).toHaveLength(Object.keys(journey.shown).length);
});

test('no file or log line holds a secret, an address, a name or a memo in the clear', () => {
  const files = filesUnder(directory);
  expect(Object.keys(files).length).toBeGreaterThan(7);
  expect(findLeaks({ ...journey.secrets, ...journey.shown }, { log, ...files })).toEqual([]);
});

test('a backup shows nothing, and once opened holds nothing that spends or unlocks', () => {
  const { secrets, shown, backup, openedBackup } = journey;
  const pieces = backup.split(/\s/).map((piece) => Buffer.from(piece, 'base64'));
  expect(findLeaks({ ...secrets, ...shown }, { backup, ...pieces })).toEqual([]);
  expect(findLeaks(secrets, { openedBackup })).toEqual([
    'transactionKey in openedBackup',
    'nodePassword in openedBackup',
  ]);
});

test('a deleted wallet leaves no file, and not even its sealed seed in a free page', async () => {
  const database = openSqlFile(join(directory, 'records.db'));
  const sql = 'SELECT wallet, sealed FROM records WHERE collection = ?';
  const [[{ wallet, sealed }, kept]] = database.run([{ sql, params: [COLLECTIONS.wallets.name] }]);
  database.close();
  const traces = { id: wallet, sealedSeed: sealed.slice(-60) };
  expect(findLeaks(traces, filesUnder(directory)).length).toBeGreaterThan(1);

  const app = await openHeadlessApp({ directory, nodeUrl: 'http://127.0.0.1:1' });
  await app.approve(app.dispatch(deleteWallet(wallet)));
  await app.stop();
  // The rings of links belong to no wallet.
  expect(readdirSync(join(directory, 'wallets'))).toEqual([kept.wallet, 'swept.links']);
  expect(findLeaks(traces, filesUnder(directory))).toEqual([]);
});
