import type { Problem } from '../WalletError';
import { isWordCount, type WordCount } from './fitLists';
import { MAX_PHRASE_LENGTH, splitWords } from './typedWords';

const MOST_WORDS = 25;

/** The boxes on Restore. A secret: it lives in the screen's own state. */
export interface SeedEntry {
  readonly count: WordCount;
  /** As typed. Always 25, so that choosing a shorter seed by mistake loses nothing. */
  readonly boxes: readonly string[];
  /** What was wrong with the last paste. */
  readonly pasteProblem: Problem | null;
}

export const EMPTY_ENTRY: SeedEntry = {
  count: 16,
  boxes: Array<string>(MOST_WORDS).fill(''),
  pasteProblem: null,
};

/** One text per box in view. What holds no word at all stays as it is, and so counts as unknown. */
export function wordsOf({ boxes, count }: SeedEntry): string[] {
  return boxes.slice(0, count).map((text) => splitWords(text)[0] ?? text.trim());
}

/** Takes what was typed or pasted into one box. `next` is the box to move on to, if any. */
export function enterText(
  entry: SeedEntry,
  position: number,
  text: string,
): { entry: SeedEntry; next: number | null } {
  if (text.length > MAX_PHRASE_LENGTH) {
    return { entry: { ...entry, pasteProblem: { code: 'seedTooLong' } }, next: null };
  }
  const words = splitWords(text);
  const found = words.length;
  // A keyboard that composes characters breaks if its text is rewritten under it.
  if (found <= 1 && !(found === 1 && /[\s,]$/.test(text))) {
    return { entry: place(entry, position, [text]), next: null };
  }

  const fits = position + found <= entry.count;
  const continues = fits && position > 0 && entry.boxes.slice(0, position).every(Boolean);
  const isSecondHalf = found === 12 && continues;
  if (isWordCount(found) && !isSecondHalf) {
    return { entry: place({ ...EMPTY_ENTRY, count: found }, 0, words), next: found };
  }
  if (fits && (found <= 12 || continues)) {
    return { entry: place(entry, position, words), next: position + found };
  }

  const pasteProblem: Problem = { code: 'seedWordCount', details: { found } };
  // Cutting such a paste to size could leave a valid phrase of another wallet.
  if (found > MOST_WORDS || found <= 12) return { entry: { ...entry, pasteProblem }, next: null };
  const count = found <= entry.count ? entry.count : MOST_WORDS;
  return { entry: { ...place({ ...EMPTY_ENTRY, count }, 0, words), pasteProblem }, next: found };
}

function place(entry: SeedEntry, position: number, words: readonly string[]): SeedEntry {
  const boxes = entry.boxes.map((old, index) => words[index - position] ?? old);
  return { count: entry.count, boxes, pasteProblem: null };
}
