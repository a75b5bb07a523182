import { createHmac } from 'node:crypto';

import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';

import { Fn } from '../../tools/generatedChain/curve';

const hmac = (key: Buffer, ...parts: Buffer[]) =>
  createHmac('sha512', key).update(Buffer.concat(parts)).digest();

/** Of the link that a wallet funds with this first input, as docs/links.md derives them. */
export function linkKeysOf(makersKey: string, firstInput: Buffer) {
  const digest = hmac(
    Buffer.from(makersKey, 'hex'),
    Buffer.from('Tacit link secret 1'),
    firstInput,
  );
  const secret = digest.subarray(0, 16);
  const scalar = Fn.create(bytesToNumberLE(hmac(secret, Buffer.from('Tacit link key 1'))));
  return { secret, scalar, spendKey: Buffer.from(numberToBytesLE(scalar, 32)).toString('hex') };
}
