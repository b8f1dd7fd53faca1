import Papa from 'papaparse';

// Some spreadsheets read the full-width signs as operators too.
const FORMULA_SIGN = '[-=+@＝＋－＠]';
// Spreadsheets skip leading white space, and a reader that ignores CSV quoting drops the quotes.
const IGNORED_PREFIX = '[\\s"]*';
const FORMULA_AT_START = new RegExp(`^(?:[\t\r]|${IGNORED_PREFIX}${FORMULA_SIGN})`);
// The lookahead comes first, so that a long run of white space is scanned once.
const FORMULA_AFTER_SEPARATOR = new RegExp(
  `(?=${FORMULA_SIGN})(?<=[,;\t\r\n]${IGNORED_PREFIX})`,
  'g',
);
const OTHER_SEPARATOR = /[;\t\r\n]/;

/**
 * A spreadsheet that splits on semicolons or tabs misses the quote that opens a cell, so it also
 * splits inside the cell. After the first such split, the quote no longer protects commas either.
 */
function escapeInnerFormulas(cell: unknown): unknown {
  if (typeof cell !== 'string') return cell;
  const index = cell.search(OTHER_SEPARATOR);
  if (index < 0) return cell;
  return cell.slice(0, index) + cell.slice(index).replace(FORMULA_AFTER_SEPARATOR, "'");
}

/** Joins `cells` with commas. No text becomes a formula, whichever delimiter the reader assumes. */
export function formatCells(cells: unknown[]): string {
  return Papa.unparse([cells.map(escapeInnerFormulas)], { escapeFormulae: FORMULA_AT_START });
}
