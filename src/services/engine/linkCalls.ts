export interface LinkCalls {
  /** The link that a transaction funds if its first input is `linkId`. Needs the spend key. */
  linkKey(params: {
    walletId: string;
    linkId: string;
  }): Promise<{ secret: string; address: string }>;

  /**
   * Opens a link as an unlocked wallet, which scans from `height` and stores only its ring. After a
   * lock the same call unlocks it again. `deleteWallet` closes it.
   */
  openLink(params: {
    walletId: string;
    /** In hex. */
    secret: string;
    height: number;
  }): Promise<void>;

  /**
   * Has the wallet report spends of a link's coins until it is rebuilt. It does so from the `height`
   * that its scan has reached, since going back would show the node that it has such a coin.
   */
  watchCoins(params: { walletId: string; keyImages: string[] }): Promise<{ height: number }>;
}
