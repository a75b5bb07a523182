import { changeAndSave } from '../../src/store/network/editNetwork';
import { proxyChosen, torSwitched } from '../../src/store/network/networkSlice';
import { selectQuote } from '../../src/store/prices/priceSelectors';
import { startSamplePrices } from '../../tools/demo/samplePrices';
import { startPrivateTor, type PrivateTor } from '../../tools/field/privateTor';
import { startPublicNode, type PublicNode } from '../../tools/field/publicNode';
import { openDriver } from '../../tools/headless/openDriver';
import { startSignedDns, type SignedDns } from '../../tools/network/signedDns';
import { LOOPBACK } from '../../tools/support/loopback';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { waitFor } from '../../tools/support/waitFor';
import { faultOf, startEngine, stoppedAfterEach } from '../support/networkEngine';
import { readTrace, traceJourney } from '../support/traceJourney';
import { xmr } from '../support/xmr';

const PATIENCE_MS = 15 * 60_000;
const PORTS = { node: 18089, otherNode: 18081, prices: 80, dns: 53 };
jest.setTimeout(PATIENCE_MS);

const keep = stoppedAfterEach();
let node: PublicNode;
let dns: SignedDns;
let prices: Awaited<ReturnType<typeof startSamplePrices>>;
let tor: PrivateTor;
let onion: string;

const urlOf = (port: number) => `http://${onion}:${port}`;
const appOptions = () => ({
  nodeUrl: urlOf(PORTS.node),
  config: { priceUrl: urlOf(PORTS.prices), pollMs: 2000 },
  network: { ...dns.engineOptions, privateOnion: onion, dnsResolver: `${onion}:${PORTS.dns}` },
});

// One network for the whole file, since its onion service takes minutes to answer.
beforeAll(async () => {
  [node, dns, prices] = await Promise.all([
    startPublicNode(),
    startSignedDns(),
    startSamplePrices(),
  ]);
  tor = await startPrivateTor({
    [PORTS.node]: node.port,
    [PORTS.otherNode]: node.port,
    [PORTS.prices]: Number(new URL(prices.url).port),
    [PORTS.dns]: dns.port,
  });
  onion = await tor.onionName();
  const engine = await startEngine({ privateOnion: onion });
  await engine.setNetwork({ node: { url: urlOf(PORTS.node) }, proxy: tor.proxy });
  await waitFor(async () => (await faultOf(engine.probeNode({}))) === 'none', {
    timeoutMs: PATIENCE_MS,
    intervalMs: 5000,
  });
  engine.stop();
});

afterAll(() => Promise.all([tor, node, dns, prices].map((server) => server.stop())));

test('a whole journey through real Tor sends no byte outside it', async () => {
  const threads = await traceJourney(node.chain, {
    ...appOptions(),
    otherNodeUrl: urlOf(PORTS.otherNode),
    proxyPort: tor.proxy.port,
  });
  expect(readTrace(threads)).toEqual({
    destinations: [`${LOOPBACK}:${tor.proxy.port}`],
    datagramSockets: [],
    resolverFiles: [],
  });
});

test('restore, receive, send and prices work, on separate circuits, until Tor stops', async () => {
  const wallet2 = await node.chain.wallet();
  await node.chain.fund(wallet2.address, xmr('2'));
  const { streams } = await keep(tor.watchCircuits());
  const newCircuits = () =>
    new Set(
      streams.splice(0).flatMap(({ circuit, port }) => (port === PORTS.node ? [circuit] : [])),
    );
  const driver = await keep(
    openDriver({ ...appOptions(), directory: temporaryDirectory('app'), locked: true }),
  );
  const { dispatch, until } = driver.app;
  dispatch(proxyChosen(tor.proxy));
  await dispatch(changeAndSave(torSwitched(true)));
  await driver.unlock();

  const id = await driver.restore(await wallet2.secret('mnemonic'));
  await driver.syncTo(await node.chain.height());
  expect(driver.figures(id).unlocked).toBe(xmr('2'));
  await until((state) => selectQuote(state));
  await node.chain.fund(await driver.newAddress(id), xmr('1'));
  await driver.syncTo(await node.chain.height());
  expect(driver.figures(id).unlocked).toBe(xmr('3'));
  const sync = newCircuits();

  const to = [{ address: node.chain.faucetAddress, amount: xmr('0.5') }];
  const { txid } = await driver.review(id, { to });
  const rings = newCircuits().difference(sync);
  expect(await driver.confirm()).toBe('sent');
  const broadcast = newCircuits().difference(sync.union(rings));
  expect([sync, rings, broadcast].map(({ size }) => size > 0)).toEqual([true, true, true]);
  await node.chain.mine();
  expect(await node.chain.transaction(txid)).toMatchObject({ height: expect.any(Number) });

  await tor.stopClient();
  await waitFor(() => driver.figures(id).problem === 'proxyUnreachable');
  expect(node.scoredRequests()).toBe(0);
});
