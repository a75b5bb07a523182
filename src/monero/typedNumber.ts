// The one reader of numbers that people wrote: amounts, heights, alerts and price files. It says what
// a text means under each decimal mark, and its caller settles a doubt by what it knows.
import { INVISIBLE_MARKS } from './invisibleMarks';

export type DecimalMark = '.' | ',';

/** The digits on each side of the mark. One side may be empty. */
export interface Digits {
  whole: string;
  fraction: string;
}

/** The zeros of the Thai, Bengali, Devanagari, Persian and Arabic digits. */
const ZEROS = [0xe50, 0x9e6, 0x966, 0x6f0, 0x660];
const FOREIGN_DIGIT = /[\u0e50-\u0e59\u09e6-\u09ef\u0966-\u096f\u06f0-\u06f9\u0660-\u0669]/g;
/** Normalising would make "1²" twelve. */
const RAISED_DIGIT = /[²³¹\u2070-\u2089]/g;
const ARABIC_DECIMAL_MARK = '٫';

/** Digits in threes, or in the Indian way, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}([ '_.,])(?:\d{2,3}\1)*\d{3}$/;

/** The text with ASCII digits and separators, and without what cannot be seen. */
export function plainDigits(typed: string): string {
  return typed
    .replace(RAISED_DIGIT, '?')
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(FOREIGN_DIGIT, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (ZEROS.find((zero) => zero <= code) ?? 0));
    })
    .replace(/[’٬]/g, "'")
    .replace(/。/g, '.')
    .trim();
}

/** Of a text from `plainDigits`. Null under a mark with which it is no number. */
export function readingsOf(text: string): Record<DecimalMark, Digits | null> {
  if (!text.includes(ARABIC_DECIMAL_MARK)) {
    return { '.': readingOf(text, '.'), ',': readingOf(text, ',') };
  }
  const certain = readingOf(text, ARABIC_DECIMAL_MARK);
  return { '.': certain, ',': certain };
}

/** A number with no decimals, grouped in any way. */
export function readWhole(text: string): number | null {
  return /^\d+$/.test(text) || GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

function readingOf(text: string, mark: string): Digits | null {
  const [whole = '', written = '', ...rest] = text.split(mark);
  // Price tags write "36,–".
  const fraction = /^[-–]{1,2}$/.test(written) ? '' : written;
  const isNumber =
    rest.length === 0 &&
    /^\d*$/.test(fraction) &&
    (whole === '' ? fraction !== '' : readWhole(whole) !== null);
  return isNumber ? { whole: whole.replace(/\D/g, ''), fraction } : null;
}
