import { createECDH, pbkdf2Sync } from 'node:crypto';
import { primaryAddressOf } from '../../src/monero/keys';
import type { KeyMath } from '../../src/monero/seed/KeyMath';

const bytes = (hex: string) => Buffer.from(hex, 'hex');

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
  primaryAddress: async ({ spendKey }) => ({ address: primaryAddressOf(spendKey) }),
};
