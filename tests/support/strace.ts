import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../../tools/support/projectRoot';
import { spawnChild } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';

/** Runs a script of this folder under `strace` with these flags, and gives its end and the trace. */
export async function runTraced(flags: string[], script: string, values: string[]) {
  const logs = temporaryDirectory('strace');
  const log = join(logs, 'calls');
  const node = [process.execPath, '--import', 'tsx', join(__dirname, script), ...values];
  const child = spawnChild(
    'strace',
    ['-f', '-qq', '-y', '-o', log, ...flags, 'setpriv', '--pdeathsig', 'KILL', ...node],
    { cwd: PROJECT_ROOT, stdio: 'inherit' },
  );
  const [code, signal] = await once(child, 'exit');
  const lines = readFileSync(log, 'utf8').split('\n');
  removeDirectory(logs);
  return { end: signal ?? code, lines };
}
