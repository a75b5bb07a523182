import type { ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { freePort, LOOPBACK } from '../support/loopback';
import { spawnChild } from '../support/spawnChild';

const READY = /core RPC server started ok|Starting wallet RPC server/;
const PORT_TAKEN = /Failed to bind|Address already in use/;

export interface MoneroProgram {
  child: ChildProcess;
  port: number;
  url: string;
}

/** Resolves once the program itself says that it listens, so no stranger's port is ever probed. */
export async function startMoneroProgram(
  program: string,
  directory: string,
  flags: string[],
  fixedPort?: number,
): Promise<MoneroProgram> {
  const port = fixedPort ?? (await freePort());
  const child = spawnChild(
    program,
    [
      `--rpc-bind-ip=${LOOPBACK}`,
      `--rpc-bind-port=${port}`,
      `--log-file=${join(directory, 'log')}`,
      '--non-interactive',
      // Making a certificate costs a second of CPU.
      ...(flags.some((flag) => /^--rpc-ssl(=|$)/.test(flag)) ? [] : ['--rpc-ssl=disabled']),
      ...flags,
    ],
    // In a group of its own, so that Ctrl-C reaches only the parent, which stops things in order.
    { cwd: directory, stdio: ['ignore', 'pipe', 'pipe'], detached: true },
  );
  let output = '';
  const started = await new Promise<boolean>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output = (output + chunk).slice(-4000);
      if (READY.test(output)) resolve(true);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('error', reject).once('close', () => resolve(false));
  });
  if (started) return { child, port, url: `http://${LOOPBACK}:${port}` };
  if (!fixedPort && PORT_TAKEN.test(output)) return startMoneroProgram(program, directory, flags);
  throw new Error(`${program} did not start:\n${output}`);
}
