import { globSync } from 'node:fs';
import { join } from 'node:path';
import { buildOnce, folderFor } from '../../engine/buildOnce';
import { findMirror, runPrivateApt } from '../../engine/privateApt';
import { run } from '../../engine/run';
import { toolchainFile, type Toolchain } from '../buildCore';

// Installed, they would replace this machine's own libc++. So they are only unpacked.
const LIBCXX = ['libc++-19-dev:arm64', 'libc++abi-19-dev:arm64'];

/** clang and libc++ for arm64, as on both phones. */
export async function arm64Toolchain(): Promise<Toolchain> {
  const folder = folderFor('libcxx-arm64', LIBCXX);
  await buildOnce(folder, 'unpack', async () => {
    const entry = `deb [arch=arm64] ${await findMirror()} bookworm main`;
    await runPrivateApt(folder, entry, ['-oAPT::Architectures::=arm64', 'download', ...LIBCXX]);
    for (const file of globSync(`${folder}/*.deb`)) await run('dpkg-deb', ['-x', file, folder]);
  });
  return {
    name: 'linux-arm64',
    file: toolchainFile('linux-arm64'),
    options: [`-DLIBCXX=${join(folder, 'usr/lib/llvm-19')}`],
  };
}
