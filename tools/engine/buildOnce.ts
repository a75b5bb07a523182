import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { lock } from 'proper-lockfile';

import { CACHE_DIRECTORY } from '../support/cacheDirectory';

/** A folder in the cache whose name changes with any of the inputs. */
export function folderFor(name: string, inputs: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
  return join(CACHE_DIRECTORY, `${name}-${hash.slice(0, 16)}`);
}

/** One process at a time works in a folder. */
export async function withFolder<Result>(folder: string, work: () => Promise<Result>) {
  mkdirSync(folder, { recursive: true });
  const release = await lock(folder, {
    stale: 60_000,
    update: 5_000,
    retries: { forever: true, retries: 1, minTimeout: 500, maxTimeout: 500 },
  });
  return work().finally(release);
}

/** Runs `build` unless it has finished before. */
export async function buildOnce(folder: string, step: string, build: () => Promise<void>) {
  const stamp = join(folder, `${step}.done`);
  if (existsSync(stamp)) return;
  await withFolder(folder, async () => {
    if (existsSync(stamp)) return;
    await build();
    writeFileSync(stamp, '');
  });
}
