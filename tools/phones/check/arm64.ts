import { join } from 'node:path';
import { buildCore, toolchainFile } from '../buildCore';
import { BINDING_TESTS, testHost } from './testHost';

// A thread's stack on iOS. The C library takes its size for new threads from this limit.
const STACK_BYTES = 512 * 1024;

export async function checkArm64() {
  const toolchain = { name: 'linux-arm64', file: toolchainFile('linux-arm64') };
  const host = join(await buildCore(toolchain, ['archives', 'host']), 'host');
  const qemu = ['qemu-aarch64', '-cpu', 'cortex-a53', '-L', '/usr/aarch64-linux-gnu'];
  testHost(['prlimit', `--stack=${STACK_BYTES}`, ...qemu, host], BINDING_TESTS);
}
