import { startChain, type Chain } from '../../tools/chain/Chain';
import { startSamplePrices } from '../../tools/demo/samplePrices';
import { startSignedDns } from '../../tools/network/signedDns';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { LOOPBACK } from '../../tools/support/loopback';
import { stoppedAfterEach } from '../support/networkEngine';
import { readTrace, traceJourney } from '../support/traceJourney';

const keep = stoppedAfterEach();
let chain: Chain;
beforeAll(async () => void (chain = await startChain()));
afterAll(() => chain.stop());

test('D3: with Tor on, a whole journey reaches the proxy and nothing else', async () => {
  const proxy = await keep(startSocksProxy());
  const dns = await keep(startSignedDns());
  const prices = await keep(startSamplePrices());
  const threads = await traceJourney(chain, {
    nodeUrl: `http://node.test:${chain.port}`,
    otherNodeUrl: `http://hidden.onion:${chain.port}`,
    proxyPort: proxy.port,
    config: { priceUrl: prices.url.replace(LOOPBACK, 'prices.test') },
    network: { ...dns.engineOptions, dnsResolver: `resolver.test:${dns.port}` },
  });

  expect(readTrace(threads)).toEqual({
    destinations: [`${LOOPBACK}:${proxy.port}`],
    datagramSockets: [],
    resolverFiles: [],
  });
  expect(new Set(proxy.requests.map(({ host }) => host))).toEqual(
    new Set(['node.test', 'hidden.onion', 'prices.test', 'resolver.test']),
  );
});

test('the same watch sees the node when Tor is off', async () => {
  const threads = await traceJourney(chain, {
    nodeUrl: chain.url,
    otherNodeUrl: chain.url,
    proxyPort: null,
  });
  expect(readTrace(threads).destinations).toEqual([`${LOOPBACK}:${chain.port}`]);
});
