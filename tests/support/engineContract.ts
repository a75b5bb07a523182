import { randomBytes } from 'node:crypto';
import { primaryAddressOf, reduceToKey } from '../../src/monero/keys';
import type { EngineEvent, WalletEngine } from '../../src/services/engine/WalletEngine';
import { REGTEST_SETTINGS } from '../../tools/chain/regtestSettings';
import { xmr } from './xmr';

type Maybe<Value> = Value | Promise<Value>;

export interface EngineWorld {
  nodeUrl: string;
  /** Closes the engine before, and opens one on the same files. */
  restart(): Maybe<WalletEngine>;
  height(): Maybe<number>;
  pay(address: string, amount: bigint): Maybe<string>;
  mine(blocks: number): Maybe<unknown>;
  popBlocks(count: number): Maybe<unknown>;
}

const newKey = () => Buffer.from(reduceToKey(randomBytes(32))).toString('hex');
const failure = (code: string) => ({ name: 'WalletError', code });

/** What every `WalletEngine` must do. The tests tell one wallet's story, in order. */
export function describeEngineContract(world: () => EngineWorld) {
  const walletId = 'first';
  const keys = { spendKey: newKey(), password: 'main', syncPassword: 'view' };
  const stranger = primaryAddressOf(newKey());
  const order = {
    walletId,
    account: 0,
    address: stranger,
    amount: `${xmr(0.25)}` as const,
    reservedKeyImages: [],
    maxFeeRate: REGTEST_SETTINGS.maxFeeRate,
  };
  let engine: WalletEngine;
  let paidAt: number;

  const connect = () => engine.setNetwork({ node: { url: world().nodeUrl }, proxy: null });
  async function read(reservedKeyImages: string[] = [], fromHeight = 0) {
    await engine.sync({ walletIds: [walletId] });
    return engine.readWallet({ walletId, fromHeight, reservedKeyImages });
  }

  beforeAll(async () => {
    engine = await world().restart();
  });

  test('creates a wallet with no node, and is offline until it is given one', async () => {
    const restoreHeight = await world().height();
    const { address } = await engine.createWallet({ walletId, ...keys, restoreHeight });
    expect(address).toBe(primaryAddressOf(keys.spendKey));
    expect(await engine.listWallets()).toEqual([walletId]);
    await expect(engine.probeNode({})).rejects.toMatchObject(failure('offline'));
    await connect();
    expect(await engine.probeNode({})).toMatchObject({
      height: restoreHeight,
      network: 'fakechain',
      synchronized: true,
      forkUnknown: false,
    });
  });

  test('derives the subaddresses that Monero does', async () => {
    const spendKey = '148d78d2aba7dbca5cd8f6abcfb0b3c009ffbdbea1ff373d50ed94d78286640e';
    await engine.createWallet({ ...keys, walletId: 'known', spendKey, restoreHeight: 0 });
    const asked = { walletId: 'known', account: 0, from: 0, count: 2 };
    expect(await engine.subaddresses(asked)).toEqual([
      primaryAddressOf(spendKey),
      '84QRUYawRNrU3NN1VpFRndSukeyEb3Xpv8qZjjsoJZnTYpDYceuUTpog13D7qPxpviS7J29bSgSkR11hFFoXWk2yNdsR9WF',
    ]);
    await engine.deleteWallet({ walletId: 'known' });
    expect(await engine.listWallets()).toEqual([walletId]);
    await expect(engine.subaddresses(asked)).rejects.toMatchObject(failure('walletNotOpen'));
  });

  test('shows a payment in the pool, then locked, then spendable at 10 confirmations', async () => {
    const [subaddress] = await engine.subaddresses({ walletId, account: 0, from: 3, count: 1 });
    const txid = await world().pay(subaddress, xmr(2));
    const payment = {
      txid,
      received: `${xmr(2)}`,
      spent: '0',
      account: 0,
      subaddresses: [{ account: 0, index: 3 }],
    };
    expect(await read()).toMatchObject({
      accounts: [{ account: 0, unlocked: '0', locked: [], highestPaidIndex: 0 }],
      transactions: [],
      pool: [{ ...payment, height: null, unlockHeight: null }],
    });

    paidAt = await world().height();
    await world().mine(9);
    const unlockHeight = paidAt + 10;
    expect(await read()).toMatchObject({
      height: paidAt + 9,
      accounts: [
        { unlocked: '0', locked: [{ amount: `${xmr(2)}`, unlockHeight }], highestPaidIndex: 3 },
      ],
      transactions: [{ ...payment, height: paidAt, unlockHeight }],
      pool: [],
    });
    await expect(engine.preparePayment(order)).rejects.toMatchObject(failure('notEnoughFunds'));

    await world().mine(1);
    expect(await read([], paidAt + 1)).toMatchObject({
      accounts: [{ unlocked: `${xmr(2)}`, locked: [] }],
      transactions: [],
      transactionCount: 1,
    });
  });

  test('prepares a payment without changing the wallet, and leaves reserved outputs alone', async () => {
    const before = await read();
    const signed = await engine.preparePayment(order);
    expect(signed).toMatchObject({ address: stranger, amount: order.amount });
    expect(BigInt(signed.amount) + BigInt(signed.fee) + BigInt(signed.change)).toBe(xmr(2));
    expect(await read()).toEqual(before);

    const { keyImages } = signed;
    expect(await read(keyImages)).toMatchObject({
      accounts: [{ unlocked: '0' }],
      reserved: [{ keyImage: keyImages[0], account: 0, amount: `${xmr(2)}`, spentBy: null }],
    });
    const reserving = { ...order, reservedKeyImages: keyImages };
    await expect(engine.preparePayment(reserving)).rejects.toMatchObject(failure('notEnoughFunds'));
    expect(await engine.preparePayment({ ...reserving, onlyKeyImages: keyImages })).toMatchObject({
      keyImages,
    });
  });

  test('takes the fee out of Max, and refuses too much or too dear a payment', async () => {
    const all = await engine.preparePayment({ ...order, amount: 'max' });
    expect([BigInt(all.amount) + BigInt(all.fee), all.change]).toEqual([xmr(2), '0']);
    await expect(engine.preparePayment({ ...order, amount: `${xmr(2)}` })).rejects.toMatchObject(
      failure('notEnoughFunds'),
    );
    await expect(engine.preparePayment({ ...order, maxFeeRate: 1 })).rejects.toMatchObject(
      failure('feeTooHigh'),
    );
  });

  test('follows a payment through the pool, a block and a reorg, and refuses its rival', async () => {
    const signed = await engine.preparePayment(order);
    const rival = await engine.preparePayment(order);
    const { txid, fee, change, keyImages } = signed;
    expect(await engine.broadcast(signed)).toEqual({ accepted: true });
    expect(await engine.broadcast(signed)).toEqual({ accepted: true });
    expect(await engine.broadcast(rival)).toEqual({ accepted: false, reason: 'doubleSpend' });
    const spend = { txid, fee, spent: `${xmr(2)}`, received: change, subaddresses: [] };
    expect(await read(keyImages)).toMatchObject({
      accounts: [{ unlocked: '0', locked: [] }],
      pool: [spend],
      reserved: [{ spentBy: { txid, height: null } }],
    });

    const height = await world().height();
    await world().mine(2);
    const mined = {
      accounts: [{ unlocked: '0', locked: [{ amount: change, unlockHeight: height + 10 }] }],
      transactions: [{ height: paidAt }, { ...spend, height }],
      pool: [],
      reserved: [{ spentBy: { txid, height } }],
    };
    expect(await read(keyImages)).toMatchObject(mined);
    await world().popBlocks(2);
    await world().mine(3);
    expect(await read(keyImages)).toMatchObject(mined);
  });

  test('syncs without the spend key, but tells and signs nothing until it is unlocked', async () => {
    await engine.lockWallets();
    const txid = await world().pay(primaryAddressOf(keys.spendKey), xmr(1));
    await world().mine(1);
    const events: EngineEvent[] = [];
    const unsubscribe = engine.subscribe((event) => events.push(event));
    await expect(read()).rejects.toMatchObject(failure('walletLocked'));
    await expect(engine.preparePayment(order)).rejects.toMatchObject(failure('walletLocked'));
    unsubscribe();
    const height = await world().height();
    expect(events.at(-1)).toMatchObject({
      event: 'walletSynced',
      walletId,
      height,
      awaitingUnlock: 1,
    });

    await engine.unlockWallet({ walletId, password: keys.password });
    expect((await read()).transactions.at(-1)).toMatchObject({ txid });
  });

  test('comes back from a restart as it was, and only with its passwords', async () => {
    const before = await read();
    engine = await world().restart();
    await expect(engine.openWallet({ walletId, syncPassword: 'wrong' })).rejects.toMatchObject(
      failure('walletDamaged'),
    );
    expect(await engine.openWallet({ walletId, syncPassword: keys.syncPassword })).toEqual({
      height: before.height,
    });
    await expect(engine.unlockWallet({ walletId, password: 'wrong' })).rejects.toMatchObject(
      failure('walletDamaged'),
    );
    await engine.unlockWallet({ walletId, password: keys.password });
    await connect();
    expect(await read()).toEqual(before);
  });

  test('rescans from the height that it is given', async () => {
    const before = await read();
    await engine.rescan({ walletId, height: before.height - 1, thorough: false });
    expect((await read()).transactions).toEqual(before.transactions.slice(-1));
    await engine.rescan({ walletId, height: paidAt, thorough: true });
    expect((await read()).transactions).toEqual(before.transactions);
  });
}
