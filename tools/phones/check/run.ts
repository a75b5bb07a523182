import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import type { Need } from '../../setup/commands.mjs';
import { installSystemPackages } from '../../setup/systemPackages.mjs';
import { PROBE_PACKAGES } from '../../sieve/buildProbe';
import { runCommand } from '../../support/runCommand';
import { spawnChild } from '../../support/spawnChild';
import { checkArm64 } from './arm64';
import { checkBundles } from './bundles';
import { checkHermes } from './hermes';
import { checkKeystore } from './keystore';
import { checkKotlin } from './kotlin';
import { checkLint } from './lint';
import { checkRenders } from './renders';
import { checkMemory, checkThreads } from './sanitizers';
import { checkSieve } from './sieve';
import { checkSwift } from './swift';

const RECIPE = ['cmake', 'ninja-build', 'make', 'perl', 'flex', 'bison', 'xz-utils', 'pkg-config'];
const ENGINE_TESTS = [...RECIPE, 'monero', 'openssl', 'strace'];
const CLANG = [...ENGINE_TESTS, 'clang-19', 'libc++-19-dev', 'libc++abi-19-dev'];
const SANITIZERS = [...CLANG, 'libclang-rt-19-dev', 'llvm-19'];
const ARM64 = ['binutils-aarch64-linux-gnu', 'libc6-dev-arm64-cross', 'libgcc-12-dev-arm64-cross'];
const SWIFT = ['debootstrap', 'bubblewrap'];

/** Side by side, the steps of one lane still run in turn. Those of `clang` share a build folder. */
const STEPS: Record<string, { lane: string; packages: string[]; check(): Promise<void> }> = {
  lint: { lane: 'short', packages: [...SWIFT, 'ruby', 'libxml2-utils'], check: checkLint },
  bundles: { lane: 'short', packages: ['xz-utils'], check: checkBundles },
  hermes: { lane: 'addon', packages: [], check: checkHermes },
  renders: { lane: 'addon', packages: [], check: checkRenders },
  keystore: { lane: 'short', packages: [], check: checkKeystore },
  arm64: { lane: 'arm64', packages: [...CLANG, ...ARM64, 'qemu-user'], check: checkArm64 },
  sieve: { lane: 'short', packages: PROBE_PACKAGES, check: checkSieve },
  kotlin: { lane: 'clang', packages: CLANG, check: checkKotlin },
  swift: { lane: 'clang', packages: [...CLANG, ...SWIFT], check: checkSwift },
  memory: { lane: 'clang', packages: SANITIZERS, check: checkMemory },
  threads: { lane: 'clang', packages: SANITIZERS, check: checkThreads },
};

/** Returns the steps that failed. */
async function runInTurn(names: string[], check: (name: string) => Promise<void>) {
  const failed: string[] = [];
  for (const name of names) {
    console.log(`\n== ${name}`);
    await check(name).catch((error: Error) => {
      console.error(error.message);
      failed.push(name);
    });
  }
  return failed;
}

async function checkInChild(name: string) {
  const child = spawnChild(process.execPath, [...process.execArgv, __filename, name], {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const stream of [child.stdout!, child.stderr!]) {
    createInterface(stream).on('line', (line) => console.log(`${name}: ${line}`));
  }
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`The step ${name} failed.`);
}

async function runSideBySide(names: string[]) {
  const lanes = Object.values(Object.groupBy(names, (name) => STEPS[name]!.lane));
  return (await Promise.all(lanes.map((lane) => runInTurn(lane!, checkInChild)))).flat();
}

runCommand(async () => {
  const { values, positionals: asked } = parseArgs({
    allowPositionals: true,
    options: { 'side-by-side': { type: 'boolean' } },
  });
  const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
  if (unknown)
    throw new Error(`There is no step “${unknown}”. The steps: ${Object.keys(STEPS).join(' ')}`);

  const names = Object.keys(STEPS).filter((name) => asked.length === 0 || asked.includes(name));
  const packages = new Set(names.flatMap((name) => STEPS[name]!.packages));
  installSystemPackages([...packages].map((name): Need => [name]));

  const failed = await (values['side-by-side']
    ? runSideBySide(names)
    : runInTurn(names, (name) => STEPS[name]!.check()));
  console.log(`\n${names.length - failed.length} passed, ${failed.length} failed`);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(' ')}`);
});
