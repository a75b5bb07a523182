// Contacts as CSV. Feather writes `address,description`. People add titles and columns, swap or
// translate the headings, and save with the delimiter of their region.
import { CsvError, parse } from 'csv-parse/browser/esm/sync';

import { INVISIBLE_MARKS } from '../../monero/invisibleMarks';
import { looksLikeAlias } from '../../monero/openAlias/alias';
import { WalletError } from '../../monero/WalletError';
import { csvFile, guardFormula, textCell, unguardFormula } from '../../utils/csv';
import { problemOf } from '../../utils/problemOf';
import { type ContactFields, parseDestination } from './Contact';

const DELIMITERS = [',', ';', '\t', '|'];
const ADDRESS_HEADING = /^((monero|xmr|wallet)\W?)?address$|^(destination|openalias|monero|xmr)$/i;
/** The likelier first. */
const NAME_HEADINGS = [/^((contact|full)\W?)?name$/i, /^(contact|label)$/i, /^description$/i];
/** The layout shows within this many lines. */
const SAMPLE_LINES = 50;

interface Row {
  line: number;
  cells: string[];
}

export function writeContactsCsv(contacts: readonly ContactFields[]): Uint8Array {
  const rows = contacts.map(
    ({ destination, name }) => `${guardFormula(destination, ',')},${textCell(name, ',')}`,
  );
  return csvFile(['address,description', ...rows]);
}

/** Each row that should be a contact, unchecked. Throws for what is wrong with the file as a whole. */
export function readContactsCsv(bytes: Uint8Array): (ContactFields & { line: number })[] {
  const text = decode(bytes);
  const delimiter = findDelimiter(text);
  const rows = readRows(text, delimiter).filter(({ cells }) => !isComment(cells));
  const { header, start, address, name } = findLayout(rows);
  const isNameLast = name !== undefined && name > address && name === (header?.length ?? 0) - 1;

  return rows
    .slice(start)
    .filter(({ cells }) => cells.join() !== header?.join())
    .map(({ line, cells }) => ({
      line,
      destination: cells[address] ?? '',
      // A name that was typed without quotes falls apart at its commas.
      name: isNameLast ? cells.slice(name).join(`${delimiter} `) : (cells[name ?? -1] ?? ''),
    }));
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new WalletError('csvEncoding');
  }
}

function readRows(text: string, delimiter: string, sample?: { to_line: number }): Row[] {
  const rows: Row[] = [];
  let lastLine = 0;
  try {
    parse(text.replace(/\r\n?/g, '\n'), {
      delimiter,
      record_delimiter: '\n',
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: sample !== undefined,
      ...sample,
      on_record(record: string[], { lines }) {
        const cells = record.map((cell) => unguardFormula(cell.replace(/\s+/g, ' ').trim()));
        while (cells.at(-1) === '') cells.pop();
        if (cells.length > 0) rows.push({ line: lastLine + 1, cells });
        lastLine = lines;
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new WalletError('csvQuote', { line: lastLine + 1 }) : error;
  }
  return rows;
}

const isDestination = (cell = '') => !problemOf(() => parseDestination(cell, []));
const isAddress = (cell = '') => !looksLikeAlias(cell) && isDestination(cell);
const isComment = (cells: string[]) => cells[0]?.startsWith('#') && !cells.some(isDestination);
/** Perhaps with a typo, which no title or heading has. */
const resemblesDestination = (cell = '') => /\w{40}|@/.test(cell) || isDestination(cell);

/** The one that frees the most addresses from their neighbours. */
function findDelimiter(text: string): string {
  const scores = DELIMITERS.map(
    (delimiter) =>
      readRows(text, delimiter, { to_line: SAMPLE_LINES }).filter(
        ({ cells }) => cells.length > 1 && cells.some(isDestination),
      ).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** `start` is the first row of contacts, and `address` and `name` are columns. */
function findLayout(rows: readonly Row[]) {
  const sample = rows.slice(0, SAMPLE_LINES).map(({ cells }) => cells);
  const start = sample.findIndex((cells) => cells.some(resemblesDestination));
  if (start < 0) throw new WalletError('csvNoContacts');
  const header = sample[start - 1];
  const body = sample.slice(start);
  const width = Math.max(...body.map(({ length }) => length));
  const columnsWith = (test: (cell?: string) => boolean) =>
    Array.from({ length: width }, (_, column) => column).filter((column) =>
      body.some((cells) => test(cells[column])),
    );
  const isHeaded = (heading: RegExp) => (column: number) =>
    heading.test(header?.[column]?.replace(INVISIBLE_MARKS, '') ?? '');

  // An e-mail address looks like an OpenAlias name, so under a header such a column needs our heading.
  const headed = columnsWith(resemblesDestination).filter(isHeaded(ADDRESS_HEADING));
  const unheaded = [columnsWith(isAddress), header ? [] : columnsWith(resemblesDestination)];
  const [address, rival] = [headed, ...unheaded].find(({ length }) => length > 0) ?? [];
  if (address === undefined || rival !== undefined) throw new WalletError('csvColumns');

  const others = columnsWith(Boolean).filter((column) => column !== address);
  const [named] = NAME_HEADINGS.flatMap((heading) => others.filter(isHeaded(heading)));
  if (named === undefined && others.length > 1) throw new WalletError('csvColumns');
  return { header, start, address, name: named ?? others[0] };
}
