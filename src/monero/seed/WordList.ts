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

export class WordList {
  private readonly byInitial = new Map<string, ListedWord[]>();

  /** `prefixLength` is the fewest letters that may stand for a word. */
  constructor(
    readonly language: string,
    readonly words: readonly string[],
    readonly prefixLength: number,
  ) {
    spellingsOf(words).forEach(({ exact, plain }, index) => {
      const group = this.byInitial.get(plain.charAt(0)) ?? [];
      group.push({ exact, plain, word: words[index] ?? exact, index });
      this.byInitial.set(plain.charAt(0), group);
    });
  }

  startingWith(plain: string): ListedWord[] {
    return this.byInitial.get(plain.charAt(0))?.filter((one) => one.plain.startsWith(plain)) ?? [];
  }

  /** The whole word, or else the only word that starts so. Accents count only to break a tie. */
  match(typed: Spelling): WordMatch | null {
    const candidates = this.startingWith(typed.plain);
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
