import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { filterHistory, type HistoryFilter } from '../../store/history/filterHistory';
import { selectSubaddresses } from '../../store/receive/receiveSelectors';
import { useAppSelector } from '../../hooks/store';
import { useLedgerReading } from '../../hooks/useLedgerReading';
import { FIRST_ROWS, readHistory } from '../../store/history/readHistory';
import { useRowWords } from './useRowWords';

const TYPING_PAUSE_MS = 150;

export function useHistorySearch(walletId: string, { text, direction }: HistoryFilter) {
  const [count, setCount] = useState(FIRST_ROWS);
  const isFiltered = text !== '' || direction !== 'all';
  const {
    value: rows,
    extent,
    problem,
  } = useLedgerReading(readHistory, walletId, isFiltered ? Infinity : count);
  // A search of the first rows alone would say that nothing matches.
  const isReady = !isFiltered || extent === Infinity;
  const subaddresses = useAppSelector((state) => selectSubaddresses(state, walletId));
  const rowWords = useRowWords();
  const [searched, setSearched] = useState(text);
  const search = useMemo(() => debounce(setSearched, TYPING_PAUSE_MS), []);

  useEffect(() => {
    search(text);
    return search.cancel;
  }, [search, text]);

  const matches = useMemo(
    () =>
      isReady && rows
        ? filterHistory(rows, { text: searched, direction }, subaddresses, rowWords)
        : undefined,
    [isReady, rows, searched, direction, subaddresses, rowWords],
  );
  return {
    matches,
    hasHistory: !!rows?.length,
    problem,
    showMore: () => setCount(rows?.length === count ? 4 * count : count),
    /** Reads the rest while the user is still typing. */
    expectSearch: () => setCount(Infinity),
  };
}
