/** The choices on Restore. `words24` is BIP39, with 12 words too, or 25 words less the last. */
export type SeedType = 'polyseed16' | 'words24' | 'words25' | 'keys' | 'watchOnly';

export type SeedScheme = 'polyseed' | 'monero' | 'bip39' | 'keys' | 'watchOnly';

export const DERIVATIONS = ['direct', 'ledger', 'trezor'] as const;

/** How a BIP39 phrase becomes a Monero key. Nothing in the words tells. */
export type Derivation = (typeof DERIVATIONS)[number];

/** Hex. A watch-only wallet has the second form. */
export type WalletKeys =
  | {
      readonly spendKey: string;
      /** Only where it is not the hash of the spend key. No words give such a wallet. */
      readonly viewKey?: string;
      readonly publicSpendKey?: undefined;
    }
  | { readonly spendKey?: undefined; readonly viewKey: string; readonly publicSpendKey: string };

/** A wallet's secret, as plain JSON. It goes into the vault, and never into the store. */
export type Seed = Origin & WalletKeys;

export type SpendingSeed = Seed & { readonly spendKey: string };

/** What the keys derive from. Rebuilding a wallet needs only the keys. */
interface Origin {
  readonly type: SeedType;
  readonly scheme: SeedScheme;
  /** Spelt as in their list, however they were typed. None for a wallet that came as keys. */
  readonly words: readonly string[];
  /** Empty when there is none. */
  readonly passphrase: string;
  /** For BIP39 alone. */
  readonly derivation: Derivation | null;
}

/**
 * What a wallet's restore height still waits for: to be compared with a node's tip (`created`,
 * `restored`), to be applied by the engine (`rescan`), or nothing (`done`). A wallet
 * that was made here ends as `certain`, since it can have no earlier payment.
 */
export type StartCheck = 'created' | 'restored' | 'rescan' | 'done' | 'certain';
