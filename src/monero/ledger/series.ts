import { sumAtomic } from '../amount';
import { amountOf } from './Payment';
import type { TrackedPayment } from './paymentState';

/**
 * The newest transfer of everything, if it needed several transactions and not all were stored.
 * A later one to the same wallet takes its place.
 */
export function unfinishedTransferOf(payments: readonly TrackedPayment[]) {
  const first = payments.filter(({ payment }) => payment.intent.series?.asked).at(-1)?.payment;
  const series = first?.intent.series;
  if (!first || !series || first.isRestDropped) return undefined;
  const { targetWalletId } = first.intent;
  const sweeps = payments.filter(
    ({ payment: { intent, createdAt } }) =>
      createdAt >= first.createdAt &&
      intent.targetWalletId === targetWalletId &&
      intent.recipients[0]?.amount === 'max',
  );
  const isReplaced = sweeps.some(({ payment }) => payment.intent.series?.id !== series.id);
  if (isReplaced || sweeps.length >= series.count) return undefined;
  const gone = sweeps.filter(({ state }) => ['pending', 'confirmed'].includes(state.status));
  return {
    first,
    count: series.count,
    gone: gone.length,
    inDoubt: sweeps.filter(({ state }) => state.status === 'checking').length,
    /** How many coins the stored ones bring. */
    parts: sweeps.reduce((sum, { payment }) => sum + (payment.intent.parts ?? 1), 0),
    amount: sumAtomic(gone.map(({ state }) => amountOf(state.attempt))),
  };
}
