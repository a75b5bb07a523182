import { ed25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base58xmr } from '@scure/base';

import type { CoinRing } from '../../../../src/services/engine/walletCalls';
import { reduceToKey, viewKeyOf } from '../../../../src/monero/keys';
import type { FakeNode, FakeTransaction } from './FakeNode';

/** What the real engine keeps in a wallet's files. */
export interface MemoryWallet {
  address: string;
  spendKey: string;
  viewKey?: string;
  password: string;
  syncPassword: string;
  restoreHeight: number;
  height: number;
  /** The chain and the pool at the last sync. */
  seen: FakeTransaction[];
  /** Key images of other wallets' outputs. */
  watched?: string[];
  /** The transactions that it has seen with its spend key. */
  keyed?: Set<string>;
  rings?: CoinRing[];
}

const SUBADDRESS_PREFIX = 42;
const { BASE, Fn } = ed25519.Point;
const hashToScalar = (bytes: Uint8Array) => bytesToNumberLE(reduceToKey(keccak_256(bytes)));

/** The true address, so that it passes the parser. The node learns whose it is. */
export function addressOf(node: FakeNode, wallet: MemoryWallet, account: number, index: number) {
  const address =
    account === 0 && index === 0 ? wallet.address : subaddressOf(wallet, account, index);
  node.owners.set(address, { primary: wallet.address, account, index });
  return address;
}

function subaddressOf(wallet: MemoryWallet, account: number, index: number): string {
  const spendKey = hexToBytes(wallet.spendKey);
  const viewKey = bytesToNumberLE(hexToBytes(wallet.viewKey ?? viewKeyOf(wallet.spendKey)));
  const offset = hashToScalar(
    concatBytes(
      utf8ToBytes('SubAddr\0'),
      numberToBytesLE(viewKey, 32),
      numberToBytesLE(account, 4),
      numberToBytesLE(index, 4),
    ),
  );
  const secret = Fn.add(bytesToNumberLE(spendKey), offset);
  const body = concatBytes(
    Uint8Array.of(SUBADDRESS_PREFIX),
    BASE.multiply(secret).toBytes(),
    BASE.multiply(Fn.mul(secret, viewKey)).toBytes(),
  );
  return base58xmr.encode(concatBytes(body, keccak_256(body).subarray(0, 4)));
}
