import { balanceHistoryOf } from './balanceHistory';

test('balance history counts change and fees, and never runs backwards', () => {
  const transactions = [
    { timestamp: 10, coins: [{ amount: '100' }] },
    { timestamp: 9, coins: [{ amount: '69' }], spends: [{ amount: '100' }] },
  ];
  expect(balanceHistoryOf(transactions, 110_000)).toEqual([
    { time: 5_000, balance: 0n },
    { time: 10_000, balance: 100n },
    { time: 10_000, balance: 69n },
    { time: 110_000, balance: 69n },
  ]);
  expect(balanceHistoryOf([], 50_000)).toEqual([]);
});
