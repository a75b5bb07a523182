import type { Problem } from '../../monero/WalletError';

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
      /** The node has been asked for all. `walletSynced` follows once the findings are judged. */
      event: 'tipFetched';
      walletId: string;
    }
  | {
      /**
       * The wallet has reached the tip and read the pool, or the newest part of a flooded one, in which
       * case the event comes again. It rests until the next `sync`.
       */
      event: 'walletSynced';
      walletId: string;
      height: number;
      /** The date of its newest block, in seconds since 1970, if that could be learnt. */
      blockTime: number | null;
    }
  | {
      /** This wallet met a fault. The others of its `sync` go on. */
      event: 'syncFailed';
      walletId: string;
      problem: Problem;
    };

export interface SyncCalls {
  /**
   * Brings open wallets, locked or not, to the node's tip on one shared feed, saving as it goes.
   * Calls may overlap and name the same wallets. Resolves when all of these have reached the tip
   * (one that is deleted meanwhile counts as there). Rejects with `stopped`, or with the first fault
   * once the other wallets are there. It never retries: that is the caller's rule.
   *
   * A node that would undo more than 100 blocks changes nothing, and is `nodeBehind` or
   * `nodeOtherChain`, unless the user has said `followAnyChain`.
   */
  sync(params: { walletIds: string[]; followAnyChain?: boolean }): Promise<void>;

  /** Ends every scan within a second, and resolves once their progress is saved. */
  stopSync(): Promise<void>;

  /**
   * Makes an unlocked wallet forget the chain, so that the next `sync` starts at `height`.
   * With `thorough`, that scan hands every transaction to `wallet2`, as a second opinion on the sieve.
   */
  rescan(params: { walletId: string; height: number; thorough: boolean }): Promise<void>;
}
