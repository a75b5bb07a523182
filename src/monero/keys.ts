import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { type Address, standardAddress } from './address';

const { BASE, Fn } = ed25519.Point;

/** Reads little-endian bytes modulo the group order, which makes them a secret key. */
export function reduceToKey(bytes: Uint8Array): Uint8Array {
  return numberToBytesLE(Fn.create(bytesToNumberLE(bytes)), Fn.BYTES);
}

/** Every seed's view key is the hash of its spend key. Both are hex. */
export const viewKeyOf = (spendKey: string) =>
  bytesToHex(reduceToKey(keccak_256(hexToBytes(spendKey))));

export function primaryAddressOf(spendKey: string, viewKey = viewKeyOf(spendKey)): Address {
  return standardAddress(publicKeyOf(spendKey), publicKeyOf(viewKey));
}

function publicKeyOf(secretKey: string): Uint8Array {
  return BASE.multiply(bytesToNumberLE(hexToBytes(secretKey))).toBytes();
}
