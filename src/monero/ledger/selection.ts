// Which coins a payment may use. Among those, wallet2 chooses as it does for everyone.
import { type FeeQuote, feeFor } from './fees';
import { groupBySources, type SourcedCoin, type Sources } from './sources';

/** What a transaction's fee and size allow. */
export interface Terms {
  quote: FeeQuote;
  outputs: number;
}

type Valued = Pick<SourcedCoin, 'amount'>;

/** wallet2 begins a second transaction at about 145 inputs, and sooner with many outputs. */
export const mostInputs = ({ outputs }: Pick<Terms, 'outputs'>) => (outputs > 2 ? 130 : 140);

/** Each is tried as a start, alone, and the first few in every combination. */
const JOINED_SETS_TRIED = 24;
const JOINED_SETS_COMBINED = 4;

export function isDust({ amount }: Valued, { feePerInput }: FeeQuote): boolean {
  return BigInt(amount) <= BigInt(feePerInput);
}

/** Amounts have no leading zeros, so this needs no arithmetic. */
export function largestFirst({ amount: a }: Valued, { amount: b }: Valued): number {
  return b.length - a.length || (a === b ? 0 : a < b ? 1 : -1);
}

/** The largest that one transaction can spend, without those that cost more than they bring. */
export function whatFits<Coin extends Valued>(coins: readonly Coin[], terms: Terms): Coin[] {
  const largest = [...coins].sort(largestFirst).slice(0, mostInputs(terms));
  return largest.filter((coin) => !isDust(coin, terms.quote));
}

/** What is left of these coins after the fee of one transaction that spends them all. */
export function yieldOf(coins: readonly Valued[], quote: FeeQuote): bigint {
  return coins.reduce((sum, { amount }) => sum + BigInt(amount), -feeFor(quote, coins.length));
}

/** The most that one transaction can pay from them. */
export function reachOf(coins: readonly Valued[], terms: Terms): bigint {
  return yieldOf(whatFits(coins, terms), terms.quote);
}

/** How few of them pay the amount, or undefined if they cannot. */
export function inputsFor(coins: readonly Valued[], amount: bigint, terms: Terms) {
  let missing = amount + feeFor(terms.quote, 0);
  const position = whatFits(coins, terms).findIndex(
    (coin) => (missing -= BigInt(coin.amount) - BigInt(terms.quote.feePerInput)) <= 0n,
  );
  return position < 0 ? undefined : position + 1;
}

interface Group {
  sources: Sources;
  coins: SourcedCoin[];
  /** What it adds to a transaction that has other inputs too. */
  worth: bigint;
}

/**
 * The coins of as few sources as can pay the amount in one transaction, or undefined if none can.
 * The sources of `taken` are joined anyway.
 */
export function fewestSources(
  coins: readonly SourcedCoin[],
  amount: bigint,
  terms: Terms,
  taken: readonly Sources[] = [],
): SourcedCoin[] | undefined {
  const baseFee = feeFor(terms.quote, 0);
  const needed = amount + baseFee;
  const groups = [...groupBySources(coins)].map(([sources, all]): Group => {
    const fitting = whatFits(all, terms);
    return { sources, coins: fitting, worth: yieldOf(fitting, terms.quote) + baseFee };
  });
  const alone = groups.filter(({ sources, worth }) => sources.size === 1 && worth >= needed);
  if (taken.length === 0 && alone.length > 0) return cheapest(alone, amount, terms).coins;

  groups.sort((a, b) => (a.worth === b.worth ? 0 : a.worth < b.worth ? 1 : -1));
  const joined = groups.filter(({ sources }) => sources.size > 1);
  const inOrder = groups.filter(({ sources }) => sources.size === 1).concat(joined);
  let best: { coins: SourcedCoin[]; count: number } | undefined;
  for (const start of startsFrom(joined.map(({ sources }) => sources))) {
    const keys = new Set([...taken, ...start].flatMap((sources) => [...sources]));
    if (best && keys.size >= best.count) continue;
    const found = widen(keys, inOrder, amount, terms);
    if (found && (!best || keys.size < best.count)) best = { coins: found, count: keys.size };
  }
  return best?.coins;
}

/** The one that needs the fewest inputs, and then the smallest, so that the least money is locked. */
function cheapest(groups: readonly Group[], amount: bigint, terms: Terms): Group {
  return groups
    .map((group) => ({ group, inputs: inputsFor(group.coins, amount, terms) ?? Infinity }))
    .reduce((best, next) =>
      next.inputs < best.inputs ||
      (next.inputs === best.inputs && next.group.worth < best.group.worth)
        ? next
        : best,
    ).group;
}

/** The best choice is hard to find in general. Sets that are joined already come first, to win a tie. */
function startsFrom(joined: readonly Sources[]): Sources[][] {
  const combinations = joined
    .slice(0, JOINED_SETS_COMBINED)
    .reduce<Sources[][]>((all, next) => all.concat(all.map((some) => [...some, next])), [[]]);
  return [
    ...joined.slice(0, JOINED_SETS_TRIED).map((sources) => [sources]),
    ...combinations.filter(({ length }) => length !== 1),
  ];
}

/** Adds sources to `keys`, the richest first, until their coins can pay. */
function widen(keys: Set<string>, groups: readonly Group[], amount: bigint, terms: Terms) {
  const isWithin = ({ sources }: Group) =>
    sources.size <= keys.size && [...sources].every((key) => keys.has(key));
  const within = new Set(keys.size > 0 ? groups.filter(isWithin) : []);
  let offer = whatFits(
    [...within].flatMap(({ coins }) => coins),
    terms,
  );
  let reach = yieldOf(offer, terms.quote);
  for (const group of groups) {
    if (reach >= amount) break;
    const [largest] = group.coins;
    // A full transaction gains nothing from smaller coins.
    const smallest = offer[mostInputs(terms) - 1];
    if (!largest || within.has(group) || (smallest && largestFirst(largest, smallest) >= 0))
      continue;
    for (const key of group.sources) keys.add(key);
    offer = whatFits(offer.concat(group.coins), terms);
    reach = yieldOf(offer, terms.quote);
  }
  return reach >= amount ? offer : undefined;
}

/**
 * The transactions that spend all coins which are worth it, each of one account. With `apart`, none
 * joins sources. Otherwise they are as few as can be, and of about one size.
 */
export function batchesOf(coins: readonly SourcedCoin[], terms: Terms, apart: boolean) {
  const accounts = [...new Set(coins.map(({ account }) => account))];
  return accounts.flatMap((account) => {
    const worthIt = coins.filter((it) => it.account === account && !isDust(it, terms.quote));
    const groups = [...groupBySources(worthIt).values()];
    return (apart ? groups : [groups.flat()])
      .flatMap((group) => evenChunks(group, mostInputs(terms)))
      .filter((batch) => yieldOf(batch, terms.quote) >= terms.outputs);
  });
}

function evenChunks<Item>(items: readonly Item[], most: number): Item[][] {
  const count = Math.ceil(items.length / most);
  const edge = (position: number) => Math.round((position * items.length) / count);
  return Array.from({ length: count }, (_, position) =>
    items.slice(edge(position), edge(position + 1)),
  );
}
