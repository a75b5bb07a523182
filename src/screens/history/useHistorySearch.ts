import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { filterHistory, type HistoryFilter } from '../../store/history/filterHistory';
import { selectSubaddresses } from '../../store/receive/receiveSelectors';
import { useAppSelector } from '../../hooks/store';
import { useCounterparty } from '../../hooks/useCounterparty';
import { useHistoryRows } from '../../hooks/useHistoryRows';

const TYPING_PAUSE_MS = 150;

export function useHistorySearch(walletId: string, { text, direction }: HistoryFilter) {
  const { rows, problem } = useHistoryRows(walletId);
  const subaddresses = useAppSelector((state) => selectSubaddresses(state, walletId));
  const nameOf = useCounterparty();
  const [searched, setSearched] = useState(text);
  const search = useMemo(() => debounce(setSearched, TYPING_PAUSE_MS), []);

  useEffect(() => {
    search(text);
    return search.cancel;
  }, [search, text]);

  const matches = useMemo(
    () => rows && filterHistory(rows, { text: searched, direction }, subaddresses, nameOf),
    [rows, searched, direction, subaddresses, nameOf],
  );
  return { matches, hasHistory: !!rows?.length, problem };
}
