import { type Address, parseAddress, resemblesAddress } from './address';
import { type AtomicText, atomicText, formatXmr, MAX_ATOMIC, XMR_DECIMALS } from './amount';
import { scaleDigits } from './amountInput';
import { INVISIBLE_MARKS } from './invisibleMarks';
import { MAX_RECIPIENTS } from './chain';
import { WalletError } from './WalletError';

/** The name and description are the other party's words, and nothing vouches for them. */
export interface PaymentRequest {
  address: Address;
  amount: AtomicText | null;
  recipientName: string | null;
  description: string | null;
}

/** More than the largest QR code holds. */
export const MAX_REQUEST_LENGTH = 4096;

/** Other wallets' ways of naming a further recipient, which no standard defines. */
const FURTHER_RECIPIENT =
  /(?:^|&)(?:(?:recipient_)?address|(?:tx_)?amount(?=[\d._[%]))[^=&]*=([^&]+)/gi;

/** The one parser for an address or a `monero:` URI, whether typed, pasted, scanned or opened. */
export function parsePaymentRequests(input: string): [PaymentRequest, ...PaymentRequest[]] {
  if (input.length > MAX_REQUEST_LENGTH) throw new WalletError('requestTooLong');
  // No URL class: it would lower-case an address that follows "//".
  const [, head = '', query = ''] = /^([^?]*)\??([^]*)$/.exec(input.trim()) ?? [];
  const [, scheme = 'monero', target = ''] =
    /^(?:([a-z][\w+.-]*):(?:\/\/)?)?([^]*)$/i.exec(head.replace(INVISIBLE_MARKS, '').trim()) ?? [];
  if (scheme.toLowerCase() !== 'monero' || !resemblesAddress(target)) {
    throw new WalletError('requestScheme');
  }

  const addresses = target.replace(/[/;]$/, '').split(/;|%3b/i).map(parseAddress);
  if (addresses.length > MAX_RECIPIENTS) {
    throw new WalletError('recipientsTooMany', { limit: MAX_RECIPIENTS });
  }
  if ([...query.matchAll(FURTHER_RECIPIENT)].some(([, value]) => value !== target)) {
    throw new WalletError('requestFurtherRecipient');
  }
  const parameters = readQuery(query);
  // Dropping the id could leave a deposit uncredited.
  if (parameters.get('tx_payment_id')) throw new WalletError('requestPaymentId');

  const listOf = (key: string) => {
    const text = parameters.get(key) ?? '';
    const list = addresses.length > 1 ? text.split(';') : [text];
    const isWhole = list.length >= addresses.length && !list.slice(addresses.length).some(Boolean);
    return isWhole ? list : undefined;
  };
  const [amounts, names] = [listOf('tx_amount'), listOf('recipient_name')];
  if (!amounts && parameters.get('tx_amount')) throw new WalletError('requestAmount');
  const requests = addresses.map((address, position) => ({
    address,
    amount: parseRequestedAmount(amounts?.[position] ?? ''),
    recipientName: names?.[position] || null,
    description: parameters.get('tx_description') || null,
  }));
  return requests as [PaymentRequest];
}

/** Where only one recipient can go. */
export function parsePaymentRequest(input: string): PaymentRequest {
  const [request, second] = parsePaymentRequests(input);
  if (second) throw new WalletError('requestSeveralRecipients');
  return request;
}

export function makeUri(request: {
  address: string;
  amount?: AtomicText | null;
  recipientName?: string | null;
  description?: string | null;
}): string {
  const query = Object.entries({
    tx_amount: request.amount && formatXmr(request.amount),
    recipient_name: request.recipientName,
    tx_description: request.description,
  })
    .flatMap(([key, value]) => (value ? `${key}=${encodeText(value)}` : []))
    .join('&');
  return `monero:${request.address}${query && `?${query}`}`;
}

/** An amount that a program wrote: digits and a point, nothing else. Zero and empty mean none. */
export function parseRequestedAmount(text: string): AtomicText | null {
  if (text === '') return null;
  const digits = /^(?=.*\d)(\d*)\.?(\d{0,12})0*$/.exec(text.length <= 64 ? text : '');
  const value = digits && scaleDigits(digits[1] ?? '', digits[2] ?? '', XMR_DECIMALS);
  if (value === null || value > MAX_ATOMIC) throw new WalletError('requestAmount');
  return value === 0n ? null : atomicText(value);
}

function readQuery(query: string): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const pair of query.split('&').filter(Boolean)) {
    const [, key, value = ''] = /^([^=]+)=([^]*)$/.exec(pair) ?? [];
    if (key === undefined) throw new WalletError('requestMalformed');
    if (parameters.has(key)) throw new WalletError('requestRepeats');
    parameters.set(key, decodeText(value));
  }
  return parameters;
}

/** A percent sign that starts no valid escape stays as it is. */
export function decodeText(text: string): string {
  return text.replace(/(?:%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function encodeText(text: string): string {
  // A length limit can cut an emoji in half, and `encodeURIComponent` throws on the half.
  const encoded = encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, ''));
  // It leaves these, which a chat takes for formatting or for the end of the link.
  return encoded.replace(
    /[!'()*_~]|\.$/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}
