import { INVISIBLE_MARKS } from '../invisibleMarks';
import { WalletError } from '../WalletError';
import { heightAfter, heightBefore, likelyTimeOf, RELEASE_TIME } from './chainTime';
import type { Present } from './scanStart';

const MAX_LENGTH = 60;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const HEIGHT = /^(?:block|height)?[\s#:]*(\d+|\d{1,3}(?:[\s,.'’_]\d{3})+|\d{1,2}(?:,\d\d)+,\d{3})$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;

/** The zeros of the Arabic, Persian, Devanagari and Bengali digits. */
const FOREIGN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const ZEROS = [0x9e6, 0x966, 0x6f0, 0x660];

/**
 * The height to scan from, for a typed height or date; null for a blank. A date that can be read
 * in several ways takes the earliest.
 */
export function parseRestorePoint(typed: string, present: Present): number | null {
  if (typed.length > MAX_LENGTH) throw new WalletError('restorePointUnreadable');
  const text = tidy(typed).replace(COMPACT_DATE, '$1-$2-$3');
  if (text === '') return null;

  const { clock, chainHeight } = present;
  const now = Math.max(clock, RELEASE_TIME, likelyTimeOf(chainHeight ?? 0));
  const digits = HEIGHT.exec(text)?.[1];
  if (digits !== undefined) {
    const height = Number(digits.replace(/\D/g, ''));
    if (height > (chainHeight ?? heightAfter(now))) throw new WalletError('restoreHeightPastTip');
    return height;
  }

  const readings = dateReadings(text);
  if (readings.length === 0) throw new WalletError('restorePointUnreadable');
  const earliest = Math.min(...readings);
  // The day begins up to 14 hours before it does in UTC.
  if (earliest > now + 14 * 3600) throw new WalletError('restoreDateInFuture');
  return heightBefore(earliest);
}

function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(FOREIGN_DIGIT, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (ZEROS.find((zero) => zero <= code) ?? 0));
    })
    .trim()
    .toLowerCase();
}

function dateReadings(text: string): number[] {
  const numbers = text.match(/\d+/g) ?? [];
  const names = text.replace(/(\d)(?:st|nd|rd|th)\b/g, '$1').match(/[a-z]+/g) ?? [];
  const [a, b, c] = numbers;
  // Each is year, month and day.
  let orders: (string | undefined)[][] = [];
  if (names.length === 1) {
    const month = String(MONTHS.indexOf(names[0].slice(0, 3)) + 1);
    if (numbers.length === 1) orders = [[a, month, '1']];
    if (numbers.length === 2)
      orders = [
        [a, month, b],
        [b, month, a],
      ];
  } else if (names.length === 0 && !text.startsWith('-')) {
    if (numbers.length === 2 && numbers.some((part) => part.length === 4)) {
      orders = [
        [a, b, '1'],
        [b, a, '1'],
      ];
    }
    if (numbers.length === 3)
      orders = [
        [a, b, c],
        [c, b, a],
        [c, a, b],
      ];
  }
  return orders.flatMap(([year = '', month, day]) => {
    if (year.length !== 4 && year.length !== 2) return [];
    const fullYear = year.length === 2 ? 2000 + Number(year) : Number(year);
    const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
    const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
    // A short year before Monero's first is a day or a month.
    return exists && (year.length === 4 || fullYear >= 2014) ? [date.getTime() / 1000] : [];
  });
}
