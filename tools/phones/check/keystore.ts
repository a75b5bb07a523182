import { spawnSync } from 'node:child_process';

/** The seeded fault test at its full length. `npm test` runs the first 150. */
export async function checkKeystore() {
  const { status } = spawnSync(
    'jest',
    ['--runTestsByPath', 'tests/device/keystoreFaults.test.ts'],
    {
      stdio: 'inherit',
      env: { ...process.env, TACIT_RUNS: '10000' },
    },
  );
  if (status !== 0) throw new Error('A wallet was lost, or a PIN attempt went uncounted.');
}
