// The one view of a wallet. Home, Wallets, Send, Review, History, the chart and the widgets all read
// it, so they cannot disagree. It is a pure function of the facts.
import { type Balance, balanceOf, type Unmined } from './balance';
import { isFrozen } from './choices';
import { type OwnedCoin, unspentCoins } from './coins';
import { newestWithRows, RECENT_COUNT } from './digest';
import type { ChainTransaction, WalletFacts } from './facts';
import { linksOf, type PaymentLink } from './links';
import { lostPaymentOf } from './lostPayment';
import { isOutgoing, keyImagesOf, payingAttempt } from './Payment';
import { doubtOf, indexChain, isOpen, type TrackedPayment, trackPayments } from './paymentState';
import { chainRow, type HistoryRow, mergeRows, unminedRows } from './rows';
import { unfinishedTransferOf } from './series';
import { arrivalsOf, byFirstSight, unminedTransactions } from './unmined';

export interface WalletView extends Unmined {
  walletId: string;
  facts: WalletFacts;
  balance: Balance;
  payments: TrackedPayment[];
  links: PaymentLink[];
  /** The rows that its confirmed transactions do not give, newest first. */
  unminedRows: HistoryRow[];
  /** The newest rows of all. */
  recentRows: HistoryRow[];
  lostPayment: ReturnType<typeof lostPaymentOf>;
  unfinishedTransfer: ReturnType<typeof unfinishedTransferOf>;
}

/** `transfersIn` are other wallets' payments to this one. */
export function viewOf(
  walletId: string,
  facts: WalletFacts,
  transfersIn: readonly TrackedPayment[],
): WalletView {
  const chain = indexChain(facts);
  const payments = trackPayments(facts, chain);
  const transactions = unminedTransactions(facts, chain, payments);
  const arrivals = arrivalsOf(facts, chain, transfersIn);
  const unmined: Unmined = {
    leaving: transactions.filter(({ spends }) => spends),
    coming: transactions
      .filter(({ spends }) => !spends)
      .concat(arrivals.map((it) => it.transaction)),
    holderOf: findHolders(payments),
  };

  const order = byFirstSight(
    facts.head.pool,
    [...payments, ...transfersIn].map((it) => it.payment),
  );
  const rows = unminedRows(transactions, payments, arrivals, facts.notes).sort((first, second) =>
    first.payment && first.payment.id === second.payment?.id ? 0 : order(first, second),
  );
  rows.reverse();
  const recent = newestWithRows(facts.digest.transactions, RECENT_COUNT).map((transaction) =>
    chainRow(transaction, facts.notes[transaction.txid]),
  );

  return {
    ...unmined,
    walletId,
    facts,
    balance: balanceOf(facts, unmined),
    payments,
    links: linksOf(facts, payments),
    unminedRows: rows,
    recentRows: mergeRows(rows, recent, RECENT_COUNT),
    lostPayment: lostPaymentOf(facts, chain),
    unfinishedTransfer: unfinishedTransferOf(payments),
  };
}

/** An open payment holds the inputs of all its attempts, and one in doubt its change too. */
function findHolders(payments: readonly TrackedPayment[]): Unmined['holderOf'] {
  const holders = new Map<string | null, string>();
  for (const { payment, state } of payments) {
    if (!isOutgoing(payment) || !isOpen(state)) continue;
    const { txid } = state.status === 'cancelling' ? payingAttempt(payment) : state.attempt;
    for (const keyImage of keyImagesOf(payment.attempts[0])) holders.set(keyImage, txid);
    if (doubtOf(state)) holders.set(state.attempt.txid, txid);
  }
  return (coin) => holders.get(coin.keyImage) ?? holders.get(coin.txid);
}

/** All that the balance counts, from all of the wallet's confirmed transactions. */
export function coinsOf(view: WalletView, chain: readonly ChainTransaction[]): OwnedCoin[] {
  return unspentCoins(chain.concat(view.leaving), view.facts.head);
}

export function isSpendable(
  view: WalletView,
  coin: OwnedCoin,
): coin is OwnedCoin & { keyImage: string } {
  const { head, choices } = view.facts;
  const isFree = !view.holderOf(coin) && !isFrozen(choices, coin);
  return coin.keyImage !== null && coin.unlockHeight <= head.height && isFree;
}

/** The transactions whose notes the view reads. */
export function notedTxids(facts: WalletFacts): string[] {
  const { transactions } = facts.digest;
  return [
    ...newestWithRows(transactions, RECENT_COUNT),
    ...transactions.filter(({ link }) => link),
    ...facts.head.pool,
  ]
    .map(({ txid }) => txid)
    .concat(
      trackPayments(facts)
        .filter(
          ({ payment, state }) => state.status !== 'confirmed' || payment.intent.targetWalletId,
        )
        .map(({ payment }) => payment.id),
    );
}
