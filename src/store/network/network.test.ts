import { installApp, NODE_URL, pass, POLL_MS, setUp } from '../../../tests/support/syncingApp';
import { WalletError } from '../../monero/WalletError';
import { selectTorResolvers, torResolversChosen } from '../names/namesSlice';
import { rescanWallet } from '../sync/rescanWallet';
import { saveSettings } from '../persistence';
import { endSync } from '../sync/syncLoop';
import { eraseApp, startApp } from '../startApp';
import { testNode } from '../sync/checkNode';
import { changeAndSave, saveNode } from './editNetwork';
import { selectNodeProblem } from './networkSelectors';
import {
  anyChainAllowed,
  networkAllowed,
  nodeDeleted,
  nodeSelected,
  torSwitched,
} from './networkSlice';
import { shippedUrls } from './nodeList';

const PROXY = { host: '127.0.0.1', port: 9050 };
const OWN = { url: 'http://own.test:18081', login: { username: 'ann', password: 'sesame' } };
const OFFLINE = { node: null, proxy: null, offline: true };

test('nothing is asked before the user goes on, but for a node that they test', async () => {
  const app = installApp();
  await app.dispatch(startApp());
  app.dispatch(torSwitched(true));
  await pass(10 * POLL_MS);
  expect(app.setNetwork).not.toHaveBeenCalled();

  await app.dispatch(testNode(OWN));
  await pass(10 * POLL_MS);
  expect(app.setNetwork.mock.calls).toEqual([[{ node: null, proxy: PROXY }], [OFFLINE]]);
  expect(app.probeNode.mock.calls).toEqual([[{ node: OWN }]]);
});

test('Tor reaches the engine within the dispatch, also for a node whose password must be opened', async () => {
  const app = await setUp();
  await app.dispatch(saveNode(OWN));
  app.setNetwork.mockClear();

  app.dispatch(torSwitched(true));
  expect(app.setNetwork.mock.calls).toEqual([[{ node: null, proxy: PROXY }]]);
  await pass();
  expect(app.setNetwork).toHaveBeenLastCalledWith({ node: OWN, proxy: PROXY });
  expect(app.setNetwork.mock.calls.map(([{ proxy }]) => proxy)).not.toContain(null);
});

test('after a restart the first setting that the engine gets has Tor on', async () => {
  const first = await setUp();
  await first.dispatch(changeAndSave(torSwitched(true)));

  const app = installApp(first.phone);
  await app.dispatch(startApp());
  await pass();
  expect(app.setNetwork.mock.calls).toEqual([[{ node: { url: NODE_URL }, proxy: PROXY }]]);
  expect(app.probeNode).toHaveBeenCalled();
});

test('settings that are lost leave the app offline, not on the clear net', async () => {
  const first = await setUp();
  await first.dispatch(changeAndSave(torSwitched(true)));
  first.phone.ports.keyValue.items.set('settings', 'damaged');

  const app = installApp(first.phone);
  await app.dispatch(startApp());
  await pass(10 * POLL_MS);
  expect(app.getState().wallets.list).toHaveLength(1);
  expect(app.setNetwork).not.toHaveBeenCalled();
  expect(app.probeNode).not.toHaveBeenCalled();
});

test('F17: erasing the app goes offline, and keeps the user’s node, Tor and resolvers', async () => {
  const app = await setUp();
  await app.dispatch(saveNode(OWN));
  app.dispatch(torSwitched(true));
  app.dispatch(torResolversChosen(['192.0.2.1:53']));
  await app.dispatch(eraseApp());
  await pass();
  expect(app.setNetwork).toHaveBeenLastCalledWith(OFFLINE);

  app.dispatch(networkAllowed());
  await pass();
  expect(app.setNetwork).toHaveBeenLastCalledWith({ node: OWN, proxy: PROXY });
  expect(selectTorResolvers(app.getState())).toEqual(['192.0.2.1:53']);
});

test('a custom node is used once added, follows an edit, and gives way to the default', async () => {
  const app = await setUp();
  const inUse = async () => (await pass(), app.setNetwork.mock.lastCall?.[0].node);

  await app.dispatch(saveNode(OWN));
  expect(await inUse()).toEqual(OWN);
  expect(JSON.stringify(app.getState())).not.toContain('sesame');
  await expect(app.dispatch(saveNode(OWN))).rejects.toMatchObject({ code: 'nodeDuplicate' });

  const moved = { url: 'https://own.test:443' };
  await app.dispatch(saveNode(moved, OWN.url));
  expect(await inUse()).toEqual(moved);
  app.dispatch(nodeDeleted(moved.url));
  expect(await inUse()).toEqual({ url: NODE_URL });
  expect(app.getState().network.customNodes).toEqual([]);
});

test.each([
  ['nodeWrongNetwork', { network: 'stagenet' as const }, 0],
  ['nodeNewerFork', { forkUnknown: true }, 0],
  ['nodeSyncing', { synchronized: false }, 0],
  ['nodeBehind', {}, 101],
])('Test and sync agree on %s, and nothing is scanned', async (code, status, blocksBehind) => {
  const app = await setUp();
  Object.assign(app.node.status, status);
  app.node.height -= blocksBehind;
  app.sync.mockClear();

  await pass(POLL_MS);
  expect(selectNodeProblem(app.getState())?.code).toBe(code);
  await expect(app.dispatch(testNode({ url: NODE_URL }))).rejects.toMatchObject({ code });
  expect(app.sync).not.toHaveBeenCalled();
});

test('a rescan gets away from a node that made up blocks past the true tip', async () => {
  const app = await setUp();
  app.node.height += 10_000;
  await pass(POLL_MS);
  app.node.height -= 10_000;
  await pass(POLL_MS);
  expect(selectNodeProblem(app.getState())?.code).toBe('nodeBehind');

  await app.dispatch(rescanWallet(app.walletId, null));
  await pass();
  expect(selectNodeProblem(app.getState())).toBeNull();
  expect(app.getState().ledger.facts[app.walletId].head.height).toBe(app.node.height);
});

test("F8: a node that is far behind is followed at the user's word, and that word is used up", async () => {
  const app = await setUp();
  app.node.height -= 150;
  await pass(POLL_MS);
  app.sync.mockClear();

  app.dispatch(anyChainAllowed(true));
  await pass(POLL_MS);
  expect(selectNodeProblem(app.getState())).toBeNull();
  const words = app.sync.mock.calls.map(([{ followAnyChain }]) => followAnyChain);
  expect([words[0], words.at(-1)]).toEqual([true, undefined]);
});

test('F13: Test fails a node that refuses blocks, and that node loses its latency', async () => {
  const app = await setUp();
  await app.dispatch(testNode(OWN));
  expect(app.getState().network.readings[OWN.url]).toBeDefined();

  const refusal = new WalletError('nodeRefused', { status: 403 });
  jest.spyOn(app.services.engine, 'probeBlocks').mockRejectedValue(refusal);
  await expect(app.dispatch(testNode(OWN))).rejects.toBe(refusal);
  expect(app.getState().network.readings[OWN.url]).toBeUndefined();

  app.node.fault = 'nodeUnreachable';
  await pass(POLL_MS);
  expect(app.getState().network.readings).toEqual({});
});

describe('F6: after a fork that this build does not know', () => {
  async function meetFork() {
    const first = await setUp();
    first.node.status.forkUnknown = true;
    await pass(POLL_MS);
    await first.dispatch(saveSettings());
    await first.dispatch(endSync());
    first.node.status.forkUnknown = false;
    const app = installApp(first.phone);
    await app.dispatch(startApp());
    await pass();
    return app;
  }

  test('a node on the old rules does not clear the warning, nor does a restart', async () => {
    const app = await meetFork();
    await app.dispatch(saveNode(OWN));
    for (let hour = 0; hour < 3; hour++) {
      await pass(3600_000);
      app.node.mine(2);
      await pass(3 * POLL_MS);
      expect(selectNodeProblem(app.getState())?.code).toBe('nodeNewerFork');
    }
    expect(app.sync).not.toHaveBeenCalled();
  });

  test.each([
    ['a chain that goes on at its usual pace', (node) => node.mine(2)],
    ['an update', (node) => (node.status.newestKnownFork += 1)],
  ])('%s clears it', async (_what, change) => {
    const app = await meetFork();
    change(app.node);
    await pass(3 * POLL_MS);
    expect(selectNodeProblem(app.getState())).toBeNull();
  });
});

test("a late fault of the node before is not laid at the new one's door", async () => {
  const app = await setUp();
  let fail = (_error: Error) => {};
  app.probeNode.mockReturnValueOnce(new Promise((_resolve, reject) => (fail = reject)));
  await pass(POLL_MS);
  app.probeNode.mockReturnValueOnce(new Promise(() => {}));
  app.dispatch(nodeSelected(OWN.url));
  fail(new Error('late'));
  await pass();
  expect(selectNodeProblem(app.getState())).toBeNull();
});

test("the maker's node comes first, and a private chain lists no public node", () => {
  const config = { scheme: 'tacit', defaultNodeUrl: 'https://maker.test/' };
  expect(shippedUrls({ ...config, nodeNetwork: 'fakechain' })).toEqual([NODE_URL]);
  expect(shippedUrls({ ...config, nodeNetwork: 'mainnet' })).toHaveLength(7);
});
