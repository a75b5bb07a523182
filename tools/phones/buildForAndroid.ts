import { cpSync, existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ANDROID_ABIS, ANDROID_MIN_SDK } from '../../plugins/androidTargets';
import { PROJECT_ROOT } from '../support/projectRoot';
import { removeDirectory } from '../support/temporaryDirectory';
import { archivesIn, buildCore, PREBUILT } from './buildCore';

/** The NDK that React Native is built with, since both share one C++ library. */
function findNdk() {
  const catalog = join(PROJECT_ROOT, 'node_modules/react-native/gradle/libs.versions.toml');
  const version = /^ndkVersion = "(.+)"/m.exec(readFileSync(catalog, 'utf8'))?.[1];
  const sdk = process.env.ANDROID_HOME;
  const file = `${sdk}/ndk/${version}/build/cmake/android.toolchain.cmake`;
  if (!sdk || !existsSync(file)) {
    throw new Error(
      `Set ANDROID_HOME to an Android SDK that holds NDK ${version}.\n` +
        `To install that NDK: sdkmanager "ndk;${version}"`,
    );
  }
  return { version, file };
}

export async function buildForAndroid() {
  const { version, file } = findNdk();
  for (const abi of ANDROID_ABIS) {
    const folder = await buildCore({
      name: `android-${version}-${abi}`,
      file,
      options: [
        `-DANDROID_ABI=${abi}`,
        `-DANDROID_PLATFORM=${ANDROID_MIN_SDK}`,
        '-DANDROID_STL=c++_shared',
      ],
    });
    removeDirectory(join(PREBUILT, abi));
    for (const archive of archivesIn(folder)) {
      cpSync(archive, join(PREBUILT, abi, basename(archive)), { preserveTimestamps: true });
    }
  }
}
