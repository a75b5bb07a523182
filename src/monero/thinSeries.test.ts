import fc from 'fast-check';

import { thinSeries } from './thinSeries';

test('keeps the ends, the lowest and the highest, in order and within the limit', () => {
  const steps = fc.array(fc.tuple(fc.nat(1000), fc.nat(50)), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, fc.integer({ min: 4, max: 40 }), (pairs, limit) => {
      let time = 0;
      const points = pairs.map(([gap, value]) => ({ time: (time += gap), value }));
      const thinned = thinSeries(points, limit, ({ value }) => value);
      const outline = (series) => {
        const values = series.map(({ value }) => value);
        return [series[0], series.at(-1), Math.min(...values), Math.max(...values)];
      };
      expect(thinned.length).toBeLessThanOrEqual(limit);
      expect(outline(thinned)).toEqual(outline(points));
      expect(thinned).toEqual(points.filter((point) => thinned.includes(point)));
    }),
    { seed: 1 },
  );
});
