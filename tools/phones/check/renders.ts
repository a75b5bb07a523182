import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeEngine } from '../../../modules/wallet-engine/node/openNodeEngine';
import { run } from '../../engine/run';
import { removeDirectory, temporaryDirectory } from '../../support/temporaryDirectory';
import { bundleForHermes, lowerForHermes, runOnHermes } from '../hermes/vm';

const SCREENS = join(__dirname, '../hermes/screens');

/** Types into the screens of the Android bundle on Hermes. The times are printed and not judged. */
export async function checkRenders() {
  const directory = temporaryDirectory('renders');
  const engine = await openNodeEngine({ directory });
  try {
    const bundle = join(directory, 'app.js');
    process.env.EXPO_OFFLINE = '1';
    await run('expo', [
      ...['export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', join(SCREENS, 'appWithHandles.ts'), '--bundle-output', bundle],
    ]);
    const script = `${bundleForHermes(join(SCREENS, 'journey.ts'), [join(SCREENS, 'eventLoop.ts')])}
      function loadBundle() { ${lowerForHermes(readFileSync(bundle, 'utf8'))} \n}
      var wordLists = ${JSON.stringify(await engine.seedWordLists())};
      print(JSON.stringify(entry.timeScreens(loadBundle, wordLists)));`;
    const times: Record<string, number> = JSON.parse(await runOnHermes('renders', script));
    for (const [step, ms] of Object.entries(times)) console.log(`${step}: ${ms} ms`);
  } finally {
    engine.close();
    removeDirectory(directory);
  }
}
