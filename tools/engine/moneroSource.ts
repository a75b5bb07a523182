import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fetchDebianSource, unpack } from './fetchDebianSource';
import { MONERO_ARCHIVES, MONERO_VERSION } from './pin';

/** What decides the source tree, for the names of cached builds. */
export const MONERO_SOURCE_ID = process.env.TACIT_MONERO_SOURCE ?? MONERO_ARCHIVES;

/** Fills `folder` from the pinned archives, or from the tree that `TACIT_MONERO_SOURCE` names. */
export async function unpackMoneroSource(folder: string): Promise<void> {
  const local = process.env.TACIT_MONERO_SOURCE;
  if (local === undefined) {
    for (const archive of MONERO_ARCHIVES) {
      await unpack(await fetchDebianSource(archive), join(folder, archive.folder));
    }
    return;
  }
  const versionFile = join(local, 'src/version.cpp.in');
  const isComplete =
    existsSync(versionFile) &&
    readFileSync(versionFile, 'utf8').includes(`"${MONERO_VERSION}"`) &&
    MONERO_ARCHIVES.every((archive) => existsSync(join(local, archive.folder, 'CMakeLists.txt')));
  if (!isComplete) {
    throw new Error(`${local} does not hold Monero ${MONERO_VERSION} with its submodules.`);
  }
  cpSync(local, folder, { recursive: true });
}
