// The rows of the Coins screen: each source, and under it its coins.
import { sumAtomic } from '../amount';
import { groupBySources, type SourcedCoin, type Sources } from './sources';

export interface SourceItem {
  kind: 'source';
  key: string;
  sources: Sources;
  coins: SourcedCoin[];
  total: bigint;
}

export type CoinItem =
  | SourceItem
  | { kind: 'coin'; key: string; coin: SourcedCoin }
  | { kind: 'more'; key: string; source: SourceItem };

/** A miner's thousands of coins would otherwise bury the next source. */
const SHOWN_AT_FIRST = 5;

/** Newest first. `unfolded` are the keys of the sources that show all their coins. */
export function listCoins(
  coins: readonly SourcedCoin[],
  unfolded: ReadonlySet<string>,
): CoinItem[] {
  const items: CoinItem[] = [];
  for (const [sources, group] of groupBySources([...coins].reverse())) {
    const key = [...sources].join();
    const total = sumAtomic(group.map(({ amount }) => amount));
    const source: SourceItem = { kind: 'source', key, sources, coins: group, total };
    const isFolded = group.length > SHOWN_AT_FIRST + 1 && !unfolded.has(key);
    items.push(source);
    (isFolded ? group.slice(0, SHOWN_AT_FIRST) : group).forEach((coin, position) =>
      items.push({ kind: 'coin', key: coin.keyImage ?? `${coin.txid}/${position}`, coin }),
    );
    if (isFolded) items.push({ kind: 'more', key: `more ${key}`, source });
  }
  return items;
}
