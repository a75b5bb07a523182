import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { WordCount } from '../../../monero/seed/fitLists';
import { readWords } from '../../../monero/seed/readPhrase';
import { EMPTY_ENTRY, enterText, wordsOf } from '../../../monero/seed/seedEntry';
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

  const loading = useAction();
  const load = useEffectEvent(() => loading.run(() => dispatch(loadWordLists()).then(setLists)));
  useEffect(() => void load(), []);

  const { reading, suggestions } = useMemo(() => {
    if (!lists) return { reading: null, suggestions: [] };
    const words = wordsOf(entry);
    const typed = editing === null ? '' : (words[editing] ?? '');
    const found = editing === null ? [] : suggestWords(words, editing, lists);
    const whole = readWords(words, lists);
    // A word that is still being typed is not wrong yet.
    const isUnfinished =
      !whole.phrase &&
      !found.some((word) => word.toLowerCase() === typed) &&
      found.some((word) => withoutAccents(word.toLowerCase()).startsWith(withoutAccents(typed)));
    const rest = words.map((word, index) => (index === editing ? '' : word));
    return { reading: isUnfinished ? readWords(rest, lists) : whole, suggestions: found };
  }, [entry, editing, lists]);

  return {
    entry,
    phrase: entry.pasteProblem ? null : (reading?.phrase ?? null),
    problem: loading.problem ?? entry.pasteProblem ?? reading?.problem ?? null,
    unknown: reading?.unknown ?? [],
    /** The box that is being typed in, and words for it. */
    editing,
    suggestions,
    isEmpty: entry.boxes.every((text) => text === ''),
    /** Returns the box to move on to, if any. */
    enter(position: number, text: string): number | null {
      const { entry: changed, next } = enterText(entry, position, text);
      setEntry(changed);
      setEditing(next === null ? position : null);
      return next;
    },
    changeFocus: (position: number, focused: boolean) =>
      setEditing((before) => (focused ? position : before === position ? null : before)),
    setCount: (count: WordCount) => setEntry({ ...entry, count, pasteProblem: null }),
    clear: () => setEntry({ ...EMPTY_ENTRY, count: entry.count }),
  };
}
