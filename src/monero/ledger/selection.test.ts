import fc from 'fast-check';

import { batchesOf, fewestSources, mostInputs, reachOf, yieldOf } from './selection';
import { joinedBy } from './sources';

const terms = { quote: { fee: '30', feePerInput: '10' }, outputs: 2 };
const SOURCES = ['a', 'b', 'c', 'd', 'e', 'f'];

/** From pairs of the letters of its sources and its amount. */
function coinsOf(pairs) {
  const sets = new Map();
  return pairs.map(([letters, amount], position) => {
    if (!sets.has(letters)) sets.set(letters, new Set(letters));
    return { keyImage: `${position}`, account: 0, amount: `${amount}`, sources: sets.get(letters) };
  });
}
const sourcesOf = (coins) => [...new Set(coins.flatMap((it) => [...it.sources]))].sort().join('');
const many = (count, letters, amount) => Array(count).fill([letters, amount]);

test('a payment uses as few sources as any choice could', () => {
  const coin = fc.tuple(
    fc.constantFrom(...SOURCES, 'ab', 'bc', 'abd', 'ef'),
    fc.integer({ min: 1, max: 400 }),
  );
  const subsets = SOURCES.reduce((all, next) => all.concat(all.map((some) => some + next)), ['']);
  fc.assert(
    fc.property(
      fc.array(coin, { maxLength: 14, size: 'max' }),
      fc.bigInt(1n, 1500n),
      (pairs, amount) => {
        const coins = coinsOf(pairs);
        const within = (letters) =>
          coins.filter((it) => [...it.sources].every((key) => letters.includes(key)));
        const able = subsets.filter((letters) => reachOf(within(letters), terms) >= amount);
        const offer = fewestSources(coins, amount, terms);
        if (able.length === 0) return void expect(offer).toBeUndefined();
        expect(yieldOf(offer, terms.quote)).toBeGreaterThanOrEqual(amount);
        expect(sourcesOf(offer)).toHaveLength(Math.min(...able.map(({ length }) => length)));
      },
    ),
    { seed: 17, numRuns: 1000 },
  );
});

test.each([
  ['the source that needs the fewest inputs', [...many(3, 'a', 200), ['b', 900]], 400n, 'b'],
  [
    'the smaller of two that are as cheap',
    [
      ['a', 9000],
      ['b', 900],
    ],
    400n,
    'b',
  ],
  [
    'sources that are joined already, in a tie',
    [
      ['a', 300],
      ['b', 300],
      ['cd', 500],
    ],
    400n,
    'cd',
  ],
  [
    'no source whose coins are too many for one transaction',
    [...many(900, 'a', 12), ['b', 400], ['c', 400]],
    700n,
    'bc',
  ],
])('it prefers %s', (_what, pairs, amount, expected) => {
  expect(sourcesOf(fewestSources(coinsOf(pairs), amount, terms))).toBe(expected);
});

test('batches spend each coin that is worth its fee once, and each fits and pays', () => {
  const run = fc.tuple(
    fc.nat(400),
    fc.constantFrom('a', 'b', 'ab'),
    fc.constantFrom(1, 10, 60, 500),
  );
  fc.assert(
    fc.property(fc.array(run, { maxLength: 5 }), fc.boolean(), (runs, apart) => {
      const coins = coinsOf(runs.flatMap((it) => many(...it)));
      const batches = batchesOf(coins, terms, apart);
      const worthIt = coins.filter(({ amount }) => +amount > 10);
      expect(
        batches
          .flat()
          .map((it) => it.keyImage)
          .sort(),
      ).toEqual(worthIt.map((it) => it.keyImage).sort());
      for (const batch of batches) {
        expect(batch.length).toBeLessThanOrEqual(mostInputs(terms));
        if (apart) expect(joinedBy(batch)).toEqual([]);
      }
      if (!apart) expect(batches).toHaveLength(Math.ceil(worthIt.length / mostInputs(terms)));
    }),
    { seed: 17, numRuns: 60 },
  );
});
