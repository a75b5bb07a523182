import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { startChain } from '../chain/Chain';
import { buildAddon } from '../engine/buildAddon';
import { startSignedDns } from '../network/signedDns';
import { startPreview } from '../preview/startPreview';
import { webBuild } from '../preview/webBuild';
import { runCommand } from '../support/runCommand';
import { panelRoutes } from './panelRoutes';
import { startSamplePrices } from './samplePrices';

const BLOCK_INTERVAL_MS = 4000;
const launcher = process.ppid;

function openInBrowser(url: string): void {
  spawn('xdg-open', [url], { stdio: 'ignore', detached: true })
    .on('error', () => console.error('xdg-open is missing, so open the address yourself.'))
    .unref();
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { open: { type: 'boolean', default: true } },
    allowNegative: true,
  });
  process.env.TACIT_ENGINE = await buildAddon();
  const build = webBuild();

  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());

  console.error('Starting a private test chain.');
  await using running = new AsyncDisposableStack();
  const keep = <Part extends { stop(): unknown }>(part: Part) =>
    running.adopt(part, async () => void (await part.stop()));

  const chain = keep(await startChain());
  const [payee] = await Promise.all([chain.wallet(), chain.faucet()]);
  const dns = keep(await startSignedDns());
  const prices = keep(await startSamplePrices());
  const preview = keep(
    await startPreview({
      webBuild: build,
      settings: { defaultNodeUrl: chain.url, priceUrl: prices.url },
      network: dns.engineOptions,
      routes: panelRoutes(chain, payee),
    }),
  );

  const url = `${preview.origin}/demo?token=${preview.token}`;
  console.log(`\nTacit is running at ${url}\nIts coins are not real. Press Ctrl-C to stop.\n`);
  if (values.open) openInBrowser(url);
  const { signal } = stopping;
  while (await sleep(BLOCK_INTERVAL_MS, true, { signal }).catch(() => false)) {
    // A command line that is killed outright passes no signal on.
    if (process.ppid !== launcher) break;
    await chain.mine();
  }
});
