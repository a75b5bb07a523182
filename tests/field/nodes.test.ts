import { startChain } from '../../tools/chain/Chain';
import { BLOCKS, BROADCAST, delay } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { RpcWallet } from '../../tools/chain/RpcWallet';
import { buildMoneroProgram } from '../../tools/engine/buildMonero';
import { startPublicNode } from '../../tools/field/publicNode';
import { openDriver } from '../../tools/headless/openDriver';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { formOf } from '../support/broadcastForm';
import { followLaggingBalancer } from '../support/fieldTrials';
import { startOf } from '../support/generatedNode';
import { stoppedAfterEach } from '../support/networkEngine';
import { xmr } from '../support/xmr';

jest.setTimeout(20 * 60_000);

const keep = stoppedAfterEach();
const start = (nodeUrl: string) =>
  keep(openDriver({ directory: temporaryDirectory('app'), nodeUrl }));

test("an hour's blocks behind a lagging balancer give no scored request, ban or banner", () =>
  followLaggingBalancer(30));

test('two phones behind one address both sync while one of them restores', async () => {
  const node = await keep(startPublicNode());
  await node.chain.mine(200);
  // Each of the first phone's connections is one to the node. Three slow blocks at a time make this
  // short chain a long restore.
  const slowLink = await keep(startRelay(node.url));
  const endSlowness = slowLink.on(BLOCKS, (request, forward) => {
    if (!startOf(request)) return forward(request);
    request.body.writeUInt32LE(
      3,
      request.body.indexOf('max_block_count') + 'max_block_count '.length,
    );
    return delay(1000)(request, forward);
  });
  const restoring = await start(slowLink.url);
  const restored = await restoring.create();
  await waitFor(() => slowLink.mostConnections() === 3);

  const second = await start(node.url);
  const id = await second.create({ from: await node.chain.height() });
  const problems = new Set();
  for (const [phone, wallet] of [
    [restoring, restored],
    [second, id],
  ] as const) {
    phone.app.store.subscribe(() => problems.add(phone.figures(wallet).problem));
  }
  await second.syncTo(await node.chain.height());
  await second.syncTo(await node.chain.mine());
  expect(restoring.figures(restored).canSend).toBe(false);

  endSlowness();
  await restoring.syncTo(await node.chain.height());
  expect([...problems]).toEqual([null]);
  expect(node.scoredRequests()).toBe(0);
});

test("a broadcast has the form of the pinned wallet2's, byte for byte but for its values", async () => {
  const chain = await keep(startChain({ program: await buildMoneroProgram('monerod') }));
  const relay = await keep(startRelay(chain.url));
  const program = await buildMoneroProgram('monero-wallet-rpc');
  const wallet2 = await keep(RpcWallet.start(temporaryDirectory('wallet'), relay.url, program));
  await wallet2.create();
  const driver = await start(relay.url);
  const id = await driver.create();
  const amount = xmr('1');
  await chain.payMany(
    [wallet2.address, driver.figures(id).address].map((address) => ({ address, amount })),
  );
  await driver.syncTo(await chain.mine(10));

  const to = [{ address: chain.faucetAddress, amount: amount / 2n }];
  await wallet2.transfer(to);
  await driver.review(id, { to });
  expect(await driver.confirm()).toBe('sent');

  const [theirs, ours] = relay.requests.filter(({ name }) => BROADCAST.test(name)).map(formOf);
  expect(ours).toEqual(theirs);
});
