import { formatScore } from '@tallywalk/core';
import Papa from 'papaparse';
import type { Cell, Column, ExportTable } from './exportTable';

const LINE_END = '\r\n';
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
/** Matches at least all the text that `formatText` changes. `Papa.unparse` is slow to start. */
const SPECIAL_TEXT = new RegExp(`^(?:\\s|${FORMULA_SIGN})|[",;\t\r\n\uFEFF]| $`);

/**
 * A spreadsheet that splits on semicolons or tabs misses the quote that opens a cell, so it also
 * splits inside the cell. After the first such split, the quote no longer protects commas either.
 */
function escapeInnerFormulas(cell: string): string {
  const index = cell.search(OTHER_SEPARATOR);
  if (index < 0) return cell;
  return cell.slice(0, index) + cell.slice(index).replace(FORMULA_AFTER_SEPARATOR, "'");
}

/** No text becomes a formula, whichever delimiter the reader assumes. */
function formatText(text: string): string {
  return Papa.unparse([[escapeInnerFormulas(text)]], { escapeFormulae: FORMULA_AT_START });
}

const padNumber = (value: number, length = 2) => String(value).padStart(length, '0');

/** `2026-03-01 09:30:00`. It takes a fraction of the time of `toISOString`. */
function formatTime(time: Date): string {
  const date = `${padNumber(time.getUTCFullYear(), 4)}-${padNumber(time.getUTCMonth() + 1)}-${padNumber(time.getUTCDate())}`;
  return `${date} ${padNumber(time.getUTCHours())}:${padNumber(time.getUTCMinutes())}:${padNumber(time.getUTCSeconds())}`;
}

function formatCell(cell: Cell, { kind }: Column): string {
  if (typeof cell === 'string') return SPECIAL_TEXT.test(cell) ? formatText(cell) : cell;
  if (typeof cell === 'number') return kind === 'score' ? formatScore(cell) : String(cell);
  return cell ? formatTime(cell) : '';
}

/** Keeps the texts of the last line, since most cells of an export equal the one above. */
function createLineFormatter(columns: Column[]): (cells: Cell[]) => string {
  const texts = columns.map(() => '');
  let lastCells: Cell[] = [];
  return (cells) => {
    columns.forEach((column, index) => {
      if (cells[index] !== lastCells[index]) texts[index] = formatCell(cells[index], column);
    });
    lastCells = cells;
    return texts.join(',') + LINE_END;
  };
}

export async function* generateCsv({
  columns,
  rowBatches,
}: Pick<ExportTable, 'columns' | 'rowBatches'>): AsyncGenerator<string> {
  const formatLine = createLineFormatter(columns);
  yield Papa.BYTE_ORDER_MARK + formatLine(columns.map(({ header }) => header));
  for await (const rows of rowBatches) yield rows.map(formatLine).join('');
}
