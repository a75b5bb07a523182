import { installApp, NODE_URL, pass, POLL_MS, setUp } from '../../../tests/support/syncingApp';
import { WalletError } from '../../monero/WalletError';
import { ANY_CERTIFICATE } from '../../services/engine/networkCalls';
import { selectNodeProblem } from '../network/networkSelectors';
import { fingerprintAccepted, nodeSelected, torSwitched } from '../network/networkSlice';
import { selectIsSynced } from './syncSelectors';

const [ONION, UNVERIFIED, SPARE] = [
  'http://hidden.onion:18089',
  'https://self-signed.test:443',
  'https://spare.test:443',
];

/** `quirks` says by URL how a node differs from a good one. */
async function setUpListed(spareNodeUrls = [ONION, UNVERIFIED, SPARE]) {
  const app = await setUp(installApp(undefined, { spareNodeUrls }));
  const quirks = { [UNVERIFIED]: { fault: 'nodeCertificate' } };
  const inUse = () => app.setNetwork.mock.lastCall[0].node.url;
  const asked = new Set();
  app.probeNode.mockImplementation(async ({ node: { url } = { url: inUse() } }) => {
    asked.add(url);
    const { fault, lag = 0, forkUnknown = false } = quirks[url] ?? {};
    if (fault) throw new WalletError(fault);
    return { ...app.node.status, forkUnknown, height: app.node.height - lag };
  });
  return { ...app, quirks, inUse, asked };
}

test.each([{ fault: 'nodeUnreachable' }, { fault: 'nodeSyncing' }, { lag: 21 }])(
  'a default node with %j gives way to the next one that can be verified',
  async (quirk) => {
    const app = await setUpListed();
    app.quirks[NODE_URL] = quirk;
    await pass(POLL_MS);
    expect(app.inUse()).toBe(SPARE);
    expect(app.asked).not.toContain(ONION);
    expect(selectIsSynced(app.getState(), app.walletId)).toBe(true);
  },
);

test('so does a stale one', async () => {
  const app = await setUpListed();
  app.node.blockTime = Date.now() / 1000 - 30 * 86400;
  await pass(2 * POLL_MS);
  expect([app.inUse(), selectNodeProblem(app.getState())?.code]).toEqual([NODE_URL, 'nodeStale']);

  jest
    .spyOn(app.services.engine, 'probeBlocks')
    .mockResolvedValue({ blockTime: Date.now() / 1000 });
  await pass(POLL_MS);
  expect(app.inUse()).toBe(SPARE);
});

test('a node whose identity is not checked never takes over', async () => {
  const app = await setUpListed();
  app.dispatch(fingerprintAccepted({ url: UNVERIFIED, fingerprint: ANY_CERTIFICATE }));
  app.quirks[UNVERIFIED] = {};
  app.quirks[NODE_URL] = { fault: 'nodeUnreachable' };
  await pass(POLL_MS);
  expect(app.inUse()).toBe(SPARE);
});

test('with Tor on an onion node may take over', async () => {
  const app = await setUpListed();
  app.quirks[NODE_URL] = { fault: 'nodeUnreachable' };
  app.dispatch(torSwitched(true));
  await pass();
  expect(app.inUse()).toBe(ONION);
});

test.each([
  ['the user chose the node', 'nodeUnreachable', [nodeSelected(NODE_URL)]],
  ["the fault is the proxy's", 'proxyUnreachable', []],
])('no other node is even asked when %s', async (_why, fault, actions) => {
  const app = await setUpListed();
  actions.forEach((action) => app.dispatch(action));
  app.quirks[NODE_URL] = { fault };
  await pass(20 * POLL_MS);
  expect([...app.asked]).toEqual([NODE_URL]);
  expect(selectNodeProblem(app.getState())?.code).toBe(fault);
});

test('a fault that every node shows only to the scan comes to rest in a banner', async () => {
  const app = await setUpListed();
  app.sync.mockRejectedValue(new WalletError('nodeOtherChain'));
  await pass(10 * POLL_MS);
  expect(app.setNetwork.mock.calls.map(([{ node }]) => node.url)).toEqual([NODE_URL, SPARE]);
  expect(selectNodeProblem(app.getState())?.code).toBe('nodeOtherChain');
});

describe('F6: when listed nodes differ about a fork', () => {
  const SPARES = [1, 2, 3, 4].map((number) => `https://spare${number}.test:443`);
  const FAR_AHEAD = { forkUnknown: true, lag: -10_000 };

  /** Resolves to the banner's cause after a few minutes in which the others gain these blocks. */
  async function outcome(quirks, blocks: number, app?) {
    app ??= await setUpListed(SPARES);
    Object.assign(app.quirks, quirks);
    await pass(2 * POLL_MS);
    app.node.mine(blocks);
    await pass(4 * POLL_MS);
    return selectNodeProblem(app.getState())?.code;
  }

  test('one that invents it is left at the next block', async () => {
    const app = await setUpListed(SPARES);
    expect(await outcome({ [NODE_URL]: FAR_AHEAD }, 1, app)).toBeUndefined();
    expect([app.inUse(), selectIsSynced(app.getState(), app.walletId)]).toEqual([SPARES[0], true]);
  });

  test.each([
    ['the others stand still', {}, 0],
    ['a second node confirms it', { [SPARES[3]]: FAR_AHEAD }, 1],
    [
      'too few others answer',
      { [SPARES[0]]: { fault: 'nodeUnreachable' }, [SPARES[1]]: { fault: 'nodeUnreachable' } },
      1,
    ],
  ])('the warning stays if %s', async (_why, others, blocks) => {
    expect(await outcome({ [NODE_URL]: FAR_AHEAD, ...others }, blocks)).toBe('nodeNewerFork');
  });

  test('a node that has missed it is not called stale', async () => {
    const app = await setUpListed(SPARES);
    app.node.blockTime = Date.now() / 1000 - 86400;
    const updated = Object.fromEntries(SPARES.map((url) => [url, FAR_AHEAD]));
    expect(await outcome(updated, 0, app)).toBe('nodeNewerFork');
  });
});
