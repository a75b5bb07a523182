import { join } from 'node:path';
import { run } from '../engine/run';
import { removeDirectory } from '../support/temporaryDirectory';
import { archivesIn, buildCore, PREBUILT, toolchainFile } from './buildCore';

async function buildSlice(sdk: string): Promise<string> {
  const version = await run('xcrun', ['--sdk', sdk, '--show-sdk-version']);
  const folder = await buildCore({
    name: `${sdk}-${version}`,
    file: toolchainFile('ios'),
    options: [`-DIOS_SDK=${sdk}`],
  });
  const merged = join(folder, 'libWalletCore.a');
  await run('xcrun', [
    'libtool',
    '-static',
    '-no_warning_for_no_symbols',
    '-o',
    merged,
    ...archivesIn(folder),
  ]);
  return merged;
}

export async function buildForIos() {
  if (process.platform !== 'darwin') throw new Error('The iOS app needs a Mac with Xcode.');
  const slices = [await buildSlice('iphoneos'), await buildSlice('iphonesimulator')];
  const framework = join(PREBUILT, 'WalletCore.xcframework');
  removeDirectory(framework);
  await run('xcodebuild', [
    '-create-xcframework',
    ...slices.flatMap((slice) => ['-library', slice]),
    ...['-output', framework],
  ]);
}
