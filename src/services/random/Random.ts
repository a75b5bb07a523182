import { bytesToHex } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

/** Must be the operating system's generator. */
export type RandomBytes = (count: number) => Promise<Uint8Array>;

export interface Random {
  bytes: RandomBytes;
  /** `count` bytes, in hex. */
  hex(count: number): Promise<string>;
  id(): Promise<string>;
}

export function createRandom(bytes: RandomBytes): Random {
  return {
    bytes,
    hex: async (count) => bytesToHex(await bytes(count)),
    // Left to itself, the library would draw from Math.random.
    id: async () => uuid.v4({ random: Array.from(await bytes(16)) }) as string,
  };
}
