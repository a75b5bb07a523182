import { globSync } from 'node:fs';
import { buildOnce, folderFor } from '../../engine/buildOnce';
import { findMirror, runPrivateApt } from '../../engine/privateApt';
import { run } from '../../engine/run';

/** A folder with Debian's packages for arm64. Installed, they would replace this machine's own. */
export async function unpackArm64Packages(name: string, packages: string[]): Promise<string> {
  const wanted = packages.map((one) => `${one}:arm64`);
  const folder = folderFor(`${name}-arm64`, wanted);
  await buildOnce(folder, 'unpack', async () => {
    const entry = `deb [arch=arm64] ${await findMirror()} bookworm main`;
    await runPrivateApt(folder, entry, ['-oAPT::Architectures::=arm64', 'download', ...wanted]);
    for (const file of globSync(`${folder}/*.deb`)) await run('dpkg-deb', ['-x', file, folder]);
  });
  return folder;
}
