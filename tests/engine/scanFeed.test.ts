import { BLOCKS, delay } from '../../tools/chain/faults';
import { GeneratedChain } from '../../tools/generatedChain/GeneratedChain';
import { Payee } from '../../tools/generatedChain/Payee';
import { waitFor } from '../../tools/support/waitFor';
import { holdRanges, scanGenerated, startOf } from '../support/generatedNode';

const payee = new Payee('payee');
const stranger = new Payee('stranger');

/** Pays 1 in each block whose height is a multiple of 100. */
function paidChain(height: number, transactionsPerBlock: number) {
  const chain = new GeneratedChain({ seed: 'feed', transactionsPerBlock });
  while (chain.height < height) {
    chain.mine(chain.height % 100 === 0 ? [chain.payment(payee, { amount: 1n })] : []);
  }
  return chain;
}

const chain = paidChain(3000, 1);

test('wallets at different heights share one download, over three connections', async () => {
  const scan = await scanGenerated(chain);
  const heights = { a: 0, b: 1100, c: 2101 };
  for (const [id, height] of Object.entries(heights)) await scan.add(id, payee, height);
  scan.relay.on(BLOCKS, delay(30));
  await Promise.all([scan.sync('a', 'b', 'c'), scan.sync('c', 'b', 'a')]);

  expect(await Promise.all(['a', 'b', 'c'].map(scan.balance))).toEqual([29n, 19n, 8n]);
  const chainBytes = chain.blocks.reduce(
    (sum, block) => sum + block.entry.length + block.outputIndices.length,
    0,
  );
  expect(scan.node.counts.bytesSent).toBeLessThan(1.02 * chainBytes);
  expect(scan.node.counts.faultsTowardsBan).toBe(0);
  expect(scan.relay.mostConnections()).toBe(3);
});

test('a wallet that joins below the feed is not skipped', async () => {
  const scan = await scanGenerated(chain);
  await scan.add('early', payee);
  await scan.add('late', payee);
  const held = holdRanges(scan.relay, 2000, chain.height - 1);
  const first = scan.sync('early');
  await held.reached;
  const second = scan.sync('late');
  held.release();
  await Promise.all([first, second]);
  expect(await Promise.all(['early', 'late'].map(scan.balance))).toEqual([29n, 29n]);
});

test('a restore does not hold up a wallet at the tip', async () => {
  const growing = paidChain(3000, 0);
  const scan = await scanGenerated(growing);
  await scan.add('current', payee, growing.height);
  await scan.sync('current');
  await scan.add('restoring', payee);
  scan.relay.reset();
  const held = holdRanges(scan.relay, 2, 2900);
  const restoring = scan.sync('restoring');
  const isHeld = (start = 0) => start > 1 && start < 2900;
  await waitFor(() => scan.relay.requests.map(startOf).filter(isHeld).length >= 2);

  growing.mine([growing.payment(payee, { amount: 7n })]);
  await scan.sync('current');
  expect(await scan.balance('current')).toBe(7n);
  held.release();
  await restoring;
  expect(await scan.balance('restoring')).toBe(36n);
});

test.each([false, true])(
  'the node gets the same requests whether or not it pays us (old node: %s)',
  async (old) => {
    async function requestsOf(wallet: Payee) {
      const paying = paidChain(1500, 1);
      const payment = paying.payment(payee, { amount: 9n, index: 150 });
      const scan = await scanGenerated(paying, { old });
      await scan.add('a', wallet);
      await scan.sync('a');
      paying.pool = [payment, paying.crowd.transaction()].map((sent) => paying.identify(sent));
      await scan.sync('a');
      const { pool } = await scan.read('a');
      paying.pool = [];
      paying.mine([payment]);
      paying.mine([paying.sweep(payment.output)]);
      await scan.sync('a');
      return {
        found: [pool.length, (await scan.read('a')).transactions.length],
        // Requests that leave together may arrive in any order.
        requests: scan.relay.requests
          .map(({ path, body }) => `${path} ${body.toString('hex')}`)
          .sort(),
      };
    }
    const paid = await requestsOf(payee);
    const unpaid = await requestsOf(stranger);
    expect([paid.found, unpaid.found]).toEqual([
      [1, 16],
      [0, 0],
    ]);
    expect(paid.requests).toEqual(unpaid.requests);
  },
);

test('the node cannot tell restore heights apart within 1,024 blocks', async () => {
  async function startsFor(restoreHeight: number) {
    const scan = await scanGenerated(chain);
    await scan.add('a', payee, restoreHeight);
    await scan.sync('a');
    return scan.relay.requests.flatMap((request) => startOf(request) ?? []).sort();
  }
  const starts = await startsFor(1025);
  expect(starts[0]).toBe(1024);
  expect(await startsFor(2047)).toEqual(starts);
});

test.each([0, 1, 9000])(
  'a restore height past the tip misses no later block (+%i)',
  async (past) => {
    const short = paidChain(1024, 0);
    const scan = await scanGenerated(short);
    await scan.add('a', payee, short.height + past);
    await scan.sync('a');
    short.mine([short.payment(payee, { amount: 3n })]);
    await scan.sync('a');
    expect(await scan.balance('a')).toBe(3n);
    expect(scan.node.counts.faultsTowardsBan).toBe(0);
  },
);

test('at the tip, any number of wallets cost two small requests', async () => {
  const scan = await scanGenerated(paidChain(5, 0));
  for (const id of ['a', 'b', 'c']) await scan.add(id, payee);
  await scan.sync('a', 'b', 'c');
  scan.relay.requests.length = scan.node.counts.bytesSent = 0;
  await scan.sync('a', 'b', 'c');
  expect(scan.relay.requests.map(({ name }) => name)).toEqual(['/getheight', '/getblocks.bin']);
  expect(scan.node.counts.bytesSent).toBeLessThan(500);
});

test('progress follows the work, not the count of blocks', async () => {
  const uneven = paidChain(2700, 0);
  uneven.transactionsPerBlock = 200;
  uneven.mineUpTo(3000);
  const scan = await scanGenerated(uneven);
  await scan.add('a', payee);
  // Answers come one by one, so that the scan lasts long enough to be timed.
  let turn = Promise.resolve();
  scan.relay.on(BLOCKS, async (request, forward) => {
    await (turn = turn.then(() => new Promise((resolve) => setTimeout(resolve, 300))));
    return forward(request);
  });
  await scan.sync('a');

  const reports = scan.events.filter((event) => event.event === 'syncProgress');
  const fractions = reports.map(({ fraction }) => fraction);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  const inSmallBlocks = reports.filter(({ height }) => height <= 2700);
  expect(inSmallBlocks).not.toEqual([]);
  for (const { fraction, height } of inSmallBlocks) {
    expect(fraction).toBeLessThan(height / uneven.height / 2);
  }
  expect(reports.some(({ secondsLeft }) => Number(secondsLeft) > 0)).toBe(true);
});

describe.each([false, true])('the pool (old node: %s)', (old) => {
  test('is read whole, past what one answer holds, and each transaction once', async () => {
    const busy = paidChain(5, 0);
    const payment = busy.payment(payee, { amount: 4n });
    const others = Array.from({ length: 250 }, () => busy.crowd.transaction());
    busy.pool = [...others, payment].map((sent) => busy.identify(sent));
    busy.pool[0]!.blob = Buffer.from('not a transaction');
    const scan = await scanGenerated(busy, { old });
    await scan.add('a', payee);
    await scan.add('b', payee);
    await scan.sync('a', 'b');
    expect((await scan.read('b')).pool).toMatchObject([{ coins: [{ amount: '4' }], height: null }]);

    scan.relay.requests.length = 0;
    busy.pool = busy.pool.slice(1, -1);
    await scan.sync('a', 'b');
    expect((await scan.read('b')).pool).toEqual([]);
    expect(scan.relay.requests.map(({ name }) => name)).not.toContain('/gettransactions');
  });

  test('shows the spend of an output that came while locked, and nothing twice', async () => {
    const small = paidChain(5, 0);
    const payment = small.payment(payee, { amount: 4n });
    small.mine([payment]);
    // A lying node still lists the payment.
    small.pool = [payment, small.sweep(payment.output)].map((sent) => small.identify(sent));
    const scan = await scanGenerated(small, { old });
    await scan.add('a', payee);
    await scan.engine.lockWallets();
    await scan.sync('a');
    expect(await scan.read('a')).toMatchObject({ hasKeyImages: false });
    await scan.unlock('a');
    expect(await scan.read('a')).toMatchObject({
      transactions: [{ coins: [{ amount: '4' }] }],
      pool: [{ spends: [{ amount: '4' }], coins: [] }],
    });
  });

  test('never loses a payment to a block that comes while it is read', async () => {
    const racing = paidChain(5, 0);
    const payment = racing.payment(payee, { amount: 4n });
    racing.pool = [racing.identify(payment)];
    const scan = await scanGenerated(racing, { old });
    await scan.add('a', payee);
    await scan.sync('a');
    scan.relay.on(
      old ? '/get_transaction_pool_hashes' : BLOCKS,
      (request, forward) => {
        racing.pool = [];
        racing.mine([payment]);
        return forward(request);
      },
      { times: 1 },
    );
    await scan.sync('a');
    expect(await scan.read('a')).toMatchObject({
      transactions: [{ coins: [{ amount: '4' }] }],
      pool: [],
    });
  });
});

test('ranges get the connections in the order in which they are needed', async () => {
  for (let round = 0; round < 5; round += 1) {
    const scan = await scanGenerated(chain);
    await scan.add('a', payee);
    const held = holdRanges(scan.relay, 2, chain.height - 1);
    const syncing = scan.sync('a');
    const starts = () => scan.relay.requests.flatMap((request) => startOf(request) ?? []);
    await waitFor(() => starts().length === 4);
    const first = new Set(starts());
    held.release();
    await syncing;
    expect(first).toEqual(
      new Set(
        starts()
          .sort((left, right) => left - right)
          .slice(0, 4),
      ),
    );
  }
});
