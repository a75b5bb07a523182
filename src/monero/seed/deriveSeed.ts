import { wordlist as english } from '@scure/bip39/wordlists/english.js';
import { WalletError } from '../WalletError';
import { bip39Key } from './bip39';
import { decryptPolyseed, encodePolyseed, newPolyseed, polyseedKey } from './polyseed';
import { needsPassphrase, type Phrase } from './readPhrase';
import type { Derivation, Seed } from './Seed';

export interface SeedOptions {
  /** Taken as typed: spaces and capitals count. */
  readonly passphrase: string;
  /** Read for BIP39 alone. */
  readonly derivation: Derivation;
}

/** Monero's seed offset needs CryptoNight, which only the engine has. */
export type ApplySeedOffset = (params: {
  spendKey: string;
  passphrase: string;
}) => Promise<{ spendKey: string }>;

/** The slow steps yield every 10 ms, so a screen can show progress meanwhile. */
export async function deriveSeed(
  phrase: Phrase,
  { passphrase, derivation }: SeedOptions,
  applySeedOffset: ApplySeedOffset,
): Promise<Seed> {
  const { type, scheme, words } = phrase;
  const seed = { type, scheme, words, passphrase, derivation: null };
  if (phrase.scheme === 'bip39') {
    return { ...seed, derivation, spendKey: await bip39Key(words, passphrase, derivation) };
  }
  if (phrase.scheme === 'polyseed' && needsPassphrase(phrase)) {
    if (passphrase === '') throw new WalletError('seedPassphraseNeeded');
    const decrypted = await decryptPolyseed(phrase.polyseed, passphrase);
    return { ...seed, spendKey: await polyseedKey(decrypted) };
  }
  const spendKey = phrase.scheme === 'monero' ? phrase.key : await polyseedKey(phrase.polyseed);
  if (passphrase === '') return { ...seed, spendKey };
  return { ...seed, spendKey: (await applySeedOffset({ spendKey, passphrase })).spendKey };
}

/** A new Polyseed in English, which every wallet reads. `createdAt` is in seconds. */
export async function createSeed(entropy: Uint8Array, createdAt: number): Promise<Seed> {
  const polyseed = newPolyseed(entropy, createdAt);
  return {
    type: 'polyseed16',
    scheme: 'polyseed',
    words: encodePolyseed(polyseed).map((index) => english[index] ?? ''),
    passphrase: '',
    derivation: null,
    spendKey: await polyseedKey(polyseed),
  };
}
