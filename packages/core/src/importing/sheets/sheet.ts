import { LIMITS } from '../../common/limits';
import type { Message } from '../../common/messages';

/** The number of non-empty rows in which a header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 51;
/** A reader stops here, which is over the import's limit wherever the header is. */
export const MAX_SHEET_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount + 1;
export const MAX_COLUMN_COUNT = 702;

export interface SheetRow {
  /** Counted from 1, including title, header and empty rows. */
  row: number;
  cells: string[];
  syntaxError?: Message;
}

export interface Sheet {
  name: string;
  /** The non-empty rows. */
  rows: SheetRow[];
  /** Absent for a workbook's sheet. */
  delimiter?: string;
}

/** Returns `A` for 0 and `ZZ` for 701. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

export function countColumns(rows: SheetRow[]): number {
  return Math.min(Math.max(0, ...rows.map(({ cells }) => cells.length)), MAX_COLUMN_COUNT);
}

export function listColumnValues(rows: SheetRow[], columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? '').filter(Boolean);
}
