import { useEffect, useState } from 'react';
import { selectHistoryRevision } from '../../store/history/historySelectors';
import { readBalanceHistory, type BalancePoint } from '../../store/prices/balanceHistory';
import { useAppDispatch, useAppSelector } from '../../hooks/store';

/** Undefined while it loads, and when the records cannot be read, which History reports. */
export function useBalanceHistory(walletId: string): BalancePoint[] | undefined {
  const dispatch = useAppDispatch();
  const revision = useAppSelector((state) => selectHistoryRevision(state, walletId));
  const [read, setRead] = useState<{ walletId: string; points?: BalancePoint[] }>();

  useEffect(() => {
    let isCurrent = true;
    void dispatch(readBalanceHistory(walletId))
      .catch(() => undefined)
      .then((points) => isCurrent && setRead({ walletId, points }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, walletId, revision]);

  return read?.walletId === walletId ? read.points : undefined;
}
