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

type Question = PriceRange | 'latest';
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
const describe = ({ time, price }: Point) => ({ time: isoTime(time), price: priceText(price) });

/** The newest price and the ranges are worked out when prices are added, so serving them is a look-up. */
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
  answer(currency: Currency, question: Question, now = Date.now()): string | undefined {
    // A feed's clock may run ahead. Its rows wait for their time, and the stored answers with them.
    if (this.pointAfter(currency, now)) return this.workOut(currency, question, now);
    const query = this.sql('SELECT json FROM answers WHERE currency = ? AND question = ?');
    return query.get(currency, question)?.json as string | undefined;
  }

  /** The JSON of the last price of each day in UTC that has one, or nothing as for `answer`. */
  dailyPrices(currency: Currency, year: number, now = Date.now()): string | undefined {
    if (!this.pointUpTo(currency, now)) return undefined;
    const points: Point[] = [];
    for (let day = Date.UTC(year, 0); day < Date.UTC(year + 1, 0) && day <= now; day += DAY) {
      const last = this.pointUpTo(currency, Math.min(day + DAY - 1, now));
      if (last && last.time >= day) points.push(last);
    }
    return JSON.stringify(points.map(describe));
  }

  /** The prices of a span, with the one before it and the one after. */
  pointsAround(currency: Currency, from: number, to: number): Point[] {
    const first = this.pointUpTo(currency, from - 1)?.time ?? from;
    return this.read('prices', currency, first, this.pointAfter(currency, to)?.time ?? to);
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
    for (const question of ['latest', ...PRICE_RANGES] as const) {
      const json = this.workOut(currency, question, Number.MAX_SAFE_INTEGER) ?? null;
      this.sql('REPLACE INTO answers VALUES (?, ?, ?)').run(currency, question, json);
    }
  }

  private workOut(currency: Currency, question: Question, until: number): string | undefined {
    const [oldest, newest] = [this.pointAfter(currency, 0), this.pointUpTo(currency, until)];
    if (!oldest || !newest) return undefined;
    if (question === 'latest') {
      const { price, time: asOf } = describe(newest);
      return JSON.stringify({ currency, price, asOf, ...this.labels });
    }
    const from = Math.max(oldest.time, newest.time - RANGE_DAYS[question] * DAY);
    const points = this.pointsBetween(currency, from, newest.time);
    return JSON.stringify(
      thinSeries(points, MAX_HISTORY_POINTS, ({ price }) => price).map(describe),
    );
  }

  private pointsBetween(currency: Currency, from: number, to: number): Point[] {
    if (to - from <= LONGEST_RAW_SPAN) return this.read('prices', currency, from, to);
    const [secondDay, lastDay] = [from - (from % DAY) + DAY, to - (to % DAY)];
    return [
      ...this.read('prices', currency, from, secondDay - 1),
      ...this.read('daily_extremes', currency, secondDay, lastDay - 1),
      ...this.read('prices', currency, lastDay, to),
    ];
  }

  private read(table: string, currency: Currency, first: number, last: number): Point[] {
    const query = `SELECT time, price FROM ${table} WHERE currency = ? AND time BETWEEN ? AND ? ORDER BY time`;
    return this.sql(query).all(currency, first, last) as Point[];
  }

  private pointUpTo(currency: Currency, time: number): Point | undefined {
    const query =
      'SELECT time, price FROM prices WHERE currency = ? AND time <= ? ORDER BY time DESC LIMIT 1';
    return this.sql(query).get(currency, time) as Point | undefined;
  }

  private pointAfter(currency: Currency, time: number): Point | undefined {
    const query =
      'SELECT time, price FROM prices WHERE currency = ? AND time > ? ORDER BY time LIMIT 1';
    return this.sql(query).get(currency, time) as Point | undefined;
  }

  private sql(text: string): StatementSync {
    const statement = this.statements.get(text) ?? this.database.prepare(text);
    this.statements.set(text, statement);
    return statement;
  }
}
