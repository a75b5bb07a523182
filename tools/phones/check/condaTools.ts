import { delimiter, join } from 'node:path';
import { buildOnce, folderFor } from '../../engine/buildOnce';
import { run } from '../../engine/run';

// Debian has none of these, or none new enough.
const PACKAGES = ['kotlin=2.3.20', 'ktlint=1.8.0', 'actionlint=1.7.12'];

/** Puts Kotlin, its JDK and two linters on the PATH. Returns the folder that holds them. */
export async function addCondaTools(): Promise<string> {
  const folder = folderFor('conda', PACKAGES);
  const tools = join(folder, 'tools');
  await buildOnce(folder, 'install', async () => {
    console.error(`Installing ${PACKAGES.join(' ')} from conda-forge`);
    await run('micromamba', [
      'create',
      '--yes',
      '--prefix',
      tools,
      '--channel',
      'conda-forge',
      ...PACKAGES,
    ]);
  });
  process.env.CONDA_PREFIX = tools;
  process.env.JAVA_HOME = join(tools, 'lib/jvm');
  process.env.PATH += delimiter + join(tools, 'bin');
  return tools;
}
