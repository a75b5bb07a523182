import { fitLists } from './fitLists';
import { spellingsOf } from './WordList';
import type { WordLists } from './wordLists';

const MOST_SUGGESTIONS = 4;

/**
 * Words for the box at `position`, from the lists that best fit the other boxes. Where nothing
 * starts like the typed text, its last letters are taken for a typo.
 */
export function suggestWords(
  typed: readonly string[],
  position: number,
  lists: WordLists,
): string[] {
  const [spelling] = spellingsOf([typed[position] ?? '']);
  const plain = spelling?.plain ?? '';
  const others = typed.map((word, index) => (index === position ? '' : word));
  const fits = fitLists(others, lists);
  const likeliest = fits.filter((fit) => fit.words.length === fits[0]?.words.length);

  for (let length = plain.length; length >= Math.min(plain.length, 2) && length > 0; length--) {
    const found = likeliest.flatMap(({ list }) => list.startingWith(plain.slice(0, length)));
    if (found.length === 0) continue;
    const wholeFirst = [...found.filter((one) => one.plain === plain), ...found];
    return [...new Set(wholeFirst.map(({ word }) => word))]
      .slice(0, MOST_SUGGESTIONS)
      .map((word) => word.normalize('NFC'));
  }
  return [];
}
