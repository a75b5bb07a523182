import { splitWords, tidy } from './typedWords';

/** A few more than any seed has, so that an extra word can be seen and taken out. */
export const MOST_WORDS = 30;

/** Such as "Seed:" or "My 25 words:". Where every word has a colon, the first is no label. */
const LABEL = /^[^:]{0,60}:(?![^]*\p{L}\s*:)/u;

export interface PlacedWords {
  /** Empty where a number was skipped. */
  readonly words: string[];
  readonly isNumbered: boolean;
}

/** The words of a pasted phrase, each where its number puts it, and without a label. */
export function placeWords(pasted: string): PlacedWords {
  const text = withoutLabel(tidy(pasted));
  const numbered = byNumbers(text);
  return { words: numbered ?? splitWords(text), isNumbered: numbered !== null };
}

function withoutLabel(text: string): string {
  if (/^\W*word\s*#?1\b/.test(text)) return text.replace(/\bword\s*#?(?=\d)/g, '');
  const [label = ''] = LABEL.exec(text) ?? [];
  const isLabel = /\p{L}/u.test(label) && splitWords(label).length <= 8;
  if (!isLabel) return text;
  // In "Seed 1: …", the number may be the first word's.
  return /\b1\s*:$/.test(label) ? `1 ${text.slice(label.length)}` : text.slice(label.length);
}

/** Null where the numbers are not those of words: they may count lines, or stand after them. */
function byNumbers(text: string): string[] | null {
  const [before = '', ...parts] = text.split(/(\d+)/);
  if (parts.length < 4) return null;
  // What stands before word 1 is a heading.
  const hasHeading = Number(parts[0]) === 1 && splitWords(parts.at(-1) ?? '').length > 0;
  const placed: (string | undefined)[] = hasHeading ? [] : splitWords(before);
  for (let part = 0; part < parts.length; part += 2) {
    let position = Number(parts[part]) - 1;
    for (const word of splitWords(parts[part + 1] ?? '')) {
      if (position < 0 || position >= MOST_WORDS || placed[position]) return null;
      placed[position++] = word;
    }
  }
  return Array.from(placed, (word) => word ?? '');
}
