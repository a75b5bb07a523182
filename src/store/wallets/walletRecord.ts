import type { Seed } from '../../monero/seed/Seed';
import { WalletError } from '../../monero/WalletError';
import { type Collection, putRecord } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { createQueue } from '../../utils/createQueue';
import { perStore } from '../perStore';
import type { Wallet } from './Wallet';

/** A wallet exists exactly while this one record does. The engine's files are only a cache of it. */
export interface WalletRecord {
  wallet: Wallet;
  syncPassword: string;
  /** Sealed by the vault. They are apart, so that unlocking never opens the seed. */
  sealedPassword: string;
  sealedSeed: string;
}

export const WALLETS: Collection<WalletRecord> = { name: 'wallets', version: 1 };

const RECORD_ID = 'wallet';

/** Changes to the wallet records, one at a time. */
export const recordQueueOf = perStore(createQueue);
/** Opening, building and deleting the engine's files, one at a time. */
export const fileQueueOf = perStore(createQueue);

export async function sealWalletRecord(
  { vault, random }: Services,
  wallet: Wallet,
  seed: Seed,
): Promise<WalletRecord> {
  return {
    wallet,
    syncPassword: await random.hex(32),
    sealedPassword: await vault.seal(`password/${wallet.id}`, await random.hex(32)),
    sealedSeed: await vault.seal(`seed/${wallet.id}`, JSON.stringify(seed)),
  };
}

export async function readWalletRecord({ records }: Services, walletId: string) {
  const record = await records.get(WALLETS, walletId, RECORD_ID);
  if (!record) throw new WalletError('walletGone');
  return record;
}

export const writeWalletRecord = ({ records }: Services, record: WalletRecord) =>
  records.write([putRecord(WALLETS, record.wallet.id, RECORD_ID, record)]);

export const openPassword = ({ vault }: Services, { wallet, sealedPassword }: WalletRecord) =>
  vault.open(`password/${wallet.id}`, sealedPassword);

export const openSeed = async ({ vault }: Services, { wallet, sealedSeed }: WalletRecord) =>
  JSON.parse(await vault.open(`seed/${wallet.id}`, sealedSeed)) as Seed;
