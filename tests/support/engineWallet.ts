import { randomBytes } from 'node:crypto';

import { reduceToKey } from '../../src/monero/keys';
import type { PaymentOrder } from '../../src/services/engine/paymentCalls';
import type { WalletEngine } from '../../src/services/engine/WalletEngine';
import { REGTEST_SETTINGS } from '../../tools/chain/regtestSettings';

export const PASSWORDS = { password: 'a password', syncPassword: 'a sync password' };

export const randomSpendKey = () => Buffer.from(reduceToKey(randomBytes(32))).toString('hex');

/** The engine's calls, bound to one wallet. `engine` gives the one that is running. */
export function engineWallet(engine: () => WalletEngine, walletId: string) {
  const read = (reservedKeyImages: string[] = []) =>
    engine().readWallet({ walletId, fromHeight: 0, reservedKeyImages });

  return {
    walletId,
    read,
    readLinks: () => engine().readLinks({ walletId }),
    sync: () =>
      engine()
        .sync({ walletIds: [walletId] })
        .then(() => read()),
    async reopen() {
      await engine().openWallet({ walletId, ...PASSWORDS });
      await engine().unlockWallet({ walletId, ...PASSWORDS });
    },
    prepare: (address: string, amount: bigint | 'max', order: Partial<PaymentOrder> = {}) =>
      engine().preparePayment({
        walletId,
        account: 0,
        address,
        amount: `${amount}` as PaymentOrder['amount'],
        reservedKeyImages: [],
        maxFeeRate: REGTEST_SETTINGS.maxFeeRate,
        ...order,
      }),
  };
}

export async function createEngineWallet(engine: () => WalletEngine, restoreHeight: number) {
  const walletId = `wallet-${randomBytes(4).toString('hex')}`;
  const spendKey = randomSpendKey();
  const create = () => engine().createWallet({ walletId, spendKey, restoreHeight, ...PASSWORDS });
  const { address } = await create();
  return { ...engineWallet(engine, walletId), spendKey, address, create };
}
