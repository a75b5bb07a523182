import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { WordCount } from '../../../monero/seed/fitLists';
import { MOST_WORDS, placeWords } from '../../../monero/seed/numberedWords';
import { readEntry } from '../../../monero/seed/readEntry';
import { checkWordFor, isUnchecked } from '../../../monero/seed/readPhrase';
import {
  EMPTY_ENTRY,
  enterPhrase,
  enterText,
  openGap,
  removeWord,
  wordsOf,
} from '../../../monero/seed/seedEntry';
import { suggestWords } from '../../../monero/seed/suggestWords';
import { withoutAccents } from '../../../monero/seed/typedWords';
import type { WordLists } from '../../../monero/seed/wordLists';
import { loadWordLists } from '../../../store/restore/draftWallet';
import { useAppDispatch } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';

/** The word boxes of Restore, and what their words amount to. */
export function useSeedEntry() {
  const dispatch = useAppDispatch();
  const [lists, setLists] = useState<WordLists>();
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const [editing, setEditing] = useState<number | null>(null);
  const [move, setMove] = useState<{ to: number } | null>(null);

  const loading = useAction();
  const load = useEffectEvent(() => loading.run(() => dispatch(loadWordLists()).then(setLists)));
  useEffect(() => void load(), []);

  const words = useMemo(() => wordsOf(entry), [entry]);
  const { reading, suggestions, unfinished } = useMemo(() => {
    if (!lists) return { reading: null, suggestions: [], unfinished: null };
    const typed = editing === null ? '' : (words[editing] ?? '');
    const found = editing === null ? [] : suggestWords(words, editing, lists);
    const whole = readEntry(words, entry.count, lists);
    // A word that is still being typed is not wrong yet.
    const isUnfinished =
      !whole.phrase &&
      !found.some((word) => word.toLowerCase() === typed) &&
      found.some((word) => withoutAccents(word.toLowerCase()).startsWith(withoutAccents(typed)));
    if (!isUnfinished) return { reading: whole, suggestions: found, unfinished: null };
    const rest = words.map((word, index) => (index === editing ? '' : word));
    return {
      reading: readEntry(rest, entry.count, lists),
      suggestions: found,
      unfinished: editing,
    };
  }, [words, entry.count, editing, lists]);

  const betterCount = reading?.betterCount ?? null;
  const problem = loading.problem ?? entry.pasteProblem ?? reading?.problem ?? null;
  const checkWord = lists && problem?.code === 'seedWordMissing' && checkWordFor(words, lists);
  const missing = words.includes('') ? words.indexOf('') : unfinished;

  function enter(position: number, text: string, before = entry) {
    const { entry: changed, next } = enterText(before, position, text);
    // Whoever types on past the last box needs the longer seed that is on offer.
    const grows =
      betterCount && next === entry.count && next === position + 1 && betterCount > next;
    setEntry(grows ? { ...changed, count: betterCount } : changed);
    setEditing(next === null ? position : null);
    setMove(next === null ? null : { to: next });
  }

  /** A box that was emptied and left had an extra word, if the others then pass their checksum. */
  function closeGap(position: number) {
    if (!lists || entry.typedIn !== position || words[position] !== '') return;
    const closed = removeWord(entry, position);
    const { phrase } = readEntry(wordsOf(closed), closed.count, lists);
    if (phrase && !isUnchecked(phrase)) setEntry(closed);
  }

  return {
    entry,
    /** How many boxes are in view. */
    length: words.length,
    phrase: entry.pasteProblem ? null : (reading?.phrase ?? null),
    problem,
    unknown: reading?.unknown ?? [],
    /** The first box that still needs its word. */
    missing,
    betterCount,
    /** The box that is being typed in, and words for it. */
    editing,
    suggestions,
    isEmpty: entry.boxes.every((text) => text === ''),
    /** The latest wish for the cursor to go to a box. */
    move,
    moveTo: (to: number) => setMove({ to }),
    enter,
    enterPhrase(text: string) {
      setEntry(enterPhrase(entry, placeWords(text).words).entry);
      setEditing(null);
      setMove({ to: MOST_WORDS });
    },
    pick: (position: number, word: string) =>
      enter(position, `${word} `, { ...entry, typedIn: position }),
    changeFocus(position: number, focused: boolean) {
      setEditing((before) => (focused ? position : before === position ? null : before));
      if (!focused) closeGap(position);
    },
    openGap: (position: number) => setEntry(openGap(entry, position)),
    removeWord: (position: number) => setEntry(removeWord(entry, position)),
    /** Null unless the 24 words that seem to lack one may be whole. */
    addCheckWord: checkWord
      ? () => setEntry(enterText({ ...entry, count: 25 }, 24, checkWord).entry)
      : null,
    setCount: (count: WordCount) => setEntry({ ...entry, count, pasteProblem: null }),
    clear: () => setEntry({ ...EMPTY_ENTRY, count: entry.count }),
  };
}
