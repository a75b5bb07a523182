import type { Problem } from '../WalletError';
import { isWordCount, type WordCount } from './fitLists';
import { MOST_WORDS, placeWords } from './numberedWords';
import { MAX_PHRASE_LENGTH, splitWords } from './typedWords';

/** The boxes on Restore. A secret: it lives in the screen's own state. */
export interface SeedEntry {
  readonly count: WordCount;
  /** As typed. There are more than `count`, so that no word is ever cut off. */
  readonly boxes: readonly string[];
  /** The box of the last keystroke. */
  readonly typedIn: number | null;
  /** What was wrong with the last paste. */
  readonly pasteProblem: Problem | null;
}

export const EMPTY_ENTRY: SeedEntry = {
  count: 16,
  boxes: Array<string>(MOST_WORDS).fill(''),
  typedIn: null,
  pasteProblem: null,
};

/** Up to the last box that is not empty. */
export const filledLength = (boxes: readonly string[]) => boxes.map(Boolean).lastIndexOf(true) + 1;

/**
 * One text per box in view, which words past `count` stay in. What holds no word at all stays as it
 * is, and so counts as unknown.
 */
export function wordsOf({ boxes, count }: SeedEntry): string[] {
  return boxes
    .slice(0, Math.max(count, filledLength(boxes)))
    .map((text) => splitWords(text)[0] ?? text.trim());
}

interface Change {
  entry: SeedEntry;
  /** The box to move on to, if any. */
  next: number | null;
}

/** Takes what was typed or pasted into one box. */
export function enterText(entry: SeedEntry, position: number, text: string): Change {
  if (text.length > MAX_PHRASE_LENGTH) return refuse(entry, { code: 'seedTooLong' });
  const { words, isNumbered } = placeWords(text);
  const found = words.filter(Boolean).length;
  // A keyboard that composes characters breaks if its text is rewritten under it.
  if (found <= 1 && !(found === 1 && /[\s,]$/.test(text))) {
    return { entry: { ...place(entry, position, [text]), typedIn: position }, next: null };
  }

  const start = isNumbered ? 0 : position;
  const end = start + words.length;
  const fits = end <= entry.count;
  const continues = fits && start > 0 && entry.boxes.slice(0, start).every(Boolean);
  const isWhole = found > 12 || (words.length === 12 && words[0] !== '');
  const isLastPart = continues && (found === 12 || !isWordCount(found));
  if (isWhole && !isLastPart) return enterPhrase(entry, words);

  const [old] = splitWords(entry.boxes[position] ?? '');
  if (!isNumbered && old !== undefined && entry.boxes[position + 1]) {
    // A word beside the box's own, or a space after one that stood there before, is a new word.
    if (found === 2 && words.includes(old)) {
      return { entry: splice(entry, position, 1, words), next: null };
    }
    if (text === `${entry.boxes[position]} ` && entry.typedIn !== position) {
      return { entry: openGap(entry, position + 1), next: position + 1 };
    }
  }
  if (end > MOST_WORDS) return refuse(entry, { code: 'seedWordCount', details: { found: end } });
  return { entry: place(entry, start, words), next: end };
}

/** Moves the word at `position`, and all after it, one box on. */
export const openGap = (entry: SeedEntry, position: number) => splice(entry, position, 0, ['']);

/** Takes out the word at `position`, and moves all after it one box back. */
export const removeWord = (entry: SeedEntry, position: number) => splice(entry, position, 1, []);

/** Replaces all words. Cutting them to size could leave a valid phrase of another wallet. */
export function enterPhrase(entry: SeedEntry, words: readonly string[]): Change {
  const { length } = words;
  const wrongCount: Problem = { code: 'seedWordCount', details: { found: length } };
  if (length > MOST_WORDS) return refuse(entry, wrongCount);
  const count = isWordCount(length) ? length : length <= 20 ? 16 : entry.count === 24 ? 24 : 25;
  const pasteProblem = isWordCount(length) ? null : wrongCount;
  return { entry: { ...place({ ...EMPTY_ENTRY, count }, 0, words), pasteProblem }, next: length };
}

function refuse(entry: SeedEntry, pasteProblem: Problem): Change {
  return { entry: { ...entry, pasteProblem }, next: null };
}

function splice(entry: SeedEntry, position: number, removed: number, added: readonly string[]) {
  const words = [...entry.boxes];
  words.splice(position, removed, ...added);
  const length = filledLength(words);
  if (length > MOST_WORDS) return entry;
  const count = entry.count === 24 && length === 25 ? 25 : entry.count;
  return place({ ...EMPTY_ENTRY, count }, 0, words);
}

function place(entry: SeedEntry, position: number, words: readonly string[]): SeedEntry {
  const isSkipped = (word?: string) => word === undefined || (word === '' && words.length > 1);
  const boxes = entry.boxes.map((old, index) => {
    const word = words[index - position];
    return isSkipped(word) ? old : (word ?? old);
  });
  return { count: entry.count, boxes, typedIn: null, pasteProblem: null };
}
