import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { TLSSocket } from 'node:tls';
import { joinSockets, startTcpServer } from './tcpServer';
import { LOOPBACK } from '../support/loopback';
import { temporaryDirectory } from '../support/temporaryDirectory';

export interface Certificate {
  directory: string;
  key: string;
  cert: string;
  fingerprint: string;
}

/** `name` is as OpenSSL writes it: `DNS:node.test` or `IP:127.0.0.1`. Self-signed without an issuer. */
export function makeCertificate(name: string, issuer?: Certificate): Certificate {
  const directory = temporaryDirectory('certificate');
  const flags = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -keyout key -out cert`;
  const signing = issuer
    ? ['-CA', join(issuer.directory, 'cert'), '-CAkey', join(issuer.directory, 'key')]
    : [];
  const naming = ['-subj', `/O=${name}`, '-addext', `subjectAltName=${name}`];
  execFileSync('openssl', [...flags.split(' '), ...naming, ...signing], {
    cwd: directory,
    stdio: 'pipe',
  });
  const read = (file: string) => readFileSync(join(directory, file), 'utf8');
  const fingerprint = new X509Certificate(read('cert')).fingerprint256;
  return {
    directory,
    key: read('key'),
    cert: read('cert'),
    fingerprint: fingerprint.replaceAll(':', '').toLowerCase(),
  };
}

/** Serves a plain loopback port under TLS. */
export function startTlsFront(port: number, { key, cert }: Certificate) {
  return startTcpServer((socket) =>
    joinSockets(new TLSSocket(socket, { isServer: true, key, cert }), connect(port, LOOPBACK)),
  );
}
