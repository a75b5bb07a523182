import { useEffect, useState } from 'react';
import { type Problem, toProblem } from '../monero/WalletError';
import { selectHasFigures, selectHistoryRevision } from '../store/ledger/ledgerSelectors';
import type { AppThunk } from '../store/types';
import { useAppDispatch, useAppSelector } from './store';

/**
 * Reads what is too large for the store, again whenever a row changes and not for an empty block.
 * The last result stays while `extent` changes, and comes with the extent that it was read for.
 */
export function useLedgerReading<Extent, Value>(
  read: (walletId: string, extent: Extent) => AppThunk<Promise<Value>>,
  walletId: string,
  extent: Extent,
): { value?: Value; extent?: Extent; problem?: Problem } {
  const dispatch = useAppDispatch();
  const revision = useAppSelector(selectHistoryRevision);
  const hasFigures = useAppSelector((state) => selectHasFigures(state, walletId));
  const [last, setLast] = useState<{
    walletId: string;
    value?: Value;
    extent?: Extent;
    problem?: Problem;
  }>();

  useEffect(() => {
    let isCurrent = true;
    dispatch(read(walletId, extent)).then(
      (value) => isCurrent && setLast({ walletId, value, extent }),
      (error) => isCurrent && setLast({ walletId, problem: toProblem(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, walletId, extent, revision, hasFigures]);

  return last?.walletId === walletId && (hasFigures || last.problem) ? last : {};
}
