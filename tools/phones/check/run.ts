import type { Need } from '../../setup/commands.mjs';
import { installSystemPackages } from '../../setup/systemPackages.mjs';
import { PROBE_PACKAGES } from '../../sieve/buildProbe';
import { runCommand } from '../../support/runCommand';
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

const STEPS: Record<string, { packages: string[]; check(): Promise<void> }> = {
  lint: { packages: [...SWIFT, 'ruby', 'libxml2-utils'], check: checkLint },
  bundles: { packages: ['xz-utils'], check: checkBundles },
  hermes: { packages: [], check: checkHermes },
  renders: { packages: [], check: checkRenders },
  keystore: { packages: [], check: checkKeystore },
  arm64: { packages: [...CLANG, ...ARM64, 'qemu-user'], check: checkArm64 },
  sieve: { packages: PROBE_PACKAGES, check: checkSieve },
  kotlin: { packages: CLANG, check: checkKotlin },
  swift: { packages: [...CLANG, ...SWIFT], check: checkSwift },
  memory: { packages: SANITIZERS, check: checkMemory },
  threads: { packages: SANITIZERS, check: checkThreads },
};

runCommand(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !Object.hasOwn(STEPS, name));
  if (unknown)
    throw new Error(`There is no step “${unknown}”. The steps: ${Object.keys(STEPS).join(' ')}`);

  const steps = Object.entries(STEPS).filter(
    ([name]) => asked.length === 0 || asked.includes(name),
  );
  const packages = new Set(steps.flatMap(([, step]) => step.packages));
  installSystemPackages([...packages].map((name): Need => [name]));

  const failed: string[] = [];
  for (const [name, { check }] of steps) {
    console.log(`\n== ${name}`);
    await check().catch((error: Error) => {
      console.error(error.message);
      failed.push(name);
    });
  }
  console.log(`\n${steps.length - failed.length} passed, ${failed.length} failed`);
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(' ')}`);
});
