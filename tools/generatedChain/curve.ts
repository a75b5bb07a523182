import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';

import { keccak, type Part } from './bytes';

export const { Point } = ed25519;
export const { BASE, Fn, Fp } = Point;

/** The generator that commitments multiply by the amount. */
export const AMOUNT_GENERATOR = Point.fromHex(
  '8b655970153799af2aeadc9ff1add0ea6c7251d54154cfa92c173a0dd39c1f94',
).precompute(4);

const MONTGOMERY_A = 486662n;

export const scalarBytes = (scalar: bigint) => Buffer.from(numberToBytesLE(scalar, 32));

export const hashToScalar = (...parts: Part[]) => Fn.create(bytesToNumberLE(keccak(...parts)));

export const publicKeyOf = (scalar: bigint) => Buffer.from(BASE.multiplyUnsafe(scalar).toBytes());

/** Monero's map from a hash to the curve, which is Elligator 2 with its own choice of signs. */
export function hashToPoint(bytes: Uint8Array) {
  const doubledSquare = Fp.mul(2n, Fp.sqr(Fp.create(bytesToNumberLE(keccak(bytes)))));
  const denominator = Fp.add(doubledSquare, 1n);
  const onCurve = Fp.sub(Fp.sqr(denominator), Fp.mul(MONTGOMERY_A ** 2n, doubledSquare));
  const isSquare = Fp.pow(Fp.mul(denominator, onCurve), (Fp.ORDER - 1n) / 2n) === 1n;
  const numerator = Fp.neg(Fp.mul(MONTGOMERY_A, isSquare ? doubledSquare : 1n));
  const y = Fp.div(Fp.sub(numerator, denominator), Fp.add(numerator, denominator));
  return Point.fromBytes(scalarBytes(isSquare ? y : y + 2n ** 255n)).clearCofactor();
}
