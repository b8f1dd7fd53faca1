import { Readable } from 'node:stream';
import type { Cell, ColumnKind, ExportTable } from './exportTable';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** A sheet has 2^20 rows, and the first is the heading. */
export const MAX_XLSX_ROW_COUNT = 2 ** 20 - 1;

/** Excel reports a file with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
const MAX_COLUMN_WIDTH = 48;
const COLUMN_LAYOUTS: Record<ColumnKind, { minWidth: number; numFmt?: string }> = {
  short: { minWidth: 12 },
  score: { minWidth: 8, numFmt: '0.0' },
  time: { minWidth: 20, numFmt: 'yyyy-mm-dd hh:mm:ss' },
  name: { minWidth: 26 },
  text: { minWidth: 40 },
};
// The library escapes control characters, but neither these two, which XML also forbids, nor text
// that already reads as an escape (ECMA-376, ST_Xstring).
const UNESCAPED_CHARACTER = /[\uFFFE\uFFFF]|_(?=x[\da-f]{4}_)/gi;

function escapeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function toXlsxCell(cell: Cell): Exclude<Cell, undefined> {
  if (typeof cell !== 'string') return cell ?? null;
  const text = cell.length > MAX_CELL_LENGTH ? `${cell.slice(0, MAX_CELL_LENGTH - 1)}…` : cell;
  return text.replace(UNESCAPED_CHARACTER, escapeCharacter) || null;
}

async function* generateRows({ rowBatches }: ExportTable) {
  for await (const rows of rowBatches) {
    for (const cells of rows) yield cells.map(toXlsxCell);
  }
}

/** Returns a workbook of one sheet. It reads rows only as fast as the stream is read. */
export async function createXlsxStream(table: ExportTable): Promise<Readable> {
  const { writeXlsxStream } = await import('hucre/xlsx');
  const columns = table.columns.map(({ header, kind }) => {
    const { minWidth, numFmt } = COLUMN_LAYOUTS[kind];
    const width = Math.min(Math.max(header.length + 2, minWidth), MAX_COLUMN_WIDTH);
    return { header: header.replace(UNESCAPED_CHARACTER, escapeCharacter), width, numFmt };
  });
  const options = { name: table.name, columns, freezePane: { rows: 1 } };
  return Readable.from(writeXlsxStream(generateRows(table), options), { objectMode: false });
}
