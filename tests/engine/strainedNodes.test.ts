import { answerStatus, BLOCKS, delay, holdUntil, stall, throttle } from '../../tools/chain/faults';
import type { Fault, Relay } from '../../tools/chain/relay';
import { extraFields } from '../../tools/generatedChain/encodeTransaction';
import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { decodeRequest } from '../../tools/generatedChain/portableStorage';
import { waitFor } from '../../tools/support/waitFor';
import { busyChain, payee } from '../support/busyChain';
import { scanGenerated, serveGenerated, startOf } from '../support/generatedNode';
import { faultOf, startGate, stoppedAfterEach } from '../support/networkEngine';
import { startScanning } from '../support/scanning';

const keep = stoppedAfterEach();

const forOldBlocks =
  (below: number, fault: Fault): Fault =>
  (request, forward) =>
    (startOf(request) ?? Infinity) < below ? fault(request, forward) : forward(request);

const countsAsked = (relay: Relay) =>
  relay.requests.filter(startOf).map(({ body }) => Number(decodeRequest(body).max_block_count));

test.each([false, true])(
  'F1: no answer of a lagging node is scored or an error (old node: %s)',
  async (old) => {
    const [leader, laggard] = [busyChain('balanced', 1020), busyChain('balanced', 1020)];
    const scan = await scanGenerated(leader.chain, { old });
    const lagging = await serveGenerated(laggard.chain, { old });
    scan.relay.on(/./, async (request, forward) => {
      if (leader.chain.random.fraction() < 0.5) return forward(request);
      const reply = await fetch(lagging.node.url + request.path, {
        method: 'POST',
        body: new Uint8Array(request.body),
      });
      return { status: reply.status, body: Buffer.from(await reply.arrayBuffer()) };
    });
    // The same blocks, and not only blocks from the same seed.
    const catchUp = () => laggard.chain.blocks.splice(0, Infinity, ...leader.chain.blocks);
    await scan.add('a', payee);
    let highest = 0;
    for (let poll = 0; poll < 60; poll++) {
      catchUp();
      leader.grow(leader.chain.height + (poll % 7 === 0 ? 12 : 1));
      // A wallet whose first block is one that the laggard lacks.
      if (poll === 0) await scan.add('new', payee, leader.chain.height);
      await scan.sync('a', 'new');
      const { height } = await scan.read('a');
      expect(height).toBeGreaterThanOrEqual(Math.max(highest, laggard.chain.height));
      highest = height;
    }
    catchUp();
    await scan.sync('a');
    expect(await scan.balance('a')).toBe(leader.balance());
    expect([scan.node.counts.faultsTowardsBan, lagging.node.counts.faultsTowardsBan]).toEqual([
      0, 0,
    ]);
  },
);

describe('F3: of three connections for an address', () => {
  const long = new GeneratedChain({ seed: 'long', transactionsPerBlock: 0 });
  beforeAll(() => long.mineUpTo(6000));

  test('an idle wallet holds one', async () => {
    const scan = await scanGenerated(long);
    const gate = await keep(startGate(scan.relay.port, 3));
    await scan.useNode(gate.url);
    scan.relay.on(BLOCKS, delay(50));
    await scan.add('a', payee);
    await scan.sync('a');
    expect(scan.relay.mostConnections()).toBe(3);
    await waitFor(() => gate.openConnections() === 1);
  });

  test('a scan gives one up to a second phone', async () => {
    const first = await scanGenerated(long, { maxTransactions: 0, network: { speedUp: 10 } });
    const gate = await keep(startGate(first.relay.port, 3));
    await first.useNode(gate.url);
    first.relay.on(BLOCKS, forOldBlocks(5000, delay(100)));
    await first.add('a', payee);
    const restoring = faultOf(first.sync('a'));
    await waitFor(() => gate.openConnections() === 3);

    const second = await keep(startScanning(gate.url));
    await second.add('b', payee, long.height);
    await second.engine.probeNode({});
    const { height } = await first.read('a');
    await waitFor(async () => (await first.read('a')).height > height + 30);
    await second.engine.probeNode({});
    await first.engine.stopSync();
    expect(await restoring).toBe('stopped');
  });
});

describe('F4: a node that is slow with old blocks', () => {
  const network = { speedUp: 10 };

  test('is waited for past 20 s', async () => {
    const { chain, balance } = busyChain('slow', 300);
    const scan = await scanGenerated(chain, { network });
    scan.relay.on(BLOCKS, forOldBlocks(2, delay(21_000 / network.speedUp)));
    await scan.add('a', payee);
    await scan.sync('a');
    expect(await scan.balance('a')).toBe(balance());
  });

  test('is asked for less after a stall', async () => {
    const scan = await scanGenerated(busyChain('slow', 300).chain, { network: { speedUp: 20 } });
    const end = scan.relay.on(BLOCKS, forOldBlocks(2, stall()));
    await scan.add('a', payee);
    expect(await faultOf(scan.sync('a'))).toBe('nodeStalled');
    end();
    await scan.sync('a');
    expect(countsAsked(scan.relay).slice(0, 2)).toEqual([37, 4]);
  });

  test('is asked for less while its answers crawl', async () => {
    const chain = new GeneratedChain({ seed: 'crawl', transactionsPerBlock: 40 });
    chain.mineUpTo(500);
    const largestAt = async (bytesPerSecond: number) => {
      const scan = await scanGenerated(chain, { network: { speedUp: bytesPerSecond ? 20 : 1 } });
      if (bytesPerSecond) scan.relay.on(BLOCKS, throttle(bytesPerSecond));
      await scan.add('a', payee);
      await scan.sync('a');
      return Math.max(...countsAsked(scan.relay));
    };
    expect(await largestAt(1e6)).toBeLessThan(await largestAt(0));
  });

  test('fails the restore that needs them, and no other wallet', async () => {
    const { chain, grow } = busyChain('refusing', 2300);
    const scan = await scanGenerated(chain);
    scan.relay.on(BLOCKS, forOldBlocks(1000, answerStatus(500)));
    const ids = { restoring: 0, later: 1100, current: chain.height };
    for (const [id, height] of Object.entries(ids)) await scan.add(id, payee, height);
    grow(2301);
    expect(await faultOf(scan.sync(...Object.keys(ids)))).toBe('nodeRefused');
    const outcomes = scan.events.filter(({ event }) => /Synced|Failed/.test(event));
    expect(outcomes.map(({ walletId, event }) => `${walletId} ${event}`).sort()).toEqual([
      'current walletSynced',
      'later walletSynced',
      'restoring syncFailed',
    ]);
  });
});

test('F10: a flood of 10,000 hides no payment, and no wallet waits for it', async () => {
  const { chain } = busyChain('flood', 5);
  const funding = chain.payment(payee, { amount: 9n });
  chain.mine([funding]);
  const paid = (amount: bigint) => chain.identify(chain.payment(payee, { amount }));
  const padded = chain.identify({
    ...chain.crowd.transaction(),
    extra: Buffer.concat(Array(8).fill(extraFields.nonce(Buffer.alloc(250)))),
  });
  const flood = Array.from({ length: 10_000 }, () => ({ ...padded, txid: chain.random.bytes(32) }));
  expect(flood.length * padded.blob.length).toBeGreaterThan(20e6);
  chain.pool = [...flood.slice(0, 150), paid(1n), ...flood.slice(150)];
  const scan = await scanGenerated(chain);
  const pending = async (id: string) =>
    (await scan.read(id)).pool.map(({ coins }) => coins[0]?.amount ?? 'spend').sort();
  const fetches = () =>
    scan.relay.requests.filter(({ name }) => name === '/gettransactions').length;
  await scan.add('a', payee);

  const gate = Promise.withResolvers<void>();
  const end = scan.relay.on('/gettransactions', (request, forward) =>
    fetches() === 2 ? holdUntil(gate.promise)(request, forward) : forward(request),
  );
  const reading = scan.sync('a');
  await waitFor(() => fetches() === 2);
  await waitFor(() => scan.events.at(-1)?.event === 'walletSynced');
  chain.pool.push(paid(2n), chain.identify(chain.sweep(funding.output)));
  await scan.sync('a');
  expect(await pending('a')).toEqual(['2', 'spend']);

  end();
  gate.resolve();
  await reading;
  chain.pool.push(paid(3n));
  await scan.sync('a');
  expect(await pending('a')).toEqual(['1', '2', '3', 'spend']);
  expect(fetches()).toBeLessThan(105);

  // It needs what had to make room meanwhile.
  await scan.add('later', payee);
  await scan.sync('a', 'later');
  expect(await pending('later')).toEqual(['1', '2', '3', 'spend']);
});
