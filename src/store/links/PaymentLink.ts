import type { AtomicText } from '../../monero/amount';
import { UNLOCK_CONFIRMATIONS } from '../../monero/chain';
import type { FundedLink } from '../../services/engine/linkCalls';
import type { Collection } from '../../services/records/Records';
import { isChecking, isUnseen, newestAttempt, type Payment } from '../payments/Payment';

/** A link that one of our wallets made, as the chain last showed it. */
export interface PaymentLink extends Pick<FundedLink, 'txid' | 'height' | 'spentBy' | 'cameBack'> {
  /** The key image that its secret comes from. */
  id: string;
  walletId: string;
  /** Without the prepaid claim fee, unless the link was found from the seed. */
  amount: AtomicText;
  memo: string;
  createdAt: number;
  /** Of the funding, up to ten. */
  confirmations: number;
  /** The user asked for it back before it could be spent. */
  reclaimWanted: boolean;
}

/**
 * `reclaimUnsure`: its reclaim is "checking", and may be signed anew.
 * `unfunded`: its payment was cancelled, or another took its inputs.
 */
export type LinkState =
  'funding' | 'ready' | 'claimed' | 'reclaiming' | 'reclaimUnsure' | 'reclaimed' | 'unfunded';

export const LINKS: Collection<PaymentLink> = { name: 'links', version: 1 };

/** By link id, each sealed by the vault key. They stay for good, since a reorg can reopen a link. */
export const LINK_SECRETS: Collection<string> = { name: 'linkSecrets', version: 1 };

export function linkSecretId(linkId: string): string {
  return `linkSecret/${linkId}`;
}

/** `payments` are those of the link's wallet. */
export function linkStateOf(link: PaymentLink, payments: readonly Payment[]): LinkState {
  if (link.spentBy) return link.cameBack ? 'reclaimed' : 'claimed';
  const reclaim = payments.find(
    (payment) =>
      payment.intent.kind === 'reclaim' &&
      payment.intent.linkId === link.id &&
      (isUnseen(payment) || payment.seen !== null),
  );
  if (reclaim) return isChecking(reclaim) ? 'reclaimUnsure' : 'reclaiming';
  if (link.confirmations >= UNLOCK_CONFIRMATIONS) return 'ready';
  const funding = payments.find(({ id }) => id === link.txid);
  const isCancelled =
    funding && newestAttempt(funding).cancels && (funding.seen?.txid ?? link.txid) !== link.txid;
  return funding?.overtaken || isCancelled ? 'unfunded' : 'funding';
}

/** Whether its money is still out, or on its way out. */
export function isOpen(state: LinkState): boolean {
  return state !== 'claimed' && state !== 'reclaimed' && state !== 'unfunded';
}
