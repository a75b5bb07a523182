import { plainDigits, readWhole } from '../typedNumber';
import { WalletError } from '../WalletError';
import { heightAfter, heightBefore, likelyTimeOf, RELEASE_TIME } from './chainTime';
import { readDate } from './readDate';
import type { Present } from './scanStart';

const MAX_LENGTH = 60;
const HEIGHT_LABEL = /^(?:block|height)?[\s#:]*/;
/** As View seed prints it: "3100000 (about 8 Mar 2024)". */
const HEIGHT_AND_DATE = /^(\d+)\s*\((.+)\)$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;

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
  const height = heightIn(text);
  if (height !== null) {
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
  return heightIn(text) === null ? readDate(text) : null;
}

function heightIn(text: string): number | null {
  const [, height, date = ''] = HEIGHT_AND_DATE.exec(text) ?? [];
  return readWhole(height && readDate(date) !== null ? height : text.replace(HEIGHT_LABEL, ''));
}

function tidy(typed: string): string {
  return plainDigits(typed).toLowerCase().replace(COMPACT_DATE, '$1-$2-$3');
}
