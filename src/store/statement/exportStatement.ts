import { indexKey } from '../../monero/ledger/addressBook';
import { hasRow } from '../../monero/ledger/digest';
import { chainRow, type HistoryRow } from '../../monero/ledger/rows';
import { type Period, statementLines } from '../../monero/ledger/statement';
import { type Problem, toProblem, WalletError } from '../../monero/WalletError';
import { readLedger } from '../ledger/changeLedger';
import { fetchDailyPrices } from '../prices/dailyPrices';
import { selectBackendUrl, selectCurrency } from '../prices/priceSelectors';
import { selectSubaddresses } from '../receive/receiveSelectors';
import { withoutLeaving } from '../security/leaving';
import type { AppThunk } from '../types';
import { type StatementWords, writeStatement } from './statementCsv';

export interface StatementOutcome {
  rows: number;
  /** Of a statement with fiat values, the rows that have none. */
  unpriced: number;
  /** Why none has one. */
  priceProblem?: Problem;
}

const readLines = (walletId: string, period: Period) =>
  readLedger(walletId, async (view, records) => {
    if (view.facts.head.awaitsEngine) throw new WalletError('notSynced');
    // Without key images, change would stand there as income.
    if (view.balance.unseen > 0n) throw new WalletError('fundsUnseen');
    const chain = (await records.readChain(0, view.facts.head.count)).filter(hasRow);
    const noteOf = await records.readNotes(chain.map(({ txid }) => txid));
    const confirmed = chain.map((transaction) => chainRow(transaction, noteOf(transaction.txid)));
    return statementLines(confirmed, view, period);
  });

/** Hands the file to the share sheet. A price server that fails only leaves the values empty. */
export const exportStatement =
  (
    walletId: string,
    period: Period,
    words: Omit<StatementWords, 'labelOf'>,
  ): AppThunk<Promise<StatementOutcome>> =>
  async (dispatch, getState, { files, config }) => {
    const lines = await dispatch(readLines(walletId, period));
    if (lines.length === 0) throw new WalletError('statementEmpty');

    const currency = selectCurrency(getState());
    let priceProblem: Problem | undefined;
    // The years follow the period, and not the rows, which are none of the server's business.
    const priceOn = selectBackendUrl(getState(), config)
      ? await dispatch(fetchDailyPrices(currency, period)).catch((error: unknown) => {
          priceProblem = toProblem(error);
          return () => undefined;
        })
      : null;

    const labels = new Map(
      selectSubaddresses(getState(), walletId).map((entry) => [indexKey(entry), entry.label]),
    );
    const labelOf = ({ subaddresses }: HistoryRow) =>
      subaddresses.flatMap((paid) => labels.get(indexKey(paid)) || []).join(', ');
    const bytes = writeStatement(lines, { ...words, labelOf }, priceOn && { currency, priceOn });
    // The prices can take a while, and the share sheet would stand above the lock.
    if (getState().security.locked) throw new WalletError('walletLocked');
    await dispatch(
      withoutLeaving(files.share({ name: 'statement.csv', mimeType: 'text/csv', bytes })),
    );
    const unpriced = priceOn ? lines.filter(({ row }) => !priceOn(row.time)).length : 0;
    return { rows: lines.length, unpriced, priceProblem };
  };
