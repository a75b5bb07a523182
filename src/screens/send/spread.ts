// How a request or a list of recipients fills the Send form.
import { entryOf, knownAmount, NO_AMOUNT } from '../../hooks/payment/AmountEntry';
import {
  NO_PAYEE,
  type PayeeValues,
  type PaymentValues,
  withPayees,
} from '../../hooks/payment/PaymentValues';
import type { DecimalMark } from '../../monero/amountInput';
import { readPayees } from '../../monero/payees';
import { problemOf } from '../../utils/problemOf';

const payeesIn = (text: string) => (problemOf(() => readPayees(text)) ? [] : readPayees(text));

/** A request or a list that was typed by hand, and still stands in one field. */
export function needsSpreading(text: string): boolean {
  const [first, second] = payeesIn(text);
  return !!first && (!!second || /[:?]/.test(text) || first.amountText !== undefined);
}

/** What an earlier request asked for goes when its recipient does, unless the user has changed it. */
export function withRecipient(
  values: PaymentValues,
  position: number,
  recipient: string,
  mark: DecimalMark,
): PaymentValues {
  const { request, amount } = values.payees[position] ?? NO_PAYEE;
  const isRequested = !!request?.amount && request.amount === knownAmount(amount, mark);
  const payee = { recipient, request: null, amount: isRequested ? NO_AMOUNT : amount };
  const memo = values.memo === request?.description ? '' : values.memo;
  return { ...values, memo, payees: withPayees(values.payees, position, [payee]) };
}

/** Puts a text in the place of one recipient. A list takes as many places as it needs. */
export function spread(
  values: PaymentValues,
  position: number,
  text: string,
  mark: DecimalMark,
): PaymentValues {
  const cleared = withRecipient(values, position, text, mark);
  const found = payeesIn(text);
  if (found.length === 0) return cleared;
  const typed = found.length > 1 ? NO_AMOUNT : (cleared.payees[position] ?? NO_PAYEE).amount;
  const added = found.map(({ recipient, request = null, amountText }): PayeeValues => {
    if (request?.amount) return { recipient, request, amount: entryOf(request.amount, mark) };
    return { recipient, request, amount: amountText ? { text: amountText } : typed };
  });
  return {
    ...cleared,
    memo: found[0]?.request?.description ?? cleared.memo,
    payees: withPayees(cleared.payees, position, added),
  };
}
