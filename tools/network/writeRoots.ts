// Rewrites the TLS roots that are compiled into the engine, from the copy of Mozilla's list in Node.
// Run it with `npx tsx tools/network/writeRoots.ts` after raising the pinned Node version.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { rootCertificates } from 'node:tls';

const header = `// Mozilla's root certificates (MPL 2.0), from Node ${process.versions.node}. Generated: do not edit.\n`;
const entries = rootCertificates.map((pem) => `R"(${pem}\n)",\n`);

writeFileSync(
  path.join(__dirname, '../../modules/wallet-engine/cpp/net/roots.inc'),
  header + entries.join(''),
);
