import type { AtomicText } from '../../monero/amount';
import { WalletError } from '../../monero/WalletError';
import { type Collection, putRecord, type RecordChange } from '../../services/records/Records';
import type { Services } from '../../services/Services';
import type { PaymentKind } from '../payments/Payment';
import { readCached } from './cachedRecords';

/** What the chain cannot give back about a transaction. A rescan leaves it alone. */
export interface Note {
  memo?: string;
  kind?: PaymentKind | 'cancel';
  /** The chain cannot tell a payment to our own wallet from its change. */
  amount?: AtomicText;
  address?: string;
  alias?: string;
  otherWalletId?: string;
  linkId?: string;
}

export const MAX_MEMO_LENGTH = 500;

/** Notes by transaction id, in buckets: a search opens few records, and an edit rewrites a small one. */
const NOTES: Collection<Record<string, Note>> = { name: 'notes', version: 1 };
const BUCKET_COUNT = 64;

function bucketOf(txid: string): number {
  return parseInt(txid.slice(0, 2), 16) % BUCKET_COUNT;
}

export function checkMemo(memo: string): string {
  const text = memo.trim();
  if (text.length > MAX_MEMO_LENGTH)
    throw new WalletError('memoTooLong', { limit: MAX_MEMO_LENGTH });
  return text;
}

/** Loads the notes of these transactions, and returns their look-up. */
export async function readNotes(services: Services, walletId: string, txids: readonly string[]) {
  const buckets: (Record<string, Note> | undefined)[] = [];
  await Promise.all(
    [...new Set(txids.map(bucketOf))].map(async (bucket) => {
      buckets[bucket] = await readCached(services, NOTES, walletId, `${bucket}`);
    }),
  );
  return (txid: string) => buckets[bucketOf(txid)]?.[txid];
}

/** Merges into the stored notes. Call it, and write the result, in one turn of `inTurn`. */
export async function noteChanges(
  services: Services,
  walletId: string,
  notes: Record<string, Note>,
): Promise<RecordChange[]> {
  const buckets = new Map<number, Record<string, Note>>();
  for (const [txid, note] of Object.entries(notes)) {
    const id = bucketOf(txid);
    const bucket = buckets.get(id) ?? { ...(await readCached(services, NOTES, walletId, `${id}`)) };
    bucket[txid] = { ...bucket[txid], ...note };
    buckets.set(id, bucket);
  }
  return [...buckets].map(([id, bucket]) => putRecord(NOTES, walletId, `${id}`, bucket));
}
