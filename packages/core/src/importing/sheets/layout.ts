import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { findRoleColumn } from '../users/roleNames';
import { hasWord, isMajority, MEASUREMENT, normaliseWords } from './cellText';
import { findHeader, getHeadingKey, matchHeadings, type HeadingMatch } from './headings';
import {
  FIELD_DEFINITIONS,
  KIND_DEFINITIONS,
  type ImportField,
  type ImportKind,
} from './importFields';
import {
  countColumns,
  listColumnValues,
  MAX_COLUMN_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const SAMPLE_ROW_COUNT = 200;

export type ColumnIndexes = Partial<Record<ImportField, number>>;
/** A blank cell has no entry. */
export type FieldValues = Partial<Record<ImportField, string>>;

export interface Layout {
  /** The `row` of the header, or 0 for a sheet that has none. */
  headerRow: number;
  columns: ColumnIndexes;
  /** For fields with no column: the value of every row. */
  sharedValues: FieldValues;
}

export function getHeaderCells({ rows }: Sheet, headerRow: number): string[] {
  return rows.find(({ row }) => row === headerRow)?.cells ?? [];
}

export function listSampleRows({ rows }: Sheet, headerRow: number): SheetRow[] {
  const startIndex = rows.findIndex(({ row }) => row > headerRow);
  return startIndex < 0 ? [] : rows.slice(startIndex, startIndex + SAMPLE_ROW_COUNT);
}

/** Gives each field its best column that no other field has taken. */
export function assignColumns(kind: ImportKind, matches: HeadingMatch[]): ColumnIndexes {
  const getFieldIndex = ({ field }: HeadingMatch) => KIND_DEFINITIONS[kind].fields.indexOf(field);
  const columns: ColumnIndexes = {};
  for (const { field, columnIndex } of sortBy(matches, ['isWeak', getFieldIndex, 'rank'])) {
    if (!Object.values(columns).includes(columnIndex)) columns[field] ??= columnIndex;
  }
  return columns;
}

/** Returns the leftmost column that has about as many different names as any other. */
function findTextColumn(rows: SheetRow[], takenIndexes: number[]): number | undefined {
  const counts = range(countColumns(rows)).map((index) =>
    takenIndexes.includes(index) ? -1 : uniq(listColumnValues(rows, index).filter(hasWord)).length,
  );
  const minCount = Math.max(0, ...counts) * 0.75;
  const index = counts.findIndex((count) => count >= minCount);
  return index < 0 ? undefined : index;
}

/** Proposes what each column means, from its heading and, where headings don't decide, its values. */
export function proposeColumns(
  kind: ImportKind,
  sheet: Sheet,
  headerRow: number,
  acceptsMatch: (match: HeadingMatch) => boolean = () => true,
): ColumnIndexes {
  const { mainField } = KIND_DEFINITIONS[kind];
  const headerCells = getHeaderCells(sheet, headerRow);
  const rows = listSampleRows(sheet, headerRow);
  const getKey = ({ columnIndex }: HeadingMatch) => getHeadingKey(headerCells[columnIndex] ?? '');
  const hasNames = ({ columnIndex }: HeadingMatch) =>
    isMajority(listColumnValues(rows, columnIndex), hasWord);
  const isFloorSpace = (match: HeadingMatch) =>
    getKey(match) === 'area' &&
    isMajority(listColumnValues(rows, match.columnIndex), (cell) => MEASUREMENT.test(cell));

  const hasValues = ({ columnIndex }: HeadingMatch) =>
    sheet.rows.some(({ row, cells }) => row > headerRow && cells[columnIndex]);

  const allMatches = matchHeadings(kind, headerCells).filter(acceptsMatch);
  // An empty `Code` column must not hide a filled `Room number`.
  const filledMatches = allMatches.filter((match) => !match.isWeak && hasValues(match));
  const matches = allMatches.filter(
    (match) =>
      match.isWeak ||
      FIELD_DEFINITIONS[match.field].isRequired ||
      filledMatches.includes(match) ||
      !filledMatches.some(({ field }) => field === match.field),
  );
  const otherMatches = matches.filter(({ field }) => field !== mainField);
  const isReserved = ({ columnIndex }: HeadingMatch) =>
    otherMatches.some((other) => other.columnIndex === columnIndex && !other.isWeak);
  const candidates = sortBy(
    matches.filter((match) => match.field === mainField && !(match.isWeak && isReserved(match))),
    ['isWeak', isFloorSpace, 'rank'],
  );
  // `Item` can hold the numbering and `Name` a room number, but `Area` and `Area name` are explicit.
  const [firstCandidate] = candidates;
  const mainMatch =
    firstCandidate && getKey(firstCandidate).includes('area')
      ? firstCandidate
      : (candidates.find((match) => hasNames(match) && !isReserved(match)) ?? firstCandidate);
  const columns = assignColumns(
    kind,
    otherMatches.filter(({ columnIndex }) => columnIndex !== mainMatch?.columnIndex),
  );
  if (kind === 'areas') {
    columns.code ??= candidates.find(
      (match) =>
        !match.isWeak &&
        match !== mainMatch &&
        !hasNames(match) &&
        !isFloorSpace(match) &&
        !isReserved(match),
    )?.columnIndex;
  }
  const isList = kind === 'templates' || countColumns(rows) === 1;
  columns[mainField] =
    mainMatch?.columnIndex ??
    columns.code ??
    (isList ? findTextColumn(rows, Object.values(columns)) : undefined);
  if (kind === 'users' && !filledMatches.some(({ field }) => field === 'role')) {
    const { role, ...otherColumns } = columns;
    const bodyRows = sheet.rows.filter(({ row }) => row > headerRow);
    const freeIndexes = difference(range(countColumns(rows)), Object.values(otherColumns));
    const roleIndex = findRoleColumn(bodyRows, headerCells, freeIndexes) ?? role;
    if (roleIndex !== undefined) columns.role = roleIndex;
  }
  return columns;
}

/** Returns a heading in use that more than one column has, which makes the choice a guess. */
export function findRepeatedHeading(
  sheet: Sheet,
  { headerRow, columns }: Layout,
): string | undefined {
  const headerCells = getHeaderCells(sheet, headerRow).slice(0, MAX_COLUMN_COUNT);
  const keys = headerCells.map(getHeadingKey);
  const columnIndex = Object.values(columns).find(
    (index) => keys[index] && keys.filter((key) => key === keys[index]).length > 1,
  );
  return headerCells[columnIndex ?? -1];
}

export function proposeLayout(
  kind: ImportKind,
  sheet: Sheet,
  headerRow = findHeader(kind, sheet.rows)?.row ?? 0,
): Layout {
  return { headerRow, columns: proposeColumns(kind, sheet, headerRow), sharedValues: {} };
}

export function proposeSheetIndex(kind: ImportKind, sheets: Sheet[]): number {
  const scores = sheets.map(({ name, rows }) => {
    const headerScore = findHeader(kind, rows)?.score ?? 0;
    const hasExpectedName = KIND_DEFINITIONS[kind].sheetName.test(normaliseWords(name));
    return (headerScore + Math.log10(rows.length)) * (hasExpectedName ? 2 : 1);
  });
  return scores.indexOf(Math.max(...scores));
}
