import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { PROJECT_ROOT } from './projectRoot';

/** Starts a program that the kernel ends with this process, however this one ends. */
export function spawnChild(program: string, flags: string[], options: SpawnOptions): ChildProcess {
  return spawn('setpriv', ['--pdeathsig', 'KILL', program, ...flags], options);
}

export async function endChild(child: ChildProcess, signal: NodeJS.Signals = 'SIGKILL') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  const ended = new Promise((resolve) => child.once('exit', resolve));
  child.kill(signal);
  await ended;
}

/** Runs a TypeScript file in a child with an IPC channel. */
export function spawnScript(file: string, flags: string[] = []): ChildProcess {
  return spawnChild(process.execPath, ['--import', 'tsx', file, ...flags], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
}
