import type { Address } from '../../monero/address';
import type { Lookahead } from '../../monero/ledger/addressBook';
import type { SeedType, StartCheck } from '../../monero/seed/Seed';

export const WALLET_NAME_LIMIT = 40;

export interface Wallet {
  readonly id: string;
  readonly name: string;
  /** Unset while it has its first name. See `editTime`. */
  readonly renamedAt?: number;
  readonly seedType: SeedType;
  /** The primary address. */
  readonly address: Address;
  readonly restoreHeight: number;
  readonly startCheck: StartCheck;
  /** Only for a wallet whose file has addresses beyond the usual. */
  readonly lookahead?: Lookahead;
  /** It was restored, and Receive has yet to say that it does not know which addresses were handed out. */
  readonly addressesUnknown?: boolean;
  /** Milliseconds since 1970. */
  readonly createdAt: number;
}

/** A wallet exists exactly while this one record does. The engine's files are only a cache of it. */
export interface WalletRecord {
  wallet: Wallet;
  syncPassword: string;
  /** Sealed by the vault. They are apart, so that unlocking never opens the seed. */
  sealedPassword: string;
  sealedSeed: string;
}

/** What the engine holds of a wallet: nothing, its view key, or its spend key too. */
export type WalletAccess = 'closed' | 'view' | 'full';
