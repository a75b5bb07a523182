import { type AtomicText, atomicText } from '../../monero/amount';
import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import type { Problem } from '../../monero/WalletError';
import type { ChainTransaction, SubaddressIndex } from '../../services/engine/walletCalls';
import { type Attempt, type Payment, type PaymentKind, waysOut } from '../payments/Payment';
import type { Note } from './notes';

export interface HistoryRow {
  txid: string;
  direction: 'in' | 'out';
  /** `cancel` swept an input back to the wallet, and cost only its fee. */
  kind: PaymentKind | 'cancel';
  /** `dropped`: another transaction took its inputs, so it was not paid. */
  status: 'confirmed' | 'pending' | 'checking' | 'dropped';
  amount: AtomicText;
  /** Zero where someone else paid it. */
  fee: AtomicText;
  height: number | null;
  /** The chain height from which what it brought can be spent. */
  unlockHeight: number | null;
  /** Milliseconds since 1970. */
  time: number;
  memo: string;
  /** The recipient of a payment that was made on this phone. */
  address?: string;
  alias?: string;
  otherWalletId?: string;
  linkId?: string;
  /** Which of our subaddresses it pays. */
  subaddresses: SubaddressIndex[];
  /** Set while the payment can be sent again, paid again or cancelled. */
  checking?: { paymentId: string; reason: Problem } & ReturnType<typeof waysOut>;
}

export function chainRow(transaction: ChainTransaction, note: Note | undefined): HistoryRow {
  const { txid, height, unlockHeight, subaddresses, spent, received, fee } = transaction;
  const isOutgoing = spent !== '0';
  return {
    txid,
    direction: isOutgoing ? 'out' : 'in',
    kind: note?.kind ?? 'normal',
    status: height === null ? 'pending' : 'confirmed',
    amount: isOutgoing ? (note?.amount ?? amountPaid(transaction)) : received,
    fee: isOutgoing ? fee : '0',
    height,
    unlockHeight,
    time: transaction.timestamp * 1000,
    memo: note?.memo ?? '',
    address: note?.address,
    alias: note?.alias,
    otherWalletId: note?.otherWalletId,
    linkId: note?.linkId,
    subaddresses,
  };
}

/** A payment of ours that the wallet's own scan does not show. */
export function paymentRow(
  payment: Payment,
  attempt: Attempt,
  direction: HistoryRow['direction'],
  note: Note | undefined,
): HistoryRow {
  const { seen, overtaken, doubt } = payment;
  const isPaid = seen?.txid === attempt.txid;
  const height = isPaid ? seen.height : null;
  const row = chainRow(
    {
      txid: attempt.txid,
      height,
      unlockHeight: height === null ? null : height + UNLOCK_CONFIRMATIONS,
      timestamp: payment.createdAt / 1000,
      received: direction === 'in' ? attempt.amount : '0',
      spent: direction === 'in' ? '0' : atomicText(BigInt(attempt.amount) + BigInt(attempt.fee)),
      fee: attempt.fee,
      account: payment.intent.account,
      subaddresses: [],
    },
    note,
  );
  if (overtaken || (!isPaid && (seen?.height ?? null) !== null))
    return { ...row, status: 'dropped' };
  if (seen || !doubt) return row;
  return {
    ...row,
    status: 'checking',
    checking: { paymentId: payment.id, reason: doubt, ...waysOut(payment) },
  };
}

/** Never below zero: a scan that began late knows only some of a transaction's inputs. */
function amountPaid({ spent, received, fee }: ChainTransaction): AtomicText {
  const paid = BigInt(spent) - BigInt(received) - BigInt(fee);
  return atomicText(paid > 0n ? paid : 0n);
}
