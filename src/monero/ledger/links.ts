import { type AtomicText, atomicText } from '../amount';
import { confirmationsOf, UNLOCK_CONFIRMATIONS } from '../chain';
import type { ChainTransaction, WalletFacts } from './facts';
import { amountOf, withoutClaimFee } from './Payment';
import { doubtOf, isOpen, type TrackedPayment } from './paymentState';

type LinkState =
  /**
   * `reclaimUnsure`: its reclaim is "checking", and may be signed anew.
   * `unfunded`: its payment was not paid.
   */
  | { state: 'funding' | 'ready' | 'reclaiming' | 'reclaimUnsure' | 'unfunded'; spentBy: null }
  | { state: 'claimed' | 'reclaimed'; spentBy: Pick<ChainTransaction, 'txid' | 'height'> };

/** A link that the wallet made. */
export type PaymentLink = LinkState & {
  /** The key image that its secret comes from. */
  id: string;
  /** Of its funding. */
  txid: string;
  height: number | null;
  /** Up to ten. */
  confirmations: number;
  amount: AtomicText;
  /** Its coin holds this beside the amount. */
  claimFee: AtomicText;
  /** Its funding is in no block and in no pool, and History has the ways out. */
  doubt?: 'checking' | 'cancelling';
  memo: string;
  createdAt: number;
  reclaimWanted: boolean;
};

/** Whether its money is still out, or on its way out. */
export function isOutstanding({ state }: PaymentLink): boolean {
  return state !== 'claimed' && state !== 'reclaimed' && state !== 'unfunded';
}

/** Newest first. */
export function linksOf(
  { head, digest, notes }: WalletFacts,
  payments: readonly TrackedPayment[],
): PaymentLink[] {
  const seen = digest.transactions.concat(head.pool);
  const spenders = new Map<string | undefined, ChainTransaction>();
  for (const transaction of seen) {
    for (const keyImage of transaction.linkSpends ?? []) {
      if (!spenders.has(keyImage)) spenders.set(keyImage, transaction);
    }
  }
  const reclaims = new Map(
    payments
      .filter(({ payment, state }) => payment.intent.kind === 'reclaim' && isOpen(state))
      .map(({ payment, state }) => [payment.intent.linkId, state]),
  );

  const fundings = new Map<string, Funding>();
  for (const { txid, height, timestamp, link, claimFee } of seen) {
    if (!link) continue;
    const held = BigInt(link.amount);
    const amount = withoutClaimFee(held, claimFee);
    fundings.set(txid, { ...link, txid, height, held, amount, createdAt: timestamp * 1000 });
  }
  for (const { payment, state } of payments) {
    const { id: txid, intent, createdAt, attempts } = payment;
    if (intent.kind !== 'link' || intent.linkId === undefined) continue;
    const held = amountOf(attempts[0]);
    const amount = withoutClaimFee(held, intent.claimFee);
    const found = fundings.get(txid) ?? { id: intent.linkId, txid, height: null };
    fundings.set(txid, { ...found, held, amount, createdAt, status: state.status });
  }

  function stateOf({ id, keyImage, status }: Funding, confirmations: number): LinkState {
    const spender = spenders.get(keyImage);
    if (spender) {
      const state = spender.coins.length > 0 ? 'reclaimed' : 'claimed';
      return { state, spentBy: { txid: spender.txid, height: spender.height } };
    }
    if (status === 'notPaid') return { state: 'unfunded', spentBy: null };
    const reclaim = reclaims.get(id);
    if (reclaim) return { state: doubtOf(reclaim) ? 'reclaimUnsure' : 'reclaiming', spentBy: null };
    return { state: confirmations < UNLOCK_CONFIRMATIONS ? 'funding' : 'ready', spentBy: null };
  }

  return [...fundings.values()]
    .map((funding) => {
      const { id, txid, height, held, status } = funding;
      const {
        memo = '',
        reclaimWanted = false,
        link: { amount, createdAt } = funding,
      } = notes[txid] ?? {};
      const confirmations = Math.min(confirmationsOf(height, head.height), UNLOCK_CONFIRMATIONS);
      const facts = { id, txid, height, confirmations, amount, memo, createdAt, reclaimWanted };
      const claimFee = atomicText(held - BigInt(amount));
      const doubt = status === 'checking' || status === 'cancelling' ? status : undefined;
      return { ...facts, claimFee, doubt, ...stateOf(funding, confirmations) };
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}

interface Funding extends Pick<PaymentLink, 'id' | 'txid' | 'height' | 'amount' | 'createdAt'> {
  /** Of the link's own coin, once the funding has been seen. */
  keyImage?: string;
  held: bigint;
  status?: TrackedPayment['state']['status'];
}
