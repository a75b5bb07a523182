import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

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
