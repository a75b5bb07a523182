#!/usr/bin/env node
// Runs on Node 20 with no package installed. It gets what a command needs, then hands over to Node 24.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { COMMANDS } from '../tools/setup/commands.mjs';
import { installNpmPackages } from '../tools/setup/npmPackages.mjs';
import { installSystemPackages } from '../tools/setup/systemPackages.mjs';
import { workingCopy } from '../tools/setup/workingCopy.mjs';

const PACKAGE_ROOT = join(dirname(fileURLToPath(import.meta.url)), '..');

const USAGE = `Usage: tacit-wallet <command> [arguments]

${[...COMMANDS].map(([name, { summary }]) => `  ${name.padEnd(14)}${summary}`).join('\n')}`;

/** npm runs our own scripts from the project's root, but a user's paths start where they stand. */
function callersDirectory() {
  const isOurScript = process.env.npm_package_json === join(PACKAGE_ROOT, 'package.json');
  return (isOurScript && process.env.INIT_CWD) || process.cwd();
}

/**
 * @param {import('../tools/setup/commands.mjs').Command} command
 * @param {string[]} flags
 */
function run(command, flags) {
  const root = workingCopy(PACKAGE_ROOT);
  installSystemPackages(command.needs);
  installNpmPackages(root);

  const programs = join(root, 'node_modules/.bin');
  const loader = pathToFileURL(join(root, 'node_modules/tsx/dist/loader.mjs')).href;
  const [script, ...fixedFlags] = command.run;
  const child = spawn(
    join(programs, 'node'),
    [
      ...(script.endsWith('.ts') ? ['--import', loader] : []),
      join(root, script),
      ...fixedFlags,
      ...flags,
    ],
    {
      cwd: command.takesPaths ? callersDirectory() : root,
      stdio: 'inherit',
      env: {
        ...process.env,
        ...command.env,
        PATH: programs + delimiter + process.env.PATH,
        TSX_TSCONFIG_PATH: join(root, 'tsconfig.json'),
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  // The command decides how to stop, and this process waits for it.
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

const [name = '', ...flags] = process.argv.slice(2);
const command = COMMANDS.get(name);
try {
  if (command) run(command, flags);
  else if (['help', '--help', '-h'].includes(name)) console.log(USAGE);
  else throw new Error(name ? `There is no command “${name}”.\n\n${USAGE}` : USAGE);
} catch (error) {
  console.error(/** @type {Error} */ (error).message);
  process.exitCode = 1;
}
