// `npm run check:field`: the tests in tests/field, which take too long for `npm test`.
import { spawnSync } from 'node:child_process';

import { chainTemplate } from '../chain/chainTemplate';
import { buildAddon } from '../engine/buildAddon';
import { buildMoneroProgram } from '../engine/buildMonero';
import { runCommand } from '../support/runCommand';
import { debianProgram } from './debianPrograms';

runCommand(async () => {
  // Everything is fetched first, since the tests get a network of their own with loopback alone.
  await buildAddon();
  await buildMoneroProgram('monerod');
  await buildMoneroProgram('monero-wallet-rpc');
  await debianProgram('tor');
  await chainTemplate();
  const jest = ['jest', '--runInBand', '--selectProjects=field', '--verbose'];
  const { status } = spawnSync(
    'unshare',
    [
      ...[
        '--map-root-user',
        '--net',
        'sh',
        '-c',
        'PATH=$PATH:/usr/sbin; ip link set lo up && exec "$@"',
      ],
      ...['sh', ...jest, ...process.argv.slice(2)],
    ],
    { stdio: 'inherit', env: { ...process.env, TACIT_FIELD: '1' } },
  );
  if (status !== 0) throw new Error('The field tests failed.');
});
