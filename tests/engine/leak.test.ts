import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startChain, type Chain } from '../../tools/chain/Chain';
import { startSamplePrices } from '../../tools/demo/samplePrices';
import { startSignedDns } from '../../tools/network/signedDns';
import { startSocksProxy } from '../../tools/network/socksProxy';
import { LOOPBACK } from '../../tools/support/loopback';
import { PROJECT_ROOT } from '../../tools/support/projectRoot';
import { spawnChild } from '../../tools/support/spawnChild';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import type { Favour, JourneyPlan } from '../support/leakJourney';
import { stoppedAfterEach } from '../support/networkEngine';
import { xmr } from '../support/xmr';

const keep = stoppedAfterEach();
let chain: Chain;
beforeAll(async () => void (chain = await startChain()));
afterAll(() => chain.stop());

const WATCHED = 'socket,connect,sendto,sendmsg,sendmmsg,listen,getsockname,openat';
const ADDRESS = /sin6?_port=htons\((\d+)\).*?"([^"]+)"/;

/** Runs the journey under strace, and returns each thread's system calls. */
async function trace(plan: Omit<JourneyPlan, 'directory'>): Promise<string[][]> {
  const logs = temporaryDirectory('strace');
  const strace = [
    '-ff',
    '-qq',
    '--seccomp-bpf',
    '-e',
    `trace=${WATCHED}`,
    '-o',
    join(logs, 'thread'),
  ];
  const script = join(__dirname, '../support/leakJourney.ts');
  const argument = JSON.stringify({ ...plan, directory: temporaryDirectory('app') });
  const journey = [
    'setpriv',
    '--pdeathsig',
    'KILL',
    process.execPath,
    '--import',
    'tsx',
    script,
    argument,
  ];
  // An environment proxy must be ignored as well.
  const env = {
    ...process.env,
    http_proxy: `http://${LOOPBACK}:1`,
    ALL_PROXY: `http://${LOOPBACK}:1`,
  };
  const child = spawnChild('strace', [...strace, ...journey], {
    cwd: PROJECT_ROOT,
    env,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  child.on('message', async (favour: Favour) => {
    await ('fund' in favour
      ? chain.fund(favour.fund, xmr('1'), xmr('1'))
      : chain.mine(favour.mine));
    child.send('done');
  });
  expect((await once(child, 'exit'))[0]).toBe(0);
  return readdirSync(logs).map((file) => readFileSync(join(logs, file), 'utf8').split('\n'));
}

function readTrace(threads: string[][]) {
  const addressIn = (call = '') => ADDRESS.exec(call)?.slice(1).reverse().join(':');
  // The DNSSEC validator reaches the transport through a port of this same process.
  const ownPorts = threads.flatMap((calls) =>
    calls.flatMap((call, index) =>
      call.startsWith('listen(') ? [addressIn(calls[index + 1])] : [],
    ),
  );
  const calls = threads.flat();
  const destinations = calls
    .filter((call) => /^(connect|send)/.test(call))
    .map((call) => addressIn(call));
  return {
    destinations: [...new Set(destinations)].filter(
      (address) => address && !ownPorts.includes(address),
    ),
    datagramSockets: calls.filter((call) => /^socket\(AF_INET6?, SOCK_(?!STREAM)/.test(call)),
    resolverFiles: calls.filter((call) => /\/etc\/(resolv\.conf|hosts)/.test(call)),
  };
}

test('D3: with Tor on, a whole journey reaches the proxy and nothing else', async () => {
  const proxy = await keep(startSocksProxy());
  const dns = await keep(startSignedDns());
  const prices = await keep(startSamplePrices());
  const threads = await trace({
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
  const threads = await trace({ nodeUrl: chain.url, otherNodeUrl: chain.url, proxyPort: null });
  expect(readTrace(threads).destinations).toEqual([`${LOOPBACK}:${chain.port}`]);
});
