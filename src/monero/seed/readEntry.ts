import { fitLists, isWordCount, type WordCount } from './fitLists';
import { isUnchecked, type PhraseReading, readWords } from './readPhrase';
import { filledLength } from './seedEntry';
import type { WordLists } from './wordLists';

export interface EntryReading extends PhraseReading {
  /** Another length of seed that the words fit better. */
  readonly betterCount: WordCount | null;
}

/** What the boxes of Restore amount to, when a seed of `count` words is chosen. */
export function readEntry(
  words: readonly string[],
  count: WordCount,
  lists: WordLists,
): EntryReading {
  const reading = readWords(words, lists);
  // A phrase that passes in more boxes than were chosen is still that phrase.
  const betterCount = reading.phrase ? null : betterCountFor(words, count, reading, lists);
  if (betterCount === null) return { ...reading, betterCount };
  const problem = { code: 'seedOtherLength', details: { length: betterCount } } as const;
  return { phrase: null, problem, unknown: [], betterCount };
}

function betterCountFor(
  words: readonly string[],
  count: WordCount,
  { unknown }: PhraseReading,
  lists: WordLists,
): WordCount | null {
  const filled = words.slice(0, filledLength(words));
  const { length } = filled;
  if (isWordCount(length) && length < count) {
    const { phrase } = readWords(filled, lists);
    // One in 16 longer phrases begins with 12 words that pass, so those count only against a list.
    if (phrase && !isUnchecked(phrase) && (length > 12 || unknown.length > 0)) return length;
  }
  if (unknown.length === 0 && isWordCount(words.length)) return null;
  const knowsAll = (other: WordCount) => {
    const padded = Array.from({ length: other }, (_, index) => filled[index] ?? '');
    return length <= other && fitLists(padded, lists)[0]?.unknown.length === 0;
  };
  // 24 boxes take the words of both kinds, so they come last.
  return ([16, 25, 24] as const).find((other) => other !== count && knowsAll(other)) ?? null;
}
