import type { Address } from '../address';
import { type AtomicText, atomicText, sumAtomic } from '../amount';
import type { Problem } from '../WalletError';
import type { FeeLevel } from './fees';

export type PaymentKind = 'normal' | 'transfer' | 'link' | 'claim' | 'reclaim';

export interface Recipient<Amount = AtomicText> {
  address: Address;
  amount: Amount;
  /** The OpenAlias name that the address was resolved from. */
  alias?: string;
  /** The contact's name when it was paid. */
  name?: string;
  /** The address is the paying wallet's own. */
  isOwn?: true;
}

/** What the user asks for. Send, Transfer, Link, Claim and Reclaim differ only in this. */
export interface PaymentIntent {
  kind: PaymentKind;
  /** The wallet whose records keep the payment. */
  walletId: string;
  account: number;
  /** `'max'` stands alone. */
  recipients: Recipient<AtomicText | 'max'>[];
  /** The only recipient gets this many equal coins. */
  parts?: number;
  memo: string;
  /** Unset, it follows how full the blocks are. */
  level?: FeeLevel;
  /** The other wallet of a transfer. */
  targetWalletId?: string;
  /** The engine's wallet that signs, when the money comes into `walletId` from a link. */
  sourceWalletId?: string;
  linkId?: string;
  /** Of a funding or a sweep: the part of the link's coin that prepays its claim. */
  claimFee?: AtomicText;
  /** Every attempt spends a coin of each of these sets. See `tiesFor`. */
  ties?: string[][];
  series?: SeriesPlace;
}

/** Where a payment stands among the transactions of one transfer of everything. */
export interface SeriesPlace {
  /** The id of the first payment. */
  id: string;
  count: number;
  /** On the first alone: what the user asked for, so that the rest can be offered. */
  asked?: {
    account?: number;
    coins?: string[];
    apart?: boolean;
    targetAccount?: number;
    parts?: number;
  };
}

export interface Input {
  keyImage: string;
  /** Where the coin stood when it was signed for. The signature holds for no other place. */
  outputIndex?: number;
}

/** One signed transaction of a payment. */
export interface Attempt {
  txid: string;
  /** The bytes to broadcast, in hex. Empty once they are too old to matter. */
  blob: string;
  fee: AtomicText;
  /** Unknown for one that release 0.1.0 signed. */
  level?: FeeLevel;
  inputs: Input[];
  recipients: Recipient[];
  /** What it pays to the wallet that keeps the payment, change included. */
  coins: { amount: AtomicText; account: number; index: number }[];
  /** It sweeps one input back to the wallet instead of paying. */
  cancels: boolean;
  /**
   * It stands for what an offline signer was asked to sign, and its id is no transaction's. These are
   * the unsigned bytes, or empty once it no longer awaits an answer.
   */
  unsigned?: string;
}

/** An attempt that was never signed here: it was answered by the next one, or dropped. */
const isSpentRequest = ({ unsigned }: Attempt) => unsigned === '';

/** The attempt that is being posted, or signed. Undefined if the only one was dropped. */
export function liveAttempt({ attempts }: Payment): Attempt | undefined {
  return attempts.filter((attempt) => !isSpentRequest(attempt)).at(-1);
}

/** No attempt awaits a signer any more. Their inputs stay on record, since it may have signed. */
export function withoutRequests(payment: Payment): Payment {
  const attempts = payment.attempts.map((it) => (it.unsigned ? { ...it, unsigned: '' } : it));
  return { ...payment, attempts: attempts as Payment['attempts'] };
}

/**
 * A payment whose bytes may have left the phone. Each attempt spends only inputs of the one before,
 * so any two share an input and a chain can hold at most one of them.
 */
export interface Payment {
  /** The id of its first transaction. */
  id: string;
  intent: PaymentIntent;
  createdAt: number;
  /** The wallet's height at Confirm. */
  height: number;
  attempts: [Attempt, ...Attempt[]];
  /** When a node first accepted the newest attempt. */
  acceptedAt: number | null;
  /** Why it is in doubt whenever no attempt is seen. Null while a node's word for it still counts. */
  doubt: Problem | null;
  /** The user may believe that it failed, even now that it has gone through. */
  wasInDoubt: boolean;
  /** The user has stopped the automatic resending. */
  isPaused?: boolean;
  /** It counted as not paid for good, so the recipient may have been paid anew from other coins. */
  wasGivenUp?: true;
  /** It came from a backup, so the phone that made it may have signed further attempts. */
  isImported?: true;
  /** The wallet has not been at the tip since that import, so what it has not seen proves nothing. */
  awaitsScan?: true;
  /** Before that import, this phone paid one of its recipients without knowing of it. */
  wasPaidAnew?: true;
  /** Of a series' first payment: the user does not want what is missing of it. */
  isRestDropped?: true;
}

/** How a new attempt is stored, which is the truth if the app is killed before the node replies. */
export const UNANSWERED = {
  acceptedAt: null,
  doubt: { code: 'paymentUnanswered' },
  wasInDoubt: true,
  isPaused: false,
} as const;

export function newestAttempt({ attempts }: Payment): Attempt {
  return attempts[attempts.length - 1] ?? attempts[0];
}

/** The newest one that pays the recipients. Its inputs are inputs of all the others that do. */
export function payingAttempt({ attempts }: Payment): Attempt {
  return attempts.filter(({ cancels }) => !cancels).at(-1) ?? attempts[0];
}

/** Whether the money leaves the wallet that keeps the payment. */
export function isOutgoing({ intent }: { intent: Pick<PaymentIntent, 'sourceWalletId'> }): boolean {
  return intent.sourceWalletId === undefined;
}

export function amountOf({ recipients }: Pick<Attempt, 'recipients'>): bigint {
  return sumAtomic(recipients.map(({ amount }) => amount));
}

/** What a link is called on every screen. A coin too small to hold a claim fee has none. */
export function withoutClaimFee(held: bigint, claimFee: AtomicText = '0'): AtomicText {
  return atomicText(held > BigInt(claimFee) ? held - BigInt(claimFee) : held);
}

/** The amount of the link that an attempt funds or sweeps. */
export function linkAmountOf(intent: PaymentIntent, attempt: Attempt): AtomicText | undefined {
  if (intent.claimFee === undefined || attempt.cancels) return undefined;
  const paidByLink = isOutgoing({ intent }) ? 0n : BigInt(attempt.fee);
  return withoutClaimFee(amountOf(attempt) + paidByLink, intent.claimFee);
}

/** Every recipient is the paying wallet itself. */
export function isToItself({ recipients }: { recipients: Pick<Recipient, 'isOwn'>[] }): boolean {
  return recipients.every(({ isOwn }) => isOwn);
}

/** What a row and Review lead with. The wallet's own addresses count only where it pays nobody else. */
export function paidBy({ recipients }: Pick<Attempt, 'recipients'>): bigint {
  const others = recipients.filter(({ isOwn }) => !isOwn);
  return amountOf({ recipients: others.length > 0 ? others : recipients });
}

export function keyImagesOf({ inputs }: Attempt): string[] {
  return inputs.map(({ keyImage }) => keyImage);
}

export function inputKey({ keyImage, outputIndex }: Input): string {
  return `${keyImage}/${outputIndex ?? ''}`;
}
