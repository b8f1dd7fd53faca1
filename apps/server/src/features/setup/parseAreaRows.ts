import { ApiError, cleanText, createMessage, LIMITS, type Message } from '@tallywalk/core';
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

export interface RowError extends Message {
  row: number;
}

interface SourceRow {
  row: number;
  cells: string[];
  quoteError: Message | undefined;
}

type BodyRow = SourceRow & AreaRow & { error: Message | undefined };

const DELIMITERS = ['\t', ',', ';'];
const MAX_TITLE_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;
const EMPTY_CELL_MARK = /^[-–—]$/;
const ZERO_WIDTH_CHARACTERS = /[\u200B\uFEFF]/g;

/** In order of precedence, where a header has several. A sheet can be in any supported language. */
const HEADINGS_BY_COLUMN = {
  site: ['site', 'site name', 'sites', 'sitio', 'nombre del sitio', 'sitios'],
  area: ['area', 'area name', 'areas', 'nombre del area'],
  code: [
    'code',
    'area code',
    'code optional',
    'codes',
    'codigo',
    'codigo del area',
    'codigo de area',
    'codigo opcional',
    'codigos',
  ],
};
type ColumnName = keyof typeof HEADINGS_BY_COLUMN;
const COLUMN_NAMES: ColumnName[] = ['site', 'area', 'code'];
const HEADINGS = Object.values(HEADINGS_BY_COLUMN).flat();

function normaliseCell(cell: string): string {
  return cell.replace(/\s+/g, ' ').trim().normalize();
}

function findQuoteError({ data, errors, meta }: Papa.ParseStepResult<string[]>) {
  if (errors.length > 0) return createMessage('common.areaImport.unclosedQuote');
  // A spreadsheet copies ditto and inch marks unescaped, so two of them enclose the rows between.
  return meta.delimiter === '\t' && data.some((cell) => cell.includes('\t') && cell.includes('\n'))
    ? createMessage('common.areaImport.strayQuote')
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
  return findColumnIndexes(row, 'site').length > 0 && findColumnIndexes(row, 'area').length > 0;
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
    return createMessage('common.areaImport.tooManyCells');
  }
  for (const [index, columnName] of COLUMN_NAMES.entries()) {
    const value = values[index] ?? '';
    if (value === '' && columnName !== 'code')
      return createMessage(`common.areaImport.${columnName}.empty`);
    if (FORMULA_ERROR.test(value))
      return createMessage(`common.areaImport.${columnName}.formulaError`, { value });
    if (value.length > LIMITS.nameLength && [...value].length > LIMITS.nameLength) {
      return createMessage(`common.areaImport.${columnName}.tooLong`, {
        maxLength: LIMITS.nameLength,
      });
    }
  }
  return undefined;
}

/** Omits the totals, and splits the other rows into valid ones and issues. */
function partitionRows(bodyRows: BodyRow[]) {
  const classifyRow = createRowClassifier(bodyRows);
  const rows: AreaRow[] = [];
  const issues: RowError[] = [];
  for (const bodyRow of bodyRows) {
    // An unclosed quote in a total would hide the rows that it encloses.
    const kind = bodyRow.quoteError ? 'area' : classifyRow(bodyRow);
    if (kind === 'total') continue;
    const { row, siteName, areaName, code, error } = bodyRow;
    const message =
      kind === 'ambiguous' ? createMessage('common.areaImport.ambiguousTotal') : error;
    if (message) issues.push({ row, ...message });
    else rows.push({ row, siteName, areaName, code });
  }
  return { rows, issues };
}

/** Reads the Site, Area and Code columns of text that was pasted from a spreadsheet. */
export function parseAreaRows(pastedText: string): { rows: AreaRow[]; issues: RowError[] } {
  const text = cleanText(pastedText)
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replaceAll('\u00A0', ' ')
    // A copy of whole columns ends in about a million empty rows.
    .trimEnd()
    .replace(/\r\n?/g, '\n');
  const rejectRow = (row: number, message: Message) => ({
    rows: [],
    issues: [{ row, ...message }],
  });

  const header = findHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  if (!header) {
    return rejectRow(1, createMessage('common.areaImport.noHeader'));
  }
  const columnIndexes = listColumnIndexes(header);
  const repeatedName = COLUMN_NAMES[columnIndexes.findIndex((indexes) => indexes.length > 1)];
  if (repeatedName)
    return rejectRow(header.row, createMessage(`common.areaImport.${repeatedName}.repeatedColumn`));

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
        ? createMessage('common.areaImport.differentHeadings', { row: header.row })
        : findRowError(sourceRow, values, columnCount);
    bodyRows.push({ siteName, areaName, code: code || null, error, ...sourceRow });
  }
  const { rows, issues } = partitionRows(bodyRows);
  return rows.length + issues.length > 0
    ? { rows, issues }
    : rejectRow(header.row, createMessage('common.areaImport.noRows'));
}
