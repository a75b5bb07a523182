import { buildOnce, folderFor } from './buildOnce';
import { fetchDebianSource, unpack, type DebianSource } from './fetchDebianSource';

/** The folder in the cache that holds the archive's files. */
export async function unpackOnce(archive: DebianSource): Promise<string> {
  const folder = folderFor(archive.package, archive);
  await buildOnce(folder, 'unpack', async () => unpack(await fetchDebianSource(archive), folder));
  return folder;
}
