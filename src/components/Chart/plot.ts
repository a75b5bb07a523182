export interface ChartPoint {
  time: number;
  /** For drawing only. `label` carries the exact figure. */
  value: number;
  label: string;
}

export interface Plot {
  width: number;
  height: number;
  /** Room above and below the line, for its stroke and its marker. */
  inset: number;
  /** Each value holds until the next. */
  steps: boolean;
}

/** Places points, which are in order of time. A flat series runs through the middle. */
export function plot(points: readonly ChartPoint[], { width, height, inset, steps }: Plot) {
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const [start, end] = [points[0]?.time ?? 0, points.at(-1)?.time ?? 0];
  const share = (value: number, from: number, to: number) =>
    to > from ? (value - from) / (to - from) : 0.5;
  const placed = points.map((point) => ({
    ...point,
    x: share(point.time, start, end) * width,
    y: inset + (1 - share(point.value, low, high)) * (height - 2 * inset),
  }));

  const moves = placed.map(
    ({ x, y }) => `${steps ? 'H' : 'L'}${x.toFixed(1)}${steps ? 'V' : ' '}${y.toFixed(1)}`,
  );
  const line = `M0 ${placed[0]?.y}${moves.join('')}H${width}`;
  return {
    line,
    area: `${line}V${height}H0Z`,
    /** The point that a touch at `x` reads. */
    pointAt: (x: number) =>
      placed.reduce((best, point) =>
        (steps ? point.x <= x : Math.abs(point.x - x) < Math.abs(best.x - x)) ? point : best,
      ),
  };
}
