import { validateMnemonic } from '@scure/bip39';
import { hasCode, toProblem, WalletError, type Problem } from '../WalletError';
import { fitLists, type Fit, type WordCount, isWordCount } from './fitLists';
import { moneroWordsKey, possibleCheckWord } from './moneroWords';
import { placeWords } from './numberedWords';
import { birthdayOf, decodePolyseed, isEncrypted, polyseedIndices } from './polyseed';
import type { Polyseed } from './polyseed';
import type { Seed, SeedType } from './Seed';
import { MAX_PHRASE_LENGTH } from './typedWords';
import type { WordLists } from './wordLists';

/** Words that passed every check that their kind has. A secret, like the `Seed` that it leads to. */
export type Phrase = {
  readonly type: SeedType;
  readonly language: string;
  readonly words: readonly string[];
} & (
  | { readonly scheme: 'polyseed'; readonly polyseed: Polyseed }
  | { readonly scheme: 'monero'; readonly key: string }
  | { readonly scheme: 'bip39' }
);

export interface PhraseReading {
  readonly phrase: Phrase | null;
  /** Null along with `phrase` while words are missing and none is wrong. */
  readonly problem: Problem | null;
  /** From 0: the words that the likeliest list lacks. */
  readonly unknown: readonly number[];
}

const SEED_TYPES: Record<WordCount, SeedType> = {
  12: 'words24',
  16: 'polyseed16',
  24: 'words24',
  25: 'words25',
};

/** Takes one text per word, empty where nothing is typed yet. The words choose the list. */
export function readWords(typed: readonly string[], lists: WordLists): PhraseReading {
  const count = typed.length;
  if (!isWordCount(count)) {
    return {
      phrase: null,
      problem: { code: 'seedWordCount', details: { found: count } },
      unknown: [],
    };
  }
  const fits = fitLists(typed, lists);
  const unknown = fits[0]?.unknown ?? [];
  if (unknown[0] !== undefined) {
    const problem: Problem = { code: 'seedUnknownWord', details: { position: unknown[0] + 1 } };
    return { phrase: null, problem, unknown };
  }

  const complete = fits.filter((fit) => fit.words.length === count);
  // Whole words settle the language: a mistake must not fall through to another list's prefixes.
  const whole = complete.filter((fit) => fit.wholeWords === count);
  let problem: Problem | null = null;
  for (const fit of whole.length > 0 ? whole : complete) {
    try {
      return { phrase: decode(fit, SEED_TYPES[count]), problem: null, unknown };
    } catch (error) {
      // Monero's Chinese words are all BIP39's too, and so many of them are no chance.
      const isLikelier = hasCode(error, 'seedWordMissing') && new Set(typed).size > count / 2;
      if (!problem || isLikelier) problem = toProblem(error);
    }
  }
  return { phrase: null, problem, unknown };
}

/** A whole phrase as one text, however it is numbered and spaced. */
export function parsePhrase(text: string, lists: WordLists): Phrase {
  if (text.length > MAX_PHRASE_LENGTH) throw new WalletError('seedTooLong');
  const { words } = placeWords(text);
  if (words.includes('')) throw new WalletError('seedWordGap', { position: words.indexOf('') + 1 });
  const { phrase, problem } = readWords(words, lists);
  if (!phrase) throw new WalletError(problem?.code ?? 'unexpected', problem?.details);
  return phrase;
}

/** For 24 words that gave `seedWordMissing`: the 25th, if nothing else speaks against them. */
export function checkWordFor(typed: readonly string[], lists: WordLists): string | null {
  const fit = fitLists(typed, lists).find(({ family }) => family === 'monero');
  return fit ? possibleCheckWord(fit.list, fit.words) : null;
}

export const needsPassphrase = (phrase: Phrase) =>
  phrase.scheme === 'polyseed' && isEncrypted(phrase.polyseed);

/** Monero's words less the last: almost any mistake in them gives some wallet. */
export const isUnchecked = (phrase: Pick<Seed, 'scheme' | 'type'>) =>
  phrase.scheme === 'monero' && phrase.type === 'words24';

/** In seconds, where the phrase holds one. */
export const phraseBirthday = (phrase: Phrase) =>
  phrase.scheme === 'polyseed' ? birthdayOf(phrase.polyseed) : null;

function decode({ list, family, words: matches }: Fit, type: SeedType): Phrase {
  const listed = matches.map(({ word }) => word);
  const common = {
    type,
    language: list.language,
    words: listed.join(' ').normalize('NFC').split(' '),
  };
  if (family === 'monero') {
    return { ...common, scheme: 'monero', key: moneroWordsKey(list, matches) };
  }
  if (type === 'polyseed16') {
    const polyseed = decodePolyseed(polyseedIndices(list, matches));
    return { ...common, scheme: 'polyseed', polyseed };
  }
  if (!validateMnemonic(listed.join(' '), [...list.words])) throw new WalletError('seedChecksum');
  return { ...common, scheme: 'bip39' };
}
