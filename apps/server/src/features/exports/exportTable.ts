import { getLocalTimeMs, getZonedRange, SECOND_MS } from '@tallywalk/core';

const WIDEST_RANGE = { from: '1899-12-31', to: '9999-01-01' };

/** A `Date` holds the organisation's local time in its UTC fields. */
export type Cell = string | number | Date | null | undefined;

/** Decides a column's number format and width. A `short` value is no wider than its heading. */
export type ColumnKind = 'short' | 'score' | 'time' | 'name' | 'text';

export interface Column {
  header: string;
  kind: ColumnKind;
}

export interface SourceColumn<Source> extends Column {
  getCell: (source: Source) => Cell;
}

/** The content of an export, whatever its file format. */
export interface ExportTable {
  name: string;
  columns: Column[];
  rowBatches: AsyncIterable<Cell[][]>;
  /** For xlsx: returns the number of rows, or any number above `maxCount` where there are more. */
  countRows?: (maxCount: number) => Promise<number>;
}

type ColumnDefinition<Source> =
  SourceColumn<Source>['getCell'] | [ColumnKind, SourceColumn<Source>['getCell']];

export function defineColumns<Source>(
  definitionByHeader: Record<string, ColumnDefinition<Source>>,
): SourceColumn<Source>[] {
  return Object.entries(definitionByHeader).map(([header, definition]) =>
    Array.isArray(definition)
      ? { header, kind: definition[0], getCell: definition[1] }
      : { header, kind: 'short', getCell: definition },
  );
}

export function getCells<Source>(columns: SourceColumn<Source>[], source: Source): Cell[] {
  return columns.map(({ getCell }) => getCell(source));
}

/** Returns a function that gives the cell of a time, in whole seconds. */
export function createTimeConverter(timeZone: string): (timeMs: number) => Date {
  const zonedRange = getZonedRange(WIDEST_RANGE, timeZone);
  return (timeMs) =>
    new Date(Math.floor(getLocalTimeMs(timeMs, zonedRange) / SECOND_MS) * SECOND_MS);
}
