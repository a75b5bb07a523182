import { sumAtomic } from '../../monero/amount';
import {
  amountOf,
  isOutgoing,
  isToItself,
  linkAmountOf,
  paidBy,
} from '../../monero/ledger/Payment';
import { type PreparedPayment, transactionsOf } from '../../store/payments/paymentsSlice';

export type Figures = ReturnType<typeof figuresOf>;

/** What Review shows, summed over its signed transactions. */
export function figuresOf(prepared: PreparedPayment) {
  const { intent, attempt } = prepared;
  const all = transactionsOf(prepared);
  const attempts = all.map((it) => it.attempt);
  const recipients = attempts.flatMap((it) => it.recipients);
  const fee = sumAtomic(attempts.map((it) => it.fee));
  const linkAmount = linkAmountOf(intent, attempt);
  const staysHere = amountOf({ recipients: recipients.filter(({ isOwn }) => isOwn) });
  const comesBack = sumAtomic(attempts.flatMap(({ coins }) => coins.map(({ amount }) => amount)));
  const comesIn = attempt.cancels || !isOutgoing({ intent });
  return {
    amount: linkAmount ? BigInt(linkAmount) : paidBy({ recipients }),
    fee,
    /** With the claim fee of a link, or what is left of it. */
    moved: linkAmount && amountOf({ recipients }),
    total: amountOf({ recipients }) - staysHere + fee,
    change: isOutgoing({ intent }) ? comesBack - staysHere : 0n,
    comesIn,
    isMove: !comesIn && isToItself(attempt),
    transactions: all.length,
    inputs: attempts.flatMap(({ inputs }) => inputs).length,
    /** How many coins the amount arrives as. */
    parts: all.reduce((sum, it) => sum + (it.intent.parts ?? 1), 0),
    joins: [...new Set(all.flatMap(({ joins }) => joins))],
  };
}
