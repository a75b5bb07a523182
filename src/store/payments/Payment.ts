import type { Address } from '../../monero/address';
import type { AtomicText } from '../../monero/amount';
import type { Problem } from '../../monero/WalletError';
import type { SignedTransaction } from '../../services/engine/paymentCalls';
import type { Collection, RecordChange } from '../../services/records/Records';
import type { Subaddress } from '../receive/AddressBook';

export type PaymentKind = 'normal' | 'transfer' | 'link' | 'claim' | 'reclaim';

/** What the user asks for. Send, Transfer, Link, Claim and Reclaim differ only in this. */
export interface PaymentIntent {
  kind: PaymentKind;
  /** The wallet whose records keep the payment. */
  walletId: string;
  account: number;
  address: Address;
  amount: AtomicText | 'max';
  memo: string;
  /** The OpenAlias name that the address was resolved from. */
  alias?: string;
  /** The other wallet of a transfer. */
  targetWalletId?: string;
  /** The engine's wallet that signs, when the money comes into `walletId` from a link. */
  sourceWalletId?: string;
  linkId?: string;
  /** The part of a link's amount that prepays its claim. */
  claimFee?: AtomicText;
}

/** One signed transaction of a payment. */
export interface Attempt extends Omit<SignedTransaction, 'transactionKey' | 'address' | 'weight'> {
  /** It sweeps one input back to the wallet instead of paying. */
  cancels: boolean;
}

/**
 * A payment whose bytes may have left the phone. Each attempt spends only inputs of the one before,
 * so any two share an input and the chain can take at most one of them.
 */
export interface Payment {
  /** The id of its first transaction. */
  id: string;
  intent: PaymentIntent;
  createdAt: number;
  attempts: [Attempt, ...Attempt[]];
  /** When a node first accepted the newest attempt. */
  acceptedAt: number | null;
  /** Why it is "checking" for as long as no attempt is seen. */
  doubt: Problem | null;
  /** The user may believe that it failed, even now that it has gone through. */
  wasInDoubt: boolean;
  /** The attempt that the pool or the chain holds. */
  seen: { txid: string; height: number | null } | null;
  /** Another transaction has taken an input of every attempt. */
  overtaken: boolean;
  /** Every attempt has an input whose spend has 10 confirmations. */
  ended: boolean;
}

/** What Review shows and Confirm sends. Only `signPayment` makes one. */
export interface PreparedPayment {
  intent: PaymentIntent;
  attempt: Attempt;
  sealedTransactionKey: string;
  /** The payment that this pays again or cancels. */
  replaces?: string;
  /** The fresh subaddress that a transfer pays, which its target keeps once it is confirmed. */
  targetSubaddress?: Subaddress;
  /** Stored in the same write as the payment, before anything is broadcast. */
  alsoStore?: RecordChange[];
}

export interface PaymentChanges {
  put: Payment[];
  removed?: string[];
}

export const PAYMENTS: Collection<Payment> = { name: 'payments', version: 1 };

/** By transaction id, each sealed by the vault key. */
export const TRANSACTION_KEYS: Collection<string> = { name: 'transactionKeys', version: 1 };

export function transactionKeyId(txid: string): string {
  return `transactionKey/${txid}`;
}

export function newestAttempt({ attempts }: Payment): Attempt {
  return attempts[attempts.length - 1] ?? attempts[0];
}

/** Whether the money leaves the wallet that keeps the payment. */
export function isOutgoing({ intent }: Pick<Payment, 'intent'>): boolean {
  return intent.sourceWalletId === undefined;
}

/** Neither the pool nor the chain has it, and it can still be mined. */
export function isUnseen(payment: Payment): boolean {
  return !payment.ended && payment.seen === null && !payment.overtaken;
}

/** The pool or the chain holds an attempt that pays the recipient. */
export function wasPaid({ attempts, seen }: Payment): boolean {
  return attempts.some(({ txid, cancels }) => txid === seen?.txid && !cancels);
}

export function isChecking(payment: Payment): boolean {
  return isUnseen(payment) && payment.doubt !== null;
}

/** Besides sending the same bytes again, which is always possible. */
export function waysOut(payment: Payment): { canPayAgain: boolean; canCancel: boolean } {
  const canCancel = isChecking(payment) && isOutgoing(payment);
  // A link's key comes from the inputs of its first transaction.
  const canPayAgain =
    canCancel && payment.intent.kind !== 'link' && !newestAttempt(payment).cancels;
  return { canPayAgain, canCancel };
}

export function reservedKeyImages(payments: readonly Payment[]): string[] {
  return payments.flatMap((payment) => (payment.ended ? [] : payment.attempts[0].keyImages));
}
