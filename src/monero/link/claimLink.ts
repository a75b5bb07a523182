import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { base32nopad } from '@scure/base';

import { INVISIBLE_MARKS } from '../invisibleMarks';
import { WalletError } from '../WalletError';

/** All that it takes to spend a link. It never enters the store, a route or a log. */
export interface ClaimLink {
  /** 16 bytes, in hex. */
  readonly secret: string;
  /** The funding is in this block or soon after it. */
  readonly startHeight: number;
}

const VERSION = 1;
const SECRET_OFFSET = 5;
const CHECKSUM_BYTES = 4;
/** Room for a whole chat message around the link. */
const MAX_TEXT_LENGTH = 10_000;

/** A start height is a multiple of this, so a scan does not show the node which block it is after. */
const START_STEP = 100;
/** A reorg can move the funding, but not by a day of blocks. */
const SEARCH_BLOCKS = START_STEP + 720;

const LINK = /(?:tacit:\/*|https?:\/\/[^\s/]+\/)claim\/?(?![\w/-])(?:\?[^\s#]*)?(?:#|%23)?/i;
/** 25 bytes in base 32. Mail programs may have wrapped the line. */
const CODE = /^(?:\s*[a-z2-7]){40}(?![a-z\d])/i;

export function startHeightFor(fundingHeight: number): number {
  return fundingHeight - (fundingHeight % START_STEP);
}

/** A scan that gets this far without finding the funding has a link that was never funded. */
export function searchEndOf({ startHeight }: ClaimLink): number {
  return startHeight + SEARCH_BLOCKS;
}

/** The code has only letters and digits, which no chat takes for formatting. */
export function formatClaimLink(
  { secret, startHeight }: ClaimLink,
  app: { linkOrigin?: string; scheme: string },
): string {
  const header = Uint8Array.of(VERSION, 0, 0, 0, 0);
  new DataView(header.buffer).setUint32(1, startHeight);
  const body = concatBytes(header, hexToBytes(secret));
  const code = base32nopad.encode(concatBytes(body, checksumOf(body))).toLowerCase();
  return `${app.linkOrigin ?? `${app.scheme}:/`}/claim#${code}`;
}

/** True for a damaged link too, so that it is reported as one. */
export function isClaimLink(text: string): boolean {
  const tidied = tidy(text.slice(0, MAX_TEXT_LENGTH));
  return !/^monero:/i.test(tidied) && LINK.test(tidied);
}

/** Takes the link with any text around it, or its code alone. */
export function parseClaimLink(text: string): ClaimLink {
  if (text.length > MAX_TEXT_LENGTH) throw new WalletError('linkInvalid');
  const tidied = tidy(text);
  if (tidied === '') throw new WalletError('linkMissing');
  const link = LINK.exec(tidied);
  const code = CODE.exec(link ? tidied.slice(link.index + link[0].length) : tidied)?.[0];
  if (!code) throw new WalletError('linkInvalid');

  const bytes = base32nopad.decode(code.replace(/\s/g, '').toUpperCase());
  const body = bytes.slice(0, -CHECKSUM_BYTES);
  if (bytesToHex(checksumOf(body)) !== bytesToHex(bytes.slice(-CHECKSUM_BYTES))) {
    throw new WalletError('linkInvalid');
  }
  if (body[0] !== VERSION) throw new WalletError('linkTooNew');
  return {
    secret: bytesToHex(body.slice(SECRET_OFFSET)),
    startHeight: new DataView(body.buffer).getUint32(1),
  };
}

function checksumOf(body: Uint8Array): Uint8Array {
  return sha256(body).slice(0, CHECKSUM_BYTES);
}

function tidy(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').trim();
}
