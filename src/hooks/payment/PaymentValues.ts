import type { FeeLevel } from '../../monero/ledger/fees';
import type { PaymentRequest } from '../../monero/uri';
import { type AmountEntry, NO_AMOUNT } from './AmountEntry';

/** One recipient and their amount. Link and Transfer use only the first one's amount. */
export interface PayeeValues {
  recipient: string;
  /** The request that filled it, for as long as its recipient stands. */
  request: PaymentRequest | null;
  amount: AmountEntry;
}

export interface PaymentValues {
  payees: [PayeeValues, ...PayeeValues[]];
  memo: string;
  /** Each of these three is left to the app while it is unset. */
  account?: number;
  level?: FeeLevel;
  coins?: string[];
  /** A transfer's: how many coins arrive, whether each source goes by itself, and into which account. */
  parts?: number;
  apart?: boolean;
  targetAccount?: number;
}

export const NO_PAYEE: PayeeValues = { recipient: '', request: null, amount: NO_AMOUNT };

export const EMPTY_PAYMENT: PaymentValues = {
  payees: [NO_PAYEE],
  memo: '',
  account: undefined,
  level: undefined,
  coins: undefined,
};

/** The payee at `position` gives way to `others`. There is always one. */
export function withPayees(
  payees: readonly PayeeValues[],
  position: number,
  others: readonly PayeeValues[],
): PaymentValues['payees'] {
  const [first = NO_PAYEE, ...more] = [
    ...payees.slice(0, position),
    ...others,
    ...payees.slice(position + 1),
  ];
  return [first, ...more];
}
