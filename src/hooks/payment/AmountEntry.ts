import { type AtomicText, atomicText, MAX_ATOMIC } from '../../monero/amount';
import {
  amountFieldText,
  type DecimalMark,
  fiatFieldText,
  parseAmount,
  parseFiat,
} from '../../monero/amountInput';
import { atomicOfCents, centsOf, type Rate } from '../../monero/price';
import { WalletError } from '../../monero/WalletError';
import { problemOf } from '../../utils/problemOf';

/** What an amount field holds. */
export interface AmountEntry {
  text: string;
  /** Max is a flag: only the signed transaction knows its amount. */
  isMax?: boolean;
  /** Set when `text` is in a currency: the price as it was typed, so that a new one changes nothing. */
  rate?: Rate;
  /** The amount that `text` was rounded from. It counts until the text is edited. */
  exact?: AtomicText;
}

export const NO_AMOUNT: AmountEntry = { text: '' };

export function entryOf(amount: AtomicText, mark: DecimalMark): AmountEntry {
  return { text: amountFieldText(amount, mark) };
}

export function readAmount(
  { text, isMax, rate, exact }: AmountEntry,
  mark: DecimalMark,
): AtomicText | 'max' {
  if (isMax) return 'max';
  if (exact) return exact;
  // A pasted "0.5 XMR" names its own unit.
  if (!rate || /xmr/i.test(text)) return atomicText(parseAmount(text, mark));
  const amount = atomicOfCents(parseFiat(text, rate.currency, mark), rate.price);
  if (amount === 0n) throw new WalletError('amountZero');
  if (amount > MAX_ATOMIC) throw new WalletError('amountTooLarge');
  return atomicText(amount);
}

/** Null for Max, and for text that is no amount. */
export function knownAmount(entry: AmountEntry, mark: DecimalMark): AtomicText | null {
  const amount = problemOf(() => readAmount(entry, mark)) ? null : readAmount(entry, mark);
  return amount === 'max' ? null : amount;
}

/** The same amount in a currency, or without `rate` in XMR. Digits never pass from one unit to the other. */
export function convertEntry(
  entry: AmountEntry,
  rate: Rate | undefined,
  mark: DecimalMark,
): AmountEntry {
  const amount = knownAmount(entry, mark);
  if (amount === null) return { text: '', isMax: entry.isMax, rate };
  if (!rate) return entryOf(amount, mark);
  const text = fiatFieldText(centsOf(amount, rate.price), rate.currency, mark);
  return { text, rate, exact: amount };
}
