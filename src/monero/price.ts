import { atomic, ATOMIC_PER_XMR, type Atomic, type AtomicText } from './amount';

// prettier-ignore
export const CURRENCIES = [
  'USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'CNY', 'TRY',
  'RUB', 'CHF', 'BRL', 'INR', 'KRW', 'MXN', 'PLN', 'UAH',
] as const;
export type Currency = (typeof CURRENCIES)[number];

export const PRICE_RANGES = ['24H', '1W', '1M', '1Y', 'All'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];

export const MAX_HISTORY_POINTS = 500;
export const FIAT_DECIMALS = 2;
export const PRICE_DECIMALS = 6;

/** The price of 1 XMR in millionths of a currency: a positive safe integer, and so exact. */
export type Price = number & { readonly unit: 'price' };

export interface Rate {
  currency: Currency;
  price: Price;
}

const PRICE_PER_CENT = 10n ** BigInt(PRICE_DECIMALS - FIAT_DECIMALS);

export function isCurrency(text: string): text is Currency {
  return (CURRENCIES as readonly string[]).includes(text);
}

/** Reads plain digits with a point, rounding to millionths. Null unless that is a positive price. */
export function readPrice(text: string): Price | null {
  const [, whole, fraction = ''] = /^(\d{1,9})(?:\.(\d{1,30}))?$/.exec(text) ?? [];
  if (whole === undefined) return null;
  const scaled = BigInt(whole + fraction) * 10n ** BigInt(PRICE_DECIMALS);
  const price = Number(divideRounding(scaled, 10n ** BigInt(fraction.length)));
  return price > 0 ? (price as Price) : null;
}

/** The shortest exact spelling, with a point. */
export function priceText(price: Price): string {
  return decimalText(BigInt(price), PRICE_DECIMALS).replace(/\.?0+$/, '');
}

/** With a point and two decimals. */
export function centsText(cents: bigint): string {
  return decimalText(cents, FIAT_DECIMALS);
}

/** To the nearest cent. */
export function centsOf(amount: Atomic | AtomicText, price: Price): bigint {
  return divideRounding(BigInt(amount) * BigInt(price), ATOMIC_PER_XMR * PRICE_PER_CENT);
}

/** To the nearest atomic unit. */
export function atomicOfCents(cents: bigint, price: Price): Atomic {
  return atomic(divideRounding(cents * PRICE_PER_CENT * ATOMIC_PER_XMR, BigInt(price)));
}

function divideRounding(dividend: bigint, divisor: bigint): bigint {
  return (dividend * 2n + divisor) / (divisor * 2n);
}

function decimalText(scaled: bigint, decimals: number): string {
  const digits = `${scaled}`.padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
