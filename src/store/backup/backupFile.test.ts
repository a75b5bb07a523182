import { createCipheriv, createHash, createHmac } from 'node:crypto';
import fc from 'fast-check';

import { createMemoryServices } from '../../../tests/support/fakes/createMemoryServices';
import { seedNamed } from '../../../tests/support/keyedApp';
import { WalletError } from '../../monero/WalletError';
import { backupKeyOf, openBackup, sealBackup } from './backupFile';

const services = createMemoryServices();
const SEEDED = { seed: 18, numRuns: 300 };
const TXID = 'ab'.repeat(32);

const keyOf = (name: string) => backupKeyOf(seedNamed(name));
const shared = { madeAt: 1, contacts: [], nodes: [], alerts: [], deletions: {} };
const partOf = (name: string, fields = {}) => ({
  ...{ id: name, name, createdAt: 1, restoreHeight: 0, isStartCertain: false },
  ...{ addressesUnknown: false, notes: [[TXID, { memo: `of ${name}` }]], transactionKeys: [] },
  ...{ subaddresses: [], choices: { frozen: {}, accountNames: {} }, rings: [], payments: [] },
  ...fields,
});
const seal = (...parts) =>
  sealBackup(
    services,
    shared,
    parts.map((part) => ({ key: keyOf(part.id), part })),
  );
const open = (bytes, ...names: string[]) =>
  openBackup(services, bytes, new Map(names.map((name) => [name, keyOf(name)])));
const codeOf = (opening) =>
  opening.then(
    () => 'opened',
    (error) => (error instanceof WalletError ? error.code : Promise.reject(error)),
  );

test('a file made by the rules in the docs opens', async () => {
  const sealed = (key, text, context) => {
    const nonce = Buffer.alloc(12, 7);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(context));
    const pieces = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(pieces).toString('base64');
  };
  const spendKey = Buffer.from(seedNamed('A').spendKey, 'hex');
  const key = createHmac('sha256', spendKey).update('Tacit backup key 1').digest();
  const bodyKey = Buffer.alloc(32, 9);
  const slots = sealed(key, `${bodyKey.toString('hex')}0000`, 'Tacit backup 1/slot');
  const sum = createHash('sha256').update(slots).digest('hex');
  const wallets = [sealed(key, JSON.stringify(partOf('A')), `Tacit backup 1/wallet/${sum}`)];
  const body = sealed(bodyKey, JSON.stringify({ shared, wallets }), `Tacit backup 1/body/${sum}`);

  const file = Buffer.from(['Tacit backup 1', slots, sum, body, ''].join('\r\n'));
  expect(await open(file, 'A')).toEqual({
    shared,
    parts: new Map([['A', partOf('A')]]),
    copies: [],
    unopened: 0,
  });
});

test('a view key opens a backup only if no wallet in it can spend', async () => {
  const watched = { key: keyOf('W'), isWatchOnly: true, part: partOf('W') };
  const mixed = await sealBackup(services, shared, [
    watched,
    { key: keyOf('A'), part: partOf('A') },
  ]);
  expect(await codeOf(open(mixed, 'W'))).toBe('backupNeedsSpending');
  expect([...(await open(mixed, 'W', 'A')).parts.keys()]).toEqual(['W', 'A']);
  expect(await codeOf(open(await sealBackup(services, shared, [watched]), 'W'))).toBe('opened');
});

test('any wallets open the shared part and their own, and no other', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.string({ unit: 'binary' }), fc.boolean()), { minLength: 1 }),
      async (wallets) => {
        const parts = wallets.map(([memo], n) => partOf(`W${n}`, { notes: [[TXID, { memo }]] }));
        const here = parts.filter((_, n) => wallets[n][1]);
        const opening = open(await seal(...parts), 'Stranger', ...here.map(({ id }) => id));
        if (here.length === 0) return expect(await codeOf(opening)).toBe('backupOtherWallets');
        expect(await opening).toEqual({
          shared,
          parts: new Map(here.map((part) => [part.id, part])),
          copies: [],
          unopened: parts.length - here.length,
        });
      },
    ),
    { ...SEEDED, numRuns: 40 },
  ));

test('the file shows neither how many wallets it holds nor that two files share one', async () => {
  const linesOf = async (...names) =>
    `${Buffer.from(await seal(...names.map((name) => partOf(name))))}`.split('\n');
  const [one, three] = [await linesOf('A'), await linesOf('A', 'B', 'C')];
  expect(three).toHaveLength(one.length);
  expect(three[1]).toHaveLength(one[1].length);
  expect(new Set(`${one[1]} ${three[1]}`.split(' ')).size).toBe(16);
});

test("a changed, cut or spliced file is refused as that, also in an absent wallet's part", async () => {
  const file = Buffer.from(await seal(partOf('Here'), partOf('Absent')));
  const whole = await open(file, 'Here');
  const titleEnd = file.indexOf('\n');
  const edit = fc.record({
    at: fc.nat(file.length - 1),
    removed: fc.oneof(fc.nat(3), fc.nat(file.length)),
    inserted: fc.uint8Array({ maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(edit, async ({ at, removed, inserted }) => {
      const bytes = Buffer.concat([file.subarray(0, at), inserted, file.subarray(at + removed)]);
      const code = await codeOf(open(bytes, 'Here'));
      // Base64 has bits that mean nothing, and so has white space at a line's end.
      if (code === 'opened') expect(await open(bytes, 'Here')).toEqual(whole);
      else expect(code).toMatch(at > titleEnd ? /^backupDamaged$/ : /Damaged|Unknown|TooNew/);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('whatever stands in a field, a part opens whole or is called damaged', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(partOf('A')).filter((field) => field !== 'id')),
      fc.jsonValue({ maxDepth: 3 }),
      async (field, value) => {
        const part = JSON.parse(JSON.stringify(partOf('A', { [field]: value })));
        const opening = open(await seal(part), 'A');
        if ((await codeOf(opening)) === 'backupDamaged') return;
        expect((await opening).parts.get('A')).toEqual(part);
        expect(typeof value).toBe(typeof partOf('A')[field]);
      },
    ),
    SEEDED,
  ));

test.each([
  ['an amount that is no number', [TXID, { link: { amount: '1e3', createdAt: 1 } }]],
  ['an id that is no hash', ['__proto__', { memo: '' }]],
])('a note with %s is damage', async (_what, note) => {
  const file = await seal(partOf('A', { notes: [note] }));
  expect(await codeOf(open(file, 'A'))).toBe('backupDamaged');
});

test('other files and newer formats are named as that', async () => {
  expect(await codeOf(open(Buffer.from('Tacit backup 2\0\xff'), 'A'))).toBe('backupTooNew');
  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (bytes) =>
      expect(await codeOf(open(bytes, 'A'))).toBe('backupUnknown'),
    ),
    SEEDED,
  );
});
