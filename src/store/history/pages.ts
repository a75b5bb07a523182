import { hasCode } from '../../monero/WalletError';
import type { ChainTransaction } from '../../services/engine/walletCalls';
import {
  type Collection,
  putRecord,
  type RecordChange,
  removeRecord,
} from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { perStore } from '../perStore';
import { readCached } from './cachedRecords';

/** Confirmed transactions, oldest first, so that a new one rewrites the last page only. */
const PAGES: Collection<ChainTransaction[]> = { name: 'historyPages', version: 1 };
const PAGE_SIZE = 500;

/** Wallets with a page that cannot be read. Their next settling writes all pages anew. */
export const damagedHistoriesOf = perStore(() => new Set<string>());

function pagesBetween(start: number, end: number): number[] {
  const first = Math.floor(start / PAGE_SIZE);
  const length = Math.max(Math.ceil(end / PAGE_SIZE) - first, 0);
  return Array.from({ length }, (_, offset) => first + offset);
}

/** The stored transactions from position `start` up to `end`. */
export async function readTransactions(
  services: Services,
  walletId: string,
  start: number,
  end: number,
): Promise<ChainTransaction[]> {
  const pages = await Promise.all(
    pagesBetween(start, end).map((page) => readCached(services, PAGES, walletId, `${page}`)),
  ).catch((error: unknown) => {
    if (hasCode(error, 'storageDamaged')) damagedHistoriesOf(services).add(walletId);
    throw error;
  });
  const skipped = start % PAGE_SIZE;
  return pages.flatMap((page) => page ?? []).slice(skipped, skipped + end - start);
}

/** Replaces everything from position `start` on, in a history of `count` transactions. */
export async function pageChanges(
  services: Services,
  walletId: string,
  { start, count }: { start: number; count: number },
  transactions: readonly ChainTransaction[],
): Promise<RecordChange[]> {
  if (start === 0) damagedHistoriesOf(services).delete(walletId);
  const pageStart = start - (start % PAGE_SIZE);
  const tail = (await readTransactions(services, walletId, pageStart, start)).concat(transactions);
  return pagesBetween(start, Math.max(count, start + transactions.length)).map((page, offset) => {
    const content = tail.slice(offset * PAGE_SIZE, (offset + 1) * PAGE_SIZE);
    return content.length > 0
      ? putRecord(PAGES, walletId, `${page}`, content)
      : removeRecord(PAGES, walletId, `${page}`);
  });
}
