import { BLOCK_SECONDS, UNLOCK_CONFIRMATIONS } from '../chain';
import type { ChainHead, ChainTransaction, Coin } from './facts';

/** From here on, Monero reads an unlock time as seconds since 1970. */
const FIRST_TIMESTAMP = 500_000_000;

/** The wait of a mined reward. Only a sender's time lock makes a longer one. */
const LONGEST_USUAL_WAIT = 60;

const NEVER_MS = 100 * 365 * 86_400_000;

type Locked = Pick<ChainTransaction, 'height' | 'timestamp' | 'unlockTime'>;
type Present = Pick<ChainHead, 'height' | 'asOf'>;

export interface OwnedCoin extends Coin {
  txid: string;
  height: number | null;
  /** Seconds since 1970. */
  timestamp: number;
  unlockHeight: number;
}

/** A coin of a watch-only wallet that may have been spent. */
export function isUnseenCoin({ keyImage, height }: OwnedCoin): boolean {
  return keyImage === null && height !== null;
}

export function isLockedByTime({ unlockTime = 0 }: Locked): boolean {
  return unlockTime >= FIRST_TIMESTAMP;
}

const secondsNow = ({ timestamp }: Locked, { asOf }: Present) =>
  Math.max(timestamp, (asOf ?? 0) / 1000);

/**
 * The chain height from which a transaction's coins can be spent. One that is not mined is taken to
 * be in the next block, and a lock that names a time becomes an estimate.
 */
export function unlockHeightOf(transaction: Locked, present: Present): number {
  const { height, unlockTime = 0 } = transaction;
  const aged = (height ?? present.height) + UNLOCK_CONFIRMATIONS;
  if (!isLockedByTime(transaction)) return Math.max(aged, unlockTime);
  const blocksLeft = Math.ceil((unlockTime - secondsNow(transaction, present)) / BLOCK_SECONDS);
  return blocksLeft > 0 ? Math.max(aged, present.height + blocksLeft) : aged;
}

export function isFarOff(unlockHeight: number, { height }: Present): boolean {
  return unlockHeight - height > LONGEST_USUAL_WAIT;
}

/** For a lock that is far off: about when it ends, or null for never. Otherwise undefined. */
export function timeLockOf(transaction: Locked, present: Present): number | null | undefined {
  const unlockHeight = unlockHeightOf(transaction, present);
  if (!isFarOff(unlockHeight, present)) return undefined;
  const waitMs = (unlockHeight - present.height) * BLOCK_SECONDS * 1000;
  if (waitMs > NEVER_MS) return null;
  return isLockedByTime(transaction)
    ? (transaction.unlockTime ?? 0) * 1000
    : secondsNow(transaction, present) * 1000 + waitMs;
}

/** What a transaction adds to a wallet, or to one of its accounts. */
export function effectOf({ coins, spends = [] }: ChainTransaction, onlyAccount?: number): bigint {
  const counts = (account: number) => onlyAccount === undefined || account === onlyAccount;
  let effect = 0n;
  for (const { account, amount, replaces } of coins) {
    if (counts(account)) effect += replaces ? BigInt(amount) - BigInt(replaces) : BigInt(amount);
  }
  for (const { account, amount } of spends) if (counts(account)) effect -= BigInt(amount);
  return effect;
}

export function accountsOf({ coins, spends = [] }: ChainTransaction): Set<number> {
  return new Set([...coins, ...spends].map(({ account }) => account));
}

/** The coins that these transactions, in the chain's order, make and do not spend. */
export function unspentCoins(
  transactions: readonly ChainTransaction[],
  present: Present,
): OwnedCoin[] {
  const coins = new Map<string, OwnedCoin>();
  for (const transaction of transactions) {
    const { txid, height, timestamp, spends = [] } = transaction;
    for (const { keyImage } of spends) coins.delete(keyImage);
    const unlockHeight = unlockHeightOf(transaction, present);
    transaction.coins.forEach((coin, position) =>
      coins.set(coin.keyImage ?? `${txid}/${position}`, {
        ...coin,
        txid,
        height,
        timestamp,
        unlockHeight,
      }),
    );
  }
  return [...coins.values()];
}
