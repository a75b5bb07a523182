import { BLOCKS, rewriteJson } from '../../tools/chain/faults';
import { busyChain, payee } from '../support/busyChain';
import { scanGenerated, serveGenerated } from '../support/generatedNode';
import { faultOf } from '../support/networkEngine';

const HOUR = 3600;
const now = () => Math.floor(Date.now() / 1000);

/** A wallet that is synced on a true chain, and a second node whose chain is the same so far. */
async function syncedBesideLiar(height: number) {
  const [honest, liar] = [busyChain('true', height), busyChain('true', height)];
  const scan = await scanGenerated(honest.chain);
  const lying = await serveGenerated(liar.chain);
  await scan.add('a', payee);
  await scan.sync('a');
  const syncOn = async ({ url }: { url: string }, followAnyChain = false) => {
    await scan.useNode(url);
    scan.node.counts.bytesSent = 0;
    return faultOf(scan.engine.sync({ walletIds: ['a'], followAnyChain }));
  };
  const standing = async () => [(await scan.read('a')).height, await scan.balance('a')];
  return { honest, liar, scan, lying, syncOn, standing };
}

describe('F7: a chain that undoes more than 100 blocks', () => {
  test.each([
    ['longer, and shares only its first block', 1, 900, 'nodeOtherChain'],
    ['longer, and forks 101 back', 499, 700, 'nodeOtherChain'],
    ['a little shorter', 300, 590, 'nodeOtherChain'],
    ['much shorter', 100, 202, 'nodeBehind'],
  ])('changes nothing when it is %s', async (_how, from, to, fault) => {
    const { honest, liar, scan, lying, syncOn, standing } = await syncedBesideLiar(600);
    liar.reorg(from, to);
    expect(await syncOn(lying.relay)).toBe(fault);
    expect(await standing()).toEqual([600, honest.balance()]);
    expect(await syncOn(scan.relay)).toBe('none');
    expect(scan.node.counts.bytesSent).toBeLessThan(500);

    expect(await syncOn(lying.relay, true)).toBe('none');
    expect(await standing()).toEqual([to, liar.balance()]);
    expect(lying.node.counts.faultsTowardsBan).toBe(0);
  });

  test('is followed by itself when it undoes exactly 100', async () => {
    const { liar, lying, syncOn, standing } = await syncedBesideLiar(600);
    liar.reorg(500, 610);
    expect(await syncOn(lying.relay)).toBe('none');
    expect(await standing()).toEqual([610, liar.balance()]);
  });

  test('cannot do so in small steps, with restarts between', async () => {
    const { liar, scan, lying, syncOn } = await syncedBesideLiar(600);
    const faults = [];
    for (const height of [540, 480]) {
      liar.chain.dropFrom(height);
      faults.push(await syncOn(lying.relay));
      await scan.restart();
      await scan.open('a');
      await scan.unlock('a');
    }
    expect([faults, (await scan.read('a')).height]).toEqual([['none', 'nodeBehind'], 540]);
  });
});

describe('F8: made-up blocks on top of the true chain', () => {
  test.each([1, 37, 100])(
    'go by themselves when they are %i, and nothing is scanned again',
    async (count) => {
      const { honest, liar, scan, lying, syncOn, standing } = await syncedBesideLiar(333);
      liar.grow(333 + count);
      await syncOn(lying.relay);
      expect(await standing()).toEqual([333 + count, liar.balance()]);

      expect(await syncOn(scan.relay)).toBe('none');
      expect(await standing()).toEqual([333, honest.balance()]);
      const oneBlock = honest.chain.blocks[332]!;
      expect(scan.node.counts.bytesSent).toBeLessThan(
        oneBlock.entry.length + oneBlock.outputIndices.length + 1000,
      );
    },
  );

  test("go at the user's word when they are more, and the old scan stays", async () => {
    const { honest, liar, scan, lying, syncOn, standing } = await syncedBesideLiar(1333);
    liar.grow(2000);
    await syncOn(lying.relay);
    expect(await syncOn(scan.relay)).toBe('nodeBehind');
    expect(await standing()).toEqual([2000, liar.balance()]);

    expect(await syncOn(scan.relay, true)).toBe('none');
    expect(await standing()).toEqual([1333, honest.balance()]);
    const lastBlocks = honest.chain.blocks.slice(-64).map(({ entry }) => entry.length);
    expect(scan.node.counts.bytesSent).toBeLessThan(lastBlocks.reduce((sum, bytes) => sum + bytes));
  });
});

test('a node that has just shown more blocks only lags, and takes nothing', async () => {
  const { honest, scan, standing } = await syncedBesideLiar(300);
  const before = await standing();
  for (const height of [299, 280]) {
    honest.chain.dropFrom(height);
    await scan.sync('a');
    expect(await standing()).toEqual(before);
  }
  expect(scan.node.counts.faultsTowardsBan).toBe(0);
});

test('a node that tells of blocks and gives none ends in an error', async () => {
  const { scan } = await syncedBesideLiar(300);
  scan.relay.on(
    '/getheight',
    rewriteJson(() => ({ height: 350 })),
  );
  expect(await faultOf(scan.sync('a'))).toBe('nodeBadAnswer');
  expect(scan.node.counts.faultsTowardsBan).toBe(0);
});

describe('a checkpoint', () => {
  const honest = busyChain('true', 1200);
  const checkpointId = honest.chain.blocks[200]!.id.toString('hex');
  const network = { checkpointHeight: 200, checkpointId };

  test('lets the true chain pass', async () => {
    const scan = await scanGenerated(honest.chain, { network });
    await scan.add('a', payee);
    await scan.sync('a');
    expect(await scan.balance('a')).toBe(honest.balance());
  });

  test.each([150, 1200])(
    'stops another chain of %i blocks, even for a wallet that starts after it',
    async (height) => {
      const scan = await scanGenerated(busyChain('false', height).chain, { network });
      await scan.add('a', payee, 1100);
      expect(await faultOf(scan.engine.sync({ walletIds: ['a'], followAnyChain: true }))).toBe(
        'nodeWrongChain',
      );
      expect(await faultOf(scan.engine.probeBlocks({}))).toBe('nodeWrongChain');
      expect(scan.relay.requests.filter(({ name }) => BLOCKS.test(name))).toEqual([]);
    },
  );

  test('stops a node that claims it, once the scan is there', async () => {
    const scan = await scanGenerated(busyChain('false', 600).chain, { network });
    scan.relay.on(
      'getblockheaderbyheight',
      rewriteJson(() => ({ block_header: { hash: checkpointId } })),
    );
    await scan.add('a', payee);
    expect(await faultOf(scan.sync('a'))).toBe('nodeWrongChain');
    expect((await scan.read('a')).height).toBeLessThanOrEqual(200);
  });
});

test('a block may be dated two hours ahead, as the network allows, and not a day', async () => {
  const { honest, scan, standing } = await syncedBesideLiar(50);
  const ahead = (honest.chain.time = now() + 2 * HOUR);
  honest.grow(51);
  await scan.sync('a');
  expect(scan.events.at(-1)).toMatchObject({ event: 'walletSynced', blockTime: ahead });
  const before = await standing();

  honest.chain.time = now() + 24 * HOUR;
  honest.grow(52);
  expect(await faultOf(scan.sync('a'))).toBe('nodeFutureBlock');
  expect(await standing()).toEqual(before);
});
