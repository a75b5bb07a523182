import { equalBytes } from '@noble/curves/utils.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { base58xmr } from '@scure/base';

import { INVISIBLE_MARKS } from './invisibleMarks';
import { WalletError } from './WalletError';

/** A well-formed mainnet address. Only this file makes one. */
export type Address = string & { readonly checked: 'address' };

export type AddressKind = 'standard' | 'integrated' | 'subaddress';

const MAINNET_PREFIXES: Record<AddressKind, number> = {
  standard: 18,
  integrated: 19,
  subaddress: 42,
};
const TEST_PREFIXES = [53, 54, 63, 24, 25, 36];

const PLAIN_LENGTH = 95;
const INTEGRATED_LENGTH = 106;
const CHECKSUM_BYTES = 4;

/**
 * Spaces, line breaks and invisible marks anywhere in the text are ignored. It finds every slip of
 * the hand. Keys that were made to be unsound take Hermes several frames to find, so the engine does.
 */
export function parseAddress(input: string): Address {
  const text = input.replace(/\s/g, '').replace(INVISIBLE_MARKS, '');
  if (text === '') throw new WalletError('addressMissing');
  const foreign = /[^1-9A-HJ-NP-Za-km-z]/u.exec(text);
  if (foreign) throw new WalletError('addressCharacter', { character: foreign[0] });
  if (text.length !== PLAIN_LENGTH && text.length !== INTEGRATED_LENGTH) {
    throw new WalletError('addressLength', { length: text.length });
  }

  const prefix = checkedBody(text)[0] ?? 0;
  if (TEST_PREFIXES.includes(prefix)) throw new WalletError('addressNetwork');
  const length = prefix === MAINNET_PREFIXES.integrated ? INTEGRATED_LENGTH : PLAIN_LENGTH;
  if (!Object.values(MAINNET_PREFIXES).includes(prefix) || text.length !== length) {
    throw new WalletError('addressUnusable');
  }
  return text as Address;
}

/** Whether a refusal should name a slip in the text, and not say that it is something else. */
export function resemblesAddress(input: string): boolean {
  const text = input.replace(/\s/g, '');
  const isCutShort = /^(?:[48][1-9A-HJ-NP-Za-km-z]*)?$/.test(text);
  const isLong = text.length >= 80 && /^[48][\dA-Z]/.test(text);
  return isCutShort || isLong || /[\da-z]{80}/i.test(input);
}

export function addressKind(address: Address): AddressKind {
  if (address.length === INTEGRATED_LENGTH) return 'integrated';
  return base58xmr.decode(address)[0] === MAINNET_PREFIXES.subaddress ? 'subaddress' : 'standard';
}

/** In hex. */
export function publicKeysOf(address: Address): { spend: string; view: string } {
  const keys = bytesToHex(base58xmr.decode(address).subarray(1));
  return { spend: keys.slice(0, 64), view: keys.slice(64, 128) };
}

export function standardAddress(publicSpendKey: Uint8Array, publicViewKey: Uint8Array): Address {
  const body = concatBytes(Uint8Array.of(MAINNET_PREFIXES.standard), publicSpendKey, publicViewKey);
  return base58xmr.encode(concatBytes(body, checksumOf(body))) as Address;
}

function checksumOf(body: Uint8Array): Uint8Array {
  return keccak_256(body).subarray(0, CHECKSUM_BYTES);
}

function checkedBody(text: string): Uint8Array {
  let bytes: Uint8Array;
  try {
    bytes = base58xmr.decode(text);
  } catch {
    throw new WalletError('addressChecksum');
  }
  const body = bytes.subarray(0, -CHECKSUM_BYTES);
  if (!equalBytes(checksumOf(body), bytes.subarray(-CHECKSUM_BYTES))) {
    throw new WalletError('addressChecksum');
  }
  return body;
}
