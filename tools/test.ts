// `npm test`: every check and test, ending with the line "N passed, N failed".
import { spawnSync } from 'node:child_process';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT } from './support/projectRoot';
import { removeDirectory, temporaryDirectory } from './support/temporaryDirectory';

interface Tally {
  passed: number;
  failed: number;
}

const reports = temporaryDirectory('reports');
const failedSteps: string[] = [];
const total: Tally = { passed: 0, failed: 0 };

/** A step with no report counts as one test. One that fails without a failed test, as by a crash, adds one. */
function step(name: string, [program = '', ...flags]: string[], tally?: () => Tally): boolean {
  console.log(`\n== ${name}`);
  const started = performance.now();
  const { status } = spawnSync(program, flags, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: join(reports, 'browser') },
  });
  const isGreen = status === 0;
  const { passed, failed } = tally?.() ?? { passed: Number(isGreen), failed: 0 };
  total.passed += passed;
  total.failed += isGreen ? failed : Math.max(failed, 1);
  if (!isGreen) failedSteps.push(name);
  console.log(`== ${name}: ${Math.round((performance.now() - started) / 1000)} s`);
  return isGreen;
}

function readReport<Report>(name: string): Report | undefined {
  const path = join(reports, name);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;
}

function jestTally(): Tally {
  const report = readReport<{ numPassedTests: number; numFailedTests: number }>('jest');
  return { passed: report?.numPassedTests ?? 0, failed: report?.numFailedTests ?? 0 };
}

function browserTally(): Tally {
  const stats = readReport<{ stats: { expected: number; unexpected: number } }>('browser')?.stats;
  return { passed: stats?.expected ?? 0, failed: stats?.unexpected ?? 0 };
}

const cppFiles = globSync('{modules,tools,tests}/**/*.{cpp,h}', { cwd: PROJECT_ROOT });
const workers = Math.min(availableParallelism(), 4);

step('Format', ['prettier', '--check', '--log-level=warn', '.']);
step('C++ format', ['clang-format', '--dry-run', '--Werror', ...cppFiles]);
step('Lint', ['eslint', '--max-warnings=0', '.']);
step('Types', ['tsc', '--noEmit']);
// Built first, since no test's time limit allows for it.
if (step('Engine and test chain', ['tsx', 'tools/prepareTests.ts'])) {
  step(
    'Rules, screens and engine',
    ['jest', `--maxWorkers=${workers}`, '--json', `--outputFile=${join(reports, 'jest')}`],
    jestTally,
  );
  step(
    'Browser',
    ['playwright', 'test', `--workers=${workers}`, '--reporter=list,json'],
    browserTally,
  );
}

removeDirectory(reports);
if (failedSteps.length > 0) console.log(`\nFailed: ${failedSteps.join('; ')}`);
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
