import { awaitedAttempt } from '../ledger/balanceOf';
import type { Ledger } from '../ledger/Ledger';
import { selectLedger } from '../ledger/ledgerSelectors';
import { type Attempt, isOutgoing, type Payment, wasPaid } from '../payments/Payment';
import { selectPayments } from '../payments/paymentSelectors';
import type { AppThunk } from '../types';
import { chainRow, type HistoryRow, paymentRow } from './HistoryRow';
import { historyChanged } from './historySlice';
import { readNotes } from './notes';
import { readTransactions } from './pages';

const RECENT_COUNT = 5;

/** A wallet's rows, newest first: its scanned transactions, and our payments that those do not show. */
export const readHistory =
  (walletId: string, limit = Infinity): AppThunk<Promise<HistoryRow[]>> =>
  async (_dispatch, getState, services) => {
    const ledger = selectLedger(getState(), walletId);
    const payments = selectPayments(getState());
    const count = ledger.transactionCount;
    const confirmed = await readTransactions(services, walletId, Math.max(count - limit, 0), count);

    const pooled = new Set(ledger.pool.map(({ txid }) => txid));
    const unscanned = payments.flatMap((payment) => {
      const shown = unscannedAttempt(payment, walletId, ledger);
      const isInPool = payment.attempts.some(({ txid, cancels }) => !cancels && pooled.has(txid));
      return shown && !isInPool ? { payment, ...shown } : [];
    });
    const noteOf = await readNotes(services, walletId, [
      ...confirmed.map(({ txid }) => txid),
      ...pooled,
      ...unscanned.map(({ attempt }) => attempt.txid),
    ]);

    const confirmedRows = confirmed
      .map((transaction) => chainRow(transaction, noteOf(transaction.txid)))
      .reverse();
    // A transfer's target can scan a block before its source has settled.
    const scanned = new Set(unscanned.length > 0 ? confirmed.map(({ txid }) => txid) : []);
    const otherRows = [
      ...ledger.pool.map((transaction) => chainRow(transaction, noteOf(transaction.txid))),
      ...unscanned
        .filter(
          ({ payment }) => !payment.attempts.some((it) => !it.cancels && scanned.has(it.txid)),
        )
        .map(({ payment, attempt, direction }) =>
          paymentRow(payment, attempt, direction, noteOf(attempt.txid)),
        ),
    ].sort((first, second) => second.time - first.time);
    return mergeRows(otherRows, confirmedRows).slice(0, limit);
  };

export const refreshHistory =
  (walletId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const recent = await dispatch(readHistory(walletId, RECENT_COUNT));
    dispatch(historyChanged({ walletId, recent }));
  };

function unscannedAttempt(
  payment: Payment,
  walletId: string,
  ledger: Ledger,
): { attempt: Attempt; direction: HistoryRow['direction'] } | null {
  const paying = payment.attempts.filter(({ cancels }) => !cancels);
  const newest = paying.at(-1) ?? payment.attempts[0];
  if (payment.intent.walletId === walletId && !wasPaid(payment)) {
    return { attempt: newest, direction: isOutgoing(payment) ? 'out' : 'in' };
  }
  const attempt = awaitedAttempt(payment, walletId, ledger);
  return attempt && { attempt, direction: 'in' };
}

/** Whatever is still under way stands first. A dropped payment takes its place by time. */
function mergeRows(others: HistoryRow[], confirmed: HistoryRow[]): HistoryRow[] {
  for (const row of others.filter(({ status }) => status === 'dropped')) {
    const position = confirmed.findIndex(({ time }) => time <= row.time);
    confirmed.splice(position < 0 ? confirmed.length : position, 0, row);
  }
  return others.filter(({ status }) => status !== 'dropped').concat(confirmed);
}
