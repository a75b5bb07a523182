import { effectOf } from '../../monero/ledger/coins';
import { hasRow } from '../../monero/ledger/digest';
import type { ChainTransaction } from '../../monero/ledger/facts';
import { thinSeries } from '../../utils/thinSeries';
import { readWholeLedger } from '../ledger/changeLedger';
import type { AppThunk } from '../types';

export interface BalancePoint {
  /** Milliseconds since 1970. */
  time: number;
  balance: bigint;
}

const MAX_POINTS = 300;
const MINUTE = 60_000;
/** The share of empty time before the first payment, so that it shows as a step. */
const LEAD_IN = 0.05;

/** What a wallet held after each of these transactions, and holds now. */
export function balanceHistoryOf(
  transactions: readonly ChainTransaction[],
  now: number,
): BalancePoint[] {
  let [time, balance] = [0, 0n];
  const points = transactions.filter(hasRow).map((transaction) => {
    // Miners set the times, so a block can be dated before its parent.
    time = Math.max(time, transaction.timestamp * 1000);
    balance += effectOf(transaction);
    return { time, balance };
  });
  if (!points[0]) return [];
  const end = Math.max(now, time + MINUTE);
  const start = points[0].time - Math.round((end - points[0].time) * LEAD_IN);
  const series = [{ time: start, balance: 0n }, ...points, { time: end, balance }];
  return thinSeries(series, MAX_POINTS, (point) => point.balance);
}

/** It counts what the balance counts, and so ends there. */
export const readBalanceHistory =
  (walletId: string): AppThunk<Promise<BalancePoint[]>> =>
  async (dispatch, _getState, { clock }) => {
    const { view, chain } = await dispatch(readWholeLedger(walletId));
    const leaving = [...view.leaving].sort((first, second) => first.timestamp - second.timestamp);
    return balanceHistoryOf(chain.concat(leaving), clock.now());
  };
