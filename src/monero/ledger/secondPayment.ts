// Someone who saw a payment fail will try again from Send, and other coins would then pay twice.
import { confirmationsOf, DEEPEST_REORG, UNLOCK_CONFIRMATIONS } from '../chain';
import { dnsNameOf } from '../openAlias/alias';
import { WalletError } from '../WalletError';
import type { ChainTransaction } from './facts';
import { isOutgoing, isToItself, keyImagesOf, payingAttempt, type PaymentIntent } from './Payment';
import {
  awaitsSignature,
  inputsOf,
  isDropped,
  isGivenUp,
  isUnseen,
  type TrackedPayment,
} from './paymentState';
import type { WalletView } from './view';

type Asked = PaymentIntent['recipients'][number];

/** A payment to the same payee that the user may take for failed. */
interface Earlier extends TrackedPayment {
  /** Of the block that decided it. */
  confirmations: number;
  /** Another transaction took its inputs, and a reorg could still give them back. */
  couldReturn: boolean;
  isAboutTheSameAmount: boolean;
}

/** Within a tenth, since a sum in fiat comes to another amount whenever the price moves. */
function isAboutTheSame({ amount: earlier }: Asked, { amount: later }: Asked): boolean {
  if (earlier === 'max' || later === 'max') return earlier === later;
  const margin = BigInt(earlier) / 10n;
  return BigInt(later) >= BigInt(earlier) - margin && BigInt(later) <= BigInt(earlier) + margin;
}

type Intent = Omit<PaymentIntent, 'account'>;

const movesEverything = ({ kind, recipients }: Intent) =>
  kind === 'transfer' && recipients[0]?.amount === 'max';

function earlierPayments(views: readonly WalletView[], intent: Intent): Earlier[] {
  const { kind, walletId, targetWalletId } = intent;
  // Nobody has a link before it is ready, and a sweep spends the same coin each time.
  if (kind !== 'normal' && kind !== 'transfer') return [];
  // A sweep back to the wallet pays nobody.
  if (isToItself(intent) && intent.recipients[0]?.amount === 'max') return [];
  return views.flatMap(({ payments, facts }) =>
    payments.flatMap((tracked) => {
      const { payment, state } = tracked;
      const isGood = state.status === 'pending' || state.status === 'confirmed';
      if ((isGood && !payment.wasInDoubt) || !isOutgoing(payment)) return [];
      // The parts of one Review await their signatures together.
      const isSameSeries = !!intent.series && payment.intent.series?.id === intent.series.id;
      if (isSameSeries && awaitsSignature(state)) return [];
      // Everything cannot be moved twice.
      if (isDropped(state) && [intent, payment.intent].some(movesEverything)) return [];
      const isSameTransfer =
        targetWalletId !== undefined &&
        payment.intent.targetWalletId === targetWalletId &&
        payment.intent.walletId === walletId;
      const pairs = payment.intent.recipients.flatMap((then) =>
        intent.recipients
          .filter(
            ({ address, alias }) =>
              isSameTransfer ||
              address === then.address ||
              (!!alias && dnsNameOf(alias) === dnsNameOf(then.alias ?? '')),
          )
          .map((now) => !payment.intent.series && isAboutTheSame(then, now)),
      );
      if (pairs.length === 0) return [];
      const confirmations = confirmationsOf(
        'height' in state ? state.height : null,
        facts.head.height,
      );
      const couldReturn = state.status === 'notPaid' && !isGivenUp(state, facts.head.height);
      return { ...tracked, confirmations, couldReturn, isAboutTheSameAmount: pairs.includes(true) };
    }),
  );
}

export function paymentReplaced(needed = DEEPEST_REORG + 1): WalletError {
  return new WalletError('paymentReplaced', { needed });
}

/** Why a payment that spends no coin of some tie is refused. */
export function notTied(view: WalletView, intent: Intent): WalletError {
  const isAfterDrop = earlierPayments([view], intent).some(({ state }) => isDropped(state));
  return isAfterDrop ? new WalletError('paymentDropped') : paymentReplaced();
}

export function safetyMoveUnderWay(): WalletError {
  return new WalletError('safetyMoveUnderWay', { needed: DEEPEST_REORG + 1 });
}

/** `views` are those of all wallets. Throws while the payment could be a second one. */
export function refuseSecondPayment(views: readonly WalletView[], intent: Intent): void {
  const lostPayment = views.find(({ walletId }) => walletId === intent.walletId)?.lostPayment;
  const leavesWallet = isOutgoing({ intent }) && !isToItself(intent);
  if (lostPayment && leavesWallet) {
    throw lostPayment.isMoved ? safetyMoveUnderWay() : new WalletError('paymentRecordLost');
  }

  const earlier = earlierPayments(views, intent);
  if (earlier.some(({ state }) => isUnseen(state))) throw new WalletError('paymentUnsettled');
  const replaced = earlier.filter((it) => it.state.status === 'cancelling' || it.couldReturn);
  // Only the coins of its own wallet can be tied to it.
  const foreign = replaced.find(({ payment }) => payment.intent.walletId !== intent.walletId);
  if (foreign)
    throw isDropped(foreign.state) ? new WalletError('paymentDropped') : paymentReplaced();
  // A dropped payment has left its coins free, so the new one can be tied to it at once.
  const isYoung = ({ confirmations, state }: Earlier) =>
    confirmations < UNLOCK_CONFIRMATIONS && !isDropped(state);
  if (replaced.some(isYoung)) throw paymentReplaced(UNLOCK_CONFIRMATIONS);
  if (
    earlier.some((it) => it.state.status !== 'notPaid' && isYoung(it) && it.isAboutTheSameAmount)
  ) {
    throw new WalletError('paymentWentThrough');
  }
}

/**
 * For each earlier payment that could return, the coins that no chain can spend beside it: its own
 * inputs, and whatever comes from a transaction that spends one. A payment that spends a coin of each
 * set is therefore safe from any reorg.
 */
export function tiesFor(
  view: WalletView,
  chain: readonly ChainTransaction[],
  intent: Intent,
): string[][] {
  return earlierPayments([view], intent)
    .filter(({ couldReturn }) => couldReturn)
    .map(({ payment }) => {
      const tied = new Set(keyImagesOf(payingAttempt(payment)));
      for (const transaction of chain) {
        if (!inputsOf(transaction).some((keyImage) => tied.has(keyImage))) continue;
        for (const { keyImage } of transaction.coins) if (keyImage) tied.add(keyImage);
      }
      return [...tied];
    });
}

export function keepsTies(keyImages: readonly string[], ties: readonly string[][] = []): boolean {
  return ties.every((tied) => tied.some((keyImage) => keyImages.includes(keyImage)));
}
