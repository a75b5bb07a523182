import { atomic, type AtomicText, formatXmr } from '../../monero/amount';
import type { HistoryRow } from '../../monero/ledger/rows';
import type { StatementLine } from '../../monero/ledger/statement';
import { centsOf, centsText, type Currency, type Price, priceText } from '../../monero/price';
import type { DecimalMark } from '../../monero/typedNumber';
import { csvFile, textCell } from '../../utils/csv';

export interface StatementWords {
  /** The region's. A spreadsheet that writes decimal commas parts its cells with semicolons. */
  decimalMark: DecimalMark;
  nameOf(row: HistoryRow): string | undefined;
  /** Of the wallet's addresses that the row pays. */
  labelOf(row: HistoryRow): string;
}

export interface StatementPrices {
  currency: Currency;
  priceOn(time: number): Price | undefined;
}

// prettier-ignore
const COLUMNS = [
  'time_utc', 'type', 'status', 'own_wallets', 'amount', 'received', 'sent', 'fee', 'balance',
  'counterparty', 'address', 'label', 'memo', 'txid', 'block',
];

function typeOf({ kind, direction }: HistoryRow): string {
  if (kind === 'transfer') return `transfer ${direction}`;
  if (kind === 'normal') return direction === 'in' ? 'received' : 'sent';
  return kind;
}

/** A transfer that its other wallet has seen mined is still on its way to this one. */
function statusOf({ row: { status }, moved }: StatementLine): string {
  if (status === 'notPaid') return 'not paid';
  return status === 'confirmed' && !moved ? 'pending' : status;
}

/** No figure has a sign, since a cell that begins with one can be taken for a formula. */
export function writeStatement(
  lines: readonly StatementLine[],
  { decimalMark, nameOf, labelOf }: StatementWords,
  prices: StatementPrices | null,
): Uint8Array {
  const delimiter = decimalMark === ',' ? ';' : ',';
  const local = (digits: string) => (decimalMark === '.' ? digits : digits.replace('.', ','));
  const xmr = (value: bigint | AtomicText) =>
    value === 0n ? '0' : local(formatXmr(atomic(value)));
  const text = (typed = '') => textCell(typed, delimiter);

  function fiatCells({ time, amount }: HistoryRow): string[] {
    const price = prices?.priceOn(time);
    return price ? [local(priceText(price)), local(centsText(centsOf(amount, price)))] : ['', ''];
  }

  const rows = lines.map((line) => {
    const { row, moved, balance } = line;
    const time = new Date(row.time).toISOString();
    const cells = [
      `${time.slice(0, 10)} ${time.slice(11, 19)}`,
      typeOf(row),
      statusOf(line),
      row.kind === 'transfer' || row.kind === 'move' ? 'yes' : '',
      xmr(row.amount),
      moved ? xmr(moved.received) : '',
      moved ? xmr(moved.sent) : '',
      moved ? xmr(moved.fee) : '',
      xmr(balance),
      text(nameOf(row)),
      text(row.recipients.map(({ address }) => address).join(' ')),
      text(labelOf(row)),
      text(row.memo),
      row.txid,
      row.height ?? '',
    ];
    return (prices ? cells.concat(fiatCells(row)) : cells).join(delimiter);
  });
  const fiatColumns = prices ? [`price_${prices.currency}`, `value_${prices.currency}`] : [];
  return csvFile([[...COLUMNS, ...fiatColumns].join(delimiter)].concat(rows));
}
