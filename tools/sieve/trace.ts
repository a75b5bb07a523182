import { run } from '../engine/run';

/** What each core's register MIDR_EL1 holds. */
export const CORE_IDS = {
  'cortex-a55': '0x412fd050',
  'neoverse-n1': '0x414fd0c1',
  'neoverse-v2': '0x410fd4f0',
};

/** Options that have qemu run the oldest instruction set of phones, and pass for the given core. */
export const emulating = (coreId: string) => ['-cpu', `cortex-a53,midr=${coreId}`];

/** A run of instructions that ends at a branch. */
export interface Block {
  address: number;
  length: number;
}

/** The blocks that the ARM64 probe runs during its scan, in order. */
export async function traceProbe(coreId: string, commandLine: string[]): Promise<Block[]> {
  const known = new Map<number, Block>();
  const trace: Block[] = [];
  let translating: Block | undefined;
  let scanning = false;
  const logging = ['-d', 'in_asm,exec,nochain', '-D', '/dev/stdout'];
  // qemu cannot open the socket that Node gives it for its output, so a pipe goes between.
  const piped = ['-o', 'pipefail', '-c', '"$@" | cat', 'bash', 'qemu-aarch64'];
  await run('bash', [...piped, ...emulating(coreId), ...logging, ...commandLine], {
    discardOutput: true,
    onLine(line) {
      if (line.startsWith('0x')) {
        translating ??= { address: parseInt(line, 16), length: 0 };
        translating.length += 1;
        known.set(translating.address, translating);
      } else if (line.startsWith('Trace')) {
        translating = undefined;
        const block = known.get(parseInt(line.slice(line.indexOf('/') + 1), 16));
        if (!block) throw new Error(`qemu ran a block that it did not list: ${line}`);
        if (line.endsWith(' traceBoundary')) scanning = !scanning;
        else if (scanning) trace.push(block);
      }
    },
  });
  if (scanning || trace.length === 0) throw new Error('The trace holds no whole scan.');
  return trace;
}
