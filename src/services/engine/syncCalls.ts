export type SyncEvent =
  | {
      /** At most a few times a second for each wallet that is behind. */
      event: 'syncProgress';
      walletId: string;
      height: number;
      chainHeight: number;
      /** From 0 to 1, by the work of this scan and not by its count of blocks. */
      fraction: number;
      secondsLeft: number | null;
    }
  | {
      /** The wallet has reached the tip and read the pool. It rests until the next `sync`. */
      event: 'walletSynced';
      walletId: string;
      height: number;
      /** Transactions found with the view key that wait for `unlockWallet`. */
      awaitingUnlock: number;
    };

export interface SyncCalls {
  /**
   * Brings open wallets, locked or not, to the node's tip on one shared feed, saving as it goes.
   * Calls may overlap and name the same wallets. Resolves when all of these have reached the tip
   * (one that is deleted meanwhile counts as there). Rejects with the node's fault, or with
   * `stopped`. It never retries: that is the caller's rule.
   */
  sync(params: { walletIds: string[] }): Promise<void>;

  /** Ends every scan within a second, and resolves once their progress is saved. */
  stopSync(): Promise<void>;

  /**
   * Makes an unlocked wallet forget the chain, so that the next `sync` starts at `height`.
   * With `thorough`, that scan hands every transaction to `wallet2`, as a second opinion on the sieve.
   */
  rescan(params: { walletId: string; height: number; thorough: boolean }): Promise<void>;
}
