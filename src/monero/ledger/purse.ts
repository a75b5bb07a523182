// From what the user asks for to the coins that the engine is offered.
import { type AtomicText, atomicText, sumAtomic } from '../amount';
import { UNLOCK_CONFIRMATIONS } from '../chain';
import { isFrozen } from './choices';
import { isOutgoing, type PaymentIntent } from './Payment';
import { keepsTies } from './secondPayment';
import { fewestSources, isDust, type Terms, whatFits, yieldOf } from './selection';
import type { SourcedCoin } from './sources';
import { isSpendable, type WalletView } from './view';

export interface Order extends Omit<PaymentIntent, 'account'> {
  /** Unset, any account may pay. */
  account?: number;
  /** Key images. Unset, any coin may be used. */
  coins?: readonly string[];
}

export interface Purse {
  view: WalletView;
  /** All that the wallet holds. */
  coins: readonly SourcedCoin[];
  /** Those that the order leaves open, spendable or not. */
  allowed: SourcedCoin[];
  spendable: SourcedCoin[];
}

export function purseOf(
  view: WalletView,
  coins: readonly SourcedCoin[],
  order: Pick<Order, 'account' | 'coins'>,
): Purse {
  const chosen = order.coins && new Set<string | null>(order.coins);
  const allowed = coins.filter(
    ({ account, keyImage }) =>
      account === (order.account ?? account) && (chosen?.has(keyImage) ?? true),
  );
  return { view, coins, allowed, spendable: allowed.filter((coin) => isSpendable(view, coin)) };
}

export function askedBy({ recipients }: { recipients: { amount: AtomicText | 'max' }[] }) {
  const amounts = recipients.map(({ amount }) => amount);
  return amounts.includes('max') ? 'max' : sumAtomic(amounts as AtomicText[]);
}

export function outputsOf({
  recipients,
  parts,
}: {
  recipients: unknown[];
  parts?: number;
}): number {
  return (parts ?? recipients.length) + 1;
}

/** One transaction spends from one account. The first account comes first. */
export function byAccount<Coin extends { account: number }>(coins: readonly Coin[]): Coin[][] {
  const accounts = [...new Set(coins.map(({ account }) => account))].sort((a, b) => a - b);
  return accounts.map((account) => coins.filter((coin) => coin.account === account));
}

/** Sets of coins that can each pay in one transaction, the best first. */
export function offersOf(
  spendable: readonly SourcedCoin[],
  asked: bigint | 'max',
  terms: Terms,
  ties: readonly string[][] = [],
): SourcedCoin[][] {
  const isTied = new Set<string | null>(ties.flat());
  if (asked === 'max') {
    return byAccount(spendable)
      .map((coins) => whatFits(coins, terms))
      .filter((coins) => yieldOf(coins, terms.quote) >= terms.outputs)
      .sort((a, b) => Number(yieldOf(b, terms.quote) - yieldOf(a, terms.quote)));
  }
  return byAccount(spendable).flatMap((coins) => {
    const tied = coins.filter(({ keyImage }) => isTied.has(keyImage));
    // wallet2 cannot be made to take a coin, so it is first offered no others.
    const offers = [
      tied.length > 0 ? fewestSources(tied, asked, terms) : undefined,
      fewestSources(
        coins,
        asked,
        terms,
        tied.map(({ sources }) => sources),
      ),
    ];
    return offers.filter((offer) => offer !== undefined);
  });
}

export function canKeepTies(offer: readonly SourcedCoin[], ties: readonly string[][]): boolean {
  return keepsTies(
    offer.flatMap(({ keyImage }) => keyImage ?? []),
    ties,
  );
}

/** A payment of the wallet's own keeps its change locked. */
export function hasLockedChange({ payments, facts }: WalletView): boolean {
  return payments.some(
    ({ payment, state }) =>
      isOutgoing(payment) &&
      state.attempt.coins.length > 0 &&
      (state.status === 'pending' ||
        (state.status === 'confirmed' && state.height + UNLOCK_CONFIRMATIONS > facts.head.height)),
  );
}

/** At most, since a payment takes one coin or more. A coin must be worth more than a fee. */
export function paymentsPossible(view: WalletView, coins: readonly SourcedCoin[]): number {
  const fees = view.payments.map(({ state }) => BigInt(state.attempt.fee));
  const lowest = fees.reduce((a, b) => (a < b ? a : b), fees[0] ?? 0n);
  return coins.filter((coin) => isSpendable(view, coin) && BigInt(coin.amount) > lowest).length;
}

export type StayCause = 'frozen' | 'locked' | 'otherAccount' | 'notChosen' | 'tooSmall' | 'tooMany';

export type Stays = { cause: StayCause; amount: AtomicText }[];

/** What "everything" leaves in the wallet, and why. `later` would need a further transaction. */
export function staysOf(
  { view, coins, allowed }: Purse,
  spent: readonly SourcedCoin[],
  later: readonly SourcedCoin[],
  account: number | undefined,
): Stays {
  const [isSpent, isLater, isAllowed] = [new Set(spent), new Set(later), new Set(allowed)];
  function causeOf(coin: SourcedCoin): StayCause {
    if (coin.account !== (account ?? coin.account)) return 'otherAccount';
    if (isFrozen(view.facts.choices, coin)) return 'frozen';
    if (!isSpendable(view, coin)) return 'locked';
    if (!isAllowed.has(coin)) return 'notChosen';
    return isLater.has(coin) ? 'tooMany' : 'tooSmall';
  }
  const sums = new Map<StayCause, bigint>();
  for (const coin of coins) {
    if (isSpent.has(coin)) continue;
    const cause = causeOf(coin);
    sums.set(cause, (sums.get(cause) ?? 0n) + BigInt(coin.amount));
  }
  return [...sums].map(([cause, amount]) => ({ cause, amount: atomicText(amount) }));
}

/** For Max, which is one transaction. */
export function staysAfterMax(
  purse: Purse,
  spent: readonly SourcedCoin[],
  { quote }: Terms,
): Stays {
  const later = purse.spendable.filter((coin) => !isDust(coin, quote));
  return staysOf(purse, spent, later, spent[0]?.account);
}
