// Every kind of record. A name and a version are part of the stored format: to change a shape, raise
// the version and have `upgrade` read the older ones. docs/storage.md lists the same.
import type { Choices } from '../monero/ledger/choices';
import type {
  ChainHead,
  ChainTransaction,
  Digest,
  Losses,
  Notes,
  Subaddress,
} from '../monero/ledger/facts';
import {
  type FirstLink,
  upgradeHead,
  upgradeNotes,
  upgradePayment,
} from '../monero/ledger/firstFormat';
import type { Payment } from '../monero/ledger/Payment';
import type { PricePoint } from '../services/prices/PriceSource';
import type { Collection } from '../services/records/Records';
import type { Contact } from './contacts/Contact';
import type { PinSet } from './security/pinSetsSlice';
import type { WalletRecord } from './wallets/Wallet';

interface Registered<Value> extends Collection<Value> {
  /** The chain and the seed cannot give it back, so a backup must hold it. None holds a seed. */
  readonly inBackup: boolean;
}

const collection = <Value>(
  name: string,
  version: number,
  inBackup: boolean,
  upgrade?: Collection<Value>['upgrade'],
): Registered<Value> => ({ name, version, inBackup, upgrade });

export const COLLECTIONS = {
  wallets: collection<WalletRecord>('wallets', 1, false),
  heads: collection<ChainHead>('ledgers', 2, false, upgradeHead),
  digests: collection<Digest>('digests', 1, false),
  /** Pages of confirmed transactions, oldest first, so that a new one rewrites the last page only. */
  transactions: collection<ChainTransaction[]>('transactions', 1, false),
  payments: collection<Payment>('payments', 2, true, upgradePayment),
  /** In buckets: a search opens few records, and an edit rewrites a small one. */
  notes: collection<Notes>('notes', 2, true, upgradeNotes),
  addressBooks: collection<{ subaddresses: Subaddress[] }>('addressBooks', 1, true),
  choices: collection<Choices>('choices', 1, true),
  losses: collection<Losses>('losses', 1, true),
  /** By transaction id, each sealed by the vault key. */
  transactionKeys: collection<string>('transactionKeys', 1, true),
  contacts: collection<Contact>('contacts', 1, true),
  pinSets: collection<PinSet[]>('pinSets', 1, false),
  priceHistory: collection<{ backendUrl: string; points: PricePoint[] }>('priceHistory', 1, false),
};

/** Of 0.1.0. A wallet's are removed when its ledger is first read. */
export const RETIRED = {
  links: collection<FirstLink>('links', 1, false),
  linkSecrets: collection<never>('linkSecrets', 1, false),
  historyPages: collection<never>('historyPages', 1, false),
};
