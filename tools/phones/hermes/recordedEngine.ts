import { openNodeEngine } from '../../../modules/wallet-engine/node/openNodeEngine';
import { removeDirectory, temporaryDirectory } from '../../support/temporaryDirectory';
import { runVectors, type Engine } from './rules';
import { bundleForHermes, runOnHermes } from './vm';

const CALLS = [
  'seedWordLists',
  'stretchKey',
  'secp256k1PublicKey',
  'applySeedOffset',
  'primaryAddress',
] as const;

/**
 * Hermes's command line can load no engine. So the vectors run in Node first, on the real one, and
 * Hermes is given its answers. A call that Node did not make, byte for byte, fails there.
 */
export async function recordEngine() {
  const directory = temporaryDirectory('hermes');
  const engine = await openNodeEngine({ directory });
  const answers: Record<string, { result: unknown; ms: number }> = {};
  const recorder = CALLS.map((call) => [
    call,
    async (params: never) => {
      const started = performance.now();
      const result = await engine[call](params);
      answers[call + JSON.stringify(params)] = { result, ms: performance.now() - started };
      return result;
    },
  ]);
  const inNode = await runVectors(Object.fromEntries(recorder) as Engine).finally(() => {
    engine.close();
    removeDirectory(directory);
  });

  const script = `${bundleForHermes(require.resolve('./rules'))}
    var answers = ${JSON.stringify(answers)}, engine = { spentMs: 0 };
    ${JSON.stringify(CALLS)}.forEach(function (call) {
      engine[call] = function (params) {
        var answer = answers[call + JSON.stringify(params)];
        if (!answer) return Promise.reject(new Error('Hermes differs from Node in ' + call));
        engine.spentMs += answer.ms;
        return Promise.resolve(answer.result);
      };
    });`;

  /** Calls an export of rules.ts on Hermes. */
  async function onHermes<Result>(name: 'runVectors' | 'timeWaits'): Promise<Result> {
    const call = `entry.${name}(engine).then(
      function (result) { print(JSON.stringify({ result: result })); },
      function (error) { print(JSON.stringify({ error: String(error.stack) })); });`;
    const { result, error } = JSON.parse(await runOnHermes(name, script + call));
    if (error) throw new Error(`On Hermes: ${error}`);
    return result;
  }
  return { inNode, onHermes };
}
