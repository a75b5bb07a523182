import { execFileSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { freePort, LOOPBACK } from '../support/loopback';
import { endChild, spawnChild } from '../support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { waitFor } from '../support/waitFor';
import { debianProgram } from './debianPrograms';

const AUTHORITIES = 3;
const RELAYS = 3;

const EVERY_TOR = `TestingTorNetwork 1
  UseDefaultFallbackDirs 0
  VanguardsLiteEnabled 0
  ConnLimit 60
  NumCPUs 1
  Log notice file log`;

const RELAY = `Address ${LOOPBACK}
  AssumeReachable 1
  ContactInfo nobody@tor.test
  ExitRelay 0
  ServerDNSDetectHijacking 0
  ServerDNSTestAddresses
  SocksPort 0`;

const AUTHORITY = `AuthoritativeDirectory 1
  V3AuthoritativeDirectory 1
  TestingDirAuthVoteGuard *
  TestingDirAuthVoteHSDir *
  V3AuthVotingInterval 20
  V3AuthVoteDelay 4
  V3AuthDistDelay 4
  TestingV3AuthInitialVotingInterval 20
  TestingV3AuthInitialVoteDelay 4
  TestingV3AuthInitialDistDelay 4`;

export type PrivateTor = Awaited<ReturnType<typeof startPrivateTor>>;

/** Its own authorities keep Tor off the real network. This makes sure that it has no way there. */
function requireNoOtherNetwork(): void {
  const addresses = Object.values(networkInterfaces()).flat();
  if (addresses.some((address) => !address?.internal)) {
    throw new Error('Tor runs only where loopback is the one network. Use npm run check:field.');
  }
}

/**
 * A Tor network on loopback, with a client and one onion service. `services` maps the service's ports
 * to loopback ports. It resolves at once, and the service answers some minutes later.
 */
export async function startPrivateTor(services: Record<number, number>) {
  requireNoOtherNetwork();
  const [tor, gencert] = [await debianProgram('tor'), await debianProgram('tor-gencert')];
  const directory = temporaryDirectory('tor');
  const running = new Map<string, ChildProcess>();

  function homeOf(name: string): string {
    mkdirSync(join(directory, name, 'keys'), { recursive: true, mode: 0o700 });
    return join(directory, name);
  }

  async function makeAuthority(name: string) {
    const [orPort, dirPort, home] = [await freePort(), await freePort(), homeOf(name)];
    const keys = join(home, 'keys');
    const flags = ['--create-identity-key', '-m', '12', '--passphrase-fd', '0'];
    execFileSync(gencert, flags, { cwd: keys, input: '\n' });
    const certificate = readFileSync(join(keys, 'authority_certificate'), 'utf8');
    const identity = /^fingerprint (\w+)/m.exec(certificate)?.[1];
    const listing = ['--list-fingerprint', '--DataDirectory', home, '--ORPort', `${orPort}`];
    execFileSync(tor, [...listing, '--quiet', '--ignore-missing-torrc', '-f', join(home, 'none')]);
    const fingerprint = readFileSync(join(home, 'fingerprint'), 'utf8').trim().split(' ')[1];
    return {
      name,
      ports: `ORPort ${LOOPBACK}:${orPort}\nDirPort ${LOOPBACK}:${dirPort}`,
      line: `DirAuthority ${name} orport=${orPort} no-v2 v3ident=${identity} ${LOOPBACK}:${dirPort} ${fingerprint}`,
    };
  }

  const authorities: Awaited<ReturnType<typeof makeAuthority>>[] = [];
  while (authorities.length < AUTHORITIES) {
    authorities.push(await makeAuthority(`authority${authorities.length}`));
  }

  function start(name: string, ...settings: string[]): void {
    const home = homeOf(name);
    const lines = [EVERY_TOR, ...authorities.map(({ line }) => line), ...settings];
    writeFileSync(
      join(home, 'torrc'),
      [`DataDirectory ${home}`, `Nickname ${name}`, ...lines, ''].join('\n'),
    );
    running.set(name, spawnChild(tor, ['--hush', '-f', 'torrc'], { cwd: home, stdio: 'ignore' }));
  }

  for (const { name, ports } of authorities) start(name, RELAY, AUTHORITY, ports);
  for (let index = 0; index < RELAYS; index++) {
    start(`relay${index}`, RELAY, `ORPort ${LOOPBACK}:${await freePort()}`);
  }
  const serviceFolder = join(directory, 'service', 'onion');
  start(
    'service',
    'SocksPort 0',
    `HiddenServiceDir ${serviceFolder}`,
    ...Object.entries(services).map(([port, to]) => `HiddenServicePort ${port} ${LOOPBACK}:${to}`),
  );
  const [socksPort, controlPort] = [await freePort(), await freePort()];
  const startClient = () =>
    start('client', `SocksPort ${LOOPBACK}:${socksPort}`, `ControlPort ${LOOPBACK}:${controlPort}`);
  startClient();

  return {
    proxy: { host: LOOPBACK, port: socksPort },
    async onionName(): Promise<string> {
      const file = join(serviceFolder, 'hostname');
      await waitFor(() => existsSync(file));
      return readFileSync(file, 'utf8').trim();
    },
    watchCircuits: () => watchCircuits(controlPort),
    stopClient: () => endChild(running.get('client') as ChildProcess),
    async stop(): Promise<void> {
      await Promise.all([...running.values()].map((child) => endChild(child)));
      removeDirectory(directory);
    },
  };
}

/** Lists the circuit of each stream that the client opens from now on, as its control port tells. */
async function watchCircuits(controlPort: number) {
  const streams: { circuit: string; port: number }[] = [];
  const control = connect(controlPort, LOOPBACK).on('error', () => {});
  const lines = createInterface(control).on('line', (line) => {
    const [, circuit, port] = /^650 STREAM \d+ SUCCEEDED (\d+) \S+\.onion:(\d+)/.exec(line) ?? [];
    if (circuit) streams.push({ circuit, port: Number(port) });
  });
  for (const command of ['AUTHENTICATE', 'SETEVENTS STREAM']) {
    control.write(`${command}\r\n`);
    const [reply] = await once(lines, 'line');
    if (reply !== '250 OK') throw new Error(`Tor answered ${command} with ${reply}`);
  }
  return { streams, stop: () => void control.destroy() };
}
