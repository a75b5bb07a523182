import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { type Address, standardAddress } from './address';
import type { WalletKeys } from './seed/Seed';

const { BASE, Fn } = ed25519.Point;

/** Reads little-endian bytes modulo the group order, which makes them a secret key. */
export function reduceToKey(bytes: Uint8Array): Uint8Array {
  return numberToBytesLE(Fn.create(bytesToNumberLE(bytes)), Fn.BYTES);
}

/** Every seed's view key is the hash of its spend key. Both are hex. */
export const viewKeyOf = (spendKey: string) =>
  bytesToHex(reduceToKey(keccak_256(hexToBytes(spendKey))));

export const viewKeyIn = (keys: WalletKeys) =>
  keys.spendKey === undefined ? keys.viewKey : (keys.viewKey ?? viewKeyOf(keys.spendKey));

/** Of a seed, the part that the engine may see. */
export const keysIn = (keys: WalletKeys): WalletKeys =>
  keys.spendKey === undefined
    ? { viewKey: keys.viewKey, publicSpendKey: keys.publicSpendKey }
    : { spendKey: keys.spendKey, viewKey: keys.viewKey };

export const addressOfKeys = (keys: WalletKeys): Address =>
  standardAddress(
    keys.spendKey === undefined ? hexToBytes(keys.publicSpendKey) : publicKeyOf(keys.spendKey),
    publicKeyOf(viewKeyIn(keys)),
  );

export const primaryAddressOf = (spendKey: string, viewKey?: string) =>
  addressOfKeys({ spendKey, viewKey });

function publicKeyOf(secretKey: string): Uint8Array {
  return BASE.multiply(bytesToNumberLE(hexToBytes(secretKey))).toBytes();
}
