import { CURRENCIES, priceText } from '../src/monero/price';
import type { PriceDatabase, PriceRow } from './PriceDatabase';
import type { FileRow } from './readPriceFile';

/** A misread mark makes a price 100 or 1,000 times off, and no year has moved Monero's that far. */
const JUMP = 100;
const NEIGHBOURS_WITHIN_MS = 365 * 86_400_000;

type Point = Pick<PriceRow, 'time' | 'price'> & { line?: number };

/** Throws if a row's price is a jump away from the one before or after it, in the file or stored. */
export function checkJumps(rows: readonly FileRow[], database: PriceDatabase): void {
  for (const currency of CURRENCIES) {
    const added = rows.filter((row) => row.currency === currency).sort(byTime);
    const [first, last] = [added[0], added.at(-1)];
    if (!first || !last) continue;
    const replaced = new Set(added.map(({ time }) => time));
    const stored = database.pointsAround(currency, first.time, last.time);
    const series: Point[] = [...added, ...stored.filter(({ time }) => !replaced.has(time))];

    series.sort(byTime).reduce((before, point) => {
      const [row, neighbour] = point.line === undefined ? [before, point] : [point, before];
      const isJump =
        Math.max(row.price, neighbour.price) >= JUMP * Math.min(row.price, neighbour.price);
      if (row.line === undefined || !isJump || point.time - before.time > NEIGHBOURS_WITHIN_MS)
        return point;
      const where = neighbour.line
        ? `on line ${neighbour.line}`
        : `stored for ${new Date(neighbour.time).toISOString()}`;
      throw new Error(
        `Line ${row.line}: ${priceText(row.price)} ${currency} is ${JUMP} times or more off the ${priceText(neighbour.price)} ${where}. ` +
          'Check the decimal mark and the currency. If the file is right, give --allow-jumps.',
      );
    });
  }
}

const byTime = (first: Point, second: Point) => first.time - second.time;
