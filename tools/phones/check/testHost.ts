import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { toolchainFile, type Toolchain } from '../buildCore';

export const HOSTS = join(__dirname, '../hosts');

export const CLANG: Toolchain = { name: 'linux-clang', file: toolchainFile('linux-clang') };

/** They restore, sync, send and look up signed names, read QR codes, and pass non-ASCII text both ways. */
export const BINDING_TESTS = ['binding', 'contract', 'dnssec', 'qr'].map(
  (name) => `tests/engine/${name}.test.ts`,
);

/** Runs engine tests, on a real node, with the given program as the engine. */
export function testHost(commandLine: string[], tests: string[], environment = {}): void {
  const { status } = spawnSync('jest', ['--runInBand', '--runTestsByPath', ...tests], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...environment,
      TACIT_ENGINE: join(HOSTS, 'hostedEngine.ts'),
      TACIT_HOST: JSON.stringify(commandLine),
    },
  });
  if (status !== 0) throw new Error('Engine tests failed.');
}
