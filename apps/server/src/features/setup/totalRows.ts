import { FORMULA_ERROR, normaliseWords } from './cellText';

interface RowCells {
  siteName: string;
  areaName: string;
  code: string | null;
  /** Includes the columns that are not imported, one of which can hold the label. */
  cells: string[];
}

/** `ambiguous` is a row that reads as a total, but could also be a numbered area of a site. */
type RowKind = 'area' | 'total' | 'ambiguous';

// These patterns match the output of `normaliseWords`.
const TOTAL = '(?:(?:grand? |overall |suma |sub ?)?total(?:e?s| general)?)';
const AGGREGATE = `(?:${TOTAL}|(?:grand )?(?:sum|count))`;
const UNIT = '(?:(?:site|sitio|area|room|row|location|building|floor|item)s?|sq (?:ft|m))';
const FIGURE_WORD = `(?:\\d+|${UNIT}|all|and|count|de|for|in|n a|no|number|of|result)`;
const NUMBERED_NAME = new RegExp(`^${UNIT}(?<!s) \\d`);
const FIGURE = new RegExp(`^(?:(?:${FIGURE_WORD}|${TOTAL})(?: |$))*$`);
const TOTAL_LABEL = new RegExp(`^(?:${FIGURE_WORD} )*${TOTAL}(?: ${FIGURE_WORD})*$`);
const COUNT_LABEL = new RegExp(`^(?:${AGGREGATE}(?: \\d+)?|\\d+ (?:site|area)s?)$`);
const UNAMBIGUOUS_LABEL = /^(?:grand total|sub ?total)s?$/;
const LABEL_AFFIX = new RegExp(`^${AGGREGATE}(?: for| of| de)? | ${AGGREGATE}$`);
const GROUP_LABEL = new RegExp(`^(?:${TOTAL} (?:for|of)|grand totals?|sub ?totals?) | ${TOTAL}$`);
const KEYWORD = /total|sum|count|\d (?:site|area)/i;

/** Returns a function that tells the total and subtotal rows among `rows` from the areas. */
export function createRowClassifier(rows: RowCells[]): (row: RowCells) => RowKind {
  const collectSiteKeys = (siteRows: RowCells[]) =>
    new Set([...new Set(siteRows.map((row) => row.siteName))].map(normaliseWords));
  const siteKeys = collectSiteKeys(rows);

  /** Matches an empty cell, `42`, `42 areas` and `All sites`, but not `Room 42`. */
  function isFigure(cell: string): boolean {
    const key = normaliseWords(cell);
    return FORMULA_ERROR.test(cell) || (FIGURE.test(key) && !NUMBERED_NAME.test(key));
  }

  /** Matches `Total: 42 areas`, and `Depot total` where Depot is a site. */
  function isTotalLabel(key: string): boolean {
    if (TOTAL_LABEL.test(key)) return true;
    return LABEL_AFFIX.test(key) && siteKeys.has(key.replace(LABEL_AFFIX, ''));
  }

  const isRowLabel = (key: string) => isTotalLabel(key) || COUNT_LABEL.test(key);
  const hasAreaName = ({ areaName }: RowCells) =>
    !isFigure(areaName) && !siteKeys.has(normaliseWords(areaName));
  const namedAreaSiteKeys = collectSiteKeys(
    rows.filter((row) => KEYWORD.test(row.siteName) && hasAreaName(row)),
  );

  return (row) => {
    const firstCell = row.cells.find(Boolean) ?? '';
    if (![row.siteName, row.areaName, firstCell].some((cell) => KEYWORD.test(cell))) {
      return 'area';
    }
    const siteKey = normaliseWords(row.siteName);
    const areaKey = normaliseWords(row.areaName);
    if (UNAMBIGUOUS_LABEL.test(siteKey)) return 'total';
    if (isTotalLabel(areaKey) && isFigure(row.code ?? '')) return 'total';
    if (LABEL_AFFIX.test(siteKey) && COUNT_LABEL.test(areaKey)) return 'total';
    if (hasAreaName(row)) {
      // A figure in an unknown unit, such as `Total | 1,200 m²`.
      return isRowLabel(siteKey) && /^\d+ /.test(areaKey) ? 'ambiguous' : 'area';
    }
    if (isRowLabel(siteKey)) return namedAreaSiteKeys.has(siteKey) ? 'ambiguous' : 'total';
    if (isRowLabel(normaliseWords(firstCell)) && isFigure(row.siteName)) return 'total';
    return GROUP_LABEL.test(siteKey) && !namedAreaSiteKeys.has(siteKey) ? 'ambiguous' : 'area';
  };
}
