import { withNotes } from '../../monero/ledger/changes';
import type {
  ChainTransaction,
  Note,
  Notes,
  Subaddress,
  WalletFacts,
} from '../../monero/ledger/facts';
import type { Payment } from '../../monero/ledger/Payment';
import {
  behindVeil,
  type HiddenIds,
  veilNote,
  veilPayment,
  veilSubaddress,
} from '../../monero/ledger/veil';
import { hasCode, WalletError } from '../../monero/WalletError';
import {
  type Collection,
  putRecord,
  type RecordChange,
  removeRecord,
  removeRecords,
} from '../../services/records/Records';
import type { Services } from '../../services/Services';
import { shallowEqual } from '../../utils/shallowEqual';
import { COLLECTIONS } from '../collections';

const PAGE_SIZE = 500;
const BUCKET_COUNT = 64;

/** The ids of the records of which a wallet has one. */
export const SINGLE = {
  heads: 'ledger',
  digests: 'digest',
  addressBooks: 'book',
  choices: 'choices',
  losses: 'losses',
};

const bucketOf = (txid: string) => parseInt(txid.slice(0, 2), 16) % BUCKET_COUNT;

function pagesBetween(start: number, end: number): number[] {
  const first = Math.floor(start / PAGE_SIZE);
  const length = Math.max(Math.ceil(end / PAGE_SIZE) - first, 0);
  return Array.from({ length }, (_, offset) => first + offset);
}

/** Null for a record that is damaged. Any other failure rejects. */
export const unlessDamaged = <Value>(reading: Promise<Value>) =>
  reading.catch((error: unknown) =>
    hasCode(error, 'storageDamaged') ? null : Promise.reject(error),
  );

export interface LedgerWrite {
  before: WalletFacts;
  after: WalletFacts;
  added: readonly ChainTransaction[];
  notes?: Notes;
  also?: readonly RecordChange[];
}

/**
 * One wallet's records, for use in its queue. It keeps the pages and buckets that it has read, so
 * each is unsealed once, and it can be thrown away at any time. Transfers with hidden wallets are
 * veiled on the way out, and stored as they were.
 */
export class LedgerRecords {
  private readonly pages = new Map<number, ChainTransaction[]>();
  private readonly buckets = new Map<number, Notes>();
  /** They read as empty, and the next write replaces them. */
  readonly damagedBuckets = new Set<number>();
  private readonly storedIntents = new Map<string, Payment['intent']>();
  private readonly storedEntries = new Map<Subaddress, Subaddress>();

  constructor(
    private readonly services: Services,
    private readonly walletId: string,
    private readonly hidden: HiddenIds = new Set(),
  ) {}

  /** What has no need of it stays the same object. */
  veil(facts: WalletFacts): WalletFacts {
    if (this.hidden.size === 0) return facts;
    const payments = facts.payments.map((payment) => {
      const veiled = veilPayment(payment, this.hidden);
      if (veiled !== payment) this.storedIntents.set(payment.id, payment.intent);
      return veiled;
    });
    const subaddresses = facts.subaddresses.map((entry) => {
      const veiled = veilSubaddress(entry, this.hidden);
      if (veiled !== entry) this.storedEntries.set(veiled, entry);
      return veiled;
    });
    return {
      ...facts,
      payments: shallowEqual(payments, facts.payments) ? facts.payments : payments,
      subaddresses: shallowEqual(subaddresses, facts.subaddresses)
        ? facts.subaddresses
        : subaddresses,
    };
  }

  /** The confirmed transactions from position `start` up to `end`. Rejects with `storageDamaged`. */
  async readChain(start: number, end: number): Promise<ChainTransaction[]> {
    if (start >= end) return [];
    const pages = await Promise.all(
      pagesBetween(start, end).map(async (page) => {
        const content = this.pages.get(page) ?? (await this.get(COLLECTIONS.transactions, page));
        if (content) this.pages.set(page, content);
        return content ?? [];
      }),
    );
    const skipped = start % PAGE_SIZE;
    const chain = ([] as ChainTransaction[]).concat(...pages).slice(skipped, skipped + end - start);
    if (chain.length < end - start) throw new WalletError('storageDamaged');
    return chain;
  }

  /** Loads the notes of these transactions, and returns their look-up as it is after `changes`. */
  async readNotes(txids: readonly string[], changes: Notes = {}) {
    await this.loadBuckets([...new Set(txids.map(bucketOf))]);
    return (txid: string) => {
      const [stored, change] = [this.buckets.get(bucketOf(txid))?.[txid], changes[txid]];
      const note = change ? { ...stored, ...behindVeil(stored, change, this.hidden) } : stored;
      return note && veilNote(note, this.hidden);
    };
  }

  /** By transaction id, also those whose transactions the scan has not found. */
  async readAllNotes(): Promise<[string, Note][]> {
    await this.loadBuckets(Array.from({ length: BUCKET_COUNT }, (_, bucket) => bucket));
    return [...this.buckets.values()]
      .flatMap((notes) => Object.entries(notes))
      .map(([txid, note]): [string, Note] => [txid, veilNote(note, this.hidden)])
      .filter(([, note]) => Object.keys(note).length > 0);
  }

  /** Stores what differs, in one transaction. The notes that it changes must have been read. */
  async write({ before, after, added, notes = {}, also = [] }: LedgerWrite): Promise<void> {
    const { walletId } = this;
    const put = <Value>(collection: Collection<Value>, id: string | number, value: Value) =>
      putRecord(collection, walletId, `${id}`, value);
    const kept = after.head.count - added.length;
    const pages = await this.changedPages(kept, before.head.count, added);
    const buckets = this.changedBuckets(notes);
    const [stored, staying] = [
      new Set(before.payments),
      new Set(after.payments.map(({ id }) => id)),
    ];
    const { heads, digests, addressBooks, choices, losses, transactions, payments } = COLLECTIONS;

    await this.services.records.write(
      [
        after.head !== before.head && put(heads, SINGLE.heads, after.head),
        after.digest !== before.digest && put(digests, SINGLE.digests, after.digest),
        after.choices !== before.choices && put(choices, SINGLE.choices, after.choices),
        after.losses !== before.losses && put(losses, SINGLE.losses, after.losses),
        after.subaddresses !== before.subaddresses &&
          put(addressBooks, SINGLE.addressBooks, {
            subaddresses: after.subaddresses.map((it) => this.storedEntries.get(it) ?? it),
          }),
        kept === 0 && pages.size > 0 && removeRecords(transactions, walletId),
        ...[...pages].map(([page, content]) => put(transactions, page, content)),
        ...[...buckets].map(([bucket, content]) => put(COLLECTIONS.notes, bucket, content)),
        ...after.payments.map(
          (it) =>
            !stored.has(it) &&
            put(payments, it.id, { ...it, intent: this.storedIntents.get(it.id) ?? it.intent }),
        ),
        ...before.payments.map(
          ({ id }) => !staying.has(id) && removeRecord(payments, walletId, id),
        ),
        ...also,
      ].filter((change) => change !== false),
    );
    for (const [page, content] of pages) this.pages.set(page, content);
    for (const [bucket, content] of buckets) this.buckets.set(bucket, content);
    this.damagedBuckets.clear();
  }

  private async loadBuckets(buckets: readonly number[]) {
    const missing = buckets.filter((bucket) => !this.buckets.has(bucket));
    await Promise.all(
      missing.map(async (bucket) => {
        const notes = await unlessDamaged(this.get(COLLECTIONS.notes, bucket));
        if (notes === null) this.damagedBuckets.add(bucket);
        this.buckets.set(bucket, notes ?? {});
      }),
    );
  }

  private async changedPages(kept: number, count: number, added: readonly ChainTransaction[]) {
    const pages = new Map<number, ChainTransaction[]>();
    if (kept === count && added.length === 0) return pages;
    const tail = (await this.readChain(kept - (kept % PAGE_SIZE), kept)).concat(added);
    pagesBetween(kept, Math.max(count, kept + added.length)).forEach((page, offset) =>
      pages.set(page, tail.slice(offset * PAGE_SIZE, (offset + 1) * PAGE_SIZE)),
    );
    return pages;
  }

  private changedBuckets(notes: Notes) {
    const changes = new Map<number, Notes>([...this.damagedBuckets].map((bucket) => [bucket, {}]));
    for (const [txid, note] of Object.entries(notes)) {
      const change = changes.get(bucketOf(txid)) ?? {};
      const stored = this.buckets.get(bucketOf(txid))?.[txid];
      change[txid] = behindVeil(stored, note, this.hidden);
      changes.set(bucketOf(txid), change);
    }
    return new Map(
      [...changes].map(([bucket, change]) => [
        bucket,
        withNotes(this.buckets.get(bucket) ?? {}, change),
      ]),
    );
  }

  private get<Value>(collection: Collection<Value>, id: number) {
    return this.services.records.get(collection, this.walletId, `${id}`);
  }
}
