import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Chain } from '../../tools/chain/Chain';
import { LOOPBACK } from '../../tools/support/loopback';
import { PROJECT_ROOT } from '../../tools/support/projectRoot';
import { spawnChild } from '../../tools/support/spawnChild';
import { temporaryDirectory } from '../../tools/support/temporaryDirectory';
import type { Favour, JourneyPlan } from './leakJourney';
import type { SignerPlan } from './signerJourney';
import { xmr } from './xmr';

const WATCHED = 'socket,connect,sendto,sendmsg,sendmmsg,listen,getsockname,openat';
const ADDRESS = /sin6?_port=htons\((\d+)\).*?"([^"]+)"/;

/** Runs the journey under strace, and returns each thread's system calls. */
export async function traceJourney(
  chain: Chain,
  plan: Omit<JourneyPlan, 'directory'> | Omit<SignerPlan, 'directory'>,
): Promise<string[][]> {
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
  const script = join(__dirname, 'request' in plan ? 'signerJourney.ts' : 'leakJourney.ts');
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

export function readTrace(threads: string[][]) {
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
