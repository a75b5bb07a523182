import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { runInContext } from 'node:vm';
import english from '../../../src/locales/en.json';
import { createMemoryEngine } from '../../../tests/support/fakes/engine/createMemoryEngine';
import { engineModule } from '../../../tests/support/fakes/native/engineModule';
import { FakeFabric } from '../../../tests/support/fakes/native/FakeFabric';
import { FakePhone } from '../../../tests/support/fakes/native/FakePhone';
import { nativeGlobals } from '../../../tests/support/fakes/native/nativeRuntime';
import { nativeStorage } from '../../../tests/support/fakes/native/nativeStorage';
import { waitFor } from '../../support/waitFor';
import { createBareContext } from './bareContext';

/** Runs a phone's bundle with only Hermes's built-ins, until it has made its key and drawn Welcome. */
export async function startBundle(platform: 'android' | 'ios', file: string): Promise<void> {
  const phone = new FakePhone(platform);
  const fabric = new FakeFabric();
  const errors: unknown[] = [];
  const report = (error: unknown) => void errors.push(error);
  const timers = new Set<NodeJS.Timeout>();
  const context = await createBareContext();
  const modules = { ...nativeStorage, WalletEngine: engineModule(phone, createMemoryEngine()) };
  Object.assign(context, nativeGlobals(phone, fabric, timers, modules, report));

  process.on('unhandledRejection', report).on('uncaughtException', report);
  try {
    runInContext(readFileSync(file, 'utf8'), context, { filename: file });
    context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    await waitFor(() => errors.length > 0 || fabric.texts().includes(english.welcome.create));
  } catch (error) {
    report(error);
  } finally {
    process.off('unhandledRejection', report).off('uncaughtException', report);
    timers.forEach(clearTimeout);
  }
  if (errors.length > 0) {
    const shown = fabric.texts().join(' | ');
    throw new Error(
      `The ${platform} bundle failed, showing “${shown}”:\n${errors.map((e) => inspect(e)).join('\n')}`,
    );
  }
  if (phone.secureStore.stored('syncKey').length !== 2) {
    throw new Error(`The ${platform} bundle did not store its key.`);
  }
}
