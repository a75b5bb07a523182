import { type Atomic, atomic, formatXmr, MAX_ATOMIC, XMR_DECIMALS } from './amount';
import { INVISIBLE_MARKS } from './invisibleMarks';
import { WalletError } from './WalletError';

export type DecimalMark = '.' | ',';

export const MAX_AMOUNT_LENGTH = 64;

/** Digits in threes, or in the Indian way, with one kind of separator. */
const GROUPED = /^[1-9]\d{0,2}(?:([ '.,])(?:\d{2,3}\1)*\d{3})$/;

/**
 * Reads a number as people type or paste it, as a count of units of 10^-decimals.
 * `regionMark` only settles spellings such as "1,234"; either mark works everywhere else.
 */
export function parseDecimal(input: string, decimals: number, regionMark: DecimalMark): bigint {
  if (input.length > MAX_AMOUNT_LENGTH) throw new WalletError('amountInvalid');
  const text = input.normalize('NFKC').replace(INVISIBLE_MARKS, '').replace(/’/g, "'").trim();
  if (text === '') throw new WalletError('amountMissing');

  const [, before = text, mark, after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const marksDecimals = mark !== undefined && !before.includes(mark);
  const whole = marksDecimals ? before : text;
  const fraction = marksDecimals ? after : '';
  if (!(/^\d*$/.test(whole) || GROUPED.test(whole)) || whole + fraction === '') {
    throw new WalletError('amountInvalid');
  }
  if (marksDecimals && mark !== regionMark && GROUPED.test(text)) {
    throw new WalletError('amountAmbiguous', {
      text,
      large: whole + fraction,
      small: whole + regionMark + fraction,
    });
  }
  return scaleDigits(whole.replace(/\D/g, ''), fraction, decimals);
}

/** Zeros past the last allowed decimal do no harm. Any other digit there is refused, never rounded. */
export function scaleDigits(whole: string, fraction: string, decimals: number): bigint {
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw new WalletError('amountTooPrecise', { decimals });
  }
  return BigInt(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

/** An XMR amount above zero, with or without its unit. */
export function parseAmount(input: string, regionMark: DecimalMark): Atomic {
  const value = parseDecimal(input.replace(/^\s*xmr|xmr\s*$/i, ''), XMR_DECIMALS, regionMark);
  if (value === 0n) throw new WalletError('amountZero');
  if (value > MAX_ATOMIC) throw new WalletError('amountTooLarge');
  return atomic(value);
}

/** The text to put into an amount field, which `parseAmount` reads back exactly. */
export function amountFieldText(
  value: Parameters<typeof formatXmr>[0],
  regionMark: DecimalMark,
): string {
  return formatXmr(value).replace('.', regionMark);
}
