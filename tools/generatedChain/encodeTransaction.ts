import { join, varint, type Part } from './bytes';

export interface Input {
  /** Indices among the chain's outputs of this amount, in rising order. */
  ring: number[];
  keyImage: Uint8Array;
  /** Only before RingCT. */
  amount?: bigint;
}

export interface Output {
  key: Uint8Array;
  viewTag?: number;
  amount: bigint;
  hiddenAmount: Uint8Array;
  commitment: Uint8Array;
  /** Its index on the chain, once it is mined. */
  globalIndex?: number;
}

export interface Transaction {
  inputs: Input[];
  outputs: Output[];
  extra: Buffer;
  /** In the format from before RingCT, with amounts in the clear. */
  legacy?: boolean;
  /** A height, or seconds since 1970, before which its outputs cannot be spent. */
  unlockTime?: bigint;
}

export const FEE = 30_000_000n;
const COINBASE_LOCK = 60;
const BULLETPROOF_PLUS = 6;

export const extraFields = {
  key: (key: Uint8Array) => join([1], key),
  nonce: (nonce: Part) => join([2], varint(nonce.length), nonce),
  additionalKeys: (keys: Uint8Array[]) => join([4], varint(keys.length), ...keys),
};

function encodeInput({ ring, keyImage, amount = 0n }: Input): Part[] {
  const bytes = [2, ...varint(amount), ring.length];
  ring.forEach((index, member) => bytes.push(...varint(index - (ring[member - 1] ?? 0))));
  return [bytes, keyImage];
}

function encodeOutputs({ outputs, extra }: Transaction, amountsShow: boolean): Part[] {
  const encoded = outputs.flatMap(({ key, viewTag, amount }) => [
    [...varint(amountsShow ? amount : 0), viewTag === undefined ? 2 : 3],
    key,
    viewTag === undefined ? [] : [viewTag],
  ]);
  return [varint(outputs.length), ...encoded, varint(extra.length), extra];
}

/** Pruned, as nodes send it to wallets: without proofs and signatures. */
export function encodeTransaction(transaction: Transaction): Buffer {
  const { inputs, outputs, legacy = false, unlockTime = 0n } = transaction;
  const prefix = [
    [legacy ? 1 : 2, ...varint(unlockTime), ...varint(inputs.length)],
    ...inputs.flatMap(encodeInput),
    ...encodeOutputs(transaction, legacy),
  ];
  if (legacy) return join(...prefix);
  return join(
    ...prefix,
    [BULLETPROOF_PLUS, ...varint(FEE)],
    ...outputs.map((output) => output.hiddenAmount),
    ...outputs.map((output) => output.commitment),
  );
}

/** All but the last byte, which says that it has no RingCT part. */
export function encodeCoinbasePrefix(transaction: Transaction, height: number): Buffer {
  const start = [2, ...varint(height + COINBASE_LOCK), 1, 0xff, ...varint(height)];
  return join(start, ...encodeOutputs(transaction, true));
}
