// What a table's columns hold, by its header or, with none, by its first row.
import { withoutCurrency } from '../src/monero/currencySigns';
import { type Currency, isCurrency } from '../src/monero/price';
import { readingsOf } from '../src/monero/typedNumber';
import { timeReadings } from './readings';

export interface Columns {
  time: number;
  /** Where the time of day has a column of its own. */
  clock?: number;
  currency?: number;
  /** A heading such as "Price (EUR)" names its own currency. */
  prices: { column: number; currency?: Currency }[];
  width: number;
}

// The likelier first. Of a day's candle, the close is its price.
const DAYS = ['date', 'day', 'event date', 'datum', 'fecha', 'data'];
const CLOCKS = ['time', 'zeit', 'uhrzeit', 'hora', 'heure', 'ora'];
const MOMENTS = [
  'datetime',
  'date time',
  'timestamp',
  'time stamp',
  'snapped at',
  'timeclose',
  'unix',
];
const CURRENCY = ['currency', 'währung', 'moneda', 'devise'];
// prettier-ignore
const PRICES = [
  'price', 'close', 'close price', 'last', 'kurs', 'preis', 'zuletzt', 'schlusskurs', 'precio',
  'último', 'ultimo', 'prix', 'dernier',
];

/** A heading's words, without notes such as "(UTC)", and the currency that it names. */
function readHeading(cell: string) {
  const words =
    cell
      .normalize()
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const currency = words.map((word) => word.toUpperCase()).find(isCurrency);
  const notes = ['xmr', 'utc', 'gmt', 'in', currency?.toLowerCase()];
  return { cell, name: words.filter((word) => !notes.includes(word)).join(' '), currency };
}

/** Undefined if this line is no header. */
export function columnsOfHeader(cells: string[], given?: Currency): Columns | undefined {
  // It is asked of every line, and a row is soonest told by its digits.
  if (/^\d/.test(cells[0] ?? '')) return undefined;
  const headings = cells.map((cell, column) => ({ ...readHeading(cell), column }));
  const allOf = (names: string[]) => {
    const best = names.find((name) => headings.some((it) => it.name === name));
    return headings.filter(({ name }) => name === best);
  };
  const [days, clocks, currencies, allPrices] = [
    allOf(DAYS),
    allOf(CLOCKS),
    allOf(CURRENCY),
    allOf(PRICES),
  ];
  const times = [days, clocks, allOf(MOMENTS)].find(({ length }) => length > 0) ?? [];
  if (!times[0] || allPrices.length === 0) return undefined;

  const wanted = allPrices.filter(({ currency }) => given && currency === given);
  const prices = wanted.length > 0 ? wanted : allPrices;
  const hasOwnCurrencies =
    new Set(prices.flatMap((it) => it.currency ?? [])).size === prices.length;
  const doubled = [times, clocks, currencies, hasOwnCurrencies ? [] : prices].find((it) => it[1]);
  if (doubled) {
    throw new Error(
      `The header has both “${doubled[0]?.cell}” and “${doubled[1]?.cell}”. Keep one of them.`,
    );
  }
  for (const { cell } of prices) {
    const [sign] = /\p{Sc}/u.exec(cell) ?? [];
    if (sign && given && withoutCurrency(sign, given) !== '') {
      throw new Error(`The column “${cell}” is not in ${given}, which --currency gives.`);
    }
  }
  return {
    time: times[0].column,
    clock: times === days ? clocks[0]?.column : undefined,
    currency: currencies[0]?.column,
    prices,
    width: cells.length,
  };
}

/** Undefined if this line is no row of a file that needs no header. */
export function columnsOfRow(cells: string[]): Columns | undefined {
  const [time = '', second = ''] = cells;
  if (isCurrency(second.toUpperCase())) {
    return { time: 0, currency: 1, prices: [{ column: 2 }], width: 3 };
  }
  const { dmy, mdy } = timeReadings(time);
  if (dmy === null && mdy === null) return undefined;
  if (cells.length === 2 && /\d/.test(second))
    return { time: 0, prices: [{ column: 1 }], width: 2 };

  // Kraken's candles: open, high, low and close, then perhaps an average, the volume and the trades.
  const isCandle = (['.', ','] as const).some((mark) => {
    const [open = NaN, high = NaN, low = NaN, close = NaN] = cells.slice(1).map((cell) => {
      const digits = readingsOf(cell)[mark];
      return digits ? Number(`${digits.whole}.${digits.fraction}`) : NaN;
    });
    return low <= Math.min(open, close) && Math.max(open, close) <= high;
  });
  return isCandle ? { time: 0, prices: [{ column: 4 }], width: cells.length } : undefined;
}
