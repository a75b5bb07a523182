import { spawn } from 'node:child_process';
import { availableParallelism, totalmem } from 'node:os';
import { createInterface } from 'node:readline';

const LINES_SHOWN_ON_FAILURE = 60;
const BYTES_PER_COMPILER = 1.5e9;

interface RunOptions {
  cwd?: string;
  onLine?(line: string): void;
  /** For more output than memory should hold. Only `onLine` sees it. */
  discardOutput?: boolean;
}

/** Resolves with the program's standard output. Nothing is shown unless it fails. */
export function run(program: string, flags: string[], options: RunOptions = {}): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = spawn(program, flags, { cwd: options.cwd, stdio: ['ignore', 'pipe', 'pipe'] });
    const output: string[] = [];
    const everything: string[] = [];
    createInterface(child.stdout).on('line', (line) => {
      options.onLine?.(line);
      if (options.discardOutput) return;
      output.push(line);
      everything.push(line);
    });
    createInterface(child.stderr).on('line', (line) => everything.push(line));
    child.on('error', () => reject(new Error(`${program} is needed, and is not installed.`)));
    child.on('close', (code) => {
      if (code === 0) return resolve(output.join('\n'));
      const ending = everything.slice(-LINES_SHOWN_ON_FAILURE).join('\n');
      reject(new Error(`${program} ${flags.join(' ')} failed:\n${ending}`));
    });
  });
}

/** Builds a configured folder, and reports each twentieth of the way on standard error. */
export async function runNinja(label: string, folder: string, targets: string[]): Promise<void> {
  const jobs = Math.min(availableParallelism(), Math.ceil(totalmem() / BYTES_PER_COMPILER));
  let shown = -1;
  let total = 0;
  await run('ninja', ['-C', folder, `-j${jobs}`, ...targets], {
    onLine(line) {
      const [, done, all] = /^\[(\d+)\/(\d+)\] (?:Building|Linking)/.exec(line) ?? [];
      total ||= Number(all);
      const step = Math.floor((Number(done) / total) * 20);
      // A nested build prints a small count of its own.
      if (!(step > shown) || Number(all) < total / 2) return;
      shown = step;
      console.error(`${label}: ${done} of ${all} steps`);
    },
  });
}
