// Whom a pasted, scanned or typed text asks to pay.
import { MAX_RECIPIENTS } from './chain';
import { INVISIBLE_MARKS } from './invisibleMarks';
import { isClaimLink, parseClaimLink } from './link/claimLink';
import { looksLikeAlias, parseAlias } from './openAlias/alias';
import { CURRENCIES } from './price';
import { plainDigits } from './typedNumber';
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

/** A recipient, the one separator with its spaces, and the rest. */
const LINE = /^["']?([^\s,;"']+)["']?( *[,;\t] *|\s*)(.*)$/;

const OTHER_UNIT = new RegExp(`\\b(${CURRENCIES.join('|')}|BTC)\\b|[$€£¥₽₹₩₺₴]`, 'i');

/** One address or name, a `monero:` URI, or lines of `address, amount`. */
export function readPayees(text: string): [Payee, ...Payee[]] {
  // A damaged link has a message of its own.
  if (isClaimLink(text)) parseClaimLink(text);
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
  const payees = lines.slice(hasTitle ? 1 : 0).map(readLine);
  const isValid = ({ recipient }: Payee) => {
    try {
      return readWhole(recipient).length === 1;
    } catch {
      return false;
    }
  };
  const isList = payees.length > 1 || /\d/.test(plainDigits(payees[0]?.amountText ?? ''));
  if (!isList || !payees.some(isValid)) return [];
  if (hasTitle && OTHER_UNIT.test(lines[0] ?? '')) throw new WalletError('linesNotInXmr');
  const line = payees.findIndex(({ hasMore }) => hasMore) + 1;
  if (line > 0) throw new WalletError('lineAmbiguous', { line });
  return payees.map(({ recipient, amountText }) => ({ recipient, amountText }));
}

/** `hasMore`: its separator comes again, so `2,17` could be an amount and an invoice's number. */
function readLine(line: string) {
  const [, recipient = line, separator = '', rest = ''] = LINE.exec(line) ?? [];
  const cell = rest.replace(/[\s,;]+$/, '');
  const quoted = /^(["'])([^"']*)\1$/.exec(cell)?.[2];
  const hasMore =
    quoted === undefined && cell !== '' && cell.replace(/\s*xmr$/i, '').includes(separator);
  return { recipient, amountText: quoted ?? cell, hasMore };
}
