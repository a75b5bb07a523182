import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { type Address, addressKind, parseAddress, publicKeysOf } from '../address';
import { INVISIBLE_MARKS } from '../invisibleMarks';
import { reduceToKey, viewKeyOf } from '../keys';
import type { KeyMath } from '../seed/KeyMath';
import type { Seed, SpendingSeed } from '../seed/Seed';
import { hasCode, WalletError } from '../WalletError';

/** As typed. Any may be empty. */
export interface TypedKeys {
  readonly address: string;
  readonly spendKey: string;
  readonly viewKey: string;
}

type AddressMath = Pick<KeyMath, 'primaryAddress' | 'checkAddress'>;

const WORDLESS = { words: [], passphrase: '', derivation: null } as const;

/** The secret of a wallet that comes without words. */
export function seedOfKeys(spendKey: string, viewKey = viewKeyOf(spendKey)): SpendingSeed {
  const ownViewKey = viewKey !== viewKeyOf(spendKey) && { viewKey };
  return { type: 'keys', scheme: 'keys', ...WORDLESS, spendKey, ...ownViewKey };
}

export function watchOnlySeed(publicSpendKey: string, viewKey: string): Seed {
  return { type: 'watchOnly', scheme: 'watchOnly', ...WORDLESS, publicSpendKey, viewKey };
}

const withoutLabel = (typed: string) => typed.slice(typed.lastIndexOf(':') + 1);

/** Lower-case hex. Null for a blank, and for the zeros that a watch-only wallet shows. */
export function parseKey(typed: string): string | null {
  const text = withoutLabel(typed).replace(/\s/g, '').replace(INVISIBLE_MARKS, '').toLowerCase();
  if (text === '') return null;
  const key = /^(?:0x)?([0-9a-f]{64})$/.exec(text)?.[1];
  if (key === undefined) throw new WalletError('keyMalformed');
  return /^0+$/.test(key) ? null : key;
}

/** Null for a blank. */
export function parseOwnAddress(typed: string): Address | null {
  if (typed.trim() === '') return null;
  try {
    return parseAddress(withoutLabel(typed));
  } catch (error) {
    throw hasCode(error, 'addressNetwork') ? new WalletError('walletOtherNetwork') : error;
  }
}

/** Each key is known by what it fits, so the two may come in either order. */
export async function fitKeys(typed: TypedKeys, math: AddressMath): Promise<Seed> {
  const address = parseOwnAddress(typed.address);
  const [first, second] = [parseKey(typed.spendKey), parseKey(typed.viewKey)];
  const given = [first, second].filter((key) => key !== null);
  if (given.length === 0) throw new WalletError('keysMissing');
  if (address) return fitToAddress(given, address, math);

  if (first === null) throw new WalletError('watchOnlyNeedsAddress');
  if (second === null || second === viewKeyOf(first)) return seedOfKeys(asSecret(first));
  if (first === viewKeyOf(second)) return seedOfKeys(asSecret(second));
  // Any two keys make some wallet, so nothing else would catch a slip in one.
  throw new WalletError('keysNeedAddress');
}

const reduced = (key: string) => bytesToHex(reduceToKey(hexToBytes(key)));

/** Wallets write secret keys reduced, and only 1 in 16 public keys and ids happens to be. */
function asSecret(key: string): string {
  if (reduced(key) !== key) throw new WalletError('keyNotSecret');
  return key;
}

async function fitToAddress(keys: string[], address: Address, math: AddressMath): Promise<Seed> {
  if (addressKind(address) === 'subaddress') throw new WalletError('keysSubaddress');
  const wanted = publicKeysOf(address);
  if (keys.some((key) => key === wanted.spend || key === wanted.view)) {
    throw new WalletError('keyNotSecret');
  }
  const publicKeyOf = async (spendKey: string) =>
    publicKeysOf((await math.primaryAddress({ spendKey })).address).spend;
  const secrets = keys.map(reduced);
  if (secrets.some((key) => /^0+$/.test(key))) throw new WalletError('keyNotSecret');
  const found = await Promise.all(secrets.map(publicKeyOf));
  if (found.some((key) => key !== wanted.spend && key !== wanted.view)) {
    throw new WalletError('keysMismatch');
  }

  const spendKey = secrets[found.indexOf(wanted.spend)];
  const ownViewKey = secrets[found.indexOf(wanted.view)];
  if (spendKey === undefined) {
    // No key vouches for the address's other half.
    await math.checkAddress({ address });
    return watchOnlySeed(wanted.spend, ownViewKey ?? '');
  }
  const viewKey = ownViewKey ?? viewKeyOf(spendKey);
  if ((await publicKeyOf(viewKey)) !== wanted.view) throw new WalletError('keysNeedViewKey');
  return seedOfKeys(spendKey, viewKey);
}
