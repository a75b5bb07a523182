import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { buildAddon } from '../../tools/engine/buildAddon';
import { endChild, spawnChild } from '../../tools/support/spawnChild';
import { removeDirectory, temporaryDirectory } from '../../tools/support/temporaryDirectory';

/** Runs `payerProcess.ts`, and speaks to it. */
export async function startPayer(nodeUrl: string) {
  const directory = temporaryDirectory('payer');
  // It is started again after every kill, and a bundle starts in a quarter of tsx's time.
  const bundle = join(directory, 'payer.js');
  buildSync({
    entryPoints: [join(__dirname, 'payerProcess.ts')],
    outfile: bundle,
    bundle: true,
    platform: 'node',
  });
  const env = { ...process.env, TACIT_ENGINE: await buildAddon() };
  let child;

  const answer = () =>
    new Promise((resolve) => {
      const onExit = (_code, signal) => resolve({ died: signal ?? 'an error' });
      child.once('exit', onExit).once('message', (reply) => {
        child.off('exit', onExit);
        resolve(reply);
      });
    });

  async function launch() {
    child = spawnChild(process.execPath, [bundle, join(directory, 'phone'), nodeUrl], {
      env,
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      serialization: 'advanced',
    });
    expect(await answer()).toEqual({});
  }

  /** Gives `{ result }`, `{ error }` with its code, or `{ died }` with the signal. */
  function attempt(...command) {
    child.send(command);
    return answer();
  }

  await launch();
  return {
    launch,
    attempt,
    async ask(...command) {
      const { result, error, died } = await attempt(...command);
      if (error || died) throw new Error(`${command[0]}: ${error ?? `the app died of ${died}`}`);
      return result;
    },
    async stop() {
      await endChild(child);
      removeDirectory(directory);
    },
  };
}
