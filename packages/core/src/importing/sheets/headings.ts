import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { normaliseWords } from './cellText';
import {
  FIELD_DEFINITIONS,
  KIND_DEFINITIONS,
  type ImportField,
  type ImportKind,
} from './importFields';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, type SheetRow } from './sheet';

const REPEAT_SEARCH_ROW_COUNT = 300;
const MAX_REPEAT_SCORE = 5;
const PARENTHESIS = /\([^()]*\)/;
const AREA_UNIT = /\((?:m[2²]|sq|ft)/i;
/** These belong to no field, but show that their row is a header. */
const GENERIC_HEADINGS = new Set(
  'no number comments remarks result score status numero comentarios observaciones resultado'.split(
    ' ',
  ),
);

export interface HeadingMatch {
  field: ImportField;
  columnIndex: number;
  isWeak: boolean;
  /** The index of the heading in its field's list. */
  rank: number;
}

/** Makes `Room #`, `RoomNumber` and `room_number` equal. */
export function getHeadingKey(cell: string): string {
  return normaliseWords(cell.replace('#', ' number ').replace(/n\.?[º°]/i, 'no '))
    .replace(/ (?:del?|la)\b/g, '')
    .replaceAll(' ', '');
}

const listKnownHeadings = memoize((kind: ImportKind) =>
  KIND_DEFINITIONS[kind].fields.flatMap((field) => {
    const { headings, weakHeadings } = FIELD_DEFINITIONS[field];
    return [headings, weakHeadings].flatMap((list, listIndex) =>
      (list?.split(',') ?? []).map((heading, rank) => ({
        field,
        rank,
        isWeak: listIndex > 0,
        key: getHeadingKey(heading),
        isSuffix: heading.includes('*'),
      })),
    );
  }),
);

/** Returns every field that each cell could be the heading of. */
export function matchHeadings(kind: ImportKind, cells: string[]): HeadingMatch[] {
  return cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, columnIndex) => {
    if (cell === '') return [];
    // `Critical (Y/N)` is the heading `Critical`, but `Area (m²)` is not an area's name.
    const cellKey = getHeadingKey(AREA_UNIT.test(cell) ? cell : cell.replace(PARENTHESIS, ''));
    return listKnownHeadings(kind)
      .filter(({ key, isSuffix }) => (isSuffix ? cellKey.endsWith(key) : cellKey === key))
      .map(({ field, rank, isWeak }) => ({ field, rank, isWeak, columnIndex }));
  });
}

function describeCandidate(kind: ImportKind, sheetRow: SheetRow) {
  const cells = uniq(sheetRow.cells.slice(0, MAX_COLUMN_COUNT).filter(Boolean));
  const matches = matchHeadings(kind, cells);
  const strongMatches = matches.filter(({ isWeak }) => !isWeak);
  const countCells = (list: HeadingMatch[]) => new Set(list.map((match) => match.columnIndex)).size;
  const knownCount =
    countCells(matches) + sumBy(cells, (cell) => Number(GENERIC_HEADINGS.has(getHeadingKey(cell))));
  const strongCount = countCells(strongMatches);
  const hasMainField = strongMatches.some(
    ({ field }) => field === KIND_DEFINITIONS[kind].mainField,
  );
  // As in `Site: | Depot | Area: | North`, which is part of a title block.
  const isFormRow = cells[0]?.endsWith(':') === true;
  return {
    ...sheetRow,
    cellCount: cells.length,
    knownCount,
    strongCount,
    isCertain: hasMainField && strongCount > 1 && !isFormRow,
    score: (knownCount + strongCount + Number(hasMainField)) / (isFormRow ? 3 : 1),
  };
}

/** Returns the row that is most likely the header, with a `score` that compares sheets. */
export function findHeader(kind: ImportKind, rows: SheetRow[]) {
  const getRowText = ({ cells }: SheetRow) => `row:${cells.join('\t')}`;
  const countByText = countBy(rows.slice(0, REPEAT_SEARCH_ROW_COUNT), getRowText);
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((sheetRow) => describeCandidate(kind, sheetRow))
    .filter(({ knownCount, strongCount, cellCount }, index, allRows) => {
      if (knownCount > 1) return true;
      // One known word, such as `Room`, can also be a value in a table that started earlier.
      const startsTable = allRows.slice(0, index).every((above) => above.cellCount < cellCount);
      return strongCount === 1 && startsTable;
    })
    .map((candidate) => {
      // A printed form repeats its header above each section.
      const repeatCount =
        candidate.cellCount > 2 ? (countByText[getRowText(candidate)] ?? 1) - 1 : 0;
      const widthScore = Number(candidate.cellCount > 1);
      const score = candidate.score + widthScore + Math.min(2 * repeatCount, MAX_REPEAT_SCORE);
      return { ...candidate, score };
    });
  return candidates.find(({ isCertain }) => isCertain) ?? maxBy(candidates, 'score');
}
