import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildOnce, folderFor } from '../../engine/buildOnce';
import { run } from '../../engine/run';
import { CACHE_DIRECTORY } from '../../support/cacheDirectory';
import { PROJECT_ROOT } from '../../support/projectRoot';

// Debian's first release with Swift 6.
const SUITE = 'trixie';
const PACKAGES = 'swiftlang,libc6-dev,libstdc++-14-dev';

/** The start of a command line that runs inside a small Debian with Swift. */
export async function inSwiftRoot(): Promise<string[]> {
  const folder = folderFor('swift', [SUITE, PACKAGES]);
  const root = join(folder, 'root');
  const shared = [tmpdir(), CACHE_DIRECTORY, PROJECT_ROOT];
  await buildOnce(folder, 'install', async () => {
    console.error(`Installing Swift from Debian ${SUITE}. It takes about 3 GB, once.`);
    const asRoot = (...words: string[]) => run(process.getuid?.() === 0 ? 'env' : 'sudo', words);
    await asRoot('debootstrap', '--variant=minbase', `--include=${PACKAGES}`, SUITE, root);
  });
  return [
    ...['bwrap', '--die-with-parent', '--proc', '/proc', '--dev', '/dev'],
    ...['usr', 'etc', 'bin', 'lib'].flatMap((name) => ['--ro-bind', join(root, name), `/${name}`]),
    ...['--ro-bind-try', join(root, 'lib64'), '/lib64'],
    ...shared.flatMap((path) => ['--bind', path, path]),
    ...['--setenv', 'PATH', '/usr/bin', '--setenv', 'HOME', folder],
  ];
}

export async function runWithSwift(...commandLine: string[]): Promise<string> {
  const [program, ...flags] = await inSwiftRoot();
  return run(program!, [...flags, ...commandLine]);
}
