import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { countExcessCharacters, createMessage, LIMITS, type Message } from '../../common';
import { collapseWhiteSpace, FORMULA_ERROR, REPLACEMENT_CHARACTER } from './cellText';
import { getHeadingKey, matchHeadings } from './headings';
import {
  FIELD_DEFINITIONS,
  KIND_DEFINITIONS,
  type ImportField,
  type ImportKind,
} from './importFields';
import { assignColumns, getHeaderCells, type FieldValues, type Layout } from './layout';
import { getColumnLetter, type Sheet, type SheetRow } from './sheet';
import { createTotalRowDetector } from './totalRows';

const EMPTY_MARK = /^(?::?[-–—]+:?|n\/[ad])$/i;
/** `None` can be a name, but is no code, floor or address. */
const OPTIONAL_EMPTY_MARK =
  /^(?:n ?[./]? ?a\.?|s\/n|none|null|nan|tb[acd]|\?+|unknown|not applicable|no (?:code|e-?mail|aplica|tiene)|ningun[oa]|sin (?:código|correo))$/i;

export interface SourceRecord extends Pick<SheetRow, 'row' | 'cells'> {
  values: FieldValues;
  /** Why the row is left out, by default or by the admin. */
  exclusion: Message | undefined;
  /** The admin included the row, which overrides every default. */
  isForced: boolean;
  problem: Message | undefined;
}

/** Every non-empty row of a sheet except its header. */
export interface SourceTable {
  layout: Layout;
  records: SourceRecord[];
  /** The sheet is an exported template, so each cell means exactly what it says. */
  isVerbatim: boolean;
  /** Returns a field's heading, or where it has none a cell reference such as `B12`. */
  getColumnName: (field: ImportField, row: number) => string;
}

export function exceedsRowLimit({ rows }: Sheet, { headerRow }: Layout): boolean {
  return rows.filter(({ row }) => row > headerRow).length > LIMITS.importRowCount;
}

export function listMissingFields(kind: ImportKind, { columns, sharedValues }: Layout) {
  return KIND_DEFINITIONS[kind].fields.filter(
    (field) =>
      FIELD_DEFINITIONS[field].isRequired &&
      columns[field] === undefined &&
      !sharedValues[field]?.trim(),
  );
}

/** Returns a function that tells whether a row repeats the header or starts another table. */
function createHeaderComparer(kind: ImportKind, headerCells: string[], columnIndexes: number[]) {
  const getKey = memoize(getHeadingKey);
  const listKeys = (cells: string[]) => cells.map(getKey).filter(Boolean);
  const headerKeys = listKeys(headerCells);
  const headerKeySet = new Set(headerKeys);
  const getColumns = (cells: string[]) =>
    assignColumns(
      kind,
      matchHeadings(kind, cells).filter(({ isWeak }) => !isWeak),
    );
  const headerColumns = getColumns(headerCells);
  const keyFields = KIND_DEFINITIONS[kind].fields
    .filter((field) => field in headerColumns)
    .slice(0, 2);
  const checkedIndexes = [headerCells.findIndex(Boolean), ...columnIndexes.slice(0, 2)];
  // Codes are mostly unique, so computing their keys would double the time that a sheet takes.
  const isHeading = (cell: string) =>
    /\d/.test(cell) ? headerCells.includes(cell) : headerKeySet.has(getKey(cell));

  return (cells: string[]): 'same' | 'different' | undefined => {
    if (!checkedIndexes.some((index) => isHeading(cells[index] ?? ''))) return undefined;
    const keys = listKeys(cells);
    if (isEqual(keys, headerKeys)) return 'same';
    if (keyFields.length < 2 || new Set(keys.filter((key) => headerKeySet.has(key))).size < 2)
      return undefined;
    const columns = getColumns(cells);
    if (!keyFields.every((field) => field in columns)) return undefined;
    return isEqual(columns, headerColumns) ? 'same' : 'different';
  };
}

function readValue(field: ImportField, cell: string, isVerbatim: boolean): string | undefined {
  const { keepsLineBreaks, isRequired } = FIELD_DEFINITIONS[field];
  const value = keepsLineBreaks ? cell.trim() : collapseWhiteSpace(cell);
  // `None` under Sites must not become a blank, which gives a new user every site.
  if (isVerbatim || field === 'sites') return value || undefined;
  const isEmptyMark =
    EMPTY_MARK.test(value) ||
    (!isRequired && field !== 'lastName' && OPTIONAL_EMPTY_MARK.test(value));
  return isEmptyMark ? undefined : value || undefined;
}

function findValueProblem(field: ImportField, value: string, column: string): Message | undefined {
  const { maxLength = Infinity } = FIELD_DEFINITIONS[field];
  if (FORMULA_ERROR.test(value))
    return createMessage('common.importing.formulaError', { column, value });
  if (value.includes(REPLACEMENT_CHARACTER))
    return createMessage('common.importing.unreadable', { column });
  return countExcessCharacters(value, maxLength) > 0
    ? createMessage('common.importing.tooLong', { column, maxLength })
    : undefined;
}

export function readTable(kind: ImportKind, sheet: Sheet, layout: Layout): SourceTable {
  const { fields, mainField } = KIND_DEFINITIONS[kind];
  const { headerRow, columns, sharedValues } = layout;
  const headerCells = getHeaderCells(sheet, headerRow).map(collapseWhiteSpace);
  const mappedFields = fields.filter((field) => columns[field] !== undefined);
  const isVerbatim =
    kind === 'templates' &&
    matchHeadings(kind, headerCells).filter(({ isWeak }) => !isWeak).length >= fields.length;
  const compareWithHeader = createHeaderComparer(
    kind,
    headerCells,
    mappedFields.map((field) => columns[field] ?? -1),
  );
  // A name cannot contain a tab, so surplus cells are a fault with the other delimiters only.
  const maxCellCount =
    headerRow > 0 && (sheet.delimiter ?? '\t') !== '\t' ? headerCells.length : Infinity;
  const getColumnName = (field: ImportField, row: number) =>
    headerCells[columns[field] ?? -1] || `${getColumnLetter(columns[field] ?? 0)}${row}`;
  const isTotalRow = createTotalRowDetector(sheet.rows, columns[mainField]);
  let otherTableProblem: Message | undefined;

  function readRecord({ row, cells, syntaxError }: SheetRow, rowIndex: number): SourceRecord {
    const headerMatch = row > headerRow && compareWithHeader(cells);
    if (headerMatch === 'same') otherTableProblem = undefined;
    if (headerMatch === 'different') {
      otherTableProblem = createMessage('common.importing.differentHeadings', { row: headerRow });
    }
    let problem = syntaxError ?? otherTableProblem;
    if (cells.slice(maxCellCount).some(Boolean))
      problem ??= createMessage('common.importing.tooManyCells');

    const values: FieldValues = {};
    for (const field of fields) {
      const cell = sharedValues[field] ?? cells[columns[field] ?? cells.length];
      const value = cell && readValue(field, cell, isVerbatim);
      if (!value) continue;
      values[field] = value;
      problem ??= findValueProblem(field, value, getColumnName(field, row));
    }

    function findExclusionReason() {
      if (row < headerRow) return 'aboveHeader';
      // An unclosed quote hides the rows that it encloses, so its row stays a problem.
      if (syntaxError) return undefined;
      if (headerMatch === 'same') return 'repeatedHeader';
      if (!isVerbatim && isTotalRow(rowIndex)) return 'total';
      return mappedFields.some((field) => field in values) ? undefined : 'noValues';
    }
    const reason = findExclusionReason();
    const exclusion = reason && createMessage(`common.importing.exclusions.${reason}`);
    return { row, cells, values, exclusion, isForced: false, problem };
  }

  const records = sheet.rows.map(readRecord).filter(({ row }) => row !== headerRow);
  return { layout, records, isVerbatim, getColumnName };
}
