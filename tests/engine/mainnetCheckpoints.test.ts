// An engine as phones have it, on a node of loopback that passes for mainnet.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openNodeEngine } from '../../modules/wallet-engine/node/openNodeEngine';
import { BLOCKS, rewriteJson } from '../../tools/chain/faults';
import { buildMoneroLibrary } from '../../tools/engine/buildMonero';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { busyChain, payee } from '../support/busyChain';
import { serveGenerated } from '../support/generatedNode';
import { faultOf, stoppedAfterEach } from '../support/networkEngine';
import { PASSWORDS } from '../support/scanning';

const keep = stoppedAfterEach();
let newest: { height: number; hash: string };

beforeAll(async () => {
  const { source } = await buildMoneroLibrary();
  const list = readFileSync(join(source, 'src/checkpoints/checkpoints.cpp'), 'utf8');
  const [, height, hash] = [...list.matchAll(/ADD_CHECKPOINT2?\((\d+), *"(\w{64})"/g)].at(-1)!;
  newest = { height: Number(height), hash };
});

/** The node says that its block at the newest checkpoint has this id. */
async function meetNode(hash: string | undefined) {
  const { relay } = await serveGenerated(busyChain('false', 1200).chain);
  relay.on(
    'getblockheaderbyheight',
    rewriteJson(() => ({ block_header: hash && { hash } })),
  );
  const opening = openNodeEngine({ directory: temporaryDirectory('mainnet') });
  const engine = await keep(opening.then((opened) => ({ ...opened, stop: opened.close })));
  await engine.setNetwork({ node: { url: relay.url }, proxy: null });
  async function restoreFrom(restoreHeight: number) {
    const walletId = `from-${restoreHeight}`;
    await engine.createWallet({ walletId, spendKey: payee.spendKey, restoreHeight, ...PASSWORDS });
    const fault = await faultOf(engine.sync({ walletIds: [walletId], followAnyChain: true }));
    return [fault, (await engine.readChanges({ walletId })).added.length > 0];
  }
  return { relay, engine, restoreFrom };
}

test.each([['ab'.repeat(32)], [undefined]])(
  'a node with the id %s at the newest checkpoint is asked for no block',
  async (hash) => {
    const { relay, engine, restoreFrom } = await meetNode(hash);
    expect(await restoreFrom(1050)).toEqual(['nodeWrongChain', false]);
    expect(await faultOf(engine.probeBlocks({}))).toBe('nodeWrongChain');
    expect(JSON.parse(`${relay.requests[0].body}`).params).toEqual({ height: newest.height });
    expect(newest.height).toBeGreaterThan(3_000_000);
    expect(relay.requests.filter(({ name }) => BLOCKS.test(name))).toEqual([]);
  },
);

test('one with the true id passes, until a scan meets an older checkpoint that it misses', async () => {
  const { restoreFrom } = await meetNode(newest.hash);
  expect(await restoreFrom(1050)).toEqual(['none', true]);
  expect(await restoreFrom(0)).toEqual(['nodeWrongChain', false]);
});
