// Whom a pasted, scanned or typed text asks to pay.
import { MAX_RECIPIENTS } from './chain';
import { INVISIBLE_MARKS } from './invisibleMarks';
import { looksLikeAlias, parseAlias } from './openAlias/alias';
import { MAX_REQUEST_LENGTH, parsePaymentRequests, type PaymentRequest } from './uri';
import { WalletError } from './WalletError';

export interface Payee {
  /** An address or a name. On a line with a slip in it, whatever stood in their place. */
  recipient: string;
  /** Of an address or a `monero:` URI. */
  request?: PaymentRequest;
  /** Of a line, as it was written, for the amount field to read. */
  amountText?: string;
}

/** A recipient, and after a comma, semicolon, tab or space the amount. Either may be in quotes. */
const LINE = /^["']?([^\s,;"']+)["']?[\s,;]*["']?(.*?)["']?[\s,;]*$/;

/** One address or name, a `monero:` URI, or lines of `address, amount`. */
export function readPayees(text: string): [Payee, ...Payee[]] {
  try {
    return readWhole(text);
  } catch (error) {
    // A faulty URI read as a line could lose its further recipients.
    const mayBeLines = text.length <= MAX_REQUEST_LENGTH && !/monero:|\?/i.test(text);
    const [first, ...more] = mayBeLines ? readLines(text) : [];
    if (!first) throw error;
    if (more.length >= MAX_RECIPIENTS) {
      throw new WalletError('recipientsTooMany', { limit: MAX_RECIPIENTS });
    }
    return [first, ...more];
  }
}

function readWhole(text: string): [Payee, ...Payee[]] {
  if (looksLikeAlias(text)) return [{ recipient: parseAlias(text) }];
  const requests = parsePaymentRequests(text);
  return requests.map((request) => ({ recipient: request.address, request })) as Payee[] as [Payee];
}

/** None unless a line has a valid recipient. No line is dropped but empty ones and a title. */
function readLines(text: string): Payee[] {
  const lines = text
    .replace(INVISIBLE_MARKS, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => /[^\s,;"']/.test(line));
  const hasTitle = lines.length > 1 && !/[\d.@]/.test(lines[0] ?? '');
  const payees = lines.slice(hasTitle ? 1 : 0).map((line) => {
    const [, recipient = line, amountText = ''] = LINE.exec(line) ?? [];
    return { recipient, amountText };
  });
  const isValid = ({ recipient }: Payee) => {
    try {
      return readWhole(recipient).length === 1;
    } catch {
      return false;
    }
  };
  const isList = payees.length > 1 || /\d/.test(payees[0]?.amountText ?? '');
  return isList && payees.some(isValid) ? payees : [];
}
