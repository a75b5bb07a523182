import { startChain, type Chain } from '../../tools/chain/Chain';
import { startSamplePrices } from '../../tools/demo/samplePrices';
import { startSignedDns } from '../../tools/network/signedDns';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { LOOPBACK } from '../../tools/support/loopback';
import { randomSpendKey } from '../support/engineWallet';
import { stoppedAfterEach } from '../support/networkEngine';
import { order } from '../support/phones';
import { openPair } from '../support/signerPair';
import { readTrace, traceJourney } from '../support/traceJourney';
import { xmr } from '../support/xmr';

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

test('an offline signer opens no socket, whatever asks it to', async () => {
  const spendKey = randomSpendKey();
  const { phone, exchange } = await openPair(chain.url, spendKey);
  await chain.fund(phone.address, xmr(1));
  await phone.sync();
  await exchange();
  await phone.review(phone.id, order(chain.faucetAddress, 0.5));
  await phone.confirm();
  const [dns, prices] = [await keep(startSignedDns()), await keep(startSamplePrices())];

  const threads = await traceJourney(chain, {
    nodeUrl: chain.url,
    config: { priceUrl: prices.url },
    network: dns.engineOptions,
    spendKey,
    request: await phone.askSigner(phone.id),
  });
  expect(threads.flat().filter((call) => call.startsWith('socket(AF_INET'))).toEqual([]);
  expect(threads.flat().some((call) => call.includes('/numbered'))).toBe(true);
});
