import {
  CURRENCIES,
  isCurrency,
  PRICE_DECIMALS,
  type Currency,
  type Price,
} from '../src/monero/price';
import type { PriceRow } from './PriceDatabase';
import { priceReadings, timeReadings } from './readings';
import type { DateOrder, DecimalMark, Readings } from './readings';
import { readTable, type TableRow } from './readTable';

export interface Conventions {
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
  currency?: Currency;
}

export type FileRow = PriceRow & { line: number };

const MONERO_LAUNCH = Date.UTC(2014, 3, 18);
const CLOCK_SLACK_MS = 60 * 60_000;

/** How price sites and spreadsheets write a day that has no price. */
const NO_PRICE = /^(|null|nan|none|#?n\/?a|[-–—]+)$/i;

/** Where 1 XMR can cost thousands: about the most that "24.192" could then mean. */
// prettier-ignore
const THOUSANDS_UP_TO: Partial<Record<Currency, number>> = {
  JPY: 1e6, KRW: 1e6, INR: 5e5, RUB: 5e5, TRY: 3e5, UAH: 3e5, MXN: 1e5, CNY: 4e4, BRL: 3e4, PLN: 2e4,
};

/** Programs part cells with commas and write a point, so "151.205" among commas has decimals. */
function isLikelyPoint(cell: string, delimiter: string, currency: Currency, grouped: Price | null) {
  const most = (THOUSANDS_UP_TO[currency] ?? 0) * 10 ** PRICE_DECIMALS;
  return delimiter === ',' && !cell.includes(',') && (grouped ?? 0) > most;
}

const rowError = ({ line }: TableRow, cause: string) => new Error(`Line ${line}: ${cause}`);
const quote = (cell: string) => `“${cell.slice(0, 40)}”`;

/** Settles cells that can be read in two ways, by the option or else by the file's other cells. */
class Convention<Name extends string> {
  private readonly shown = new Set<Name>();

  constructor(private readonly given?: Name) {}

  /** Null for a cell that makes no sense; undefined for one that stays in doubt. `likely` counts where no cell tells. */
  read<Value>(
    readings: Readings<Name, Value>,
    isFileRead: boolean,
    likely?: Name,
  ): Value | null | undefined {
    if (this.given) return readings[this.given];
    const sensible = (Object.keys(readings) as Name[]).filter((name) => readings[name] !== null);
    const [one, other] = sensible;
    if (!one) return null;
    if (!other) this.shown.add(one);
    if (!other || readings[one] === readings[other]) return readings[one];
    const [only = likely, rival] = this.shown;
    return isFileRead && only && !rival ? readings[only] : undefined;
  }
}

/** The rows of a CSV file, and how many have no price. Throws at the first bad one, naming its line. */
export function readPriceFile(file: Buffer, given: Conventions = {}) {
  const decimalMark = new Convention(given.decimalMark);
  const dateOrder = new Convention(given.dateOrder);
  const latest = Date.now() + CLOCK_SLACK_MS;
  const found = new Map<Currency, Map<number, FileRow>>();
  let skipped = 0;
  const inDoubt: Parameters<typeof take>[] = [];

  function take(row: TableRow, delimiter: string, isFileRead = false): void {
    const currency = row.currency.toUpperCase();
    if (!isCurrency(currency)) {
      throw rowError(
        row,
        `the currency ${quote(row.currency)} is not one of ${CURRENCIES.join(', ')}.`,
      );
    }
    if (given.currency && currency !== given.currency) {
      throw rowError(row, `its price is in ${currency}, and --currency gives ${given.currency}.`);
    }
    const time = dateOrder.read(timeReadings(row.time), isFileRead);
    if (time === null) {
      throw rowError(row, `${quote(row.time)} is not a time. Write it like 2026-01-31T14:05:00Z.`);
    }
    if (NO_PRICE.test(row.price)) return void skipped++;
    const readings = priceReadings(row.price, currency);
    const isPoint = isLikelyPoint(row.price, delimiter, currency, readings.comma);
    const price = decimalMark.read(readings, isFileRead, isPoint ? 'point' : undefined);
    if (price === null) {
      throw rowError(
        row,
        `${quote(row.price)} is not a price in ${currency} above 0 and below a billion, like 163.25.`,
      );
    }

    if (time === undefined || price === undefined) {
      if (!isFileRead) return void inDoubt.push([row, delimiter, true]);
      throw rowError(
        row,
        time === undefined
          ? `${quote(row.time)} may have its day or its month first. Give --date-order dmy or mdy.`
          : `${quote(row.price)} may have decimals or thousands. Give --decimal-mark point or comma.`,
      );
    }
    if (time < MONERO_LAUNCH)
      throw rowError(row, `${quote(row.time)} is before Monero's launch in 2014.`);
    if (time > latest) {
      throw rowError(
        row,
        `${quote(row.time)} is in the future. A time with no zone counts as UTC.`,
      );
    }

    const series = found.get(currency) ?? new Map();
    const twin = series.get(time);
    if (twin && twin.price !== price) {
      throw rowError(row, `line ${twin.line} gives another ${currency} price for the same time.`);
    }
    found.set(currency, series.set(time, { line: row.line, currency, time, price }));
  }

  readTable(file, given.currency, take);
  for (const again of inDoubt) take(...again);
  if (found.size === 0 && skipped > 0) throw new Error('No row of the file has a price.');
  const rows: FileRow[] = [...found.values()].flatMap((series) => [...series.values()]);
  return { rows, skipped };
}
