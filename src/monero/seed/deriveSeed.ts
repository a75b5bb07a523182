import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { WalletError } from '../WalletError';
import { bip39Key } from './bip39';
import type { KeyMath } from './KeyMath';
import { decryptPolyseed, encodePolyseed, newPolyseed, polyseedKey } from './polyseed';
import { needsPassphrase, type Phrase } from './readPhrase';
import type { Derivation, SpendingSeed } from './Seed';

export interface SeedOptions {
  /** Taken as typed: spaces and capitals count. */
  readonly passphrase: string;
  /** Read for BIP39 alone. */
  readonly derivation: Derivation;
}

export async function deriveSeed(
  phrase: Phrase,
  { passphrase, derivation }: SeedOptions,
  math: KeyMath,
): Promise<SpendingSeed> {
  const { type, scheme, words } = phrase;
  const seed = { type, scheme, words, passphrase, derivation: null };
  if (phrase.scheme === 'bip39') {
    return { ...seed, derivation, spendKey: await bip39Key(words, passphrase, derivation, math) };
  }
  if (phrase.scheme === 'polyseed' && needsPassphrase(phrase)) {
    if (passphrase === '') throw new WalletError('seedPassphraseNeeded');
    const decrypted = await decryptPolyseed(phrase.polyseed, passphrase, math);
    return { ...seed, spendKey: await polyseedKey(decrypted, math) };
  }
  const spendKey =
    phrase.scheme === 'monero' ? phrase.key : await polyseedKey(phrase.polyseed, math);
  if (passphrase === '') return { ...seed, spendKey };
  return { ...seed, spendKey: (await math.applySeedOffset({ spendKey, passphrase })).spendKey };
}

/** A new Polyseed in English, which every wallet reads. `createdAt` is in seconds. */
export async function createSeed(
  entropy: Uint8Array,
  createdAt: number,
  math: KeyMath,
): Promise<SpendingSeed> {
  const polyseed = newPolyseed(entropy, createdAt);
  return {
    type: 'polyseed16',
    scheme: 'polyseed',
    words: encodePolyseed(polyseed).map((index) => english[index] ?? ''),
    passphrase: '',
    derivation: null,
    spendKey: await polyseedKey(polyseed, math),
  };
}
