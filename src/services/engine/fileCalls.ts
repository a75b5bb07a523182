import type { Lookahead } from '../../monero/ledger/addressBook';
import type { WalletCache } from '../../monero/oldWallet/WalletCache';

type FileRefusal =
  | 'walletFilePassword'
  | 'walletFileCut'
  | 'walletOtherNetwork'
  | 'walletMultisig'
  | 'walletHardware'
  | 'walletBackgroundFile'
  | 'walletCacheUnreadable';

/** A secret. */
interface OpenedFile {
  /** Null for a watch-only wallet. */
  spendKey: string | null;
  publicSpendKey: string;
  viewKey: string;
  restoreHeight: number;
  lookahead: Lookahead;
  cache: WalletCache | null;
}

/** The files of Monero's own wallets. They come in base64, and never touch the disk. */
export interface FileCalls {
  /** Adds to the one cache in memory, which the next `openWalletFile` takes. */
  holdCachePart(params: { part: string; isFirst: boolean }): Promise<void>;

  openWalletFile(params: {
    keys: string;
    password: string;
    withCache: boolean;
  }): Promise<OpenedFile | { refusal: FileRefusal }>;
}
