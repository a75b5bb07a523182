import { extendSeries } from './balanceSeries';
import { chartOf } from './chart';

const receipt = (timestamp, amount) => ({ timestamp, coins: [{ amount: `${amount}` }] });
const chart = (series, leaving, now) => chartOf({ facts: { digest: { series } }, leaving }, now);

test('the chart counts change and fees, and never runs backwards', () => {
  const spend = { ...receipt(9, 69), spends: [{ amount: '100' }] };
  expect(chart(extendSeries([], [receipt(10, 100)]), [spend], 110_000)).toEqual([
    { time: 5_000, balance: 0n },
    { time: 10_000, balance: 100n },
    { time: 10_000, balance: 69n },
    { time: 110_000, balance: 69n },
  ]);
  expect(chart([], [], 50_000)).toEqual([]);
});

test('a series that grows one step at a time stays short, and keeps its peak and its end', () => {
  let series = [];
  for (let step = 1; step <= 2000; step++) {
    series = extendSeries(series, [receipt(step, { 50: 1e6, 51: -1e6 }[step] ?? 1)]);
  }
  expect(series.length).toBeLessThanOrEqual(300);
  expect(series).toContainEqual({ time: 50_000, balance: '1000049' });
  expect(series.at(-1)).toEqual({ time: 2_000_000, balance: '1998' });
});
