import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import { createMessage } from '../../common/messages';
import { cleanCell } from './cellText';
import { findHeader } from './headings';
import type { ImportKind } from './importFields';
import { MAX_SHEET_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const MARKDOWN_FENCE = /^```\w*$/gm;
const SAMPLE_LENGTH = 50_000;
const SAMPLE_ROW_COUNT = 100;
const MIN_REGULAR_ROW_RATIO = 0.8;

function findQuoteError({ data, errors, meta }: Papa.ParseStepResult<string[]>) {
  if (errors.length > 0) return createMessage('common.importing.unclosedQuote');
  // A spreadsheet copies ditto and inch marks unescaped, so two of them enclose the rows between.
  return meta.delimiter === '\t' && data.some((cell) => cell.includes('\t') && cell.includes('\n'))
    ? createMessage('common.importing.strayQuote')
    : undefined;
}

/** Reads at most `maxRowCount` non-empty rows. */
function readRows(text: string, delimiter: string, maxRowCount: number): SheetRow[] {
  // Papa Parse takes any quote in a field's first position as an opening quote, and no other. So
  // spaces around a quoted field are removed, and one is put before text like `"A" Block`.
  const quotedField = new RegExp(
    `(?<=^|[${delimiter}\\n]) *(?:("[^"]*(?:""[^"]*)*") *(?=[${delimiter}\\n]|$)|("[^"${delimiter}\\n]*"))`,
    'g',
  );
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(
    text.replace(quotedField, (_, field?: string, prefix?: string) => field ?? ` ${prefix}`),
    {
      delimiter,
      newline: '\n',
      step: (result, parser) => {
        row++;
        const cells = result.data.map((cell) => cell && cleanCell(cell));
        if (cells.some(Boolean)) rows.push({ row, cells, syntaxError: findQuoteError(result) });
        if (rows.length === maxRowCount) parser.abort();
      },
    },
  );
  return rows;
}

function hasTabSeparatedRows(sample: string, header: SheetRow): boolean {
  const rows = readRows(sample.replace(/"[^"]*"/g, '_'), '\t', SAMPLE_ROW_COUNT).filter(
    ({ row }) => row > header.row,
  );
  // A tab beside a comma or semicolon is stray white space.
  const isValue = (cell: string) => !/^$|^[,;]|[,;]$/.test(cell);
  return (
    rows.every(({ cells }) => cells.filter(isValue).length > 1) &&
    rows.some(({ cells }) => cells.length >= header.cells.length)
  );
}

/** Returns `[]` where `delimiter` is only punctuation, as the commas in a list of sentences are. */
function evaluateDelimiter(kind: ImportKind, sample: string, delimiter: string) {
  if (!sample.includes(delimiter)) return [];
  const rows = readRows(sample, delimiter, SAMPLE_ROW_COUNT);
  const header = findHeader(
    kind,
    rows.filter(({ cells }) => cells.length > 1),
  );
  const cellCount = (header ?? rows[Math.floor(rows.length / 2)])?.cells.length ?? 0;
  const regularRowCount = rows.filter(({ cells }) => cells.length === cellCount).length;
  const isRegular =
    cellCount > 1 && regularRowCount >= Math.max(2, rows.length * MIN_REGULAR_ROW_RATIO);
  const hasUnspacedDelimiter = new RegExp(`[${delimiter}][^ ]`).test(sample);
  const evidenceCount =
    (header?.knownCount ?? 0) + Number(isRegular) + Number(hasUnspacedDelimiter);
  return evidenceCount > 1 ? [{ delimiter, header }] : [];
}

/** Reads CSV, rows that were copied from a spreadsheet, or a list with one entry on each line. */
export function parseDelimitedText(kind: ImportKind, sourceText: string): Sheet {
  const text = sourceText
    .replace(/[\u200B\uFEFF]/g, '')
    .replaceAll('\u00A0', ' ')
    // A copy of whole columns ends in about a million empty rows.
    .trimEnd()
    .replace(/\r\n?/g, '\n')
    .replace(MARKDOWN_FENCE, '');
  const sample = text.slice(0, SAMPLE_LENGTH);
  // The header decides first, because a title row misleads a guess from cell counts.
  const { delimiter = '\t', header } =
    maxBy(
      DELIMITERS.flatMap((candidate) => evaluateDelimiter(kind, sample, candidate)),
      (candidate) => candidate.header?.score ?? 0,
    ) ?? {};
  // A header that is typed above copied rows has commas, because Tab leaves a text field.
  if (header && delimiter !== '\t' && hasTabSeparatedRows(sample, header)) {
    const rows = readRows(text, '\t', MAX_SHEET_ROW_COUNT).map((sheetRow) =>
      sheetRow.row === header.row ? { row: header.row, cells: header.cells } : sheetRow,
    );
    return { name: '', delimiter: '\t', rows };
  }
  return { name: '', delimiter, rows: readRows(text, delimiter, MAX_SHEET_ROW_COUNT) };
}
