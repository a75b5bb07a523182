import { tidy, withoutAccents } from './typedWords';

/** A typed or listed word in the two spellings that are compared. */
export interface Spelling {
  readonly exact: string;
  readonly plain: string;
}

export interface ListedWord extends Spelling {
  /** As the list spells it. */
  readonly word: string;
  readonly index: number;
}

export interface WordMatch extends ListedWord {
  readonly whole: boolean;
}

/** Normalises all words in one call, since each call crosses into native code on a phone. */
export function spellingsOf(words: readonly string[]): Spelling[] {
  const exact = tidy(words.join('\n'));
  const plain = withoutAccents(exact).split('\n');
  return exact.split('\n').map((word, index) => ({ exact: word, plain: plain[index] ?? word }));
}

const FILED_LETTERS = 3;

export class WordList {
  /** By their first one, two and three letters, since each keystroke looks 25 words up in every list. */
  private readonly byStart = new Map<string, ListedWord[]>();

  /** `prefixLength` is the fewest letters that may stand for a word. */
  constructor(
    readonly language: string,
    readonly words: readonly string[],
    readonly prefixLength: number,
  ) {
    spellingsOf(words).forEach(({ exact, plain }, index) => {
      const listed = { exact, plain, word: words[index] ?? exact, index };
      for (let length = Math.min(plain.length, FILED_LETTERS); length > 0; length--) {
        this.file(plain.slice(0, length), listed);
      }
    });
  }

  private file(start: string, word: ListedWord) {
    const group = this.byStart.get(start);
    if (group) group.push(word);
    else this.byStart.set(start, [word]);
  }

  startingWith(plain: string): ListedWord[] {
    return (
      this.byStart
        .get(plain.slice(0, FILED_LETTERS))
        ?.filter((one) => one.plain.startsWith(plain)) ?? []
    );
  }

  /** The whole word, or else the only word that starts so. Accents count only to break a tie. */
  match(typed: Spelling): WordMatch | null {
    const candidates = this.startingWith(typed.plain);
    if (candidates.length === 0) return null;
    const whole =
      candidates.find((one) => one.exact === typed.exact) ??
      onlyOne(candidates.filter((one) => one.plain === typed.plain));
    if (whole) return { ...whole, whole: true };
    if (typed.exact.length < this.prefixLength) return null;
    const started =
      onlyOne(candidates) ?? onlyOne(candidates.filter((one) => one.exact.startsWith(typed.exact)));
    return started ? { ...started, whole: false } : null;
  }
}

function onlyOne<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
