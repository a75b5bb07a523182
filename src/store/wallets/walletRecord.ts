import type { Seed } from '../../monero/seed/Seed';
import { WalletError } from '../../monero/WalletError';
import { putRecord } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { COLLECTIONS } from '../collections';
import type { Wallet, WalletRecord } from './Wallet';

const RECORD_ID = 'wallet';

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
  const record = await records.get(COLLECTIONS.wallets, walletId, RECORD_ID);
  if (!record) throw new WalletError('walletGone');
  return record;
}

export const writeWalletRecord = ({ records }: Services, record: WalletRecord) =>
  records.write([putRecord(COLLECTIONS.wallets, record.wallet.id, RECORD_ID, record)]);

export const openPassword = ({ vault }: Services, { wallet, sealedPassword }: WalletRecord) =>
  vault.open(`password/${wallet.id}`, sealedPassword);

export const openSeed = async ({ vault }: Services, { wallet, sealedSeed }: WalletRecord) =>
  JSON.parse(await vault.open(`seed/${wallet.id}`, sealedSeed)) as Seed;
