import { type Atomic, atomic, formatXmr, MAX_ATOMIC, XMR_DECIMALS } from './amount';
import { namesCurrency, withoutCurrency } from './currencySigns';
import { centsText, type Currency, FIAT_DECIMALS } from './price';
import { type DecimalMark, plainDigits, readingsOf } from './typedNumber';
import { WalletError } from './WalletError';

export type { DecimalMark };

export const MAX_AMOUNT_LENGTH = 64;

/** Nobody writes a part of a yen or a won. */
const typedDecimalsOf = (currency: Currency) =>
  currency === 'JPY' || currency === 'KRW' ? 0 : FIAT_DECIMALS;

/**
 * A count of units of 10^-decimals. `regionMark` only settles spellings such as "1,234"; either mark
 * works everywhere else.
 */
function parseDecimal(text: string, unit: string, decimals: number, regionMark: DecimalMark) {
  if (text.length > MAX_AMOUNT_LENGTH) throw new WalletError('amountInvalid');
  if (text === '') throw new WalletError('amountMissing');
  const readings = readingsOf(text);
  const [own, other] = [readings[regionMark], readings[regionMark === '.' ? ',' : '.']];
  const digits = (decimals === 0 && other?.fraction === '' ? other : own) ?? other;
  if (!digits) {
    throw namesCurrency(text)
      ? new WalletError('amountOtherUnit', { unit })
      : new WalletError('amountInvalid');
  }
  // The region reads thousands where the unit could have decimals, and a slip would pay 1,000 times.
  if (
    other &&
    other.fraction.length > digits.fraction.length &&
    other.fraction.length <= decimals
  ) {
    const small = other.whole + regionMark + other.fraction;
    throw new WalletError('amountAmbiguous', { text, large: digits.whole, small });
  }
  return scaleDigits(digits.whole, digits.fraction, decimals);
}

/** Zeros past the last allowed decimal do no harm. Any other digit there is refused, never rounded. */
export function scaleDigits(whole: string, fraction: string, decimals: number): bigint {
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw new WalletError(decimals > 0 ? 'amountTooPrecise' : 'amountNotWhole', { decimals });
  }
  return BigInt(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

/** An XMR amount above zero, with or without its unit. */
export function parseAmount(input: string, regionMark: DecimalMark): Atomic {
  const text = plainDigits(input).replace(/^xmr\s*|\s*xmr$/i, '');
  const value = parseDecimal(text, 'XMR', XMR_DECIMALS, regionMark);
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

/** In cents, with or without the currency's code or sign. */
export function parseFiat(input: string, currency: Currency, regionMark: DecimalMark): bigint {
  const decimals = typedDecimalsOf(currency);
  const text = withoutCurrency(plainDigits(input), currency);
  return parseDecimal(text, currency, decimals, regionMark) * centsPerStep(decimals);
}

/** The text to put into a fiat field, rounded to what `parseFiat` takes. */
export function fiatFieldText(cents: bigint, currency: Currency, regionMark: DecimalMark): string {
  if (typedDecimalsOf(currency) > 0) return centsText(cents).replace('.', regionMark);
  return `${(cents + centsPerStep(0) / 2n) / centsPerStep(0)}`;
}

const centsPerStep = (decimals: number) => 10n ** BigInt(FIAT_DECIMALS - decimals);
