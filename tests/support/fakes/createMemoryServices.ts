import { randomBytes } from '@noble/hashes/utils.js';

import { nodeCipher } from '../../../tools/support/nodeCipher';
import { openSqlFile } from '../../../tools/support/openSqlFile';
import { createMemoryBackground } from './createMemoryBackground';
import { MemoryBiometrics } from './MemoryBiometrics';
import { MemoryClipboard } from './MemoryClipboard';
import { MemoryFiles } from './MemoryFiles';
import { MemoryClock } from './MemoryClock';
import { createMemoryConnection } from './createMemoryConnection';
import {
  createStorageServices,
  type StoragePorts,
} from '../../../src/services/createStorageServices';
import { createMemoryEngine } from './engine/createMemoryEngine';
import { createMemoryNotifier } from './createMemoryNotifier';
import { MemoryPresence } from './MemoryPresence';
import { MemoryPrices } from './MemoryPrices';
import { createMemoryResolver } from './createMemoryResolver';
import { MemoryScreenGuard } from './MemoryScreenGuard';
import type { Services } from '../../../src/services/Services';
import { MemoryItems } from './MemoryItems';
import { MemoryWidgets } from './MemoryWidgets';

/** What a phone keeps between runs. Hand the same one to new services to restart the app. */
export function createMemoryPorts() {
  const sqlite = openSqlFile(':memory:');
  return {
    keystore: new MemoryItems(),
    keyValue: new MemoryItems(),
    database: {
      run: async (statements) => sqlite.run(statements),
      setAside: async () => sqlite.close(),
    },
    cipher: nodeCipher,
    randomBytes: async (count) => randomBytes(count),
    clock: new MemoryClock(),
  } satisfies StoragePorts;
}

/** For tests and tools, in Node. The vault, the records and the PIN rules are the real ones. */
export function createMemoryServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
  ports: StoragePorts = createMemoryPorts(),
) {
  const engine = createMemoryEngine();
  const defaults = {
    ...createStorageServices(ports, overrides?.engine ?? engine),
    config: {
      scheme: 'tacit',
      nodeNetwork: 'fakechain',
      defaultNodeUrl: 'http://127.0.0.1:18081',
    } as Services['config'],
    engine,
    biometrics: new MemoryBiometrics(),
    clipboard: new MemoryClipboard(),
    files: new MemoryFiles(),
    presence: new MemoryPresence(),
    screenGuard: new MemoryScreenGuard(),
    resolver: createMemoryResolver(),
    prices: new MemoryPrices(),
    notifier: createMemoryNotifier(),
    connection: createMemoryConnection(),
    background: createMemoryBackground(),
    widgets: new MemoryWidgets(),
  } satisfies Services;
  return { ...defaults, ...overrides } as Omit<typeof defaults, keyof Overrides> & Overrides;
}
