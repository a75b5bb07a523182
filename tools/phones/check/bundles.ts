import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { run } from '../../engine/run';
import { PROJECT_ROOT } from '../../support/projectRoot';
import { startBundle } from '../hermes/startBundle';
import { linkedModules } from '../linkedModules';
import { listLicences } from '../listLicences';

const OUTPUT = 'dist/phones';
const LICENCES = 'src/screens/settings/licences/licences.json';
const HERMES_COMPILER = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

const REFUSED_FILE =
  /^\/(tools|tests|e2e|server)\/|^\/(src|modules)\/.*(\.web\.|\.test\.|\/preview\/|\/node\/|memory)/i;
const REFUSED_TEXT = /regtest|FakeNode|standIn\.|TACIT_/;

/** Returns the files that the platform's bundle was made from. */
async function checkBundle(platform: 'android' | 'ios'): Promise<string[]> {
  const [bundle] = globSync(`${OUTPUT}/_expo/static/js/${platform}/*.js`);
  if (!bundle) throw new Error(`There is no bundle for ${platform}.`);
  const bytecode = `${bundle}.hbc`;
  await run(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const bytes = readFileSync(bytecode);

  const sections: { map: { sources: string[] } }[] = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  ).sections;
  const files = sections.flatMap(({ map }) => map.sources);
  if (!files.includes('/src/services/engine/enginePort.ts'))
    throw new Error(`${bundle} lacks the phone's engine.`);
  const refused = [
    ...files.filter((file) => REFUSED_FILE.test(file)),
    ...(REFUSED_TEXT.exec(bytes.toString('latin1')) ?? []),
  ];
  if (refused.length > 0) throw new Error(`The ${platform} bundle holds ${refused.join(', ')}.`);

  await startBundle(platform, bundle);
  console.log(
    `${platform}: ${files.length} modules, ${(bytes.length / 1e6).toFixed(1)} MB of bytecode, and it draws Welcome`,
  );
  return files;
}

async function checkLicences(bundled: string[]) {
  const linked = [...linkedModules('android').values(), ...linkedModules('ios').values()];
  const packages = [
    ...bundled,
    ...linked.map((folder) => folder.slice(PROJECT_ROOT.length)),
  ].flatMap((path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  const licences = await listLicences(
    [...new Set(packages)].sort().map((path) => join(PROJECT_ROOT, path)),
  );
  if (isDeepStrictEqual(licences, JSON.parse(readFileSync(LICENCES, 'utf8')))) return;
  writeFileSync(LICENCES, JSON.stringify(licences));
  await run('prettier', ['--write', LICENCES]);
  throw new Error(`${LICENCES} was out of date, and has been written again. Commit it.`);
}

export async function checkBundles() {
  process.env.EXPO_OFFLINE = '1';
  await run('expo', [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    // As text, which can be started here. The phones' compiler is then run on it.
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    OUTPUT,
  ]);
  await checkLicences([...(await checkBundle('android')), ...(await checkBundle('ios'))]);
}
