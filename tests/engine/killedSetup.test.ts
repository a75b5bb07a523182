import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { choosePin } from '../../src/store/security/securitySettings';
import { openHeadlessApp } from '../../tools/headless/openHeadlessApp';
import { spawnScript } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';
import { addNamed, PIN } from '../support/keyedApp';
import { expectWhole, KEY_OPERATIONS } from '../support/keyOperations';

const root = temporaryDirectory('killed-setup');
afterAll(() => removeDirectory(root));

// The network is never allowed, so no node is needed.
const open = (directory) =>
  openHeadlessApp({ directory, nodeUrl: 'http://127.0.0.1:1', locked: true });

test.each(['create', 'restore', 'change the PIN', 'delete', 'delete the last'])(
  'SIGKILL after each step of "%s" loses no wallet and leaves no half of one',
  async (name) => {
    const operation = KEY_OPERATIONS[name];
    const template = join(root, name);
    const first = await open(template);
    if (operation.before.length > 0) await first.dispatch(choosePin(PIN));
    for (const wallet of operation.before) await first.dispatch(addNamed(wallet));
    await first.stop();

    let kills = 0;
    for (let killed = true; killed; kills += Number(killed)) {
      const directory = `${template} ${kills}`;
      cpSync(template, directory, { recursive: true });
      const script = 'tests/support/killedKeyOperation.ts';
      const [code, signal] = await once(
        spawnScript(script, [directory, name, `${kills + 1}`]),
        'exit',
      );
      killed = signal === 'SIGKILL';

      const app = await open(directory);
      const names = await expectWhole(app, operation).finally(app.stop);
      if (!killed) expect([code, names]).toEqual([0, operation.after]);
    }
    expect(kills).toBeGreaterThan(0);
  },
);
