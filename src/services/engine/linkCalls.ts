import type { AtomicText } from '../../monero/amount';

/** A link that one of the wallet's transactions funds, found by its spend key alone. */
export interface FundedLink {
  /** The first input of the funding transaction. */
  sourceKeyImage: string;
  txid: string;
  /** Null while it is in the pool. */
  height: number | null;
  /** Seconds since 1970. */
  timestamp: number;
  /** All that the link holds, the prepaid claim fee included. */
  amount: AtomicText;
  spentBy: { txid: string; height: number | null } | null;
  /** That spend pays this wallet. */
  cameBack: boolean;
}

/** Each of these needs the wallet unlocked. */
export interface LinkCalls {
  /** The link that a transaction funds if its first input is `sourceKeyImage`. `secret` is hex. */
  linkKey(params: {
    walletId: string;
    sourceKeyImage: string;
  }): Promise<{ secret: string; address: string }>;

  /** Finding a link after the scan has passed it sends the scan back, and `height` with it. */
  readLinks(params: { walletId: string }): Promise<{ height: number; links: FundedLink[] }>;

  /**
   * Opens a link as an unlocked wallet without files, which scans from `height`. After a lock the
   * same call unlocks it again. `deleteWallet` closes it.
   */
  openLink(params: {
    walletId: string;
    secret: string;
    height: number;
    /** The unlocked wallet that funded it. It spares the scan of the blocks that it has seen. */
    madeBy?: { walletId: string; sourceKeyImage: string };
  }): Promise<void>;

  /**
   * Has `readWallet` report on another wallet's outputs when they are reserved, with an amount of
   * zero. Their spends are found from `fromHeight` on.
   */
  watchOutputs(params: {
    walletId: string;
    keyImages: string[];
    fromHeight: number;
  }): Promise<void>;
}
