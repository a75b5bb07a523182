import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import type { Currency } from '../src/monero/price';
import { type Columns, columnsOfHeader, columnsOfRow } from './columns';

export interface TableRow {
  line: number;
  time: string;
  currency: string;
  price: string;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 30;
/** A comment, or Excel's line that names the delimiter. */
const NOTE = /^(# |sep=)/;
const CLOCK = /^\d{1,2}:\d\d/;

const NO_HEADER =
  'No header with a time or date and a price or close was found. Save the file as CSV with the first line time,currency,price.';
const NO_CURRENCY = 'The file names no currency. Give it like --currency EUR.';
const NOT_UTF8 = 'The file is not UTF-8 text. Save it as “CSV UTF-8”.';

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
      if (cells.length > 0 && !NOTE.test(cells[0] ?? '')) onLine(cells, lines);
      return null;
    },
    ...extra,
  });
}

/** The delimiter is the one under which a header shows, or else a first row that needs none. */
function findLayout(file: Buffer, given?: Currency): { delimiter: string; columns?: Columns } {
  const samples = DELIMITERS.map((delimiter) => {
    const lines: string[][] = [];
    const start = { to_line: HEADER_WITHIN_LINES, skip_records_with_error: true };
    readLines(file, delimiter, (cells) => lines.push(cells), start);
    // A title can hold a date and a number too, so such a row does not hide a header.
    const header = lines.findIndex((cells) => columnsOfHeader(cells, given));
    const bare = lines
      .slice(0, header < 0 ? undefined : header)
      .flatMap((it) => columnsOfRow(it) ?? []);
    const columns = bare.find(({ currency }) => currency !== undefined || header < 0);
    return { delimiter, columns, hasHeader: header >= 0 };
  });
  const found =
    samples.find(({ hasHeader }) => hasHeader) ?? samples.find(({ columns }) => columns);
  if (!found) throw new Error(NO_HEADER);
  return found;
}

/** Where both are full times, the one that is called the time tells more. */
function timeOf(date = '', clock = ''): string {
  return CLOCK.test(clock) ? `${date} ${clock}` : clock || date;
}

/** Hands over each price as text. Titles, comments, empty lines, repeated headers and other columns are left out. */
export function readTable(
  file: Buffer,
  given: Currency | undefined,
  onRow: (row: TableRow, delimiter: string) => void,
): void {
  // The parser reads Excel's "Unicode Text", which is UTF-16 with this mark.
  const isUtf16 = file[0] === 0xff && file[1] === 0xfe;
  if (!isUtf16 && (!isUtf8(file) || file.includes(0))) throw new Error(NOT_UTF8);

  const layout = findLayout(file, given);
  const { delimiter } = layout;
  let { columns } = layout;
  readLines(file, delimiter, (cells, line) => {
    const header = columnsOfHeader(cells, given);
    if (header) columns = header;
    if (header || !columns) return;
    if (cells.length > columns.width) {
      throw new Error(
        `Line ${line}: it has ${cells.length} cells, where ${columns.width} are expected. Put a price that holds “${delimiter}” in quotes.`,
      );
    }
    const time = timeOf(cells[columns.time], cells[columns.clock ?? -1]);
    const ofRow = columns.currency === undefined ? given : (cells[columns.currency] ?? '');
    for (const { column, currency = ofRow } of columns.prices) {
      if (currency === undefined) throw new Error(NO_CURRENCY);
      onRow({ line, time, currency, price: cells[column] ?? '' }, delimiter);
    }
  });
}
