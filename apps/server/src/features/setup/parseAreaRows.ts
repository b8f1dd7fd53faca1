import { ApiError, cleanText, LIMITS, type RowIssue } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import minBy from 'lodash/minBy.js';
import Papa from 'papaparse';
import { FORMULA_ERROR, normaliseWords } from './cellText';
import { createRowClassifier } from './totalRows';

export interface AreaRow {
  /** Counted from 1, including title, header and empty rows. */
  row: number;
  siteName: string;
  areaName: string;
  code: string | null;
}

interface SourceRow {
  row: number;
  cells: string[];
  quoteError: string | undefined;
}

type BodyRow = SourceRow & AreaRow & { error: string | undefined };

const DELIMITERS = ['\t', ',', ';'];
const MAX_TITLE_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;
const EMPTY_CELL_MARK = /^[-–—]$/;
const ZERO_WIDTH_CHARACTERS = /[\u200B\uFEFF]/g;
const AMBIGUOUS_TOTAL_MESSAGE =
  'This looks like a total, so delete the row. If it is a real area, add it on its site’s page';

/** In order of precedence, where a header has several. */
const HEADINGS_BY_COLUMN = {
  Site: ['site', 'site name', 'sites'],
  Area: ['area', 'area name', 'areas'],
  Code: ['code', 'area code', 'code optional', 'codes'],
};
type ColumnName = keyof typeof HEADINGS_BY_COLUMN;
const COLUMN_NAMES: ColumnName[] = ['Site', 'Area', 'Code'];
const HEADINGS = Object.values(HEADINGS_BY_COLUMN).flat();

function normaliseCell(cell: string): string {
  return cell.replace(/\s+/g, ' ').trim().normalize();
}

function findQuoteError({ data, errors, meta }: Papa.ParseStepResult<string[]>) {
  if (errors.length > 0) return 'A quotation mark is not closed';
  // A spreadsheet copies ditto and inch marks unescaped, so two of them enclose the rows between.
  return meta.delimiter === '\t' && data.some((cell) => cell.includes('\t') && cell.includes('\n'))
    ? 'A cell has both tabs and line breaks. Look for a stray quotation mark, which joins rows'
    : undefined;
}

/** Reads at most `maxRowCount` non-empty rows. */
function readRows(text: string, delimiter: string, maxRowCount: number): SourceRow[] {
  // Papa Parse takes any quote in a field's first position as an opening quote, and no other. So
  // spaces around a quoted field are removed, and one is put before text like `"A" Block`.
  const quotedField = new RegExp(
    `(?<=^|[${delimiter}\\n]) *(?:("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\n]|$)|("[^"${delimiter}\\n]*"))`,
    'g',
  );
  const rows: SourceRow[] = [];
  let row = 0;
  Papa.parse<string[]>(
    text.replace(quotedField, (_, field?: string, prefix?: string) => field ?? ` ${prefix}`),
    {
      delimiter,
      newline: '\n',
      step: (result, parser) => {
        row++;
        const cells = result.data.map(normaliseCell);
        if (cells.some(Boolean)) rows.push({ row, cells, quoteError: findQuoteError(result) });
        if (rows.length === maxRowCount) parser.abort();
      },
    },
  );
  return rows;
}

function findColumnIndexes({ cells }: SourceRow, columnName: ColumnName): number[] {
  const headings = cells.map(normaliseWords);
  const match = HEADINGS_BY_COLUMN[columnName].find((heading) => headings.includes(heading));
  return headings.flatMap((heading, index) => (heading === match ? [index] : []));
}

function listColumnIndexes(header: SourceRow): number[][] {
  return COLUMN_NAMES.map((columnName) => findColumnIndexes(header, columnName));
}

function hasRequiredHeadings(row: SourceRow): boolean {
  return findColumnIndexes(row, 'Site').length > 0 && findColumnIndexes(row, 'Area').length > 0;
}

function hasTabSeparatedRows(text: string, header: SourceRow): boolean {
  const rows = readRows(text.replace(/"[^"]*"/g, '_'), '\t', 2 * MAX_TITLE_ROW_COUNT).filter(
    ({ row }) => row > header.row,
  );
  // A tab beside a comma or semicolon is stray white space.
  const isValue = (cell: string) => !/^$|^[,;]|[,;]$/.test(cell);
  return (
    rows.every(({ cells }) => cells.filter(isValue).length > 1) &&
    rows.some(({ cells }) => cells.length >= header.cells.length)
  );
}

/** The header decides the delimiter, because a title row misleads a guess from field counts. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const header = readRows(text, delimiter, MAX_TITLE_ROW_COUNT + 1).find(hasRequiredHeadings);
    return header ? [{ ...header, delimiter }] : [];
  });
  const header = minBy(candidates, 'row');
  // A header that is typed above copied rows has commas, because Tab leaves a text field.
  return header && hasTabSeparatedRows(text, header) ? { ...header, delimiter: '\t' } : header;
}

function findRowError(sourceRow: SourceRow, values: string[], columnCount: number) {
  if (sourceRow.quoteError) return sourceRow.quoteError;
  if (sourceRow.cells.slice(columnCount).some(Boolean)) {
    return 'More cells than the header has. Put a name with a comma or semicolon in quotation marks';
  }
  for (const [index, columnName] of COLUMN_NAMES.entries()) {
    const value = values[index] ?? '';
    if (value === '' && columnName !== 'Code') return `${columnName} is empty`;
    if (FORMULA_ERROR.test(value)) return `${columnName} shows the spreadsheet error ${value}`;
    if (value.length > LIMITS.nameLength && [...value].length > LIMITS.nameLength) {
      return `${columnName} is longer than ${LIMITS.nameLength} characters`;
    }
  }
  return undefined;
}

/** Omits the totals, and splits the other rows into valid ones and issues. */
function partitionRows(bodyRows: BodyRow[]) {
  const classifyRow = createRowClassifier(bodyRows);
  const rows: AreaRow[] = [];
  const issues: RowIssue[] = [];
  for (const bodyRow of bodyRows) {
    // An unclosed quote in a total would hide the rows that it encloses.
    const kind = bodyRow.quoteError ? 'area' : classifyRow(bodyRow);
    if (kind === 'total') continue;
    const { row, siteName, areaName, code, error } = bodyRow;
    const message = kind === 'ambiguous' ? AMBIGUOUS_TOTAL_MESSAGE : error;
    if (message) issues.push({ row, message });
    else rows.push({ row, siteName, areaName, code });
  }
  return { rows, issues };
}

/** Reads the Site, Area and Code columns of text that was pasted from a spreadsheet. */
export function parseAreaRows(pastedText: string): { rows: AreaRow[]; issues: RowIssue[] } {
  const text = cleanText(pastedText)
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replaceAll('\u00A0', ' ')
    // A copy of whole columns ends in about a million empty rows.
    .trimEnd()
    .replace(/\r\n?/g, '\n');
  const rejectRow = (row: number, message: string) => ({ rows: [], issues: [{ row, message }] });

  const header = findHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  if (!header) {
    return rejectRow(1, 'No header found. Add a row that names the columns Site and Area');
  }
  const columnIndexes = listColumnIndexes(header);
  const repeatedName = COLUMN_NAMES[columnIndexes.findIndex((indexes) => indexes.length > 1)];
  if (repeatedName) return rejectRow(header.row, `More than one column is named ${repeatedName}`);

  const maxRowCount = MAX_TITLE_ROW_COUNT + LIMITS.importRowCount + 2;
  const sourceRows = readRows(text, header.delimiter, maxRowCount).filter(
    ({ row }) => row > header.row,
  );
  if (sourceRows.length > LIMITS.importRowCount) {
    const limit = LIMITS.importRowCount.toLocaleString('en');
    throw new ApiError('payload_too_large', `Paste at most ${limit} rows at a time`);
  }

  // A name cannot contain a tab, so surplus cells are a fault with the other delimiters only.
  const columnCount = header.delimiter === '\t' ? Infinity : header.cells.length;
  const bodyRows: BodyRow[] = [];
  for (const sourceRow of sourceRows) {
    const values = columnIndexes.map(
      ([index = -1]) => sourceRow.cells[index]?.replace(EMPTY_CELL_MARK, '') ?? '',
    );
    const isHeader =
      values.some((value) => HEADINGS.includes(normaliseWords(value))) &&
      hasRequiredHeadings(sourceRow);
    const isRepeatedHeader = isHeader && isEqual(listColumnIndexes(sourceRow), columnIndexes);
    if (!sourceRow.quoteError && (isRepeatedHeader || !values.some(Boolean))) continue;

    const [siteName = '', areaName = '', code] = values;
    const error =
      isHeader && !isRepeatedHeader
        ? `These headings differ from those in row ${header.row}. Paste one table, starting at its headings`
        : findRowError(sourceRow, values, columnCount);
    bodyRows.push({ siteName, areaName, code: code || null, error, ...sourceRow });
  }
  const { rows, issues } = partitionRows(bodyRows);
  return rows.length + issues.length > 0
    ? { rows, issues }
    : rejectRow(header.row, 'There are no rows below the header');
}
