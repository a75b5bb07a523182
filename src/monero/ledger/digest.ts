// A wallet may have 100,000 transactions, and the view needs few of them. A digest is those few and
// the sums of the rest. It is a cache: the view of a digest equals the view of the whole chain.
//
// It can take in new transactions and a greater height. After any other change, or for a new payment
// or frozen coin, it must be made again from the whole chain.
import { atomicText } from '../amount';
import { highestPaidAfter } from './addressBook';
import { extendSeries } from './balanceSeries';
import { isFrozen } from './choices';
import { accountsOf, effectOf, isLockedByTime, unlockHeightOf } from './coins';
import type { ChainTransaction, Digest, WalletFacts } from './facts';
import { keyImagesOf, type Payment } from './Payment';

/** How many rows Home shows. */
export const RECENT_COUNT = 5;

/** A spend of a link by someone else is a fact of the wallet's, and no row of its history. */
export function hasRow({ coins, spends }: ChainTransaction): boolean {
  return coins.length > 0 || spends !== undefined;
}

export function newestWithRows(transactions: readonly ChainTransaction[], count: number) {
  const newest: ChainTransaction[] = [];
  for (let position = transactions.length - 1; newest.length < count; position--) {
    const transaction = transactions[position];
    if (!transaction) break;
    if (hasRow(transaction)) newest.push(transaction);
  }
  return newest;
}

/** `transfersIn` are other wallets' payments to this one. */
export function extendDigest(
  digest: Digest,
  added: readonly ChainTransaction[],
  { head, payments, losses, choices }: Omit<WalletFacts, 'digest'>,
  transfersIn: readonly Payment[],
): Digest {
  const candidates = digest.transactions.concat(added);
  const txids = new Set([
    ...[...payments, ...transfersIn].flatMap(({ attempts }) => attempts.map(({ txid }) => txid)),
    ...newestWithRows(candidates, RECENT_COUNT).map(({ txid }) => txid),
  ]);
  const keyImages = new Set<string | null>([
    ...payments.flatMap(({ attempts }) => keyImagesOf(attempts[0])),
    ...(losses.payments?.suspects ?? []),
    // These lock again if the phone's clock goes back.
    ...candidates.filter(isLockedByTime).flatMap(({ coins }) => coins.map((it) => it.keyImage)),
  ]);
  const isWanted = (coin: { keyImage: string | null }) =>
    keyImages.has(coin.keyImage) || isFrozen(choices, coin);

  const transactions: ChainTransaction[] = [];
  const rest = new Map(Object.entries(digest.rest).map(([key, sum]) => [+key, BigInt(sum)]));
  for (const transaction of candidates) {
    const { txid, coins, spends, link, linkSpends } = transaction;
    const isNeeded =
      txids.has(txid) ||
      link !== undefined ||
      linkSpends !== undefined ||
      unlockHeightOf(transaction, head) > head.height ||
      coins.some((coin) => isWanted(coin) || coin.replaces) ||
      spends?.some(isWanted);
    if (isNeeded) transactions.push(transaction);
    else {
      for (const account of accountsOf(transaction)) {
        rest.set(account, (rest.get(account) ?? 0n) + effectOf(transaction, account));
      }
    }
  }

  const unseen = { ...digest.unseen };
  for (const { keyImage, account, amount, replaces = '0' } of added.flatMap(({ coins }) => coins)) {
    if (keyImage !== null) continue;
    unseen[account] = atomicText(BigInt(unseen[account] ?? 0) + BigInt(amount) - BigInt(replaces));
  }
  return {
    transactions,
    unseen,
    rest: Object.fromEntries([...rest].map(([account, sum]) => [account, atomicText(sum)])),
    series: extendSeries(digest.series, added.filter(hasRow)),
    highestPaid: highestPaidAfter(digest.highestPaid, added),
    missesInputs: digest.missesInputs || added.some(({ missesInputs }) => missesInputs),
  };
}
