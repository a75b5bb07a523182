import type { Lookahead } from '../../monero/ledger/addressBook';
import type { ChainChanges } from '../../monero/ledger/facts';
import type { WalletKeys } from '../../monero/seed/Seed';

export interface SeedWordList {
  /** The language's English name, as Monero's library gives it. */
  language: string;
  prefixLength: number;
  words: string[];
}

/** The outputs, by index, among which a node has been asked about a coin. */
export interface CoinRing {
  keyImage: string;
  members: number[];
}

export interface WalletCalls {
  /** The lists of Monero's 25-word seeds. */
  seedWordLists(): Promise<SeedWordList[]>;

  /** The version of Monero's library. */
  libraryVersion(): Promise<string>;

  /** Writes a wallet's files, replacing any under that id, and leaves it open and unlocked. Needs no node. */
  createWallet(
    params: WalletKeys & {
      walletId: string;
      password: string;
      syncPassword: string;
      restoreHeight: number;
      /** As for `watchCoins`, from its first block on. */
      watched?: string[];
      lookahead?: Lookahead;
    },
  ): Promise<{ address: string }>;

  /**
   * Opens a wallet with its view key alone. Rejects with `walletDamaged` when it must be rebuilt,
   * and with `readFailed` when it should be tried again.
   */
  openWallet(params: {
    walletId: string;
    syncPassword: string;
    lookahead?: Lookahead;
  }): Promise<{ height: number }>;

  /**
   * Gives an open wallet its spend key, and the coins found without it their key images.
   * Rejects as `openWallet` does.
   */
  unlockWallet(params: { walletId: string; password: string }): Promise<void>;

  /** Drops every spend key, also of earlier unlocks, and cancels payments. A running scan goes on. */
  lockWallets(): Promise<void>;

  /** Closes the wallet if it is open, and erases its files if it has any. */
  deleteWallet(params: { walletId: string }): Promise<void>;

  /** The ids that have files, open or not. */
  listWallets(): Promise<string[]>;

  /** Works while locked too. Index 0 of account 0 is the primary address. */
  subaddresses(params: {
    walletId: string;
    account: number;
    from: number;
    count: number;
  }): Promise<string[]>;

  /**
   * What has changed since the answer whose cursor is `after`. Without one, or with one from before a
   * rebuild, that is everything. It answers promptly in mid-scan, and with the view key alone.
   */
  readChanges(params: { walletId: string; after?: string | null }): Promise<ChainChanges>;

  /** In no order. The first member of each is the coin itself. */
  readRings(params: { walletId: string }): Promise<CoinRing[]>;

  /** Later payments repeat these. A coin that has a ring keeps it. */
  addRings(params: { walletId: string; rings: CoinRing[] }): Promise<void>;
}
