import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { MAKER_VARIABLES, type Environment } from './makerSettings';

/**
 * Gradle and Xcode read the app's config again as they build, perhaps from a window or a shell that
 * lacks the maker's variables. So generating a project keeps them in this ignored file.
 */
export const KEPT_SETTINGS = join(__dirname, '../.build-settings.json');

/** The kept variables, under those that are set now. */
export function makerEnvironment(): Environment {
  const kept = existsSync(KEPT_SETTINGS) ? JSON.parse(readFileSync(KEPT_SETTINGS, 'utf8')) : {};
  return Object.fromEntries(MAKER_VARIABLES.map((name) => [name, process.env[name] ?? kept[name]]));
}

const withKeptSettings: ConfigPlugin = (config) =>
  (['android', 'ios'] as const).reduce(
    (next, platform) =>
      withDangerousMod(next, [
        platform,
        (mod) => {
          writeFileSync(KEPT_SETTINGS, JSON.stringify(makerEnvironment(), null, 2));
          return mod;
        },
      ]),
    config,
  );

export default withKeptSettings;
