import type { WalletSnapshot } from '../../services/engine/walletCalls';
import type { Collection } from '../../services/records/Records';

/** A wallet's last settled figures. They never come from view-only sync, which cannot see every spend. */
export interface Ledger extends Omit<WalletSnapshot, 'transactions'> {
  /** When the wallet was last at the node's tip, or null if it never was. */
  asOf: number | null;
  /** The inputs that our payments had reserved when these figures were read. */
  reservedKeyImages: string[];
  /** Open transfers to this wallet that it has found in blocks, perhaps before their source has. */
  arrived?: string[];
}

export const LEDGERS: Collection<Ledger & { walletId: string }> = { name: 'ledgers', version: 1 };

export const EMPTY_LEDGER: Ledger = {
  height: 0,
  asOf: null,
  accounts: [{ account: 0, unlocked: '0', locked: [], highestPaidIndex: 0 }],
  transactionCount: 0,
  pool: [],
  reserved: [],
  reservedKeyImages: [],
};
