import type { ChainTransaction } from '../../services/engine/walletCalls';
import { thinSeries } from '../../utils/thinSeries';
import { readTransactions } from '../history/pages';
import { selectLedger } from '../ledger/ledgerSelectors';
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

/** What a wallet held after each of its confirmed transactions, and holds now. */
export function balanceHistoryOf(
  transactions: readonly Pick<ChainTransaction, 'timestamp' | 'received' | 'spent'>[],
  now: number,
): BalancePoint[] {
  let [time, balance] = [0, 0n];
  const points = transactions.map(({ timestamp, received, spent }) => {
    // Miners set the times, so a block can be dated before its parent.
    time = Math.max(time, timestamp * 1000);
    balance += BigInt(received) - BigInt(spent);
    return { time, balance };
  });
  if (!points[0]) return [];
  const end = Math.max(now, time + MINUTE);
  const start = points[0].time - Math.round((end - points[0].time) * LEAD_IN);
  const series = [{ time: start, balance: 0n }, ...points, { time: end, balance }];
  return thinSeries(series, MAX_POINTS, (point) => point.balance);
}

export const readBalanceHistory =
  (walletId: string): AppThunk<Promise<BalancePoint[]>> =>
  async (_dispatch, getState, services) => {
    const { transactionCount } = selectLedger(getState(), walletId);
    const transactions = await readTransactions(services, walletId, 0, transactionCount);
    return balanceHistoryOf(transactions, services.clock.now());
  };
