import { thinSeries } from '../thinSeries';
import { atomicText } from '../amount';
import { effectOf } from './coins';
import type { BalanceStep, ChainTransaction } from './facts';

const MAX_POINTS = 300;

/** Adds what the wallet holds after each transaction. A long series keeps its highs and lows. */
export function extendSeries(
  series: readonly BalanceStep[],
  transactions: readonly ChainTransaction[],
): BalanceStep[] {
  let [time, balance] = [series.at(-1)?.time ?? 0, BigInt(series.at(-1)?.balance ?? 0)];
  const points = series.map((step) => ({ ...step, balance: BigInt(step.balance) }));
  for (const transaction of transactions) {
    // Miners set the times, so a block can be dated before its parent.
    time = Math.max(time, transaction.timestamp * 1000);
    balance += effectOf(transaction);
    points.push({ time, balance });
  }
  return thinSeries(points, MAX_POINTS, (point) => point.balance).map((point) => ({
    time: point.time,
    balance: atomicText(point.balance),
  }));
}
