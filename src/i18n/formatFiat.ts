import { atomic, ATOMIC_PER_XMR } from '../monero/amount';
import type { DecimalMark } from '../monero/amountInput';
import { centsOf, centsText, type Currency, type Price } from '../monero/price';

/** Grouped, with two decimals and the currency's code, since several currencies share "$" or "¥". */
export function formatFiat(cents: bigint, currency: Currency, decimalMark: DecimalMark): string {
  const [whole = '', fraction] = centsText(cents).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, decimalMark === '.' ? ',' : '.');
  return `${grouped}${decimalMark}${fraction} ${currency}`;
}

export function formatPrice(price: Price, currency: Currency, decimalMark: DecimalMark): string {
  return formatFiat(centsOf(atomic(ATOMIC_PER_XMR), price), currency, decimalMark);
}
