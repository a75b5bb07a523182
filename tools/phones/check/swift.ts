import { join } from 'node:path';
import { run } from '../../engine/run';
import { archivesIn, buildCore } from '../buildCore';
import { inSwiftRoot, runWithSwift } from './swiftRoot';
import { BINDING_TESTS, CLANG, HOSTS, testHost } from './testHost';

const MODULE = 'modules/wallet-engine';

export async function checkSwift() {
  const core = await buildCore(CLANG);
  const host = join(core, 'host_swift');
  const libcxx = await run('clang++-19', ['-print-file-name=libc++.a']);
  await run('cp', [libcxx, core]);

  await runWithSwift(
    ...['swiftc', '-swift-version', '5', '-warnings-as-errors', '-O', '-o', host],
    ...['-import-objc-header', `${MODULE}/cpp/wallet_engine.h`],
    ...[`${MODULE}/ios/WalletCore.swift`, join(HOSTS, 'main.swift')],
    ...['--start-group', ...archivesIn(core), join(core, 'libc++.a'), '--end-group'].flatMap(
      (flag) => ['-Xlinker', flag],
    ),
  );
  testHost([...(await inSwiftRoot()), host], BINDING_TESTS);
}
