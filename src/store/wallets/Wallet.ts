import type { Address } from '../../monero/address';
import type { Lookahead } from '../../monero/ledger/addressBook';
import type { SeedType, StartCheck } from '../../monero/seed/Seed';
import { createNamer } from '../../utils/createNamer';

export const WALLET_NAME_LIMIT = 40;

export interface Wallet {
  readonly id: string;
  readonly name: string;
  /** Its stored name, where the list numbers it. Never stored itself. */
  readonly ownName?: string;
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
  /** It was added on an offline signer. */
  readonly signsOnly?: true;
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

export const foldName = (name: string) => name.toLowerCase().normalize();

/** A second PIN cannot refuse a hidden wallet's name, so the first PIN's list numbers the younger. */
export function withDistinctNames(wallets: readonly Wallet[]): Wallet[] {
  const distinctName = createNamer([], WALLET_NAME_LIMIT, foldName);
  return wallets.map(({ ownName, ...wallet }) => {
    const stored = ownName ?? wallet.name;
    const name = distinctName(stored);
    return name === stored ? { ...wallet, name } : { ...wallet, name, ownName: stored };
  });
}
