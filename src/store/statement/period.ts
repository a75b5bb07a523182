import type { Period } from '../../monero/ledger/statement';
import { readCertainDate } from '../../monero/restoreHeight/readDate';
import { plainDigits } from '../../monero/typedNumber';
import { WalletError } from '../../monero/WalletError';

const DAY_MS = 86_400_000;

/** The start of a typed day in UTC, or null for a blank. */
export function parseDay(typed: string): number | null {
  const text = plainDigits(typed).toLowerCase();
  if (text === '') return null;
  const seconds = readCertainDate(text);
  if (seconds === null) throw new WalletError('dayUnclear');
  return seconds * 1000;
}

/** Both days are part of it, and a blank leaves that end open. */
export function parsePeriod(firstDay: string, lastDay: string): Period {
  const period = { from: parseDay(firstDay) ?? 0, until: (parseDay(lastDay) ?? Infinity) + DAY_MS };
  if (period.until <= period.from) throw new WalletError('daysReversed');
  return period;
}
