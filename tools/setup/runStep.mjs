import { spawnSync } from 'node:child_process';

/**
 * Runs a step of set-up. It leaves standard input and output alone: they are the command's.
 * @param {string[]} commandLine
 * @param {string} [directory]
 */
export function runStep([program = '', ...flags], directory) {
  const { status, error } = spawnSync(program, flags, { cwd: directory, stdio: ['ignore', 2, 2] });
  if (error) throw new Error(`${program} is missing. Install it and try again.`);
  if (status !== 0) throw new Error(`This step failed: ${[program, ...flags].join(' ')}`);
}
