import { type Atomic, atomic, type AtomicText, sumAtomic } from '../../monero/amount';
import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import { isOutgoing, isUnseen, newestAttempt, type Payment } from '../payments/Payment';
import type { Ledger } from './Ledger';

export interface AccountBalance {
  account: number;
  /** All that the account holds once its payments under way have gone through. */
  total: Atomic;
  unlocked: Atomic;
  /** What is on its way to being spendable, soonest first. */
  unlocking: { amount: AtomicText; unlockHeight: number }[];
}

export interface Balance {
  total: Atomic;
  unlocked: Atomic;
  /** `total` less `unlocked`. */
  locked: Atomic;
  /** Sent to this wallet and not mined yet. It is no part of `total`. */
  incoming: Atomic;
  /** The chain height at which the last locked part unlocks, if that is known. */
  unlockHeight: number | null;
  accounts: AccountBalance[];
}

/** `payments` are those of all wallets, since a transfer shows in its target at once. */
export function balanceOf(walletId: string, ledger: Ledger, payments: readonly Payment[]): Balance {
  const outgoing = payments.filter(
    (payment) => payment.intent.walletId === walletId && isOutgoing(payment) && isUnseen(payment),
  );
  const accounts = ledger.accounts.map((funds) =>
    accountBalance(
      funds,
      ledger,
      outgoing.filter(({ intent }) => intent.account === funds.account),
    ),
  );
  const total = sumAtomic(accounts.map((account) => account.total));
  const unlocked = sumAtomic(accounts.map((account) => account.unlocked));
  const unlockHeights = accounts.flatMap(({ unlocking }) => unlocking.at(-1)?.unlockHeight ?? []);
  return {
    total,
    unlocked,
    locked: atomic(total - unlocked),
    incoming: incomingOf(walletId, ledger, payments),
    unlockHeight: unlockHeights.length > 0 ? Math.max(...unlockHeights) : null,
    accounts,
  };
}

function accountBalance(
  funds: Ledger['accounts'][number],
  ledger: Ledger,
  unseen: readonly Payment[],
): AccountBalance {
  const { account } = funds;
  const reserved = new Map(
    ledger.reserved
      .filter((output) => output.account === account && output.spentBy === null)
      .map((output) => [output.keyImage, output.amount]),
  );
  let unlocked = BigInt(funds.unlocked);
  let held: bigint = sumAtomic([...reserved.values()]);
  let change: bigint = sumAtomic(
    ledger.pool
      .filter((transaction) => transaction.account === account && transaction.spent !== '0')
      .map((transaction) => transaction.received),
  );

  for (const payment of unseen) {
    const attempt = newestAttempt(payment);
    const inputs = sumAtomic([attempt.amount, attempt.fee, attempt.change]);
    const isNewerThanLedger = !attempt.keyImages.every((keyImage) =>
      ledger.reservedKeyImages.includes(keyImage),
    );
    // A ledger that was lost holds nothing to take them from.
    if (isNewerThanLedger) unlocked -= inputs < unlocked ? inputs : unlocked;
    else if (attempt.keyImages.every((keyImage) => reserved.has(keyImage))) held -= inputs;
    // A rival in the pool, or a reorg, has taken an input, and the ledger already counts that.
    else continue;
    change += sumAtomic([attempt.change, attempt.cancels ? attempt.amount : 0n]);
  }

  const unlocking = [...funds.locked];
  if (change > 0n) {
    unlocking.push({ amount: `${change}`, unlockHeight: ledger.height + UNLOCK_CONFIRMATIONS });
    unlocking.sort((first, second) => first.unlockHeight - second.unlockHeight);
  }
  return {
    account,
    total: sumAtomic([unlocked, held, ...unlocking.map(({ amount }) => amount)]),
    unlocked: atomic(unlocked),
    unlocking,
  };
}

function incomingOf(walletId: string, ledger: Ledger, payments: readonly Payment[]): Atomic {
  const amounts = new Map(
    ledger.pool.filter(({ spent }) => spent === '0').map(({ txid, received }) => [txid, received]),
  );
  for (const payment of payments) {
    const attempt = awaitedAttempt(payment, walletId, ledger);
    if (!attempt) continue;
    for (const { txid } of payment.attempts) amounts.delete(txid);
    amounts.set(attempt.txid, attempt.amount);
  }
  return sumAtomic([...amounts.values()]);
}

/** The transaction with which a payment of ours pays this wallet, until the wallet's own scan has passed it. */
export function awaitedAttempt(payment: Payment, walletId: string, ledger: Ledger) {
  const { intent, seen, attempts } = payment;
  const payee = isOutgoing(payment) ? intent.targetWalletId : intent.walletId;
  const attempt = attempts.find(({ txid }) => txid === seen?.txid) ?? newestAttempt(payment);
  const isScanned =
    (seen?.height ?? Infinity) < ledger.height ||
    attempts.some(({ txid }) => ledger.arrived?.includes(txid));
  return payee !== walletId || payment.overtaken || attempt.cancels || isScanned ? null : attempt;
}
