import { FORMULA_ERROR, normaliseWords } from './cellText';
import type { SheetRow } from './sheet';

// These patterns match the output of `normaliseWords`.
const TOTAL = '(?:grand |suma |sub ?)?total(?:e?s| general)?';
const TOTAL_AFFIX = new RegExp(`^${TOTAL}(?: for| de)?(?: |$)| ${TOTAL}$`);
const COUNT = /^(?:$|\d|(?:area|room|site|location|item|point|user|sitio|punto)s$|score$|staff$)/;
const UNAMBIGUOUS_LABEL = /^(?:grand total|sub ?total)s?$/;
const FIGURE = /^(?:$|\d|n a$|total$)/;

/**
 * Whether a row is `Total`, `Total: 42 areas`, or `Depot total` below `Depot`, followed by figures
 * only. The label is in the row's first cell or at `nameColumnIndex`.
 */
export function isTotalRow(rows: SheetRow[], rowIndex: number, nameColumnIndex = -1): boolean {
  const cells = rows[rowIndex]?.cells ?? [];
  return [cells.findIndex(Boolean), nameColumnIndex].some((columnIndex, candidateIndex) => {
    const cell = cells[columnIndex] ?? '';
    if (!/total/i.test(cell)) return false;
    const label = normaliseWords(cell);
    if (UNAMBIGUOUS_LABEL.test(label)) return true;
    const [cellsAbove = [], cellsBelow = []] = [-1, 1].map(
      (offset) => rows[rowIndex + offset]?.cells,
    );
    // A first cell that repeats is the name of a site.
    const isRepeated = [cellsAbove, cellsBelow].some((other) => other[columnIndex] === cell);
    if (!TOTAL_AFFIX.test(label) || (candidateIndex === 0 && isRepeated)) return false;
    const subject = label.replace(TOTAL_AFFIX, '');
    return (
      (COUNT.test(subject) || cellsAbove.map(normaliseWords).includes(subject)) &&
      cells
        .slice(columnIndex + 1)
        .every((other) => FORMULA_ERROR.test(other) || FIGURE.test(normaliseWords(other)))
    );
  });
}
