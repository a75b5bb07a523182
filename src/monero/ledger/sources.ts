// A coin's source is the subaddress that it was paid to. Whatever a transaction of the wallet's own
// pays back to it keeps the sources of the inputs, since whoever knows one of those can follow it.
import { indexKey } from './addressBook';
import type { OwnedCoin } from './coins';
import type { ChainTransaction } from './facts';

/** Subaddresses, by `indexKey`. Coins with the same sources share one object. */
export type Sources = ReadonlySet<string>;

export interface SourcedCoin extends OwnedCoin {
  sources: Sources;
}

interface Lineage {
  keys: Set<string>;
  /** How many unspent coins have it. With none, its heir may take it over and spare a copy. */
  holders: number;
}

/** Gives each of `coins` its sources. `transactions` are all of the wallet's, in the chain's order. */
export function withSources(
  coins: readonly OwnedCoin[],
  transactions: readonly ChainTransaction[],
): SourcedCoin[] {
  const plain = new Map<string, Lineage>();
  const plainOf = (key: string) => {
    const lineage = plain.get(key) ?? { keys: new Set([key]), holders: Infinity };
    plain.set(key, lineage);
    return lineage;
  };
  /** By key image, and for coins that have none yet by transaction id. */
  const lineages = new Map<string, Lineage>();
  const give = (id: string, lineage: Lineage) => {
    lineage.holders += 1;
    lineages.set(id, lineage);
  };

  for (const { txid, coins: made, spends = [], linkSpends = [], link } of transactions) {
    const parents = new Set<Lineage>();
    for (const keyImage of spends.map((it) => it.keyImage).concat(linkSpends)) {
      const parent = lineages.get(keyImage);
      if (!parent) continue;
      parent.holders -= 1;
      parents.add(parent);
    }
    const heir = inherit([...parents]);
    if (heir && link) give(link.keyImage, heir);
    for (const coin of made) {
      if (coin.keyImage !== null) give(coin.keyImage, heir ?? plainOf(indexKey(coin)));
      else if (heir) give(txid, heir);
    }
  }

  const shared = new Map<Lineage, Sources>();
  const byKeys = new Map<string, Sources>();
  return coins.map((coin) => {
    const lineage = lineages.get(coin.keyImage ?? coin.txid) ?? plainOf(indexKey(coin));
    let sources = shared.get(lineage);
    if (!sources) {
      const name = [...lineage.keys].sort().join();
      sources = byKeys.get(name) ?? lineage.keys;
      byKeys.set(name, sources);
      shared.set(lineage, sources);
    }
    return { ...coin, sources };
  });
}

function inherit(parents: Lineage[]): Lineage | undefined {
  if (parents.length < 2) return parents[0];
  const [largest, ...others] = parents.sort((a, b) => b.keys.size - a.keys.size) as [Lineage];
  const added = (others as Lineage[]).flatMap(({ keys }) =>
    [...keys].filter((key) => !largest.keys.has(key)),
  );
  if (added.length === 0) return largest;
  const heir = largest.holders === 0 ? largest : { keys: new Set(largest.keys), holders: 0 };
  for (const key of added) heir.keys.add(key);
  return heir;
}

/** Coins with the same sources, each group and its coins in the order in which they came. */
export function groupBySources<Coin extends { sources: Sources }>(coins: readonly Coin[]) {
  const groups = new Map<Sources, Coin[]>();
  for (const coin of coins) {
    const group = groups.get(coin.sources);
    if (group) group.push(coin);
    else groups.set(coin.sources, [coin]);
  }
  return groups;
}

/** All sources of these inputs, if spending them together joins any that were apart. */
export function joinedBy(inputs: readonly { sources?: Sources }[]): string[] {
  const sets = [...new Set(inputs.flatMap(({ sources }) => (sources ? [sources] : [])))];
  const all = new Set(sets.flatMap((sources) => [...sources]));
  return sets.some(({ size }) => size === all.size) ? [] : [...all];
}
