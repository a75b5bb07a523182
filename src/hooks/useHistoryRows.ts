import { useEffect, useState } from 'react';
import { type Problem, toProblem } from '../monero/WalletError';
import type { HistoryRow } from '../store/history/HistoryRow';
import { selectHistoryRevision } from '../store/history/historySelectors';
import { readHistory } from '../store/history/readHistory';
import { useAppDispatch, useAppSelector } from './store';

/** A wallet's whole history. It is read again when a row changes, and not for a new block. */
export function useHistoryRows(walletId: string): { rows?: HistoryRow[]; problem?: Problem } {
  const dispatch = useAppDispatch();
  const revision = useAppSelector((state) => selectHistoryRevision(state, walletId));
  const [read, setRead] = useState<{ walletId: string; rows?: HistoryRow[]; problem?: Problem }>();

  useEffect(() => {
    let isCurrent = true;
    dispatch(readHistory(walletId)).then(
      (rows) => isCurrent && setRead({ walletId, rows }),
      (error) => isCurrent && setRead({ walletId, problem: toProblem(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, walletId, revision]);

  return read?.walletId === walletId ? read : {};
}
