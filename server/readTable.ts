import { parse } from 'csv-parse/sync';
import { isCurrency } from '../src/monero/price';

export interface TableRow {
  line: number;
  time: string;
  currency: string;
  price: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADINGS = [['time', 'date', 'datetime', 'timestamp'], ['currency'], ['price']];
const HEADER_WITHIN_LINES = 30;

const NO_HEADER =
  'No header with the columns time, currency and price was found. Save the file as CSV with that first line.';

function readLines(
  file: Buffer,
  delimiter: string,
  onLine: (cells: string[], line: number) => void,
  extra: { to_line?: number; skip_records_with_error?: boolean } = {},
): void {
  parse(file, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    on_record(record: string[], { lines }) {
      const cells = record.map((cell) =>
        cell
          .replace(/\p{Cf}/gu, '')
          .replace(/\s+/g, ' ')
          .trim(),
      );
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0 && !cells[0]?.startsWith('# ')) onLine(cells, lines);
      return null;
    },
    ...extra,
  });
}

/** Where the time, the currency and the price stand, if this line is a header. */
function columnsOf(cells: string[]): number[] | undefined {
  const names = cells.map((cell) => cell.toLowerCase());
  if (!names.includes('currency')) return undefined;
  const found = HEADINGS.map((headings) => names.filter((name) => headings.includes(name)));
  if (found.some((matches) => matches.length === 0)) return undefined;
  const doubled = found.find((matches) => matches.length > 1);
  if (doubled)
    throw new Error(`The header has both “${doubled.join('” and “')}”. Keep one of them.`);
  return found.map(([name = '']) => names.indexOf(name));
}

const isBareRow = (cells: string[]) => isCurrency(cells[1]?.toUpperCase() ?? '');

/** The delimiter is the one under which a header shows, or else a first row that needs none. */
function findLayout(file: Buffer): { delimiter: string; hasHeader: boolean } {
  for (const delimiter of DELIMITERS) {
    const lines: string[][] = [];
    const start = { to_line: HEADER_WITHIN_LINES, skip_records_with_error: true };
    readLines(file, delimiter, (cells) => lines.push(cells), start);
    const telling = lines.find((cells) => columnsOf(cells) || isBareRow(cells));
    if (telling) return { delimiter, hasHeader: columnsOf(telling) !== undefined };
  }
  throw new Error(NO_HEADER);
}

/** Hands over each row as text. Titles, comments, empty lines, repeated headers and other columns are left out. */
export function readTable(file: Buffer, onRow: (row: TableRow, delimiter: string) => void): void {
  const { delimiter, hasHeader } = findLayout(file);
  let layout = hasHeader ? undefined : { columns: [0, 1, 2], width: 3 };
  readLines(file, delimiter, (cells, line) => {
    const columns = columnsOf(cells);
    if (columns) layout = { columns, width: cells.length };
    if (columns || !layout) return;
    if (cells.length > layout.width) {
      throw new Error(
        `Line ${line}: it has ${cells.length} cells, where ${layout.width} are expected. Put a price that holds “${delimiter}” in quotes.`,
      );
    }
    const [time = '', currency = '', price = ''] = layout.columns.map((column) => cells[column]);
    onRow({ line, time, currency, price }, delimiter);
  });
}
