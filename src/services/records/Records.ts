/** A kind of record. Its name and version are part of the stored format. */
export interface Collection<Value> {
  readonly name: string;
  readonly version: number;
  /** Reads a record of an older version. It is stored in the new one when it next changes. */
  upgrade?(stored: never, version: number): Value;
}

/** The owner of records that belong to no wallet. */
export const NO_WALLET = '';

export interface RecordChange {
  readonly collection: Collection<unknown>;
  readonly walletId: string;
  /** Null stands for all of the wallet's records of this kind. */
  readonly id: string | null;
  /** Undefined removes the record. */
  readonly value: unknown;
}

/**
 * What grows with use and what the chain cannot give back, as JSON sealed by the sync key.
 * Ids may be addresses or transaction ids: only keyed hashes of them are stored.
 * Calls take effect in the order in which they were made.
 *
 * A read rejects with `storageDamaged` rather than leave a record out. A record of a newer version
 * than its collection's is neither read nor replaced: both reject with `storageTooNew`.
 */
export interface Records {
  get<Value>(
    collection: Collection<Value>,
    walletId: string,
    id: string,
  ): Promise<Value | undefined>;
  /** In no order. Without `walletId`, those of every wallet. */
  list<Value>(collection: Collection<Value>, walletId?: string): Promise<Value[]>;
  /** Those of these ids that can be read, and how many records have other ids. It costs one query. */
  find<Value>(
    collection: Collection<Value>,
    walletId: string,
    ids: Iterable<string>,
  ): Promise<{ found: Map<string, Value>; others: number }>;
  /** A wallet's records that can be read, and how many others are damaged. */
  salvage<Value>(
    collection: Collection<Value>,
    walletId: string,
  ): Promise<{ values: Value[]; damaged: number }>;
  /** The wallets that have records of this kind. Needs no key. */
  owners(collection: Collection<unknown>): Promise<string[]>;
  /** All or nothing, and on disk when it resolves. */
  write(changes: readonly RecordChange[]): Promise<void>;
  /** Removes all of a wallet's records at once. Later writes for that wallet are dropped. */
  eraseWallet(walletId: string): Promise<void>;
  /**
   * The same for every wallet at once, and for the records that belong to none. Needs no key. A
   * database that cannot be used is set aside.
   */
  eraseAll(): Promise<void>;
}

export function putRecord<Value>(
  collection: Collection<Value>,
  walletId: string,
  id: string,
  value: NoInfer<Value>,
): RecordChange {
  return { collection, walletId, id, value };
}

export function removeRecord(
  collection: Collection<unknown>,
  walletId: string,
  id: string,
): RecordChange {
  return { collection, walletId, id, value: undefined };
}

export function removeRecords(collection: Collection<unknown>, walletId: string): RecordChange {
  return { collection, walletId, id: null, value: undefined };
}
