// CSV that a spreadsheet opens as it was meant: what users typed stays text.
export type CsvDelimiter = ',' | ';';

const FORMULA_AHEAD = `(?=['"\\s]*[=+\\-@＝＋－＠])`;

/**
 * Where a spreadsheet would start a formula. One that splits at the other mark does not see our quotes,
 * so a cell can begin there too. An apostrophe keeps it text.
 */
const FORMULA: Record<CsvDelimiter, RegExp> = {
  ',': new RegExp(`(^|;)${FORMULA_AHEAD}`, 'g'),
  ';': new RegExp(`(^|,)${FORMULA_AHEAD}`, 'g'),
};
const GUARDED_FORMULA = new RegExp(`(^|;)'${FORMULA_AHEAD}`, 'g');

/** Tabs and line breaks end a cell for some readers, in quotes or not. */
const BREAKS = /[\0-\x1f\x7f\x85\u2028\u2029]+/g;

/** For text that holds no delimiter and no quote. */
export function guardFormula(text: string, delimiter: CsvDelimiter): string {
  return text.replace(FORMULA[delimiter], "$1'");
}

/** Undoes `guardFormula` for commas. */
export function unguardFormula(cell: string): string {
  return cell.replace(GUARDED_FORMULA, '$1');
}

/** Any text as one cell, on one line. */
export function textCell(text: string, delimiter: CsvDelimiter): string {
  return text && `"${guardFormula(text.replace(BREAKS, ' '), delimiter).replace(/"/g, '""')}"`;
}

/** Without the byte order mark, Excel takes the file for its region's old encoding. */
export function csvFile(lines: readonly string[]): Uint8Array {
  return new TextEncoder().encode(`\ufeff${lines.join('\n')}\n`);
}
