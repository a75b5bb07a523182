import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';

import { makeCertificate } from '../network/tlsFront';
import { freePort, LOOPBACK } from '../support/loopback';
import { endChild, spawnChild } from '../support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../support/temporaryDirectory';
import { waitFor } from '../support/waitFor';
import { debianProgram } from './debianPrograms';
import { startPublicNode } from './publicNode';

/** A node never bans 127.0.0.1. */
const BANNABLE_ADDRESS = '127.0.0.2';

const TEMPORARY_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** nginx with TLS, which hands each request to the next of these loopback ports. */
export async function startNginx(upstreamPorts: number[]) {
  const directory = temporaryDirectory('nginx');
  const port = await freePort();
  const root = makeCertificate('DNS:root.test');
  const certificate = makeCertificate(`IP:${LOOPBACK}`, root);
  writeFileSync(
    join(directory, 'nginx.conf'),
    `daemon off; master_process off; pid pid; user root;
    events {}
    http {
      access_log off;
      ${TEMPORARY_PATHS.map((name) => `${name}_temp_path ${name};`).join(' ')}
      upstream nodes {
        ${upstreamPorts.map((upstream) => `server ${LOOPBACK}:${upstream} max_fails=0;`).join(' ')}
        keepalive 3;
      }
      server {
        listen ${LOOPBACK}:${port} ssl;
        ssl_certificate ${join(certificate.directory, 'cert')};
        ssl_certificate_key ${join(certificate.directory, 'key')};
        location / {
          proxy_pass http://nodes;
          proxy_bind ${BANNABLE_ADDRESS};
          proxy_http_version 1.1;
          proxy_set_header Connection "";
        }
      }
    }`,
  );
  const flags = ['-p', directory, '-c', 'nginx.conf', '-e', 'errors'];
  const child = spawnChild(await debianProgram('nginx'), flags, { stdio: 'inherit' });
  await waitFor(() => isListening(port), { what: 'nginx to listen' });
  return {
    port,
    url: `https://${LOOPBACK}:${port}`,
    /** The engine's `network` options, with which it trusts the certificate. */
    engineOptions: { extraRoot: root.cert },
    async stop() {
      await endChild(child);
      removeDirectory(directory);
    },
  };
}

/** Two public nodes behind nginx. Blocks are mined on `leader`, and reach the other when told. */
export async function startBalancer() {
  const [leader, laggard] = await Promise.all([startPublicNode(), startPublicNode()]);
  const nginx = await startNginx([leader.port, laggard.port]);

  async function catchUp(): Promise<void> {
    const target = await leader.chain.height();
    for (let height = await laggard.chain.height(); height < target; height++) {
      const block = await leader.chain.call<{ blob: string; tx_hashes?: string[] }>('get_block', {
        height,
      });
      for (const txid of block.tx_hashes ?? []) {
        const blob = (await leader.chain.transaction(txid))?.blob;
        await laggard.chain.post('/send_raw_transaction', { tx_as_hex: blob });
      }
      await laggard.chain.call('submit_block', [block.blob]);
    }
  }
  // Each has mined a newest block of its own.
  await laggard.chain.popBlocks(1);
  await catchUp();

  return {
    ...nginx,
    leader,
    catchUp,
    scoredRequests: () => leader.scoredRequests() + laggard.scoredRequests(),
    bans: async () => [...(await leader.bans()), ...(await laggard.bans())],
    stop: async () => void (await Promise.all([nginx.stop(), leader.stop(), laggard.stop()])),
  };
}
