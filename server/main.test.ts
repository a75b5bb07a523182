import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { endChild, spawnChild } from '../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../tools/support/temporaryDirectory';

const COMMAND = [join(__dirname, '../bin/tacit-wallet.mjs'), 'prices'];

test('takes imports while it serves, and nothing from a file with a bad row', async () => {
  const cwd = temporaryDirectory('prices');
  const options = { cwd, env: { ...process.env, INIT_CWD: cwd } };
  const feed = (rows, ...flags) =>
    spawnSync(process.execPath, [...COMMAND, 'import', '--db', 'prices.db', ...flags, '-'], {
      ...options,
      input: `time,currency,price\n${rows}`,
      encoding: 'utf8',
    });
  const server = spawnChild(
    process.execPath,
    [...COMMAND, 'serve', '--db', 'prices.db', '--port', '0'],
    options,
  );
  try {
    const [url] = /http:\S+/.exec(`${await once(server.stdout, 'data')}`);
    const latest = async () => (await fetch(`${url}/price?currency=USD`)).json();
    expect(await latest()).toEqual({ error: 'No USD price has been imported.' });

    expect(feed('2024-01-01,USD,150').status).toBe(0);
    expect(await latest()).toMatchObject({ price: '150' });

    const refused = feed('2024-01-02,USD,160\n2024-01-03,USD,lots');
    expect(refused).toMatchObject({ status: 1, stderr: expect.stringContaining('Line 3') });
    expect(await latest()).toMatchObject({ price: '150' });

    const jump = '2024-01-02,USD,15000\n2024-01-03,USD,';
    expect(feed(jump)).toMatchObject({ status: 1, stderr: expect.stringContaining('100 times') });
    expect(feed(jump, '--allow-jumps', '--currency', 'usd').stdout).toBe(
      'Prices read: 1. New or changed: 1. Skipped for having no price: 1.\n',
    );
  } finally {
    await endChild(server, 'SIGTERM');
    removeDirectory(cwd);
  }
});
