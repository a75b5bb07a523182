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
/** 25 bytes in base 32 that start a word, perhaps on wrapped lines. Versions up to 7 start with "a". */
const CODE = /(?:^|%23|[^a-z\d])(?=(a(?:\s*[a-z2-7]){39})(?![a-z\d]))/gi;
/** How a mail's reply starts each line. */
const QUOTING = /^[ \t>]+/gm;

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
  return !/^monero:/i.test(tidied) && (LINK.test(tidied) || bodiesIn(tidied).length > 0);
}

/** Finds the code in any text by its checksum, so a preview or a cut copy beside it does no harm. */
export function parseClaimLink(text: string): ClaimLink {
  if (text.length > MAX_TEXT_LENGTH) throw new WalletError('linkInvalid');
  const tidied = tidy(text);
  if (tidied === '') throw new WalletError('linkMissing');
  const [body, second] = bodiesIn(tidied);
  if (!body) throw new WalletError('linkInvalid');
  if (second) throw new WalletError('linkSeveral');
  if (body[0] !== VERSION) throw new WalletError('linkTooNew');
  return {
    secret: bytesToHex(body.slice(SECRET_OFFSET)),
    startHeight: new DataView(body.buffer).getUint32(1),
  };
}

/** Of the codes whose checksum holds, each once. */
function bodiesIn(text: string): Uint8Array[] {
  const codes = [...text.matchAll(CODE)].map(([, code = '']) =>
    code.replace(/\s/g, '').toUpperCase(),
  );
  return [...new Set(codes)].flatMap((code) => {
    const bytes = base32nopad.decode(code);
    const body = bytes.slice(0, -CHECKSUM_BYTES);
    return bytesToHex(checksumOf(body)) === bytesToHex(bytes.slice(-CHECKSUM_BYTES)) ? [body] : [];
  });
}

function checksumOf(body: Uint8Array): Uint8Array {
  return sha256(body).slice(0, CHECKSUM_BYTES);
}

function tidy(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(QUOTING, '').trim();
}
