import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterparty } from '../../hooks/useCounterparty';
import { useFormat } from '../../hooks/useFormat';
import { titleOf } from '../../hooks/useRowWording';
import type { HistoryRow } from '../../monero/ledger/rows';
import type { Search } from '../../store/history/searchText';

/** Lets a search find a row by the name, title, status and date that it shows. */
export function useRowWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useCounterparty();

  return useMemo(() => {
    function testFor({ isAllOf, hasYear }: Search) {
      // Wording each of 100,000 rows would take seconds, and most read alike.
      const verdicts = new Map<string, boolean>();
      function judge(key: string, texts: () => string[]): boolean {
        const verdict = verdicts.get(key) ?? texts().some(isAllOf);
        verdicts.set(key, verdict);
        return verdict;
      }
      return (row: HistoryRow) => {
        const { kind, direction, status, recipients, time } = row;
        const name = nameOf(row);
        const wording = () => [titleOf(t, row, name), t(`history.status.${status}`)];
        return (
          judge(`${kind} ${direction} ${status} ${recipients.length} ${name}`, wording) ||
          (hasYear && judge(new Date(time).toDateString(), () => [format.date(time)]))
        );
      };
    }
    return { nameOf, testFor };
  }, [t, format, nameOf]);
}
