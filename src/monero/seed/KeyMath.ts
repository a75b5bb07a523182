import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { Address } from '../address';
import type { WalletKeys } from './Seed';

/** The slow steps on the way to a key. The engine does them, since each takes Hermes up to a second. */
export interface KeyMath {
  /** PBKDF2, with one block of the hash as its result. The password, salt and key are hex. */
  stretchKey(params: {
    password: string;
    salt: string;
    rounds: number;
    hash: 'sha256' | 'sha512';
  }): Promise<{ key: string }>;
  /** Compressed, as BIP32 hashes it. */
  secp256k1PublicKey(params: { secretKey: string }): Promise<{ publicKey: string }>;
  /** Monero's passphrase, which takes CryptoNight. */
  applySeedOffset(params: { spendKey: string; passphrase: string }): Promise<{ spendKey: string }>;
  /** Rejects with `addressUnusable` for a key that is not sound, as building a payment does. */
  checkAddress(params: { address: string }): Promise<void>;
  primaryAddress(params: WalletKeys): Promise<{ address: Address }>;
}

export type Stretcher = Pick<KeyMath, 'stretchKey'>;

export async function stretch(
  math: Stretcher,
  password: Uint8Array,
  salt: Uint8Array,
  cost: { rounds: number; hash: 'sha256' | 'sha512' },
): Promise<Uint8Array> {
  const params = { password: bytesToHex(password), salt: bytesToHex(salt), ...cost };
  return hexToBytes((await math.stretchKey(params)).key);
}
