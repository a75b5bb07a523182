import { installApp, NODE_URL, pass, POLL_MS, setUp } from '../../../tests/support/syncingApp';
import { rescanWallet } from '../sync/rescanWallet';
import { eraseApp, startApp } from '../startApp';
import { testNode } from '../sync/checkNode';
import { changeAndSave, saveNode } from './editNetwork';
import { selectNodeProblem } from './networkSelectors';
import { nodeDeleted, nodeSelected, torSwitched } from './networkSlice';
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

test('erasing the app goes offline and forgets its nodes, but keeps Tor on', async () => {
  const app = await setUp();
  await app.dispatch(saveNode(OWN));
  app.dispatch(torSwitched(true));
  await app.dispatch(eraseApp());
  await pass();
  expect(app.setNetwork).toHaveBeenLastCalledWith(OFFLINE);
  expect(app.getState().network).toMatchObject({ torEnabled: true, customNodes: [] });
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
  ['nodeBehind', {}, 50],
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
