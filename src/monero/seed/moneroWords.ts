import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { WalletError } from '../WalletError';
import { crc32 } from '../crc32';
import { reduceToKey } from '../keys';
import type { ListedWord, WordList } from './WordList';

const KEY_WORDS = 24;

/** The spend key of Monero's 25 words, or of the first 24, which nothing can check. */
export function moneroWordsKey(list: WordList, words: readonly ListedWord[]): string {
  const keyWords = words.slice(0, KEY_WORDS);
  const checkWord = words[KEY_WORDS];
  if (checkWord) {
    const prefixes = keyWords.map(({ word }) => word.slice(0, list.prefixLength)).join('');
    const expected = keyWords[crc32(utf8ToBytes(prefixes)) % KEY_WORDS];
    if (expected?.index !== checkWord.index) throw new WalletError('seedChecksum');
  }

  const size = list.words.length;
  const bytes = new Uint8Array(32);
  for (let triple = 0; triple < 8; triple++) {
    const [a = 0, b = 0, c = 0] = keyWords.slice(triple * 3).map(({ index }) => index);
    const value = a + size * ((size + b - a) % size) + size * size * ((size + c - b) % size);
    if (value > 0xffffffff) {
      throw new WalletError('seedEncoding', { from: triple * 3 + 1, to: triple * 3 + 3 });
    }
    new DataView(bytes.buffer).setUint32(triple * 4, value, true);
  }

  const key = reduceToKey(bytes);
  if (key.every((byte) => byte === 0)) throw new WalletError('seedZeroKey');
  return bytesToHex(key);
}
