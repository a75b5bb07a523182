import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

/** Outside the checkout, so that every clone shares it. */
export const CACHE_DIRECTORY = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'tacit-wallet',
);

/** The cached folder of this name, filled at first use. It appears whole or not at all. */
export async function cachedDirectory(
  name: string,
  fill: (directory: string) => Promise<void>,
): Promise<string> {
  const directory = join(CACHE_DIRECTORY, name);
  if (existsSync(directory)) return directory;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const draft = mkdtempSync(`${directory}.draft-`);
  try {
    await fill(draft);
    if (!existsSync(directory)) renameSync(draft, directory);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  return directory;
}
