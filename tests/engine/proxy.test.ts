import { startChain, type Chain } from '../../tools/chain/Chain';
import { INFO, stall } from '../../tools/chain/faults';
import { startRelay } from '../../tools/chain/relay';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { startTcpServer } from '../../tools/network/tcpServer';
import { freePort, LOOPBACK } from '../../tools/support/loopback';
import { waitFor } from '../../tools/support/waitFor';
import { faultOf, startEngine, stoppedAfterEach } from '../support/networkEngine';

const keep = stoppedAfterEach();
let chain: Chain;
beforeAll(async () => void (chain = await startChain()));
afterAll(() => chain.stop());

const sleep = (milliseconds: number) => new Promise((resolve) => setTimeout(resolve, milliseconds));
const price = (url: string) => ({ url, timeoutMs: 8000, maxBytes: 1000 });
const startPriceServer = () =>
  startTcpServer((socket) => socket.once('data', () => socket.end('HTTP/1.1 200 OK\r\n\r\n150')));

async function behindProxy(speedUp = 1) {
  const proxy = await keep(startSocksProxy());
  const engine = await keep(startEngine({ speedUp }));
  await engine.setNetwork({
    node: { url: `http://node.test:${chain.port}` },
    proxy: proxy.address,
  });
  return { proxy, engine };
}

test('D3: the proxy gets host names, and a login for each so that Tor keeps them apart', async () => {
  const { proxy, engine } = await behindProxy();
  const server = await keep(startPriceServer());
  await engine.probeNode({});
  await engine.probeNode({ node: { url: `http://hidden.onion:${chain.port}` } });
  const answer = await engine.httpGet(price(`http://prices.test:${server.port}/price`));

  expect(answer).toEqual({ status: 200, body: '150' });
  expect([...new Set(proxy.requests.map(({ host, login }) => `${host} ${login}`))]).toEqual([
    'node.test tacit:node.test',
    'hidden.onion tacit:hidden.onion',
    'prices.test tacit:prices.test',
  ]);
});

test.each(['hidden.onion', 'HIDDEN.Onion.', 'www.hidden.onion'])(
  'D2: %s needs Tor',
  async (host) => {
    const engine = await keep(startEngine());
    await engine.setNetwork({ node: { url: `http://${host}:18089` }, proxy: null });
    expect(await faultOf(engine.probeNode({}))).toBe('onionNeedsTor');
  },
);

test.each([
  ['is stopped', async () => ({ host: LOOPBACK, port: await freePort() })],
  ['has a name that would need a look-up', async () => ({ host: 'proxy.test', port: 9050 })],
  ['hangs up', async () => (await keep(startTcpServer((socket) => socket.destroy()))).address],
  ['speaks no SOCKS', async () => (await keep(startPriceServer())).address],
])('nothing is sent if the proxy %s', async (_how, findProxy) => {
  const target = await keep(startPriceServer());
  const engine = await keep(startEngine({ dnsResolver: `${LOOPBACK}:${target.port}` }));
  await engine.setNetwork({ node: { url: target.url }, proxy: await findProxy() });

  const calls = [
    engine.probeNode({}),
    engine.broadcast({ blob: '00' }),
    engine.httpGet(price(target.url)),
    engine.lookUpTxt({ name: 'pay.signed.example', resolvers: [] }),
  ];
  expect(await Promise.all(calls.map(faultOf))).toEqual(calls.map(() => 'proxyUnreachable'));
  expect(target.accepted()).toBe(0);
});

test('a proxy setting that cannot be read does not leave the clear net on', async () => {
  const engine = await keep(startEngine());
  const node = { url: chain.url };
  await engine.setNetwork({ node, proxy: null });
  const setting = engine.setNetwork({ node, proxy: { host: 'not a host', port: 9050 } });
  expect(await faultOf(setting)).toBe('badEndpoint');
  expect(await faultOf(engine.probeNode({}))).toBe('offline');
});

test.each([
  [1, 'proxyRefused'],
  [2, 'proxyRefused'],
  [4, 'nodeUnreachable'],
  [5, 'nodeUnreachable'],
  [0xf0, 'nodeUnreachable'],
])('SOCKS reply %d is %s', async (reply, code) => {
  const { proxy, engine } = await behindProxy();
  proxy.beforeConnect = () => reply;
  expect(await faultOf(engine.probeNode({}))).toBe(code);
});

test('turning Tor on closes open connections, busy and idle', async () => {
  const relay = await keep(startRelay(chain.url));
  const silent = await keep(startTcpServer((socket) => socket.resume()));
  const proxy = await keep(startSocksProxy());
  const engine = await keep(startEngine());
  const node = { url: relay.url };
  await engine.setNetwork({ node, proxy: null });
  relay.on(INFO, stall(), { times: 1 });
  const running = [engine.probeNode({}), engine.httpGet({ ...price(silent.url), timeoutMs: 1e6 })];
  const faults = Promise.all(running.map(faultOf));
  await waitFor(() => relay.requests.length === 1 && silent.openConnections() === 1);
  await engine.probeNode({});

  await engine.setNetwork({ node, proxy: proxy.address });
  expect(await faults).toEqual(['networkChanged', 'networkChanged']);
  await waitFor(() => silent.openConnections() === 0);
  await engine.probeNode({});
  expect(proxy.requests).toHaveLength(1);
});

test('D4: a slow proxy is waited for, and a silent one is named', async () => {
  const speedUp = 5;
  const { proxy, engine } = await behindProxy(speedUp);
  const server = await keep(startPriceServer());
  proxy.beforeConnect = ({ host }) =>
    host === 'never.test' ? new Promise(() => {}) : sleep(15_000 / speedUp).then(() => {});

  const calls = [
    engine.probeNode({}),
    engine.httpGet(price(server.url)),
    engine.probeNode({ node: { url: 'http://never.test:1' } }),
  ];
  expect(await Promise.all(calls.map(faultOf))).toEqual(['none', 'none', 'proxyTimedOut']);
});
