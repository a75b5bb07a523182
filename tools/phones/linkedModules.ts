import { execFileSync } from 'node:child_process';
import { PROJECT_ROOT } from '../support/projectRoot';

export function autolinking(command: string, platform: string) {
  const flags = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, flags, { cwd: PROJECT_ROOT, encoding: 'utf8' }));
}

/** The folder of each package whose native code is linked, by its name, as Expo's autolinking finds them. */
export function linkedModules(platform: 'android' | 'ios'): Map<string, string> {
  const expoModules: Record<string, { path: string }> = autolinking('search', platform);
  const others: Record<string, { root: string }> = autolinking(
    'react-native-config',
    platform,
  ).dependencies;
  return new Map([
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path] as const),
    ...Object.entries(others).map(([name, { root }]) => [name, root] as const),
  ]);
}
