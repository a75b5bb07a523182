import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { CACHE_DIRECTORY, cachedDirectory } from '../support/cacheDirectory';
import { withFolder } from './buildOnce';
import { findMirror, runPrivateApt } from './privateApt';
import { run } from './run';

/** An upstream archive as a Debian source package ships it. */
export interface DebianSource {
  package: string;
  suite: string;
  file: string;
  sha256: string;
}

/** Debian as it was when the pins were last moved. Move it with them. */
const SNAPSHOT = 'https://snapshot.debian.org/archive/debian/20270106T000000Z';

/**
 * The path of the archive, checked against its checksum. It comes from the cache, from the folder
 * that `TACIT_ARCHIVES` names, or else from Debian.
 */
export async function fetchDebianSource(source: DebianSource): Promise<string> {
  const downloads = join(CACHE_DIRECTORY, `downloads-${source.suite}`);
  async function fill(draft: string) {
    const found = join(
      process.env.TACIT_ARCHIVES ?? (await download(source, downloads)),
      source.file,
    );
    if (!existsSync(found)) throw new Error(explainMissing(source));
    const sha256 = createHash('sha256').update(readFileSync(found)).digest('hex');
    if (sha256 !== source.sha256) {
      throw new Error(`${found} has the SHA-256 ${sha256}, and the pin says ${source.sha256}.`);
    }
    copyFileSync(found, join(draft, source.file));
  }
  // Two builds at once would clash in apt's lists, and remove each other's download.
  const name = `archive-${source.sha256.slice(0, 16)}`;
  return join(await withFolder(downloads, () => cachedDirectory(name, fill)), source.file);
}

export async function unpack(archive: string, folder: string): Promise<void> {
  mkdirSync(folder, { recursive: true });
  await run('tar', ['-xf', archive, '--no-same-owner', '--strip-components=1', '-C', folder]);
}

async function download(source: DebianSource, folder: string): Promise<string> {
  await downloadArchive(source, folder, { mirror: await findMirror(), snapshot: SNAPSHOT });
  return folder;
}

/** A mirror keeps only each suite's newest upload, and the snapshot keeps them all. */
export async function downloadArchive(
  source: DebianSource,
  folder: string,
  { mirror, snapshot }: { mirror?: string; snapshot: string },
): Promise<void> {
  mkdirSync(folder, { recursive: true });
  const file = join(folder, source.file);
  // What an interrupted download left would pass for the archive.
  rmSync(file, { force: true });
  const failures: string[] = [];
  const note = (error: Error) => void failures.push(error.message);

  if (mirror) {
    console.error(`Fetching ${source.file} from Debian ${source.suite}`);
    // The pinned checksum is the authority, so an old keyring or a stale mirror is no obstacle.
    const entry = `deb-src [trusted=yes] ${mirror} ${source.suite} main`;
    const request = ['source', '--tar-only', '--download-only', '--only-source', source.package];
    await runPrivateApt(folder, entry, request).catch(note);
    if (failures.length === 0 && existsSync(file)) return;
  }

  console.error(`Fetching ${source.file} from Debian's snapshot archive`);
  const shelf = source.package.slice(0, source.package.startsWith('lib') ? 4 : 1);
  const url = `${snapshot}/pool/main/${shelf}/${source.package}/${source.file}`;
  await run('curl', ['--fail', '--location', '--output', file, url]).catch((error) => {
    throw new Error([...failures, error.message, explainMissing(source)].join('\n\n'));
  });
}

function explainMissing(source: DebianSource): string {
  return [
    `${source.file} was not found.`,
    `Download it from https://snapshot.debian.org/package/${source.package}/ and set TACIT_ARCHIVES to its folder.`,
    `For Monero, TACIT_MONERO_SOURCE can name upstream's unpacked source release instead.`,
  ].join('\n');
}
