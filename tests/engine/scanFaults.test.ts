import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { BLOCKS, delay, rewrite, rewriteJson } from '../../tools/chain/faults';
import { SeededRandom } from '../../tools/generatedChain/bytes';
import { extraFields } from '../../tools/generatedChain/encodeTransaction';
import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { Payee } from '../../tools/generatedChain/Payee';
import { encodeAnswer, stored } from '../../tools/generatedChain/portableStorage';
import { endChild, spawnScript } from '../../tools/support/spawnChild';
import { waitFor } from '../../tools/support/waitFor';
import { busyChain, payee } from '../support/busyChain';
import { holdRanges, scanGenerated, startOf } from '../support/generatedNode';

describe.each([false, true])('reorgs (locked: %s)', (locked) => {
  test('of any depth, to a shorter, equal or longer chain', async () => {
    const { chain, reorg, balance } = busyChain('reorgs', 700);
    const scan = await scanGenerated(chain, { old: locked });
    await scan.add('a', payee);
    await scan.sync('a');
    const reorgs = [
      [699, 700],
      [697, 701],
      [690, 695],
      [545, 720],
      [1, 730],
    ] as const;
    for (const [from, to] of reorgs) {
      if (locked) await scan.engine.lockWallets();
      reorg(from, to);
      await scan.engine.sync({ walletIds: ['a'], followAnyChain: from < 600 });
      await scan.unlock('a');
      expect([from, await scan.balance('a')]).toEqual([from, balance()]);
    }
    expect(scan.node.counts.faultsTowardsBan).toBe(0);
  });

  test('in mid-scan, below the blocks that are taken and those on their way', async () => {
    const { chain, reorg, balance } = busyChain('mid-scan', 1200);
    const scan = await scanGenerated(chain);
    await scan.add('a', payee);
    if (locked) await scan.engine.lockWallets();
    const held = holdRanges(scan.relay, 400, chain.height);
    const syncing = scan.engine.sync({ walletIds: ['a'], followAnyChain: true });
    await held.reached;
    reorg(20, 1210);
    held.release();
    await syncing;
    await scan.unlock('a');
    expect(await scan.balance('a')).toBe(balance());
  });
});

test('D7: a new wallet finds a payment in a block that replaces one from before its start', async () => {
  const { chain } = busyChain('new wallet', 50);
  const newcomer = new Payee('newcomer');
  const scan = await scanGenerated(chain);
  await scan.add('a', newcomer, chain.height);
  await scan.sync('a');
  chain.dropFrom(47);
  chain.mine([chain.payment(newcomer, { amount: 5n })]);
  chain.mineUpTo(51);
  await scan.sync('a');
  expect(await scan.balance('a')).toBe(5n);
});

test('a node that keeps changing its story ends in an error', async () => {
  const { chain, reorg } = busyChain('fickle', 10);
  const scan = await scanGenerated(chain);
  await scan.add('a', payee);
  await scan.sync('a');
  scan.relay.on('/getheight', (request, forward) => {
    reorg(8, 10);
    return forward(request);
  });
  await expect(scan.sync('a')).rejects.toMatchObject({ code: 'nodeBadAnswer' });
});

test('malformed answers end in an error, and leave the wallet whole', async () => {
  const { chain, grow, balance } = busyChain('malformed', 40, 2);
  const scan = await scanGenerated(chain);
  await scan.add('a', payee);
  await scan.sync('a');
  grow(60);

  const nested = (depth: number) => Buffer.from('04016e0c'.repeat(depth), 'hex');
  const moved = (body: Buffer) => {
    body.writeUInt8(41, body.lastIndexOf('start_height') + 'start_height'.length + 1);
    return body;
  };
  const faults = [
    rewrite(() => Buffer.alloc(0)),
    rewrite(() => Buffer.from('<html>')),
    rewrite((body) => body.subarray(0, -1)),
    rewrite((body) => body.subarray(0, body.length / 2)),
    rewrite((body) => Buffer.concat([body.subarray(0, 9), nested(100_000)])),
    rewrite((body) => Buffer.concat([body.subarray(0, 9), Buffer.alloc(64, 0xff)])),
    rewrite(() => encodeAnswer({ status: stored.text('OK'), start_height: stored.number(40) })),
    rewrite(moved),
    rewrite((body) => {
      const link = body.indexOf(chain.blocks[45]!.id);
      return body.fill(7, link, link + 32);
    }),
  ];
  for (const fault of faults) {
    const undo = scan.relay.on(BLOCKS, fault);
    await expect(scan.sync('a')).rejects.toMatchObject({ code: 'nodeBadAnswer' });
    undo();
  }
  for (const tip of [{ height: 0 }, { height: 2 ** 50 }, { height: '60' }, { hash: 'no' }]) {
    const undo = scan.relay.on(
      '/getheight',
      rewriteJson<object>(() => tip),
    );
    await expect(scan.sync('a')).rejects.toMatchObject({ code: 'nodeBadAnswer' });
    undo();
  }
  await scan.sync('a');
  expect(await scan.balance('a')).toBe(balance());
});

test('a made-up coinbase cannot fill the memory with candidates', async () => {
  const chain = new GeneratedChain({ seed: 'flood', transactionsPerBlock: 0 });
  const { crowd } = chain;
  const keys = Array.from({ length: 30_000 }, () => extraFields.key(crowd.point()));
  const outputs = Array.from({ length: 35_000 }, () => crowd.output(1n));
  chain.mine([], { inputs: [], outputs, extra: Buffer.concat(keys) });
  const scan = await scanGenerated(chain);
  await scan.add('a', payee);
  await expect(scan.sync('a')).rejects.toMatchObject({ code: 'nodeBadAnswer' });
});

test('answers with random bytes changed never crash the engine, and a rescan mends the rest', async () => {
  const { chain, balance } = busyChain('fuzz', 30, 1);
  const scan = await scanGenerated(chain);
  await scan.add('a', payee);
  const random = new SeededRandom('fuzz');
  const undo = scan.relay.on(
    BLOCKS,
    rewrite((body) => {
      body[random.below(body.length)] = random.pick([0, 0x7f, 0x80, 0xff, random.below(256)]);
      return body;
    }),
  );
  const outcomes = new Set();
  for (let round = Number(process.env.SCAN_FUZZ_ROUNDS ?? 60); round > 0; round -= 1) {
    outcomes.add(await scan.sync('a').catch((error) => error.code));
    await scan.engine.rescan({ walletId: 'a', height: 0, thorough: false });
  }
  expect(outcomes).toContain('nodeBadAnswer');
  expect(outcomes).not.toContain('unexpected');
  undo();
  await scan.sync('a');
  expect(await scan.balance('a')).toBe(balance());
});

test('stopSync ends a scan whose node is silent, and keeps its progress', async () => {
  const { chain, balance } = busyChain('stop', 1000);
  const scan = await scanGenerated(chain);
  await scan.add('a', payee);
  const held = holdRanges(scan.relay, 400, 999);
  const outcome = scan.sync('a').catch((error) => error.code);
  await waitFor(async () => (await scan.read('a')).height > 400);
  await scan.engine.stopSync();
  expect(await outcome).toBe('stopped');

  held.release();
  await scan.restart();
  const { height } = await scan.open('a');
  expect(height).toBeGreaterThan(400);
  scan.relay.reset();
  await scan.sync('a');
  expect(Math.min(...scan.relay.requests.flatMap((request) => startOf(request) ?? []))).toBe(
    height - 1 - ((height - 1) % 64),
  );
  await scan.unlock('a');
  expect(await scan.balance('a')).toBe(balance());
});

test('a wallet that is deleted or rescanned in mid-scan does not disturb the others', async () => {
  const { chain, balance } = busyChain('changes', 1000);
  const scan = await scanGenerated(chain);
  for (const id of ['kept', 'deleted', 'rescanned']) await scan.add(id, payee);
  const held = holdRanges(scan.relay, 400, 999);
  const syncing = scan.sync('kept', 'deleted', 'rescanned');
  await waitFor(async () => (await scan.read('rescanned')).height > 400);
  await scan.engine.deleteWallet({ walletId: 'deleted' });
  await scan.engine.rescan({ walletId: 'rescanned', height: 0, thorough: false });
  held.release();
  await syncing;
  expect(await Promise.all(['kept', 'rescanned'].map(scan.balance))).toEqual([
    balance(),
    balance(),
  ]);
  expect(await scan.engine.listWallets()).toEqual(['kept', 'rescanned']);
});

test('D5: killed again and again, locked and unlocked, a scan resumes and misses nothing', async () => {
  const { chain, balance } = busyChain('kills', 1500, 4);
  const scan = await scanGenerated(chain, { old: true, maxTransactions: 20 });
  await scan.add('a', payee);
  const slowly = scan.relay.on(BLOCKS, delay(50));
  const random = new SeededRandom('kills');
  const resumedAt: number[] = [];
  await scan.restart(async () => {
    for (const access of ['locked', 'unlocked', 'unlocked', 'locked', 'unlocked', 'locked']) {
      const script = join(__dirname, '../support/scanInChild.ts');
      const child = spawnScript(script, [scan.relay.url, scan.directory, 'a', access]);
      const [height] = await once(child, 'message');
      resumedAt.push(height);
      const killAt = Math.min(height + 30 + random.below(250), 1400);
      const isPast = (start = 0) => start > killAt && start < chain.height - 1;
      await waitFor(() => scan.relay.requests.map(startOf).some(isPast), { intervalMs: 5 });
      await sleep(random.below(50));
      await endChild(child);
      scan.relay.requests.length = 0;
    }
  });
  expect(resumedAt).toEqual([...resumedAt].sort((left, right) => left - right));
  expect(resumedAt.at(-1)).toBeGreaterThan(1);

  slowly();
  await scan.open('a');
  await scan.unlock('a');
  await scan.sync('a');
  expect(await scan.balance('a')).toBe(balance());
});
