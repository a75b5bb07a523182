import { randomBytes } from 'node:crypto';
import { primaryAddressOf, reduceToKey } from '../../src/monero/keys';
import type { EngineEvent, WalletEngine } from '../../src/services/engine/WalletEngine';
import { MONERO_VERSION } from '../../tools/engine/pin';
import { nodeKeyMath } from '../../tools/support/nodeKeyMath';
import addresses from '../vectors/addresses.json';
import { engineWallet } from './engineWallet';
import { qrPhoto } from './qrPhoto';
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
  /** The node answers nothing, until the function that this returns is called. */
  stallNode(): () => void;
}

const newKey = () => Buffer.from(reduceToKey(randomBytes(32))).toString('hex');
const failure = (code: string) => ({ name: 'WalletError', code });

/** What every `WalletEngine` must do. The tests tell one wallet's story, in order. */
export function describeEngineContract(world: () => EngineWorld) {
  const walletId = 'first';
  const keys = { spendKey: newKey(), password: 'main', syncPassword: 'view' };
  const stranger = primaryAddressOf(newKey());
  const amount = xmr(0.25);
  let engine: WalletEngine;
  let paidAt: number;

  const connect = () => engine.setNetwork({ node: { url: world().nodeUrl }, proxy: null });
  const wallet = engineWallet(() => engine, walletId);
  const read = wallet.sync;
  const changesAfter = async (after: string | null) => {
    await engine.sync({ walletIds: [walletId] });
    return engine.readChanges({ walletId, after });
  };

  beforeAll(async () => {
    engine = await world().restart();
  });

  test('the engine is the pinned library, and does the math of keys as Node does', async () => {
    expect(await engine.libraryVersion()).toBe(MONERO_VERSION);
    const key = '0123456789abcdef'.repeat(3) + '0011223344556607';
    for (const [call, params] of [
      ['stretchKey', { password: key, salt: '00ff', rounds: 10_000, hash: 'sha256' }],
      ['stretchKey', { password: '', salt: key, rounds: 2048, hash: 'sha512' }],
      ['secp256k1PublicKey', { secretKey: key }],
      ['primaryAddress', { spendKey: key }],
    ]) {
      expect(await engine[call](params)).toEqual(await nodeKeyMath[call](params));
    }
    await expect(engine.secp256k1PublicKey({ secretKey: '00'.repeat(32) })).rejects.toBeDefined();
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

  test('says when the newest block of a node was made', async () => {
    await world().mine(1);
    const { blockTime } = await engine.probeBlocks({});
    expect(Math.abs((blockTime ?? 0) - Date.now() / 1000)).toBeLessThan(3600);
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

  test('shows a payment in the pool and then in a block, and tells a reader only what is new', async () => {
    const [subaddress] = await engine.subaddresses({ walletId, account: 0, from: 3, count: 1 });
    const txid = await world().pay(subaddress, xmr(2));
    const coins = [{ amount: `${xmr(2)}`, account: 0, index: 3, keyImage: expect.any(String) }];
    const pooled = await changesAfter(null);
    expect(pooled).toMatchObject({ kept: 0, added: [], pool: [{ txid, coins, height: null }] });

    paidAt = await world().height();
    await world().mine(9);
    const mined = await changesAfter(pooled.cursor);
    expect(mined).toMatchObject({
      height: paidAt + 9,
      kept: 0,
      added: [{ txid, coins, height: paidAt }],
      pool: [],
      hasKeyImages: true,
    });
    expect(mined.added[0]).not.toHaveProperty('spends');

    await world().mine(1);
    expect(await changesAfter(mined.cursor)).toMatchObject({
      height: paidAt + 10,
      kept: 1,
      added: [],
    });
    expect(await changesAfter('unknown')).toMatchObject({ kept: 0, added: [{ txid }] });
  });

  test('builds and signs without changing the wallet, and only from the coins that it is given', async () => {
    const before = await read();
    const built = await wallet.build(stranger, amount);
    expect(amount + BigInt(built.fee) + BigInt(built.change)).toBe(xmr(2));
    expect(await engine.signPayment({ walletId, ...built, addresses: [stranger] })).toMatchObject({
      keyImages: [before.coins[0].keyImage],
      fee: built.fee,
      payouts: [{ amount: `${amount}`, owner: null }],
      coins: [{ amount: built.change, account: 0, index: 0 }],
      unlockTime: 0,
    });
    expect(await read()).toEqual(before);
    await expect(wallet.build(stranger, amount, { coins: [] })).rejects.toMatchObject(
      failure('notEnoughFunds'),
    );
  });

  test('takes every sound address, and builds nothing for unsound keys', async () => {
    for (const { address } of addresses.valid) await engine.checkAddress({ address });
    const unsound = addresses.invalid.filter(({ reason }) => reason.startsWith('key-'));
    expect(unsound).toHaveLength(5);
    for (const { address } of unsound) {
      await expect(engine.checkAddress({ address })).rejects.toThrow('addressUnusable');
      await expect(wallet.build(address, amount)).rejects.toThrow('addressUnusable');
    }
  });

  test('takes the fee out of Max, and refuses too much or too dear a payment', async () => {
    const all = await wallet.sign(stranger, 'max');
    expect([BigInt(all.payouts[0].amount) + BigInt(all.fee), all.coins]).toEqual([xmr(2), []]);
    await expect(wallet.build(stranger, xmr(2))).rejects.toMatchObject(failure('notEnoughFunds'));
    await expect(
      wallet.build(stranger, amount, { maxFeeRates: [1, 1, 1, 1] }),
    ).rejects.toMatchObject(failure('feeTooHigh'));
  });

  test('quotes each fee level within its ceiling, and pays in equal parts', async () => {
    const maxFeeRates = [1e9, 1e9, 1e9, 1];
    const { automaticLevel, levels } = await engine.quoteFees({
      walletId,
      outputs: 2,
      maxFeeRates,
    });
    expect([automaticLevel, levels[0].blocksAhead, levels[3]]).toEqual([1, 0, null]);
    const dear = await wallet.build(stranger, amount, { level: 3 });
    expect(BigInt(dear.fee)).toBeLessThanOrEqual(BigInt(levels[2].fee));
    expect(Number(dear.fee) / Number(levels[0].fee)).toBeGreaterThan(12);
    const [address] = await engine.subaddresses({ walletId, account: 0, from: 1, count: 1 });
    for (const asked of [amount, 'max'] as const) {
      const { coins } = await wallet.sign(address, asked, { parts: 3 });
      const [share] = coins.map((it) => BigInt(it.amount)).sort((a, b) => Number(a - b));
      expect(coins.filter((it) => BigInt(it.amount) - share <= 1n)).toHaveLength(3);
    }
  });

  test('ends a build or a sync that waits for the node when it is told to', async () => {
    const { coins } = await read();
    await world().mine(1);
    const release = world().stallNode();
    const recipients = [{ address: stranger, amount: 'max' as const }];
    const order = {
      walletId,
      coins: [coins[0].keyImage],
      recipients,
      maxFeeRates: [1e9, 1e9, 1e9, 1e9],
    };
    const waiting = [engine.buildPayment(order), engine.sync({ walletIds: [walletId] })];
    const outcomes = waiting.map((call) => call.catch((error) => error.code));
    await engine.cancelPayments();
    expect(await outcomes[0]).toBe('stopped');
    await engine.stopSync();
    expect(await outcomes[1]).toBe('stopped');
    release();
  });

  test('follows a payment through the pool, a block and a reorg, and refuses its rival', async () => {
    const before = await changesAfter(null);
    const [signed, rival] = [
      await wallet.sign(stranger, amount),
      await wallet.sign(stranger, amount),
    ];
    const { txid, fee, coins, keyImages } = signed;
    expect(await engine.broadcast(signed)).toEqual({ accepted: true });
    expect(await engine.broadcast(signed)).toEqual({ accepted: true });
    expect(await engine.broadcast(rival)).toEqual({ accepted: false, reason: 'doubleSpend' });
    const spend = {
      txid,
      fee,
      coins,
      spends: [{ keyImage: keyImages[0], amount: `${xmr(2)}`, account: 0 }],
    };
    expect(await changesAfter(before.cursor)).toMatchObject({ kept: 1, added: [], pool: [spend] });

    const height = await world().height();
    await world().mine(2);
    const mined = await changesAfter(before.cursor);
    expect(mined).toMatchObject({ kept: 1, added: [{ ...spend, height }], pool: [] });
    await world().popBlocks(3);
    await world().mine(12);
    expect(await changesAfter(mined.cursor)).toMatchObject({
      kept: 1,
      added: [{ ...spend, height: height - 1 }],
    });
  });

  test('finds the link that a payment funds, opens it, and shows its spend to whoever watches', async () => {
    const [{ keyImage: linkId }] = (await read()).coins;
    const { secret, address } = await engine.linkKey({ walletId, linkId });
    const funding = await wallet.sign(address, amount);
    const height = await world().height();
    await engine.broadcast(funding);
    await world().mine(10);
    const { link } = (await read()).transactions.at(-1);
    expect(link).toMatchObject({ id: linkId, amount: `${amount}` });

    await engine.openLink({ walletId: 'link', secret, height });
    const opened = engineWallet(() => engine, 'link');
    expect((await opened.sync()).coins).toMatchObject([{ keyImage: link.keyImage }]);
    const sweep = await opened.sign(stranger, 'max');
    await engine.deleteWallet({ walletId: 'link' });

    await engine.createWallet({
      ...keys,
      walletId: 'watcher',
      spendKey: newKey(),
      restoreHeight: height,
    });
    await engine.watchCoins({
      walletId: 'watcher',
      keyImages: sweep.keyImages,
    });
    await engine.broadcast(sweep);
    await world().mine(1);
    for (const each of [wallet, engineWallet(() => engine, 'watcher')]) {
      expect((await each.sync()).transactions.at(-1)).toMatchObject({
        txid: sweep.txid,
        coins: [],
        linkSpends: [link.keyImage],
      });
    }
    await engine.deleteWallet({ walletId: 'watcher' });
  });

  test('syncs, reads and builds without the spend key, and signs nothing until it is unlocked', async () => {
    await engine.lockWallets();
    const txid = await world().pay(primaryAddressOf(keys.spendKey), xmr(1));
    await world().mine(1);
    const events: EngineEvent[] = [];
    const unsubscribe = engine.subscribe((event) => events.push(event));
    const locked = await changesAfter(null);
    unsubscribe();
    expect(events.at(-1)).toMatchObject({
      event: 'walletSynced',
      walletId,
      height: await world().height(),
    });
    expect(locked.hasKeyImages).toBe(false);
    expect(locked.added.at(-1)).toMatchObject({
      txid,
      coins: [{ amount: `${xmr(1)}`, keyImage: null }],
    });
    const signing = { walletId, ...(await wallet.build(stranger, amount)), addresses: [stranger] };
    await expect(engine.signPayment(signing)).rejects.toMatchObject(failure('walletLocked'));
    await expect(wallet.linkKey()).rejects.toMatchObject(failure('walletLocked'));

    await engine.unlockWallet({ walletId, password: keys.password });
    await expect(engine.signPayment(signing)).resolves.toHaveProperty('blob');
    expect(await changesAfter(locked.cursor)).toMatchObject({
      hasKeyImages: true,
      kept: locked.added.length - 1,
      added: [{ txid, coins: [{ keyImage: expect.any(String) }] }],
    });
  });

  test('answers the calls that need no wallet, and refuses the network while it is off', async () => {
    const offset = (passphrase: string) =>
      engine.applySeedOffset({ spendKey: keys.spendKey, passphrase });
    const keysOf = (await Promise.all(['a', 'a', 'b'].map(offset))).map(({ spendKey }) => spendKey);
    expect(new Set([keys.spendKey, ...keysOf]).size).toBe(3);
    expect((await engine.seedWordLists()).filter(({ words }) => words.length !== 1626)).toEqual([]);
    expect(
      await engine.decodeQr({
        jpeg: qrPhoto('faded away', { dark: 200, light: 200 }).toString('base64'),
      }),
    ).toEqual({ text: null });

    await engine.setNetwork({ node: { url: world().nodeUrl }, proxy: null, offline: true });
    const resolvers = [new URL(world().nodeUrl).host];
    const asking = [
      engine.httpGet({ url: world().nodeUrl, timeoutMs: 1000, maxBytes: 1000 }),
      engine.lookUpTxt({ name: 'shop.example.org', resolvers, phoneResolvers: resolvers }),
      engine.broadcast({ blob: '00' }),
    ];
    expect(await Promise.all(asking.map((call) => call.catch(({ code }) => code)))).toEqual([
      'offline',
      'offline',
      'offline',
    ]);
    await connect();
  });

  test('takes in rings, and lets a coin that has one keep it', async () => {
    const ring = (digit: string, ...members: number[]) => ({ keyImage: digit.repeat(64), members });
    const before = await engine.readRings({ walletId });
    await engine.addRings({ walletId, rings: [ring('a', 9, 2 ** 40, 3)] });
    await engine.addRings({ walletId, rings: [ring('a', 9, 4, 5), ring('b', 1, 2)] });
    expect(new Set(await engine.readRings({ walletId }))).toEqual(
      new Set([...before, ring('a', 9, 2 ** 40, 3), ring('b', 1, 2)]),
    );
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
