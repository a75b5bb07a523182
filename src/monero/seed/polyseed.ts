import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { WalletError } from '../WalletError';
import { reduceToKey } from '../keys';
import { stretch, type Stretcher } from './KeyMath';
import { withoutAccents } from './typedWords';
import type { ListedWord, WordList } from './WordList';

/** November 2021, in seconds: no Polyseed is older. */
export const POLYSEED_EPOCH = 1635768000;
export const POLYSEED_ENTROPY_BYTES = 19;

const MONTH_SECONDS = 2629746;
const LAST_MONTH = 1023;
const ENCRYPTED = 0b10000;
const DATA_WORDS = 15;
const KDF = { rounds: 10000, hash: 'sha256' } as const;

export interface Polyseed {
  /** 150 bits. */
  readonly secret: bigint;
  /** Months since the epoch. */
  readonly month: number;
  readonly features: number;
}

export const isEncrypted = (seed: Polyseed) => (seed.features & ENCRYPTED) !== 0;
export const birthdayOf = (seed: Polyseed) => POLYSEED_EPOCH + seed.month * MONTH_SECONDS;

export function newPolyseed(entropy: Uint8Array, createdAt: number): Polyseed {
  if (entropy.length !== POLYSEED_ENTROPY_BYTES) throw new WalletError('unexpected');
  const month = Math.floor((createdAt - POLYSEED_EPOCH) / MONTH_SECONDS);
  // A time that the format cannot hold becomes the earliest, which starts no scan late.
  return {
    secret: secretFromBytes(entropy),
    month: month >= 0 && month <= LAST_MONTH ? month : 0,
    features: 0,
  };
}

/** After the check word, each word holds 10 bits of the secret and one of features and month. */
export function encodePolyseed({ secret, month, features }: Polyseed): number[] {
  const extra = (features << 10) | month;
  const data = Array.from({ length: DATA_WORDS }, (_, position) => {
    const remaining = DATA_WORDS - 1 - position;
    const share = Number((secret >> BigInt(10 * remaining)) & 0x3ffn);
    return (share << 1) | ((extra >> remaining) & 1);
  });
  return [evaluate([0, ...data]), ...data];
}

export function decodePolyseed(indices: readonly number[]): Polyseed {
  if (evaluate(indices) !== 0) throw new WalletError('seedChecksum');
  let secret = 0n;
  let extra = 0;
  for (const index of indices.slice(1)) {
    secret = (secret << 10n) | BigInt(index >> 1);
    extra = (extra << 1) | (index & 1);
  }
  const features = extra >> 10;
  if ((features & ~ENCRYPTED) !== 0) throw new WalletError('seedUnsupported');
  return { secret, month: extra & LAST_MONTH, features };
}

/** Any passphrase gives some seed: the format cannot tell a wrong one. */
export async function decryptPolyseed(
  seed: Polyseed,
  passphrase: string,
  math: Stretcher,
): Promise<Polyseed> {
  const salt = concatBytes(utf8ToBytes('POLYSEED mask'), Uint8Array.of(0, 0xff, 0xff));
  const mask = await stretch(math, utf8ToBytes(passphrase.normalize('NFKD')), salt, KDF);
  return {
    ...seed,
    secret: seed.secret ^ secretFromBytes(mask),
    features: seed.features & ~ENCRYPTED,
  };
}

export async function polyseedKey(
  { secret, month, features }: Polyseed,
  math: Stretcher,
): Promise<string> {
  const salt = new Uint8Array(32);
  salt.set(utf8ToBytes('POLYSEED key'));
  salt.fill(0xff, 13, 16);
  // The coin's id at offset 16 is zero for Monero.
  const fields = new DataView(salt.buffer);
  fields.setUint32(20, month, true);
  fields.setUint32(24, features, true);
  const password = concatBytes(
    numberToBytesBE(secret >> 6n, 18),
    Uint8Array.of(Number(secret & 0x3fn)),
  );
  return bytesToHex(reduceToKey(await stretch(math, password, salt, KDF)));
}

const RESORTED_LANGUAGES = ['Japanese', 'Spanish', 'Czech'];

/** Polyseed sorts three of BIP39's lists anew: by code point, and with accents ignored. */
export function polyseedIndices(list: WordList, words: readonly ListedWord[]): number[] {
  if (!RESORTED_LANGUAGES.includes(list.language)) return words.map(({ index }) => index);
  const keys = withoutAccents(list.words.join(' ')).normalize('NFKD').split(' ');
  const sorted = [...keys].sort();
  return words.map(({ index }) => sorted.indexOf(keys[index] ?? ''));
}

/** 18 whole bytes, and the low 6 bits of the next. */
function secretFromBytes(bytes: Uint8Array): bigint {
  return (bytesToNumberBE(bytes.subarray(0, 18)) << 6n) | BigInt((bytes[18] ?? 0) & 0x3f);
}

/** The words as a polynomial over GF(2048), modulo x^11 + x^2 + 1, at x = 2. */
function evaluate(coefficients: readonly number[]): number {
  return coefficients.reduceRight((sum, next) => (sum << 1) ^ (sum & 0x400 ? 0x805 : 0) ^ next, 0);
}
