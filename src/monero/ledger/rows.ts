// History. The effects of a wallet's rows add up to its balance and what is on its way to it.
import { type AtomicText, atomicText } from '../amount';
import { subaddressesPaid } from './addressBook';
import { effectOf } from './coins';
import { hasRow } from './digest';
import type { ChainTransaction, Note, Notes, SubaddressIndex } from './facts';
import {
  type Attempt,
  isOutgoing,
  isToItself,
  linkAmountOf,
  paidBy,
  payingAttempt,
  type PaymentKind,
  type Recipient,
  withoutClaimFee,
} from './Payment';
import {
  awaitsSignature,
  type NotPaidCause,
  type PaymentState,
  type TrackedPayment,
  waysOut,
  type WaysOut,
} from './paymentState';
import { type Arrival, outlineOf } from './unmined';

export interface HistoryRow extends Pick<ChainTransaction, 'txid' | 'height' | 'unlockTime'> {
  direction: 'in' | 'out';
  /** `cancel` and `move` paid only the wallet itself, and cost their fee. */
  kind: PaymentKind | 'cancel' | 'move';
  /** `unsigned`: it awaits an offline signer. */
  status: PaymentState['status'] | 'unsigned';
  amount: AtomicText;
  /** Of a link's funding or sweep. The rest of `amount` is the claim fee, or what is left of it. */
  linkAmount?: AtomicText;
  /** Zero where someone else paid it. */
  fee: AtomicText;
  /** The signed change to the balance, fee included. */
  effect: AtomicText;
  /** Milliseconds since 1970. */
  time: number;
  memo: string;
  /** Known for a payment that was made on this phone. */
  recipients: Recipient[];
  otherWalletId?: string;
  /** Which of our subaddresses it pays, change left out. */
  subaddresses: SubaddressIndex[];
  /** Of a payment that is not in a block: the id, and the wallet that keeps it. */
  payment?: { id: string; walletId: string };
  /** It is a request to a signer, so `txid` is no transaction's. */
  hasNoId?: boolean;
  waysOut?: WaysOut;
  cause?: NotPaidCause;
}

export function costsOnlyFee({ kind }: Pick<HistoryRow, 'kind'>): boolean {
  return kind === 'cancel' || kind === 'move';
}

/** The figure that a row leads with. */
export function shownAmountOf(row: HistoryRow): AtomicText {
  return costsOnlyFee(row) ? row.fee : (row.linkAmount ?? row.amount);
}

export function chainRow(transaction: ChainTransaction, note: Note = {}): HistoryRow {
  const { txid, height, unlockTime, timestamp, spends } = transaction;
  const effect = effectOf(transaction);
  const fee = spends ? BigInt(transaction.fee) : 0n;
  const { memo = '', recipients = [], otherWalletId } = note;
  // A scan that began late knows only some of a transaction's inputs, and may see a gain.
  const paid = recipients.length > 0 ? paidBy({ recipients }) : -effect - fee;
  const isOut = spends !== undefined && effect < 0n;
  return {
    txid,
    height,
    unlockTime,
    direction: isOut ? 'out' : 'in',
    kind: kindOf(transaction, note, isOut && effect === -fee),
    status: height === null ? 'pending' : 'confirmed',
    amount: atomicText(isOut ? (paid > 0n ? paid : 0n) : effect),
    linkAmount: note.link?.amount ?? linkAmountIn(transaction, effect),
    fee: atomicText(fee),
    effect: atomicText(effect),
    time: timestamp * 1000,
    memo,
    recipients,
    otherWalletId,
    subaddresses: subaddressesPaid(transaction),
  };
}

function linkAmountIn({ link, claimFee, fee }: ChainTransaction, effect: bigint) {
  return claimFee && withoutClaimFee(link ? BigInt(link.amount) : effect + BigInt(fee), claimFee);
}

function kindOf({ link, linkSpends }: ChainTransaction, { kind }: Note, paysNobodyElse: boolean) {
  if (kind === 'cancel') return kind;
  if (paysNobodyElse) return 'move';
  return kind ?? (link ? 'link' : linkSpends ? 'reclaim' : 'normal');
}

/** What Confirm notes of an attempt. The payment has it too, should that note be lost. */
export function noteOfAttempt(
  { payment, memo }: Omit<TrackedPayment, 'state'>,
  attempt: Attempt,
): Note {
  const { kind, targetWalletId: otherWalletId } = payment.intent;
  const { cancels, recipients } = attempt;
  if (cancels) return { kind: 'cancel', memo };
  const amount = linkAmountOf(payment.intent, attempt);
  const link = amount && { link: { amount, createdAt: payment.createdAt } };
  return { kind, memo, recipients, otherWalletId, ...link };
}

const statusOf = (state: PaymentState): HistoryRow['status'] =>
  state.status === 'checking' && awaitsSignature(state) ? 'unsigned' : state.status;

/** The rows of a payment that no block holds. `counted` is what the balance takes as done. */
function paymentRows(
  tracked: TrackedPayment,
  counted: Map<string, ChainTransaction>,
  notes: Notes,
) {
  const { payment, state } = tracked;
  const rowOf = (attempt: Attempt): HistoryRow => {
    const note = noteOfAttempt(tracked, attempt);
    const transaction = counted.get(attempt.txid);
    const row = chainRow(transaction ?? outlineOf(payment, attempt), note);
    const isMove = !attempt.cancels && isOutgoing(payment) && isToItself(attempt);
    return {
      ...row,
      direction: isOutgoing(payment) ? 'out' : 'in',
      kind: isMove ? 'move' : row.kind,
      status: statusOf(state),
      amount: attempt.cancels ? '0' : atomicText(paidBy(attempt)),
      fee: isOutgoing(payment) ? attempt.fee : '0',
      time: payment.createdAt,
      recipients: notes[attempt.txid]?.recipients ?? row.recipients,
      payment: { id: payment.id, walletId: payment.intent.walletId },
      hasNoId: attempt.unsigned !== undefined,
      waysOut: waysOut(tracked),
      cause: state.status === 'notPaid' ? state.cause : undefined,
    };
  };
  if (state.status === 'confirmed') return [];
  return state.status === 'cancelling'
    ? [rowOf(payingAttempt(payment)), rowOf(state.attempt)]
    : [rowOf(state.attempt)];
}

function arrivalRow(arrival: Arrival): HistoryRow {
  const { payment, state, memo, transaction } = arrival;
  const { walletId } = payment.intent;
  return {
    ...chainRow(transaction, { kind: 'transfer', memo, otherWalletId: walletId }),
    status: statusOf(state),
    height: state.status === 'confirmed' ? state.height : null,
    subaddresses: [],
    payment: { id: payment.id, walletId },
    waysOut: waysOut(arrival),
  };
}

/** The rows that the wallet's confirmed transactions do not give, in no order. */
export function unminedRows(
  unmined: readonly ChainTransaction[],
  payments: readonly TrackedPayment[],
  arrivals: readonly Arrival[],
  notes: Notes,
): HistoryRow[] {
  const counted = new Map(unmined.map((transaction) => [transaction.txid, transaction]));
  const rows = payments.flatMap((tracked) => paymentRows(tracked, counted, notes));
  for (const { txid } of rows) counted.delete(txid);
  return [
    ...rows,
    ...[...counted.values()]
      .filter(hasRow)
      .map((transaction) => chainRow(transaction, notes[transaction.txid])),
    ...arrivals.map(arrivalRow),
  ];
}

/**
 * Newest first, like both lists. Whatever is under way stands first, and a payment that was not paid
 * takes its place by time. `confirmed` must be all of them, or at least `limit`.
 */
export function mergeRows(
  unmined: readonly HistoryRow[],
  confirmed: readonly HistoryRow[],
  limit: number,
): HistoryRow[] {
  const notPaid = unmined.filter(({ status }) => status === 'notPaid').reverse();
  const rows = unmined.filter(({ status }) => status !== 'notPaid');
  for (const row of confirmed) {
    while ((notPaid.at(-1)?.time ?? -Infinity) >= row.time) rows.push(...notPaid.splice(-1));
    rows.push(row);
  }
  return rows.concat(notPaid.reverse()).slice(0, limit);
}
