import { type Atomic, atomic, sumAtomic } from '../amount';
import { isFrozen } from './choices';
import {
  accountsOf,
  effectOf,
  isFarOff,
  isUnseenCoin,
  type OwnedCoin,
  timeLockOf,
  unspentCoins,
} from './coins';
import type { ChainTransaction, WalletFacts } from './facts';

export interface AccountBalance {
  account: number;
  /** All that it holds once its payments under way have gone through. */
  total: Atomic;
  unlocked: Atomic;
}

/** `total` is the sum of `unlocked`, `unlocking`, `held`, `frozen`, `unseen` and the mined part of `timeLocked`. */
export interface Balance extends Omit<AccountBalance, 'account'> {
  /** What will soon be spendable, soonest first. */
  unlocking: { amount: Atomic; height: number }[];
  /** What waits for a payment that is in doubt, so that no time can be given. */
  held: Atomic;
  /** What the user keeps from being spent. */
  frozen: Atomic;
  /** What a watch-only wallet has received, and cannot see the spends of. With any, `total` is only a bound. */
  unseen: Atomic;
  /** What its sender has locked: until about that time, or with null for ever. Soonest first. */
  timeLocked: { amount: Atomic; until: number | null; isMined: boolean }[];
  /** Sent to this wallet and not mined yet. It is no part of `total`. */
  incoming: Atomic;
  accounts: AccountBalance[];
}

export interface Unmined {
  /** Those that spend the wallet's coins. They count as if they were mined. */
  leaving: ChainTransaction[];
  coming: ChainTransaction[];
  /** The transaction of the payment that keeps a coin from being spent. */
  holderOf(coin: OwnedCoin): string | undefined;
}

const sumOf = (coins: readonly OwnedCoin[]) => sumAtomic(coins.map(({ amount }) => amount));

export function balanceOf({ head, digest, choices }: WalletFacts, unmined: Unmined): Balance {
  const counted = digest.transactions.concat(unmined.leaving);
  const totals = new Map([[0, 0n]]);
  for (const [account, sum] of Object.entries(digest.rest)) totals.set(+account, BigInt(sum));
  for (const transaction of counted) {
    for (const account of accountsOf(transaction)) {
      totals.set(account, (totals.get(account) ?? 0n) + effectOf(transaction, account));
    }
  }

  const coins = unspentCoins(counted, head).filter((coin) => !isUnseenCoin(coin));
  const held = coins.filter(unmined.holderOf);
  const free = coins.filter((coin) => !unmined.holderOf(coin));
  const frozen = free.filter((coin) => isFrozen(choices, coin));
  const locked = free.filter((coin) => coin.unlockHeight > head.height && !isFrozen(choices, coin));
  const accounts = [...totals]
    .sort(([first], [second]) => first - second)
    .map(([account, total]) => {
      const unavailable = sumOf(
        held.concat(frozen, locked).filter((coin) => coin.account === account),
      );
      return {
        account,
        total: atomic(total),
        unlocked: atomic(total - unavailable - BigInt(digest.unseen[account] ?? 0)),
      };
    });

  const steps = new Map<number, bigint>();
  const farOff = new Map<string, bigint>();
  for (const { txid, unlockHeight, amount } of locked) {
    if (isFarOff(unlockHeight, head)) farOff.set(txid, (farOff.get(txid) ?? 0n) + BigInt(amount));
    else steps.set(unlockHeight, (steps.get(unlockHeight) ?? 0n) + BigInt(amount));
  }
  const timeLocks = (
    transaction: ChainTransaction,
    amount: bigint | undefined,
    isMined: boolean,
  ) => {
    const until = timeLockOf(transaction, head);
    return amount && until !== undefined ? { amount: atomic(amount), until, isMined } : [];
  };

  return {
    total: sumAtomic(accounts.map(({ total }) => total)),
    unlocked: sumAtomic(accounts.map(({ unlocked }) => unlocked)),
    unlocking: [...steps]
      .map(([height, amount]) => ({ amount: atomic(amount), height }))
      .sort((first, second) => first.height - second.height),
    held: sumOf(held),
    frozen: sumOf(frozen),
    unseen: sumAtomic(Object.values(digest.unseen)),
    timeLocked: [
      ...counted.flatMap((it) => timeLocks(it, farOff.get(it.txid), true)),
      ...unmined.coming.flatMap((it) => timeLocks(it, effectOf(it), false)),
    ].sort(
      (first, second) => (first.until ?? Number.MAX_VALUE) - (second.until ?? Number.MAX_VALUE),
    ),
    incoming: sumAtomic(unmined.coming.map((transaction) => effectOf(transaction))),
    accounts,
  };
}
