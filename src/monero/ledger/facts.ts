// What is stored of a wallet. All else is derived from it, so nothing here says how a payment or a
// link has ended. Facts are plain JSON and are never changed in place.
import type { AtomicText } from '../amount';
import type { Rate } from '../price';
import { type Choices, NO_CHOICES } from './choices';
import type { Payment, PaymentKind, Recipient } from './Payment';

export interface SubaddressIndex {
  account: number;
  index: number;
}

export interface Coin extends SubaddressIndex {
  /** Null until the spend key has been there, or a watch-only wallet's signer has told it. */
  keyImage: string | null;
  amount: AtomicText;
  /** Its place among the chain's outputs, by which rings name it. A reorg can change it. */
  outputIndex?: number;
  /** The amount of an earlier coin with the same key, which can no longer be spent. */
  replaces?: AtomicText;
}

/** What one transaction did to one wallet, over all of its accounts. */
export interface ChainTransaction {
  txid: string;
  /** Null while it is in no block. */
  height: number | null;
  /** Seconds since 1970: the block's time, or when it was first seen. */
  timestamp: number;
  fee: AtomicText;
  /** The wallet's outputs in it, change included. */
  coins: Coin[];
  /** The wallet's coins among its inputs. */
  spends?: { keyImage: string; amount: AtomicText; account: number }[];
  /** The key images of links among its inputs. */
  linkSpends?: string[];
  /** The link that it funds. Its id is the key image that its secret comes from. */
  link?: { id: string; keyImage: string; amount: AtomicText };
  /** Beside either of those two: the part of a link's coin that prepays its claim. */
  claimFee?: AtomicText;
  /** Monero's field: a height, or from 500,000,000 on a time in seconds. */
  unlockTime?: number;
  /** It seems to spend coins that the scan began too late to see. */
  missesInputs?: true;
}

/** Of the reader's confirmed transactions, the first `kept` stay and `added` follow. */
export interface ChainChanges {
  /** Where the next reading goes on. */
  cursor: string;
  /** The count of blocks that are judged. */
  height: number;
  kept: number;
  added: ChainTransaction[];
  /** All of it. It is up to date only right after a sync. */
  pool: ChainTransaction[];
  /** False while some coins wait for the spend key. Spends may then be missing. A watch-only wallet waits for none. */
  hasKeyImages: boolean;
}

/** Where a wallet's copy of the chain stands. */
export interface ChainHead {
  cursor: string | null;
  height: number;
  /** Of confirmed transactions. */
  count: number;
  /** When the wallet was last at the node's tip, or null if it never was. */
  asOf: number | null;
  pool: ChainTransaction[];
  /** The height at which each input of a payment was first missed, by `inputKey`. */
  lostInputs: Record<string, number>;
  /** The first so many transactions have been held against other wallets', to find transfers. */
  matched?: number;
  /** The wallet has a past that is still to be read from the engine, so its figures mean nothing. */
  awaitsEngine?: true;
}

export interface BalanceStep {
  /** Milliseconds since 1970. */
  time: number;
  balance: AtomicText;
}

/** The confirmed transactions that the view needs, and the sums of the others. See digest.ts. */
export interface Digest {
  transactions: ChainTransaction[];
  /** What the others add up to, by account. */
  rest: Record<number, AtomicText>;
  /** By account, the coins of a watch-only wallet whose spends it cannot see. */
  unseen: Record<number, AtomicText>;
  /** For the chart. */
  series: BalanceStep[];
  /** The highest index of each account that was paid. */
  highestPaid: Record<number, number>;
  missesInputs: boolean;
}

/** What the chain cannot give back about a transaction. A rescan leaves it alone. */
export interface Note {
  memo?: string;
  /** Of the memo, if it was changed after Confirm. See `editTime`. */
  editedAt?: number;
  kind?: PaymentKind | 'cancel';
  recipients?: Recipient[];
  otherWalletId?: string;
  /** What was noted while the other wallet was hidden. See veil.ts. */
  veiled?: Note;
  /** Of a link's funding or sweep. The amount is without the prepaid claim fee. */
  link?: { amount: AtomicText; createdAt: number };
  /** The user asked for the link back before it could be spent. */
  reclaimWanted?: boolean;
}

export type Notes = Record<string, Note>;

/** What Receive asks a payer for. */
export interface Request {
  amount: AtomicText | null;
  /** The payer sees it, unlike the address's label. */
  description: string;
  /** Of one that was made in a currency: the price that fixed its amount. */
  rate?: Rate;
  /** The wallet's height when it was made. Its address was unpaid until then. */
  height: number;
}

export interface Subaddress extends SubaddressIndex {
  address: string;
  label: string;
  /** Null once it is removed, so that the removal outlasts an import. */
  request?: Request | null;
  /** Of the label and the request. See `editTime`. */
  editedAt?: number;
  /** Seen paid, in the pool or on the chain, or given to a transfer. */
  used: boolean;
  /** Made for a transfer, so Receive does not move on because of it. */
  forTransfer?: true;
  /** The wallet that the transfer came from. */
  fromWalletId?: string;
}

/** Records that were found damaged. */
export interface Losses {
  labels?: true;
  notes?: true;
  choices?: true;
  /** The coins that it could spend, or null until the wallet has been at the tip. */
  payments?: { suspects: string[] | null };
}

export interface WalletFacts {
  head: ChainHead;
  digest: Digest;
  /** Oldest first. */
  payments: Payment[];
  /** Only those that the view shows: see `notedTxids`. */
  notes: Notes;
  /** Those that were handed out or paid, in the order of account and index. */
  subaddresses: Subaddress[];
  choices: Choices;
  losses: Losses;
}

export const NO_FACTS: WalletFacts = {
  head: { cursor: null, height: 0, count: 0, asOf: null, pool: [], lostInputs: {} },
  digest: {
    transactions: [],
    rest: {},
    unseen: {},
    series: [],
    highestPaid: {},
    missesInputs: false,
  },
  payments: [],
  notes: {},
  subaddresses: [],
  choices: NO_CHOICES,
  losses: {},
};
