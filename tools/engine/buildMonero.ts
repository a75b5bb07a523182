import { join } from 'node:path';

import { buildOnce, folderFor } from './buildOnce';
import { MONERO_SOURCE_ID, unpackMoneroSource } from './moneroSource';
import { MONERO_OPTIONS, MONERO_VERSION } from './pin';
import { run, runNinja } from './run';

const PROGRAM_TARGETS = { monerod: 'daemon', 'monero-wallet-rpc': 'wallet_rpc_server' };

/** Monero's wallet library for this machine. */
export async function buildMoneroLibrary() {
  const options = [...MONERO_OPTIONS, `-DARCH=${process.arch === 'arm64' ? 'armv8-a' : 'x86-64'}`];
  const folder = folderFor('monero', [MONERO_SOURCE_ID, options, await run('c++', ['--version'])]);
  const source = join(folder, 'source');
  const build = join(folder, 'build');

  await buildOnce(folder, 'configure', async () => {
    await unpackMoneroSource(source);
    console.error(`Building Monero ${MONERO_VERSION}. This takes some minutes, once.`);
    await run('cmake', ['-G', 'Ninja', '-S', source, '-B', build, ...options]);
  });
  await buildOnce(folder, 'wallet', () => runNinja("Monero's library", build, ['wallet']));
  return { folder, source, build };
}

/** The path of one of Monero's programs in the pinned version, for tests and benchmarks. */
export async function buildMoneroProgram(program: keyof typeof PROGRAM_TARGETS): Promise<string> {
  const { folder, build } = await buildMoneroLibrary();
  await buildOnce(folder, program, () => runNinja(program, build, [PROGRAM_TARGETS[program]]));
  return join(build, 'bin', program);
}
