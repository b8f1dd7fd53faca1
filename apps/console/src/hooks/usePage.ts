import { useI18n } from './useI18n';
import { useIsPrinting } from './useIsPrinting';

/** Returns the row indexes of one page and the props of its `Pager`. An index past the end is clamped. */
export function usePageRange(
  rowCount: number,
  pageSize: number,
  requestedPageIndex: number,
  setPageIndex: (pageIndex: number) => void,
) {
  const { t } = useI18n();
  const lastPageIndex = Math.max(0, Math.ceil(rowCount / pageSize) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * pageSize;
  const endIndex = Math.min(startIndex + pageSize, rowCount);
  return {
    startIndex,
    endIndex,
    pagerProps: {
      summary: t('console.pager.range', { first: startIndex + 1, last: endIndex, total: rowCount }),
      onPrevious: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
      onNext: pageIndex < lastPageIndex ? () => setPageIndex(pageIndex + 1) : undefined,
    },
  };
}

/** Returns one page of `rows` and the props of its `Pager`. In a printout, the page has every row. */
export function usePage<Row>(
  rows: readonly Row[],
  screenPageSize: number,
  pageIndex: number,
  setPageIndex: (pageIndex: number) => void,
) {
  const pageSize = useIsPrinting() ? Math.max(rows.length, 1) : screenPageSize;
  const range = usePageRange(rows.length, pageSize, pageIndex, setPageIndex);
  return { rows: rows.slice(range.startIndex, range.endIndex), pagerProps: range.pagerProps };
}
