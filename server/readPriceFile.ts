import { CURRENCIES, isCurrency, type Currency } from '../src/monero/price';
import type { PriceRow } from './PriceDatabase';
import { priceReadings, timeReadings } from './readings';
import type { DateOrder, DecimalMark, Readings } from './readings';
import { readTable, type TableRow } from './readTable';

export interface Conventions {
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
}

const MONERO_LAUNCH = Date.UTC(2014, 3, 18);
const CLOCK_SLACK_MS = 60 * 60_000;

const rowError = ({ line }: TableRow, cause: string) => new Error(`Line ${line}: ${cause}`);
const quote = (cell: string) => `“${cell.slice(0, 40)}”`;

/** Settles cells that can be read in two ways, by the option or else by the file's other cells. */
class Convention<Name extends string> {
  private readonly shown = new Set<Name>();

  constructor(private readonly given?: Name) {}

  /** Null for a cell that makes no sense; undefined for one that stays in doubt. */
  read<Value>(readings: Readings<Name, Value>, isFileRead: boolean): Value | null | undefined {
    if (this.given) return readings[this.given];
    const sensible = (Object.keys(readings) as Name[]).filter((name) => readings[name] !== null);
    const [one, other] = sensible;
    if (!one) return null;
    if (!other) this.shown.add(one);
    if (!other || readings[one] === readings[other]) return readings[one];
    const [only] = this.shown;
    return isFileRead && only && this.shown.size === 1 ? readings[only] : undefined;
  }
}

/** The rows of a CSV file. Throws at the first bad one, naming its line. */
export function readPriceFile(file: Buffer, given: Conventions = {}): PriceRow[] {
  const decimalMark = new Convention(given.decimalMark);
  const dateOrder = new Convention(given.dateOrder);
  const latest = Date.now() + CLOCK_SLACK_MS;
  const found = new Map<Currency, Map<number, PriceRow & { line: number }>>();
  const inDoubt: Parameters<typeof take>[] = [];

  function take(row: TableRow, delimiter: string, isFileRead = false): void {
    const currency = row.currency.toUpperCase();
    if (!isCurrency(currency)) {
      throw rowError(
        row,
        `the currency ${quote(row.currency)} is not one of ${CURRENCIES.join(', ')}.`,
      );
    }
    const time = dateOrder.read(timeReadings(row.time), isFileRead);
    if (time === null) {
      throw rowError(row, `${quote(row.time)} is not a time. Write it like 2026-01-31T14:05:00Z.`);
    }
    const readings = priceReadings(row.price, currency);
    // Where commas part the cells, a point is no thousands separator.
    if (
      delimiter === ',' &&
      !given.decimalMark &&
      !row.price.includes(',') &&
      row.price.includes('.')
    )
      readings.comma = null;
    const price = decimalMark.read(readings, isFileRead);
    if (price === null) {
      throw rowError(
        row,
        `${quote(row.price)} is not a price above 0 and below a billion, like 163.25.`,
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

  readTable(file, take);
  for (const again of inDoubt) take(...again);
  return [...found.values()].flatMap((series) => [...series.values()]);
}
