import fc from 'fast-check';
import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { deriveSeed } from '../../src/monero/seed/deriveSeed';
import { readEntry } from '../../src/monero/seed/readEntry';
import {
  checkWordFor,
  isUnchecked,
  parsePhrase,
  phraseBirthday,
} from '../../src/monero/seed/readPhrase';
import { suggestWords } from '../../src/monero/seed/suggestWords';
import { splitWords, withoutAccents } from '../../src/monero/seed/typedWords';
import { spellingsOf } from '../../src/monero/seed/WordList';
import { indexWordLists } from '../../src/monero/seed/wordLists';
import { toProblem, WalletError } from '../../src/monero/WalletError';
import { startChain } from '../../tools/chain/Chain';
import { RpcWallet } from '../../tools/chain/RpcWallet';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import vectors from '../vectors/seeds.json';

const directory = temporaryDirectory('seeds');
let engine;
let lists;

beforeAll(async () => {
  engine = await openNodeEngine({ directory, regtest: true });
  lists = await indexWordLists(await engine.seedWordLists());
});

afterAll(() => {
  engine.close();
  removeDirectory(directory);
});

async function restore(text, { passphrase = '', derivation = 'direct' } = {}) {
  const phrase = parsePhrase(text, lists);
  const seed = await deriveSeed(phrase, { passphrase, derivation }, engine);
  const { address } = await engine.primaryAddress({ spendKey: seed.spendKey });
  return { ...seed, phrase, primaryAddress: address };
}

function problemOf(text) {
  try {
    parsePhrase(text, lists);
  } catch (error) {
    return toProblem(error);
  }
}

test.each([...vectors.words25, ...vectors.polyseed16])('$id', async (vector) => {
  const { phrase, ...restored } = await restore(vector.phrase);
  expect(restored).toMatchObject({
    spendKey: vector.spendKey,
    primaryAddress: vector.primaryAddress,
    words: vector.phrase.normalize('NFC').split(/\s/),
  });
  expect(phrase.language).toBe(vector.language);
  expect(phraseBirthday(phrase)).toBe(vector.birthday ?? null);
  if (vector.equivalent25Words) {
    expect((await restore(vector.equivalent25Words)).spendKey).toBe(vector.spendKey);
  }
});

test.each(vectors.withPassphrase)('$id', async (vector) => {
  for (const passphrase of [vector.passphrase, vector.passphraseNfd ?? vector.passphrase]) {
    const { primaryAddress } = await restore(vector.phrase, { passphrase });
    expect(primaryAddress).toBe(vector.primaryAddress);
  }
  if (vector.wrongPassphrase) {
    const wrong = await restore(vector.phrase, vector.wrongPassphrase);
    expect(wrong.primaryAddress).toBe(vector.wrongPassphrase.primaryAddress);
    await expect(restore(vector.phrase)).rejects.toThrow('seedPassphraseNeeded');
  }
});

test.each(vectors.words24.vectors)('B10: $id', async (vector) => {
  const [family, derivation] = vector.derivation.split('-');
  const restored = await restore(vector.phrase, { passphrase: vector.passphrase, derivation });
  expect(restored).toMatchObject({
    type: 'words24',
    primaryAddress: vector.primaryAddress,
    derivation: family === 'bip39' ? derivation : null,
  });
  expect(isUnchecked(restored)).toBe(family === 'monero');
});

test.each([...vectors.typed.cases, ...vectors.alteredButValid.cases])(
  'B9: $id',
  async ({ input, type, primaryAddress }) => {
    expect(await restore(input)).toMatchObject({ type, primaryAddress });
  },
);

test.each(vectors.invalid.cases)('refuses $id', ({ input, reason, position }) => {
  const code = {
    checksum: 'seedChecksum',
    'unknown-word': 'seedUnknownWord',
    'word-count': 'seedWordCount',
    'bad-encoding': 'seedEncoding',
    'zero-key': 'seedZeroKey',
    'unsupported-features': 'seedUnsupported',
  }[reason];
  expect(problemOf(input)).toMatchObject({ code, details: position ? { position } : {} });
});

test('G1: 25 words less an inner one are refused, and less the last they are the same wallet', async () => {
  const outcomes = { refused: 0, passed: 0 };
  for (const { phrase, spendKey } of vectors.words25) {
    const words = splitWords(phrase);
    for (let position = 0; position < 24; position++) {
      const problem = problemOf(words.toSpliced(position, 1).join(' '));
      if (words[position] !== words[24]) expect(problem.code).toBe('seedWordMissing');
      else outcomes[problem ? 'refused' : 'passed']++;
    }
    const first = words.slice(0, 24);
    const text = problemOf(first.join(' ')) ? [...first, checkWordFor(first, lists)] : first;
    expect((await restore(text.join(' '))).spendKey).toBe(spendKey);
  }
  // Even where the missing word is the one that the checksum repeats.
  expect(outcomes.refused).toBeGreaterThan(3 * outcomes.passed);
});

test('G3: a skipped number is a missing word, and words of another length are offered it', () => {
  const words = splitWords(vectors.words25[1].phrase);
  const numbered = words.map((word, index) => `${index + 1}. ${word}`).toSpliced(2, 1);
  expect(problemOf(numbered.join(' '))).toEqual({ code: 'seedWordGap', details: { position: 3 } });

  const offer = (typed, count) =>
    readEntry(Object.assign(Array(count).fill(''), typed), count, lists).betterCount;
  const polyseed = splitWords(vectors.polyseed16[0].phrase);
  const bip39 = splitWords(vectors.words24.vectors[0].phrase);
  expect([offer(words.slice(0, 3), 16), offer(words.slice(0, 16), 16)]).toEqual([25, 25]);
  expect([offer(polyseed, 25), offer(polyseed, 24), offer(bip39, 25)]).toEqual([16, 16, 24]);
  expect(offer(bip39.slice(0, 17), 16)).toBe(24);
  expect([offer(words.slice(0, 24), 25), offer(polyseed.with(3, 'zzz'), 16)]).toEqual([null, null]);
});

test('every listed word is found whole, in capitals, and by its prefix', () => {
  const missed = [];
  for (const list of [...lists.monero, ...lists.bip39]) {
    const typed = splitWords(list.words.join(' '));
    expect(typed).toHaveLength(list.words.length);
    const prefixes = typed.map((word) => word.slice(0, list.prefixLength));
    const capitals = splitWords(typed.join(' ').toUpperCase());
    for (const words of [typed, capitals, prefixes]) {
      spellingsOf(words).forEach((spelling, index) => {
        if (list.match(spelling)?.index !== index) missed.push([list.language, spelling.exact]);
      });
    }
  }
  expect(missed).toEqual([]);
});

test('a word typed without its accents is never read as another word', () => {
  const misread = [...lists.monero, ...lists.bip39].flatMap((list) =>
    spellingsOf(splitWords(list.words.join(' ')).map(withoutAccents))
      .filter((spelling, index) => list.match(spelling)?.index !== index)
      .map(({ exact }) => [list.language, exact]),
  );
  expect(misread).toEqual([]);
});

test('suggests from the list that the other words are in, also after a typo', () => {
  const [german, english] = vectors.words25.map(({ phrase }) => splitWords(phrase));
  expect(suggestWords(english.with(4, 'mitzzz'), 4, lists)).toEqual(['mittens']);
  expect(suggestWords(german.with(18, 'glu'), 18, lists)).toContain('Glück');
  expect(suggestWords(english.with(4, ''), 4, lists)).toEqual([]);
});

test('no text makes the reader fail without a named cause, and no cause quotes a word', () => {
  const word = fc.oneof(fc.constantFrom(...lists.monero[0].words), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(word, { minLength: 10, maxLength: 26, size: 'max' }), (words) => {
      try {
        parsePhrase(words.join(' '), lists);
      } catch (error) {
        expect(error).toBeInstanceOf(WalletError);
        expect(error.code).toMatch(/^seed/);
        expect(Object.values(error.details).filter((value) => !Number.isInteger(value))).toEqual(
          [],
        );
      }
    }),
    { seed: 5, numRuns: 200 },
  );
  expect(problemOf('abbey '.repeat(1000)).code).toBe('seedTooLong');
});

test('fresh wallets of monero-wallet-rpc restore to the same address in all 12 languages', async () => {
  const chain = await startChain();
  const rpc = await RpcWallet.start(directory, chain.url);
  try {
    const { languages } = await rpc.call('get_languages');
    expect(languages).toHaveLength(12);
    for (const [index, language] of languages.entries()) {
      await rpc.call('create_wallet', { filename: `judge${index}`, password: '', language });
      const { address } = await rpc.call('get_address');
      const { primaryAddress, phrase } = await restore(await rpc.secret('mnemonic'));
      expect([phrase.language, primaryAddress]).toEqual([language, address]);
    }
  } finally {
    await rpc.stop();
    await chain.stop();
  }
});
