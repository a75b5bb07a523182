// Tells picked files apart by their contents, since a phone's picker gives no names to trust.
import { base64 } from '@scure/base';
import { type UnzipFileInfo, unzipSync } from 'fflate';
import { MAX_PHRASE_LENGTH } from '../seed/typedWords';
import { WalletError } from '../WalletError';

/** Still encrypted. */
export interface WalletFile {
  readonly keys: Uint8Array;
  readonly cache: Uint8Array | null;
}

export type PickedWallet = { form: 'file'; file: WalletFile } | { form: 'text'; text: string };

const LIMIT_MEGABYTES = 100;
/** A cache has 32 bytes for each block since the wallet's first payment, 8 MB a year. */
export const MAX_WALLET_FILE_BYTES = LIMIT_MEGABYTES * 1_000_000;
export const walletFileTooLarge = () =>
  new WalletError('walletFileTooLarge', { limit: LIMIT_MEGABYTES });

/** A keys file has about 2 kB, and a new wallet's cache 400. */
const KEYS_BYTES = { least: 200, most: 32_000 };
const MOST_ZIP_ENTRIES = 32;
const NONCE_BYTES = 8;
const PEM = /^\s*-----BEGIN MoneroAsciiDataV1-----([^]*?)(-----END|$)/;

/** `earlier` is what was picked before, so that a cache can follow its keys. */
export function readPickedFiles(
  picked: readonly Uint8Array[],
  earlier: WalletFile | null = null,
): PickedWallet {
  const files = picked.flatMap((bytes) => (isZip(bytes) ? unzip(bytes) : [bytes])).map(withoutPem);
  const [first, second, ...others] = files
    .filter(isEncrypted)
    .sort((one, other) => one.length - other.length);
  if (!first) {
    const text = files.length === 1 && files[0] && textIn(files[0]);
    if (!text) throw new WalletError('walletFileUnknown');
    return { form: 'text', text };
  }
  if (others.length > 0) throw new WalletError('walletSeveral');
  if (first.length <= KEYS_BYTES.most) {
    return { form: 'file', file: { keys: first, cache: second ?? null } };
  }
  if (!earlier || second) throw new WalletError('walletFileUnknown');
  return { form: 'file', file: { keys: earlier.keys, cache: first } };
}

/**
 * The passwords that the user may mean. Monerujo's has 52 capitals and digits in groups of four, and
 * Monerujo takes it in any case and spacing.
 */
export function passwordsFor(typed: string): string[] {
  const squeezed = typed.replace(/[\s-]/g, '').toUpperCase();
  const grouped = /^[0-9A-Z]{52}$/.test(squeezed) && squeezed.replace(/(.{4})(?!$)/g, '$1 ');
  return [...new Set([typed, grouped || typed, typed.trim()])];
}

const isZip = (bytes: Uint8Array) => [0x50, 0x4b, 3, 4].every((byte, at) => bytes[at] === byte);

function unzip(zip: Uint8Array): Uint8Array[] {
  let [entries, total] = [0, 0];
  const filter = ({ name, size, originalSize }: UnzipFileInfo) => {
    if (++entries > MOST_ZIP_ENTRIES) throw new WalletError('walletFileUnknown');
    // macOS adds a hidden twin of each file, and a wallet's background files cannot spend.
    if (originalSize === 0 || /(^|\/)\.|\.background(\.keys)?$/.test(name)) return false;
    if ((total += Math.max(size, originalSize)) > MAX_WALLET_FILE_BYTES) throw walletFileTooLarge();
    return true;
  };
  try {
    return Object.values(unzipSync(zip, { filter }));
  } catch (error) {
    throw error instanceof WalletError ? error : new WalletError('walletFileCut');
  }
}

/** Monero's `export-format ascii` writes a keys file so. */
function withoutPem(bytes: Uint8Array): Uint8Array {
  const [, digits, end] = PEM.exec(textIn(bytes, KEYS_BYTES.most) ?? '') ?? [];
  if (digits === undefined) return bytes;
  try {
    if (end) return base64.decode(digits.replace(/\s/g, ''));
  } catch {}
  throw new WalletError('walletFileCut');
}

/** Both of a wallet's files are a nonce, the length of the rest, and the rest. */
function isEncrypted(bytes: Uint8Array): boolean {
  let length = 0;
  for (let place = 0; place < 4; place++) {
    const byte = bytes[NONCE_BYTES + place];
    if (byte === undefined) return false;
    length += (byte & 0x7f) * 128 ** place;
    if (byte >= 0x80) continue;
    const rest = bytes.length - NONCE_BYTES - place - 1;
    if (length < KEYS_BYTES.least || rest > length || textIn(bytes) !== null) return false;
    if (rest < length) throw new WalletError('walletFileCut');
    return true;
  }
  return false;
}

/** Null for what is not a short text in UTF-8. */
function textIn(bytes: Uint8Array, limit = MAX_PHRASE_LENGTH): string | null {
  if (bytes.length > limit) return null;
  const text = new TextDecoder().decode(bytes);
  return /[\0\ufffd]/.test(text) ? null : text;
}
