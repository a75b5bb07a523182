import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { HDKey } from '@scure/bip32';
import { mnemonicToSeed } from '@scure/bip39';
import { WalletError } from '../WalletError';
import { reduceToKey } from '../keys';
import type { Derivation } from './Seed';

export async function bip39Key(
  words: readonly string[],
  passphrase: string,
  derivation: Derivation,
): Promise<string> {
  const master = await mnemonicToSeed(words.join(' '), passphrase);
  return bytesToHex(reduceToKey(derive(master, derivation)));
}

function derive(master: Uint8Array, derivation: Derivation): Uint8Array {
  if (derivation === 'trezor') return slip10Key(master, [44, 128, 0]);
  const { privateKey } = HDKey.fromMasterSeed(master).derive("m/44'/128'/0'/0/0");
  if (!privateKey) throw new WalletError('unexpected');
  return derivation === 'ledger' ? keccak_256(privateKey) : privateKey;
}

/** SLIP-10 on ed25519, where every step is hardened. */
function slip10Key(master: Uint8Array, path: readonly number[]): Uint8Array {
  let node = hmac(sha512, utf8ToBytes('ed25519 seed'), master);
  for (const step of path) {
    const hardened = Uint8Array.of(0x80, 0, 0, step);
    const data = concatBytes(Uint8Array.of(0), node.subarray(0, 32), hardened);
    node = hmac(sha512, node.subarray(32), data);
  }
  return node.subarray(0, 32);
}
