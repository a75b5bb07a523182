import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Writes a file under the Android app's res/ folder. */
export const withAndroidResource: ConfigPlugin<{ path: string; xml: string }> = (
  config,
  { path, xml },
) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, xml);
      return mod;
    },
  ]);
