import { writeFileSync } from 'node:fs';

import { ED25519_TORSION_SUBGROUP } from '@noble/curves/ed25519.js';

import { join, SeededRandom, varint } from '../generatedChain/bytes';
import { Crowd } from '../generatedChain/Crowd';
import { Fn, Fp, hashToScalar, Point, scalarBytes } from '../generatedChain/curve';
import { encodeTransaction, extraFields } from '../generatedChain/encodeTransaction';
import type { Transaction } from '../generatedChain/encodeTransaction';

const TRANSACTIONS_PER_BLOCK = 40;
const MAINNET_OUTPUTS = 100_000_000;

const viewKeyOf = (scalar: bigint) => scalarBytes(scalar).toString('hex');

export const ordinaryViewKeys = (count: number) =>
  Array.from({ length: count }, (_, wallet) => viewKeyOf(hashToScalar([wallet])));

/** Both ends of their range, and each seam between the ways that the sieve takes with a key. */
export function oddViewKeys(): string[] {
  const overhang = Fn.ORDER - 2n ** 252n;
  const seams = [overhang + 1n, 2n ** 251n, 2n ** 252n].flatMap((seam) => [seam - 1n, seam]);
  return [0n, 1n, ...seams, Fn.ORDER - 1n].map(viewKeyOf);
}

const crowdOf = (random: SeededRandom, viewTags: boolean) =>
  new Crowd(random, () => MAINNET_OUTPUTS, viewTags);

/** Strangers' transactions in mainnet's shape, with a coinbase for each block's worth. */
export function ordinaryTransactions(count: number, viewTags: boolean): Transaction[] {
  const crowd = crowdOf(new SeededRandom(`sieve ${process.env.BENCH_SEED ?? ''}`), viewTags);
  return Array.from({ length: count }, (_, position) =>
    position % (TRANSACTIONS_PER_BLOCK + 1) === 0 ? crowd.coinbase() : crowd.transaction(),
  );
}

/**
 * Keys of small order, of mixed order, not reduced, and off the curve, among ordinary ones. Each is
 * once a transaction's key and once an output's. With no view tags, every result shows.
 */
export function oddTransactions(): Transaction[] {
  const random = new SeededRandom('odd keys');
  const crowd = crowdOf(random, false);
  const torsion = ED25519_TORSION_SUBGROUP.map((hex) => Point.fromHex(hex));
  const smallNumbers = Array.from({ length: 19 }, (_, number) => BigInt(number));
  const keys = [
    ...torsion.map((point) => point.toBytes()),
    ...torsion.map((point) => point.add(Point.fromBytes(crowd.point())).toBytes()),
    ...[Fp.ORDER - 1n, ...smallNumbers, ...smallNumbers.map((number) => Fp.ORDER + number)]
      .flatMap((y) => [y, y + 2n ** 255n])
      .map(scalarBytes),
    ...Array.from({ length: 40 }, () => random.bytes(32)),
  ];
  const withOutputs = (count: number, key: Uint8Array): Transaction => ({
    inputs: [],
    outputs: Array.from({ length: count }, () => crowd.output()),
    extra: extraFields.key(key),
  });
  return [
    ...keys.flatMap((key) => [
      withOutputs(1, key),
      { ...withOutputs(0, crowd.point()), outputs: [{ ...crowd.output(), key }] },
    ]),
    ...[crowd.point(), scalarBytes(1n)].map((key) => withOutputs(150, key)),
  ];
}

/** In the form that probe.cpp reads. */
export function writeTransactions(file: string, transactions: Transaction[]): string {
  const blobs = transactions.map(encodeTransaction);
  writeFileSync(file, join(...blobs.flatMap((blob) => [varint(blob.length), blob])));
  return file;
}
