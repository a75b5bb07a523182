import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { run } from '../engine/run';
import type { Block } from './trace';

const INSTRUCTION_BYTES = 4;
// llvm-mca takes most of a minute for a million instructions, and a trace has up to 200 million.
const WINDOWS = 150;
const WINDOW_LENGTH = 2000;
const BRANCH = /^(b|b\.\w+|bl|br|blr|ret|cbn?z|tbn?z|svc)(\s|$)/;

/** Each instruction of a program by its address, in a form that llvm-mca reads. */
export async function listInstructions(program: string): Promise<Map<number, string>> {
  const listing = await run('llvm-objdump-19', ['--disassemble', '--no-show-raw-insn', program]);
  const instructions = new Map<number, string>();
  for (const [, address = '', text = ''] of listing.matchAll(/^ +([0-9a-f]+): +\t(.*)$/gm)) {
    // A trace has taken its branches already, and a label's address costs the same wherever it is.
    const instruction = BRANCH.test(text) ? 'nop' : text.replace(/0x[0-9a-f]+ <.*/, '0');
    instructions.set(parseInt(address, 16), instruction);
  }
  return instructions;
}

/** The trace's instructions times the cycles that each takes in windows spread evenly over it. */
export async function modelCycles(
  model: string,
  trace: Block[],
  instructions: Map<number, string>,
  scratchFolder: string,
): Promise<number> {
  const total = trace.reduce((sum, { length }) => sum + length, 0);
  const stride = Math.floor(total / WINDOWS);
  const sample: (string | undefined)[] = [];
  let position = 0;
  for (const { address, length } of trace) {
    for (let offset = 0; offset < length; offset += 1, position += 1) {
      if (position % stride >= WINDOW_LENGTH) continue;
      sample.push(instructions.get(address + offset * INSTRUCTION_BYTES));
    }
  }
  if (sample.includes(undefined)) throw new Error('The trace left the program.');

  const file = join(scratchFolder, 'sample.s');
  writeFileSync(file, `${sample.join('\n')}\n`);
  const report = await run('llvm-mca-19', [
    ...['-mtriple=aarch64', `-mcpu=${model}`, '-iterations=1'],
    ...['-all-views=false', '-summary-view', file],
  ]);
  const figure = (name: string) => Number(new RegExp(`^${name}: +(\\d+)`, 'm').exec(report)?.[1]);
  // It skips what it cannot read, and goes on.
  if (figure('Instructions') !== sample.length) throw new Error(`llvm-mca said:\n${report}`);
  return (total * figure('Total Cycles')) / sample.length;
}
