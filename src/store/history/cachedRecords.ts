import type { Collection, RecordChange } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { perStore } from '../perStore';

const cacheOf = perStore(() => new Map<string, Map<string, Promise<unknown>>>());

function walletCache(services: Services, walletId: string) {
  const cache = cacheOf(services).get(walletId) ?? new Map<string, Promise<unknown>>();
  cacheOf(services).set(walletId, cache);
  return cache;
}

/** Unseals and parses a record once. The caller must not change what it gets. */
export function readCached<Value>(
  services: Services,
  collection: Collection<Value>,
  walletId: string,
  id: string,
): Promise<Value | undefined> {
  const cache = walletCache(services, walletId);
  const key = `${collection.name}/${id}`;
  if (!cache.has(key)) {
    const reading = services.records.get(collection, walletId, id);
    cache.set(key, reading);
    reading.catch(() => cache.delete(key));
  }
  return cache.get(key) as Promise<Value | undefined>;
}

/** Every write to a collection that `readCached` serves goes through here. */
export async function writeCached(services: Services, changes: readonly RecordChange[]) {
  await services.records.write(changes);
  for (const { collection, walletId, id, value } of changes) {
    const cache = walletCache(services, walletId);
    const key = `${collection.name}/${id}`;
    if (cache.has(key)) cache.set(key, Promise.resolve(value));
  }
}

export function forgetCached(services: Services, walletId: string): void {
  cacheOf(services).delete(walletId);
}
