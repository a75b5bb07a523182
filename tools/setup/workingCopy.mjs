import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
} from 'node:fs';
import { join, sep } from 'node:path';
import { CACHE_DIRECTORY } from './cacheRoot.mjs';

/**
 * @param {string} directory
 * @returns {string[]}
 */
function filesIn(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => name !== 'node_modules')
    .flatMap((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? filesIn(path) : path;
    })
    .sort();
}

/**
 * The folder to work in. A checkout is its own. An installed package is copied to the cache, since
 * Metro builds no project inside node_modules and the package's folder may be read-only.
 * @param {string} root
 */
export function workingCopy(root) {
  if (!root.split(sep).includes('node_modules')) return root;
  const files = filesIn(root).map((path) => path.slice(root.length));
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(root + file));
  const copy = join(CACHE_DIRECTORY, `package-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(copy)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const draft = mkdtempSync(`${copy}.draft-`);
    for (const file of files) cpSync(root + file, draft + file);
    renameSync(draft, copy);
  }
  return copy;
}
