// A backup is a moment of another phone, and much can have happened since: the payment was cancelled,
// or its bill was paid in another way. So an imported payment holds its coins and guards its recipient
// as any other does, and its bytes leave this phone only when the user asks for that.
import { confirmationsOf, DEEPEST_REORG } from '../chain';
import type { Losses } from '../ledger/facts';
import { isOutgoing, liveAttempt, type Payment, type Recipient } from '../ledger/Payment';
import type { WalletView } from '../ledger/view';
import { dnsNameOf } from '../openAlias/alias';
import { sameJson } from '../sameJson';

/** Once a payment is mined for good, its note says all that is left to say. */
export function paymentsToKeep({ payments, facts }: WalletView): Payment[] {
  return payments
    .filter(
      ({ state }) =>
        state.status !== 'confirmed' ||
        confirmationsOf(state.height, facts.head.height) <= DEEPEST_REORG,
    )
    .map(({ payment }) => payment);
}

export function payeesOf(recipients: readonly Omit<Recipient, 'amount'>[]): string[] {
  return recipients.flatMap(({ address, alias }) =>
    alias ? [address, dnsNameOf(alias)] : address,
  );
}

interface Surroundings {
  /** The payees of this phone's payments that the backup does not know of. */
  paidHere: ReadonlySet<string>;
  isHere(walletId?: string): boolean;
}

/** Those that are new or have changed. */
export function mergePayments(
  ours: readonly Payment[],
  theirs: readonly Payment[],
  { paidHere, isHere }: Surroundings,
): Payment[] {
  const known = new Map(ours.map((payment) => [payment.id, payment]));
  return theirs.flatMap((payment) => {
    const own = known.get(payment.id);
    if (!own) return adopted(payment, paidHere);
    const merged = joined(own, payment, isHere);
    return sameJson(merged, own) ? [] : merged;
  });
}

function adopted(payment: Payment, paidHere: Surroundings['paidHere']): Payment {
  const isPaidAnew =
    isOutgoing(payment) && payeesOf(payment.intent.recipients).some((it) => paidHere.has(it));
  return asImported({
    ...payment,
    awaitsScan: true,
    ...(isPaidAnew && { wasPaidAnew: true }),
    // The backup cannot say how much of a transfer in several transactions has gone since.
    ...(payment.intent.series && { isRestDropped: true }),
  });
}

function joined(ours: Payment, theirs: Payment, isHere: Surroundings['isHere']): Payment {
  const { targetWalletId } = theirs.intent;
  const findsTarget = isHere(targetWalletId) && !isHere(ours.intent.targetWalletId);
  const payment: Payment = {
    ...ours,
    intent: findsTarget ? { ...ours.intent, targetWalletId } : ours.intent,
    wasInDoubt: ours.wasInDoubt || theirs.wasInDoubt,
    wasGivenUp: ours.wasGivenUp ?? theirs.wasGivenUp,
    wasPaidAnew: ours.wasPaidAnew ?? theirs.wasPaidAnew,
  };

  const isIn = ({ attempts }: Payment, txid: string) => attempts.some((it) => it.txid === txid);
  const unknown = theirs.attempts.filter(({ txid }) => !isIn(ours, txid));
  if (unknown.length === 0) return payment;
  // Where both phones have tried again, this one's attempt stays the newest.
  const attempts = [
    ...ours.attempts.filter(({ txid }) => isIn(theirs, txid)),
    ...unknown,
    ...ours.attempts.filter(({ txid }) => !isIn(theirs, txid)),
  ] as Payment['attempts'];
  return asImported({ ...payment, attempts });
}

/** A cancellation or a claim pays only the wallet itself, so it goes on as it was. */
function asImported(payment: Payment): Payment {
  const paysOthers = isOutgoing(payment) && !liveAttempt(payment)?.cancels;
  return { ...payment, isImported: true, ...(paysOthers && { isPaused: true }) };
}

/** A payment whose record the other phone lost can still be mined. Undefined if nothing changes. */
export function mergeLosses(ours: Losses, theirs: Losses['payments']): Losses | undefined {
  if (!theirs || ours.payments?.suspects === null) return undefined;
  if (!ours.payments) return { ...ours, payments: theirs };
  const suspects = [...new Set([...ours.payments.suspects, ...(theirs.suspects ?? [])])];
  return suspects.length > ours.payments.suspects.length
    ? { ...ours, payments: { suspects } }
    : undefined;
}
