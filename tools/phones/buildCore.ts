import { globSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { AWS_LC_ARCHIVE } from '../engine/pin';
import { qrSourceOptions } from '../engine/qrSources';
import { run, runNinja } from '../engine/run';
import { unpackOnce } from '../engine/unpackOnce';
import { PROJECT_ROOT } from '../support/projectRoot';
import { unpackLibraries, WORK_FOLDER } from './libraries';

/** Where Gradle and CocoaPods look for the core. */
export const PREBUILT = join(PROJECT_ROOT, 'modules/wallet-engine/prebuilt');

export interface Toolchain {
  /** Names the build folder, so it must differ between compilers. */
  name: string;
  file: string;
  options?: string[];
}

export const toolchainFile = (name: string) => join(__dirname, `recipe/toolchains/${name}.cmake`);

/** Runs the recipe, compiling only what has changed. Returns the build folder. */
export async function buildCore(toolchain: Toolchain, targets = ['archives']): Promise<string> {
  const folder = join(WORK_FOLDER, toolchain.name);
  await run('cmake', [
    ...['-G', 'Ninja', '-S', join(__dirname, 'recipe'), '-B', folder],
    '-DCMAKE_BUILD_TYPE=Release',
    `-DCMAKE_TOOLCHAIN_FILE=${toolchain.file}`,
    `-DSOURCES=${await unpackLibraries()}`,
    `-DAWS_LC_SOURCE=${await unpackOnce(AWS_LC_ARCHIVE)}`,
    ...(await qrSourceOptions()),
    `-DJOBS=${availableParallelism()}`,
    ...(toolchain.options ?? []),
  ]);
  await runNinja(`The core for ${toolchain.name}`, folder, targets);
  return folder;
}

/** The static libraries that an app links. */
export const archivesIn = (buildFolder: string) =>
  globSync('lib/*.a', { cwd: buildFolder }).map((file) => join(buildFolder, file));
