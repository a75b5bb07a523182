// A statement's lines. On each, the balance is the last one plus `received`, less `sent` and `fee`, and
// over a whole history it ends at the view's total.
import type { HistoryRow } from './rows';
import type { WalletView } from './view';

/** Milliseconds since 1970. `until` is the first moment that is left out. */
export interface Period {
  from: number;
  until: number;
}

export interface StatementLine {
  row: HistoryRow;
  /** Null for what the balance does not count: money on its way in, and a payment that is void. */
  moved: { received: bigint; sent: bigint; fee: bigint } | null;
  balance: bigint;
}

/** Oldest first. `confirmed` are all of the wallet's rows in blocks, in the chain's order. */
export function statementLines(
  confirmed: readonly HistoryRow[],
  { unminedRows, leaving }: Pick<WalletView, 'unminedRows' | 'leaving'>,
  { from, until }: Period,
): StatementLine[] {
  const lines: StatementLine[] = [];
  let balance = 0n;
  function add(row: HistoryRow, isCounted: boolean) {
    const effect = isCounted ? BigInt(row.effect) : 0n;
    balance += effect;
    if (row.time < from || row.time >= until) return;
    const fee = BigInt(row.fee);
    const net = effect + fee;
    const moved = { received: net > 0n ? net : 0n, sent: net < 0n ? -net : 0n, fee };
    lines.push({ row, moved: isCounted ? moved : null, balance });
  }

  for (const row of confirmed) add(row, true);
  const counted = new Set(leaving.map(({ txid }) => txid));
  for (const row of [...unminedRows].reverse()) add(row, counted.has(row.txid));
  return lines;
}
