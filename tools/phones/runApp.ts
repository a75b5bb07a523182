// Builds the core and generates the native project. Then, unless told `--prepare`, runs the app.
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { KEPT_SETTINGS } from '../../plugins/keptSettings';
import { runCommand } from '../support/runCommand';
import { buildForAndroid } from './buildForAndroid';
import { buildForIos } from './buildForIos';

function expo(...flags: string[]) {
  const { status } = spawnSync('expo', flags, { stdio: 'inherit' });
  if (status !== 0) throw new Error(`expo ${flags[0]} failed.`);
}

runCommand(async () => {
  const [platform = '', ...flags] = process.argv.slice(2);
  await (platform === 'ios' ? buildForIos() : buildForAndroid());
  // Afresh each time, or the project would keep the settings and texts of an earlier run.
  rmSync(KEPT_SETTINGS, { force: true });
  expo('prebuild', '--platform', platform, '--no-install');
  if (!flags.includes('--prepare')) expo(`run:${platform}`, ...flags);
});
