import { join } from 'node:path';
import { buildOnce, folderFor } from '../engine/buildOnce';
import { fetchDebianSource, unpack, type DebianSource } from '../engine/fetchDebianSource';
import { MONERO_SOURCE_ID, unpackMoneroSource } from '../engine/moneroSource';
import { LIB25519_ARCHIVE } from '../engine/pin';
import { PROJECT_ROOT } from '../support/projectRoot';

/** What the core needs besides Monero, by the folder that the recipe expects. */
export const LIBRARIES = {
  boost: {
    package: 'boost1.88',
    suite: 'trixie',
    file: 'boost1.88_1.88.0.orig.tar.xz',
    sha256: '5fe04fe91e9148c233784082a27a9bc5e0efef2d0eac5ea0940cf455d97f9fdc',
  },
  lib25519: LIB25519_ARCHIVE,
  openssl: {
    package: 'openssl',
    suite: 'trixie',
    file: 'openssl_3.5.9.orig.tar.gz',
    sha256: '603f5602e2eef00d77fbd429d34dcd5822bb301757a1bc9cdb24c670f1eb859a',
  },
  rapidjson: {
    package: 'rapidjson',
    suite: 'trixie',
    file: 'rapidjson_1.1.0+dfsg2.orig.tar.gz',
    sha256: '92aa6402743012e5f2c3db17def1ff5273df4f3ca7a8f8ed9f1041d392c14ce7',
  },
  sodium: {
    package: 'libsodium',
    suite: 'forky',
    file: 'libsodium_1.0.22.orig.tar.gz',
    sha256: '5838bb0c3da6148c24ebe531d1ed1297de9a87aea77d426bcd99f289e681631c',
  },
  unbound: {
    package: 'unbound',
    suite: 'trixie',
    file: 'unbound_1.26.2.orig.tar.gz',
    sha256: 'd8ee7aa6bbb3ff1be7d9e57637d0d0ec2f18273a8efff1a0afe2c665858b96f7',
  },
} satisfies Record<string, DebianSource>;

/** Holds the unpacked sources and a build folder for each target. */
export const WORK_FOLDER = folderFor('phones', [MONERO_SOURCE_ID, LIBRARIES, PROJECT_ROOT]);

/** Returns the folder that holds the source of Monero and of each library. */
export async function unpackLibraries(): Promise<string> {
  const sources = join(WORK_FOLDER, 'sources');
  await buildOnce(WORK_FOLDER, 'sources', async () => {
    await unpackMoneroSource(join(sources, 'monero'));
    for (const [name, library] of Object.entries(LIBRARIES)) {
      await unpack(await fetchDebianSource(library), join(sources, name));
    }
  });
  return sources;
}
