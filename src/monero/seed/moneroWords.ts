import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { WalletError } from '../WalletError';
import { crc32 } from '../crc32';
import { reduceToKey } from '../keys';
import type { ListedWord, WordList } from './WordList';

const KEY_WORDS = 24;

type SpeltList = Pick<WordList, 'words' | 'prefixLength'>;

/** The spend key of Monero's 25 words, or of the first 24, which nothing can check. */
export function moneroWordsKey(list: WordList, words: readonly ListedWord[]): string {
  const keyWords = words.slice(0, KEY_WORDS);
  const checkWord = words[KEY_WORDS];
  if (!checkWord && lacksInnerWord(list, keyWords)) throw new WalletError('seedWordMissing');
  if (checkWord && checkWordOf(list, keyWords)?.index !== checkWord.index) {
    throw new WalletError('seedChecksum');
  }

  const bytes = new Uint8Array(32);
  triplesOf(list, keyWords).forEach((value, triple) => {
    if (value > 0xffffffff) {
      throw new WalletError('seedEncoding', { from: triple * 3 + 1, to: triple * 3 + 3 });
    }
    new DataView(bytes.buffer).setUint32(triple * 4, value, true);
  });

  const key = reduceToKey(bytes);
  if (key.every((byte) => byte === 0)) throw new WalletError('seedZeroKey');
  return bytesToHex(key);
}

/** The 25 words of a spend key. */
export function moneroWordsOf(list: SpeltList, spendKey: string): string[] {
  const size = list.words.length;
  const bytes = new DataView(hexToBytes(spendKey).buffer);
  const words = Array.from({ length: KEY_WORDS / 3 }, (_, triple) => {
    const value = bytes.getUint32(triple * 4, true);
    const a = value % size;
    const b = (Math.floor(value / size) + a) % size;
    return [a, b, (Math.floor(value / size / size) + b) % size];
  })
    .flat()
    .map((index) => ({ word: list.words[index] ?? '' }));
  return [...words, checkWordOf(list, words)].map((listed) => listed?.word ?? '');
}

/**
 * The 25th word of 24 that seem to lack an inner word, if they may be whole after all: in 1 seed of
 * 70, the 24th word repeats an earlier one by chance.
 */
export function possibleCheckWord(list: WordList, words: readonly ListedWord[]): string | null {
  return isWalletsKey(list, words) ? (checkWordOf(list, words)?.word ?? null) : null;
}

function checkWordOf<Word extends { word: string }>(list: SpeltList, keyWords: readonly Word[]) {
  const prefixes = keyWords.map(({ word }) => word.slice(0, list.prefixLength)).join('');
  return keyWords[crc32(utf8ToBytes(prefixes)) % KEY_WORDS];
}

/** The checksum is a repeat of one of the other words, which may be the very one that is missing. */
function lacksInnerWord(list: WordList, words: readonly ListedWord[]): boolean {
  const [others, last] = [words.slice(0, -1), words.at(-1)];
  if (!last) return false;
  if (others.some(({ index }) => index === last.index)) return true;
  if (isWalletsKey(list, words)) return false;
  return others.some((_, position) => {
    const mended = [...others.slice(0, position), last, ...others.slice(position)];
    return checkWordOf(list, mended) === last && isWalletsKey(list, mended);
  });
}

/** Wallets write a key that is below 2^252. Words that have shifted give one 1 time in 16. */
const isWalletsKey = (list: WordList, words: readonly ListedWord[]) =>
  (triplesOf(list, words).at(-1) ?? 0) < 2 ** 28;

/** Each three words are four bytes of the key. */
function triplesOf({ words: { length: size } }: WordList, words: readonly ListedWord[]): number[] {
  return Array.from({ length: KEY_WORDS / 3 }, (_, triple) => {
    const [a = 0, b = 0, c = 0] = words.slice(triple * 3).map(({ index }) => index);
    return a + size * ((size + b - a) % size) + size * size * ((size + c - b) % size);
  });
}
