import { wordlist as czech } from '@scure/bip39/wordlists/czech.js';
import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { wordlist as french } from '@scure/bip39/wordlists/french.js';
import { wordlist as italian } from '@scure/bip39/wordlists/italian.js';
import { wordlist as japanese } from '@scure/bip39/wordlists/japanese.js';
import { wordlist as korean } from '@scure/bip39/wordlists/korean.js';
import { wordlist as portuguese } from '@scure/bip39/wordlists/portuguese.js';
import { wordlist as simplifiedChinese } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanish } from '@scure/bip39/wordlists/spanish.js';
import { wordlist as traditionalChinese } from '@scure/bip39/wordlists/traditional-chinese.js';
import { WordList } from './WordList';

export interface WordLists {
  /** Polyseed uses these words too. */
  readonly bip39: readonly WordList[];
  readonly monero: readonly WordList[];
}

const WHOLE_WORDS_ONLY = Infinity;

const BIP39_LISTS = [
  { language: 'English', words: english, prefixLength: 4 },
  { language: 'Spanish', words: spanish, prefixLength: 4 },
  { language: 'French', words: french, prefixLength: 4 },
  { language: 'Italian', words: italian, prefixLength: 4 },
  { language: 'Portuguese', words: portuguese, prefixLength: 4 },
  { language: 'Czech', words: czech, prefixLength: 4 },
  { language: 'Japanese', words: japanese, prefixLength: WHOLE_WORDS_ONLY },
  { language: 'Korean', words: korean, prefixLength: WHOLE_WORDS_ONLY },
  { language: 'Chinese (Simplified)', words: simplifiedChinese, prefixLength: 1 },
  { language: 'Chinese (Traditional)', words: traditionalChinese, prefixLength: 1 },
];

type ListSource = (typeof BIP39_LISTS)[number];

/** Takes Monero's lists from the engine. Yields between lists, so that the screen stays alive. */
export async function indexWordLists(moneroLists: readonly ListSource[]): Promise<WordLists> {
  return { bip39: await indexEach(BIP39_LISTS), monero: await indexEach(moneroLists) };
}

async function indexEach(sources: readonly ListSource[]): Promise<WordList[]> {
  const lists: WordList[] = [];
  for (const { language, words, prefixLength } of sources) {
    await new Promise((resolve) => setTimeout(resolve));
    lists.push(new WordList(language, words, prefixLength));
  }
  // English goes first wherever several lists fit equally.
  return lists.sort((a, b) => Number(b.language === 'English') - Number(a.language === 'English'));
}
