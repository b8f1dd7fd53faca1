import { useI18n } from './useI18n';
import { useIsPrinting } from './useIsPrinting';

/**
 * Returns one page of `rows` and the props of its `Pager`. An index past the end is clamped. In a
 * printout, the page has every row.
 */
export function usePage<Row>(
  rows: readonly Row[],
  screenPageSize: number,
  requestedPageIndex: number,
  setPageIndex: (pageIndex: number) => void,
) {
  const { t } = useI18n();
  const pageSize = useIsPrinting() ? Math.max(rows.length, 1) : screenPageSize;
  const lastPageIndex = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * pageSize;
  const endIndex = Math.min(startIndex + pageSize, rows.length);
  return {
    rows: rows.slice(startIndex, endIndex),
    pagerProps: {
      summary: t('console.pager.range', {
        first: startIndex + 1,
        last: endIndex,
        total: rows.length,
      }),
      onPrevious: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
      onNext: pageIndex < lastPageIndex ? () => setPageIndex(pageIndex + 1) : undefined,
    },
  };
}
