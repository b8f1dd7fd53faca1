import memoize from 'lodash/memoize.js';
import { FORMULA_ERROR, normaliseWords } from './cellText';
import { listColumnValues, type SheetRow } from './sheet';

// These patterns match the output of `normaliseWords`.
const TOTAL = '(?:grand |suma |sub ?)?total(?:e?s| general)?';
const TOTAL_AFFIX = new RegExp(`^${TOTAL}(?: for| de)?(?: |$)| ${TOTAL}$`);
const NAMED_TOTAL = new RegExp(`^${TOTAL} (?:for|de) | ${TOTAL}$`);
const COUNT =
  /^(?:$|\d|(?:(?:number|no) of )?(?:area|room|site|location|item|point|user|sitio|punto)s$|score$|staff$)/;
const UNAMBIGUOUS_LABEL = /^(?:grand total|sub ?total)s?$/;
const FIGURE = /^(?:$|\d|n a$|total$|all (?:sites|areas)$)/;

/**
 * Returns a function that tells whether a row is `Total`, `Total: 42 areas`, or `Depot total` in a
 * list with `Depot`, followed by figures only. The label is the row's first cell or its name.
 */
export function createTotalRowDetector(rows: SheetRow[], nameColumnIndex = -1) {
  const getColumnLabels = memoize(
    (columnIndex: number) =>
      new Set([...new Set(listColumnValues(rows, columnIndex))].map(normaliseWords)),
  );

  function hasTotalLabel(rowIndex: number, columnIndex: number): boolean {
    const cells = rows[rowIndex]?.cells ?? [];
    const cell = cells[columnIndex] ?? '';
    if (!/total/i.test(cell)) return false;
    const label = normaliseWords(cell);
    if (UNAMBIGUOUS_LABEL.test(label)) return true;
    const [cellsAbove = [], cellsBelow = []] = [-1, 1].map(
      (offset) => rows[rowIndex + offset]?.cells,
    );
    // A first cell that repeats is the name of a site.
    const isRepeated = [cellsAbove, cellsBelow].some((other) => other[columnIndex] === cell);
    if (!TOTAL_AFFIX.test(label) || (columnIndex !== nameColumnIndex && isRepeated)) return false;
    const subject = label.replace(TOTAL_AFFIX, '');
    const isKnownSubject =
      COUNT.test(subject) ||
      cellsAbove.map(normaliseWords).includes(subject) ||
      (NAMED_TOTAL.test(label) && getColumnLabels(columnIndex).has(subject));
    return (
      isKnownSubject &&
      cells
        .slice(columnIndex + 1)
        .every((other) => FORMULA_ERROR.test(other) || FIGURE.test(normaliseWords(other)))
    );
  }

  return (rowIndex: number): boolean =>
    hasTotalLabel(rowIndex, rows[rowIndex]?.cells.findIndex(Boolean) ?? 0) ||
    hasTotalLabel(rowIndex, nameColumnIndex);
}
