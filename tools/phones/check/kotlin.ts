import { join } from 'node:path';
import { run, runNinja } from '../../engine/run';
import { buildCore } from '../buildCore';
import { addCondaTools } from './condaTools';
import { BINDING_TESTS, CLANG, HOSTS, testHost } from './testHost';

const ANDROID = 'modules/wallet-engine/android';

export async function checkKotlin() {
  const jdk = join(await addCondaTools(), 'lib/jvm');
  const core = await buildCore(CLANG);
  const folder = join(core, 'kotlin');

  // The same CMake project that Gradle builds.
  await run('cmake', [
    ...['-G', 'Ninja', '-S', ANDROID, '-B', folder],
    `-DCMAKE_TOOLCHAIN_FILE=${CLANG.file}`,
    `-DCMAKE_CXX_STANDARD_INCLUDE_DIRECTORIES=${jdk}/include;${jdk}/include/linux`,
    // This JDK loads GNU's C++ runtime, which would otherwise take over half of libc++'s exceptions.
    '-DCMAKE_SHARED_LINKER_FLAGS=-static-libstdc++',
    `-DCORE_ARCHIVES=${core}/lib`,
  ]);
  await runNinja('The JNI binding', folder, []);
  const segments = await run('readelf', [
    '--program-headers',
    '--wide',
    join(folder, 'libwallet_engine_jni.so'),
  ]);
  if (!segments.match(/^ +LOAD .*/gm)?.every((segment) => segment.endsWith(' 0x4000'))) {
    throw new Error(`The library is not aligned for 16 KB pages:\n${segments}`);
  }

  const jar = join(folder, 'host.jar');
  const sources = [`${ANDROID}/src/main/java/tacit/engine/WalletCore.kt`, join(HOSTS, 'Host.kt')];
  await run('kotlinc', [...sources, '-Werror', '-include-runtime', '-d', jar]);
  const options = [
    '-Xcheck:jni',
    '-XX:+DisplayVMOutputToStderr',
    '--enable-native-access=ALL-UNNAMED',
  ];
  testHost(
    [`${jdk}/bin/java`, ...options, `-Djava.library.path=${folder}`, '-jar', jar],
    BINDING_TESTS,
    {
      LC_ALL: 'C.UTF-8',
    },
  );
}
