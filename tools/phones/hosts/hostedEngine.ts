// Stands in for the Node addon, so that the engine's tests run against a host program.
// TACIT_ENGINE names this file, and TACIT_HOST holds the program's command line as JSON.
import type { ChildProcessByStdio } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { spawnChild } from '../../support/spawnChild';

const STOP_LIMIT_MS = 120_000;

/** Blocks until the child has ended, as the addon's `destroy` does. Returns its wait status. */
function waitForEnd(pid: number): number {
  for (let waited = 0; waited < STOP_LIMIT_MS; waited += 10) {
    // Node cannot reap the child meanwhile, so Linux keeps its state and status.
    const fields = readFileSync(`/proc/${pid}/stat`, 'utf8').trim().split(') ')[1]!.split(' ');
    if (fields[0] === 'Z') return Number(fields.at(-1));
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 10);
  }
  throw new Error('The engine did not stop.');
}

export class Engine {
  private readonly child: ChildProcessByStdio<Socket, Socket, null>;
  private stopped = false;

  constructor(options: string, onMessage: (json: string) => void) {
    const [program, ...flags] = JSON.parse(process.env.TACIT_HOST!) as [string, ...string[]];
    this.child = spawnChild(program, [...flags, options], {
      stdio: ['pipe', 'pipe', 'inherit'],
      env: process.env,
    }) as typeof this.child;
    createInterface(this.child.stdout).on('line', onMessage);
    this.child.on('exit', (code, signal) => {
      if (this.stopped) return;
      // As a crash of the addon would, or every later test would wait for its time limit.
      console.error(`The engine crashed with ${signal ?? code}.`);
      process.exit(1);
    });
    this.child.unref();
    this.child.stdin.unref();
    this.hold(false);
  }

  send(json: string) {
    if (!this.stopped) this.child.stdin.write(`${json}\n`);
  }

  hold(busy: boolean) {
    if (busy) this.child.stdout.ref();
    else this.child.stdout.unref();
  }

  destroy() {
    if (this.stopped || this.child.exitCode !== null || this.child.signalCode !== null) return;
    this.stopped = true;
    this.child.stdout.destroy();
    this.child.stdin.destroy();
    const status = waitForEnd(this.child.pid!);
    if (status !== 0) throw new Error(`The engine ended with the wait status ${status}.`);
  }
}
