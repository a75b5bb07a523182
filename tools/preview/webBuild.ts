import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  utimesSync,
} from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { CACHE_DIRECTORY, cachedDirectory } from '../support/cacheDirectory';
import { PROJECT_ROOT } from '../support/projectRoot';
import { removeDirectory } from '../support/temporaryDirectory';

const INPUTS = ['{index.ts,*.config.*,npm-shrinkwrap.json}', 'src/**/*.*', 'modules/*/src/**/*.*'];
const KEEP_UNUSED_MS = 24 * 60 * 60_000;

function buildName(): string {
  const hash = createHash('sha256');
  const files = globSync(INPUTS, { cwd: PROJECT_ROOT }).filter((file) => !file.includes('.test.'));
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(PROJECT_ROOT, file)));
  return `web-${hash.digest('hex').slice(0, 16)}`;
}

/** The folder of the app's web export, made only if its inputs have changed. */
export function webBuild(): string {
  if (process.env.TACIT_WEB_BUILD) return process.env.TACIT_WEB_BUILD;
  const cached = join(CACHE_DIRECTORY, buildName());
  if (existsSync(cached)) {
    utimesSync(cached, new Date(), new Date());
    return cached;
  }
  console.error('Building the web app. The first time takes about a minute.');
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // One export at a time: whoever waited usually finds the build made.
  const { status, stdout } = spawnSync(
    'flock',
    [join(CACHE_DIRECTORY, 'web.lock'), process.execPath, '--import', 'tsx', __filename],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'pipe', 'inherit'], encoding: 'utf8' },
  );
  if (status !== 0) throw new Error('The web app did not build.');
  return stdout.trim();
}

async function exportWeb(): Promise<string> {
  const name = buildName();
  if (existsSync(join(CACHE_DIRECTORY, name))) return join(CACHE_DIRECTORY, name);
  const expo = require.resolve('expo/bin/cli');
  // Expo writes only inside the project.
  const output = join(PROJECT_ROOT, 'dist/web');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--no-minify', '--output-dir', output],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' } },
  );
  if (status !== 0) throw new Error(`${stdout}${stderr}`);
  // A build whose sources changed under it serves this once, and is never found again.
  const finalName = buildName() === name ? name : `web-${Date.now()}`;
  return cachedDirectory(finalName, (draft) => cp(output, draft, { recursive: true }));
}

function removeOldBuilds(): void {
  for (const name of readdirSync(CACHE_DIRECTORY).filter((entry) => entry.startsWith('web-'))) {
    const build = join(CACHE_DIRECTORY, name);
    if (Date.now() - statSync(build).mtimeMs > KEEP_UNUSED_MS) removeDirectory(build);
  }
}

if (require.main === module) {
  removeOldBuilds();
  void exportWeb().then(console.log);
}
