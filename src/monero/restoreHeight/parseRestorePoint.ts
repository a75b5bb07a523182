import { INVISIBLE_MARKS } from '../invisibleMarks';
import { WalletError } from '../WalletError';
import { heightAfter, heightBefore, likelyTimeOf, RELEASE_TIME } from './chainTime';
import { readDate } from './readDate';
import type { Present } from './scanStart';

const MAX_LENGTH = 60;
const HEIGHT = /^(?:block|height)?[\s#:]*(\d+|\d{1,3}(?:[\s,.'’_]\d{3})+|\d{1,2}(?:,\d\d)+,\d{3})$/;
/** As View seed prints it: "3100000 (about 8 Mar 2024)". */
const HEIGHT_AND_DATE = /^(\d+)\s*\((.+)\)$/;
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
  const text = tidy(typed);
  if (text === '') return null;

  const { clock, chainHeight } = present;
  const now = Math.max(clock, RELEASE_TIME, likelyTimeOf(chainHeight ?? 0));
  const digits = heightDigits(text);
  if (digits !== undefined) {
    const height = Number(digits.replace(/\D/g, ''));
    if (height > (chainHeight ?? heightAfter(now))) throw new WalletError('restoreHeightPastTip');
    return height;
  }

  const date = readDate(text);
  if (date === null) throw new WalletError('restorePointUnreadable');
  // The day begins up to 14 hours before it does in UTC.
  if (date > now + 14 * 3600) throw new WalletError('restoreDateInFuture');
  return heightBefore(date);
}

/** The day that `parseRestorePoint` reads in the text, in seconds. Null for a height. */
export function typedDate(typed: string): number | null {
  const text = tidy(typed);
  return heightDigits(text) === undefined ? readDate(text) : null;
}

function heightDigits(text: string): string | undefined {
  const [, height, date = ''] = HEIGHT_AND_DATE.exec(text) ?? [];
  return height && readDate(date) !== null ? height : HEIGHT.exec(text)?.[1];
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
    .toLowerCase()
    .replace(COMPACT_DATE, '$1-$2-$3');
}
