import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { run } from '../../engine/run';
import { buildProbe } from '../../sieve/buildProbe';
import {
  oddTransactions,
  oddViewKeys,
  ordinaryTransactions,
  ordinaryViewKeys,
  writeTransactions,
} from '../../sieve/samples';
import { CORE_IDS, emulating } from '../../sieve/trace';
import { removeDirectory, temporaryDirectory } from '../../support/temporaryDirectory';
import { unpackArm64Packages } from './arm64Packages';

const PHONE_TARGETS = ['arm64-apple-ios16.4', 'aarch64-linux-android24'];

/** By MIDR_EL1. */
const VARIANTS = {
  standard: {
    'Cortex-A53': '0x410fd034',
    'Cortex-A77': '0x411fd0d0',
    'Cortex-A510': '0x410fd462',
    'Cortex-A520': '0x410fd801',
    'Kryo 4xx Gold': '0x51df804e',
    'Exynos M3': '0x531f0020',
  },
  alternative: { 'Cortex-A78': '0x411fd410', 'Cortex-X4': '0x410fd821', Oryon: '0x511f0011' },
};

/** Command lines that run the probe with each variant of the assembly. */
type Runners = Record<keyof typeof VARIANTS, string[]>;

const withEachVariant = (...program: string[]): Runners => ({
  standard: ['env', 'PROBE_VARIANT=standard', ...program],
  alternative: ['env', 'PROBE_VARIANT=alternative', ...program],
});

const onArm = (probe: string, coreId: string) => ['qemu-aarch64', ...emulating(coreId), probe];

const runProbe = ([program = '', ...flags]: string[], ...input: string[]) =>
  run(program, [...flags, ...input]);

async function checkResults(processor: string, runners: Runners, folder: string) {
  const transactions = [...oddTransactions(), ...ordinaryTransactions(200, true)];
  const input = [writeTransactions(join(folder, 'odd'), transactions)];
  input.push(...oddViewKeys(), ...ordinaryViewKeys(2));
  for (const [variant, runner] of Object.entries(runners)) {
    const { expected, ...result } = JSON.parse(await runProbe(runner, 'compare', ...input));
    assert.deepEqual(result, { variant, missed: 0 });
    assert.ok(expected > transactions.length);
    console.log(`${processor}, ${variant}: all ${expected} of wallet2's results`);
  }
}

async function checkChoiceOfVariant(probe: string, folder: string) {
  const empty = writeTransactions(join(folder, 'empty'), []);
  for (const [variant, cores] of Object.entries(VARIANTS)) {
    for (const [name, coreId] of Object.entries(cores)) {
      const result = JSON.parse(await runProbe(onArm(probe, coreId), 'compare', empty));
      assert.equal(result.variant, variant, `${name} got the wrong variant.`);
    }
  }
}

/** qemu cannot follow valgrind's launcher into another program, so its tool is started directly. */
async function valgrindForArm(): Promise<string[]> {
  const root = await unpackArm64Packages('valgrind', ['valgrind']);
  const tools = join(root, 'usr/libexec/valgrind');
  return [
    ...[`VALGRIND_LIB=${tools}`, `VALGRIND_LAUNCHER=${join(root, 'usr/bin/valgrind.bin')}`],
    ...onArm(join(tools, 'memcheck-arm64-linux'), CORE_IDS['cortex-a55']),
  ];
}

/** The probe marks the view keys as undefined, so valgrind reports whatever they steer. */
async function checkSecrets(processor: string, underValgrind: string[], folder: string) {
  const transactions = [true, false].flatMap((viewTags) => ordinaryTransactions(20, viewTags));
  const input = [writeTransactions(join(folder, 'mixed'), transactions), ...ordinaryViewKeys(2)];
  const runners = withEachVariant(...underValgrind);
  for (const runner of Object.values(runners)) {
    await runProbe(runner, 'ours', ...input, ...oddViewKeys().slice(0, 2));
  }
  const leaks = {
    branch: /Conditional jump[^\n]*\n.*leak/,
    address: /Use of uninit[^\n]*\n.*leak/,
  };
  for (const [kind, report] of Object.entries(leaks)) {
    await assert.rejects(runProbe(runners.standard, `leak-${kind}`, ...input), report);
  }
  console.log(`${processor}: no branch or address depends on a view key, but for the view tags`);
}

/** Assembly needs no SDK, so the probe's own commands do, with another target. */
async function checkPhoneAssembly(probe: string, folder: string) {
  const commands: { file: string; command: string }[] = JSON.parse(
    readFileSync(join(dirname(probe), 'compile_commands.json'), 'utf8'),
  );
  const assembly = commands.filter(({ file }) => file.endsWith('.S'));
  assert.ok(assembly.length > 0);
  const object = join(folder, 'routine.o');
  for (const target of PHONE_TARGETS) {
    for (const { file, command } of assembly) {
      const options = command.split(' ').filter((option) => /^-[DI]/.test(option));
      const headers = /-isystem (\S+)/.exec(command)?.slice(1) ?? [];
      options.push(...headers.map((path) => `-I${path}`));
      await run('clang-19', [
        `--target=${target}`,
        '-Werror',
        ...options,
        '-c',
        file,
        '-o',
        object,
      ]);
      const listing = await run('llvm-objdump-19', ['--disassemble', object]);
      assert.match(listing, /\bret\b/);
      assert.doesNotMatch(listing, /\b[xw]18\b/, `${file} uses the register that phones reserve.`);
    }
    console.log(`${target}: ${assembly.length} routines assemble, and leave x18 alone`);
  }
}

export async function checkSieve() {
  const x86 = await buildProbe('x86_64');
  const arm = await buildProbe('aarch64');
  const folder = temporaryDirectory('sieve');
  try {
    await checkResults('x86-64', withEachVariant(x86), folder);
    const standard = onArm(arm, CORE_IDS['cortex-a55']);
    const alternative = onArm(arm, CORE_IDS['neoverse-v2']);
    await checkResults('ARM64', { standard, alternative }, folder);
    await checkChoiceOfVariant(arm, folder);
    await checkSecrets('x86-64', ['valgrind', x86], folder);
    await checkSecrets('ARM64', [...(await valgrindForArm()), arm], folder);
    await checkPhoneAssembly(arm, folder);
  } finally {
    removeDirectory(folder);
  }
}
