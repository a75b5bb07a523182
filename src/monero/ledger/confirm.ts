import { WalletError } from '../WalletError';
import type { ChangeSet } from './changes';
import type { ChainTransaction } from './facts';
import {
  type Attempt,
  isOutgoing,
  keyImagesOf,
  newestAttempt,
  type Payment,
  type PaymentIntent,
  UNANSWERED,
  withoutRequests,
} from './Payment';
import { inputsOf, isOpen, isUnseen, notInDoubt } from './paymentState';
import { noteOfAttempt } from './rows';
import { refuseSecondPayment } from './secondPayment';
import type { WalletView } from './view';

export interface Confirmation {
  intent: PaymentIntent;
  attempt: Attempt;
  /** The payment that this pays again or cancels. */
  replaces?: string;
}

/** What Confirm stores. The ledger may have moved since Review, so this checks it once more. */
export function confirmationChanges(
  view: WalletView,
  chain: readonly ChainTransaction[],
  allViews: readonly WalletView[],
  confirmation: Confirmation,
  now: number,
): ChangeSet & { payment: Payment } {
  const { intent, attempt, replaces } = confirmation;
  const payment =
    replaces === undefined
      ? newPayment(view, allViews, confirmation, now)
      : withAttempt(view, replaces, attempt);
  const inputs = new Set(keyImagesOf(attempt));
  if (chain.some((it) => inputsOf(it).some((keyImage) => inputs.has(keyImage)))) {
    throw new WalletError(isOutgoing(payment) ? 'paymentOutdated' : 'linkUsed');
  }
  const note = noteOfAttempt({ payment, memo: intent.memo }, attempt);
  return { payment, notes: { [attempt.txid]: note } };
}

function newPayment(
  { payments, facts }: WalletView,
  allViews: readonly WalletView[],
  { intent, attempt }: Confirmation,
  now: number,
): Payment {
  if (isOutgoing({ intent })) refuseSecondPayment(allViews, intent);
  const held = new Set(
    payments.flatMap(({ payment, state }) =>
      isOpen(state) ? keyImagesOf(payment.attempts[0]) : [],
    ),
  );
  if (keyImagesOf(attempt).some((keyImage) => held.has(keyImage))) {
    throw new WalletError('paymentOutdated');
  }
  // Rows are ordered by this time, whatever the clock has done since the last payment.
  const createdAt = Math.max(now, (facts.payments.at(-1)?.createdAt ?? 0) + 1);
  const { height } = facts.head;
  return { id: attempt.txid, intent, createdAt, height, attempts: [attempt], ...UNANSWERED };
}

function withAttempt({ payments }: WalletView, id: string, attempt: Attempt): Payment {
  const earlier = payments.find(({ payment }) => payment.id === id);
  if (!earlier || !isUnseen(earlier.state)) throw notInDoubt(earlier?.state);
  const { payment } = earlier;
  const inputs = keyImagesOf(newestAttempt(payment));
  if (!keyImagesOf(attempt).every((keyImage) => inputs.includes(keyImage))) {
    throw new WalletError('paymentOutdated');
  }
  // A request may be dropped, and the payment must then be as it was: paused, for example.
  const state = attempt.unsigned ? {} : UNANSWERED;
  return { ...payment, ...state, attempts: [...withoutRequests(payment).attempts, attempt] };
}
