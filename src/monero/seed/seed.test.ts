import { HDKey } from '@scure/bip32';
import { entropyToMnemonic, mnemonicToSeedSync } from '@scure/bip39';
import fc from 'fast-check';
import vectors from '../../../tests/vectors/seeds.json';
import { nodeKeyMath } from '../../../tools/support/nodeKeyMath';
import { primaryAddressOf, reduceToKey } from '../keys';
import { bip39Key } from './bip39';
import { createSeed, deriveSeed } from './deriveSeed';
import { decodePolyseed, encodePolyseed, newPolyseed, polyseedIndices } from './polyseed';
import { parsePhrase, phraseBirthday } from './readPhrase';
import { indexWordLists } from './wordLists';

const PLAIN = { passphrase: '', derivation: 'direct' };
const [english] = vectors.polyseed16;
let lists;

beforeAll(async () => {
  lists = await indexWordLists([]);
});

test('writes the words that the reference library writes', () => {
  const { polyseed } = parsePhrase(english.phrase, lists);
  const words = encodePolyseed(polyseed).map((index) => lists.bip39[0].words[index]);
  expect(words.join(' ')).toBe(english.phrase);
});

test('a new seed restores to its own key and birthday', async () => {
  const seed = await createSeed(new Uint8Array(19).fill(0xa7), english.createdAt, nodeKeyMath);
  const phrase = parsePhrase(seed.words.join(' '), lists);
  expect(await deriveSeed(phrase, PLAIN, nodeKeyMath)).toEqual(seed);
  expect(phraseBirthday(phrase)).toBe(english.birthday);
});

test('each of 150 bits of entropy changes the words', () => {
  const phrases = Array.from({ length: 152 }, (_, bit) => {
    const entropy = new Uint8Array(19);
    entropy[bit >> 3] = 1 << (bit & 7);
    return encodePolyseed(newPolyseed(entropy, english.createdAt)).join();
  });
  // The two spare bits both give the phrase of no bit.
  expect(new Set(phrases).size).toBe(151);
  expect(() => newPolyseed(new Uint8Array(18), english.createdAt)).toThrow();
});

test('any seed survives its words, and any one wrong word is caught', () => {
  const entropy = fc.uint8Array({ minLength: 19, maxLength: 19 });
  const change = fc.tuple(fc.nat(15), fc.integer({ min: 1, max: 2047 }));
  fc.assert(
    fc.property(entropy, fc.nat(2 ** 33), change, (bytes, time, [position, difference]) => {
      const seed = newPolyseed(bytes, time);
      const indices = encodePolyseed(seed);
      expect(decodePolyseed(indices)).toEqual(seed);
      indices[position] ^= difference;
      expect(() => decodePolyseed(indices)).toThrow('seedChecksum');
    }),
    { seed: 16, numRuns: 300 },
  );
});

test("the lists differ from BIP39's order in as many places as the reference library's do", () => {
  const moved = lists.bip39.map((list) => {
    const indices = polyseedIndices(
      list,
      list.words.map((_, index) => ({ index })),
    );
    return [list.language, indices.filter((index, position) => index !== position).length];
  });
  expect(Object.fromEntries(moved.filter(([, count]) => count > 0))).toEqual({
    Japanese: 1138,
    Spanish: 64,
    Czech: 3,
  });
});

test('reads Polyseeds and 12-word BIP39 phrases in all ten languages', () => {
  const seed = newPolyseed(
    new Uint8Array(19).map((_, index) => index * 37),
    english.createdAt,
  );
  for (const list of lists.bip39) {
    const order = polyseedIndices(
      list,
      list.words.map((_, index) => ({ index })),
    );
    const words = encodePolyseed(seed).map((index) => list.words[order.indexOf(index)]);
    expect(parsePhrase(words.join(' '), lists).polyseed).toEqual(seed);

    const twelve = entropyToMnemonic(
      new Uint8Array(16).map((_, index) => index * 41),
      list.words,
    );
    expect(parsePhrase(twelve, lists)).toMatchObject({
      scheme: 'bip39',
      words: twelve.normalize('NFC').split(/\s/),
    });
  }
});

test("12 words give the address that a Trezor shows for BIP39's test phrase", async () => {
  const phrase = parsePhrase(`${'abandon '.repeat(11)}about`, lists);
  const { spendKey } = await deriveSeed(phrase, { ...PLAIN, derivation: 'trezor' }, nodeKeyMath);
  expect(primaryAddressOf(spendKey)).toBe(
    '44jKQv6ZKMd5ecLLmkNJGi7azgSptEq8ki7TFiat1TfLfdDQ1tQ7ZYa3cRh7X2uRwvLDjddWh97ajeyhR2seKSECQeDx1WR',
  );
});

test('any BIP39 phrase and passphrase give the key that a BIP32 library gives', async () => {
  const entropy = fc.uint8Array({ minLength: 32, maxLength: 32 });
  await fc.assert(
    fc.asyncProperty(entropy, fc.string({ unit: 'grapheme' }), async (bytes, passphrase) => {
      const phrase = entropyToMnemonic(bytes, lists.bip39[bytes[0] % 6].words);
      const master = HDKey.fromMasterSeed(mnemonicToSeedSync(phrase, passphrase));
      const key = reduceToKey(master.derive("m/44'/128'/0'/0/0").privateKey);
      expect(await bip39Key(phrase.split(' '), passphrase, 'direct', nodeKeyMath)).toBe(
        Buffer.from(key).toString('hex'),
      );
    }),
    { seed: 39, numRuns: 20 },
  );
});
