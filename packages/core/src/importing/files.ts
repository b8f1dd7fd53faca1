import { read, utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { cleanCell, REPLACEMENT_CHARACTER } from './sheets/cellText';
import { parseDelimitedText } from './sheets/delimitedText';
import type { ImportKind } from './sheets/importFields';
import { MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT, type Sheet, type SheetRow } from './sheets/sheet';
import type { FileResult, TextEncoding } from './sheets/sourceFile';

/** The first bytes of a ZIP archive (xlsx, ods) and of a compound file (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
/** Many programs export an HTML or XML table under the extension `xls`. */
const MARKUP_WORKBOOK = /^\s*(?=<)[^]*?<(?:table|workbook)\b/i;
// eslint-disable-next-line no-control-regex -- control characters tell a binary file from text
const OTHER_FORMAT = /^\s*(?:%PDF|\{\\rtf|<[?!a-z]|[[{]\s*["{])|\0[^]?\0|[\x01-\x08\x0E-\x19]/i;
const FORMAT_SAMPLE_LENGTH = 10_000;
const COLUMN_WIDTH_RANGE = { min: 10, max: 60 };

/** Returns the text that the spreadsheet shows, so that the number 7 in the format `000` is `007`. */
function getCellText(cell: CellObject | undefined): string {
  if (!cell) return '';
  // A formula that was saved without its result is not a blank cell.
  if (cell.t === 'z' || cell.v === undefined) return cell.f ? '#VALUE!' : '';
  const isAbbreviated = cell.t === 'n' && /E[+-]\d/.test(cell.w ?? '');
  return cleanCell(cell.t === 's' || isAbbreviated ? String(cell.v) : (cell.w ?? String(cell.v)));
}

function readWorksheetRows(worksheet: WorkSheet): SheetRow[] {
  const rows: SheetRow[] = [];
  const cellsByRowIndex = new Map<number, string[]>();
  const sourceRows = (worksheet['!data'] ?? []) as (CellObject[] | undefined)[];
  for (const [rowIndex, sourceCells = []] of sourceRows.entries()) {
    const cells = Array.from(sourceCells.slice(0, MAX_COLUMN_COUNT), getCellText);
    while (cells.at(-1) === '') cells.pop();
    if (cells.length === 0) continue;
    cellsByRowIndex.set(rowIndex, cells);
    if (rows.push({ row: rowIndex + 1, cells }) === MAX_SHEET_ROW_COUNT) break;
  }
  // A merged cell's value is stored in its first row only.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const text = cellsByRowIndex.get(start.r)?.[start.c];
    const endIndex = text ? Math.min(end.r, sourceRows.length) : start.r;
    for (let rowIndex = start.r + 1; rowIndex <= endIndex; rowIndex++) {
      const cells = cellsByRowIndex.get(rowIndex) ?? [];
      while (cells.length <= start.c) cells.push('');
      cells[start.c] ||= text ?? '';
    }
  }
  return rows;
}

function createResult(allSheets: Sheet[], hasEncodingErrors = false): FileResult {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  return sheets.length > 0 ? { sheets, hasEncodingErrors } : { errorCode: 'empty' };
}

function parseWorkbook(source: Uint8Array | string): FileResult {
  try {
    const type = typeof source === 'string' ? 'string' : 'array';
    const workbook = read(source, {
      type,
      dense: true,
      raw: true,
      sheetStubs: true,
      cellHTML: false,
    });
    const names = workbook.SheetNames.filter(
      (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
    );
    // The library omits a sheet that it cannot parse.
    if (names.some((name) => !workbook.Sheets[name])) return { errorCode: 'damaged' };
    return createResult(
      names.map((name) => ({ name, rows: readWorksheetRows(workbook.Sheets[name] ?? {}) })),
    );
  } catch {
    return { errorCode: 'damaged' };
  }
}

export function parseText(kind: ImportKind, text: string): FileResult {
  return createResult([parseDelimitedText(kind, text)], text.includes(REPLACEMENT_CHARACTER));
}

/** Run it in a worker with a time limit: the library trusts the sizes that an archive declares. */
export function parseFile(
  kind: ImportKind,
  bytes: Uint8Array,
  encoding: TextEncoding = 'utf-8',
): FileResult {
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    return parseWorkbook(bytes);
  }
  const text = legacyHookDecode(bytes, encoding);
  const sample = text.slice(0, FORMAT_SAMPLE_LENGTH);
  if (MARKUP_WORKBOOK.test(sample)) return parseWorkbook(text);
  return OTHER_FORMAT.test(sample) ? { errorCode: 'unsupported' } : parseText(kind, text);
}

/** Returns an xlsx file in which every cell is text, so that none is a formula or a date. */
export function writeWorkbook(rows: string[][]): ArrayBuffer {
  const cellRows = rows.map((cells) =>
    cells.map((text): CellObject => ({ t: 's', v: text, z: '@' })),
  );
  const worksheet = utils.aoa_to_sheet(cellRows);
  worksheet['!cols'] = rows[0]?.map((_, columnIndex) => {
    const length = Math.max(
      COLUMN_WIDTH_RANGE.min,
      ...rows.map((cells) => cells[columnIndex]?.length ?? 0),
    );
    return { wch: Math.min(length, COLUMN_WIDTH_RANGE.max) };
  });
  return write(utils.book_new(worksheet), {
    type: 'array',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  }) as ArrayBuffer;
}
