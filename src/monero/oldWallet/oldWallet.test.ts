import fc from 'fast-check';
import { zipSync } from 'fflate';
import { mutated } from '../../../tests/support/mutated';
import addresses from '../../../tests/vectors/addresses.json';
import vectors from '../../../tests/vectors/seeds.json';
import { nodeKeyMath } from '../../../tools/support/nodeKeyMath';
import { publicKeysOf } from '../address';
import { addressOfKeys, primaryAddressOf, viewKeyOf } from '../keys';
import { watchCodeOf } from '../signer/watchCode';
import { WalletError } from '../WalletError';
import { fitKeys } from './fitKeys';
import { lookaheadFor, widest } from './WalletCache';
import { readPickedFiles } from './walletFiles';
import { hasSeveralParts, readWalletText } from './walletText';

const numRuns = Number(process.env.FUZZ_RUNS ?? 300);
const [other, { phrase, spendKey, primaryAddress: address, ...vector }] = vectors.words25;
const viewKey = viewKeyOf(spendKey);
const ownViewKey = viewKeyOf(other.spendKey);
const oddAddress = primaryAddressOf(spendKey, ownViewKey);
const publicKeys = publicKeysOf(address);

async function addressIn(text) {
  const seed = await fitKeys(readWalletText(text).keys, nodeKeyMath);
  return primaryAddressOf(seed.spendKey, seed.viewKey);
}

test.each([
  spendKey,
  ` 0x${spendKey.toUpperCase()}\n`,
  spendKey.replace(/.{5}/g, '$& '),
  `${viewKey} ${spendKey}`,
  `${address},${spendKey}`,
  `Address: ${address}\nView key (public): ${publicKeys.view}\nView key (private): ${viewKey}\nSpend key (public): ${publicKeys.spend}\nSpend key (private): ${spendKey}`,
  `${address}\nSpend key\nsecret: ${spendKey}\npublic: ${publicKeys.spend}`,
  `Adresse ${address}\nA ${publicKeys.view}\nB ${viewKey}\nC ${publicKeys.spend}\nD ${spendKey}`,
  `Seed: ${phrase}\nSpend key: ${spendKey}`,
  `monero_wallet:${address}?view_key=${viewKey}&spend_key=${spendKey}&height=5`,
  `monero-wallet:?spend_key=${spendKey}&address=${address}`,
  `monero://${address}?spend_key=${spendKey}`,
])('reads the keys in %j', async (text) => expect(await addressIn(text)).toBe(address));

test.each([
  `${address} ${viewKey}`,
  `${viewKey}\n${address}`,
  `Address: ${address}\nPrivate view key: ${viewKey}\nSpend key: ${'0'.repeat(64)}`,
  `monero:${address}?view_key=${viewKey}&spend_key=${'0'.repeat(64)}`,
  watchCodeOf({ address, restoreHeight: 5, name: 'Spend: "height": 9' }, viewKey),
])('reads a watch-only wallet in %j', async (text) => {
  const seed = await fitKeys(readWalletText(text).keys, nodeKeyMath);
  expect([seed.type, seed.spendKey, addressOfKeys(seed)]).toEqual([
    'watchOnly',
    undefined,
    address,
  ]);
});

test.each([
  `${phrase}\nClave de vista: ${viewKey}`,
  `Seed: ${phrase}\nAddress: ${address}\nView key: ${viewKey}`,
  `${viewKey}\n${phrase}`,
])('the words count, and not the view key beside them, in %j', (text) =>
  expect(readWalletText(text)).toMatchObject({ form: 'words', words: phrase }),
);

test('two look-aheads join into one that is as wide as both, within the limit', () => {
  const [wide, long] = [
    { accounts: 100, indices: 200 },
    { accounts: 50, indices: 5000 },
  ];
  expect(widest(wide, long)).toEqual({ accounts: 100, indices: 5000 });
  expect(widest(wide, { accounts: 2 ** 31, indices: 2 ** 31 })).toEqual({
    accounts: 1,
    indices: 1e6,
  });
});

test('a view key of its own is kept, in any order', async () => {
  const parts = fc.shuffledSubarray([oddAddress, spendKey, ownViewKey], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(parts, fc.constantFrom(' ', '\n', ';', ':', '\t'), async (order, between) =>
      expect(await addressIn(order.join(between))).toBe(oddAddress),
    ),
    { seed: 18, numRuns: 20 },
  );
});

test.each([
  ['keysMismatch', `${address} ${other.spendKey}`],
  ['keysMismatch', `${address} ${spendKey} ${ownViewKey}`],
  ['keysMismatch', `${address} ${other.spendKey} ${viewKey}`],
  ['keysNeedViewKey', `${oddAddress} ${spendKey}`],
  ['keysNeedAddress', `${spendKey} ${ownViewKey}`],
  ['keysSubaddress', `${vector.subaddress_0_1} ${spendKey}`],
  ['keyMalformed', spendKey.slice(1)],
  ['keyNotSecret', 'f1'.repeat(32)],
  ['keysMissing', address],
  ['keysMissing', `monero:${address}?tx_amount=1`],
  ['keysMissing', 'monero-wallet:?seed=&height=5'],
  ['watchOnlyNeedsAddress', `Private view key: ${viewKey}`],
  ['walletOtherCoin', `wownero-wallet:?seed=${phrase.replaceAll(' ', '+')}`],
  [
    'walletOtherNetwork',
    `${addresses.invalid.find(({ id }) => /stagenet/.test(id)).address} ${spendKey}`,
  ],
  ['walletSeveral', `${spendKey} ${viewKey} ${other.spendKey}`],
])('refuses with %s: %j', (code, text) => expect(addressIn(text)).rejects.toThrow(code));

test('Cake’s code gives its words, height and passphrase exactly', () => {
  const scheme = fc.constantFrom(
    'monero-wallet:',
    'monero_wallet:',
    'monero:',
    `MONERO:${address}`,
  );
  const name = fc.constantFrom('seed', 'mnemonic_seed');
  fc.assert(
    fc.property(
      scheme,
      name,
      fc.string({ unit: 'grapheme' }),
      fc.nat(),
      (start, field, passphrase, height) => {
        const query = new URLSearchParams({ [field]: phrase, height, passphrase });
        const text = `${start}?${query}`;
        expect(readWalletText(text)).toMatchObject({
          words: phrase,
          passphrase,
          restorePoint: `${height}`,
        });
        expect(hasSeveralParts(text)).toBe(true);
      },
    ),
    { seed: 18, numRuns },
  );
});

test('words stay words, and a note’s height and address come with them', () => {
  for (const words of [phrase, '4. shock 5. height 6. area', 'Monero: a b', 'abbey ', '']) {
    expect(readWalletText(words)).toMatchObject({ form: 'words', words, restorePoint: '' });
  }
  const note = readWalletText(`Address: ${address}\nSeed: ${phrase}\nRestore height: 3,100,000`);
  expect(note).toMatchObject({ form: 'words', address, restorePoint: '3,100,000' });
  expect(note.words.trim()).toBe(`Seed: ${phrase}`);
  const singles = [address, `View key: ${viewKey}`, spendKey.replace(/.{5}/g, '$& ')];
  expect(singles.filter(hasSeveralParts)).toEqual([]);
});

async function expectNamedCause(read) {
  try {
    await read();
  } catch (error) {
    expect(error).toBeInstanceOf(WalletError);
    expect(JSON.stringify(error.details)).not.toMatch(/[0-9a-f]{12}/);
  }
}

test('no damaged text fails without a named cause, or gives another wallet than its address', async () => {
  const uri = `monero-wallet:${oddAddress}?spend_key=${spendKey}&view_key=${ownViewKey}&height=5`;
  const texts = [uri, `${oddAddress}\nspend: ${spendKey}\nview: ${ownViewKey}`];
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(...texts.map((text) => mutated(Buffer.from(text)))),
      async (bytes) => {
        let seed;
        await expectNamedCause(async () => {
          const { keys } = readWalletText(bytes.toString());
          if (keys?.address) seed = await fitKeys(keys, nodeKeyMath);
        });
        if (seed) expect(addressOfKeys(seed)).toBe(oddAddress);
      },
    ),
    { seed: 18, numRuns },
  );
});

describe('picked files', () => {
  const envelope = (length, varint) =>
    Uint8Array.from([...Array(8).fill(0xfe), ...varint, ...Array(length).fill(0xfe)]);
  const [keys, cache] = [envelope(1280, [0x80, 10]), envelope(49_152, [0x80, 0x80, 3])];
  const note = Buffer.from(`Фраза: ${phrase}`);

  test('are told apart in any order, zipped or not, and beside other files', () => {
    const zip = zipSync({ w: { x: cache, 'x.keys': keys }, '__MACOSX/._x.keys': keys });
    for (const picked of [[keys, cache], [cache, Buffer.from(address), keys], [zip]]) {
      expect(readPickedFiles(picked).file).toEqual({ keys, cache });
    }
    expect(readPickedFiles([cache], { keys, cache: null }).file).toEqual({ keys, cache });
    expect(readPickedFiles([note])).toEqual({ form: 'text', text: `${note}` });
    expect(() => readPickedFiles([new Uint8Array(5000)])).toThrow('walletFileUnknown');
  });

  test('a zip that says it holds too much is not unpacked', () => {
    const zip = Buffer.from(zipSync({ x: new Uint8Array(1000) }, { level: 0 }));
    zip.writeUInt32LE(100_000_001, zip.indexOf('PK\x01\x02') + 24);
    expect(() => readPickedFiles([zip])).toThrow('walletFileTooLarge');
  });

  test('never fail without a named cause', async () => {
    const files = [keys, zipSync({ 'x.keys': keys, x: cache }), note];
    await fc.assert(
      fc.asyncProperty(fc.oneof(...files.map(mutated)), (bytes) =>
        expectNamedCause(() => readPickedFiles([bytes])),
      ),
      { seed: 18, numRuns },
    );
  });
});

test('the look-ahead widens only for a gap that the usual one would not cross', () => {
  const usual = { accounts: 50, indices: 200 };
  const of = (made, ...paid) =>
    lookaheadFor(usual, {
      labels: [Array(made)],
      paid: paid.map((index) => ({ account: 0, index })),
    });
  expect([of(200), of(500, 150, 340)]).toEqual([undefined, undefined]);
  expect([of(201), of(500, 340, 150)]).toMatchObject([{ indices: 201 }, { indices: 341 }]);
  expect(of(100_000)).toEqual({ accounts: 10, indices: 100_000 });
});
