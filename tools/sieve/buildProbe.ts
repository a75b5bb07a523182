import { join } from 'node:path';

import { buildOnce, folderFor } from '../engine/buildOnce';
import { MONERO_SOURCE_ID, unpackMoneroSource } from '../engine/moneroSource';
import { AWS_LC_ARCHIVE, LIB25519_ARCHIVE } from '../engine/pin';
import { run, runNinja } from '../engine/run';
import { unpackOnce } from '../engine/unpackOnce';

export const PROBE_PACKAGES = [
  ...['cmake', 'ninja-build', 'xz-utils', 'clang-19', 'lld-19', 'llvm-19'],
  ...['g++-aarch64-linux-gnu', 'qemu-user', 'libboost-dev', 'libsodium-dev', 'libssl-dev'],
  'valgrind',
];

export type Processor = 'x86_64' | 'aarch64';

/** Builds probe.cpp with the phones' compiler. Returns the program's path. */
export async function buildProbe(processor: Processor): Promise<string> {
  const folder = folderFor('probe', [MONERO_SOURCE_ID, __dirname]);
  const monero = join(folder, 'monero');
  await buildOnce(folder, 'unpack', () => unpackMoneroSource(monero));
  const build = join(folder, processor);
  await run('cmake', [
    ...['-G', 'Ninja', '-S', __dirname, '-B', build],
    ...['-DCMAKE_SYSTEM_NAME=Linux', `-DCMAKE_SYSTEM_PROCESSOR=${processor}`],
    ...['-DCMAKE_C_COMPILER=clang-19', '-DCMAKE_CXX_COMPILER=clang++-19'],
    ...['C', 'CXX'].map((language) => `-DCMAKE_${language}_COMPILER_TARGET=${processor}-linux-gnu`),
    // Monero's headers include OpenSSL's, of which the probe calls nothing.
    '-DCMAKE_CXX_FLAGS=-idirafter /usr/include/x86_64-linux-gnu',
    `-DMONERO_SOURCE=${monero}`,
    `-DAWS_LC_SOURCE=${await unpackOnce(AWS_LC_ARCHIVE)}`,
    `-DLIB25519_SOURCE=${await unpackOnce(LIB25519_ARCHIVE)}`,
  ]);
  await runNinja(`The sieve for ${processor}`, build, []);
  return join(build, 'probe');
}
