import { randomBytes } from 'node:crypto';

import { sumAtomic } from '../../src/monero/amount';
import { reduceToKey } from '../../src/monero/keys';
import { unspentCoins } from '../../src/monero/ledger/coins';
import { feeCeilings } from '../../src/monero/ledger/fees';
import type { PaymentOrder } from '../../src/services/engine/paymentCalls';
import type { WalletEngine } from '../../src/services/engine/WalletEngine';
import { REGTEST_SETTINGS } from '../../tools/chain/regtestSettings';

export const PASSWORDS = { password: 'a password', syncPassword: 'a sync password' };

export const randomSpendKey = () => Buffer.from(reduceToKey(randomBytes(32))).toString('hex');

/** The engine's calls, bound to one wallet. `engine` gives the one that is running. */
export function engineWallet(engine: () => WalletEngine, walletId: string) {
  /** The whole wallet. `coins` are those that no block has spent. */
  async function read() {
    const { height, added, pool, hasKeyImages } = await engine().readChanges({
      walletId,
      after: null,
    });
    const coins = unspentCoins(added, { height, asOf: Date.now() });
    const balance: bigint = sumAtomic(coins.map(({ amount }) => amount));
    return { height, transactions: added, pool, hasKeyImages, coins, balance };
  }

  async function build(address: string, amount: bigint | 'max', order: Partial<PaymentOrder> = {}) {
    const { coins, height } = await read();
    return engine().buildPayment({
      walletId,
      coins: coins
        .filter(({ account, unlockHeight }) => account === 0 && unlockHeight <= height)
        .flatMap(({ keyImage }) => keyImage ?? []),
      recipients: [{ address, amount: `${amount}` as const }],
      maxFeeRates: feeCeilings(REGTEST_SETTINGS.usualFeeRate),
      ...order,
    });
  }

  return {
    walletId,
    read,
    build,
    /** A call that needs the spend key, and nothing else. */
    linkKey: () => engine().linkKey({ walletId, linkId: '00'.repeat(32) }),
    sync: () =>
      engine()
        .sync({ walletIds: [walletId] })
        .then(read),
    async reopen() {
      await engine().openWallet({ walletId, ...PASSWORDS });
      await engine().unlockWallet({ walletId, ...PASSWORDS });
    },
    async sign(address: string, amount: bigint | 'max', order: Partial<PaymentOrder> = {}) {
      const { unsigned } = await build(address, amount, order);
      return engine().signPayment({ walletId, unsigned, addresses: [address] });
    },
  };
}

export async function createEngineWallet(engine: () => WalletEngine, restoreHeight: number) {
  const walletId = `wallet-${randomBytes(4).toString('hex')}`;
  const spendKey = randomSpendKey();
  const create = () => engine().createWallet({ walletId, spendKey, restoreHeight, ...PASSWORDS });
  const { address } = await create();
  return { ...engineWallet(engine, walletId), spendKey, address, create };
}
