import { copyFileSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT } from '../support/projectRoot';
import { buildMoneroLibrary } from './buildMonero';
import { buildOnce, folderFor } from './buildOnce';
import { AWS_LC_ARCHIVE, LIB25519_ARCHIVE, STB_ARCHIVE, ZXING_ARCHIVE } from './pin';
import { qrSourceOptions } from './qrSources';
import { run, runNinja } from './run';
import { unpackOnce } from './unpackOnce';

const MODULE = join(PROJECT_ROOT, 'modules/wallet-engine');
const ADDON = 'wallet_engine.node';

/** The path of the engine's Node-API addon, built from the sources as they are now. */
export async function buildAddon(): Promise<string> {
  if (process.env.TACIT_ENGINE) return process.env.TACIT_ENGINE;

  const monero = await buildMoneroLibrary();
  const sources = globSync(['CMakeLists.txt', 'cpp/**/*.*', 'node/*.cpp'], { cwd: MODULE })
    .sort()
    .map((file) => [file, readFileSync(join(MODULE, file), 'utf8')]);
  const archives = [AWS_LC_ARCHIVE, LIB25519_ARCHIVE, STB_ARCHIVE, ZXING_ARCHIVE];
  const folder = folderFor('engine', [monero.folder, archives, sources]);

  await buildOnce(folder, 'addon', async () => {
    // Each checkout keeps its objects, so a change recompiles only what it touches.
    const objects = folderFor('engine-objects', [monero.folder, MODULE]);
    const headers = ['node-api-headers/include', 'node-addon-api'];
    await run('cmake', [
      ...['-G', 'Ninja', '-S', MODULE, '-B', objects],
      '-DCMAKE_BUILD_TYPE=Release',
      '-DCMAKE_CXX_FLAGS_RELEASE=-O2 -DNDEBUG',
      `-DMONERO_SOURCE=${monero.source}`,
      `-DMONERO_BUILD=${monero.build}`,
      `-DAWS_LC_SOURCE=${await unpackOnce(AWS_LC_ARCHIVE)}`,
      `-DLIB25519_SOURCE=${await unpackOnce(LIB25519_ARCHIVE)}`,
      ...(await qrSourceOptions()),
      `-DNODE_API_INCLUDE=${headers.map((path) => join(PROJECT_ROOT, 'node_modules', path)).join(';')}`,
    ]);
    await runNinja("Tacit's engine", objects, []);
    copyFileSync(join(objects, ADDON), join(folder, ADDON));
  });
  return join(folder, ADDON);
}
