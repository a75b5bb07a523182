import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { keccak_256 } from '@noble/hashes/sha3.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { reduceToKey } from '../keys';
import { stretch, type KeyMath } from './KeyMath';
import type { Derivation } from './Seed';

const SECP256K1_ORDER = 0xfffffffffffffffffffffffffffffffebaaedce6af48a03bbfd25e8cd0364141n;
const HARDENED = 0x80000000;
/** m/44'/128'/0' */
const ACCOUNT = [44, 128, 0].map((step) => HARDENED + step);

const bytesOf = (text: string) => utf8ToBytes(text.normalize('NFKD'));

export async function bip39Key(
  words: readonly string[],
  passphrase: string,
  derivation: Derivation,
  math: KeyMath,
): Promise<string> {
  const [password, salt] = [bytesOf(words.join(' ')), bytesOf(`mnemonic${passphrase}`)];
  const master = await stretch(math, password, salt, { rounds: 2048, hash: 'sha512' });
  const key = derivation === 'trezor' ? slip10Key(master) : await bip32Key(master, math);
  return bytesToHex(reduceToKey(derivation === 'ledger' ? keccak_256(key) : key));
}

/** A node is a key of 32 bytes and then its chain code. */
const keyOf = (node: Uint8Array) => node.subarray(0, 32);
const hardenedName = (node: Uint8Array) => concatBytes(Uint8Array.of(0), keyOf(node));
const childOf = (node: Uint8Array, name: Uint8Array, step: number) =>
  hmac(sha512, node.subarray(32), concatBytes(name, numberToBytesBE(step, 4)));

/** SLIP-10 on ed25519, where every step is hardened. */
function slip10Key(master: Uint8Array): Uint8Array {
  let node = hmac(sha512, utf8ToBytes('ed25519 seed'), master);
  for (const step of ACCOUNT) node = childOf(node, hardenedName(node), step);
  return keyOf(node);
}

/** The account's first key. A library would compute a public key at each step, for a second in all. */
async function bip32Key(master: Uint8Array, math: KeyMath): Promise<Uint8Array> {
  let node = hmac(sha512, utf8ToBytes('Bitcoin seed'), master);
  for (const step of [...ACCOUNT, 0, 0]) {
    const secretKey = bytesToHex(keyOf(node));
    const name =
      step >= HARDENED
        ? hardenedName(node)
        : hexToBytes((await math.secp256k1PublicKey({ secretKey })).publicKey);
    const child = childOf(node, name, step);
    const sum = bytesToNumberBE(keyOf(child)) + bytesToNumberBE(keyOf(node));
    child.set(numberToBytesBE(sum % SECP256K1_ORDER, 32));
    node = child;
  }
  return keyOf(node);
}
