import { extendSeries } from './balanceSeries';
import type { WalletView } from './view';

const MINUTE = 60_000;
/** The share of empty time before the first payment, so that it shows as a step. */
const LEAD_IN = 0.05;

/** What a wallet has held over time. It counts what the balance counts, and so ends there. */
export function chartOf({ facts, leaving }: WalletView, now: number) {
  const unmined = [...leaving].sort((first, second) => first.timestamp - second.timestamp);
  const points = extendSeries(facts.digest.series, unmined).map(({ time, balance }) => ({
    time,
    balance: BigInt(balance),
  }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  const end = Math.max(now, last.time + MINUTE);
  const start = first.time - Math.round((end - first.time) * LEAD_IN);
  return [{ time: start, balance: 0n }, ...points, { ...last, time: end }];
}
