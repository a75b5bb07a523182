import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runStep } from './runStep.mjs';

const LOCKFILE = 'npm-shrinkwrap.json';

/**
 * @param {string} path
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const packagesIn = (path) => JSON.parse(readFileSync(path, 'utf8')).packages;

/** @param {string} root */
function matchesLockfile(root) {
  // npm writes its list of what it has installed last of all.
  const list = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(list) || !existsSync(join(root, 'node_modules/.bin/node'))) return false;
  const installed = packagesIn(list);
  return Object.entries(packagesIn(join(root, LOCKFILE))).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  );
}

/** @param {string} root */
export function installNpmPackages(root) {
  if (matchesLockfile(root)) return;
  console.error('Installing npm packages, Node 24 among them.');
  // Packages warn about the Node that installs them, which is not the one that will run them.
  runStep(
    [
      'npm',
      'ci',
      '--include=dev',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
      '--ignore-scripts=false',
    ],
    root,
  );
}
