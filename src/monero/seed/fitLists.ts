import { spellingsOf, type WordList, type WordMatch } from './WordList';
import type { WordLists } from './wordLists';

const FAMILIES = {
  12: ['bip39'],
  16: ['bip39'],
  24: ['bip39', 'monero'],
  25: ['monero'],
} as const;

export type WordCount = keyof typeof FAMILIES;

export const isWordCount = (count: number): count is WordCount => count in FAMILIES;

/** How well one list explains what was typed. */
export interface Fit {
  readonly list: WordList;
  readonly family: keyof WordLists;
  /** The words that it has, in order. */
  readonly words: readonly WordMatch[];
  readonly wholeWords: number;
  /** From 0: the words that it lacks. */
  readonly unknown: readonly number[];
}

/** Every list that a phrase of this length can come from, the likeliest first. */
export function fitLists(typed: readonly string[], lists: WordLists): Fit[] {
  const count = typed.length;
  if (!isWordCount(count)) return [];
  const spellings = spellingsOf(typed);
  const fits = FAMILIES[count].flatMap((family) =>
    lists[family].map((list) => {
      const words: WordMatch[] = [];
      const unknown: number[] = [];
      spellings.forEach((spelling, position) => {
        if (spelling.exact === '') return;
        const match = list.match(spelling);
        if (match) words.push(match);
        else unknown.push(position);
      });
      return { list, family, words, unknown, wholeWords: words.filter((one) => one.whole).length };
    }),
  );
  return fits.sort((a, b) => b.words.length - a.words.length || b.wholeWords - a.wholeWords);
}
