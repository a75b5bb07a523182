import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { MAX_HISTORY_POINTS, PRICE_RANGES, priceText } from '../src/monero/price';
import type { Currency, Price, PriceRange } from '../src/monero/price';
import { thinSeries } from '../src/monero/thinSeries';

export interface PriceRow {
  currency: Currency;
  /** Milliseconds since 1970. */
  time: number;
  price: Price;
}

type Point = Pick<PriceRow, 'time' | 'price'>;

const DAY = 86_400_000;
const RANGE_DAYS: Record<PriceRange, number> = {
  '24H': 1,
  '1W': 7,
  '1M': 30,
  '1Y': 365,
  All: Infinity,
};

/** In a longer span a stretch of the thinned series covers more than a day, so daily extremes do. */
const LONGEST_RAW_SPAN = (MAX_HISTORY_POINTS / 2) * DAY;

const POINT_TABLE =
  '(currency TEXT, time INTEGER, price INTEGER NOT NULL, PRIMARY KEY (currency, time)) WITHOUT ROWID';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS prices ${POINT_TABLE};
  CREATE TABLE IF NOT EXISTS daily_extremes ${POINT_TABLE};
  CREATE TABLE IF NOT EXISTS answers
    (currency TEXT, question TEXT, json TEXT NOT NULL, PRIMARY KEY (currency, question));`;

const isoTime = (time: number) => new Date(time).toISOString().replace('.000', '');

/** Every answer is worked out when prices are added, so that serving one is a single look-up. */
export class PriceDatabase {
  private readonly database: DatabaseSync;
  private readonly statements = new Map<string, StatementSync>();

  /** `labels` are added to each answer with the newest price. */
  constructor(
    path: string,
    private readonly labels: { sample?: true } = {},
  ) {
    this.database = new DatabaseSync(path, { timeout: 60_000 });
    this.database.exec(SCHEMA);
  }

  /** The JSON of the newest price or of a range, or nothing if the currency has no price. */
  answer(currency: Currency, question: PriceRange | 'latest'): string | undefined {
    const query = this.sql('SELECT json FROM answers WHERE currency = ? AND question = ?');
    return query.get(currency, question)?.json as string | undefined;
  }

  /** All or nothing. A row replaces the price at its time. Returns how many rows changed anything. */
  add(rows: Iterable<PriceRow>): number {
    const upsert = this.sql(`INSERT INTO prices VALUES (?, ?, ?)
      ON CONFLICT DO UPDATE SET price = excluded.price WHERE price != excluded.price`);
    const changedDays = new Map<Currency, Set<number>>();
    let changed = 0;
    this.database.exec('BEGIN IMMEDIATE');
    try {
      for (const { currency, time, price } of rows) {
        if (upsert.run(currency, time, price).changes === 0) continue;
        changedDays.set(
          currency,
          (changedDays.get(currency) ?? new Set()).add(time - (time % DAY)),
        );
        changed++;
      }
      for (const [currency, days] of changedDays) {
        for (const day of days) this.summarizeDay(currency, day);
        this.writeAnswers(currency);
      }
      this.database.exec('COMMIT');
    } finally {
      if (this.database.isTransaction) this.database.exec('ROLLBACK');
    }
    return changed;
  }

  close(): void {
    this.database.close();
  }

  private summarizeDay(currency: Currency, day: number): void {
    const inDay = 'WHERE currency = ? AND time BETWEEN ? AND ?';
    const range = [currency, day, day + DAY - 1];
    this.sql(`DELETE FROM daily_extremes ${inDay}`).run(...range);
    // SQLite takes the other columns from the row that has the minimum or maximum.
    for (const extreme of ['min', 'max']) {
      const select = `SELECT currency, time, ${extreme}(price) FROM prices ${inDay}`;
      this.sql(`INSERT OR IGNORE INTO daily_extremes ${select}`).run(...range);
    }
  }

  private writeAnswers(currency: Currency): void {
    const write = (question: string, answer: object) =>
      this.sql('REPLACE INTO answers VALUES (?, ?, ?)').run(
        currency,
        question,
        JSON.stringify(answer),
      );
    const end = (extreme: string) =>
      this.sql(`SELECT ${extreme}(time) AS time, price FROM prices WHERE currency = ?`).get(
        currency,
      ) as Point;
    const [oldest, newest] = [end('min'), end('max')];

    write('latest', {
      currency,
      price: priceText(newest.price),
      asOf: isoTime(newest.time),
      ...this.labels,
    });
    for (const range of PRICE_RANGES) {
      const from = Math.max(oldest.time, newest.time - RANGE_DAYS[range] * DAY);
      const points = this.pointsBetween(currency, from, newest.time);
      write(
        range,
        thinSeries(points, MAX_HISTORY_POINTS, ({ price }) => price).map(({ time, price }) => ({
          time: isoTime(time),
          price: priceText(price),
        })),
      );
    }
  }

  private pointsBetween(currency: Currency, from: number, to: number): Point[] {
    const read = (table: string, first: number, last: number) =>
      this.sql(
        `SELECT time, price FROM ${table} WHERE currency = ? AND time BETWEEN ? AND ? ORDER BY time`,
      ).all(currency, first, last) as Point[];
    if (to - from <= LONGEST_RAW_SPAN) return read('prices', from, to);
    const [secondDay, lastDay] = [from - (from % DAY) + DAY, to - (to % DAY)];
    return [
      ...read('prices', from, secondDay - 1),
      ...read('daily_extremes', secondDay, lastDay - 1),
      ...read('prices', lastDay, to),
    ];
  }

  private sql(text: string): StatementSync {
    const statement = this.statements.get(text) ?? this.database.prepare(text);
    this.statements.set(text, statement);
    return statement;
  }
}
