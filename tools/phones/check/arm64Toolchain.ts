import { join } from 'node:path';
import { toolchainFile, type Toolchain } from '../buildCore';
import { unpackArm64Packages } from './arm64Packages';

/** clang and libc++ for arm64, as on both phones. */
export async function arm64Toolchain(): Promise<Toolchain> {
  const folder = await unpackArm64Packages('libcxx', ['libc++-19-dev', 'libc++abi-19-dev']);
  return {
    name: 'linux-arm64',
    file: toolchainFile('linux-arm64'),
    options: [`-DLIBCXX=${join(folder, 'usr/lib/llvm-19')}`],
  };
}
