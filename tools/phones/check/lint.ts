import { globSync } from 'node:fs';
import { run } from '../../engine/run';
import { addCondaTools } from './condaTools';
import { runWithSwift } from './swiftRoot';

const sources = (extension: string) =>
  globSync(`{modules,tools/phones}/**/*.${extension}`, { exclude: ['**/build/**'] });

/** Syntax and style only: most of these files import an SDK that is not here. */
export async function checkLint() {
  await addCondaTools();
  await run('ktlint', sources('kt'));
  await runWithSwift('swiftc', '-frontend', '-parse', ...sources('swift'));
  await runWithSwift('swift', 'format', 'lint', '--strict', ...sources('swift'));
  for (const podspec of sources('podspec')) await run('ruby', ['-c', podspec]);
  await run('xmllint', ['--noout', ...sources('{xml,plist}')]);
  await run('actionlint', globSync('.github/workflows/*.yml'));
}
