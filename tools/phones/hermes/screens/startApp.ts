import type { SeedWordList } from '../../../../src/services/engine/walletCalls';
import { createMemoryEngine } from '../../../../tests/support/fakes/engine/createMemoryEngine';
import { engineModule } from '../../../../tests/support/fakes/native/engineModule';
import { FakeFabric } from '../../../../tests/support/fakes/native/FakeFabric';
import { FakePhone } from '../../../../tests/support/fakes/native/FakePhone';
import { nativeGlobals } from '../../../../tests/support/fakes/native/nativeRuntime';
import type { Handles } from './appWithHandles';
import { leaveTaskUntimed, runFor } from './eventLoop';
import { plainStorage } from './plainStorage';

declare const handles: Handles;
declare const RN$AppRegistry: { runApplication(name: string, options: object): void };

/** Starts the Android bundle on fakes, inside Hermes. */
export function startApp(loadBundle: () => void, wordLists: SeedWordList[]) {
  const phone = new FakePhone();
  const fabric = new FakeFabric();
  const engine = {
    ...createMemoryEngine(),
    seedWordLists: async () => wordLists,
    stretchKey: async ({ password }: { password: string }) => ({ key: password }),
  };
  engine.node.status.network = 'mainnet';
  const modules = { ...plainStorage, WalletEngine: engineModule(phone, engine, leaveTaskUntimed) };
  const errors: unknown[] = [];
  const { HermesInternal: _own, ...globals } = nativeGlobals(
    phone,
    fabric,
    new Set(),
    modules,
    (error) => errors.push(error),
  );
  Object.assign(globalThis, globals, { setImmediate: queueMicrotask });

  /** Lets a second pass. An error that the app has logged ends the journey. */
  function settle() {
    runFor(1000);
    if (errors.length > 0) throw errors[0];
  }

  function finish(work: Promise<unknown>) {
    work.catch((error) => errors.push(error));
    settle();
  }

  loadBundle();
  settle();
  RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  settle();
  return { ...handles, fabric, node: engine.node, settle, finish };
}
