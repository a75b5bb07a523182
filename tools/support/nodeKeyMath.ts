import { createECDH, pbkdf2Sync } from 'node:crypto';
import { ed25519 } from '@noble/curves/ed25519.js';
import { base58xmr } from '@scure/base';
import { addressOfKeys } from '../../src/monero/keys';
import type { KeyMath } from '../../src/monero/seed/KeyMath';
import { WalletError } from '../../src/monero/WalletError';

const bytes = (hex: string) => Buffer.from(hex, 'hex');

function isSoundKey(key: Uint8Array): boolean {
  try {
    const point = ed25519.Point.fromBytes(key);
    return !point.is0() && point.isTorsionFree();
  } catch {
    return false;
  }
}

/** What Node can do without the engine. */
export const nodeKeyMath: Omit<KeyMath, 'applySeedOffset'> = {
  async stretchKey({ password, salt, rounds, hash }) {
    const length = hash === 'sha256' ? 32 : 64;
    return { key: pbkdf2Sync(bytes(password), bytes(salt), rounds, length, hash).toString('hex') };
  },
  async secp256k1PublicKey({ secretKey }) {
    const pair = createECDH('secp256k1');
    pair.setPrivateKey(bytes(secretKey));
    return { publicKey: pair.getPublicKey('hex', 'compressed') };
  },
  async checkAddress({ address }) {
    const body = base58xmr.decode(address);
    const keys = [body.subarray(1, 33), body.subarray(33, 65)];
    if (!keys.every(isSoundKey)) throw new WalletError('addressUnusable');
  },
  primaryAddress: async (keys) => ({ address: addressOfKeys(keys) }),
};
