import { atomicText } from '../../../../src/monero/amount';
import type { ChainChanges, ChainTransaction } from '../../../../src/monero/ledger/facts';
import { linkKeyOf } from './createMemoryLinkCalls';
import type { FakeNode } from './FakeNode';
import type { MemoryWallet } from './MemoryWallet';

/** What the wallet saw at its last sync, in the chain's order and then the pool's. */
export function transactionsOf(node: FakeNode, wallet: MemoryWallet): ChainTransaction[] {
  const owned = new Map<string, { keyImage: string; amount: `${bigint}`; account: number }>();
  const watched = new Set(wallet.watched);
  const inOrder = [...wallet.seen].sort((a, b) => (a.height ?? 1e9) - (b.height ?? 1e9));
  return inOrder.flatMap(({ txid, height, timestamp, fee, keyImages, outputs, unlockTime }) => {
    const coins = outputs.flatMap(({ address, amount, keyImage }) => {
      const { primary, account = 0, index = 0 } = node.owners.get(address) ?? {};
      if (primary !== wallet.address) return [];
      if (height !== null) owned.set(keyImage, { keyImage, amount: atomicText(amount), account });
      return {
        keyImage,
        amount: atomicText(amount),
        account,
        index,
        ...(height !== null && { outputIndex: height }),
      };
    });
    const spends = keyImages.flatMap((keyImage) => owned.get(keyImage) ?? []);
    const linkSpends = keyImages.filter((keyImage) => watched.has(keyImage));
    const [id] = keyImages;
    const linkAddress = id !== undefined && spends.length > 0 && linkKeyOf(wallet, id).address;
    const funded = outputs.find(({ address }) => address === linkAddress);
    if (funded) watched.add(funded.keyImage);
    if (coins.length + spends.length + linkSpends.length === 0) return [];
    return {
      ...{ txid, height, timestamp, fee: atomicText(fee), coins },
      ...(spends.length > 0 && { spends }),
      ...(linkSpends.length > 0 && { linkSpends }),
      ...(unlockTime && { unlockTime }),
      ...(id &&
        funded && { link: { id, keyImage: funded.keyImage, amount: atomicText(funded.amount) } }),
    };
  });
}

/** Its cursor is the whole list that the reader has. */
export function readMemoryChanges(
  node: FakeNode,
  wallet: MemoryWallet,
  after: string | null | undefined,
  isUnlocked: boolean,
): ChainChanges {
  const keyed = (wallet.keyed ??= new Set());
  const found = transactionsOf(node, wallet);
  if (isUnlocked) for (const { txid } of found) keyed.add(txid);
  const all = found.map((it) =>
    keyed.has(it.txid)
      ? it
      : { ...it, coins: it.coins.map((coin) => ({ ...coin, keyImage: null })) },
  );
  const confirmed = all.filter(({ height }) => height !== null);
  const marks = confirmed.map(
    ({ txid, height }) => `${txid}@${height}${keyed.has(txid) ? '' : '?'}`,
  );
  const known = after?.split(',') ?? [];
  const firstNew = marks.findIndex((mark, position) => mark !== known[position]);
  const kept = firstNew < 0 ? marks.length : firstNew;
  return {
    cursor: marks.join(),
    height: wallet.height,
    kept,
    added: confirmed.slice(kept),
    pool: all.filter(({ height }) => height === null),
    hasKeyImages: all.every(({ txid }) => keyed.has(txid)),
  };
}
