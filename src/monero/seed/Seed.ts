/** The choices on Restore. `words24` is BIP39, with 12 words too, or 25 words less the last. */
export type SeedType = 'polyseed16' | 'words24' | 'words25' | 'keys';

export type SeedScheme = 'polyseed' | 'monero' | 'bip39' | 'keys';

export const DERIVATIONS = ['direct', 'ledger', 'trezor'] as const;

/** How a BIP39 phrase becomes a Monero key. Nothing in the words tells. */
export type Derivation = (typeof DERIVATIONS)[number];

/** A wallet's secret, as plain JSON. It goes into the vault, and never into the store. */
export interface Seed {
  readonly type: SeedType;
  readonly scheme: SeedScheme;
  /** Spelt as in their list, however they were typed. None for a wallet that came as keys. */
  readonly words: readonly string[];
  /** Empty when there is none. */
  readonly passphrase: string;
  /** For BIP39 alone. */
  readonly derivation: Derivation | null;
  /** What all of the above derive, in hex. Rebuilding a wallet needs only the keys. */
  readonly spendKey: string;
  /** Only where it is not the hash of the spend key. No words give such a wallet. */
  readonly viewKey?: string;
}

/**
 * What a wallet's restore height still waits for: to be compared with a node's tip (`created`,
 * `restored`), to be applied by the engine (`rescan`), or nothing (`done`). A wallet
 * that was made here ends as `certain`, since it can have no earlier payment.
 */
export type StartCheck = 'created' | 'restored' | 'rescan' | 'done' | 'certain';
