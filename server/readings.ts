import { withoutCurrency } from '../src/monero/currencySigns';
import { type Currency, PRICE_DECIMALS, readPrice, type Price } from '../src/monero/price';
import { type Digits, plainDigits, readingsOf } from '../src/monero/typedNumber';

export type DecimalMark = 'point' | 'comma';
export type DateOrder = 'dmy' | 'mdy';

/** What a cell means under each of a file's possible conventions; null where it makes no sense. */
export type Readings<Convention extends string, Value> = Record<Convention, Value | null>;

const priceOf = (digits: Digits | null) =>
  digits && readPrice(`${digits.whole || 0}.${digits.fraction || 0}`);

export function priceReadings(cell: string, currency: Currency): Readings<DecimalMark, Price> {
  const text = withoutCurrency(plainDigits(cell), currency);
  if (/^\d([.,]\d+)?e[+-]?\d+$/i.test(text)) {
    const price = readPrice(Number(text.replace(',', '.')).toFixed(PRICE_DECIMALS));
    return { point: price, comma: price };
  }
  const readings = readingsOf(text);
  return { point: priceOf(readings['.']), comma: priceOf(readings[',']) };
}

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const DATE =
  /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?:(?:,? |T)(.+))?$/i;
const CLOCK =
  /^(\d{1,2}):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))? ?([ap]m)? ?(?:Z|UTC|GMT)?(?:([+-])([01]\d):?([0-5]\d)?)?$/i;

/** In milliseconds since 1970. A time with no zone is in UTC. */
export function timeReadings(cell: string): Readings<DateOrder, number> {
  const either = (time: number | null) => ({ dmy: time, mdy: time });
  if (/^\d{10}(\.\d+)?$/.test(cell)) return either(Math.round(Number(cell) * 1000));
  if (/^\d{13}$/.test(cell)) return either(Number(cell));

  const [, first = '', second = '', third = '', clock = '0:00'] = DATE.exec(cell) ?? [];
  const sinceMidnight = readClock(clock);
  const at = (year: string, month: string, day: string) => {
    const midnight = readDate(year, month, day);
    return midnight === null || sinceMidnight === null ? null : midnight + sinceMidnight;
  };
  if (/^\d{4}$/.test(first)) return either(at(first, second, third));
  const [dmy, mdy] = [at(third, second, first), at(third, first, second)];
  // A month's name, or dots, leave no doubt and tell nothing of how the file orders other dates.
  return /^\d+[-/]\d/.test(cell) ? { dmy, mdy } : either(dmy ?? (/^\d/.test(first) ? null : mdy));
}

function readDate(year: string, month: string, day: string): number | null {
  if (!/^(\d\d){1,2}$/.test(year)) return null;
  const monthIndex = /^\d/.test(month)
    ? Number(month) - 1
    : MONTHS.findIndex((name) => name.startsWith(month.toLowerCase()));
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function readClock(text: string): number | null {
  const [, hour, minute, second = 0, half, sign, zoneHours = 0, zoneMinutes = 0] =
    CLOCK.exec(text) ?? [];
  if (hour === undefined || Number(hour) > (half ? 12 : 23)) return null;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : Number(hour);
  const zone = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return (hours * 60 + Number(minute) - zone) * 60_000 + Math.round(Number(second) * 1000);
}
