import type { AtomicText } from '../../monero/amount';

export interface SeedWordList {
  /** The language's English name, as Monero's library gives it. */
  language: string;
  prefixLength: number;
  words: string[];
}

export interface SubaddressIndex {
  account: number;
  index: number;
}

/** What one transaction did to one wallet, over all of its accounts. */
export interface ChainTransaction {
  txid: string;
  /** Null while it is in the pool. */
  height: number | null;
  /** Seconds since 1970: the block's time, or when it was first seen in the pool. */
  timestamp: number;
  /** The sum of our outputs in it, change included. */
  received: AtomicText;
  /** The sum of our outputs that it spends. */
  spent: AtomicText;
  fee: AtomicText;
  /** The account that it spends from, or else the first one that it pays. */
  account: number;
  /** The subaddresses that it pays, change left out. */
  subaddresses: SubaddressIndex[];
  /** The chain height from which its outputs can be spent. Null while it is in the pool. */
  unlockHeight: number | null;
}

/** Outputs on the chain that are not spent there or in the pool, and not reserved. */
export interface AccountFunds {
  account: number;
  unlocked: AtomicText;
  /** Summed by the chain height at which they unlock, soonest first. */
  locked: { amount: AtomicText; unlockHeight: number }[];
  /** The highest subaddress index that a payment on the chain has reached. */
  highestPaidIndex: number;
}

export interface ReservedOutput {
  keyImage: string;
  account: number;
  amount: AtomicText;
  spentBy: { txid: string; height: number | null } | null;
}

export interface WalletSnapshot {
  /** The height up to which `wallet2` has judged the chain. */
  height: number;
  /** Account 0, and every other account that was ever paid. */
  accounts: AccountFunds[];
  /** Confirmed transactions from `fromHeight` on, ordered by height and then by id. */
  transactions: ChainTransaction[];
  /** How many confirmed transactions there are in all. */
  transactionCount: number;
  pool: ChainTransaction[];
  /** Those of `reservedKeyImages` that the wallet owns or watches. */
  reserved: ReservedOutput[];
}

export interface WalletCalls {
  /** The lists of Monero's 25-word seeds. */
  seedWordLists(): Promise<SeedWordList[]>;

  /** Monero's "seed offset": the spend key that a passphrase makes of a seed's key. */
  applySeedOffset(params: { spendKey: string; passphrase: string }): Promise<{ spendKey: string }>;

  /** Writes a wallet's files, replacing any under that id, and leaves it open and unlocked. Needs no node. */
  createWallet(params: {
    walletId: string;
    spendKey: string;
    password: string;
    syncPassword: string;
    restoreHeight: number;
  }): Promise<{ address: string }>;

  /** Opens a wallet with its view key alone. Rejects with `walletDamaged` when it must be rebuilt. */
  openWallet(params: { walletId: string; syncPassword: string }): Promise<{ height: number }>;

  /**
   * Gives an open wallet its spend key, and has `wallet2` judge what was found without it.
   * Rejects with `walletDamaged` when it must be rebuilt.
   */
  unlockWallet(params: { walletId: string; password: string }): Promise<void>;

  /** Drops every spend key, also of unlocks that were asked for earlier. A running scan goes on. */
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

  /** Answers promptly in mid-scan. Rejects with `walletLocked` without the spend key. */
  readWallet(params: {
    walletId: string;
    fromHeight: number;
    reservedKeyImages: string[];
  }): Promise<WalletSnapshot>;
}
