/**
 * At most `limit` of the points, which are in order of time: the first, the last, and the lowest and
 * highest of each equal stretch of time between them.
 */
export function thinSeries<Point extends { time: number }>(
  points: readonly Point[],
  limit: number,
  valueOf: (point: Point) => number | bigint,
): Point[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length <= limit) return [...points];
  const stretches = Math.floor((limit - 2) / 2);
  const lows = new Map<number, Point>();
  const highs = new Map<number, Point>();
  for (const point of points) {
    const stretch = Math.floor(
      ((point.time - first.time) * stretches) / (last.time - first.time + 1),
    );
    const [low, high] = [lows.get(stretch), highs.get(stretch)];
    if (!low || valueOf(point) < valueOf(low)) lows.set(stretch, point);
    if (!high || valueOf(point) > valueOf(high)) highs.set(stretch, point);
  }
  const kept = new Set([first, last, ...lows.values(), ...highs.values()]);
  return points.filter((point) => kept.has(point));
}
