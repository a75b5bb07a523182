import { join } from 'node:path';
import { buildCore } from '../buildCore';
import { arm64Toolchain } from './arm64Toolchain';
import { BINDING_TESTS, testHost } from './testHost';

// A thread's stack on iOS. The C library takes its size for new threads from this limit.
const STACK_BYTES = 512 * 1024;

export async function checkArm64() {
  const host = join(await buildCore(await arm64Toolchain(), ['archives', 'host']), 'host');
  const qemu = ['qemu-aarch64', '-cpu', 'cortex-a53', '-L', '/usr/aarch64-linux-gnu'];
  testHost(
    ['prlimit', `--stack=${STACK_BYTES}`, ...qemu, host],
    [...BINDING_TESTS, 'tests/engine/scanDifferential.test.ts'],
  );
}
