import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { hexToBytes } from '@noble/hashes/utils.js';

import { type Address, standardAddress } from './address';

const { BASE, Fn } = ed25519.Point;

/** Reads little-endian bytes modulo the group order, which makes them a secret key. */
export function reduceToKey(bytes: Uint8Array): Uint8Array {
  return numberToBytesLE(Fn.create(bytesToNumberLE(bytes)), Fn.BYTES);
}

/** The view key is the hash of the spend key, so the spend key alone fixes the address. */
export function primaryAddressOf(spendKeyHex: string): Address {
  const spendKey = hexToBytes(spendKeyHex);
  return standardAddress(publicKeyOf(spendKey), publicKeyOf(reduceToKey(keccak_256(spendKey))));
}

function publicKeyOf(secretKey: Uint8Array): Uint8Array {
  return BASE.multiply(bytesToNumberLE(secretKey)).toBytes();
}
