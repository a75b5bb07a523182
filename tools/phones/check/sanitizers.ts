import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { removeDirectory, temporaryDirectory } from '../../support/temporaryDirectory';
import { buildCore } from '../buildCore';
import { CLANG, testHost } from './testHost';

/** Those that press hardest on the engine's own threads and parsers. */
const SUITES = [
  'contract',
  'hitsUnseen',
  'hostileAnswers',
  'oldWalletFuzz',
  'proofs',
  'qr',
  'scanFaults',
  'scanFeed',
  'transport',
].map((name) => `tests/engine/${name}.test.ts`);

async function checkSanitized(host: string) {
  const program = join(await buildCore(CLANG, [host]), host);
  const reports = temporaryDirectory('sanitizer');
  const options = `log_path=${reports}/report:external_symbolizer_path=/usr/bin/llvm-symbolizer-19`;
  try {
    // ThreadSanitizer cannot start under the address randomisation of newer kernels.
    testHost(['setarch', '--addr-no-randomize', program], SUITES, {
      // That one check needs every library that shares a container to be instrumented.
      ASAN_OPTIONS: `${options}:detect_container_overflow=0`,
      UBSAN_OPTIONS: `${options}:print_stacktrace=1:suppressions=${__dirname}/knownUndefined.txt`,
      TSAN_OPTIONS: `${options}:suppressions=${__dirname}/knownRaces.txt`,
    });
  } finally {
    const found = globSync(`${reports}/*`).map((file) => readFileSync(file, 'utf8'));
    removeDirectory(reports);
    if (found.length > 0) throw new Error(found.join('\n'));
  }
}

export const checkMemory = () => checkSanitized('host_address');

export const checkThreads = () => checkSanitized('host_thread');
