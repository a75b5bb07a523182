import { CURRENCIES, type Currency } from './price';

/** How people write each currency beside a number, apart from its code. The longer first. */
const SIGNS: Record<Currency, string> = {
  USD: 'us$ $',
  EUR: 'euros euro €',
  GBP: '£',
  CAD: 'can$ ca$ c$ $',
  AUD: 'au$ a$ $',
  JPY: 'jp¥ ¥ 円',
  CNY: 'rmb cn¥ ¥ 元',
  TRY: 'tl ₺',
  RUB: 'руб. руб р. ₽',
  CHF: 'sfr. sfr fr. fr',
  BRL: 'r$',
  INR: 'rs. rs ₹',
  KRW: '₩ 원',
  MXN: 'mex$ mx$ $',
  PLN: 'zł zl',
  UAH: 'грн. грн ₴',
};

const SPELLINGS = Object.fromEntries(
  CURRENCIES.map((code) => [code, [...SIGNS[code].split(' '), code.toLowerCase()]]),
) as Record<Currency, string[]>;

/** Takes the currency's own code or sign off both ends. Another's stays, and makes it no number. */
export function withoutCurrency(text: string, currency: Currency): string {
  const lowerCase = text.toLowerCase();
  const before = SPELLINGS[currency].find((sign) => lowerCase.startsWith(sign)) ?? '';
  const after = SPELLINGS[currency].find((sign) => lowerCase.endsWith(sign)) ?? '';
  return text.slice(before.length, text.length - after.length).trim();
}

/** Whether a currency's code or sign stands among the digits. */
export function namesCurrency(text: string): boolean {
  const words = text.toLowerCase().split(/[\d\s]+/);
  return CURRENCIES.some((code) => SPELLINGS[code].some((sign) => words.includes(sign)));
}
