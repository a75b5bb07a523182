import { createCipheriv, createHash, type Cipheriv } from 'node:crypto';

import { keccak_256 } from '@noble/hashes/sha3.js';

export type Part = Uint8Array | number[];

export function join(...parts: Part[]): Buffer {
  return Buffer.concat(parts.map((part) => (Array.isArray(part) ? Uint8Array.from(part) : part)));
}

export function keccak(...parts: Part[]): Buffer {
  return Buffer.from(keccak_256(join(...parts)));
}

export function varint(value: number | bigint): number[] {
  const bytes = [];
  // No number in a generated chain passes 2^53.
  let rest = Number(value);
  for (; rest >= 0x80; rest = Math.floor(rest / 0x80)) bytes.push((rest % 0x80) | 0x80);
  bytes.push(rest);
  return bytes;
}

export function uint64(value: number | bigint): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes;
}

const STOCK = Buffer.alloc(1 << 16);

/** The same seed gives the same chain. */
export class SeededRandom {
  private readonly cipher: Cipheriv;
  private stock = Buffer.alloc(0);
  private used = 0;

  constructor(seed: string) {
    const key = createHash('sha256').update(seed).digest();
    this.cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  bytes(count: number): Buffer {
    const start = this.take(count);
    return this.stock.subarray(start, start + count);
  }

  /** From 0 up to 1. */
  fraction(): number {
    const start = this.take(4);
    return this.stock.readUInt32LE(start) / 2 ** 32;
  }

  below(limit: number): number {
    return Math.floor(this.fraction() * limit);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }

  private take(count: number): number {
    if (this.used + count > this.stock.length) {
      this.stock = this.cipher.update(STOCK);
      this.used = 0;
    }
    this.used += count;
    return this.used - count;
  }
}
