import { utf8ToBytes } from '@noble/hashes/utils.js';
import { parseAddress, type Address } from '../address';
import type { AtomicText } from '../amount';
import { crc32 } from '../crc32';
import { parseRequestedAmount, type PaymentRequest } from '../uri';
import { hasCode, WalletError } from '../WalletError';

const PREFIX = /^\s*oa1:xmr(?:\s|$)/;

/** A key, then a quoted or a bare value, up to a semicolon that DNS tools may have escaped. */
const PAIR = /([^=;]*)(?:=(?:\s*"((?:\\"|[^"])*)"\s*|([^;]*?)))?(?:\\?;|$)/g;

/** What a name's TXT records ask for. The caller must have checked their DNSSEC signatures. */
export function readAliasRecords(records: readonly string[]): PaymentRequest {
  // DNS gives records in any order, so they are sorted to give one result.
  const [first, ...others] = records
    .filter((record) => PREFIX.test(record))
    .sort()
    .map(readRecord);
  if (!first) throw new WalletError('nameNotFound');
  if (others.some(({ address }) => address !== first.address)) {
    throw new WalletError('nameAmbiguous');
  }
  return first;
}

function readRecord(record: string): PaymentRequest {
  const start = PREFIX.exec(record)?.[0].length ?? 0;
  const values = new Map<string, string>();
  for (const match of record.slice(start).matchAll(PAIR)) {
    const [, paddedKey = '', quoted, bare] = match;
    const key = paddedKey.trim();
    const value = quoted?.replace(/\\"/g, '"') ?? (bare === undefined ? undefined : unpad(bare));
    if (value === undefined) continue;
    if (values.has(key)) throw new WalletError('nameAmbiguous');
    // The checksum vouches only for what stands before it.
    if (values.has('checksum')) throw new WalletError('nameChecksum');
    if (key === 'checksum') checkSum(record.slice(0, start + match.index), value);
    values.set(key, value);
  }
  // Dropping the id could leave a deposit uncredited.
  if (values.get('tx_payment_id')) throw new WalletError('requestPaymentId');
  return {
    address: readAddress(values.get('recipient_address') ?? ''),
    amount: readAmount(values.get('tx_amount') ?? ''),
    recipientName: values.get('recipient_name') || null,
    description: values.get('tx_description') || null,
  };
}

/** Spaces around a value go, unless a backslash keeps them. */
function unpad(bare: string): string {
  const trimmed = bare.trim();
  const kept = trimmed.endsWith('\\') && trimmed !== bare.trimStart() ? `${trimmed} ` : trimmed;
  return kept.replace(/\\ /g, ' ');
}

function checkSum(text: string, checksum: string): void {
  const expected = crc32(utf8ToBytes(text.trim())).toString(16).padStart(8, '0');
  if (checksum.toLowerCase() !== expected) throw new WalletError('nameChecksum');
}

function readAddress(text: string): Address {
  try {
    return parseAddress(text);
  } catch (error) {
    throw hasCode(error, 'addressNetwork') ? error : new WalletError('nameAddress');
  }
}

/** Only a suggestion, so one that cannot be read is left out. */
function readAmount(text: string): AtomicText | null {
  try {
    return parseRequestedAmount(text);
  } catch {
    return null;
  }
}
